import * as fc from 'fast-check';

import { DAY_MS } from '../../src/domain/calendar';
import { createRandom } from '../../src/domain/random';
import { selectAtRandom } from '../../src/domain/selection';
import { chooseDifficulty, selectSmartPractice } from '../../src/domain/smart-selection';
import { createCandidates, indexByPosition } from '../support/candidates';

const BANK = createCandidates();
const SECTION_IDS = [...new Set(BANK.map(({ sectionId }) => sectionId))];
const NOW = 100 * DAY_MS;

/** A learner with a hidden ability in each section, after `answerCount` mixed questions. */
function simulateLearner(seed, answerCount) {
  const random = createRandom(seed);
  const abilities = Object.fromEntries(SECTION_IDS.map((id) => [id, 0.35 + 0.6 * random()]));
  const answers = selectAtRandom(BANK, answerCount, random).map((question) => ({
    ...question,
    isCorrect: random() < abilities[question.sectionId],
    answeredAt: NOW - random() * 30 * DAY_MS,
  }));
  const toTimes = (list) => indexByPosition(list, ({ answeredAt }) => answeredAt);
  const sections = SECTION_IDS.map((id) => {
    const own = answers.filter(({ sectionId }) => sectionId === id);
    return {
      id,
      title: id,
      attemptedCount: own.length,
      correctCount: own.filter(({ isCorrect }) => isCorrect).length,
    };
  });
  return {
    random,
    weakestIds: [...SECTION_IDS]
      .sort((first, second) => abilities[first] - abilities[second])
      .slice(0, 3),
    history: {
      sections,
      recentAnswers: answers,
      answerTimes: toTimes(answers),
      mistakeTimes: toTimes(answers.filter(({ isCorrect }) => !isCorrect)),
    },
  };
}

test.each([300, 1000])(
  'after %i answers, the three truly weakest sections get at least twice their share of a mixed quiz',
  (answerCount) => {
    const counts = { smart: 0, mixed: 0 };
    for (let learnerIndex = 0; learnerIndex < 100; learnerIndex += 1) {
      const { history, weakestIds, random } = simulateLearner(
        `learner-${learnerIndex}`,
        answerCount,
      );
      const countWeak = (questions) =>
        questions.filter(({ sectionId }) => weakestIds.includes(sectionId)).length;
      counts.smart += countWeak(selectSmartPractice(BANK, history, NOW, random).questions);
      counts.mixed += countWeak(selectAtRandom(BANK, 10, random));
    }
    expect(counts.smart).toBeGreaterThanOrEqual(2 * counts.mixed);
  },
);

test('a set has 10 distinct questions for any history', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom(0, 5, 200, BANK.length), (seed, answerCount) => {
      const { history, random } = simulateLearner(seed, answerCount);
      expect(new Set(selectSmartPractice(BANK, history, NOW, random).questions).size).toBe(10);
    }),
    { numRuns: 20 },
  );
});

test.each([
  [3 * DAY_MS, true],
  [3 * DAY_MS - 1, false],
])('a mistake last seen %i ms ago returns: %s', (ageMs, isIncluded) => {
  const { history, random } = simulateLearner('fresh', 0);
  const times = { mistakeTimes: [0], answerTimes: [NOW - ageMs] };
  expect(
    selectSmartPractice(BANK, { ...history, ...times }, NOW, random).questions.includes(BANK[0]),
  ).toBe(isIncluded);
});

test.each([
  ['medium', 4, 3, 'hard'],
  ['medium', 4, 2, 'medium'],
  ['medium', 4, 1, 'easy'],
  ['medium', 3, 3, 'medium'],
  ['hard', 4, 4, 'hard'],
  ['easy', 4, 0, 'easy'],
])(
  'at %s, %i answers with %i correct lead to %s',
  (difficulty, answerCount, correctCount, expected) => {
    expect(
      chooseDifficulty(
        Array.from({ length: answerCount }, (_, index) => ({
          difficulty,
          isCorrect: index < correctCount,
        })),
      ),
    ).toBe(expected);
  },
);
