import { Platform } from 'react-native';

import type { HealthStore } from '../../healthStore';
import { createHealthConnectStore } from './healthConnectStore';
import { createHealthKitStore } from './healthKitStore';

/** Each library can be imported on the other platform; only calls into it fail there. */
export function createNativeHealthStore(): HealthStore {
  return Platform.OS === 'ios' ? createHealthKitStore() : createHealthConnectStore();
}
