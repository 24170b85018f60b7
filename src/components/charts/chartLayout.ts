import type { ColorName } from '@/theme/tokens';

/** The width of the value axis, to the right of the plot. */
export const VALUE_AXIS_WIDTH = 40;
const VALUE_TICK_SPACING = 42;
/** Keeps markers and the top axis label inside the plot. */
export const PLOT_INSET = 8;

/** A hint for d3, which picks a nearby count of round values. */
export function getTickCount(plotHeight: number): number {
  return Math.max(2, Math.round(plotHeight / VALUE_TICK_SPACING));
}

export interface PlotSize {
  width: number;
  height: number;
}

export interface ValueTick {
  value: number;
  y: number;
}

/** What the member's finger is on while scrubbing. */
export interface ChartSelection {
  x: number;
  title: string;
  lines: string[];
  markers: { y: number; color: ColorName }[];
}
