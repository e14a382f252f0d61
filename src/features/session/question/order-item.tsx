import { useReducedMotion } from 'react-native-reanimated';

import { getOptionLetter } from '../../../domain/content';
import { stripMarkup } from '../../../domain/markup';
import { IconButton } from '../../../ui/button';
import { getChoiceStyle } from '../../../ui/choice';
import { Icon } from '../../../ui/icon';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { BORDER_WIDTH, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

const DRAG_DELAY_MS = 180;

interface OrderItemProps {
  sentenceIndex: number;
  text: string;
  position: number;
  sentenceCount: number;
  isDragging: boolean;
  onDragStart: () => void;
  onMove: (targetPosition: number) => void;
}

export function OrderItem(props: OrderItemProps) {
  const { sentenceIndex, text, position, sentenceCount, isDragging, onDragStart, onMove } = props;
  const { colors, usesStackedLayout } = useTheme();
  const isReduced = useReducedMotion();
  const letter = getOptionLetter(sentenceIndex);
  const sentence = stripMarkup(text);
  const handleColor = isDragging ? 'selected' : 'textSecondary';
  const direction = usesStackedLayout ? 'column' : 'row';
  const crossDirection = usesStackedLayout ? 'row' : 'column';
  const liftedStyle = {
    boxShadow: '0 8px 16px #0D142440',
    transform: [{ rotate: isReduced ? '0deg' : '-1.5deg' }],
  };

  return (
    <Stack
      style={[
        { flexDirection: direction },
        getChoiceStyle(colors, isDragging),
        isDragging && liftedStyle,
      ]}
    >
      <Touchable
        role="listitem"
        aria-label={`Sentence ${letter}, position ${position + 1} of ${sentenceCount}: ${sentence}`}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={onDragStart}
        pressedOpacity={isDragging ? 1 : 0.8}
        style={{ flex: usesStackedLayout ? undefined : 1, padding: SPACING.md, paddingLeft: 10 }}
      >
        <Stack
          gap="md"
          align={usesStackedLayout ? undefined : 'center'}
          style={{ flexDirection: direction }}
        >
          <Stack align="center" gap="xs" style={{ flexDirection: crossDirection }}>
            <Text variant="labelSmall" color={isDragging ? 'selected' : 'textPrimary'}>
              {letter}
            </Text>
            <Icon name="grip-vertical" color={handleColor} size={18} />
          </Stack>
          <Text fill={!usesStackedLayout} variant="readingMedium">
            {sentence}
          </Text>
        </Stack>
      </Touchable>
      <Stack
        justify="center"
        style={{
          flexDirection: crossDirection,
          [usesStackedLayout ? 'borderTopWidth' : 'borderLeftWidth']: BORDER_WIDTH.default,
          borderColor: colors.border,
        }}
      >
        <IconButton
          icon="chevron-up"
          label={`Move sentence ${letter} up`}
          disabled={position === 0}
          onPress={() => onMove(position - 1)}
        />
        <IconButton
          icon="chevron-down"
          label={`Move sentence ${letter} down`}
          disabled={position === sentenceCount - 1}
          onPress={() => onMove(position + 1)}
        />
      </Stack>
    </Stack>
  );
}
