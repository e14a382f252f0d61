import { isCompleteAnswer } from '../../../domain/answer';
import type { SessionItem } from '../../../domain/session';
import { Icon } from '../../../ui/icon';
import { Disc, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { BORDER_WIDTH, MIN_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useContentWidth } from '../../../ui/use-content-width';

export function FlagBadge() {
  return (
    <Disc size={18} background="accent">
      <Icon name="flag" color="onAccent" fill="onAccent" size={10} />
    </Disc>
  );
}

interface GridCellProps {
  index: number;
  item: SessionItem;
  width: number;
  isCurrent: boolean;
  onSelect: (index: number) => void;
}

function GridCell({ index, item, width, isCurrent, onSelect }: GridCellProps) {
  const { colors } = useTheme();
  const isAnswered = isCompleteAnswer(item.draft);
  const states = [
    isAnswered ? 'answered' : 'unanswered',
    item.isMarked && 'marked',
    isCurrent && 'current',
  ];
  const ring = { borderWidth: BORDER_WIDTH.selected, borderColor: colors.textPrimary };
  return (
    <Touchable
      aria-label={[`Question ${index + 1}`, ...states].filter(Boolean).join(', ')}
      onPress={() => onSelect(index)}
      style={{ width, minHeight: 50, alignItems: 'center' }}
    >
      <Disc size={MIN_TARGET_SIZE} style={isCurrent && ring}>
        <Disc
          size={40}
          background={isAnswered ? 'selected' : undefined}
          outline={isAnswered ? undefined : 'borderStrong'}
        >
          <Text variant="labelMedium" color={isAnswered ? 'onStatus' : 'textPrimary'}>
            {index + 1}
          </Text>
        </Disc>
      </Disc>
      {item.isMarked && (
        <Row style={{ position: 'absolute', top: 0, right: 0 }}>
          <FlagBadge />
        </Row>
      )}
    </Touchable>
  );
}

interface QuestionGridProps {
  items: SessionItem[];
  currentIndex?: number;
  isShown?: (item: SessionItem) => boolean;
  onSelect: (index: number) => void;
}

export function QuestionGrid({ items, currentIndex, isShown, onSelect }: QuestionGridProps) {
  const contentWidth = useContentWidth();
  const cellWidth = Math.floor(contentWidth / Math.floor(contentWidth / MIN_TARGET_SIZE));
  return (
    <Row wrap>
      {items.map(
        (item, index) =>
          (isShown?.(item) ?? true) && (
            <GridCell
              key={item.questionId}
              index={index}
              item={item}
              width={cellWidth}
              isCurrent={index === currentIndex}
              onSelect={onSelect}
            />
          ),
      )}
    </Row>
  );
}
