import Svg, { Line } from 'react-native-svg';

import { Bars } from './bars';
import type { ColorToken } from '../../ui/colors';
import { Row, Stack } from '../../ui/layout';
import { Highlight } from '../../ui/rich-text';
import { Caption, Text } from '../../ui/text';
import { LimitedFontScale, useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useContentWidth } from '../../ui/use-content-width';

const BAR_THICKNESS = 8;
const LABEL_WIDTH = 170;
const VALUE_WIDTH = 44;
const LINE_HEIGHT = 18;
const MIN_INLINE_WIDTH = 300;

export interface ChartRow {
  label: string;
  /** Null for a row that is not started. */
  value: number | null;
  valueText: string;
  color: ColorToken;
  isHighlighted?: boolean;
}

interface RowChartProps {
  rows: ChartRow[];
  maxValue: number;
  reference?: { value: number; label: string };
}

/** Returns the geometry of one row. Labels move above their bars when there is no room beside. */
function useRowLayout() {
  const { isLargeText, fontScale } = useTheme();
  const width = useContentWidth();
  if (!isLargeText && width >= MIN_INLINE_WIDTH && fontScale <= 1) {
    return {
      isStacked: false,
      rowHeight: 30,
      barLeft: LABEL_WIDTH,
      barLength: width - LABEL_WIDTH - VALUE_WIDTH,
      barCentre: 15,
    };
  }
  const textHeight = LINE_HEIGHT * fontScale;
  return {
    isStacked: true,
    rowHeight: textHeight + 24,
    barLeft: 0,
    barLength: width,
    barCentre: textHeight + 8,
  };
}

function RowPlot({ rows, maxValue, reference }: RowChartProps) {
  const { colors } = useTheme();
  const { isStacked, rowHeight, barLeft, barLength, barCentre } = useRowLayout();
  const notStartedText = isStacked ? '–' : 'Not started';
  const height = rows.length * rowHeight;
  const referenceX = barLeft + (barLength * (reference?.value ?? 0)) / maxValue;
  const trackStyle = {
    position: 'absolute',
    left: barLeft,
    width: barLength,
    height: BAR_THICKNESS,
    top: barCentre - BAR_THICKNESS / 2,
  } as const;
  // The library draws columns, so the plot is turned a quarter about its centre.
  const turnedPlotStyle = {
    position: 'absolute',
    left: barLeft + (barLength - height) / 2,
    top: barCentre - rowHeight / 2 + (height - barLength) / 2,
    transform: [{ rotate: '90deg' }],
    pointerEvents: 'none',
  } as const;

  return (
    <Stack>
      {reference && (
        <Stack align="center" style={{ marginLeft: referenceX - 80, width: 160 }}>
          <Caption>{reference.label}</Caption>
        </Stack>
      )}
      <Stack>
        {rows.map(({ label, value, valueText, isHighlighted }) => (
          <Row
            key={label}
            accessible
            aria-label={`${label}, ${value === null ? 'not started' : valueText}`}
            gap="sm"
            align={isStacked ? 'flex-start' : 'center'}
            style={{ height: rowHeight }}
          >
            <Text fill variant="caption" numberOfLines={1}>
              {isHighlighted ? <Highlight font="sansBold">{label}</Highlight> : label}
            </Text>
            {value !== null && <Stack background="surfaceMuted" radius="full" style={trackStyle} />}
            <Stack style={{ paddingLeft: SPACING.xs }}>
              <Text
                variant={value === null ? 'caption' : 'labelSmall'}
                color={value === null ? 'textSecondary' : 'textPrimary'}
              >
                {value === null ? notStartedText : valueText}
              </Text>
            </Stack>
          </Row>
        ))}
        <Stack style={turnedPlotStyle}>
          <Bars
            bars={rows.map(({ value, color }) => ({ value: value ?? 0, color }))}
            maxValue={maxValue}
            width={height}
            height={barLength}
            barWidth={BAR_THICKNESS}
          />
        </Stack>
        {reference && (
          <Svg width={2} height={height} style={{ position: 'absolute', left: referenceX - 1 }}>
            <Line
              x1={1}
              x2={1}
              y1={0}
              y2={height}
              stroke={colors.textPrimary}
              strokeDasharray="3 3"
            />
          </Svg>
        )}
      </Stack>
    </Stack>
  );
}

/** Horizontal bars, each with its label and value as text. */
export function RowChart(props: RowChartProps) {
  return (
    <LimitedFontScale>
      <RowPlot {...props} />
    </LimitedFontScale>
  );
}
