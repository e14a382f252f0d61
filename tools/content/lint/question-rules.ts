import { getItemAt, groupBy } from '../../../src/domain/collections';
import type { Question } from '../../../src/domain/content';
import { BLANK, countWords, parseMarkup } from '../../../src/domain/markup';
import type { BankSection, QuestionEntry } from '../load-bank';
import { findCurrentVerdict, listRejectionReasons } from '../review/verdicts';
import { hasFixedOptions } from '../section-definitions';
import { checkRange, type QuestionRule } from './rule';
import { checkTypography, listRationales } from './text';
import { listOptionGroups } from '../../../src/domain/question-text';

const SENTENCE_MIN_WORDS = 6;
const OPTION_REFERENCE_PATTERN =
  /\b(?:[Oo]ptions?|[Cc]hoices?|[Aa]nswers?|[Ss]entences?) \(?[A-E]\b|\([A-Ea-e]\)|\b(?:first|second|third|fourth|fifth|last) option\b/;

function listStatementTexts(question: Question): string[] {
  return question.type === 'single' ? question.statements.map(({ text }) => text) : [];
}

/** Returns the texts to which the section's `wordRange` applies. */
function listMeasuredTexts({ question, passage }: QuestionEntry, { definition }: BankSection) {
  switch (definition.format) {
    case 'jumble':
    case 'odd_sentence':
    case 'word_usage':
      return listOptionGroups(question).flat();
    case 'classification':
      return listStatementTexts(question);
    case 'cause_effect':
      return [listStatementTexts(question).join(' ')];
    default:
      return [passage?.body ?? question.stimulus];
  }
}

function getExpectedBlankCount(question: Question, { definition }: BankSection): number {
  if (definition.format === 'cloze') return 5;
  if (question.type === 'two_blank') return 2;
  return definition.format === 'completion' || definition.id === 'para_completion' ? 1 : 0;
}

function isPluralityAt(options: string[], key: string, letterIndex: number): boolean {
  const votes = groupBy(options, (option) => option[letterIndex]);
  const keyVoteCount = votes.get(key[letterIndex])?.length ?? 0;
  return [...votes].every(
    ([letter, voters]) => letter === key[letterIndex] || voters.length < keyVoteCount,
  );
}

export const QUESTION_RULES: QuestionRule[] = [
  {
    name: 'id-prefix',
    check: ({ question }) =>
      question.id.slice(0, -4) === `q_${question.sectionId}_`
        ? []
        : [`expected an id of the form q_${question.sectionId}_NNNN`],
  },
  {
    name: 'unknown-skill',
    check: ({ question }, { source }) =>
      !source || source.skills.includes(question.skill)
        ? []
        : [`skill "${question.skill}" is not listed in section.yaml`],
  },
  {
    name: 'stimulus-length',
    check: (entry, section) =>
      listMeasuredTexts(entry, section).flatMap((text) =>
        checkRange(
          `word count of “${text.slice(0, 30)}…”`,
          countWords(text),
          section.definition.wordRange,
        ),
      ),
  },
  {
    name: 'blank-count',
    check: ({ question, passage }, section) => {
      const blankCount = (passage?.body ?? question.stimulus).split(BLANK).length - 1;
      const expectedCount = getExpectedBlankCount(question, section);
      return blankCount === expectedCount
        ? []
        : [`blank count is ${blankCount}; expected ${expectedCount}`];
    },
  },
  {
    name: 'duplicate-option',
    check: ({ question }) =>
      listOptionGroups(question).flatMap((options) =>
        [...groupBy(options, (option) => option.toLowerCase())]
          .filter(([, copies]) => copies.length > 1)
          .map(([option]) => `option “${option}” occurs more than once`),
      ),
  },
  {
    name: 'key-length',
    check: ({ question }, { definition }) => {
      if (question.type !== 'single' || hasFixedOptions(definition)) return [];
      const key = getItemAt(question.options, question.correct);
      if (countWords(key) < SENTENCE_MIN_WORDS) return [];
      const distractors = question.options.filter((_, index) => index !== question.correct);
      const ratio = key.length / Math.max(...distractors.map(({ length }) => length));
      return checkRange('key length ÷ longest distractor length', ratio, [0, 1.3]);
    },
  },
  {
    name: 'already-ruled-out-count',
    check: ({ question }, { definition }) => {
      if (question.type !== 'single' || hasFixedOptions(definition)) return [];
      const notes = question.optionNotes.filter((n) => n?.distractorType === 'already_ruled_out');
      return checkRange('count of already_ruled_out distractors', notes.length, [0, 2]);
    },
  },
  {
    name: 'majority-vote',
    check: ({ question }, { definition }) => {
      if (question.type !== 'single' || definition.format !== 'classification') return [];
      const key = getItemAt(question.options, question.correct);
      return [...key].every((_, letterIndex) => isPluralityAt(question.options, key, letterIndex))
        ? [`a majority vote at each position gives the key ${key}`]
        : [];
    },
  },
  {
    name: 'explanation-length',
    check: ({ question }) =>
      checkRange('explanation word count', countWords(question.explanation), [30, 80]),
  },
  {
    name: 'explanation-highlight',
    check: ({ question }) =>
      parseMarkup(question.explanation).some(({ style }) => style === 'highlight')
        ? []
        : ['explanation has no ==highlight=='],
  },
  {
    name: 'option-reference',
    check: ({ question }) =>
      [question.explanation, ...listRationales(question)].flatMap((text) => {
        const match = OPTION_REFERENCE_PATTERN.exec(text);
        return match ? `“${match[0]}” refers to an option by letter or position` : [];
      }),
  },
  {
    name: 'evidence',
    check: ({ question, passage }) => {
      if (question.type !== 'single' || !question.evidence) return [];
      const { evidence } = question;
      return passage?.body.split('\n').some((paragraph) => paragraph.includes(evidence))
        ? []
        : ['evidence is not an exact quotation from one paragraph of the passage'];
    },
  },
  {
    name: 'typography',
    check: ({ question, passage }) =>
      [
        ...(passage ? [passage.title, passage.body] : []),
        question.stimulus,
        question.stem,
        question.explanation,
        ...listStatementTexts(question),
        ...listOptionGroups(question).flat(),
        ...listRationales(question),
      ].flatMap(checkTypography),
  },
  {
    name: 'unreviewed',
    check: (entry, { verdicts }) =>
      findCurrentVerdict(entry, verdicts) ? [] : ['no verdict for the current text'],
  },
  {
    name: 'rejected-in-review',
    check: (entry, { verdicts }) => {
      const verdict = findCurrentVerdict(entry, verdicts);
      return verdict ? listRejectionReasons(entry, verdict) : [];
    },
  },
];
