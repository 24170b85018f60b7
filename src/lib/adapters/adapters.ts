import type { ComponentType } from 'react';

import type { HttpTransport } from '@/lib/api/http';
import type { Credentials } from '@/lib/auth/session';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

import type { Billing } from './billing';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileStore } from './fileStore';
import type { HealthStore } from './healthStore';
import type { LocationTracker } from './locationTracker';
import type { Push } from './push';
import type { TokenStore } from './tokenStore';

export interface WelcomeAccessoryProps {
  apiUrl: string;
  onSignIn: (credentials: Credentials) => Promise<void>;
}

/** Everything that an entry point passes to the app. */
export interface Adapters {
  apiUrl: string;
  transport: HttpTransport;
  keyValueStorage: KeyValueStorage;
  tokenStore: TokenStore;
  fileStore: FileStore;
  billing: Billing;
  push: Push;
  healthStore: HealthStore;
  locationTracker: LocationTracker;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** An additional way to sign in, shown on the welcome screen. */
  WelcomeAccessory?: ComponentType<WelcomeAccessoryProps>;
}
