import type { Database } from './database';
import type { LocalDate } from '../domain/calendar';
import { TEST_MODES } from '../domain/session-modes';

function selectOpenQuestionIds(database: Database) {
  return database
    .selectFrom('session')
    .innerJoin('sessionQuestion', 'sessionQuestion.sessionId', 'session.id')
    .select('sessionQuestion.questionId')
    .where('session.status', '=', 'in_progress');
}

/** Selects the questions of the running test, which no other screen may show or explain. */
export function selectWithheldIds(database: Database) {
  return selectOpenQuestionIds(database).where('session.mode', 'in', TEST_MODES);
}

export async function listWithheldIds(database: Database): Promise<string[]> {
  const rows = await selectWithheldIds(database).execute();
  return rows.map(({ questionId }) => questionId);
}

/** Lists the questions whose key the learner could reach during a test, so a new test avoids them. */
export async function listReachableIds(database: Database, today: LocalDate): Promise<string[]> {
  const rows = await selectOpenQuestionIds(database)
    .union(database.selectFrom('dailyPick').select('questionId').where('date', '=', today))
    .execute();
  return rows.map(({ questionId }) => questionId);
}
