import { sumValues } from '../../math/statistics';

/** A span between pauses, in epoch milliseconds. `endMs` is null while it runs. */
export interface ActivePeriod {
  startMs: number;
  endMs: number | null;
}

export function isPaused(periods: readonly ActivePeriod[]): boolean {
  return periods.at(-1)?.endMs !== null;
}

export function togglePause(periods: readonly ActivePeriod[], nowMs: number): ActivePeriod[] {
  return isPaused(periods)
    ? [...periods, { startMs: nowMs, endMs: null }]
    : periods.map(({ startMs, endMs }) => ({ startMs, endMs: endMs ?? nowMs }));
}

/** Returns the unpaused time up to `instantMs`. */
export function getActiveSeconds(periods: readonly ActivePeriod[], instantMs: number): number {
  return (
    sumValues(periods.map(({ startMs, endMs }) => Math.max(0, Math.min(endMs ?? instantMs, instantMs) - startMs))) /
    1000
  );
}
