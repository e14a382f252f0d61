import { screen } from '@testing-library/react-native';

import { findQuestions } from '../support/bank';
import {
  answerQuestions,
  countControls,
  dismissBadges,
  hasControl,
  hasText,
  shareScore,
  tap,
} from '../support/learner';
import { launchApp } from '../support/phone';
import { repeatOutcome, storeSession, storeUnfinishedSession } from '../support/sessions';

const QUESTIONS = [
  ...findQuestions("section_id = 'weaken'", 15),
  ...findQuestions("section_id = 'assumptions'", 10),
];
const OUTCOMES = [
  'wrong',
  'skip',
  ...repeatOutcome('correct', 18),
  ...repeatOutcome('wrong', 4),
  'skip',
];

async function openMockResults(options = {}) {
  const phone = await launchApp({
    ...options,
    prepare: (database) => storeSession(database, QUESTIONS, { mode: 'mock', outcomes: OUTCOMES }),
  });
  await reopenResults();
  return phone;
}

async function reopenResults() {
  await tap(/^Progress/);
  await tap(/^Mock Test, 18 of 25/);
  await dismissBadges();
}

test('shows the score, percentage and time used', async () => {
  await openMockResults();
  expect(hasControl('Score 18/25', 'heading')).toBe(true);
  expect(screen.getByLabelText('72% correct')).toBeOnTheScreen();
  expect(screen.getByLabelText('12:30 time used')).toBeOnTheScreen();
});

test('a group opens into the scores of its sections', async () => {
  await openMockResults();
  await tap('Critical reasoning, 18 of 25 correct');
  expect([hasText('13/15'), hasText('5/10')]).toEqual([true, true]);
});

test('the Unanswered filter lists only unanswered items', async () => {
  await openMockResults();
  await tap('Unanswered 2', 'radio');
  expect(countControls(/^Question \d+ · /)).toBe(2);
});

test('an item shows its time taken', async () => {
  await openMockResults();
  await tap(/^Question 1 · Weaken · Wrong · 0:30/);
  expect(hasText('Answered in 30 seconds')).toBe(true);
});

test('Retry plays the wrong and unanswered items, and leaves the old score alone', async () => {
  const phone = await openMockResults();
  await tap('Retry wrong answers');
  await answerQuestions(phone, repeatOutcome('correct', 7));
  expect(phone.files.query('select mode, score from session order by rowid')).toEqual([
    { mode: 'mock', score: 18 },
    { mode: 'review', score: 7 },
  ]);
});

test('a badge is presented once', async () => {
  const phone = await openMockResults();
  await phone.restart();
  await tap(/^Progress/);
  await tap(/^Mock Test, 18 of 25/);
  expect(hasText('Badge earned')).toBe(false);
});

test('old Results open after an update retires one question and corrects another', async () => {
  const phone = await openMockResults();
  const [retired, , corrected] = QUESTIONS;
  phone.files.updateContent(`delete from question where id = '${retired.id}';
    update question set correct = '${(corrected.correct + 1) % 4}' where id = '${corrected.id}'`);

  await phone.restart();
  await reopenResults();

  expect(hasControl('Score 18/25', 'heading')).toBe(true);
  await tap(/^Question 1 · Wrong.*retired/);
  await tap('Next');
  await tap('Next');
  expect(hasText(/^This question has been corrected/)).toBe(true);
});

describe('sharing', () => {
  test.each(['light', 'dark'])(
    'the image is opaque and shows 18/25 and 72%% in the %s theme',
    async (theme) => {
      const phone = await openMockResults({ settings: { theme } });
      await shareScore();
      expect(phone.capturedViews).toEqual([
        {
          size: { width: 1080, height: 1350 },
          backgroundColor: '#FAF8F3',
          text: expect.stringContaining('18/2572% correct'),
        },
      ]);
    },
  );

  test('a cancelled sheet changes nothing, and Share works again', async () => {
    const phone = await openMockResults();
    phone.fakes.shareSheet.cancelsNext = true;
    await shareScore();
    expect(hasText(/^Couldn’t/)).toBe(false);

    await shareScore();
    expect(phone.fakes.shareSheet.sharedUris).toHaveLength(1);
  });
});

test('past Results hide a question of the running test, also in a sibling’s passage', async () => {
  const blanks = findQuestions("section_id = 'cloze'", 3);
  await launchApp({
    prepare: async (database) => {
      await storeSession(database, blanks, { mode: 'exam' });
      await storeUnfinishedSession(database, [blanks[1]], 'mock');
    },
  });
  await tap(/^Progress/);
  await tap(/^Exam Mode, 3 of 3/);
  await tap(/^Question 1 · /);
  expect([hasText('(2) _____'), hasText('(3) _____')]).toEqual([true, false]);

  await tap('Next');
  expect(hasText('Hidden for now')).toBe(true);
});
