import { useState } from 'react';

import { describeDueDate } from './due-text';
import { Flashcard } from './flashcard';
import { useStudyQueue } from './use-study-queue';
import { QueryStatus } from '../../common/query-status';
import { useAppNavigation, type ScreenProps } from '../../common/routes';
import { BackBar, Screen } from '../../common/screen';
import type { DeckId } from '../../domain/content';
import {
  findNextDueDate,
  listDueCards,
  scheduleCard,
  type CardRating,
  type ScheduledCard,
} from '../../domain/flashcards';
import { stripMarkup } from '../../domain/markup';
import { useListScheduledCardsQuery } from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { announceMessage } from '../../ui/announce';
import { Button, ButtonPair } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Footer } from '../../ui/footer';
import { Content, Stack } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { StepProgress, TopBarInset } from '../../ui/top-bar';

function RatingButton({
  card,
  rating,
  onRate,
}: {
  card: ScheduledCard;
  rating: CardRating;
  onRate: (rating: CardRating) => void;
}) {
  const today = useAppSelector(({ day }) => day.date);
  const isKnow = rating === 'know';
  return (
    <Stack gap="sm">
      <Caption align="center">
        Back {describeDueDate(scheduleCard(card.progress, rating, today).dueOn, today)}
      </Caption>
      <Button
        variant={isKnow ? 'primary' : 'secondary'}
        icon={isKnow ? 'check' : 'rotate-ccw'}
        label={isKnow ? 'Know' : 'Again'}
        onPress={() => onRate(rating)}
      />
    </Stack>
  );
}

function StudyFinished({
  deck,
  study,
}: {
  deck: DeckId | undefined;
  study: ReturnType<typeof useStudyQueue>;
}) {
  const navigation = useAppNavigation();
  const today = useAppSelector(({ day }) => day.date);
  const { cards, cardCount, firstTryCount } = study;
  const nextDueDate = findNextDueDate(cards.filter((card) => !deck || card.deck === deck));
  const dueCards = listDueCards(cards, today);
  const nextDeck = dueCards[0]?.deck;
  const sentences = [
    cardCount > 0 && `You knew ${firstTryCount} of ${cardCount} at the first try.`,
    nextDueDate && `The next cards are due ${describeDueDate(nextDueDate, today)}.`,
  ];
  return (
    <Screen
      header={<BackBar exit="close" />}
      footer={
        <Footer>
          {nextDeck && (
            <Button
              label={`Next deck · ${dueCards.filter((card) => card.deck === nextDeck).length} due`}
              onPress={() => navigation.replace('Study', { deck: nextDeck })}
            />
          )}
          <Button
            variant={nextDeck ? 'text' : 'primary'}
            label="Back to decks"
            onPress={() => navigation.goBack()}
          />
        </Footer>
      }
    >
      <EmptyState
        artwork="deck-complete"
        title={cardCount > 0 ? 'Deck done for today' : 'Nothing due today'}
        message={sentences.filter(Boolean).join(' ')}
      />
    </Screen>
  );
}

function Study({ storedCards, deck }: { storedCards: ScheduledCard[]; deck: DeckId | undefined }) {
  const study = useStudyQueue(storedCards, deck);
  const [isFlipped, setIsFlipped] = useState(false);
  const { currentCard: card, knownCount, cardCount, rateCard } = study;
  if (!card) return <StudyFinished deck={deck} study={study} />;

  const flipCard = () => {
    setIsFlipped(true);
    announceMessage(stripMarkup(card.back));
  };
  const rate = (rating: CardRating) => {
    rateCard(rating);
    setIsFlipped(false);
  };
  return (
    <Screen
      header={
        <BackBar exit="close">
          <TopBarInset>
            <StepProgress noun="Card" step={knownCount + 1} stepCount={cardCount} />
          </TopBarInset>
        </BackBar>
      }
      footer={
        <Footer background="background">
          {isFlipped ? (
            <ButtonPair isEqual>
              <RatingButton card={card} rating="again" onRate={rate} />
              <RatingButton card={card} rating="know" onRate={rate} />
            </ButtonPair>
          ) : (
            <>
              <Caption align="center">Or tap the card to turn it over</Caption>
              <Button icon="refresh-cw" label="Show meaning" onPress={flipCard} />
            </>
          )}
        </Footer>
      }
    >
      <Content style={{ flexGrow: 1 }}>
        <Flashcard card={card} isFlipped={isFlipped} onFlip={flipCard} />
      </Content>
    </Screen>
  );
}

export function StudyScreen({
  route: {
    params: { deck },
  },
}: ScreenProps<'Study'>) {
  const query = useListScheduledCardsQuery();
  if (query.data) return <Study storedCards={query.data} deck={deck} />;
  return (
    <Screen header={<BackBar exit="close" />}>
      <QueryStatus queries={[query]} />
    </Screen>
  );
}
