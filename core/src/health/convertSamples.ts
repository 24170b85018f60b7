import { groupItems, sortItems } from '../collections/lists';
import { DAY_MS, getLocalDate, HOUR_MS, type LocalDate, MINUTE_MS } from '../dates/localDate';
import { computeMedian, sumValues } from '../math/statistics';
import type { CardioActivity } from '../plan/goalOptions';
import { deriveRecordId } from '../records/deriveRecordId';
import { createMetric, type UnsavedMetric } from '../recovery/createMetric';
import { listValues } from '../recovery/dailyValues';
import { METRIC_RANGES } from '../recovery/metricOptions';
import { computeUnionMinutes } from '../recovery/timeIntervals';
import { CARDIO_ACTIVITY_LABELS } from '../training/cardio/cardioOptions';
import { DISTANCE_METERS_RANGE, DURATION_SECONDS_RANGE } from '../training/setRanges';
import { createSession, type Session } from '../training/workoutRecords';
import { isInRange } from '../units/ranges';
import {
  getOriginSource,
  type HealthActivity,
  type HealthSample,
  type MetricSample,
  type WorkoutSample,
} from './healthSamples';
import { isSameWorkout } from './workoutOverlap';

/** A longer time awake ends a sleep. */
const MAX_SLEEP_GAP_MS = 3 * HOUR_MS;
/** A longer time without flow ends a period. */
export const MAX_FLOW_GAP_DAYS = 7;
/** A continuous monitor writes a sample every few minutes; the first of each interval is kept. */
const GLUCOSE_INTERVAL_MS = 30 * MINUTE_MS;

const ACTIVITY_TITLES: Record<HealthActivity, string> = {
  ...CARDIO_ACTIVITY_LABELS,
  strength: 'Strength training',
  hike: 'Hike',
  swim: 'Swim',
  row: 'Row',
  elliptical: 'Elliptical',
  hiit: 'Intervals',
  yoga: 'Yoga',
  other: 'Workout',
};
const CARDIO_ACTIVITIES: Partial<Record<HealthActivity, CardioActivity>> = {
  run: 'run',
  ride: 'ride',
  walk: 'walk',
  hike: 'walk',
};

/** A record with the store samples that it was computed from. Its id depends on content only, so every phone derives the same one. */
export type ImportedRow = { sampleIds: string[] } & (
  { entity: 'metrics'; record: UnsavedMetric } | { entity: 'workout-sessions'; record: Session }
);

function getDateAt(timeMs: number): LocalDate {
  return getLocalDate(new Date(timeMs));
}

function getEndMs(samples: readonly HealthSample[]): number {
  return Math.max(...samples.map((sample) => sample.endMs));
}

/** A daily resting heart rate can span midnight to midnight, so neither end reliably gives its date. */
function getMidpointMs({ startMs, endMs }: HealthSample): number {
  return Math.round((startMs + endMs) / 2);
}

function listSampleIds(samples: readonly HealthSample[]): string[] {
  return [...new Set(samples.map((sample) => sample.id))].sort();
}

/** Splits `samples`, which are in start order, wherever none covers a stretch longer than `maxGapMs`. */
function splitAtGaps(samples: readonly MetricSample[], maxGapMs: number): MetricSample[][] {
  const groups: MetricSample[][] = [];
  for (const sample of samples) {
    const group = groups.at(-1);
    if (group && sample.startMs - getEndMs(group) <= maxGapMs) group.push(sample);
    else groups.push([sample]);
  }
  return groups;
}

function findLongestGroup(groups: Iterable<MetricSample[]>): MetricSample[] {
  return sortItems(groups, computeUnionMinutes, 'descending')[0] ?? [];
}

interface Reading {
  /** Gives the record's type, source and HRV method. */
  sample: MetricSample | undefined;
  key: string;
  value: number | null;
  timeMs: number;
}

/** Returns no row for a value that the server would reject. */
function createMetricRows(samples: readonly MetricSample[], { sample, key, value, timeMs }: Reading): ImportedRow[] {
  if (!sample || value === null || !isInRange(value, METRIC_RANGES[sample.type])) return [];
  const record = createMetric({
    id: deriveRecordId('health', sample.type, key),
    type: sample.type,
    value,
    at: new Date(timeMs).toISOString(),
    localDate: getDateAt(timeMs),
    source: getOriginSource(sample.origin),
    hrvMethod: sample.hrvMethod,
  });
  return [{ entity: 'metrics', record, sampleIds: listSampleIds(samples) }];
}

/** One row a wake date: the union over all devices, credited to the one that recorded the most. */
function convertSleep(samples: readonly MetricSample[]): ImportedRow[] {
  const sleepsByWakeDate = groupItems(splitAtGaps(samples, MAX_SLEEP_GAP_MS), (sleep) => getDateAt(getEndMs(sleep)));
  return [...sleepsByWakeDate].flatMap(([wakeDate, sleeps]) => {
    const daySamples = sleeps.flat();
    return createMetricRows(daySamples, {
      sample: findLongestGroup(groupItems(daySamples, (sample) => sample.origin).values())[0],
      key: wakeDate,
      value: Math.round(computeUnionMinutes(daySamples)),
      timeMs: getEndMs(findLongestGroup(sleeps)),
    });
  });
}

function convertPeriods(samples: readonly MetricSample[]): ImportedRow[] {
  return splitAtGaps(samples, MAX_FLOW_GAP_DAYS * DAY_MS).flatMap((period) => {
    const timeMs = Math.min(...period.map((sample) => sample.startMs));
    return createMetricRows(period, { sample: period[0], key: getDateAt(timeMs), value: 1, timeMs });
  });
}

/** One row a source and day: the median. Some devices write an HRV sample every five minutes of sleep. */
function convertToDailyMedians(samples: readonly MetricSample[]): ImportedRow[] {
  const groups = groupItems(samples, (sample) =>
    [getOriginSource(sample.origin), sample.hrvMethod, getDateAt(getMidpointMs(sample))].join(),
  );
  return [...groups].flatMap(([key, group]) =>
    createMetricRows(group, {
      sample: group[0],
      key,
      value: computeMedian(listValues(group)),
      timeMs: Math.max(...group.map(getMidpointMs)),
    }),
  );
}

/** One row a source and instant. Simultaneous amounts of water add up. */
function convertReadings(samples: readonly MetricSample[]): ImportedRow[] {
  const groups = groupItems(samples, ({ type, origin, startMs }) =>
    [getOriginSource(origin), type === 'glucose' ? Math.floor(startMs / GLUCOSE_INTERVAL_MS) : startMs].join(),
  );
  return [...groups].flatMap(([key, group]) => {
    const [sample] = group;
    if (!sample) return [];
    const keptSamples = sample.type === 'water_ml' ? group : [sample];
    return createMetricRows(keptSamples, {
      sample,
      key,
      value: sumValues(listValues(keptSamples)),
      timeMs: sample.startMs,
    });
  });
}

function createImportedSession({
  origin,
  activity,
  startMs,
  endMs,
  durationSeconds,
  distanceMeters,
}: WorkoutSample): Session {
  const source = getOriginSource(origin);
  return createSession({
    id: deriveRecordId('health', 'workout', source, activity, startMs),
    kind: activity === 'strength' ? 'strength' : 'cardio',
    title: ACTIVITY_TITLES[activity],
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    localDate: getDateAt(startMs),
    source,
    cardioActivity: CARDIO_ACTIVITIES[activity] ?? null,
    durationSeconds: Math.round(durationSeconds),
    distanceMeters: distanceMeters && isInRange(distanceMeters, DISTANCE_METERS_RANGE) ? distanceMeters : null,
  });
}

/** Of several recordings of one workout, the row is the earliest that has a distance. */
function convertWorkouts(samples: readonly WorkoutSample[]): ImportedRow[] {
  const rows: { record: Session; sampleIds: string[] }[] = [];
  for (const sample of sortItems(samples, ({ distanceMeters }) => (distanceMeters ? 0 : 1))) {
    if (!isInRange(sample.durationSeconds, DURATION_SECONDS_RANGE)) continue;
    const record = createImportedSession(sample);
    const sameRow = rows.find((row) => isSameWorkout(row.record, record));
    if (sameRow) sameRow.sampleIds.push(sample.id);
    else rows.push({ record, sampleIds: [sample.id] });
  }
  return rows.map((row) => ({ entity: 'workout-sessions', ...row }));
}

/** Dates are in the runtime's time zone. The result does not depend on the order of `samples`. */
export function convertSamples(samples: readonly HealthSample[]): ImportedRow[] {
  const sortedSamples = sortItems(
    sortItems(samples, (sample) => sample.origin),
    (sample) => sample.startMs,
  );
  const samplesByType = groupItems(
    sortedSamples.filter((sample) => sample.type !== 'workout'),
    (sample) => sample.type,
  );
  const metricRows = [...samplesByType].flatMap(([type, typeSamples]) => {
    if (type === 'sleep_min') return convertSleep(typeSamples);
    if (type === 'cycle_day') return convertPeriods(typeSamples);
    return type === 'hrv' || type === 'rhr' ? convertToDailyMedians(typeSamples) : convertReadings(typeSamples);
  });
  return [...metricRows, ...convertWorkouts(sortedSamples.filter((sample) => sample.type === 'workout'))];
}
