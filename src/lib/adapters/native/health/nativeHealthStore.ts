import { Platform } from 'react-native';

import type { HealthStore } from '../../healthStore';

export function createNativeHealthStore(): HealthStore {
  return { displayName: Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect' };
}
