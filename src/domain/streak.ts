import { getDayNumber, type LocalDate } from './calendar';

/** Consecutive dates with at least one answer each. Both ends are inclusive. */
export interface ActiveRun {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

function countDays({ firstDate, lastDate }: ActiveRun): number {
  return getDayNumber(lastDate) - getDayNumber(firstDate) + 1;
}

/**
 * A run is current if it includes yesterday, today or tomorrow. Tomorrow counts because a change
 * of time zone can move the local date backwards.
 */
export function getCurrentStreak(runs: ActiveRun[], today: LocalDate): number {
  const todayNumber = getDayNumber(today);
  const currentRuns = runs.filter(
    ({ firstDate, lastDate }) =>
      getDayNumber(firstDate) <= todayNumber + 1 && getDayNumber(lastDate) >= todayNumber - 1,
  );
  return getBestStreak(currentRuns);
}

export function getBestStreak(runs: ActiveRun[]): number {
  return Math.max(0, ...runs.map(countDays));
}
