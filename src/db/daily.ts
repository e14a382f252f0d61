import { getAnswerTimes, listCandidates } from './candidates';
import type { Database } from './database';
import { listWithheldIds } from './open-questions';
import { omitCandidates } from './plan-session';
import type { LocalDate } from '../domain/calendar';
import { getDailySessionId, selectDailyQuestion, type DailySlot } from '../domain/daily';

export interface DailyPick {
  date: LocalDate;
  slot: DailySlot;
  questionId: string;
}

export interface DailyCard extends DailyPick {
  sectionId: string;
  preview: string;
  /** Null until the question is answered. */
  isCorrect: boolean | null;
}

/** Returns the picks for `slots`, and those of them that are not stored yet. */
export async function resolveDailyPicks(database: Database, date: LocalDate, slots: DailySlot[]) {
  const storedPicks: DailyPick[] = await database
    .selectFrom('dailyPick')
    .innerJoin('question', 'question.id', 'dailyPick.questionId')
    .selectAll('dailyPick')
    .where('date', '=', date)
    .execute();
  const newPicks: DailyPick[] = [];
  for (const slot of slots) {
    if (storedPicks.some((pick) => pick.slot === slot)) continue;
    const pickedIds = [...storedPicks, ...newPicks].map(({ questionId }) => questionId);
    const omittedIds = [...pickedIds, ...(await listWithheldIds(database))];
    const pool = omitCandidates(await listCandidates(database), omittedIds);
    const question = selectDailyQuestion(pool, await getAnswerTimes(database), date, slot);
    if (question) newPicks.push({ date, slot, questionId: question.id });
  }
  const picks = [...storedPicks, ...newPicks].filter(({ slot }) => slots.includes(slot));
  return { picks, newPicks };
}

export async function saveDailyPicks(database: Database, picks: DailyPick[]): Promise<void> {
  await database.replaceInto('dailyPick').values(picks).execute();
}

export async function getDailyCard(database: Database, pick: DailyPick): Promise<DailyCard> {
  const question = await database
    .selectFrom('question')
    .select(['sectionId', 'preview'])
    .where('id', '=', pick.questionId)
    .executeTakeFirstOrThrow();
  const attempt = await database
    .selectFrom('attempt')
    .select('isCorrect')
    .where('sessionId', '=', getDailySessionId(pick.date, pick.slot, pick.questionId))
    .executeTakeFirst();
  return { ...pick, ...question, isCorrect: attempt ? attempt.isCorrect === 1 : null };
}
