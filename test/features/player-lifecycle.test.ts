import { findQuestions, queryContent } from '../support/bank';
import {
  answerQuestion,
  chooseAnswer,
  countControls,
  doubleTap,
  draftAnswer,
  getContentText,
  hasControl,
  hasText,
  openSection,
  startPractice,
  tap,
} from '../support/learner';
import { HOUR, launchApp, runFor, SECOND } from '../support/phone';
import { SINGLE_QUESTIONS, resumeQuiz } from '../support/quiz';

describe('two taps 100 ms apart', () => {
  test('on Start make one session', async () => {
    const phone = await launchApp();
    await openSection('Weaken');
    await tap('Quiz');
    await doubleTap('Start quiz');
    expect(phone.files.countRows('session')).toBe(1);
  });

  test('on Check make one attempt and do not skip the feedback', async () => {
    const phone = await resumeQuiz(SINGLE_QUESTIONS);
    await draftAnswer(phone);
    await doubleTap('Check answer', 'Next');
    expect(phone.files.countRows('attempt')).toBe(1);
    expect(hasText('Correct')).toBe(true);
  });

  test('on Next make one step, and do not submit the jumble that follows', async () => {
    const phone = await resumeQuiz([SINGLE_QUESTIONS[0], ...findQuestions("type = 'order'", 2)]);
    await answerQuestion(phone);
    await doubleTap('Next', 'Submit');
    expect(hasControl('Question 2 of 3', 'progressbar')).toBe(true);
    expect(phone.files.countRows('attempt')).toBe(1);
  });
});

describe('leaving and resuming', () => {
  test('a Practice set resumes at the same question after a restart', async () => {
    const phone = await launchApp();
    await startPractice('Weaken');
    await answerQuestion(phone);
    await tap('Next');
    const question = phone.getCurrentQuestion();

    await phone.restart();
    await tap('Resume');

    expect(hasControl('Question 2 of 20', 'progressbar')).toBe(true);
    expect(getContentText(question.stimulus)).toBeOnTheScreen();
  });

  test('a set from an earlier day is resumed from the Unfinished list', async () => {
    const phone = await resumeQuiz(SINGLE_QUESTIONS);
    await phone.restart({ afterMs: 48 * HOUR });
    await tap('Unfinished, 1 to resume');
    await tap('Resume Quiz');
    expect(hasControl('Question 1 of 3', 'progressbar')).toBe(true);
  });

  test('discarding a set keeps its answers', async () => {
    const phone = await resumeQuiz(SINGLE_QUESTIONS);
    await answerQuestion(phone);
    await tap('Close');
    await tap(/^Unfinished/);
    await tap('Discard Quiz');
    expect(countControls(/^(Unfinished|Resume)/)).toBe(0);
    expect(phone.files.countRows('attempt')).toBe(1);
  });

  test('a set that is closed with only a draft can be resumed', async () => {
    const phone = await resumeQuiz(SINGLE_QUESTIONS);
    await draftAnswer(phone);
    await tap('Close');
    await tap('Resume');
    expect(hasControl('Check answer')).toBe(true);
  });

  test('a set that is closed untouched is not offered again', async () => {
    await resumeQuiz(SINGLE_QUESTIONS);
    await tap('Close');
    expect(hasControl('Resume')).toBe(false);
  });

  test('8 hours in the background are left out of the time taken', async () => {
    const phone = await resumeQuiz(SINGLE_QUESTIONS);
    await runFor(20 * SECOND);
    await phone.stayInBackground(8 * HOUR);
    await runFor(10 * SECOND);
    await answerQuestion(phone);

    const [{ time_ms: timeMs }] = phone.files.query('select time_ms from attempt');
    expect(Math.abs(timeMs - 30 * SECOND)).toBeLessThan(SECOND);
  });
});

describe('a failed write', () => {
  test('shows the feedback with a retry toast, and Retry stores the answer once', async () => {
    const phone = await resumeQuiz(SINGLE_QUESTIONS);
    phone.files.failNext(/insert into "attempt"/);
    await answerQuestion(phone);
    await runFor(20 * SECOND);
    expect(hasText('Correct')).toBe(true);
    expect(phone.files.countRows('attempt')).toBe(0);

    await tap('Retry');

    expect(hasControl('Retry')).toBe(false);
    expect(phone.files.countRows('attempt')).toBe(1);
  });

  test('does not stop the learner, and every answer is stored once writes work again', async () => {
    const phone = await resumeQuiz(SINGLE_QUESTIONS);
    phone.files.failNext(/^(insert|replace)/, Infinity);
    for (const question of SINGLE_QUESTIONS) {
      await chooseAnswer(question, question.correct);
      await tap('Check answer');
      await tap(/^(Next|See results)$/);
    }
    expect(hasControl('Score 3/3', 'heading')).toBe(true);

    phone.files.shouldFail = () => false;
    await tap('Retry');

    expect(phone.files.countRows('attempt')).toBe(3);
  });
});

test('a failed read shows an error, and Try again loads the screen', async () => {
  const phone = await launchApp();
  phone.files.failNext(/from "section"/);
  await tap('Sections');
  expect(hasText('This didn’t load')).toBe(true);
  await tap('Try again');
  expect(hasControl(/^Weaken, /)).toBe(true);
});

test('a worked example reveals one step at a time', async () => {
  const steps = JSON.parse(
    queryContent("select steps from worked_example where id = 'w_weaken_easy'")[0].steps,
  );
  await launchApp();
  await openSection('Weaken');
  await tap(/^Easy worked example/);

  await tap('Show first step');
  expect(steps.map(({ heading }) => hasText(heading))).toEqual(
    steps.map((_, index) => index === 0),
  );
  await tap('Show all');
  expect(steps.every(({ heading }) => hasText(heading))).toBe(true);
});
