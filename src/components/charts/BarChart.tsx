import { clampValue } from '@core/math/rounding';
import { computeMean } from '@core/math/statistics';
import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Line, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/themeContext';
import type { ColorName } from '@/theme/tokens';

import { AxisLabel, ChartFrame } from './ChartFrame';
import { type ChartSelection, getTickCount, PLOT_INSET } from './chartLayout';
import { sampleEvenly } from './downsample';

const MAX_BAR_WIDTH = 40;
/** Lets a round value just above the tallest bar have its grid line. */
const HEADROOM_FACTOR = 1.08;
const MIN_BAR_HEIGHT = 2;
const LABEL_WIDTH = 60;
/** An estimate that includes the gap between labels. */
const LABEL_CHARACTER_WIDTH = 9;
const MAX_SUMMARIZED_BAR_COUNT = 14;

export interface ChartBar {
  /** Shown under the bar. */
  label: string;
  /** Names the bar while scrubbing and in the summary; `label` by default. */
  title?: string;
  /** Null draws a gray stub. */
  value: number | null;
  target?: number | null;
  /** Draws the bar in a tint. */
  isMuted?: boolean;
}

interface BarChartProps {
  /** Names the chart in its text summary. */
  label: string;
  bars: readonly ChartBar[];
  color: ColorName;
  /** Formats a value with its unit, for scrubbing and the summary. */
  formatValue: (value: number) => string;
  formatTick?: (value: number) => string;
  height?: number;
}

function describeBar({ value, target }: ChartBar, formatValue: (value: number) => string): string[] {
  return [value === null ? 'Not logged' : formatValue(value), ...(target ? [`Target ${formatValue(target)}`] : [])];
}

function summarizeBars(bars: readonly ChartBar[], formatValue: (value: number) => string): string {
  const values = bars.flatMap((bar) => bar.value ?? []);
  const mean = computeMean(values);
  if (mean === null) return 'Nothing logged';
  if (bars.length > MAX_SUMMARIZED_BAR_COUNT)
    return `Average ${formatValue(mean)}, lowest ${formatValue(Math.min(...values))}, highest ${formatValue(Math.max(...values))}`;
  return bars.map((bar) => `${bar.title ?? bar.label}: ${describeBar(bar, formatValue).join(', ')}`).join('. ');
}

/** Bars from zero, each with an optional dashed target. */
export function BarChart({ label, bars, color, formatValue, formatTick, height = 130 }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const hasValues = bars.some((bar) => bar.value !== null);
  const maxValue = Math.max(1, ...bars.flatMap((bar) => [bar.value ?? 0, bar.target ?? 0]));
  const yScale = scaleLinear([0, maxValue * HEADROOM_FACTOR], [height, PLOT_INSET]);
  const slotWidth = width / Math.max(1, bars.length);
  const barWidth = Math.min(slotWidth * 0.76, MAX_BAR_WIDTH);
  const slots = bars.map((bar, index) => ({ bar, index, x: (index + 0.5) * slotWidth }));
  const labelSpacing = LABEL_CHARACTER_WIDTH * Math.max(2, ...bars.map((bar) => bar.label.length));

  function findSelection(x: number): ChartSelection | null {
    const slot = slots[clampValue(Math.floor(x / slotWidth), 0, slots.length - 1)];
    if (!slot) return null;
    return {
      x: slot.x,
      title: slot.bar.title ?? slot.bar.label,
      lines: describeBar(slot.bar, formatValue),
      markers: [],
    };
  }

  function renderBar({ bar: { value, target, isMuted }, index, x }: (typeof slots)[number]): ReactElement {
    const barHeight = Math.max(MIN_BAR_HEIGHT, height - yScale(value ?? 0));
    return (
      <Fragment key={index}>
        <Rect
          x={x - barWidth / 2}
          y={height - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(5, barWidth / 3, barHeight / 2)}
          fill={value === null ? colors.border : colors[color]}
          fillOpacity={isMuted && value !== null ? 0.48 : 1}
        />
        {target ? (
          <Line
            x1={x - slotWidth / 2}
            x2={x + slotWidth / 2}
            y1={yScale(target)}
            y2={yScale(target)}
            stroke={colors.text}
            strokeDasharray={[4, 3]}
            strokeDashoffset={index * slotWidth}
          />
        ) : null}
      </Fragment>
    );
  }

  return (
    <ChartFrame
      summary={`${label} chart. ${summarizeBars(bars, formatValue)}.`}
      size={{ width, height }}
      onPlotWidthChange={setWidth}
      ticks={hasValues ? yScale.ticks(getTickCount(height)).map((value) => ({ value, y: yScale(value) })) : []}
      formatTick={formatTick}
      findSelection={findSelection}
      bottomAxis={sampleEvenly(slots, Math.floor(width / labelSpacing)).map(({ bar, index, x }) => (
        <AxisLabel key={index} text={bar.label} style={[styles.label, { left: x - LABEL_WIDTH / 2 }]} />
      ))}
    >
      {hasValues && slots.map(renderBar)}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center' } });
