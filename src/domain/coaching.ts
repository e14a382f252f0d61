import type { Answer } from './answer';
import { SECOND_MS } from './calendar';
import { groupBy, sumBy } from './collections';
import type { Difficulty, DistractorType, Question, SectionGroup } from './content';

/** The distractor type of each option, in one list for each choice that a question asks for. */
export type OptionTypes = (DistractorType | null)[][];

export interface RecentAnswer {
  sectionId: string;
  group: SectionGroup;
  difficulty: Difficulty;
  optionTypes: OptionTypes;
  answer: Answer;
  isCorrect: boolean;
  timeMs: number;
}

export interface DistractorStat {
  distractorType: DistractorType;
  offeredCount: number;
  chosenCount: number;
}

const MIN_OFFERED_COUNT = 8;
const MIN_CHOSEN_COUNT = 3;

export function getOptionTypes(question: Question): OptionTypes {
  if (question.type === 'order') return [];
  const noteGroups = question.type === 'single' ? [question.optionNotes] : question.blankNotes;
  return noteGroups.map((notes) => notes.map((note) => note?.distractorType ?? null));
}

/** Ranks distractor types by times chosen ÷ times offered, leaving out those with little evidence. */
export function rankDistractorTypes(answers: RecentAnswer[]): DistractorStat[] {
  const offers = answers.flatMap(({ optionTypes, answer, isCorrect }) => {
    const chosenTypes = [answer].flat().map((option, group) => optionTypes[group]?.[option]);
    return [...new Set(optionTypes.flat())]
      .filter((distractorType) => distractorType !== null)
      .map((distractorType) => ({
        distractorType,
        isChosen: !isCorrect && chosenTypes.includes(distractorType),
      }));
  });
  const getRate = (stat: DistractorStat) => stat.chosenCount / stat.offeredCount;
  return [...groupBy(offers, ({ distractorType }) => distractorType)]
    .map(([distractorType, group]) => ({
      distractorType,
      offeredCount: group.length,
      chosenCount: group.filter(({ isChosen }) => isChosen).length,
    }))
    .filter(
      (stat) => stat.offeredCount >= MIN_OFFERED_COUNT && stat.chosenCount >= MIN_CHOSEN_COUNT,
    )
    .sort((first, second) => getRate(second) - getRate(first));
}

/** Returns the mean seconds per answer, or null without answers. */
export function getMeanSeconds(answers: Pick<RecentAnswer, 'timeMs'>[]): number | null {
  if (answers.length === 0) return null;
  return Math.round(sumBy(answers, ({ timeMs }) => timeMs) / answers.length / SECOND_MS);
}
