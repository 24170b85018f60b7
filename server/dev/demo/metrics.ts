import { getLocalInstant, getWeekdayIndex, type LocalDate, type TimeOfDay } from '@core/dates/localDate';
import { clampValue, roundToDecimals } from '@core/math/rounding';
import { deriveRecordId } from '@core/records/deriveRecordId';
import type { RecordChange } from '@core/records/entities';
import { createMetric, createMetricChange } from '@core/recovery/createMetric';
import type { MetricSource, MetricType } from '@core/recovery/metricOptions';

import { DEMO_START_WEIGHT_KG, type DemoContext, getSeededFraction } from './demoContext';

const WEEKLY_LOSS_KG = 0.4;
const WAKE_TIME = '06:50';
const WATER_TIMES = ['08:10', '11:00', '13:20', '16:30', '19:40'];

interface DemoReading {
  type: MetricType;
  value: number;
  time: TimeOfDay;
  source?: MetricSource;
}

/** Returns a reproducible number from −1 to 1, most often near 0. */
function getNoise(name: string, daysAgo: number): number {
  return getSeededFraction(name, daysAgo, 0) + getSeededFraction(name, daysAgo, 1) - 1;
}

/** Like `getNoise`, but correlated with the two days before. */
function getPersistentNoise(name: string, daysAgo: number): number {
  return 0.5 * getNoise(name, daysAgo) + 0.3 * getNoise(name, daysAgo + 1) + 0.2 * getNoise(name, daysAgo + 2);
}

/** Sleep, HRV, resting heart rate and mood move together, with one recovery level a day. */
function listRecoveryReadings(daysAgo: number): DemoReading[] {
  const level = 0.35 * Math.cos(daysAgo * 0.7) + 0.3 * getNoise('recovery', daysAgo);
  const vary = (type: MetricType, mean: number, amplitude: number): number =>
    Math.round(mean + amplitude * (level + 0.4 * getNoise(type, daysAgo)));
  return [
    { type: 'sleep_min', value: vary('sleep_min', 440, 80), time: WAKE_TIME, source: 'oura' },
    { type: 'hrv', value: vary('hrv', 61, 5), time: WAKE_TIME, source: 'health' },
    { type: 'rhr', value: vary('rhr', 55, -2), time: WAKE_TIME, source: 'health' },
    { type: 'mood', value: clampValue(vary('mood', 3.8, 2), 1, 5), time: '09:15' },
  ];
}

function listWaterReadings(daysAgo: number): DemoReading[] {
  return WATER_TIMES.map((time) => ({
    type: 'water_ml',
    value: getSeededFraction('water', daysAgo, time) < 0.7 ? 500 : 250,
    time,
  }));
}

function listWeeklyReadings(date: LocalDate, daysAgo: number): DemoReading[] {
  if (getWeekdayIndex(date) % 3 !== 2) return [];
  const pressureNoise = getNoise('pressure', daysAgo);
  return [
    { type: 'bp_sys', value: Math.round(121 + 9 * pressureNoise), time: '07:20' },
    { type: 'bp_dia', value: Math.round(77 + 6 * pressureNoise), time: '07:20' },
    { type: 'glucose', value: roundToDecimals(5.1 + 0.5 * getNoise('glucose', daysAgo), 1), time: '07:25' },
  ];
}

export function createMetricHistory({ dates, goal, now }: DemoContext): RecordChange[] {
  return dates.flatMap((date, dayIndex) => {
    const daysAgo = dates.length - 1 - dayIndex;
    const trendKg = Math.max(goal.targetWeightKg ?? 0, DEMO_START_WEIGHT_KG - (WEEKLY_LOSS_KG * dayIndex) / 7);
    const weightKg =
      dayIndex === 0 ? trendKg : roundToDecimals(trendKg + 1.3 * getPersistentNoise('weight', daysAgo), 1);
    const isWeighed = dayIndex === 0 || daysAgo === 0 || getSeededFraction('weighed', daysAgo) < 0.88;
    const weightReadings: DemoReading[] = isWeighed ? [{ type: 'weight', value: weightKg, time: WAKE_TIME }] : [];
    const readings = [
      ...weightReadings,
      ...listRecoveryReadings(daysAgo),
      ...listWaterReadings(daysAgo),
      ...listWeeklyReadings(date, daysAgo),
    ];

    return readings.flatMap(({ time, ...reading }) => {
      const instant = getLocalInstant(date, time);
      // The readings taken on waking move to `now` when it is earlier, so that today always has a readiness score.
      if (instant > now && time !== WAKE_TIME) return [];
      const id = deriveRecordId('demo-metric', reading.type, date, time);
      const at = (instant > now ? now : instant).toISOString();
      const hrvMethod = reading.type === 'hrv' ? 'sdnn' : null;
      return createMetricChange(createMetric({ ...reading, id, at, localDate: date, hrvMethod }));
    });
  });
}
