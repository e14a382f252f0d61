import type { Question } from './content';
import { stripMarkup } from './markup';

const PREVIEW_LENGTH = 160;

export function listOptionGroups(question: Question): string[][] {
  return question.type === 'two_blank' ? question.blankOptions : [question.options];
}

function listStatementLines(question: Question): string[] {
  if (question.type !== 'single') return [];
  return question.statements.map(({ label, text }) => `${label}. ${text}`);
}

function joinOnOneLine(parts: string[]): string {
  return parts.filter(Boolean).map(stripMarkup).join(' ').replaceAll('\n', ' ');
}

/** Returns everything that the learner reads before answering, apart from a passage. */
export function getQuestionText(question: Question): string {
  return joinOnOneLine([
    question.stimulus,
    ...listStatementLines(question),
    question.stem,
    ...listOptionGroups(question).map((options) => options.join(' · ')),
  ]);
}

/** Returns the opening words that identify a question in a list. */
export function getQuestionPreview(question: Question, passageTitle?: string): string {
  if (passageTitle) return joinOnOneLine([`${passageTitle}:`, question.stem]);
  const material = joinOnOneLine([question.stimulus, ...listStatementLines(question)]);
  return (material || joinOnOneLine(listOptionGroups(question).flat())).slice(0, PREVIEW_LENGTH);
}

/** Splits after sentence-ending punctuation. The parts concatenate to `text`. */
export function splitSentences(text: string): string[] {
  return text.match(/[^]*?(?:[.?!]+[”’)]*\s+(?![a-z])|\n)|[^]+$/g) ?? [];
}
