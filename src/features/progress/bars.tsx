import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { ColorToken } from '../../ui/colors';
import { useTheme } from '../../ui/theme';

/** The empty band that the library draws above its plot. */
const LIBRARY_TOP_MARGIN = 10;

export interface Bar {
  value: number;
  color: ColorToken;
}

interface BarsProps {
  bars: Bar[];
  maxValue: number;
  /** The size of the plot. Each bar is centred in an equal share of `width`. */
  width: number;
  height: number;
  barWidth: number;
}

/** The only user of react-native-gifted-charts: bars alone, filling exactly `width` × `height`. */
export function Bars({ bars, maxValue, width, height, barWidth }: BarsProps) {
  const { colors } = useTheme();
  const spacing = width / bars.length - barWidth;
  // The library fails on data that is all zero.
  const hasValues = bars.some(({ value }) => value > 0);
  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      {hasValues && (
        <View style={{ position: 'absolute', top: -LIBRARY_TOP_MARGIN, left: spacing / 2 }}>
          <BarChart
            data={bars.map(({ value, color }) => ({ value, frontColor: colors[color] }))}
            maxValue={maxValue}
            width={width}
            height={height}
            barWidth={barWidth}
            barBorderRadius={barWidth / 2}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            yAxisExtraHeight={LIBRARY_TOP_MARGIN}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        </View>
      )}
    </View>
  );
}
