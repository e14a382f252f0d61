import { groupBy } from './collections';
import type { Difficulty } from './content';
import { shuffleItems, type Random } from './random';

/** What selection needs to know about a question, without its text. */
export interface Candidate {
  id: string;
  sectionId: string;
  passageId: string | null;
  difficulty: Difficulty;
  /** The index in the bank, which orders the questions of a passage. */
  position: number;
  wordCount: number;
}

/** The time of the latest answer, by `Candidate.position`. A question without an entry is unseen. */
export type AnswerTimes = (number | undefined)[];

const CHALLENGE_MAX_WORD_COUNT = 110;

/** Returns one group for each passage, in passage order, and one for each other question. */
function groupByPassage(candidates: Candidate[]): Candidate[][] {
  return [...groupBy(candidates, ({ id, passageId }) => passageId ?? id).values()].map((group) =>
    group.sort((first, second) => first.position - second.position),
  );
}

/** Moves the questions of each passage next to the first of them. */
export function joinPassages(candidates: Candidate[]): Candidate[] {
  return groupByPassage(candidates).flat();
}

export function shuffleByPassage(candidates: Candidate[], random: Random): Candidate[] {
  return shuffleItems(groupByPassage(candidates), random).flat();
}

/** Draws unseen questions at random, then fills up with those answered longest ago. */
export function selectUnseenFirst(
  candidates: Candidate[],
  answerTimes: AnswerTimes,
  count: number,
  random: Random,
): Candidate[] {
  const unseen = candidates.filter(({ position }) => answerTimes[position] === undefined);
  const selected = selectAtRandom(unseen, count, random);
  if (selected.length === count) return selected;
  const oldestFirst = candidates
    .filter(({ position }) => answerTimes[position] !== undefined)
    .sort(
      (first, second) => (answerTimes[first.position] ?? 0) - (answerTimes[second.position] ?? 0),
    );
  return joinPassages([...selected, ...joinPassages(oldestFirst)].slice(0, count));
}

/** Draws whole passages and single questions with equal chance, and trims the last to `count`. */
export function selectAtRandom(
  candidates: Candidate[],
  count: number,
  random: Random,
): Candidate[] {
  const singles = candidates.filter(({ passageId }) => passageId === null);
  const passages = groupByPassage(candidates.filter(({ passageId }) => passageId !== null));
  const remaining: (Candidate | Candidate[])[] = [...singles, ...passages];
  const selected: Candidate[] = [];
  while (selected.length < count && remaining.length > 0) {
    selected.push(...remaining.splice(Math.floor(random() * remaining.length), 1).flat());
  }
  return selected.slice(0, count);
}

export function isChallengeCandidate({ passageId, wordCount }: Candidate): boolean {
  return passageId === null && wordCount <= CHALLENGE_MAX_WORD_COUNT;
}
