import { createRange, getItemAt, sumBy } from '../../../src/domain/collections';
import { getOptionLetter } from '../../../src/domain/content';
import { listEntries, type BankSection } from '../load-bank';
import { hasFixedOptions } from '../section-definitions';
import { splitWords } from './text';

/** One choice that a learner makes: a single-choice question, or one blank of two. */
interface Choice {
  options: string[];
  keyIndex: number;
  context: string;
}

/** The score of a strategy that picks an option without reasoning, as shares of the choices. */
export interface GuessScore {
  strategy: string;
  score: number;
  chance: number;
}

const HEDGE_WORDS = new Set(
  'some sometimes may might can could often usually many most likely tend tends generally partly largely probably perhaps possibly somewhat several mainly mostly'.split(
    ' ',
  ),
);
const NEGATION_PATTERN = /^(?:not|no|never|none|neither|nor|cannot|nothing|nobody|\p{L}+n’t)$/u;
const CONTENT_WORD_MIN_LENGTH = 4;

function listChoices(section: BankSection): Choice[] {
  return listEntries(section).flatMap(({ question, passage }): Choice[] => {
    const context = passage?.body ?? question.stimulus;
    if (question.type === 'order') return [];
    if (question.type === 'single') {
      return [{ options: question.options, keyIndex: question.correct, context }];
    }
    return question.blankOptions.map((options, blankIndex) => ({
      options,
      keyIndex: getItemAt(question.correct, blankIndex),
      context,
    }));
  });
}

/** Scores picking the option at `rank` (0 is the highest value). Ties are picked at random. */
function scoreRank(
  strategy: string,
  choices: Choice[],
  getValue: (option: string, choice: Choice, optionIndex: number) => number,
  rank = 0,
): GuessScore {
  const eligibleChoices = choices.filter(({ options }) => rank < options.length);
  const hitCount = sumBy(eligibleChoices, (choice) => {
    const values = choice.options.map((option, index) => getValue(option, choice, index));
    const pickedValue = [...values].sort((first, second) => second - first)[rank];
    if (values[choice.keyIndex] !== pickedValue) return 0;
    return 1 / values.filter((value) => value === pickedValue).length;
  });
  const chanceCount = sumBy(eligibleChoices, ({ options }) => 1 / options.length);
  return { strategy, score: hitCount / choices.length, chance: chanceCount / choices.length };
}

function countHedges(option: string): number {
  return splitWords(option).filter((word) => HEDGE_WORDS.has(word)).length;
}

function hasNegation(option: string): boolean {
  return splitWords(option).some((word) => NEGATION_PATTERN.test(word));
}

function measureOverlap(option: string, { context }: Choice): number {
  const contextWords = new Set(splitWords(context));
  const words = splitWords(option).filter(({ length }) => length >= CONTENT_WORD_MIN_LENGTH);
  return words.filter((word) => contextWords.has(word)).length / Math.max(words.length, 1);
}

export function scoreSurfaceGuesses(section: BankSection): GuessScore[] {
  const choices = listChoices(section);
  if (choices.length === 0) return [];
  const ranks = createRange(Math.max(...choices.map(({ options }) => options.length)));
  const positionScores = ranks.map((rank) =>
    scoreRank(`position ${getOptionLetter(rank)}`, choices, (_, __, index) => -index, rank),
  );
  if (hasFixedOptions(section.definition)) return positionScores;
  return [
    scoreRank('longest', choices, ({ length }) => length),
    scoreRank('shortest', choices, ({ length }) => -length),
    ...ranks
      .slice(1)
      .map((rank) => scoreRank(`length rank ${rank + 1}`, choices, ({ length }) => length, rank)),
    scoreRank('most hedged', choices, countHedges),
    scoreRank('negated', choices, (option) => Number(hasNegation(option))),
    ...positionScores,
  ];
}

/** In an odd-sentence set, the context of each sentence is the other four. */
function measureSentenceOverlap(option: string, choice: Choice): number {
  const context = choice.options.filter((other) => other !== option).join(' ');
  return measureOverlap(option, { ...choice, context });
}

export function scoreOverlapGuesses(section: BankSection): GuessScore[] {
  const choices = listChoices(section);
  if (choices.length === 0 || hasFixedOptions(section.definition)) return [];
  const measure =
    section.definition.format === 'odd_sentence' ? measureSentenceOverlap : measureOverlap;
  return [
    scoreRank('most overlap', choices, measure),
    scoreRank('least overlap', choices, (option, choice) => -measure(option, choice)),
  ];
}

/** Returns mean key length ÷ mean distractor length, or null where it has no meaning. */
export function measureKeyLengthRatio(section: BankSection): number | null {
  const choices = listChoices(section);
  if (choices.length === 0 || hasFixedOptions(section.definition)) return null;
  const keys = choices.map(({ options, keyIndex }) => getItemAt(options, keyIndex));
  const distractors = choices.flatMap(({ options, keyIndex }) =>
    options.filter((_, index) => index !== keyIndex),
  );
  const getMeanLength = (texts: string[]) => sumBy(texts, ({ length }) => length) / texts.length;
  return getMeanLength(keys) / getMeanLength(distractors);
}
