import { sql } from 'kysely';

import { indexById, listPassages, listQuestions } from './content';
import type { Database } from './database';
import { selectWithheldIds } from './open-questions';
import { getQuestionText } from '../domain/question-text';
import { createSnippet, type SearchKind, type Snippet } from '../domain/search';

export interface SearchRequest {
  /** Normalised by `parseQuery`. */
  query: string;
  kind: SearchKind | 'all';
  limit: number;
}

export interface SearchResult {
  id: string;
  kind: SearchKind;
  sectionId: string;
  title: string | null;
  snippet: Snippet;
}

export interface SearchResponse {
  query: string;
  counts: Record<SearchKind, number>;
  results: SearchResult[];
}

async function findMatchingIds(database: Database, query: string) {
  const pattern = `%${query.replace(/[\\%_]/g, '\\$&')}%`;
  const row = await database
    .selectFrom('searchEntry')
    .select([
      sql<string>`json_group_array(id) filter (where kind = 'question')`.as('question'),
      sql<string>`json_group_array(id) filter (where kind = 'passage')`.as('passage'),
    ])
    .where(sql<boolean>`search_text like ${pattern} escape '\\'`)
    .where('id', 'not in', selectWithheldIds(database))
    .executeTakeFirstOrThrow();
  const questionIds: string[] = JSON.parse(row.question);
  const passageIds: string[] = JSON.parse(row.passage);
  return { questionIds, passageIds };
}

/** Counts every match, and builds snippets for the first `limit`. Passages come first. */
export async function searchContent(
  database: Database,
  { query, kind, limit }: SearchRequest,
): Promise<SearchResponse> {
  const { questionIds, passageIds } = await findMatchingIds(database, query);
  const pageIds = [
    ...(kind === 'question' ? [] : passageIds),
    ...(kind === 'passage' ? [] : questionIds),
  ].slice(0, limit);
  const passages = await listPassages(database, pageIds);
  const questions = await listQuestions(database, pageIds);
  const resultsById = indexById<SearchResult>([
    ...passages.map(({ id, sectionId, title, body }) => ({
      id,
      kind: 'passage' as const,
      sectionId,
      title,
      snippet: createSnippet(`${body} ${title}`.replaceAll('\n', ' '), query),
    })),
    ...questions.map((question) => ({
      id: question.id,
      kind: 'question' as const,
      sectionId: question.sectionId,
      title: null,
      snippet: createSnippet(getQuestionText(question), query),
    })),
  ]);
  return {
    query,
    counts: { question: questionIds.length, passage: passageIds.length },
    results: pageIds.flatMap((id) => resultsById[id] ?? []),
  };
}
