import type { LocationFix } from '@core/training/cardio/gpsTrack';

import type { LocationTracker } from '@/lib/adapters/locationTracker';

import { readDevSetting, writeDevSetting } from '../devSettings';

const FIX_INTERVAL_MS = 2000;
const FIXES_PER_LAP = 450;
const INACCURATE_FIX_INTERVAL = 25;

/** Follows a figure of eight at about 3 m/s. Every 25th fix is inaccurate and far off the route. */
function createFix(startMs: number, index: number): LocationFix {
  const angle = (2 * Math.PI * index) / FIXES_PER_LAP;
  const isInaccurate = index % INACCURATE_FIX_INTERVAL === INACCURATE_FIX_INTERVAL - 1;
  return {
    latitude: 52.514 + 0.002 * Math.sin(2 * angle) + (isInaccurate ? 0.003 : 0),
    longitude: 13.35 + 0.0066 * Math.sin(angle),
    accuracyMeters: isInaccurate ? 120 : 5,
    timestampMs: startMs + index * FIX_INTERVAL_MS,
  };
}

/** Dev setting `locationPromptAnswer`: `denied` refuses the permission. The track follows the clock, also across a reload. */
export function createFakeLocationTracker(): LocationTracker {
  let startMs = Number(readDevSetting('trackStartMs')) || null;

  function setStartMs(value: number | null): void {
    startMs = value;
    writeDevSetting('trackStartMs', String(value ?? ''));
  }

  function listFixes(): LocationFix[] {
    const trackStartMs = startMs;
    if (trackStartMs === null) return [];
    const fixCount = Math.floor((Date.now() - trackStartMs) / FIX_INTERVAL_MS) + 1;
    return Array.from({ length: fixCount }, (_, index) => createFix(trackStartMs, index));
  }

  return {
    isRefused: async () => readDevSetting('locationPermission') === 'denied',
    async startTracking() {
      const permission = readDevSetting('locationPromptAnswer') ?? 'granted';
      writeDevSetting('locationPermission', permission);
      if (permission === 'denied') return 'refused';
      setStartMs(startMs ?? Date.now());
      return 'started';
    },
    readFixes: async () => listFixes(),
    subscribeToFixes(onFixes) {
      let deliveredCount = listFixes().length;
      const timer = setInterval(() => {
        const newFixes = listFixes().slice(deliveredCount);
        deliveredCount += newFixes.length;
        if (newFixes.length > 0) onFixes(newFixes);
      }, FIX_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    discardTrack: async () => setStartMs(null),
  };
}
