import { getOutcome, type SessionItem } from '../../../domain/session';
import { Appear } from '../../../ui/appear';
import { Row, Stack } from '../../../ui/layout';
import { OutcomeMarker } from '../../../ui/outcome-marker';
import { Text } from '../../../ui/text';

const FILL_DURATION_MS = 480;
const CELL_GAP = 5;

interface OutcomeGridProps {
  items: SessionItem[];
  columnCount: number;
  cellSize: number;
  isAnimated: boolean;
  showsPoints?: boolean;
}

/** Decorative: the score and the list of answers give the same facts as text. */
export function OutcomeGrid({
  items,
  columnCount,
  cellSize,
  isAnimated,
  showsPoints,
}: OutcomeGridProps) {
  return (
    <Row
      aria-hidden
      wrap
      style={{ gap: CELL_GAP, width: columnCount * (cellSize + CELL_GAP) - CELL_GAP + 1 }}
    >
      {items.map((item, index) => {
        const cell = (
          <Stack key={item.questionId} align="center" gap="xs" style={{ width: cellSize }}>
            <OutcomeMarker outcome={getOutcome(item)} size={cellSize} isOnEmphasis />
            {showsPoints && (
              <Text variant="caption" color="onEmphasisSecondary" numberOfLines={1}>
                {item.attempt?.points ?? 0}
              </Text>
            )}
          </Stack>
        );
        if (!isAnimated) return cell;
        return (
          <Appear
            key={item.questionId}
            motion="outcome"
            delayMs={(index / items.length) * FILL_DURATION_MS}
          >
            {cell}
          </Appear>
        );
      })}
    </Row>
  );
}
