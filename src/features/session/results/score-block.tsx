import type { ReactNode } from 'react';

import { OutcomeGrid } from './outcome-grid';
import { countCorrect, sumPoints, type Session } from '../../../domain/session';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';

const SIDE_GRID = { columnCount: 5, cellSize: 21, maxItemCount: 25 };
const WIDE_GRID_COLUMN_COUNT = 10;

interface ScoreBlockProps {
  session: Session;
  /** The size of a cell when the grid runs the full width, below the score. */
  wideCellSize: number;
  isAnimated: boolean;
  /** Shown below the score. */
  children: ReactNode;
}

/** The score with its outcome grid, as the results header and the share image both show it. */
export function ScoreBlock({
  session: { mode, items },
  wideCellSize,
  isAnimated,
  children,
}: ScoreBlockProps) {
  const { isLargeText } = useTheme();
  const isChallenge = mode === 'challenge';
  const [value, unit] = isChallenge
    ? [sumPoints(items), ' points']
    : [countCorrect(items), `/${items.length}`];
  const score = (
    <Stack style={{ flexShrink: 1 }}>
      <Row
        accessible
        role="heading"
        aria-label={isChallenge ? `${value} points` : `Score ${value}${unit}`}
        align="baseline"
        gap="xs"
      >
        <Text variant="displayLarge" color="accent">
          {value}
        </Text>
        <Text variant="titleLarge" color="onEmphasisSecondary">
          {unit}
        </Text>
      </Row>
      {children}
    </Stack>
  );

  if (isChallenge || isLargeText || items.length > SIDE_GRID.maxItemCount) {
    return (
      <Stack gap="md">
        {score}
        <OutcomeGrid
          items={items}
          columnCount={WIDE_GRID_COLUMN_COUNT}
          cellSize={wideCellSize}
          isAnimated={isAnimated}
          showsPoints={isChallenge && !isLargeText}
        />
      </Stack>
    );
  }
  return (
    <Row gap="lg" justify="space-between">
      {score}
      <OutcomeGrid
        items={items}
        columnCount={SIDE_GRID.columnCount}
        cellSize={SIDE_GRID.cellSize}
        isAnimated={isAnimated}
      />
    </Row>
  );
}
