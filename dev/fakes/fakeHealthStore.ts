import {
  addDays,
  DAY_MS,
  getLocalDate,
  getLocalInstant,
  getWeekdayIndex,
  listDates,
  type LocalDate,
  MINUTE_MS,
} from '@core/dates/localDate';
import type { BaseSample, HealthSample } from '@core/health/healthSamples';

import type { HealthStore } from '@/lib/adapters/healthStore';
import { showToast } from '@/lib/toasts';

import { readDevSetting } from '../devSettings';
import { createMemoryHealthStore } from './memoryHealthStore';

const SAMPLE_DAY_COUNT = 30;
const OURA = 'com.ouraring.oura';
const GARMIN = 'com.garmin.connect.mobile';
const WATCH = 'com.apple.health';

function listDaySamples(date: LocalDate): HealthSample[] {
  const variation = Math.sin((Date.parse(date) / DAY_MS) * 1.7);

  function createBase(name: string, origin: string, endTime: string, minutes = 0): BaseSample {
    const endMs = getLocalInstant(date, endTime).getTime();
    return { id: `${name}-${date}`, origin, startMs: endMs - Math.round(minutes) * MINUTE_MS, endMs };
  }

  const run: HealthSample = {
    ...createBase('run', GARMIN, '07:45', 30),
    type: 'workout',
    activity: 'run',
    durationSeconds: 1800,
    distanceMeters: 5200,
  };
  return [
    { ...createBase('sleep', OURA, '06:45', 440 + 35 * variation), type: 'sleep_min', value: 1 },
    { ...createBase('hrv', WATCH, '06:45'), type: 'hrv', value: Math.round(60 + 7 * variation), hrvMethod: 'sdnn' },
    { ...createBase('rhr', WATCH, '06:45'), type: 'rhr', value: Math.round(55 - 2 * variation) },
    ...(getWeekdayIndex(date) === 6 ? [run] : []),
  ];
}

function listSamples(): HealthSample[] {
  const samplesJson = readDevSetting('healthSamples');
  if (samplesJson) return JSON.parse(samplesJson);
  const today = getLocalDate(new Date());
  return listDates(addDays(today, -SAMPLE_DAY_COUNT), today)
    .flatMap(listDaySamples)
    .filter((sample) => sample.endMs <= Date.now());
}

/**
 * Settings: `health` is `refused`, `failing`, `needs_install` or `unavailable`.
 * `healthSamples` is a JSON list that replaces the generated month of samples.
 */
export function createFakeHealthStore(): HealthStore {
  const store = createMemoryHealthStore(listSamples);
  return {
    ...store,
    async getAvailability() {
      const state = readDevSetting('health');
      return state === 'needs_install' || state === 'unavailable' ? state : 'available';
    },
    listReadableKinds: async () => (readDevSetting('health') === 'refused' ? [] : store.listReadableKinds()),
    async readChanges(kind, cursor, since) {
      if (readDevSetting('health') === 'failing') throw new Error('The fake health store is set to fail');
      return store.readChanges(kind, cursor, since);
    },
    openSettings: async () => showToast({ message: 'The sample health store has no settings to open.' }),
  };
}
