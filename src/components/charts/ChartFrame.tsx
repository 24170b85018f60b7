import { formatNumber } from '@core/units/formatNumber';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { Column } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/themeContext';

import { type ChartSelection, type PlotSize, VALUE_AXIS_WIDTH, type ValueTick } from './chartLayout';
import { ChartScrubber } from './ChartScrubber';

const AXIS_LABEL_HEIGHT = 16;

interface ChartFrameProps extends PropsWithChildren {
  /** Replaces the picture for screen readers. */
  summary: string;
  size: PlotSize;
  onPlotWidthChange: (width: number) => void;
  /** Empty when there is nothing to plot. */
  ticks: readonly ValueTick[];
  formatTick?: (value: number) => string;
  bottomAxis: ReactNode;
  findSelection: (x: number) => ChartSelection | null;
}

export function AxisLabel({ text, style }: { text: string; style?: StyleProp<TextStyle> }): ReactElement {
  return (
    <Text variant="badge" color="textTertiary" allowFontScaling={false} numberOfLines={1} style={[styles.label, style]}>
      {text}
    </Text>
  );
}

/** The grid, axes, scrubbing and summary that every chart shares. `children` are the SVG shapes of the plot. */
export function ChartFrame({
  summary,
  size,
  onPlotWidthChange,
  ticks,
  formatTick = (value) => formatNumber(value, 2),
  bottomAxis,
  findSelection,
  children,
}: ChartFrameProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      accessible
      role="img"
      aria-label={summary}
      gap={4}
      onLayout={(event) => onPlotWidthChange(Math.max(0, event.nativeEvent.layout.width - VALUE_AXIS_WIDTH))}
    >
      <Column justify="center" style={{ height: size.height }}>
        <Svg {...size} style={styles.plot}>
          {ticks.map(({ value, y }) => (
            <Line key={value} x2={size.width} y1={y} y2={y} stroke={colors.border} strokeDasharray={[3, 4]} />
          ))}
          {children}
        </Svg>
        {ticks.map(({ value, y }) => (
          <AxisLabel key={value} text={formatTick(value)} style={[styles.tick, { top: y - AXIS_LABEL_HEIGHT / 2 }]} />
        ))}
        {ticks.length === 0 ? (
          <Text variant="caption" color="textTertiary" align="center">
            Nothing logged in this period
          </Text>
        ) : (
          <ChartScrubber size={size} findSelection={findSelection} />
        )}
      </Column>
      <View style={styles.bottomAxis}>{bottomAxis}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute' },
  label: { fontSize: 11, lineHeight: AXIS_LABEL_HEIGHT },
  tick: { position: 'absolute', right: 0, width: VALUE_AXIS_WIDTH, textAlign: 'right' },
  bottomAxis: { height: AXIS_LABEL_HEIGHT, marginRight: VALUE_AXIS_WIDTH },
});
