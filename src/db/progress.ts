import { sql } from 'kysely';

import type { Database } from './database';
import type { SectionProgress } from '../domain/accuracy';
import { addDays, type LocalDate } from '../domain/calendar';
import type { RecentAnswer } from '../domain/coaching';
import type { ActiveRun } from '../domain/streak';

export const RECENT_DAY_COUNT = 30;
const RECENT_ANSWER_LIMIT = 500;

export async function listSectionProgress(database: Database): Promise<SectionProgress[]> {
  return database
    .selectFrom('section')
    .leftJoin('question', 'question.sectionId', 'section.id')
    .leftJoin('questionProgress', 'questionProgress.questionId', 'question.id')
    .select(({ fn }) => [
      'section.id',
      'section.group',
      'section.title',
      'section.questionCount',
      fn.count<number>('questionProgress.questionId').as('attemptedCount'),
      sql<number>`coalesce(sum(is_first_correct), 0)`.as('correctCount'),
    ])
    .groupBy('section.id')
    .orderBy('section.order')
    .execute();
}

export function listDifficultyProgress(database: Database, sectionId: string) {
  return database
    .selectFrom('question')
    .leftJoin('questionProgress', 'questionProgress.questionId', 'question.id')
    .select(({ fn }) => [
      'difficulty',
      fn.countAll<number>().as('questionCount'),
      fn.count<number>('questionProgress.questionId').as('attemptedCount'),
    ])
    .where('sectionId', '=', sectionId)
    .groupBy('difficulty')
    .execute();
}

export function listActiveRuns(database: Database, lastDateFrom = ''): Promise<ActiveRun[]> {
  return database
    .selectFrom('activeRun')
    .selectAll()
    .where('lastDate', '>=', lastDateFrom)
    .execute();
}

export function listDayStats(database: Database, firstDate: LocalDate, lastDate: LocalDate) {
  return database
    .selectFrom('dayStat')
    .selectAll()
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .execute();
}

/** Totals over every answer, repeats included. */
export function getAnswerTotals(database: Database) {
  return database
    .selectFrom('dayStat')
    .select([
      sql<number>`coalesce(sum(answered_count), 0)`.as('answerCount'),
      sql<number>`coalesce(sum(time_ms), 0)`.as('timeMs'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns those of the latest 500 attempts that were answered in the last 30 days, newest first. */
export async function listRecentAnswers(
  database: Database,
  today: LocalDate,
): Promise<RecentAnswer[]> {
  const latestAttempts = database
    .selectFrom('attempt')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(RECENT_ANSWER_LIMIT);
  const rows = await database
    .selectFrom(latestAttempts.as('attempt'))
    .innerJoin('question', 'question.id', 'attempt.questionId')
    .innerJoin('section', 'section.id', 'question.sectionId')
    .select(['sectionId', 'group', 'difficulty', 'optionTypes', 'answer', 'isCorrect', 'timeMs'])
    .where('localDate', '>', addDays(today, -RECENT_DAY_COUNT))
    .where('answer', 'is not', null)
    .$narrowType<{ answer: string }>()
    .orderBy('attempt.id', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    optionTypes: JSON.parse(row.optionTypes),
    answer: JSON.parse(row.answer),
    isCorrect: row.isCorrect === 1,
  }));
}
