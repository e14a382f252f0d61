import type { Database } from './database';
import type { Session, SessionItem } from '../domain/session';
import { isTestMode, ONE_QUESTION_MODES, TEST_MODES } from '../domain/session-modes';

async function listItems(database: Database, sessionId: string): Promise<SessionItem[]> {
  const rows = await database
    .selectFrom('sessionQuestion')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .orderBy('position')
    .execute();
  const attempts = await database
    .selectFrom('attempt')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .execute();
  return rows.map(({ questionId, draft, draftedAt, draftedDate, ...row }) => {
    const attempt = attempts.find((candidate) => candidate.questionId === questionId);
    return {
      questionId,
      draft: JSON.parse(draft ?? 'null'),
      draftedAt:
        draftedAt !== null && draftedDate ? { epochMs: draftedAt, date: draftedDate } : null,
      struckOptions: JSON.parse(row.struckOptions),
      isMarked: row.isMarked === 1,
      timeMs: row.timeMs,
      attempt: attempt
        ? {
            answer: JSON.parse(attempt.answer ?? 'null'),
            isCorrect: attempt.isCorrect === 1,
            points: attempt.points,
            answeredAt: attempt.answeredAt,
            localDate: attempt.localDate,
          }
        : null,
    };
  });
}

/** Keeps a stored index valid after retired questions were removed from the session. */
function clampIndex(storedIndex: number, items: SessionItem[], isTest: boolean): number {
  const firstOpenIndex = isTest ? -1 : items.findIndex(({ attempt }) => !attempt);
  return Math.min(storedIndex, firstOpenIndex === -1 ? items.length - 1 : firstOpenIndex);
}

export async function findSession(database: Database, id: string): Promise<Session | undefined> {
  const row = await database
    .selectFrom('session')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const { mode, sectionId, difficulty, dailySlot, reason, status, remainingMs, checkedAt } = row;
  const items = await listItems(database, id);
  return {
    id,
    mode,
    sectionId,
    difficulty,
    dailySlot,
    reason,
    status,
    startedAt: row.startedAt,
    startedDate: row.startedDate,
    endedAt: row.endedAt,
    currentIndex: clampIndex(row.currentIndex, items, isTestMode(mode)),
    countdown: remainingMs !== null && checkedAt !== null ? { remainingMs, checkedAt } : null,
    visibleSince: null,
    items,
  };
}

/** Lists the sessions that can be resumed, newest first. */
export function listUnfinishedSessions(database: Database) {
  return database
    .selectFrom('session')
    .select(['id', 'mode', 'sectionId', 'startedDate', 'questionCount', 'answeredCount'])
    .where('status', '=', 'in_progress')
    .where('mode', 'not in', ONE_QUESTION_MODES)
    .orderBy('startedAt', 'desc')
    .execute();
}

export type UnfinishedSession = Awaited<ReturnType<typeof listUnfinishedSessions>>[number];

/** Lists the first `limit` finished sessions that have Results, newest first. */
export function listPastSessions(
  database: Database,
  { isTestsOnly, limit }: { isTestsOnly: boolean; limit: number },
) {
  return database
    .selectFrom('session')
    .select(['id', 'mode', 'sectionId', 'startedDate', 'score', 'questionCount', 'timeUsedMs'])
    .where('status', '=', 'submitted')
    .where('mode', isTestsOnly ? 'in' : 'not in', isTestsOnly ? TEST_MODES : ONE_QUESTION_MODES)
    .orderBy('startedAt', 'desc')
    .limit(limit)
    .execute();
}

export type PastSession = Awaited<ReturnType<typeof listPastSessions>>[number];

/** Returns the highest points of a finished Challenge other than `exceptSessionId`, if any. */
export async function getBestChallengePoints(database: Database, exceptSessionId: string) {
  const { points } = await database
    .selectFrom('session')
    .select(({ fn }) => fn.max<number | null>('points').as('points'))
    .where('status', '=', 'submitted')
    .where('mode', '=', 'challenge')
    .where('id', '!=', exceptSessionId)
    .executeTakeFirstOrThrow();
  return points;
}
