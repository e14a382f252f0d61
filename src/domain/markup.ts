export const BLANK = '_____';

export interface MarkupSegment {
  style: 'plain' | 'highlight' | 'italic';
  text: string;
}

const MARKUP_PATTERN = /(==.+?==|\*[^*\n]+\*)/;

/** Splits `text` at its `==highlight==` and `*italic*` spans. Spans do not nest. */
export function parseMarkup(text: string): MarkupSegment[] {
  return text
    .split(MARKUP_PATTERN)
    .map((part, partIndex): MarkupSegment => {
      const isSpan = partIndex % 2 === 1;
      if (!isSpan) return { style: 'plain', text: part };
      return part.startsWith('==')
        ? { style: 'highlight', text: part.slice(2, -2).replaceAll('*', '') }
        : { style: 'italic', text: part.slice(1, -1) };
    })
    .filter((segment) => segment.text !== '');
}

export function stripMarkup(text: string): string {
  return parseMarkup(text)
    .map((segment) => segment.text)
    .join('');
}

export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /[\p{L}\p{N}_]/u.test(token)).length;
}
