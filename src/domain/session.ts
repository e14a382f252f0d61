import { isCompleteAnswer, type Answer, type Draft } from './answer';
import type { Instant, LocalDate } from './calendar';
import { sumBy } from './collections';
import type { Difficulty } from './content';
import { getWholeSeconds, type Countdown } from './countdown';
import type { DailySlot } from './daily';
import { isTestMode, isTimedMode, TIMED_MODE_RULES, type SessionMode } from './session-modes';

export const SESSION_STATUSES = ['in_progress', 'submitted', 'abandoned'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export interface Attempt {
  /** Null if a Challenge round timed out. */
  answer: Answer | null;
  isCorrect: boolean;
  points: number;
  answeredAt: number;
  localDate: LocalDate;
}

export interface SessionItem {
  questionId: string;
  draft: Draft | null;
  /** When `draft` last changed. A test answer counts for this date. */
  draftedAt: Pick<Instant, 'epochMs' | 'date'> | null;
  struckOptions: number[];
  isMarked: boolean;
  timeMs: number;
  attempt: Attempt | null;
}

/** What a session is about, chosen before it starts. */
export interface SessionPlan {
  mode: SessionMode;
  questionIds: string[];
  sectionId?: string;
  difficulty?: Difficulty;
  dailySlot?: DailySlot;
  /** One line that tells the learner why these questions were chosen. */
  reason?: string;
}

export interface Session {
  id: string;
  mode: SessionMode;
  sectionId: string | null;
  difficulty: Difficulty | null;
  dailySlot: DailySlot | null;
  reason: string | null;
  status: SessionStatus;
  startedAt: number;
  startedDate: LocalDate;
  endedAt: number | null;
  currentIndex: number;
  countdown: Countdown | null;
  /** Since when the current question has been on screen; null while it is not. Not stored. */
  visibleSince: number | null;
  items: SessionItem[];
}

export type Outcome = 'correct' | 'wrong' | 'unanswered' | 'timed_out';

const CHALLENGE_BASE_POINTS = 10;

export function startCountdown(mode: SessionMode, nowMs: number): Countdown | null {
  if (!isTimedMode(mode)) return null;
  return { remainingMs: TIMED_MODE_RULES[mode].timeLimitMs, checkedAt: nowMs };
}

export function createSession(id: string, plan: SessionPlan, now: Instant): Session {
  return {
    id,
    mode: plan.mode,
    sectionId: plan.sectionId ?? null,
    difficulty: plan.difficulty ?? null,
    dailySlot: plan.dailySlot ?? null,
    reason: plan.reason ?? null,
    status: 'in_progress',
    startedAt: now.epochMs,
    startedDate: now.date,
    endedAt: null,
    currentIndex: 0,
    countdown: startCountdown(plan.mode, now.epochMs),
    visibleSince: null,
    items: plan.questionIds.map((questionId) => ({
      questionId,
      draft: null,
      draftedAt: null,
      struckOptions: [],
      isMarked: false,
      timeMs: 0,
      attempt: null,
    })),
  };
}

/** A Challenge's countdown stands still between an answer and the next round. */
export function isCountdownRunning(
  session: Session,
): session is Session & { countdown: Countdown } {
  const isBetweenRounds = Boolean(session.items[session.currentIndex]?.attempt);
  return session.status === 'in_progress' && session.countdown !== null && !isBetweenRounds;
}

export function getChallengePoints(remainingMs: number): number {
  return CHALLENGE_BASE_POINTS + getWholeSeconds(remainingMs);
}

export function getOutcome({ attempt }: SessionItem): Outcome {
  if (!attempt) return 'unanswered';
  if (attempt.answer === null) return 'timed_out';
  return attempt.isCorrect ? 'correct' : 'wrong';
}

export function countAnswered({ mode, items }: Pick<Session, 'mode' | 'items'>): number {
  return items.filter((item) => (isTestMode(mode) ? isCompleteAnswer(item.draft) : item.attempt))
    .length;
}

export function countCorrect(items: SessionItem[]): number {
  return items.filter(({ attempt }) => attempt?.isCorrect).length;
}

export function sumPoints(items: SessionItem[]): number {
  return sumBy(items, ({ attempt }) => attempt?.points ?? 0);
}

export function getTimeUsedMs({ mode, countdown, items }: Session): number {
  if (isTestMode(mode) && countdown) {
    return TIMED_MODE_RULES[mode].timeLimitMs - countdown.remainingMs;
  }
  return sumBy(items, ({ timeMs }) => timeMs);
}

export function hasTestExpired({ mode, countdown }: Session): boolean {
  return isTestMode(mode) && countdown?.remainingMs === 0;
}
