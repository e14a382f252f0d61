import { sumBy } from './collections';
import type { Section } from './content';

/** Counts of distinct questions. `correctCount` uses each question's first answer. */
export interface AccuracyCounts {
  attemptedCount: number;
  correctCount: number;
}

export interface SectionProgress extends Pick<Section, 'id' | 'group' | 'title'>, AccuracyCounts {
  questionCount: number;
}

export const WEAKEST_MIN_ATTEMPT_COUNT = 10;

/** Returns a rounded percentage, and 0 if `total` is 0. */
export function getPercentage(count: number, total: number): number {
  return total === 0 ? 0 : Math.round((count / total) * 100);
}

export function getAccuracy({ correctCount, attemptedCount }: AccuracyCounts): number {
  return getPercentage(correctCount, attemptedCount);
}

export function sumAccuracyCounts(counts: AccuracyCounts[]): AccuracyCounts {
  return {
    attemptedCount: sumBy(counts, ({ attemptedCount }) => attemptedCount),
    correctCount: sumBy(counts, ({ correctCount }) => correctCount),
  };
}

export function findWeakestSection(sections: SectionProgress[]): SectionProgress | undefined {
  const getRatio = (section: SectionProgress) => section.correctCount / section.attemptedCount;
  return sections
    .filter(({ attemptedCount }) => attemptedCount >= WEAKEST_MIN_ATTEMPT_COUNT)
    .sort((first, second) => getRatio(first) - getRatio(second))[0];
}
