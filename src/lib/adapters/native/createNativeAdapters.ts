import AsyncStorage from '@react-native-async-storage/async-storage';

import { sendWithFetch } from '@/lib/api/http';

import type { Adapters } from '../adapters';
import { createNativeHealthStore } from './health/nativeHealthStore';
import { createNativeBilling } from './nativeBilling';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNativeFileStore } from './nativeFileStore';
import { createNativeLocationTracker } from './nativeLocationTracker';
import { createNativePush } from './nativePush';
import { createNativeTokenStore } from './nativeTokenStore';

export function createNativeAdapters(): Adapters {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    transport: sendWithFetch,
    keyValueStorage: AsyncStorage,
    tokenStore: createNativeTokenStore(),
    fileStore: createNativeFileStore(),
    billing: createNativeBilling(),
    push: createNativePush(),
    healthStore: createNativeHealthStore(),
    locationTracker: createNativeLocationTracker(),
    DateTimePicker: NativeDateTimePicker,
  };
}
