import Svg, { Line } from 'react-native-svg';

import { Bars, type Bar } from './bars';
import { Row, Stack } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { LimitedFontScale, useTheme } from '../../ui/theme';
import { useContentWidth } from '../../ui/use-content-width';

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 32;
const AXIS_LABEL_HEIGHT = 18;

interface ColumnChartProps {
  /** The values as text, for a screen reader. */
  label: string;
  bars: Bar[];
  barWidth: number;
  /** Ascending; the last is the top of the plot. */
  ticks: number[];
  referenceValue?: number;
  xLabels: string[];
}

function ColumnPlot({ label, bars, barWidth, ticks, referenceValue, xLabels }: ColumnChartProps) {
  const { colors, fontScale } = useTheme();
  const plotWidth = useContentWidth() - AXIS_WIDTH * fontScale;
  const maxValue = Math.max(...ticks);
  const getY = (value: number) => PLOT_HEIGHT * (1 - value / maxValue);
  const getLine = (value: number) => ({
    x1: 0,
    x2: plotWidth,
    y1: getY(value) + 1,
    y2: getY(value) + 1,
  });

  return (
    <Stack accessible role="img" aria-label={label} gap="sm" paddingVertical="sm">
      <Stack>
        <Svg width={plotWidth} height={PLOT_HEIGHT + 2} style={{ position: 'absolute', top: -1 }}>
          {ticks.map(
            (tick) =>
              tick !== referenceValue && (
                <Line key={tick} {...getLine(tick)} stroke={colors.border} />
              ),
          )}
          {referenceValue !== undefined && (
            <Line
              {...getLine(referenceValue)}
              stroke={colors.textSecondary}
              strokeDasharray="3 3"
            />
          )}
        </Svg>
        <Bars
          bars={bars}
          maxValue={maxValue}
          width={plotWidth}
          height={PLOT_HEIGHT}
          barWidth={Math.min(barWidth, plotWidth / bars.length - 2)}
        />
        {ticks.map((tick) => (
          <Stack
            key={tick}
            style={{
              position: 'absolute',
              right: 0,
              top: getY(tick) - (AXIS_LABEL_HEIGHT * fontScale) / 2,
            }}
          >
            <Caption>{tick}</Caption>
          </Stack>
        ))}
      </Stack>
      <Row justify="space-between" style={{ width: plotWidth }}>
        {xLabels.map((text, index) => (
          <Caption key={index}>{text}</Caption>
        ))}
      </Row>
    </Stack>
  );
}

export function ColumnChart(props: ColumnChartProps) {
  return (
    <LimitedFontScale>
      <ColumnPlot {...props} />
    </LimitedFontScale>
  );
}
