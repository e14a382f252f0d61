import { createInstant } from '../../src/domain/calendar';

/** Reads Jest's system time in a time zone that the test can change. */
export class FakeClock {
  timeZone = 'Asia/Kolkata';
  private formats = new Map();

  getNow = () => {
    const epochMs = Date.now();
    return createInstant(epochMs, this.getUtcOffsetMinutes(epochMs));
  };

  private getUtcOffsetMinutes(epochMs) {
    const { timeZone, formats } = this;
    if (!formats.has(timeZone)) {
      formats.set(
        timeZone,
        new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
      );
    }
    const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(
      formats.get(timeZone).format(epochMs),
    );
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }
}
