import type { LocationFix } from '@core/training/cardio/gpsTrack';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

import { createDeviceStorage } from '@/storage/jsonStorage';

import type { LocationTracker, TrackingResult } from '../locationTracker';

const TASK_NAME = 'workout-location';
const FIX_KEY_PREFIX = 'location-fixes/';

/** The foreground service and the status bar indicator keep updates coming with only while-in-use permission. */
const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Fitness,
  timeInterval: 2000,
  distanceInterval: 5,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Workout in progress',
    notificationBody: 'Quotient is recording your route.',
  },
};

const storage = createDeviceStorage(AsyncStorage);
const listeners = new Set<(fixes: LocationFix[]) => void>();

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyMeters: coords.accuracy,
    timestampMs: timestamp,
  };
}

// The system can run the task without mounting the app, so it is defined at module scope.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  const fixes = error ? [] : data.locations.map(convertLocation);
  const lastFix = fixes.at(-1);
  if (!lastFix) return;
  // Each batch has its own key, so overlapping runs of the task cannot overwrite each other.
  await storage.writeValues([[FIX_KEY_PREFIX + lastFix.timestampMs, fixes]]);
  for (const listener of listeners) listener(fixes);
});

async function startTracking(): Promise<TrackingResult> {
  const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return 'refused';
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  if (isApproximate || !(await Location.hasServicesEnabledAsync())) return 'unavailable';
  try {
    await Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS);
    return 'started';
  } catch {
    // Android refuses to start the service once the app has left the foreground.
    return 'unavailable';
  }
}

export function createNativeLocationTracker(): LocationTracker {
  return {
    startTracking,
    isRefused: async () => (await Location.getForegroundPermissionsAsync()).status === Location.PermissionStatus.DENIED,
    async readFixes() {
      const batches = await storage.readValues<LocationFix[]>(await storage.listKeys(FIX_KEY_PREFIX));
      return [...batches.values()].flat();
    },
    subscribeToFixes(onFixes) {
      listeners.add(onFixes);
      return () => listeners.delete(onFixes);
    },
    async discardTrack() {
      if (await isTaskRegisteredAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
      await storage.removeValues(await storage.listKeys(FIX_KEY_PREFIX));
    },
  };
}
