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

/** The time of the latest answer, by question ID. A question without an entry is unseen. */
export type AnswerTimes = Record<string, number>;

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
  const unseen = candidates.filter(({ id }) => answerTimes[id] === undefined);
  const selected = shuffleByPassage(unseen, random).slice(0, count);
  if (selected.length === count) return selected;
  const oldestFirst = candidates
    .filter(({ id }) => answerTimes[id] !== undefined)
    .sort((first, second) => (answerTimes[first.id] ?? 0) - (answerTimes[second.id] ?? 0));
  return joinPassages([...selected, ...joinPassages(oldestFirst)].slice(0, count));
}

export function selectAtRandom(candidates: Candidate[], count: number, random: Random) {
  return shuffleByPassage(candidates, random).slice(0, count);
}

export function isChallengeCandidate({ passageId, wordCount }: Candidate): boolean {
  return passageId === null && wordCount <= CHALLENGE_MAX_WORD_COUNT;
}
