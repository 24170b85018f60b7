import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

import { createNativeLocationTracker } from '@/lib/adapters/native/nativeLocationTracker';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0]!;
const location = jest.mocked(Location);
const tracker = createNativeLocationTracker();
const GRANTED = {
  granted: true,
  status: Location.PermissionStatus.GRANTED,
  canAskAgain: true,
  expires: 'never',
} as const;

function deliverLocation(timestamp: number) {
  const locations = [{ timestamp, coords: { latitude: 50, longitude: 8, accuracy: 5 } }];
  return runTask({ data: { locations }, error: null, executionInfo: { taskName, eventId: String(timestamp) } });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.hasServicesEnabledAsync.mockResolvedValue(true);
});

it('starts updates that continue with the screen locked', async () => {
  expect(await tracker.startTracking()).toBe('started');
  expect(location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      foregroundService: expect.any(Object),
      showsBackgroundLocationIndicator: true,
      pausesUpdatesAutomatically: false,
    }),
  );
});

it.each([
  ['a refusal', { granted: false }, 'refused'],
  ['approximate location on Android', { android: { accuracy: 'coarse' } }, 'unavailable'],
  ['approximate location on iOS', { ios: { scope: 'whenInUse', accuracy: 'reduced' } }, 'unavailable'],
] as const)('does not start after %s', async (_, response, expectedResult) => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...response });
  expect(await tracker.startTracking()).toBe(expectedResult);
  expect(location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('keeps the fixes of overlapping task runs for a later launch', async () => {
  await Promise.all([deliverLocation(1000), deliverLocation(2000)]);
  expect((await createNativeLocationTracker().readFixes()).map((fix) => fix.timestampMs)).toEqual([1000, 2000]);
});

it('reports fixes until the listener unsubscribes', async () => {
  const onFixes = jest.fn();
  const unsubscribe = tracker.subscribeToFixes(onFixes);
  await deliverLocation(1000);
  unsubscribe();
  await deliverLocation(2000);
  expect(onFixes.mock.calls).toEqual([[[{ latitude: 50, longitude: 8, accuracyMeters: 5, timestampMs: 1000 }]]]);
});

it('stops the updates and removes the fixes on discard', async () => {
  jest.mocked(isTaskRegisteredAsync).mockResolvedValue(true);
  await deliverLocation(1000);
  await tracker.discardTrack();
  expect(location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  expect(await tracker.readFixes()).toEqual([]);
});
