import { DECK_STYLES } from './deck-styles';
import { QueryStatus } from '../../common/query-status';
import { useAppNavigation } from '../../common/routes';
import { BackBar, Screen } from '../../common/screen';
import { DECK_IDS, type DeckId } from '../../domain/content';
import {
  DECK_TITLES,
  listDueCards,
  listNewCards,
  type ScheduledCard,
} from '../../domain/flashcards';
import { useListScheduledCardsQuery } from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { Artwork } from '../../ui/artwork';
import { Button } from '../../ui/button';
import { Footer } from '../../ui/footer';
import { formatCount } from '../../ui/format';
import { Card, Content, Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function describeStatus(cards: ScheduledCard[], dueCount: number): string {
  const newCount = listNewCards(cards).length;
  if (dueCount > 0) return `${dueCount} due`;
  if (newCount === cards.length) return 'New';
  return newCount > 0 ? `${newCount} new` : 'Up to date';
}

function DeckCard({ deck, cards }: { deck: DeckId; cards: ScheduledCard[] }) {
  const navigation = useAppNavigation();
  const { isNarrow, isLargeText, usesStackedLayout } = useTheme();
  const dueCount = listDueCards(
    cards,
    useAppSelector(({ day }) => day.date),
  ).length;
  const knownCount = cards.filter(({ progress }) => progress && progress.box > 0).length;
  const counts = `${cards.length} cards · ${knownCount} known`;
  const status = describeStatus(cards, dueCount);
  return (
    <Touchable
      aria-label={`${DECK_TITLES[deck]}, ${counts}, ${status}`}
      onPress={() => navigation.navigate('Study', { deck })}
    >
      <Card style={{ flexDirection: usesStackedLayout ? 'column' : 'row' }}>
        <Stack justify="center" background={DECK_STYLES[deck].tile}>
          <Artwork name={DECK_STYLES[deck].artwork} width={isNarrow || isLargeText ? 64 : 96} />
        </Stack>
        <Stack fill justify="center" gap="sm" padding="lg">
          <Stack>
            <Text variant="labelLarge">{DECK_TITLES[deck]}</Text>
            <Row wrap justify="space-between">
              <Caption>{counts}</Caption>
              <Text variant="labelSmall" color={dueCount > 0 ? 'selected' : 'textSecondary'}>
                {status}
              </Text>
            </Row>
          </Stack>
          <ProgressBar share={knownCount / cards.length} />
        </Stack>
      </Card>
    </Touchable>
  );
}

export function DecksScreen() {
  const navigation = useAppNavigation();
  const query = useListScheduledCardsQuery();
  const cards = query.data;
  const dueCount = listDueCards(
    cards ?? [],
    useAppSelector(({ day }) => day.date),
  ).length;
  const footer = dueCount > 0 && (
    <Footer>
      <Button
        label={`Study ${formatCount(dueCount, 'due card')}`}
        onPress={() => navigation.navigate('Study', {})}
      />
    </Footer>
  );
  return (
    <Screen header={<BackBar title="Flashcards" />} footer={footer}>
      {cards ? (
        <Content gap="md">
          <Text color="textSecondary">
            Learn the words that decide an answer. Cards you know come back less often.
          </Text>
          {DECK_IDS.map((deck) => (
            <DeckCard key={deck} deck={deck} cards={cards.filter((card) => card.deck === deck)} />
          ))}
        </Content>
      ) : (
        <QueryStatus queries={[query]} />
      )}
    </Screen>
  );
}
