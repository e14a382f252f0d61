import { MINUTE_MS, SECOND_MS } from './calendar';
import type { Difficulty } from './content';

export const SESSION_MODES = [
  'practice',
  'quiz',
  'smart',
  'review',
  'daily',
  'single',
  'challenge',
  'mock',
  'exam',
] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

export const TEST_MODES = ['mock', 'exam'] as const;
export type TestMode = (typeof TEST_MODES)[number];
export type TimedMode = TestMode | 'challenge';

/** Modes that end without Results and are not listed as unfinished. */
export const ONE_QUESTION_MODES = ['daily', 'single'] as const;

export const MODE_TITLES: Record<SessionMode, string> = {
  practice: 'Practice',
  quiz: 'Quiz',
  smart: 'Smart practice',
  review: 'Review',
  daily: 'Question of the Day',
  single: 'Question',
  challenge: 'Challenge',
  mock: 'Mock Test',
  exam: 'Exam Mode',
};

export const PRACTICE_QUESTION_COUNT = 20;
export const REVIEW_QUESTION_LIMIT = 20;
export const SMART_QUESTION_COUNT = 10;
export const QUIZ_QUESTION_COUNTS = [10, 20] as const;

/** `timeLimitMs` covers one round of a Challenge, and the whole of a test. */
export const TIMED_MODE_RULES: Record<TimedMode, { questionCount: number; timeLimitMs: number }> = {
  challenge: { questionCount: 10, timeLimitMs: 45 * SECOND_MS },
  mock: { questionCount: 25, timeLimitMs: 30 * MINUTE_MS },
  exam: { questionCount: 50, timeLimitMs: 40 * MINUTE_MS },
};

export const TEST_DIFFICULTY_MIXES: Record<TestMode, Record<Difficulty, number>> = {
  mock: { easy: 8, medium: 11, hard: 6 },
  exam: { easy: 15, medium: 22, hard: 13 },
};

/** A test grades its drafts at submission. Every other mode gives feedback after each answer. */
export function isTestMode(mode: SessionMode): mode is TestMode {
  return TEST_MODES.some((testMode) => testMode === mode);
}

export function isTimedMode(mode: SessionMode): mode is TimedMode {
  return isTestMode(mode) || mode === 'challenge';
}

export function isOneQuestionMode(mode: SessionMode): boolean {
  return ONE_QUESTION_MODES.some((oneQuestionMode) => oneQuestionMode === mode);
}

export function getSecondsPerQuestion(mode: TestMode): number {
  const { questionCount, timeLimitMs } = TIMED_MODE_RULES[mode];
  return timeLimitMs / SECOND_MS / questionCount;
}
