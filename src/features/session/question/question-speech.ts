import { getOptionLetter, type Question } from '../../../domain/content';
import { listOptionGroups } from '../../../domain/question-text';

function listOptionLines(question: Question): string[] {
  if (question.type === 'two_blank') {
    return question.blankOptions.map(
      (options, index) => `Blank ${index + 1}: ${options.join(', ')}.`,
    );
  }
  return question.options.map((option, index) => `${getOptionLetter(index)}. ${spellOut(option)}`);
}

/** Separates a classification such as FIJJ, which a voice would otherwise read as a word. */
export function spellOut(option: string): string {
  return /^[FIJ]{4}$/.test(option) ? [...option].join(' ') : option;
}

function describeKey(question: Question): string {
  if (question.type === 'order') {
    return `The correct order is ${question.correct.map(getOptionLetter).join(', ')}.`;
  }
  const optionGroups = listOptionGroups(question);
  const keys = [question.correct]
    .flat()
    .map((option, group) => optionGroups[group]?.[option] ?? '');
  return `The correct answer is: ${keys.map(spellOut).join(', and ')}`;
}

/** Returns what is on screen: the options before answering, the key and explanation afterwards. */
export function getQuestionSpeech(
  question: Question,
  directions: string | null,
  isRevealed: boolean,
): string {
  const statements = question.type === 'single' ? question.statements : [];
  return [
    directions,
    question.stimulus,
    ...statements.map(({ label, text }) => `${label}. ${text}`),
    question.stem,
    ...(isRevealed ? [describeKey(question), question.explanation] : listOptionLines(question)),
  ]
    .filter(Boolean)
    .join('\n');
}
