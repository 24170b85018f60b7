import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Adapters } from '@/lib/adapters/adapters';
import { NativeDateTimePicker } from '@/lib/adapters/native/NativeDateTimePicker';
import { createNativeFileStore } from '@/lib/adapters/native/nativeFileStore';
import { createNativeTokenStore } from '@/lib/adapters/native/nativeTokenStore';
import { sendWithFetch } from '@/lib/api/http';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserFileStore } from './browser/browserFileStore';
import { browserKeyValueStorage, browserTokenStore } from './browser/browserStorage';
import { DemoSignInButton } from './DemoSignInButton';
import { readDevSetting } from './devSettings';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeHealthStore } from './fakes/fakeHealthStore';
import { createFakeLocationTracker } from './fakes/fakeLocationTracker';
import { createFakePush } from './fakes/fakePush';

const API_PORT = 4000;

function getApiUrl(): string {
  const bundleHost = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return readDevSetting('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:${API_PORT}`;
}

function createPlatformAdapters(): Pick<Adapters, 'keyValueStorage' | 'tokenStore' | 'fileStore' | 'DateTimePicker'> {
  return Platform.OS === 'web'
    ? {
        keyValueStorage: browserKeyValueStorage,
        tokenStore: browserTokenStore,
        fileStore: browserFileStore,
        DateTimePicker: BrowserDateTimePicker,
      }
    : {
        keyValueStorage: AsyncStorage,
        tokenStore: createNativeTokenStore(),
        fileStore: createNativeFileStore(),
        DateTimePicker: NativeDateTimePicker,
      };
}

export function createDevAdapters(): Adapters {
  return {
    ...createPlatformAdapters(),
    apiUrl: getApiUrl(),
    transport: sendWithFetch,
    billing: createFakeBilling(),
    push: createFakePush(),
    healthStore: createFakeHealthStore(),
    locationTracker: createFakeLocationTracker(),
    WelcomeAccessory: DemoSignInButton,
  };
}
