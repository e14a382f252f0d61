import * as fc from 'fast-check';

import { findWeakestSection, getPercentage } from '../../src/domain/accuracy';
import { listDatesUpTo } from '../../src/domain/calendar';
import { rankDistractorTypes } from '../../src/domain/coaching';
import { buildStudyQueue, scheduleCard } from '../../src/domain/flashcards';
import { getCurrentStreak } from '../../src/domain/streak';

test.each([
  ['2027-03-09', 3],
  ['2027-03-12', 3],
  ['2027-03-13', 3],
  ['2027-03-14', 0],
  ['2027-03-08', 0],
])('a run from 10 to 12 March gives, on %s, a streak of %i', (today, streak) => {
  expect(getCurrentStreak([{ firstDate: '2027-03-10', lastDate: '2027-03-12' }], today)).toBe(
    streak,
  );
});

test('the activity chart has 30 distinct dates on any day', () => {
  const day = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(day, (date) =>
      expect(new Set(listDatesUpTo(date.toISOString().slice(0, 10), 30)).size).toBe(30),
    ),
  );
});

test.each([
  [18, 25, 72],
  [2, 3, 67],
  [0, 0, 0],
])('%i of %i is %i%%', (count, total, percentage) => {
  expect(getPercentage(count, total)).toBe(percentage);
});

test('the weakest section is the least accurate of those with 10 attempts', () => {
  const sections = [
    { id: 'too-few', attemptedCount: 9, correctCount: 0 },
    { id: 'weak', attemptedCount: 10, correctCount: 5 },
    { id: 'strong', attemptedCount: 40, correctCount: 30 },
  ];
  expect(findWeakestSection(sections).id).toBe('weak');
});

describe('flashcards', () => {
  test.each([
    [null, 'know', 1, '2027-03-16'],
    [1, 'know', 2, '2027-03-18'],
    [2, 'know', 3, '2027-03-22'],
    [3, 'know', 4, '2027-03-29'],
    [4, 'know', 4, '2027-03-29'],
    [4, 'again', 0, '2027-03-15'],
  ])('from box %s, %s leads to box %i, due on %s', (oldBox, rating, box, dueOn) => {
    const progress = oldBox === null ? null : { box: oldBox, dueOn: '2027-03-01' };
    expect(scheduleCard(progress, rating, '2027-03-15')).toEqual({ box, dueOn });
  });

  test('a queue holds the due cards first, then at most 20 new ones', () => {
    const newCards = Array.from({ length: 25 }, (_, index) => ({
      id: `new-${index}`,
      progress: null,
    }));
    const due = { id: 'due', progress: { box: 1, dueOn: '2027-03-15' } };
    const later = { id: 'later', progress: { box: 1, dueOn: '2027-03-16' } };
    expect(buildStudyQueue([...newCards, later, due], '2027-03-15')).toEqual([
      due,
      ...newCards.slice(0, 20),
    ]);
  });
});

describe('distractor types', () => {
  const createAnswers = (distractorType, offeredCount, chosenCount) =>
    Array.from({ length: offeredCount }, (_, index) => ({
      optionTypes: [[null, distractorType, distractorType]],
      answer: index < chosenCount ? 1 : 0,
      isCorrect: index >= chosenCount,
    }));

  test('are ranked by how often they were chosen when offered, not by count', () => {
    expect(
      rankDistractorTypes([
        ...createAnswers('out_of_scope', 100, 20),
        ...createAnswers('too_strong', 10, 5),
      ]),
    ).toEqual([
      { distractorType: 'too_strong', offeredCount: 10, chosenCount: 5 },
      { distractorType: 'out_of_scope', offeredCount: 100, chosenCount: 20 },
    ]);
  });

  test.each([
    [8, 3, 1],
    [7, 7, 0],
    [50, 2, 0],
  ])(
    'offered %i times and chosen %i times give %i entries',
    (offeredCount, chosenCount, entryCount) => {
      expect(
        rankDistractorTypes(createAnswers('opposite', offeredCount, chosenCount)),
      ).toHaveLength(entryCount);
    },
  );
});
