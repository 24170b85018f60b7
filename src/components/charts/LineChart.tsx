import { formatDate } from '@core/dates/formatDate';
import { addDays, countDaysBetween, type LocalDate } from '@core/dates/localDate';
import type { NumberRange } from '@core/units/ranges';
import { type ReactElement, useId, useState } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { Column, Row } from '@/components/ui/layout/Flex';
import { useToday } from '@/hooks/useNow';
import { useTheme } from '@/theme/themeContext';

import { AxisLabel, ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import {
  computeLineLayout,
  findLineSelection,
  getCoordinates,
  type LineSeries,
  type PlottedSeries,
  summarizeSeries,
} from './lineLayout';

/** Longer ranges label months in place of days. */
const MAX_DAY_LABEL_SPAN_DAYS = 300;
const MAX_LARGE_DOT_COUNT = 100;

interface LineChartProps {
  /** Names the chart in its text summary. */
  label: string;
  series: readonly LineSeries[];
  from: LocalDate;
  to: LocalDate;
  /** Formats a value with its unit, for scrubbing and the summary. */
  formatValue: (value: number) => string;
  formatTick?: (value: number) => string;
  /** Fixes the value axis, which otherwise fits the data. */
  valueRange?: NumberRange;
  height?: number;
  /** By default, a chart with several series has a legend. */
  hasLegend?: boolean;
}

function SeriesShape({ series, hasArea }: { series: PlottedSeries; hasArea: boolean }): ReactElement | null {
  const { colors } = useTheme();
  const gradientId = useId();
  const color = colors[series.color];
  const lastPoint = series.points.at(-1);
  if (!lastPoint) return null;
  if (series.variant === 'dots') {
    const dotSize = series.points.length > MAX_LARGE_DOT_COUNT ? 3 : 5;
    return <Path d={series.path} stroke={color} strokeOpacity={0.42} strokeWidth={dotSize} strokeLinecap="round" />;
  }
  const [lastX, lastY] = getCoordinates(lastPoint, series);
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.2} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {hasArea && <Path d={series.areaPath} fill={`url(#${gradientId})`} />}
      <Path d={series.path} fill="none" stroke={color} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round" />
      <Circle cx={lastX} cy={lastY} r={5} fill={color} stroke={colors.surface} strokeWidth={2} />
    </G>
  );
}

/** Lines and dots over a date axis. */
export function LineChart({
  label,
  series,
  from,
  to,
  formatValue,
  formatTick,
  valueRange,
  height = 150,
  hasLegend = series.length > 1,
}: LineChartProps): ReactElement {
  const today = useToday();
  const [width, setWidth] = useState(0);
  const size = { width, height };
  const { plottedSeries, ticks } = computeLineLayout({ series, from, to, size, valueRange });
  const lineCount = series.filter((entry) => entry.variant !== 'dots').length;
  const spanDays = countDaysBetween(from, to);
  const axisDates = [...new Set([from, addDays(from, Math.round(spanDays / 2)), to])];

  function formatAxisDate(date: LocalDate): string {
    return date === today ? 'Today' : formatDate(date, spanDays > MAX_DAY_LABEL_SPAN_DAYS ? 'MMM yyyy' : 'MMM d');
  }

  return (
    <Column gap={8}>
      <ChartFrame
        summary={`${label} chart, ${formatAxisDate(from)} to ${formatAxisDate(to)}. ${summarizeSeries(plottedSeries, formatValue)}`}
        size={size}
        onPlotWidthChange={setWidth}
        ticks={ticks}
        formatTick={formatTick}
        findSelection={(x) => findLineSelection(plottedSeries, x, formatValue)}
        bottomAxis={
          <Row justify={axisDates.length > 1 ? 'space-between' : 'center'}>
            {axisDates.map((date) => (
              <AxisLabel key={date} text={formatAxisDate(date)} />
            ))}
          </Row>
        }
      >
        {plottedSeries.map((entry) => (
          <SeriesShape key={entry.label} series={entry} hasArea={lineCount === 1} />
        ))}
      </ChartFrame>
      {hasLegend && ticks.length > 0 && <ChartLegend items={series} />}
    </Column>
  );
}
