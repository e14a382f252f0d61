export const MIN_QUERY_LENGTH = 2;
export const SNIPPET_LEAD_LENGTH = 28;
export const SNIPPET_TAIL_LENGTH = 140;

export type SearchKind = 'question' | 'passage';

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

/** Folds case, accents and quotes. The length of NFC text is kept, so indexes carry over. */
export function normaliseText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s/g, ' ');
}

/** Returns the normalised query, or null if `input` is too short to search for. */
export function parseQuery(input: string): string | null {
  const query = normaliseText(input).trim().replace(/ +/g, ' ');
  return query.length >= MIN_QUERY_LENGTH ? query : null;
}

/** Returns the text around the first match of the normalised `query`, from a word boundary. */
export function createSnippet(text: string, query: string): Snippet {
  const matchStart = Math.max(0, normaliseText(text).indexOf(query));
  const matchEnd = matchStart + query.length;
  const lead = text.slice(Math.max(0, matchStart - SNIPPET_LEAD_LENGTH), matchStart);
  const isLeadCut = matchStart > SNIPPET_LEAD_LENGTH;
  return {
    before: isLeadCut ? `…${lead.slice(lead.indexOf(' ') + 1)}` : lead,
    match: text.slice(matchStart, matchEnd),
    after: text.slice(matchEnd, matchEnd + SNIPPET_TAIL_LENGTH),
  };
}
