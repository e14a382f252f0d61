import { screen } from '@testing-library/react-native';

import { getOptionLetter } from '../../src/domain/content';
import {
  answerQuestion,
  countControls,
  dismissBadges,
  escapePattern,
  getContentText,
  getControl,
  hasControl,
  returnHome,
  searchFor,
  startPractice,
  startQuiz,
  tap,
} from '../support/learner';
import { launchApp, Phone, runFor } from '../support/phone';

test('1. a fresh install lists 22 sections at 0%, and both empty review lists', async () => {
  await new Phone().launch();
  await tap('Skip');

  await tap('Sections');
  expect(countControls(/, 0% correct, 0 of 180 attempted$/)).toBe(22);

  await tap('Back');
  await tap(/^Review/);
  expect(screen.getByText('No mistakes yet — keep practising.')).toBeOnTheScreen();
  await tap('Bookmarks', 'tab');
  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

test('2. Practice at Easy has exactly 20 easy questions, each explained after answering', async () => {
  const phone = await launchApp();
  await startPractice('Weaken');

  const seenIds = new Set();
  for (let number = 1; number <= 20; number += 1) {
    expect(getControl(`Question ${number} of 20`, 'progressbar')).toBeOnTheScreen();
    expect(screen.getByText('Practice · Easy')).toBeOnTheScreen();
    const question = await answerQuestion(phone, number % 4 === 0 ? 'wrong' : 'correct');
    expect(getContentText(question.explanation)).toBeOnTheScreen();
    seenIds.add(question.id);
    await tap(number < 20 ? 'Next' : 'See results');
  }
  await dismissBadges();

  expect(seenIds.size).toBe(20);
  expect(getControl('Score 15/20', 'heading')).toBeOnTheScreen();
});

test('3. a wrong Quiz answer enters My Mistakes, and a correct Review answer removes it', async () => {
  const phone = await launchApp();
  await startQuiz('Weaken');
  const question = await answerQuestion(phone, 'wrong');
  await returnHome();

  await tap('Review, 1 mistake');
  expect(hasControl(new RegExp(escapePattern(question.stimulus.slice(0, 30))))).toBe(true);

  await tap('Practice all · 1');
  await answerQuestion(phone, 'correct');
  await tap('See results');
  await dismissBadges();
  await tap('Done');
  expect(screen.getByText('No mistakes yet — keep practising.')).toBeOnTheScreen();
});

test('7. a jumble with one pair swapped is wrong, and the correct order is shown', async () => {
  const phone = await launchApp();
  await startPractice('Para jumbles');

  const question = await answerQuestion(phone, 'wrong');

  const letters = question.correct.map(getOptionLetter);
  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  expect(screen.getByText(`${letters[1]} and ${letters[0]} are swapped`)).toBeOnTheScreen();
  expect(screen.getByText(`Correct order: ${letters.join(' – ')}`)).toBeOnTheScreen();
});

test('10. a search for "assumption" lists matching stems, and one opens in full', async () => {
  const phone = await launchApp();
  await tap('Search');
  await searchFor('assumption');
  await runFor(50);

  await tap(/^Question, .*assumption/i);

  const question = phone.getCurrentQuestion();
  expect(getContentText(question.stimulus)).toBeOnTheScreen();
  expect(getContentText(question.stem)).toBeOnTheScreen();
  expect(countControls(/^[A-E]\. /, 'radio')).toBe(question.options.length);
});
