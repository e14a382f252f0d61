import {
  answerQuestions,
  dismissBadges,
  draftAnswer,
  getContentText,
  getControl,
  hasText,
  readTimer,
  shareScore,
  startQuiz,
  startTimedMode,
  submitTest,
  tap,
} from '../support/learner';
import { launchApp, MINUTE } from '../support/phone';
import { repeatOutcome } from '../support/sessions';

test('4. a Mock Test submits itself after 30 minutes, with unanswered items wrong', async () => {
  const phone = await launchApp();
  await startTimedMode('Mock Test');
  await draftAnswer(phone, 'correct');

  await phone.moveClock(30 * MINUTE);
  await dismissBadges();

  expect(getControl('Score 1/25', 'heading')).toBeOnTheScreen();
  expect(hasText('Time ran out, so the test was submitted for you.')).toBe(true);
  await tap('Unanswered 24', 'radio');
  expect(getControl(/^Question 2 · .* · Not answered, counted as wrong/)).toBeOnTheScreen();
});

test('5. an Exam shows no correctness until submission, then explains all 50', async () => {
  const phone = await launchApp();
  await startTimedMode('Exam Mode');
  await draftAnswer(phone, 'wrong');

  expect(hasText(/^(Correct|Not quite|Why it works|Why it fails|Why this order works)$/)).toBe(
    false,
  );
  expect(phone.fakes.device.haptics.filter((effect) => effect !== 'selection')).toEqual([]);

  await submitTest();
  await tap(/^Question 1 · /);
  const questions = phone.listSessionQuestions();
  expect(questions).toHaveLength(50);
  for (const [index, question] of questions.entries()) {
    expect(getContentText(question.explanation)).toBeOnTheScreen();
    await tap(index < 49 ? 'Next' : 'Back to results');
  }
});

test('6. a Mock Test killed at 10:00 and reopened 2 minutes later has about 8:00 left', async () => {
  const phone = await launchApp();
  await startTimedMode('Mock Test');
  await phone.moveClock(20 * MINUTE);

  await phone.restart({ afterMs: 2 * MINUTE });
  await tap('Resume');

  expect(readTimer()).toMatch(/^7 min 5\d sec left$/);
});

test('12. Share offers a score image to the share sheet after a quiz', async () => {
  const phone = await launchApp();
  await startQuiz('Weaken');
  await answerQuestions(phone, repeatOutcome('correct', 10));
  await dismissBadges();

  await shareScore();

  expect(phone.fakes.shareSheet.sharedUris).toEqual(['file:///score-1.png']);
});
