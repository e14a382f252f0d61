import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { hasControl, hasText, startTimedMode, tap } from '../support/learner';
import { HOUR, launchApp, MINUTE, runFor } from '../support/phone';

describe('reminder taps', () => {
  test('from a cold start open the question once, above Home', async () => {
    const phone = await launchApp();
    await phone.kill();
    phone.fakes.reminders.tapNotification('am');
    await phone.launch();

    expect(hasControl('Question of the Day', 'heading')).toBe(true);
    await tap('Back');
    expect(hasControl('Settings')).toBe(true);
    await phone.restart();
    expect(hasControl('Settings')).toBe(true);
  });

  test('on Monday’s evening reminder at 00:10 open Tuesday’s morning question', async () => {
    const phone = await launchApp({ time: '2027-03-15T19:00:00+05:30' });
    await phone.stayInBackground(5 * HOUR + 10 * MINUTE);
    phone.fakes.reminders.tapNotification('pm');
    await runFor(100);
    expect(phone.getLatestSession()).toMatchObject({
      daily_slot: 'am',
      started_date: '2027-03-16',
    });
  });

  test('leave a running test below the question', async () => {
    const phone = await launchApp();
    await startTimedMode('Mock Test');
    phone.fakes.reminders.tapNotification('am');
    await runFor(100);
    await tap('Back');
    expect(hasText('Question 1 of 25')).toBe(true);
  });

  test('hide a sheet of the screen below', async () => {
    const phone = await launchApp();
    await startTimedMode('Mock Test');
    await tap('All questions');
    phone.fakes.reminders.tapNotification('am');
    await runFor(100);
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
  });
});
