import { collectNgrams, splitWords, type Stimulus } from './text';
import { groupBy } from '../../../src/domain/collections';

/** Maps each term to the stimuli that contain it. */
function indexTerms(stimuli: Stimulus[], getTerms: (stimulus: Stimulus) => Iterable<string>) {
  const postings = stimuli.flatMap((stimulus) =>
    [...getTerms(stimulus)].map((term) => ({ term, stimulus })),
  );
  return new Map(
    [...groupBy(postings, ({ term }) => term)].map(([term, group]) => [
      term,
      group.map(({ stimulus }) => stimulus),
    ]),
  );
}

export interface SimilarPair {
  first: Stimulus;
  second: Stimulus;
  jaccard: number;
}

/** Returns every pair of stimuli whose word-trigram Jaccard index exceeds `threshold`. */
export function findSimilarPairs(stimuli: Stimulus[], threshold: number): SimilarPair[] {
  const trigramCounts = new Map<Stimulus, number>();
  const earlierStimuliByTrigram = new Map<string, Stimulus[]>();
  return stimuli.flatMap((second) => {
    const trigrams = [...collectNgrams(second.text, 3)];
    const matches = trigrams.flatMap((trigram) => earlierStimuliByTrigram.get(trigram) ?? []);
    trigramCounts.set(second, trigrams.length);
    for (const trigram of trigrams) {
      earlierStimuliByTrigram.set(trigram, [
        ...(earlierStimuliByTrigram.get(trigram) ?? []),
        second,
      ]);
    }
    return [...groupBy(matches, (match) => match)]
      .map(([first, { length: sharedCount }]) => {
        const unionCount = (trigramCounts.get(first) ?? 0) + trigrams.length - sharedCount;
        return { first, second, jaccard: sharedCount / unionCount };
      })
      .filter(({ jaccard }) => jaccard > threshold);
  });
}

/** Returns the 5-grams that occur in more than one stimulus, passages aside. */
export function findSharedPhrases(stimuli: Stimulus[]): [string, Stimulus[]][] {
  const questionStimuli = stimuli.filter(({ isPassage }) => !isPassage);
  return [...indexTerms(questionStimuli, ({ text }) => collectNgrams(text, 5))].filter(
    ([, owners]) => owners.length > 1,
  );
}

export function measureSharedPhraseShare(stimuli: Stimulus[]): number {
  const sharingStimuli = new Set(findSharedPhrases(stimuli).flatMap(([, owners]) => owners));
  return sharingStimuli.size / Math.max(stimuli.length, 1);
}

/** Groups stimuli by their first `wordCount` words, “Should…?” questions aside. */
export function indexOpenings(stimuli: Stimulus[], wordCount: number): Map<string, Stimulus[]> {
  return groupBy(
    stimuli.filter(({ text }) => !text.startsWith('Should ')),
    ({ text }) => splitWords(text).slice(0, wordCount).join(' '),
  );
}

const CAPITALISED_WORD_PATTERN = /\p{Lu}\p{Ll}{2,}/gu;
const MID_SENTENCE_CAPITAL_PATTERN = /(?<=[\p{Ll},;] |\b(?:Dr|Mr|Ms|Mrs)\.? )\p{Lu}\p{Ll}{2,}/gu;

/**
 * Groups `stimuli` by proper noun: a word that is capitalised inside a sentence and never occurs
 * in lower case in `stimuli`.
 */
export function indexProperNouns(stimuli: Stimulus[]): Map<string, Stimulus[]> {
  const corpus = stimuli.map(({ text }) => text).join('\n');
  const lowerCaseWords = new Set(corpus.match(/(?<!\p{L})\p{Ll}+/gu));
  const properNouns = new Set(
    corpus
      .match(MID_SENTENCE_CAPITAL_PATTERN)
      ?.filter((word) => !lowerCaseWords.has(word.toLowerCase())),
  );
  return indexTerms(
    stimuli,
    ({ text }) =>
      new Set(text.match(CAPITALISED_WORD_PATTERN)?.filter((word) => properNouns.has(word))),
  );
}
