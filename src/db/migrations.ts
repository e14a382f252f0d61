import { sql } from 'kysely';

import type { Database } from './database';

/** The statements that lead to version `index + 1`. A released step is never edited. */
export const MIGRATIONS: string[][] = [
  [
    `create table session (
      id text primary key, mode text not null, section_id text, difficulty text, daily_slot text,
      reason text, status text not null, started_at integer not null, started_date text not null,
      ended_at integer, current_index integer not null, remaining_ms integer, checked_at integer,
      question_count integer not null, answered_count integer not null, score integer not null,
      points integer not null, time_used_ms integer not null
    ) strict`,
    `create index session_by_status on session (status, mode, started_at)`,
    `create table session_question (
      session_id text not null references session (id), question_id text not null,
      position integer not null, draft text, drafted_at integer, drafted_date text,
      struck_options text not null, is_marked integer not null, time_ms integer not null,
      primary key (session_id, question_id)
    ) strict, without rowid`,
    `create table attempt (
      id integer primary key, session_id text not null references session (id),
      question_id text not null, answer text, is_correct integer not null, points integer not null,
      time_ms integer not null, answered_at integer not null, local_date text not null,
      unique (session_id, question_id)
    ) strict`,
    `create table day_stat (
      date text primary key, answered_count integer not null, correct_count integer not null,
      time_ms integer not null
    ) strict, without rowid`,
    `create table active_run (
      first_date text primary key, last_date text not null unique
    ) strict, without rowid`,
    `create table question_progress (
      question_id text primary key, is_first_correct integer not null,
      last_answered_at integer not null
    ) strict, without rowid`,
    // A timeout has no answer, and counts toward no goal, streak or accuracy.
    `create trigger summarise_attempt after insert on attempt when new.answer is not null begin
      insert into day_stat values (new.local_date, 1, new.is_correct, new.time_ms)
        on conflict do update set answered_count = answered_count + 1,
          correct_count = correct_count + new.is_correct, time_ms = time_ms + new.time_ms;
      insert into question_progress values (new.question_id, new.is_correct, new.answered_at)
        on conflict do update set last_answered_at = new.answered_at;
    end`,
    // Joins a new date to the runs that end on the day before and start on the day after.
    // REPLACE deletes those runs, because the joined run conflicts with their unique ends.
    `create trigger extend_active_run after insert on day_stat begin
      replace into active_run values (
        coalesce((select first_date from active_run where last_date = date(new.date, '-1 day')), new.date),
        coalesce((select last_date from active_run where first_date = date(new.date, '+1 day')), new.date)
      );
    end`,
    `create table mistake (
      question_id text primary key, wrong_count integer not null, last_wrong_at integer not null,
      is_resolved integer not null
    ) strict, without rowid`,
    `create table bookmark (
      question_id text primary key, created_at integer not null
    ) strict, without rowid`,
    `create table card_progress (
      card_id text primary key, box integer not null, due_on text not null
    ) strict, without rowid`,
    `create table daily_pick (
      date text not null, slot text not null, question_id text not null, primary key (date, slot)
    ) strict, without rowid`,
    `create table badge (
      id text primary key, unlocked_on text not null, is_seen integer not null
    ) strict, without rowid`,
    `create table setting (key text primary key, value text not null) strict, without rowid`,
    `create table installed_content (file_name text primary key) strict, without rowid`,
  ],
];

export class NewerDatabaseError extends Error {}

/** Applies each missing step in its own transaction. A newer file is refused before any write. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const { rows } = await sql<{ userVersion: number }>`pragma user_version`.execute(database);
  const version = rows[0]?.userVersion ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `user_version is ${version}; expected at most ${migrations.length}`,
    );
  }
  for (const [stepIndex, statements] of migrations.entries()) {
    if (stepIndex < version) continue;
    await database.transaction().execute(async (transaction) => {
      for (const statement of [...statements, `pragma user_version = ${stepIndex + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
