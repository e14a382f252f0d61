// The output of this module is hashed into every verdict: changing it marks the bank unreviewed.

import {
  getOptionLetter,
  type OptionNote,
  type Passage,
  type Question,
} from '../../../src/domain/content';
import { BLANK, stripMarkup } from '../../../src/domain/markup';

function formatOptions(options: string[]): string[] {
  return options.map((option, index) => `${getOptionLetter(index)}. ${stripMarkup(option)}`);
}

function formatNotes(notes: (OptionNote | null)[], prefix = ''): string[] {
  return notes.flatMap((note, index) =>
    note
      ? `${prefix}${getOptionLetter(index)} [${note.distractorType ?? 'no type'}] ${note.rationale}`
      : [],
  );
}

export function formatPassage({ title, body }: Passage): string {
  let blankCount = 0;
  return `PASSAGE: ${title}\n${body.replaceAll(BLANK, () => `(${++blankCount}) ${BLANK}`)}`;
}

/** Returns the key as letters: `B`, `CA` for two blanks, or `BDAC` for a jumble. */
export function formatKey(question: Question): string {
  return [question.correct].flat().map(getOptionLetter).join('');
}

/** Returns the stem and options, without the stimulus. */
export function formatOptionsSheet(question: Question): string {
  const optionLines =
    question.type === 'two_blank'
      ? question.blankOptions.map(
          (options, index) => `Blank ${index + 1}: ${formatOptions(options).join('  ')}`,
        )
      : formatOptions(question.options);
  return [question.stem, ...optionLines].join('\n');
}

/** Returns the question as the learner sees it before answering. */
export function formatQuestionSheet(question: Question): string {
  const statements = question.type === 'single' ? question.statements : [];
  return [
    question.stimulus,
    ...statements.map(({ label, text }) => `${label}. ${text}`),
    formatOptionsSheet(question),
  ]
    .filter(Boolean)
    .join('\n');
}

function listReasons(question: Question): string[] {
  if (question.type === 'order') return question.links.map((link) => `Link: ${link}`);
  if (question.type === 'two_blank') {
    return question.blankNotes.flatMap((notes, index) => formatNotes(notes, `Blank ${index + 1} `));
  }
  const statementLines = question.statements.flatMap(({ label, verdict, rationale }) =>
    verdict ? `${label} (${verdict}): ${rationale}` : [],
  );
  // The option notes of a two-claim question repeat its statements' rationales.
  const hasClaims = statementLines.length === 2;
  const noteLines = hasClaims
    ? question.optionNotes.flatMap((note, index) =>
        note?.distractorType ? `${getOptionLetter(index)} [${note.distractorType}]` : [],
      )
    : formatNotes(question.optionNotes);
  const evidenceLines = question.evidence ? [`Evidence: ${question.evidence}`] : [];
  return [...statementLines, ...noteLines, ...evidenceLines];
}

/** Returns the key and everything that the learner reads after answering. */
export function formatAnswerSheet(question: Question): string {
  return [`Key: ${formatKey(question)}`, question.explanation, ...listReasons(question)].join('\n');
}
