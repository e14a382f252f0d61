import type { SectionProgress } from './accuracy';
import { DAY_MS } from './calendar';
import type { RecentAnswer } from './coaching';
import { getItemAt, groupBy } from './collections';
import { DIFFICULTIES, type Difficulty } from './content';
import { shuffleItems, type Random } from './random';
import { selectUnseenFirst, shuffleByPassage, type AnswerTimes, type Candidate } from './selection';
import { SMART_QUESTION_COUNT } from './session-modes';

export interface LearnerHistory {
  sections: SectionProgress[];
  /** Newest first. */
  recentAnswers: Pick<RecentAnswer, 'sectionId' | 'difficulty' | 'isCorrect'>[];
  answerTimes: AnswerTimes;
  /** The time of the latest wrong answer to each question. */
  mistakeTimes: AnswerTimes;
}

const REVISIT_COUNT = 2;
const REVISIT_DELAY_MS = 3 * DAY_MS;
const FOCUS_SECTION_COUNT = 3;
const QUESTIONS_PER_FOCUS_SECTION = 2;
const RECENT_ANSWER_COUNT = 8;
const MIN_RECENT_ANSWER_COUNT = 4;
const RAISE_ACCURACY = 0.75;
const LOWER_ACCURACY = 0.5;

/** Accuracy pulled towards 60% by five notional answers, so that one slip is not a weakness. */
function estimateAccuracy({ correctCount, attemptedCount }: SectionProgress): number {
  return (correctCount + 3) / (attemptedCount + 5);
}

/** Steps up or down from the difficulty last answered in a section, by its recent accuracy. */
export function chooseDifficulty(sectionAnswers: LearnerHistory['recentAnswers']): Difficulty {
  const answers = sectionAnswers.slice(0, RECENT_ANSWER_COUNT);
  const latestDifficulty = answers[0]?.difficulty ?? 'easy';
  if (answers.length < MIN_RECENT_ANSWER_COUNT) return latestDifficulty;
  const accuracy = answers.filter(({ isCorrect }) => isCorrect).length / answers.length;
  const step = Number(accuracy >= RAISE_ACCURACY) - Number(accuracy < LOWER_ACCURACY);
  return DIFFICULTIES[DIFFICULTIES.indexOf(latestDifficulty) + step] ?? latestDifficulty;
}

function describeSelection(focusSections: SectionProgress[], revisitCount: number): string {
  const weakSection = focusSections.find(
    ({ correctCount, attemptedCount }) => correctCount < attemptedCount,
  );
  const focus = weakSection
    ? `Extra ${weakSection.title}, where you lose marks`
    : 'A spread of sections, to find where you lose marks';
  if (revisitCount === 0) return `${focus}.`;
  return `${focus}, and ${revisitCount} past ${revisitCount === 1 ? 'mistake' : 'mistakes'}.`;
}

/** Selects old mistakes, two questions from each of the weakest sections, then one from others. */
export function selectSmartPractice(
  candidates: Candidate[],
  { sections, recentAnswers, answerTimes, mistakeTimes }: LearnerHistory,
  nowMs: number,
  random: Random,
): { questions: Candidate[]; reason: string } {
  const dueMistakes = candidates.filter(({ position }) => {
    const wrongAt = mistakeTimes[position];
    if (wrongAt === undefined) return false;
    return nowMs - Math.max(wrongAt, answerTimes[position] ?? 0) >= REVISIT_DELAY_MS;
  });
  const revisits = shuffleItems(dueMistakes, random).slice(0, REVISIT_COUNT);
  const candidatesBySection = groupBy(
    candidates.filter((candidate) => !revisits.includes(candidate)),
    ({ sectionId }) => sectionId,
  );
  const weakestFirst = shuffleItems(sections, random)
    .filter(({ id }) => candidatesBySection.has(id))
    .sort((first, second) => estimateAccuracy(first) - estimateAccuracy(second));

  const selected = [...revisits];
  for (let rank = 0; rank < weakestFirst.length; rank += 1) {
    const { id } = getItemAt(weakestFirst, rank);
    const share = rank < FOCUS_SECTION_COUNT ? QUESTIONS_PER_FOCUS_SECTION : 1;
    const count = Math.min(share, SMART_QUESTION_COUNT - selected.length);
    if (count === 0) break;
    const difficulty = chooseDifficulty(recentAnswers.filter(({ sectionId }) => sectionId === id));
    const matches = (candidatesBySection.get(id) ?? []).filter((c) => c.difficulty === difficulty);
    selected.push(...selectUnseenFirst(matches, answerTimes, count, random));
  }
  return {
    questions: shuffleByPassage(selected, random),
    reason: describeSelection(weakestFirst.slice(0, FOCUS_SECTION_COUNT), revisits.length),
  };
}
