import { createHash } from 'node:crypto';
import { rmSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { sql, SqliteDialect, type Insertable } from 'kysely';

import { listEntries, type Bank } from './load-bank';
import { isAccepted } from './review/verdicts';
import type { ContentTables } from '../../src/db/content-tables';
import { createDatabase } from '../../src/db/database';
import { encodeQuestion } from '../../src/db/question-rows';
import { getQuestionText } from '../../src/domain/question-text';
import { normaliseText } from '../../src/domain/search';

type ContentRows = {
  [Name in Exclude<keyof ContentTables, 'contentMetadata'>]: Insertable<ContentTables[Name]>[];
};

const SCHEMA = [
  `create table section (
    id text primary key, "group" text not null, title text not null, strategy_note text not null,
    directions text, "order" integer not null, question_count integer not null
  ) strict`,
  `create table worked_example (
    id text primary key, section_id text not null, level text not null, problem text not null,
    prompt text not null, steps text not null
  ) strict`,
  `create table passage (
    id text primary key, section_id text not null, title text not null, body text not null
  ) strict`,
  `create table question (
    id text primary key, position integer not null, section_id text not null, passage_id text,
    difficulty text not null, skill text not null, type text not null, word_count integer not null,
    option_types text not null, preview text not null, stimulus text not null,
    statements text not null, stem text not null, options text not null, blank_options text,
    correct text not null, explanation text not null, notes text not null, evidence text,
    blank_index integer
  ) strict`,
  // The covering indexes let selection, statistics and coaching run without reading question text.
  `create index question_by_section
    on question (section_id, id, difficulty, passage_id, position, word_count)`,
  `create index question_by_id on question (id, position, section_id, difficulty, option_types)`,
  `create table flashcard (
    id text primary key, deck text not null, front text not null, back text not null,
    example text not null
  ) strict`,
  `create table search_entry (
    position integer primary key, id text not null, kind text not null, search_text text not null
  ) strict`,
  `create table search_document (
    position integer primary key, section_id text not null, title text, text text not null
  ) strict`,
];

/** Returns the rows of every table. Only questions that passed blind review are included. */
function createRows({ sections, flashcards }: Bank): ContentRows {
  const entries = sections.flatMap((section) =>
    listEntries(section).filter((entry) => isAccepted(entry, section.verdicts)),
  );
  const passages = [...new Set(entries.flatMap(({ passage }) => passage ?? []))];
  const documents = [
    ...passages.map((passage) => ({ ...passage, kind: 'passage' as const, text: `${passage.body} ${passage.title}`.replaceAll('\n', ' ') })),
    ...entries.map(({ question }) => ({ ...question, kind: 'question' as const, title: null, text: getQuestionText(question) })),
  ];
  return {
    section: sections.map(({ definition: { id, group, title }, source }, order) => ({
      id,
      group,
      title,
      strategyNote: source?.strategyNote ?? '',
      directions: source?.directions ?? null,
      order,
      questionCount: entries.filter(({ question }) => question.sectionId === id).length,
    })),
    workedExample: sections.flatMap(({ definition, source }) =>
      (source?.workedExamples ?? []).map((example) => ({
        ...example,
        id: `w_${definition.id}_${example.level}`,
        sectionId: definition.id,
        steps: JSON.stringify(example.steps),
      })),
    ),
    passage: passages,
    question: entries.map(({ question, passage }, position) =>
      encodeQuestion(question, position, passage?.title),
    ),
    flashcard: flashcards,
    searchEntry: documents.map(({ id, kind, text }, position) => ({ position, id, kind, searchText: normaliseText(text) })),
    searchDocument: documents.map(({ sectionId, title, text }, position) => ({ position, sectionId, title, text })),
  };
}

/** Writes `bank` to `outputPath`, byte for byte the same for the same bank. Returns its version. */
export async function buildContentDatabase(bank: Bank, outputPath: string): Promise<string> {
  if (bank.schemaErrors.length > 0) {
    throw new Error(bank.schemaErrors.map(({ file, message }) => `${file}: ${message}`).join('\n'));
  }
  const rows = createRows(bank);
  const version = createHash('sha256').update(JSON.stringify([SCHEMA, rows])).digest('hex').slice(0, 16);

  rmSync(outputPath, { force: true });
  const database = createDatabase(new SqliteDialect({ database: new Sqlite(outputPath) }));
  await database.transaction().execute(async (transaction) => {
    for (const statement of SCHEMA) await sql.raw(statement).execute(transaction);
    for (const tableName of Object.keys(rows) as (keyof ContentRows)[]) {
      for (const row of rows[tableName]) await transaction.insertInto(tableName).values(row).execute();
    }
  });
  await sql`vacuum`.execute(database);
  // Created last, so that it occupies the last page: the app reads it to detect a partial copy.
  await sql`create table content_metadata (version text not null) strict`.execute(database);
  await database.insertInto('contentMetadata').values({ version }).execute();
  await database.destroy();
  return version;
}
