import * as fc from 'fast-check';

import { selectDailyQuestion } from '../../src/domain/daily';
import { createRandom } from '../../src/domain/random';
import {
  isChallengeCandidate,
  selectAtRandom,
  selectUnseenFirst,
} from '../../src/domain/selection';
import { apportionCounts, selectTestQuestions } from '../../src/domain/test-selection';
import {
  arePassagesTogether,
  countBy,
  createCandidates,
  indexByPosition,
} from '../support/candidates';

const BANK = createCandidates();
const POOL = BANK.slice(0, 60);
const PASSAGE_POOL = BANK.slice(-60);
const random = fc.string().map(createRandom);

const markSeen = (candidates) => indexByPosition(candidates, (_, index) => index + 1);
const listIds = (candidates) => candidates.map(({ id }) => id);

describe('Practice', () => {
  test('takes every unseen question before the oldest-answered ones', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(POOL, { minLength: 41 }), random, (seen, draw) => {
        const unseen = POOL.filter((candidate) => !seen.includes(candidate));
        const expected = [...unseen, ...seen].slice(0, 20);
        expect(listIds(selectUnseenFirst(POOL, markSeen(seen), 20, draw)).sort()).toEqual(
          listIds(expected).sort(),
        );
      }),
    );
  });

  test('has 20 distinct questions with passages together, whatever has been seen', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(PASSAGE_POOL), random, (seen, draw) => {
        const selected = selectUnseenFirst(PASSAGE_POOL, markSeen(seen), 20, draw);
        expect(new Set(selected).size).toBe(20);
        expect(arePassagesTogether(selected)).toBe(true);
      }),
    );
  });
});

test('a quiz trims only its last passage', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20 }), random, (count, draw) => {
      const sizes = Object.values(
        countBy(selectAtRandom(PASSAGE_POOL, count, draw), ({ passageId }) => passageId),
      );
      expect(sizes).toEqual([
        ...Array(Math.floor(count / 5)).fill(5),
        ...(count % 5 ? [count % 5] : []),
      ]);
    }),
  );
});

test.each([
  [{ passageId: null, wordCount: 110 }, true],
  [{ passageId: null, wordCount: 111 }, false],
  [{ passageId: 'p', wordCount: 20 }, false],
])('%j suits a Challenge: %s', (candidate, isSuitable) => {
  expect(isChallengeCandidate(candidate)).toBe(isSuitable);
});

test('largest remainder gives the spare seat to the largest fraction', () => {
  expect(apportionCounts([47, 16, 37], 10, createRandom('any'))).toEqual([5, 1, 4]);
});

test('equal remainders are decided at random', () => {
  const results = ['a', 'b', 'c', 'd', 'e', 'f'].map((seed) =>
    apportionCounts([1, 1], 1, createRandom(seed)).join(),
  );
  expect(new Set(results)).toEqual(new Set(['1,0', '0,1']));
});

describe.each([
  ['mock', 25, { easy: 8, medium: 11, hard: 6 }],
  ['exam', 50, { easy: 15, medium: 22, hard: 13 }],
])('a %s', (mode, questionCount, mix) => {
  const sizes = fc.array(
    fc.integer({ min: 2, max: 8 }).map((count) => count * 15),
    { minLength: 22, maxLength: 22 },
  );
  const checkTests = (check) =>
    fc.assert(
      fc.property(sizes, random, (sectionSizes, draw) => {
        const bank = createCandidates(sectionSizes);
        const answerTimes = markSeen(bank.filter(() => draw() < 0.3));
        check(selectTestQuestions(mode, bank, answerTimes, draw), sectionSizes, bank);
      }),
      { numRuns: 60 },
    );

  test('has the exact count, without repeats', () => {
    checkTests((selected) =>
      expect([selected.length, new Set(selected).size]).toEqual([questionCount, questionCount]),
    );
  });

  test('gives each section its proportional share, to within one question', () => {
    checkTests((selected, sectionSizes, bank) => {
      const counts = countBy(selected, ({ sectionId }) => sectionId);
      for (const [index, size] of sectionSizes.entries()) {
        expect(
          Math.abs((counts[`s${index}`] ?? 0) - (questionCount * size) / bank.length),
        ).toBeLessThan(1);
      }
    });
  });

  test('keeps the fixed difficulty mix', () => {
    checkTests((selected) =>
      expect(countBy(selected, ({ difficulty }) => difficulty)).toEqual(mix),
    );
  });

  test('keeps the questions of a passage together', () => {
    checkTests((selected) => expect(arePassagesTogether(selected)).toBe(true));
  });

  test('prefers unseen questions', () => {
    const answerTimes = markSeen(BANK.filter(({ position }) => position % 180 < 150));
    const selected = selectTestQuestions(mode, BANK, answerTimes, createRandom('unseen'));
    expect(selected.filter(({ position }) => position in answerTimes)).toEqual([]);
  });
});

describe('the daily question', () => {
  const date = fc
    .date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
    .map((value) => value.toISOString().slice(0, 10));

  test('is unseen, has no passage, and depends only on the date and slot', () => {
    const answerTimes = markSeen(BANK.slice(0, 3000));
    fc.assert(
      fc.property(date, (today) => {
        const pick = selectDailyQuestion(BANK, answerTimes, today, 'am');
        expect([pick.passageId, answerTimes[pick.position]]).toEqual([null, undefined]);
        expect(selectDailyQuestion(BANK, answerTimes, today, 'am')).toBe(pick);
      }),
    );
  });

  test('falls back to a seen question', () => {
    expect(POOL).toContain(selectDailyQuestion(POOL, markSeen(POOL), '2027-03-15', 'pm'));
  });
});

test('the generator keeps its sequence, on which stored option indexes depend', () => {
  const draw = createRandom('q_weaken_0001');
  expect([draw(), draw()]).toEqual([0.7198621486313641, 0.6501596292946488]);
});
