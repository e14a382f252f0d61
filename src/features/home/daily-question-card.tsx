import { useSection } from '../../common/section-label';
import type { DailyCard } from '../../db/daily';
import { DAILY_TITLES } from '../../domain/daily';
import { Artwork, type ArtworkName } from '../../ui/artwork';
import { ButtonFace, type ButtonVariant } from '../../ui/button';
import type { ColorToken } from '../../ui/colors';
import { Row, Stack } from '../../ui/layout';
import { Span } from '../../ui/rich-text';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { PRESSED_OPACITY, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface CardStyle {
  fill: ColorToken;
  text: ColorToken;
  label: ColorToken;
  button: ButtonVariant;
  artwork: ArtworkName | null;
}

const CARD_STYLES: Record<'am' | 'pm' | 'correct' | 'wrong', CardStyle> = {
  am: {
    fill: 'accent',
    text: 'onAccent',
    label: 'onAccent',
    button: 'onAccent',
    artwork: 'daily-morning',
  },
  pm: {
    fill: 'accentEvening',
    text: 'onEmphasis',
    label: 'onEmphasis',
    button: 'onEvening',
    artwork: 'daily-evening',
  },
  correct: {
    fill: 'successContainer',
    text: 'textPrimary',
    label: 'success',
    button: 'secondary',
    artwork: 'daily-answered',
  },
  wrong: {
    fill: 'surfaceMuted',
    text: 'textPrimary',
    label: 'textSecondary',
    button: 'secondary',
    artwork: null,
  },
};

function describeCard({ slot, isCorrect, preview }: DailyCard, sectionTitle: string) {
  if (isCorrect === null) {
    return { style: CARD_STYLES[slot], status: sectionTitle, headline: preview, action: 'Answer' };
  }
  const nextQuestion = `The next one opens ${slot === 'am' ? 'at 5:00 pm' : 'tomorrow'}.`;
  return {
    style: CARD_STYLES[isCorrect ? 'correct' : 'wrong'],
    status: isCorrect ? 'Correct' : 'Not quite',
    headline: `${isCorrect ? 'You got it.' : 'Worth a second look.'} ${nextQuestion}`,
    action: 'See explanation',
  };
}

export function DailyQuestionCard({ card, onPress }: { card: DailyCard; onPress: () => void }) {
  const { isLargeText, isNarrow } = useTheme();
  const { style, status, headline, action } = describeCard(card, useSection(card.sectionId).title);
  const title = DAILY_TITLES[card.slot];
  return (
    <Touchable
      aria-label={`${title}, ${status}. ${headline}. ${action}`}
      pressedOpacity={PRESSED_OPACITY}
      onPress={onPress}
    >
      <Stack
        gap="sm"
        padding="lg"
        radius="lg"
        background={style.fill}
        style={{ overflow: 'hidden' }}
      >
        {style.artwork && !isLargeText && (
          <Stack
            style={{ position: 'absolute', right: isNarrow ? SPACING.xs : SPACING.md, bottom: 0 }}
          >
            <Artwork name={style.artwork} width={isNarrow ? 104 : 124} />
          </Stack>
        )}
        <Text variant="labelSmall" color={style.label}>
          {title} <Span font="sans">· {status}</Span>
        </Text>
        <Text
          variant="titleMedium"
          color={style.text}
          numberOfLines={card.isCorrect === null ? 2 : undefined}
        >
          {headline}
        </Text>
        <Row>
          <ButtonFace isCompact variant={style.button} label={action} />
        </Row>
      </Stack>
    </Touchable>
  );
}
