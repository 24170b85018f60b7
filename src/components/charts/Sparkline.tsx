import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { Row } from '@/components/ui/layout/Flex';
import { useTheme } from '@/theme/themeContext';
import { applyOpacity, type ColorName } from '@/theme/tokens';

const MARKER_RADIUS = 3;
/** The lowest value's share of the height. */
const MIN_BAR_SHARE = 0.45;
const MISSING_BAR_HEIGHT = 3;

interface SparklineShapeProps {
  /** Oldest first; null is a missing value. */
  values: readonly (number | null)[];
  color: ColorName;
  height: number;
}

function getExtent(values: readonly (number | null)[]): [number, number] {
  const knownValues = values.filter((value) => value !== null);
  return [Math.min(...knownValues), Math.max(...knownValues)];
}

function SparkBars({ values, color, height }: SparklineShapeProps): ReactElement {
  const { colors } = useTheme();
  const heightScale = scaleLinear(getExtent(values), [height * MIN_BAR_SHARE, height]);
  const latestIndex = values.map((value) => value !== null).lastIndexOf(true);
  return (
    <Row aria-hidden gap={4} align="flex-end" style={{ height }}>
      {values.map((value, index) => {
        const backgroundColor = applyOpacity(colors[color], index === latestIndex ? 1 : 0.4);
        const barHeight = value === null ? MISSING_BAR_HEIGHT : heightScale(value);
        return <View key={index} style={[styles.bar, { height: barHeight, backgroundColor }]} />;
      })}
    </Row>
  );
}

function SparkPath({ values, color, height }: SparklineShapeProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const xScale = scaleLinear([0, values.length - 1], [MARKER_RADIUS, width - MARKER_RADIUS]);
  const yScale = scaleLinear(getExtent(values), [height - MARKER_RADIUS, MARKER_RADIUS]);
  const points = values.flatMap((value, index): [number, number][] =>
    value === null ? [] : [[xScale(index), yScale(value)]],
  );
  const lastPoint = points.at(-1);
  return (
    <View aria-hidden style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {lastPoint && (
        <Svg width={width} height={height} style={styles.plot}>
          <Path
            d={line()(points) ?? ''}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint[0]} cy={lastPoint[1]} r={MARKER_RADIUS} fill={colors[color]} />
        </Svg>
      )}
    </View>
  );
}

interface SparklineProps extends Omit<SparklineShapeProps, 'height'> {
  variant?: 'line' | 'bars';
  height?: number;
}

/** A decorative trend without axes, scaled from its lowest to its highest value. Adjacent text gives the reading. */
export function Sparkline({ variant = 'line', height = 26, ...props }: SparklineProps): ReactElement {
  return variant === 'bars' ? <SparkBars {...props} height={height} /> : <SparkPath {...props} height={height} />;
}

const styles = StyleSheet.create({ bar: { flex: 1, borderRadius: 4 }, plot: { position: 'absolute' } });
