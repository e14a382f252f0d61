import { useWindowDimensions } from 'react-native';

import { DECK_STYLES } from './deck-styles';
import { ReadAloudButton } from '../../common/read-aloud';
import { createRange } from '../../domain/collections';
import { DECK_TITLES, LAST_BOX, type ScheduledCard } from '../../domain/flashcards';
import { Appear } from '../../ui/appear';
import { Artwork } from '../../ui/artwork';
import type { ColorToken } from '../../ui/colors';
import { Card, Disc, Divider, Row, Stack } from '../../ui/layout';
import { RichText } from '../../ui/rich-text';
import { Caption, Heading, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { ICON_BUTTON_INSET } from '../../ui/top-bar';
import { Touchable } from '../../ui/touchable';

const CARD_STYLE = {
  flexGrow: 1,
  paddingHorizontal: SPACING.xxl,
  paddingTop: SPACING.md,
  overflow: 'hidden',
} as const;
/** The longest word that fits one line at display size on a narrow phone. */
const DISPLAY_MAX_WORD_LENGTH = 11;

function CardHeader({
  card,
  spokenText,
  color,
}: {
  card: ScheduledCard;
  spokenText: string;
  color?: ColorToken;
}) {
  return (
    <Row style={{ marginRight: -ICON_BUTTON_INSET }}>
      <Text fill variant="labelSmall" color={color}>
        {DECK_TITLES[card.deck]}
      </Text>
      <ReadAloudButton subject="card" text={spokenText} color={color} />
    </Row>
  );
}

function CardFront({ card, onFlip }: { card: ScheduledCard; onFlip: () => void }) {
  const { height } = useWindowDimensions();
  const { isNarrow, isLargeText } = useTheme();
  const { tile, onTile, artwork } = DECK_STYLES[card.deck];
  const hasLongWord = card.front.split(' ').some(({ length }) => length > DISPLAY_MAX_WORD_LENGTH);
  const isSmall = isLargeText || (hasLongWord && isNarrow);
  return (
    <Stack background={tile} radius="xl" style={CARD_STYLE}>
      <CardHeader card={card} spokenText={card.front} color={onTile} />
      <Touchable
        aria-label={`${card.front}. Turn the card over`}
        pressedOpacity={1}
        onPress={onFlip}
        style={{ flexGrow: 1, alignItems: 'center' }}
      >
        <Stack gap="xs" justify="center" style={{ flexGrow: 1 }}>
          <Text variant={isSmall ? 'titleLarge' : 'displayMedium'} align="center" color={onTile}>
            {card.front}
          </Text>
          <Text align="center" color={onTile}>
            What does it mean?
          </Text>
        </Stack>
        <Artwork name={artwork} width={Math.min(height * 0.27, 240)} />
      </Touchable>
    </Stack>
  );
}

function CardBack({ card }: { card: ScheduledCard }) {
  const { isNarrow } = useTheme();
  const box = card.progress?.box ?? 0;
  return (
    <Card radius="xl" style={CARD_STYLE}>
      <CardHeader
        card={card}
        spokenText={`${card.front}.\n${card.back}\nExample: ${card.example}`}
      />
      <Stack gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <Stack gap="sm">
          <Heading variant="titleLarge">{card.front}</Heading>
          <RichText variant={isNarrow ? 'readingLarge' : 'readingDisplay'} text={card.back} />
        </Stack>
        <Divider />
        <Stack gap="xs">
          <Text variant="labelSmall" color="textSecondary">
            Example
          </Text>
          <RichText variant="readingItalic" text={card.example} />
        </Stack>
      </Stack>
      <Row gap="xs" paddingVertical="xl">
        {createRange(LAST_BOX).map((index) =>
          index < box ? (
            <Disc key={index} size={12} background="primary" />
          ) : (
            <Disc key={index} size={12} outline="borderStrong" />
          ),
        )}
        <Caption> {card.progress ? `Level ${box} of ${LAST_BOX}` : 'New card'}</Caption>
      </Row>
    </Card>
  );
}

function StackEdge({ inset, background }: { inset: number; background: ColorToken }) {
  const corners = { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md };
  return (
    <Stack background={background} style={[corners, { height: 8, marginHorizontal: inset }]} />
  );
}

export function Flashcard({
  card,
  isFlipped,
  onFlip,
}: {
  card: ScheduledCard;
  isFlipped: boolean;
  onFlip: () => void;
}) {
  return (
    <>
      <Appear
        key={`${card.id}/${isFlipped}`}
        motion={isFlipped ? 'flip' : 'step'}
        style={{ flexGrow: 1 }}
      >
        {isFlipped ? <CardBack card={card} /> : <CardFront card={card} onFlip={onFlip} />}
      </Appear>
      <StackEdge inset={SPACING.xl} background="border" />
      <StackEdge inset={36} background="surfaceMuted" />
    </>
  );
}
