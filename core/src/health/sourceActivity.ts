import { sortItems } from '../collections/lists';
import type { Metric } from '../records/schemas/metric';
import { getMetricKind } from '../recovery/metricKinds';
import type { Session } from '../training/workoutRecords';
import {
  getOriginSource,
  type HealthDataKind,
  type HealthSample,
  type HealthSource,
  isHealthSource,
} from './healthSamples';

/** The time of the latest data of one kind from one source. */
export interface SourceActivity {
  source: HealthSource;
  kind: HealthDataKind;
  timeMs: number;
}

/** Keeps the latest entry for each source and kind. */
export function mergeSourceActivity(activity: readonly SourceActivity[]): SourceActivity[] {
  const sortedActivity = sortItems(activity, (entry) => entry.timeMs);
  return [...new Map(sortedActivity.map((entry) => [`${entry.source} ${entry.kind}`, entry])).values()];
}

/** Samples also show a second device whose sleep or workout was merged into another source's record. */
export function listSampleActivity(kind: HealthDataKind, samples: readonly HealthSample[]): SourceActivity[] {
  return mergeSourceActivity(
    samples.map(({ origin, endMs }) => ({ source: getOriginSource(origin), kind, timeMs: endMs })),
  );
}

/** Records also show what the member's other phones imported. */
export function listRecordActivity(metrics: readonly Metric[], sessions: readonly Session[]): SourceActivity[] {
  const entries = [
    ...metrics.map(({ source, type, at }) => ({ source, kind: getMetricKind(type), at })),
    ...sessions.map(({ source, startedAt, endedAt }) => ({
      source,
      kind: 'workouts' as const,
      at: endedAt ?? startedAt,
    })),
  ];
  return mergeSourceActivity(
    entries.flatMap(({ source, kind, at }) =>
      isHealthSource(source) && kind !== 'mood' ? [{ source, kind, timeMs: Date.parse(at) }] : [],
    ),
  );
}
