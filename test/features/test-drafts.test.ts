import { act, fireEvent } from '@testing-library/react-native';

import {
  doubleTap,
  draftAnswer,
  getControl,
  goToQuestion,
  hasControl,
  hasText,
  readSentenceOrder,
  startTimedMode,
  submitTest,
  tap,
} from '../support/learner';
import { JUMBLE, TWO_BLANK, SINGLE, resumeMock, leaveTest } from '../support/mock-test';
import { HOUR, launchApp, runFor } from '../support/phone';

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
