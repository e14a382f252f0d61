import { gradeAnswer, isCompleteAnswer, type Answer, type Draft } from './answer';
import type { Instant } from './calendar';
import { getItemAt } from './collections';
import type { Question } from './content';
import { advanceCountdown } from './countdown';
import {
  getChallengePoints,
  isCountdownRunning,
  startCountdown,
  type Attempt,
  type Session,
  type SessionItem,
} from './session';
import { isTestMode, TIMED_MODE_RULES } from './session-modes';

/** An event with `itemIndex` is ignored unless that item is current, so a late tap does nothing. */
export type SessionEvent =
  | { type: 'shown' | 'hidden' | 'clockChecked' | 'submitted' | 'discarded' }
  | { type: 'drafted'; itemIndex: number; draft: Draft | null }
  | { type: 'strikeToggled'; itemIndex: number; optionIndex: number }
  | { type: 'markToggled'; itemIndex: number }
  | { type: 'answered'; itemIndex: number; answer: Answer }
  | { type: 'moved'; itemIndex: number; targetIndex: number };

export type AnswerKeys = Record<string, Pick<Question, 'correct'>>;

function getCurrentItem(session: Session): SessionItem {
  return getItemAt(session.items, session.currentIndex);
}

function updateCurrentItem(session: Session, changes: Partial<SessionItem>): Session {
  const items = session.items.map((item, index) =>
    index === session.currentIndex ? { ...item, ...changes } : item,
  );
  return { ...session, items };
}

/** Adds the time since `visibleSince` to the current item. A Challenge reads its countdown. */
function recordViewTime(session: Session, nowMs: number): Session {
  const { mode, countdown, visibleSince } = session;
  const item = getCurrentItem(session);
  const restarted = { ...session, visibleSince: visibleSince === null ? null : nowMs };
  if (item.attempt) return restarted;
  if (mode === 'challenge' && countdown) {
    const timeMs = TIMED_MODE_RULES.challenge.timeLimitMs - countdown.remainingMs;
    return updateCurrentItem(restarted, { timeMs });
  }
  if (visibleSince === null) return session;
  const limitMs = isTestMode(mode) ? TIMED_MODE_RULES[mode].timeLimitMs : Infinity;
  const timeMs = Math.min(limitMs, item.timeMs + Math.max(0, nowMs - visibleSince));
  return updateCurrentItem(restarted, { timeMs });
}

function createAttempt(
  { questionId }: SessionItem,
  answer: Answer | null,
  answeredAt: Pick<Instant, 'epochMs' | 'date'>,
  keys: AnswerKeys,
): Attempt {
  const key = keys[questionId];
  if (!key) throw new Error(`keys has no entry for questionId "${questionId}"`);
  const isCorrect = answer !== null && gradeAnswer(key, answer);
  return {
    answer,
    isCorrect,
    points: 0,
    answeredAt: answeredAt.epochMs,
    localDate: answeredAt.date,
  };
}

/** Grades the current item, and ends the session if it was the last. Null means a timeout. */
function gradeCurrentItem(session: Session, answer: Answer | null, now: Instant, keys: AnswerKeys) {
  const attempt = createAttempt(getCurrentItem(session), answer, now, keys);
  const points =
    attempt.isCorrect && session.countdown ? getChallengePoints(session.countdown.remainingMs) : 0;
  const graded = updateCurrentItem(recordViewTime(session, now.epochMs), {
    attempt: { ...attempt, points },
  });
  const isComplete = graded.items.every((item) => item.attempt);
  return isComplete ? endSession(graded, 'submitted', now) : graded;
}

function endSession(session: Session, status: 'submitted' | 'abandoned', now: Instant): Session {
  return { ...session, status, endedAt: now.epochMs, visibleSince: null };
}

function submitSession(session: Session, now: Instant, keys: AnswerKeys): Session {
  const items = recordViewTime(session, now.epochMs).items.map((item) =>
    isTestMode(session.mode) && isCompleteAnswer(item.draft)
      ? { ...item, attempt: createAttempt(item, item.draft, item.draftedAt ?? now, keys) }
      : item,
  );
  return endSession({ ...session, items }, 'submitted', now);
}

/** Advances a running countdown. At zero, a test is submitted and a Challenge round times out. */
function checkClock(session: Session, now: Instant, keys: AnswerKeys): Session {
  if (!isCountdownRunning(session)) return session;
  const countdown = advanceCountdown(session.countdown, now.epochMs);
  const advanced = { ...session, countdown };
  if (countdown.remainingMs > 0) return advanced;
  return isTestMode(session.mode)
    ? submitSession(advanced, now, keys)
    : gradeCurrentItem(advanced, null, now, keys);
}

/** A test moves freely. Other modes move one step forwards, after the current item is graded. */
function moveToItem(session: Session, targetIndex: number, now: Instant): Session {
  const isTest = isTestMode(session.mode);
  const isNextStep = targetIndex === session.currentIndex + 1 && getCurrentItem(session).attempt;
  if (!session.items[targetIndex] || !(isTest || isNextStep)) return session;
  return {
    ...recordViewTime(session, now.epochMs),
    currentIndex: targetIndex,
    countdown: isTest ? session.countdown : startCountdown(session.mode, now.epochMs),
  };
}

function setDraft(session: Session, draft: Draft | null, { epochMs, date }: Instant): Session {
  const struckOptions = getCurrentItem(session).struckOptions.filter((index) => index !== draft);
  return updateCurrentItem(session, { draft, draftedAt: { epochMs, date }, struckOptions });
}

function toggleStrike(session: Session, optionIndex: number): Session {
  const { draft, struckOptions } = getCurrentItem(session);
  return updateCurrentItem(session, {
    draft: draft === optionIndex ? null : draft,
    struckOptions: struckOptions.includes(optionIndex)
      ? struckOptions.filter((index) => index !== optionIndex)
      : [...struckOptions, optionIndex],
  });
}

/** Returns the session after `event`. An event that is invalid in the current state is ignored. */
export function applySessionEvent(
  previous: Session,
  event: SessionEvent,
  now: Instant,
  keys: AnswerKeys,
): Session {
  const session = checkClock(previous, now, keys);
  if (session.status !== 'in_progress') return session;
  if ('itemIndex' in event && event.itemIndex !== session.currentIndex) return session;
  const item = getCurrentItem(session);

  switch (event.type) {
    case 'clockChecked':
      return session;
    case 'shown':
      return { ...session, visibleSince: session.visibleSince ?? now.epochMs };
    case 'hidden':
      return { ...recordViewTime(session, now.epochMs), visibleSince: null };
    case 'submitted':
      return submitSession(session, now, keys);
    case 'discarded':
      return endSession(session, 'abandoned', now);
    case 'moved':
      return moveToItem(session, event.targetIndex, now);
    case 'markToggled':
      return updateCurrentItem(session, { isMarked: !item.isMarked });
    case 'drafted':
      return item.attempt ? session : setDraft(session, event.draft, now);
    case 'strikeToggled':
      return item.attempt ? session : toggleStrike(session, event.optionIndex);
    case 'answered':
      if (item.attempt || isTestMode(session.mode)) return session;
      return gradeCurrentItem(session, event.answer, now, keys);
  }
}
