import { sql } from 'kysely';

import type { Database } from './database';
import { queryJson } from './json-rows';
import type { SectionProgress } from '../domain/accuracy';
import { addDays, type LocalDate } from '../domain/calendar';
import type { RecentAnswer } from '../domain/coaching';
import type { ActiveRun } from '../domain/streak';

export const RECENT_DAY_COUNT = 30;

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

/** Returns those of the latest `limit` attempts that were answered in the last 30 days, newest first. */
export function listRecentAnswers(
  database: Database,
  today: LocalDate,
  limit: number,
): Promise<RecentAnswer[]> {
  return queryJson(
    database,
    sql`select json_group_array(json_object(
        'sectionId', section_id, 'group', "group", 'difficulty', difficulty,
        'optionTypes', json(option_types), 'answer', json(answer),
        'isCorrect', json(iif(is_correct, 'true', 'false')), 'timeMs', time_ms
      ) order by attempt.id desc) as json
      from (select * from attempt order by id desc limit ${limit}) as attempt
      cross join question indexed by question_by_id on question.id = question_id
      cross join section on section.id = section_id
      where answer is not null and local_date > ${addDays(today, -RECENT_DAY_COUNT)}`,
  );
}
