import { sql } from 'kysely';

import type { Database } from './database';
import type { DistractorType } from '../domain/content';
import type { AnswerTimes, Candidate } from '../domain/selection';

// These queries return thousands of records, so SQLite packs them into one JSON value: a single
// parse is several times faster than passing each row through the driver.

const candidatesByDatabase = new WeakMap<Database, Candidate[]>();

/** Returns the whole bank without its text. Content is read-only, so it is read once. */
export async function listCandidates(database: Database): Promise<Candidate[]> {
  const cachedCandidates = candidatesByDatabase.get(database);
  if (cachedCandidates) return cachedCandidates;
  const { json } = await database
    .selectFrom('question')
    .select(
      sql<string>`json_group_array(json_object(
        'id', id, 'sectionId', section_id, 'passageId', passage_id,
        'difficulty', difficulty, 'position', position, 'wordCount', word_count
      ))`.as('json'),
    )
    .executeTakeFirstOrThrow();
  const candidates: Candidate[] = JSON.parse(json);
  candidatesByDatabase.set(database, candidates);
  return candidates;
}

export async function getAnswerTimes(database: Database): Promise<AnswerTimes> {
  const { json } = await database
    .selectFrom('questionProgress')
    .select(sql<string>`json_group_object(question_id, last_answered_at)`.as('json'))
    .executeTakeFirstOrThrow();
  return JSON.parse(json);
}

export async function getMistakeTimes(database: Database): Promise<AnswerTimes> {
  const { json } = await database
    .selectFrom('mistake')
    .select(sql<string>`json_group_object(question_id, last_wrong_at)`.as('json'))
    .executeTakeFirstOrThrow();
  return JSON.parse(json);
}

export async function listIdsWithDistractorType(
  database: Database,
  distractorType: DistractorType,
): Promise<string[]> {
  const { json } = await database
    .selectFrom('question')
    .select(sql<string>`json_group_array(id)`.as('json'))
    .where(sql<boolean>`instr(option_types, ${JSON.stringify(distractorType)}) > 0`)
    .executeTakeFirstOrThrow();
  return JSON.parse(json);
}
