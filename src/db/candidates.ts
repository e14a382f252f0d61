import { sql, type RawBuilder } from 'kysely';

import type { Database } from './database';
import { queryJson } from './json-rows';
import type { DistractorType } from '../domain/content';
import type { AnswerTimes, Candidate } from '../domain/selection';

const RECENT_MISTAKE_LIMIT = 500;

const candidatesByDatabase = new WeakMap<Database, Candidate[]>();

/** Returns the whole bank without its text. Content is read-only, so it is read once. */
export async function listCandidates(database: Database): Promise<Candidate[]> {
  const candidates =
    candidatesByDatabase.get(database) ??
    (await queryJson<Candidate[]>(
      database,
      sql`select json_group_array(json_object(
        'id', id, 'sectionId', section_id, 'passageId', passage_id,
        'difficulty', difficulty, 'position', position, 'wordCount', word_count
      )) as json from question`,
    ));
  candidatesByDatabase.set(database, candidates);
  return candidates;
}

/** Indexes the `time` of each row of `times`, a query with a `question_id`, by position. */
async function indexTimes(database: Database, times: RawBuilder<unknown>): Promise<AnswerTimes> {
  const [positions, values] = await queryJson<[number[], number[]]>(
    database,
    sql`select json_array(json_group_array(position), json_group_array(time)) as json
      from (${times}) cross join question indexed by question_by_id on id = question_id`,
  );
  const answerTimes: AnswerTimes = Array((await listCandidates(database)).length);
  positions.forEach((position, index) => (answerTimes[position] = values[index]));
  return answerTimes;
}

export function getAnswerTimes(database: Database): Promise<AnswerTimes> {
  return indexTimes(
    database,
    sql`select question_id, last_answered_at as time from question_progress`,
  );
}

/** Returns the time of the latest wrong answer for the 500 most recent mistakes, resolved or not. */
export function getMistakeTimes(database: Database): Promise<AnswerTimes> {
  return indexTimes(
    database,
    sql`select question_id, last_wrong_at as time from mistake
      order by last_wrong_at desc limit ${RECENT_MISTAKE_LIMIT}`,
  );
}

export function listIdsWithDistractorType(
  database: Database,
  distractorType: DistractorType,
): Promise<string[]> {
  return queryJson(
    database,
    sql`select json_group_array(id) as json from question
      where instr(option_types, ${JSON.stringify(distractorType)}) > 0`,
  );
}
