export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Rounds `value` to the nearest multiple of `step`, without floating-point residue. */
export function roundToStep(value: number, step: number): number {
  return roundToDecimals(Math.round(value / step) * step, 6);
}
