import { fireEvent, screen } from '@testing-library/react-native';

import { findQuestions } from '../support/bank';
import {
  answerQuestion,
  countControls,
  getControl,
  hasControl,
  hasText,
  returnHome,
  startQuiz,
  tap,
} from '../support/learner';
import { launchApp, runFor, SECOND } from '../support/phone';
import { repeatOutcome, storeSession } from '../support/sessions';

const QUESTIONS = [
  ...findQuestions("section_id = 'weaken'", 2),
  ...findQuestions("section_id = 'para_jumbles'"),
];

async function openMistakes(questions = QUESTIONS) {
  const outcomes = repeatOutcome('wrong', questions.length);
  const phone = await launchApp({
    prepare: (database) => storeSession(database, questions, { outcomes }),
  });
  await tap(/^Review, /);
  return phone;
}

async function removeByScreenReader(name) {
  fireEvent(getControl(name), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
  await runFor(400);
}

test('the section filter narrows the list and Practice all', async () => {
  await openMistakes();
  await tap('All sections');
  await tap('Weaken, 2', 'radio');
  expect(countControls(/, Wrong once, /)).toBe(2);
  expect(hasControl('Practice all · 2')).toBe(true);
});

test('a filter whose last entry is removed gives way to the whole list', async () => {
  await openMistakes();
  await tap('All sections');
  await tap('Para jumbles, 1', 'radio');
  await removeByScreenReader(/^Para jumbles, Wrong/);
  expect(countControls(/^Weaken, Wrong/)).toBe(2);
});

test('Practice all takes at most 20', async () => {
  await openMistakes(findQuestions("section_id = 'weaken'", 23));
  await tap('Practice all · 20 at a time');
  expect(hasControl('Question 1 of 20', 'progressbar')).toBe(true);
});

test('a screen-reader action removes a mistake and announces it', async () => {
  const phone = await openMistakes();
  await removeByScreenReader(/^Para jumbles, Wrong/);
  expect(hasControl('My Mistakes · 2', 'tab')).toBe(true);
  expect(phone.announcements).toContain('Removed from My Mistakes');
});

test('Undo brings a removed mistake back', async () => {
  await openMistakes();
  fireEvent(getControl(/^Para jumbles, Wrong/), 'longPress');
  await runFor(400);
  await tap('Undo');
  expect(hasControl('My Mistakes · 3', 'tab')).toBe(true);
});

test('Undo is offered for six seconds', async () => {
  await openMistakes();
  await removeByScreenReader(/^Para jumbles, Wrong/);
  await runFor(5 * SECOND);
  expect(hasControl('Undo')).toBe(true);
  await runFor(SECOND);
  expect(hasControl('Undo')).toBe(false);
});

test('removing a mistake changes no statistic', async () => {
  await openMistakes();
  await removeByScreenReader(/^Para jumbles, Wrong/);
  await tap('Back');
  expect(screen.getByLabelText('3 of 10 questions today')).toBeOnTheScreen();
  expect(hasControl('Progress, 0% correct')).toBe(true);
});

test('a row opens its question, and a second wrong answer is counted', async () => {
  const phone = await openMistakes();
  await tap(/^Weaken, Wrong once/);
  await answerQuestion(phone, 'wrong');
  await tap('Done');
  expect(hasControl(/^Weaken, Wrong twice/)).toBe(true);
});

test('a bookmark is listed after a restart, and can be removed', async () => {
  const phone = await launchApp();
  await startQuiz('Weaken');
  await tap('Bookmark');
  await returnHome();
  await phone.restart();
  await tap(/^Review, /);
  await tap('Bookmarks · 1', 'tab');

  await removeByScreenReader(/^Weaken, /);

  expect(hasText('No bookmarks yet')).toBe(true);
});
