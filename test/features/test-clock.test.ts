import { screen } from '@testing-library/react-native';

import {
  dismissBadges,
  draftAnswer,
  hasControl,
  readTimer,
  startTimedMode,
  submitTest,
  tap,
} from '../support/learner';
import { resumeMock, leaveTest } from '../support/mock-test';
import { HOUR, launchApp, MINUTE, runFor, SECOND } from '../support/phone';

describe('the clock', () => {
  test('set back an hour at 10:00 leaves at most 10:00, and no negative time', async () => {
    const phone = await resumeMock();
    await phone.moveClock(20 * MINUTE);

    await phone.moveClock(-HOUR);
    await draftAnswer(phone);
    expect(readTimer()).toMatch(/^9 min 5\d sec left$/);

    await submitTest();
    expect(phone.files.query('select time_ms from attempt')[0].time_ms).toBeGreaterThanOrEqual(0);
  });

  test('set back while the app is closed adds no time', async () => {
    const phone = await resumeMock();
    await phone.moveClock(20 * MINUTE);
    await phone.restart({ afterMs: -HOUR });
    await tap('Resume');
    expect(readTimer()).toMatch(/^9 min 5\d sec left$/);
  });

  test('runs while the phone is locked, then submits an Exam once with 40:00 used', async () => {
    const phone = await launchApp();
    await startTimedMode('Exam Mode');
    await draftAnswer(phone);
    await phone.moveClock(20 * MINUTE);

    await phone.stayInBackground(5 * MINUTE);
    expect(readTimer()).toMatch(/^14 min 5\d sec left$/);

    await phone.stayInBackground(HOUR);
    await dismissBadges();
    expect(screen.getByLabelText('40:00 time used')).toBeOnTheScreen();
    expect(phone.files.countRows('attempt')).toBe(1);
  });

  test('a test that expired while the app was closed shows Results at one launch only', async () => {
    const phone = await resumeMock();
    await phone.restart({ afterMs: HOUR });
    expect(hasControl('Score 0/3', 'heading')).toBe(true);
    await phone.restart();
    expect(hasControl('Settings')).toBe(true);
  });

  test('a test that expires behind another screen is submitted with a toast', async () => {
    const phone = await resumeMock();
    await leaveTest();
    await tap('Sections');
    await phone.moveClock(HOUR);
    await tap('View');
    expect(hasControl('Score 0/3', 'heading')).toBe(true);
  });

  test('five minutes and one minute are announced once each', async () => {
    const phone = await resumeMock();
    await phone.moveClock(25 * MINUTE);
    await runFor(5 * SECOND);
    await phone.moveClock(4 * MINUTE);
    await runFor(5 * SECOND);
    expect(phone.announcements).toEqual([
      'Less than five minutes left',
      'Less than one minute left',
    ]);
  });

  test('a tick renders the timer and nothing else', async () => {
    await resumeMock();
    await runFor(SECOND);
    const listNodes = () => screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
    const propsBefore = listNodes().map(({ props }) => props);
    const timerBefore = readTimer();

    await runFor(3 * SECOND);

    const timerNodes = screen.getByRole('timer').findAll(() => true);
    const renderedNodes = listNodes().filter((node, index) => node.props !== propsBefore[index]);
    expect(readTimer()).not.toBe(timerBefore);
    expect(renderedNodes.filter((node) => !timerNodes.includes(node)).length).toBe(0);
  });

  test('the screen stays awake during a test and not after it', async () => {
    const phone = await resumeMock();
    expect(phone.fakes.device.isScreenAwake).toBe(true);
    await submitTest();
    expect(phone.fakes.device.isScreenAwake).toBe(false);
  });
});
