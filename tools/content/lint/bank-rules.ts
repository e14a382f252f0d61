import { groupBy } from '../../../src/domain/collections';
import { DECK_IDS } from '../../../src/domain/content';
import { listEntries, type Bank } from '../load-bank';
import { checkRange, formatPercent, type BankRule, type BankViolation } from './rule';
import { checkTypography, listRationales, listStimuli } from './text';
import {
  findSharedPhrases,
  findSimilarPairs,
  indexProperNouns,
  measureSharedPhraseShare,
} from './variety-measures';

export const FLASHCARD_SCOPE = 'flashcards';
const JACCARD_LIMIT = 0.12;
const SHARED_PHRASE_LIMIT = 0.12;
const INVENTED_NAME_LIMIT = 4;
const MIN_DECK_SIZE = 64;

interface Owned {
  id: string;
  sectionId: string;
}

function createViolation(owners: Owned[], message: string): BankViolation {
  return {
    scopes: owners.map(({ sectionId }) => sectionId),
    message: `${owners.map(({ id }) => id).join(', ')}: ${message}`,
  };
}

function findRepeats(values: (Owned & { value: string })[], subject: string): BankViolation[] {
  return [...groupBy(values, ({ value }) => value.toLowerCase())]
    .filter(([, owners]) => owners.length > 1)
    .map(([value, owners]) => createViolation(owners, `repeated ${subject} “${value}”`));
}

function listQuestions(bank: Bank) {
  return bank.sections.flatMap(listEntries).map(({ question }) => question);
}

function listCards(bank: Bank) {
  return bank.flashcards.map((card) => ({ ...card, sectionId: FLASHCARD_SCOPE }));
}

export const BANK_RULES: BankRule[] = [
  {
    name: 'duplicate-id',
    check: (bank) => {
      const passages = bank.sections.flatMap(({ items }) => items.flatMap((i) => i.passage ?? []));
      const owners = [...listQuestions(bank), ...passages, ...listCards(bank)];
      return findRepeats(
        owners.map(({ id, sectionId }) => ({ id, sectionId, value: id })),
        'id',
      );
    },
  },
  {
    name: 'repeated-reasoning',
    check: (bank) =>
      findRepeats(
        listQuestions(bank).flatMap((question) =>
          [question.explanation, ...listRationales(question)].map((value) => ({
            id: question.id,
            sectionId: question.sectionId,
            value,
          })),
        ),
        'explanation or rationale',
      ),
  },
  {
    name: 'similar-stimuli',
    check: (bank) =>
      findSimilarPairs(bank.sections.flatMap(listStimuli), JACCARD_LIMIT).map(
        ({ first, second, jaccard }) =>
          createViolation(
            [first, second],
            `trigram Jaccard index is ${jaccard.toFixed(3)}; limit ${JACCARD_LIMIT}`,
          ),
      ),
  },
  {
    name: 'shared-phrases',
    check: (bank) => {
      const stimuliBySection = bank.sections.map(listStimuli);
      return [...stimuliBySection, stimuliBySection.flat()].flatMap((stimuli) => {
        const share = measureSharedPhraseShare(stimuli);
        if (share <= SHARED_PHRASE_LIMIT) return [];
        const measured = `${formatPercent(share)} of ${stimuli.length} stimuli share a 5-gram`;
        return findSharedPhrases(stimuli).map(([phrase, owners]) =>
          createViolation(
            owners,
            `“${phrase}”; ${measured}; limit ${formatPercent(SHARED_PHRASE_LIMIT)}`,
          ),
        );
      });
    },
  },
  {
    name: 'repeated-name',
    check: (bank) =>
      [...indexProperNouns(bank.sections.flatMap(listStimuli))]
        .filter(([name, { length }]) => !bank.realNames.has(name) && length > INVENTED_NAME_LIMIT)
        .map(([name, owners]) =>
          createViolation(
            owners,
            `"${name}" occurs in ${owners.length} stimuli; limit ${INVENTED_NAME_LIMIT} for a name that is not in real-names.yaml`,
          ),
        ),
  },
  {
    name: 'deck-size',
    check: ({ flashcards }) =>
      DECK_IDS.flatMap((deckId) => {
        const cardCount = flashcards.filter(({ deck }) => deck === deckId).length;
        return checkRange(`card count of deck "${deckId}"`, cardCount, [MIN_DECK_SIZE, Infinity]);
      }).map((message) => ({ scopes: [FLASHCARD_SCOPE], message })),
  },
  {
    name: 'repeated-card',
    check: (bank) =>
      findRepeats(
        listCards(bank).map((card) => ({ ...card, value: card.front })),
        'front',
      ),
  },
  {
    name: 'card-typography',
    check: (bank) =>
      listCards(bank).flatMap((card) =>
        [card.front, card.back, card.example]
          .flatMap(checkTypography)
          .map((message) => createViolation([card], message)),
      ),
  },
];
