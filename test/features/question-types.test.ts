import { screen } from '@testing-library/react-native';

import { getOptionLetter } from '../../src/domain/content';
import { DISTRACTOR_LABELS } from '../../src/domain/distractor-labels';
import { findQuestions, getWrongAnswer, queryContent } from '../support/bank';
import {
  answerQuestion,
  chooseAnswer,
  getContentText,
  getControl,
  hasControl,
  hasText,
  readSentenceOrder,
  tap,
} from '../support/learner';
import { SINGLE_QUESTIONS, resumeQuiz } from '../support/quiz';

describe('single choice', () => {
  const [question] = SINGLE_QUESTIONS;

  test('cannot be checked until an option is chosen', async () => {
    await resumeQuiz(SINGLE_QUESTIONS);
    expect(getControl('Choose an answer')).toBeDisabled();
  });

  test('a wrong answer shows its rationale and distractor type, then the explanation', async () => {
    const phone = await resumeQuiz(SINGLE_QUESTIONS);
    await answerQuestion(phone, 'wrong');

    const note = question.optionNotes[getWrongAnswer(question)];
    expect(getContentText(note.rationale)).toBeOnTheScreen();
    expect(hasText(DISTRACTOR_LABELS[note.distractorType].title)).toBe(true);
    expect(getContentText(question.explanation)).toBeOnTheScreen();
  });

  test('the rationale of every other option can be opened', async () => {
    const phone = await resumeQuiz(SINGLE_QUESTIONS);
    await answerQuestion(phone, 'correct');
    await tap('Show the other 3 options');
    for (const note of question.optionNotes.filter(Boolean))
      expect(getContentText(note.rationale)).toBeOnTheScreen();
  });

  test('the verdict is announced and felt', async () => {
    const phone = await resumeQuiz(SINGLE_QUESTIONS);
    await answerQuestion(phone, 'wrong');
    expect(phone.announcements).toContain('Not quite. Added to My Mistakes.');
    expect(phone.fakes.device.haptics.at(-1)).toBe('warning');
  });

  test('striking out the chosen option clears the choice', async () => {
    await resumeQuiz(SINGLE_QUESTIONS);
    await chooseAnswer(question, 0);
    await tap('Strike out option A');
    expect(getControl(/^A\. .*struck out$/, 'radio')).not.toBeChecked();
  });

  test('tapping a struck option restores it', async () => {
    await resumeQuiz(SINGLE_QUESTIONS);
    await tap('Strike out option A');
    await chooseAnswer(question, 0);
    expect(hasControl('Strike out option A')).toBe(true);
  });

  test('the strike-out hint does not return once it is dismissed', async () => {
    const phone = await resumeQuiz(SINGLE_QUESTIONS);
    await tap('Got it');
    await phone.restart();
    await tap('Resume');
    expect(hasControl('Got it')).toBe(false);
  });
});

describe('two blanks', () => {
  const [question] = findQuestions("type = 'two_blank'");

  test('the disabled button names the blank that is missing', async () => {
    await resumeQuiz([question]);
    await tap(`Blank 1: ${question.blankOptions[0][0]}`, 'radio');
    expect(getControl('Choose a word for blank 2')).toBeDisabled();
  });

  test('one wrong blank makes the answer wrong', async () => {
    const phone = await resumeQuiz([question]);
    await answerQuestion(phone, 'wrong');
    expect(hasText('Blank 1 · Your answer is correct')).toBe(true);
    expect(hasText('Both blanks must be right')).toBe(true);
  });
});

describe('jumble', () => {
  const [question] = findQuestions("type = 'order'");

  test('is solved with the arrow buttons alone', async () => {
    const phone = await resumeQuiz([question]);
    await answerQuestion(phone, 'correct');
    expect(phone.announcements.at(-1)).toMatch(/^Correct\./);
  });

  test('each move is announced with the new order', async () => {
    const phone = await resumeQuiz([question]);
    await tap('Move sentence A down');
    expect(phone.announcements.at(-1)).toBe(
      `A is now number 2. Order: ${readSentenceOrder().map(getOptionLetter).join(', ')}`,
    );
  });

  test('a wrong order shows the link that it breaks', async () => {
    const phone = await resumeQuiz([question]);
    await answerQuestion(phone, 'wrong');
    expect(hasText('Broken link')).toBe(true);
    expect(getContentText(question.links[0])).toBeOnTheScreen();
  });
});

describe('passages', () => {
  const [question] = findQuestions("section_id = 'reading_comprehension'");
  const paragraphs = queryContent(
    'select body from passage where id = ?',
    question.passageId,
  )[0].body.split('\n');

  test('Go to options collapses the passage', async () => {
    await resumeQuiz([question]);
    expect(getContentText(paragraphs[0])).toBeOnTheScreen();
    await tap('Go to options');
    expect(hasText(paragraphs[0])).toBe(false);
  });

  test('the evidence is highlighted after answering', async () => {
    const phone = await resumeQuiz([question]);
    await answerQuestion(phone);
    expect(screen.getByText(question.evidence)).toHaveStyle({ backgroundColor: '#FFE98F' });
  });

  test('a cloze passage keeps its scroll view from blank 4 to blank 5', async () => {
    const phone = await resumeQuiz(findQuestions("section_id = 'cloze'", 5).slice(3));
    const scrollView = screen.getByLabelText('Passage');

    await answerQuestion(phone);
    await tap('Next');

    expect(hasText('Which option best fills blank 5?')).toBe(true);
    expect(screen.getByLabelText('Passage') === scrollView).toBe(true);
  });
});
