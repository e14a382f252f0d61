import { screen } from '@testing-library/react-native';

import { getOptionLetter } from '../../src/domain/content';
import { DISTRACTOR_LABELS } from '../../src/domain/distractor-labels';
import { findQuestions, getWrongAnswer, queryContent } from '../support/bank';
import {
  answerQuestion,
  chooseAnswer,
  countControls,
  doubleTap,
  draftAnswer,
  getContentText,
  getControl,
  hasControl,
  hasText,
  openSection,
  readSentenceOrder,
  startPractice,
  tap,
} from '../support/learner';
import { HOUR, launchApp, runFor, SECOND } from '../support/phone';
import { storeUnfinishedSession } from '../support/sessions';

const SINGLE_QUESTIONS = findQuestions("section_id = 'weaken'", 3);

async function resumeWith(questions, options = {}) {
  const phone = await launchApp({
    ...options,
    prepare: (database) => storeUnfinishedSession(database, questions),
  });
  await tap('Resume');
  return phone;
}

describe('single choice', () => {
  const [question] = SINGLE_QUESTIONS;

  test('cannot be checked until an option is chosen', async () => {
    await resumeWith(SINGLE_QUESTIONS);
    expect(getControl('Choose an answer')).toBeDisabled();
  });

  test('a wrong answer shows its rationale and distractor type, then the explanation', async () => {
    const phone = await resumeWith(SINGLE_QUESTIONS);
    await answerQuestion(phone, 'wrong');

    const note = question.optionNotes[getWrongAnswer(question)];
    expect(getContentText(note.rationale)).toBeOnTheScreen();
    expect(hasText(DISTRACTOR_LABELS[note.distractorType].title)).toBe(true);
    expect(getContentText(question.explanation)).toBeOnTheScreen();
  });

  test('the rationale of every other option can be opened', async () => {
    const phone = await resumeWith(SINGLE_QUESTIONS);
    await answerQuestion(phone, 'correct');
    await tap('Show the other 3 options');
    for (const note of question.optionNotes.filter(Boolean))
      expect(getContentText(note.rationale)).toBeOnTheScreen();
  });

  test('the verdict is announced and felt', async () => {
    const phone = await resumeWith(SINGLE_QUESTIONS);
    await answerQuestion(phone, 'wrong');
    expect(phone.announcements).toContain('Not quite. Added to My Mistakes.');
    expect(phone.fakes.device.haptics.at(-1)).toBe('warning');
  });

  test('striking out the chosen option clears the choice', async () => {
    await resumeWith(SINGLE_QUESTIONS);
    await chooseAnswer(question, 0);
    await tap('Strike out option A');
    expect(getControl(/^A\. .*struck out$/, 'radio')).not.toBeChecked();
  });

  test('tapping a struck option restores it', async () => {
    await resumeWith(SINGLE_QUESTIONS);
    await tap('Strike out option A');
    await chooseAnswer(question, 0);
    expect(hasControl('Strike out option A')).toBe(true);
  });

  test('the strike-out hint does not return once it is dismissed', async () => {
    const phone = await resumeWith(SINGLE_QUESTIONS);
    await tap('Got it');
    await phone.restart();
    await tap('Resume');
    expect(hasControl('Got it')).toBe(false);
  });
});

describe('two blanks', () => {
  const [question] = findQuestions("type = 'two_blank'");

  test('the disabled button names the blank that is missing', async () => {
    await resumeWith([question]);
    await tap(`Blank 1: ${question.blankOptions[0][0]}`, 'radio');
    expect(getControl('Choose a word for blank 2')).toBeDisabled();
  });

  test('one wrong blank makes the answer wrong', async () => {
    const phone = await resumeWith([question]);
    await answerQuestion(phone, 'wrong');
    expect(hasText('Blank 1 · Your answer is correct')).toBe(true);
    expect(hasText('Both blanks must be right')).toBe(true);
  });
});

describe('jumble', () => {
  const [question] = findQuestions("type = 'order'");

  test('is solved with the arrow buttons alone', async () => {
    const phone = await resumeWith([question]);
    await answerQuestion(phone, 'correct');
    expect(phone.announcements.at(-1)).toMatch(/^Correct\./);
  });

  test('each move is announced with the new order', async () => {
    const phone = await resumeWith([question]);
    await tap('Move sentence A down');
    expect(phone.announcements.at(-1)).toBe(
      `A is now number 2. Order: ${readSentenceOrder().map(getOptionLetter).join(', ')}`,
    );
  });

  test('a wrong order shows the link that it breaks', async () => {
    const phone = await resumeWith([question]);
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
    await resumeWith([question]);
    expect(getContentText(paragraphs[0])).toBeOnTheScreen();
    await tap('Go to options');
    expect(hasText(paragraphs[0])).toBe(false);
  });

  test('the evidence is highlighted after answering', async () => {
    const phone = await resumeWith([question]);
    await answerQuestion(phone);
    expect(screen.getByText(question.evidence)).toHaveStyle({ backgroundColor: '#FFE98F' });
  });

  test('a cloze passage keeps its scroll view from blank 4 to blank 5', async () => {
    const phone = await resumeWith(findQuestions("section_id = 'cloze'", 5).slice(3));
    const scrollView = screen.getByLabelText('Passage');

    await answerQuestion(phone);
    await tap('Next');

    expect(hasText('Which option best fills blank 5?')).toBe(true);
    expect(screen.getByLabelText('Passage') === scrollView).toBe(true);
  });
});

describe('two taps 100 ms apart', () => {
  test('on Start make one session', async () => {
    const phone = await launchApp();
    await openSection('Weaken');
    await tap('Quiz');
    await doubleTap('Start quiz');
    expect(phone.files.countRows('session')).toBe(1);
  });

  test('on Check make one attempt and do not skip the feedback', async () => {
    const phone = await resumeWith(SINGLE_QUESTIONS);
    await draftAnswer(phone);
    await doubleTap('Check answer', 'Next');
    expect(phone.files.countRows('attempt')).toBe(1);
    expect(hasText('Correct')).toBe(true);
  });

  test('on Next make one step, and do not submit the jumble that follows', async () => {
    const phone = await resumeWith([SINGLE_QUESTIONS[0], ...findQuestions("type = 'order'", 2)]);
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
    const phone = await resumeWith(SINGLE_QUESTIONS);
    await phone.restart({ afterMs: 48 * HOUR });
    await tap('Unfinished, 1 to resume');
    await tap('Resume Quiz');
    expect(hasControl('Question 1 of 3', 'progressbar')).toBe(true);
  });

  test('discarding a set keeps its answers', async () => {
    const phone = await resumeWith(SINGLE_QUESTIONS);
    await answerQuestion(phone);
    await tap('Close');
    await tap(/^Unfinished/);
    await tap('Discard Quiz');
    expect(countControls(/^(Unfinished|Resume)/)).toBe(0);
    expect(phone.files.countRows('attempt')).toBe(1);
  });

  test('a set that is closed untouched is not offered again', async () => {
    await resumeWith(SINGLE_QUESTIONS);
    await tap('Close');
    expect(hasControl('Resume')).toBe(false);
  });

  test('8 hours in the background are left out of the time taken', async () => {
    const phone = await resumeWith(SINGLE_QUESTIONS);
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
    const phone = await resumeWith(SINGLE_QUESTIONS);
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
    const phone = await resumeWith(SINGLE_QUESTIONS);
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
