import type { HealthActivity, MetricSample, WorkoutSample } from '../../src/health/healthSamples';
import type { MetricType } from '../../src/recovery/metricOptions';

export const OURA = 'com.ouraring.oura';
export const GARMIN = 'com.garmin.android.apps.connectmobile';
const WATCH = 'com.apple.health.6F1C';

/** `start` and `end` are local times in January 2027, as "14T07:00". */
function createBaseSample(name: string, start: string, end: string, origin: string) {
  return {
    id: `${name} ${start} ${origin}`,
    origin,
    startMs: Date.parse(`2027-01-${start}`),
    endMs: Date.parse(`2027-01-${end}`),
  };
}

export function createSample(type: MetricType, value: number, time: string, origin = WATCH): MetricSample {
  return { ...createBaseSample(type, time, time, origin), type, value };
}

export function createSleepSample(start: string, end: string, origin = WATCH): MetricSample {
  return { ...createBaseSample('sleep', start, end, origin), type: 'sleep_min', value: 1 };
}

export function createWorkoutSample(
  activity: HealthActivity,
  start: string,
  end: string,
  origin = WATCH,
): WorkoutSample {
  const sample = createBaseSample(activity, start, end, origin);
  return {
    ...sample,
    type: 'workout',
    activity,
    durationSeconds: (sample.endMs - sample.startMs) / 1000,
    distanceMeters: null,
  };
}
