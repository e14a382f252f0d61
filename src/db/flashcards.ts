import type { Database } from './database';
import type { LocalDate } from '../domain/calendar';
import type { CardProgress, ScheduledCard } from '../domain/flashcards';

export async function listScheduledCards(database: Database): Promise<ScheduledCard[]> {
  const rows = await database
    .selectFrom('flashcard')
    .leftJoin('cardProgress', 'cardProgress.cardId', 'flashcard.id')
    .selectAll('flashcard')
    .select(['box', 'dueOn'])
    .orderBy('id')
    .execute();
  return rows.map(({ box, dueOn, ...card }) => ({
    ...card,
    progress: box !== null && dueOn !== null ? { box, dueOn } : null,
  }));
}

export async function countDueCards(database: Database, today: LocalDate): Promise<number> {
  const { count } = await database
    .selectFrom('cardProgress')
    .innerJoin('flashcard', 'flashcard.id', 'cardProgress.cardId')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('dueOn', '<=', today)
    .executeTakeFirstOrThrow();
  return count;
}

export async function saveCardProgress(
  database: Database,
  cardId: string,
  progress: CardProgress,
): Promise<void> {
  await database
    .replaceInto('cardProgress')
    .values({ cardId, ...progress })
    .execute();
}
