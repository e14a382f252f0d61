import type { Database } from './database';
import { decodeQuestion } from './question-rows';
import { DIFFICULTIES, type Passage, type Question, type WorkedExample } from '../domain/content';

export async function listQuestions(database: Database, ids: string[]): Promise<Question[]> {
  const rows = await database.selectFrom('question').selectAll().where('id', 'in', ids).execute();
  return rows.map(decodeQuestion);
}

function listPassages(database: Database, ids: string[]): Promise<Passage[]> {
  return database.selectFrom('passage').selectAll().where('id', 'in', ids).execute();
}

export interface SessionContent {
  questions: Record<string, Question>;
  passages: Record<string, Passage>;
}

function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

/** Returns the questions with their passages. A retired question has no entry. */
export async function getSessionContent(
  database: Database,
  questionIds: string[],
): Promise<SessionContent> {
  const questions = await listQuestions(database, questionIds);
  const passageIds = questions.flatMap(({ passageId }) => passageId ?? []);
  const passages = await listPassages(database, passageIds);
  return { questions: indexById(questions), passages: indexById(passages) };
}

/** Returns every section without its strategy note, in display order. */
export function listSections(database: Database) {
  return database
    .selectFrom('section')
    .select(['id', 'group', 'title', 'directions', 'questionCount'])
    .orderBy('order')
    .execute();
}

export type SectionSummary = Awaited<ReturnType<typeof listSections>>[number];

export async function getSectionGuide(database: Database, sectionId: string) {
  const { strategyNote } = await database
    .selectFrom('section')
    .select('strategyNote')
    .where('id', '=', sectionId)
    .executeTakeFirstOrThrow();
  const rows = await database
    .selectFrom('workedExample')
    .selectAll()
    .where('sectionId', '=', sectionId)
    .execute();
  const workedExamples = rows
    .map((row): WorkedExample => ({ ...row, steps: JSON.parse(row.steps) }))
    .sort(
      (first, second) => DIFFICULTIES.indexOf(first.level) - DIFFICULTIES.indexOf(second.level),
    );
  return { strategyNote, workedExamples };
}
