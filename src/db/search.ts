import { sql } from 'kysely';

import type { Database } from './database';
import { selectWithheldIds } from './open-questions';
import { getItemAt } from '../domain/collections';
import {
  createSnippet,
  SNIPPET_LEAD_LENGTH,
  SNIPPET_TAIL_LENGTH,
  type SearchKind,
  type Snippet,
} from '../domain/search';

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

type MatchRow = Omit<SearchResult, 'snippet'> & { excerpt: string };

/**
 * Counts every match, and returns snippets for the first `limit`; passages come first. It runs on
 * every keystroke, so it is one statement that scans once and returns only short excerpts.
 */
export async function searchContent(
  database: Database,
  { query, kind, limit }: SearchRequest,
): Promise<SearchResponse> {
  const pattern = `%${query.replace(/[\\%_]/g, '\\$&')}%`;
  // One character more than the lead tells `createSnippet` that the text starts earlier.
  const leadLength = SNIPPET_LEAD_LENGTH + 1;
  const { rows } = await sql<Record<SearchKind, number> & { page: string }>`
    with match as materialized (
      select position, kind from search_entry
      where search_text like ${pattern} escape '\\' and id not in ${selectWithheldIds(database)}
    )
    select
      count(*) filter (where kind = 'question') as question,
      count(*) filter (where kind = 'passage') as passage,
      (
        select json_group_array(json_object(
          'id', id, 'kind', kind, 'sectionId', section_id, 'title', title,
          'excerpt', substr(
            text,
            max(1, instr(search_text, ${query}) - ${leadLength}),
            ${leadLength + query.length + SNIPPET_TAIL_LENGTH}
          )
        ))
        from (select position from match where ${kind} in ('all', kind) limit ${limit})
        cross join search_entry using (position)
        cross join search_document using (position)
      ) as page
    from match`.execute(database);
  const { page, ...counts } = getItemAt(rows, 0);
  const matches: MatchRow[] = JSON.parse(page);
  const results = matches.map(({ excerpt, ...match }) => ({
    ...match,
    snippet: createSnippet(excerpt, query),
  }));
  return { query, counts, results };
}
