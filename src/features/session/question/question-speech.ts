import { getShownOrder } from './order-input';
import type { Draft } from '../../../domain/answer';
import { createRange, getItemAt } from '../../../domain/collections';
import { getOptionLetter, type Passage, type Question } from '../../../domain/content';
import { BLANK } from '../../../domain/markup';
import { listOptionGroups, splitSentences } from '../../../domain/question-text';

function listOptionLines(question: Question, draft: Draft | null): string[] {
  if (question.type === 'two_blank') {
    return question.blankOptions.map(
      (options, index) => `Blank ${index + 1}: ${options.join(', ')}.`,
    );
  }
  const order =
    question.type === 'order'
      ? getShownOrder(question, draft)
      : createRange(question.options.length);
  return order.map(
    (index) => `${getOptionLetter(index)}. ${separateLetters(getItemAt(question.options, index))}`,
  );
}

/** Separates a classification such as FIJJ, which is hard to read and is spoken as a word. */
export function separateLetters(option: string): string {
  return /^[FIJ]{4}$/.test(option) ? [...option].join(', ') : option;
}

function describeKey(question: Question): string {
  if (question.type === 'order') {
    return `The correct order is ${question.correct.map(getOptionLetter).join(', ')}.`;
  }
  const optionGroups = listOptionGroups(question);
  const keys = [question.correct]
    .flat()
    .map((option, group) => optionGroups[group]?.[option] ?? '');
  return `The correct answer is: ${keys.map(separateLetters).join(', and ')}`;
}

/** Returns the sentence of a cloze passage that holds the question's blank. */
function findClozeSentence(question: Question, passage: Passage | undefined): string | undefined {
  if (!passage || question.type !== 'single' || question.blankIndex === null) return undefined;
  const sentenceOfEachBlank = splitSentences(passage.body).flatMap((sentence) =>
    sentence
      .split(BLANK)
      .slice(1)
      .map(() => sentence),
  );
  return sentenceOfEachBlank[question.blankIndex];
}

interface ShownQuestion {
  question: Question;
  passage: Passage | undefined;
  directions: string | null;
  draft: Draft | null;
  isRevealed: boolean;
}

/** Returns what is on screen: the options before answering, the key and explanation afterwards. */
export function getQuestionSpeech({
  question,
  passage,
  directions,
  draft,
  isRevealed,
}: ShownQuestion): string {
  const statements = question.type === 'single' ? question.statements : [];
  return [
    directions,
    findClozeSentence(question, passage),
    question.stimulus,
    ...statements.map(({ label, text }) => `${label}. ${text}`),
    question.stem,
    ...(isRevealed
      ? [describeKey(question), question.explanation]
      : listOptionLines(question, draft)),
  ]
    .filter(Boolean)
    .join('\n');
}
