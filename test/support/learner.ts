import { fireEvent, screen } from '@testing-library/react-native';

import { getWrongAnswer } from './bank';
import { runFor } from './phone';
import { getOptionLetter } from '../../src/domain/content';
import { stripMarkup } from '../../src/domain/markup';

// Everything here finds controls by role and label, as a screen reader does.

/** Longer than the window in which the app ignores a second tap. */
const TAP_INTERVAL_MS = 320;

export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

export function countControls(name, role = 'button') {
  return screen.queryAllByRole(role, { name }).length;
}

export function hasControl(name, role = 'button') {
  return countControls(name, role) > 0;
}

export function hasText(text) {
  return screen.queryAllByText(text).length > 0;
}

export async function tap(name, role = 'button') {
  fireEvent.press(getControl(name, role));
  await runFor(TAP_INTERVAL_MS);
}

/** Taps `name`, then 100 ms later whichever of `name` and `replacementName` is there. */
export async function doubleTap(name, replacementName = name) {
  const control = getControl(name);
  fireEvent.press(control);
  await runFor(100);
  fireEvent.press(hasControl(replacementName) ? getControl(replacementName) : control);
  await runFor(TAP_INTERVAL_MS);
}

export function escapePattern(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Matches content text as it is displayed, without its markup. */
export function getContentText(text) {
  return screen.getByText(new RegExp(escapePattern(stripMarkup(text).replace(/\s+/g, ' '))));
}

export async function searchFor(text) {
  fireEvent.changeText(screen.getByLabelText('Search questions and passages'), text);
  await runFor(50);
}

export function readSentenceOrder() {
  return screen
    .getAllByRole('listitem')
    .map((item) => item.props.accessibilityLabel.charCodeAt('Sentence '.length) - 65);
}

async function arrangeSentences(order) {
  for (const [position, sentenceIndex] of order.entries()) {
    const distance = readSentenceOrder().indexOf(sentenceIndex) - position;
    for (let step = 0; step < distance; step += 1)
      await tap(`Move sentence ${getOptionLetter(sentenceIndex)} up`);
  }
}

export async function chooseAnswer(question, answer) {
  if (question.type === 'order') return arrangeSentences(answer);
  if (question.type === 'single')
    return tap(new RegExp(`^${getOptionLetter(answer)}\\. `), 'radio');
  for (const [blankIndex, optionIndex] of answer.entries()) {
    await tap(
      `Blank ${blankIndex + 1}: ${question.blankOptions[blankIndex][optionIndex]}`,
      'radio',
    );
  }
}

/** Chooses an answer to the current question without checking it, and returns the question. */
export async function draftAnswer(phone, outcome = 'correct') {
  const question = phone.getCurrentQuestion();
  await chooseAnswer(question, outcome === 'correct' ? question.correct : getWrongAnswer(question));
  if (hasControl('Submit this order')) await tap('Submit this order');
  return question;
}

export async function answerQuestion(phone, outcome = 'correct') {
  const question = await draftAnswer(phone, outcome);
  await tap(/^(Check answer|Lock in answer|Submit)$/);
  return question;
}

export async function dismissBadges() {
  await runFor(50);
  while (hasControl(/^(Next badge|See my results)$/)) await tap(/^(Next badge|See my results)$/);
}

/** Answers one question for each of `outcomes`, moving on after each. */
export async function answerQuestions(phone, outcomes) {
  for (const outcome of outcomes) {
    await answerQuestion(phone, outcome);
    await tap(/^(Next|Next round|See results)$/);
  }
}

export async function openSection(title) {
  await tap('Sections');
  await tap(new RegExp(`^${title}, \\d+%`));
}

export async function startPractice(title, difficulty = 'Easy') {
  await openSection(title);
  await tap('Practice');
  await tap(new RegExp(`^${difficulty},`), 'radio');
  await tap('Start practice');
}

export async function startQuiz(title) {
  await openSection(title);
  await tap('Quiz');
  await tap('Start quiz');
}

export async function startTimedMode(title) {
  await tap(new RegExp(`^${title}, `));
  await tap(/^Start (test|exam|challenge)$/);
}

export async function goToQuestion(number) {
  await tap('All questions');
  await tap(new RegExp(`^Question ${number}, `));
}

export async function submitTest() {
  await tap('All questions');
  await tap('Finish');
  await tap(/^Submit (test|exam)$/);
  await dismissBadges();
}

export async function returnHome() {
  while (!hasControl('Settings')) await tap(/^(Back|Close)$/);
}

export async function answerDailyQuestion(phone, outcome = 'correct') {
  await tap(/^(Question of the Day|Evening question), /);
  await answerQuestion(phone, outcome);
  await tap('Done');
}

export function readTimer() {
  return screen.getAllByRole('timer').at(-1).props['aria-label'];
}

/** Jest has no layout pass, so this reports the score card's layout as the phone would. */
export async function shareScore() {
  await tap('Share');
  fireEvent(screen.getByLabelText('Score card', { includeHiddenElements: true }), 'layout');
  await runFor(100);
}
