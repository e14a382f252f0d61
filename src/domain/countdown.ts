import { SECOND_MS } from './calendar';

/** The time that remained when the wall clock last read `checkedAt`. */
export interface Countdown {
  remainingMs: number;
  checkedAt: number;
}

/** Subtracts the wall-clock time since the last check. A clock that moved back subtracts none. */
export function advanceCountdown({ remainingMs, checkedAt }: Countdown, nowMs: number): Countdown {
  const elapsedMs = Math.max(0, nowMs - checkedAt);
  return { remainingMs: Math.max(0, remainingMs - elapsedMs), checkedAt: nowMs };
}

export function getWholeSeconds(durationMs: number): number {
  return Math.floor(durationMs / SECOND_MS);
}

/** Returns whether a check at `nowMs` would change what the learner sees, or finds a clock change. */
export function isCheckDue(countdown: Countdown, nowMs: number): boolean {
  const { remainingMs } = advanceCountdown(countdown, nowMs);
  return (
    remainingMs === 0 ||
    nowMs < countdown.checkedAt ||
    getWholeSeconds(remainingMs) !== getWholeSeconds(countdown.remainingMs)
  );
}
