import { addDays, type LocalDate } from './calendar';
import { getItemAt } from './collections';
import type { DeckId, Flashcard } from './content';

export interface CardProgress {
  box: number;
  dueOn: LocalDate;
}

export type CardRating = 'know' | 'again';

/** A card with its schedule. `progress` is null for a new card. */
export interface ScheduledCard extends Flashcard {
  progress: CardProgress | null;
}

const BOX_INTERVAL_DAYS = [0, 1, 3, 7, 14];
export const LAST_BOX = BOX_INTERVAL_DAYS.length - 1;
const NEW_CARD_LIMIT = 20;

export const DECK_TITLES: Record<DeckId, string> = {
  tone: 'Tone and attitude words',
  signal: 'Signal words and connectors',
  reasoning_terms: 'Reasoning terms',
  relationships: 'Word relationships',
  qualifiers: 'Qualifiers',
};

export function scheduleCard(
  progress: CardProgress | null,
  rating: CardRating,
  today: LocalDate,
): CardProgress {
  const box = rating === 'again' ? 0 : Math.min((progress?.box ?? 0) + 1, LAST_BOX);
  return { box, dueOn: addDays(today, getItemAt(BOX_INTERVAL_DAYS, box)) };
}

/** Returns the cards that are due, most overdue first. */
export function listDueCards(cards: ScheduledCard[], today: LocalDate): ScheduledCard[] {
  const getDueTime = ({ progress }: ScheduledCard) => Date.parse(progress?.dueOn ?? today);
  return cards
    .filter(({ progress }) => progress !== null && progress.dueOn <= today)
    .sort((first, second) => getDueTime(first) - getDueTime(second));
}

export function listNewCards(cards: ScheduledCard[]): ScheduledCard[] {
  return cards.filter(({ progress }) => progress === null);
}

export function buildStudyQueue(cards: ScheduledCard[], today: LocalDate): ScheduledCard[] {
  return [...listDueCards(cards, today), ...listNewCards(cards).slice(0, NEW_CARD_LIMIT)];
}

export function findNextDueDate(cards: ScheduledCard[]): LocalDate | undefined {
  return cards.flatMap(({ progress }) => progress?.dueOn ?? []).sort()[0];
}
