import type { DailySlot } from '../../src/domain/daily';
import type { Reminder } from '../../src/domain/settings';
import type { ReminderScheduler } from '../../src/services/reminder-scheduler';

export class FakeReminders implements ReminderScheduler {
  isPermitted = true;
  promptCount = 0;
  settingsOpenCount = 0;
  scheduled: Reminder[] = [];
  private listener: ((slot: DailySlot) => void) | null = null;
  private launchSlot: DailySlot | null = null;

  hasPermission = async (): Promise<boolean> => this.isPermitted;

  requestPermission = async (): Promise<void> => {
    this.promptCount += 1;
  };

  openSystemSettings = async (): Promise<void> => {
    this.settingsOpenCount += 1;
  };

  replaceReminders = async (reminders: Reminder[]): Promise<void> => {
    this.scheduled = reminders;
  };

  subscribeToTaps = (listener: (slot: DailySlot) => void): (() => void) => {
    this.listener = listener;
    if (this.launchSlot) listener(this.launchSlot);
    this.launchSlot = null;
    return () => {
      this.listener = null;
    };
  };

  /** Taps a notification. While the app is closed, the tap is delivered at the next launch. */
  tapNotification(slot: DailySlot): void {
    if (this.listener) this.listener(slot);
    else this.launchSlot = slot;
  }
}
