import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { findQuestions } from '../support/bank';
import {
  dismissBadges,
  doubleTap,
  draftAnswer,
  getControl,
  goToQuestion,
  hasControl,
  hasText,
  readSentenceOrder,
  readTimer,
  searchFor,
  startTimedMode,
  submitTest,
  tap,
} from '../support/learner';
import { HOUR, launchApp, MINUTE, runFor, SECOND } from '../support/phone';
import { storeUnfinishedSession } from '../support/sessions';

const [JUMBLE] = findQuestions("type = 'order'");
const [TWO_BLANK] = findQuestions("type = 'two_blank'");
const [SINGLE] = findQuestions("section_id = 'weaken'");

async function resumeMock(questions = [SINGLE, JUMBLE, TWO_BLANK], options = {}) {
  const phone = await launchApp({
    ...options,
    prepare: (database) => storeUnfinishedSession(database, questions, 'mock'),
  });
  await tap('Resume');
  return phone;
}

async function leaveTest() {
  await tap('Close');
  await tap('Leave for now');
}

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

describe('drafts', () => {
  test.each([
    ['submit', () => submitTest()],
    ['back', () => leaveTest()],
    ['a process kill', (phone) => phone.restart()],
  ])('the answer to Exam question 50 survives %s', async (_, interrupt) => {
    const phone = await launchApp();
    await startTimedMode('Exam Mode');
    await goToQuestion(50);
    const question = await draftAnswer(phone);

    await interrupt(phone);

    const [{ draft }] = phone.files.query('select draft from session_question where position = 49');
    expect(JSON.parse(draft)).toEqual(question.correct);
  });

  test('a half-done jumble, one blank, a mark, a strike and the position survive a restart', async () => {
    const phone = await resumeMock();
    await tap('Strike out option B');
    await tap('Mark');
    await goToQuestion(2);
    await tap('Move sentence A down');
    const order = readSentenceOrder();
    await goToQuestion(3);
    const blankOption = `Blank 1: ${TWO_BLANK.blankOptions[0][1]}`;
    await tap(blankOption, 'radio');

    await phone.restart();
    await tap('Resume');

    expect(getControl(blankOption, 'radio')).toBeChecked();
    await goToQuestion(2);
    expect(readSentenceOrder()).toEqual(order);
    await tap('Previous question');
    expect([hasControl('Marked'), hasControl('Restore option B')]).toEqual([true, true]);
  });

  test('Submit on a jumble saves that order and leaves the test running', async () => {
    const phone = await resumeMock([JUMBLE, SINGLE]);
    await tap('Submit this order');
    expect(hasText('Order saved')).toBe(true);
    expect(phone.getLatestSession()).toMatchObject({ status: 'in_progress', answered_count: 1 });
  });

  test('Finish asks for confirmation, and lists what is unanswered', async () => {
    const phone = await resumeMock([SINGLE]);
    await tap('Finish');
    expect(hasText('Submit your test?')).toBe(true);
    expect(hasControl('Question 1, unanswered')).toBe(true);
    expect(phone.getLatestSession().status).toBe('in_progress');
  });

  test('a cleared answer counts as unanswered', async () => {
    const phone = await resumeMock();
    await draftAnswer(phone);
    await tap('Clear answer');
    await submitTest();
    expect(hasControl('Unanswered 3', 'radio')).toBe(true);
  });

  test('two taps on Next move one question', async () => {
    await resumeMock();
    await doubleTap('Next');
    expect(hasText('Question 2 of 3')).toBe(true);
  });

  test('an answer, a bookmark and an auto-submit are each stored once after a failed write', async () => {
    const phone = await resumeMock();
    await runFor(100);
    phone.files.failNext(/replace into "session_question"/);
    const option = getControl(/^A\. /, 'radio');
    const bookmark = getControl('Bookmark');

    fireEvent.press(option);
    fireEvent.press(bookmark);
    jest.setSystemTime(Date.now() + HOUR);
    act(() => jest.advanceTimersByTime(200));
    await runFor(400);
    expect(hasText('Couldn’t save your progress.')).toBe(true);
    await tap('Retry');

    expect([phone.files.countRows('attempt'), phone.files.countRows('bookmark')]).toEqual([1, 1]);
    expect(phone.getLatestSession().status).toBe('submitted');
  });
});

describe('leaving', () => {
  const backListeners = [];
  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      backListeners.push(listener);
      return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
    });
  });

  /** Presses Android's back button, or swipes from the edge on iOS. */
  async function goBackBySystem() {
    const topScreen = screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen').at(-1);
    const iosEvent = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
    if (Platform.OS === 'android') act(() => void backListeners.at(-1)());
    else fireEvent(topScreen, iosEvent, { nativeEvent: { dismissCount: 1 } });
    await runFor(400);
  }

  test('system back in a test asks first', async () => {
    await resumeMock();
    await goBackBySystem();
    expect(hasText('Leave the test?')).toBe(true);
    await tap('Keep working');
    expect(hasText('Question 1 of 3')).toBe(true);
  });

  test('system back on Results goes to Home, not to the player', async () => {
    await resumeMock();
    await submitTest();
    await goBackBySystem();
    expect(hasControl('Settings')).toBe(true);
  });

  test('Home shows the running clock and the answered count', async () => {
    const phone = await resumeMock();
    await draftAnswer(phone);
    await leaveTest();
    await phone.moveClock(10 * MINUTE);
    expect(hasText(/^19:5\d left · 1 of 3 answered$/)).toBe(true);
  });

  test('a discarded test records no answer', async () => {
    const phone = await resumeMock();
    await draftAnswer(phone, 'wrong');
    await tap('Close');
    await tap('Discard this test');
    expect(hasControl('Resume')).toBe(false);
    expect([phone.getLatestSession().status, phone.files.countRows('attempt')]).toEqual([
      'abandoned',
      0,
    ]);
  });

  test('a second test cannot start while one is running', async () => {
    const phone = await resumeMock();
    await leaveTest();
    await tap(/^Exam Mode/);
    await tap('Resume Mock Test');
    expect(phone.files.countRows('session')).toBe(1);
  });

  test('nothing outside a running test reveals its questions or answers', async () => {
    const phone = await resumeMock();
    await draftAnswer(phone, 'wrong');
    await tap('Bookmark');
    await leaveTest();

    expect(screen.getByLabelText('0 of 10 questions today')).toBeOnTheScreen();
    await tap('Review, No mistakes yet');
    expect(hasControl('Bookmarks', 'tab')).toBe(true);
    await tap('Back');
    await tap('Search');
    await searchFor(SINGLE.stimulus.slice(0, 60));
    expect(hasText('No matches.')).toBe(true);
  });
});

test('a whole Mock Test is finished by role and label alone', async () => {
  const phone = await launchApp();
  await startTimedMode('Mock Test');
  for (let number = 1; number <= 25; number += 1) {
    await draftAnswer(phone);
    await tap(number < 25 ? 'Next' : 'Finish');
  }
  await tap('Submit test');
  await runFor(50);
  expect(hasText(/^(First session|90% in a Mock)$/)).toBe(true);
  await dismissBadges();
  expect(hasControl('Score 25/25', 'heading')).toBe(true);
  expect(hasControl('Done')).toBe(true);
});
