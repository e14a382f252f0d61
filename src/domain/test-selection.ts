import { groupBy, sumBy } from './collections';
import { DIFFICULTIES, type Difficulty } from './content';
import { shuffleItems, type Random } from './random';
import { selectUnseenFirst, shuffleByPassage, type AnswerTimes, type Candidate } from './selection';
import { TEST_DIFFICULTY_MIXES, TIMED_MODE_RULES, type TestMode } from './session-modes';

/** Divides `total` in proportion to `sizes` by largest remainder, with ties broken at random. */
export function apportionCounts(sizes: number[], total: number, random: Random): number[] {
  const sizeSum = sumBy(sizes, (size) => size);
  const shares = sizes.map((size) => ({
    count: Math.floor((size * total) / sizeSum),
    remainder: (size * total) % sizeSum,
  }));
  const roundedUpShares = shuffleItems(shares, random)
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, total - sumBy(shares, ({ count }) => count));
  return shares.map((share) => share.count + (roundedUpShares.includes(share) ? 1 : 0));
}

function hasPassages(candidates: Candidate[]): boolean {
  return candidates.some(({ passageId }) => passageId !== null);
}

/**
 * Removes `count` entries from the shuffled `slots` and returns them. A passage has one difficulty,
 * so a section of passages takes equal entries wherever enough remain.
 */
function takeSlots(slots: Difficulty[], count: number, preferEqual: boolean): Difficulty[] {
  const equalSlots = [...groupBy(slots, (slot) => slot).values()].find(
    ({ length }) => length >= count,
  );
  const taken = (preferEqual && equalSlots ? equalSlots : slots).slice(0, count);
  for (const slot of taken) slots.splice(slots.indexOf(slot), 1);
  return taken;
}

/** Selects one question for each slot, from another difficulty if its own has run out. */
function fillSlots(
  candidates: Candidate[],
  slots: Difficulty[],
  answerTimes: AnswerTimes,
  random: Random,
): Candidate[] {
  const selected = [...groupBy(slots, (slot) => slot)].flatMap(([difficulty, { length }]) => {
    const matches = candidates.filter((candidate) => candidate.difficulty === difficulty);
    return selectUnseenFirst(matches, answerTimes, length, random);
  });
  const missingCount = slots.length - selected.length;
  if (missingCount === 0) return selected;
  const others = candidates.filter((candidate) => !selected.includes(candidate));
  return [...selected, ...selectUnseenFirst(others, answerTimes, missingCount, random)];
}

/** Spreads a test over the sections in proportion to their size, with a fixed difficulty mix. */
export function selectTestQuestions(
  mode: TestMode,
  candidates: Candidate[],
  answerTimes: AnswerTimes,
  random: Random,
): Candidate[] {
  const sections = [...groupBy(candidates, ({ sectionId }) => sectionId).values()];
  const passageSectionsFirst = [
    ...sections.filter(hasPassages),
    ...sections.filter((section) => !hasPassages(section)),
  ];
  const counts = apportionCounts(
    passageSectionsFirst.map(({ length }) => length),
    TIMED_MODE_RULES[mode].questionCount,
    random,
  );
  const slots = shuffleItems(
    DIFFICULTIES.flatMap((difficulty) =>
      Array<Difficulty>(TEST_DIFFICULTY_MIXES[mode][difficulty]).fill(difficulty),
    ),
    random,
  );
  const selected = passageSectionsFirst.flatMap((section, index) => {
    const sectionSlots = takeSlots(slots, counts[index] ?? 0, hasPassages(section));
    return fillSlots(section, sectionSlots, answerTimes, random);
  });
  return shuffleByPassage(selected, random);
}
