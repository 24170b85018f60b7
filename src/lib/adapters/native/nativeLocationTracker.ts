import { unregisterAllTasksAsync } from 'expo-task-manager';

import type { LocationTracker } from '../locationTracker';

export function createNativeLocationTracker(): LocationTracker {
  return { discardTrack: unregisterAllTasksAsync };
}
