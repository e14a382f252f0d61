import { fireEvent } from '@testing-library/react-native';

import { findQuestions } from '../support/bank';
import {
  answerQuestion,
  answerQuestions,
  dismissBadges,
  draftAnswer,
  getControl,
  hasControl,
  hasText,
  readTimer,
  startTimedMode,
  tap,
} from '../support/learner';
import { launchApp, MINUTE, runFor, SECOND } from '../support/phone';
import { repeatOutcome, storeSession, storeUnfinishedSession } from '../support/sessions';

const QUESTIONS = findQuestions("section_id = 'stmt_assumption'", 3);

async function resumeChallenge() {
  const phone = await launchApp({
    prepare: (database) => storeUnfinishedSession(database, QUESTIONS, 'challenge'),
  });
  await tap('Resume');
  return phone;
}

test('a correct answer at 12.4 seconds earns 42 points', async () => {
  const phone = await resumeChallenge();
  await draftAnswer(phone);
  jest.setSystemTime(phone.getLatestSession().started_at + 12.4 * SECOND);
  await tap('Lock in answer');
  expect(hasText('42 points')).toBe(true);
});

test('a timeout adds a mistake and no goal credit', async () => {
  const phone = await resumeChallenge();
  await runFor(45 * SECOND);
  expect(hasText('Time’s up')).toBe(true);
  expect([phone.files.countRows('mistake'), phone.files.countRows('day_stat')]).toEqual([1, 0]);
});

test('a press held across a timeout gives one timeout, and the next round has 45 seconds', async () => {
  const phone = await resumeChallenge();
  await draftAnswer(phone);
  const heldButton = getControl('Lock in answer');
  jest.setSystemTime(Date.now() + MINUTE);

  fireEvent.press(heldButton);
  await runFor(400);
  fireEvent.press(getControl('Next round'));

  expect(readTimer()).toBe('45 seconds left');
  expect(getControl('Choose an answer')).toBeDisabled();
  await runFor(50);
  expect(phone.files.query('select answer from attempt')).toEqual([{ answer: null }]);
});

test('the clock waits between rounds', async () => {
  const phone = await resumeChallenge();
  await answerQuestion(phone);
  await phone.moveClock(10 * MINUTE);
  await tap('Next round');
  expect(readTimer()).toBe('44 seconds left');
});

test('ten rounds end in points, the score and a new personal best', async () => {
  const phone = await launchApp({
    prepare: (database) => storeSession(database, QUESTIONS, { mode: 'challenge' }),
  });
  await startTimedMode('Challenge');
  await answerQuestions(phone, ['wrong', ...repeatOutcome('correct', 9)]);
  await dismissBadges();

  expect(hasControl(`${phone.getLatestSession().points} points`, 'heading')).toBe(true);
  expect(hasText('9/10')).toBe(true);
  expect(hasText('New personal best, up from 75.')).toBe(true);
});
