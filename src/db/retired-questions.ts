import { sql } from 'kysely';

import type { Database } from './database';

const UNFINISHED_IDS = sql`(select id from session where status = 'in_progress')`;
const IS_RETIRED = sql`question_id not in (select id from question)`;

/**
 * Removes retired questions from unfinished sessions and closes the gaps, so that each session
 * keeps its order and its current question. A session that has none left is abandoned.
 */
export async function removeRetiredQuestions(transaction: Database): Promise<void> {
  const statements = [
    sql`update session set current_index = current_index - (
      select count(*) from session_question
      where session_id = session.id and position < current_index and ${IS_RETIRED}
    ) where id in ${UNFINISHED_IDS}`,
    sql`delete from session_question where session_id in ${UNFINISHED_IDS} and ${IS_RETIRED}`,
    sql`update session_question set position = ranked.position from (
      select session_id, question_id,
        row_number() over (partition by session_id order by position) - 1 as position
      from session_question where session_id in ${UNFINISHED_IDS}
    ) as ranked
    where ranked.session_id = session_question.session_id
      and ranked.question_id = session_question.question_id`,
    sql`update session
      set question_count = (select count(*) from session_question where session_id = session.id)
      where id in ${UNFINISHED_IDS}`,
    sql`update session set status = 'abandoned' where id in ${UNFINISHED_IDS} and question_count = 0`,
  ];
  for (const statement of statements) await statement.execute(transaction);
}
