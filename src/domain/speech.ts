import { BLANK, stripMarkup } from './markup';
import { splitSentences } from './question-text';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];
const ANALOGY_SEPARATOR = ' : ';

function pronounceBlanks(text: string): string {
  const [opening = '', ...rest] = text.split(BLANK);
  const getName = (index: number) => (rest.length > 1 ? `${ORDINALS[index]} blank` : 'blank');
  return opening + rest.map((part, index) => getName(index) + part).join('');
}

/**
 * Reads the numerals I and II as numbers. A lone "I" is a numeral where it labels a line, or in a
 * text that also contains "II"; there the pronoun is recognised by the verb that follows it.
 */
function pronounceNumerals(text: string): string {
  if (!/\bII\b|^I\. /m.test(text)) return text;
  return text
    .replace(/\bII\b/g, 'two')
    .replace(/\bI\b(?=[.,:;]|$| (?:is|and|nor|or|follows|does|has|claims|says)\b)/gm, 'one');
}

/** Converts displayed text to what a voice should say: no markup, and symbols as words. */
export function toSpokenText(text: string): string {
  return pronounceNumerals(pronounceBlanks(stripMarkup(text)))
    .replaceAll(' :: ', ' as ')
    .replaceAll(`${ANALOGY_SEPARATOR}?`, ' is to what?')
    .replaceAll(ANALOGY_SEPARATOR, ' is to ');
}

function splitWords(text: string): string[] {
  return text.match(/\S+\s*/g) ?? [];
}

/** Splits `text` into chunks of at most `maxLength`, between sentences wherever they fit. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const parts = splitSentences(text).flatMap((sentence) =>
    sentence.length <= maxLength ? sentence : splitWords(sentence),
  );
  const chunks: string[] = [];
  let chunk = '';
  for (const part of parts) {
    if (chunk.length + part.length > maxLength) {
      chunks.push(chunk);
      chunk = '';
    }
    chunk += part;
  }
  return [...chunks, chunk].map((item) => item.trim()).filter(Boolean);
}
