import { sql } from 'kysely';

import type { Database } from './database';
import { selectWithheldIds } from './open-questions';
import { toBit } from './user-tables';

export type ReviewListKind = 'mistakes' | 'bookmarks';

export interface ReviewEntry {
  questionId: string;
  sectionId: string;
  preview: string;
  /** Null for a bookmark. */
  wrongCount: number | null;
}

/** Selects a list without retired questions and without those of a running test. */
function selectEntries(database: Database, kind: ReviewListKind) {
  const entries =
    kind === 'mistakes'
      ? sql`(select question_id, wrong_count, last_wrong_at as added_at from mistake where not is_resolved)`
      : sql`(select question_id, null as wrong_count, created_at as added_at from bookmark)`;
  return database
    .selectFrom(
      entries
        .$castTo<{ questionId: string; wrongCount: number | null; addedAt: number }>()
        .as('entry'),
    )
    .innerJoin('question', 'question.id', 'entry.questionId')
    .where('entry.questionId', 'not in', selectWithheldIds(database));
}

export function countReviewEntries(database: Database, kind: ReviewListKind) {
  return selectEntries(database, kind)
    .select(({ fn }) => ['sectionId', fn.countAll<number>().as('count')])
    .groupBy('sectionId')
    .execute();
}

interface ReviewRequest {
  kind: ReviewListKind;
  sectionId: string | null;
  limit: number;
}

/** Lists the first `limit` entries, newest first. */
function listReviewEntries(
  database: Database,
  { kind, sectionId, limit }: ReviewRequest,
): Promise<ReviewEntry[]> {
  const entries = selectEntries(database, kind)
    .select(['questionId', 'sectionId', 'preview', 'wrongCount'])
    .orderBy('addedAt', 'desc')
    .orderBy('questionId')
    .limit(limit);
  return (sectionId ? entries.where('sectionId', '=', sectionId) : entries).execute();
}

/** Returns one page of a list with the counts of both. A filter without entries is dropped. */
export async function getReviewOverview(database: Database, request: ReviewRequest) {
  const { kind } = request;
  const counts = {
    mistakes: await countReviewEntries(database, 'mistakes'),
    bookmarks: await countReviewEntries(database, 'bookmarks'),
  };
  const sectionId =
    counts[kind].find((count) => count.sectionId === request.sectionId)?.sectionId ?? null;
  const entries = await listReviewEntries(database, { ...request, sectionId });
  return { kind, sectionId, counts, entries };
}

export async function setMistakeResolved(
  database: Database,
  questionId: string,
  isResolved: boolean,
): Promise<void> {
  await database
    .updateTable('mistake')
    .set({ isResolved: toBit(isResolved) })
    .where('questionId', '=', questionId)
    .execute();
}

/** Returns the creation time of each bookmark, by question ID. */
export async function getBookmarkTimes(database: Database): Promise<Record<string, number>> {
  const rows = await database.selectFrom('bookmark').selectAll().execute();
  return Object.fromEntries(rows.map(({ questionId, createdAt }) => [questionId, createdAt]));
}

/** Stores the bookmark, or deletes it if `createdAt` is null. */
export async function saveBookmark(
  database: Database,
  questionId: string,
  createdAt: number | null,
): Promise<void> {
  await (
    createdAt === null
      ? database.deleteFrom('bookmark').where('questionId', '=', questionId)
      : database.replaceInto('bookmark').values({ questionId, createdAt })
  ).execute();
}
