import { sortItems } from '../collections/lists';
import { MINUTE_MS } from '../dates/localDate';

/** Both ends are in milliseconds since the epoch. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Returns the length of the union of `intervals`: time that several of them cover counts once. */
export function computeUnionMinutes(intervals: readonly TimeInterval[]): number {
  let totalMs = 0;
  let coveredUntilMs = -Infinity;
  for (const { startMs, endMs } of sortItems(intervals, (interval) => interval.startMs)) {
    totalMs += Math.max(0, endMs - Math.max(startMs, coveredUntilMs));
    coveredUntilMs = Math.max(coveredUntilMs, endMs);
  }
  return totalMs / MINUTE_MS;
}
