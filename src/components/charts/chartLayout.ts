import type { ColorName } from '@/theme/tokens';

/** The width of the value axis, to the right of the plot. */
export const VALUE_AXIS_WIDTH = 40;
export const VALUE_TICK_COUNT = 3;
/** Keeps markers and the top axis label inside the plot. */
export const PLOT_INSET = 8;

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
