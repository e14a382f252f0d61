import { useEffect, useState } from 'react';

import type { DeckId } from '../../domain/content';
import {
  buildStudyQueue,
  listDueCards,
  scheduleCard,
  type CardRating,
  type ScheduledCard,
} from '../../domain/flashcards';
import { invalidateUserData } from '../../store/api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveCard } from '../../store/study-thunks';

/** Steps through a queue that is fixed when the screen opens. Again sends a card to its end. */
export function useStudyQueue(storedCards: ScheduledCard[], deck: DeckId | undefined) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(({ day }) => day.date);
  const [initialQueue] = useState(() =>
    deck
      ? buildStudyQueue(
          storedCards.filter((card) => card.deck === deck),
          today,
        )
      : listDueCards(storedCards, today),
  );
  const [queue, setQueue] = useState(initialQueue);
  const [missedIds, setMissedIds] = useState<string[]>([]);
  const [ratedCards, setRatedCards] = useState<Record<string, ScheduledCard>>({});
  const [currentCard, ...laterCards] = queue;

  useEffect(() => () => void dispatch(invalidateUserData()), [dispatch]);

  const rateCard = (rating: CardRating) => {
    if (!currentCard) return;
    const progress = scheduleCard(currentCard.progress, rating, today);
    const ratedCard = { ...currentCard, progress };
    dispatch(saveCard(currentCard.id, progress));
    setRatedCards({ ...ratedCards, [ratedCard.id]: ratedCard });
    setQueue(rating === 'again' ? [...laterCards, ratedCard] : laterCards);
    if (rating === 'again') setMissedIds([...missedIds, currentCard.id]);
  };

  return {
    /** Every card of every deck, with the ratings given so far. */
    cards: storedCards.map((card) => ratedCards[card.id] ?? card),
    currentCard,
    cardCount: initialQueue.length,
    knownCount: initialQueue.length - queue.length,
    firstTryCount: initialQueue.length - new Set(missedIds).size,
    rateCard,
  };
}
