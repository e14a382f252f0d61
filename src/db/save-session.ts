import { unlockBadges } from './badges';
import type { Database } from './database';
import { toBit } from './user-tables';
import type { LocalDate } from '../domain/calendar';
import {
  countAnswered,
  countCorrect,
  getTimeUsedMs,
  sumPoints,
  type Attempt,
  type Session,
  type SessionItem,
} from '../domain/session';

type GradedItem = SessionItem & { attempt: Attempt };

function toNullableJson(value: unknown): string | null {
  return value === null ? null : JSON.stringify(value);
}

async function saveHeader(database: Database, session: Session): Promise<void> {
  const { id, mode, sectionId, difficulty, dailySlot, reason, startedAt, startedDate } = session;
  const state = {
    status: session.status,
    endedAt: session.endedAt,
    currentIndex: session.currentIndex,
    remainingMs: session.countdown?.remainingMs ?? null,
    checkedAt: session.countdown?.checkedAt ?? null,
    questionCount: session.items.length,
    answeredCount: countAnswered(session),
    score: countCorrect(session.items),
    points: sumPoints(session.items),
    timeUsedMs: getTimeUsedMs(session),
  };
  await database
    .insertInto('session')
    .values({
      id,
      mode,
      sectionId,
      difficulty,
      dailySlot,
      reason,
      startedAt,
      startedDate,
      ...state,
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(state))
    .execute();
}

async function saveItems(database: Database, session: Session, items: SessionItem[]) {
  const rows = items.map((item) => ({
    sessionId: session.id,
    questionId: item.questionId,
    position: session.items.indexOf(item),
    draft: toNullableJson(item.draft),
    draftedAt: item.draftedAt?.epochMs ?? null,
    draftedDate: item.draftedAt?.date ?? null,
    struckOptions: JSON.stringify(item.struckOptions),
    isMarked: toBit(item.isMarked),
    timeMs: item.timeMs,
  }));
  await database.replaceInto('sessionQuestion').values(rows).execute();
}

/** Inserts the attempts that are not yet stored, and returns them. Triggers update the summaries. */
async function insertAttempts(database: Database, sessionId: string, items: GradedItem[]) {
  const rows = items.map(({ questionId, timeMs, attempt }) => ({
    ...attempt,
    sessionId,
    questionId,
    timeMs,
    answer: toNullableJson(attempt.answer),
    isCorrect: toBit(attempt.isCorrect),
  }));
  return database
    .insertInto('attempt')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['sessionId', 'questionId']).doNothing())
    .returning(['questionId', 'isCorrect', 'answeredAt'])
    .execute();
}

async function updateMistakes(
  database: Database,
  attempts: Awaited<ReturnType<typeof insertAttempts>>,
): Promise<void> {
  const correctIds = attempts.filter((a) => a.isCorrect).map(({ questionId }) => questionId);
  const mistakes = attempts
    .filter(({ isCorrect }) => !isCorrect)
    .map(({ questionId, answeredAt }) => ({
      questionId,
      wrongCount: 1,
      lastWrongAt: answeredAt,
      isResolved: toBit(false),
    }));
  await database
    .updateTable('mistake')
    .set({ isResolved: 1 })
    .where('questionId', 'in', correctIds)
    .execute();
  if (mistakes.length === 0) return;
  await database
    .insertInto('mistake')
    .values(mistakes)
    .onConflict((conflict) =>
      conflict.column('questionId').doUpdateSet((expression) => ({
        wrongCount: expression('wrongCount', '+', 1),
        lastWrongAt: expression.ref('excluded.lastWrongAt'),
        isResolved: 0,
      })),
    )
    .execute();
}

/**
 * Stores what changed from `previous` (null for a new session) to `session`, with its effects on
 * mistakes and badges, in one transaction. Repeating the call changes nothing more.
 */
export async function saveSession(
  database: Database,
  previous: Session | null,
  session: Session,
  today: LocalDate,
): Promise<void> {
  const changedItems = session.items.filter((item, index) => item !== previous?.items[index]);
  const gradedItems = changedItems.filter((item): item is GradedItem => item.attempt !== null);
  await database.transaction().execute(async (transaction) => {
    await saveHeader(transaction, session);
    if (changedItems.length > 0) await saveItems(transaction, session, changedItems);
    if (gradedItems.length === 0) return;
    await updateMistakes(transaction, await insertAttempts(transaction, session.id, gradedItems));
    await unlockBadges(transaction, today);
  });
}
