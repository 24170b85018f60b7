import type { LocationFix } from '@core/training/cardio/gpsTrack';

/** `unavailable` means that location services are off, or that only an approximate location was granted. */
export type TrackingResult = 'started' | 'refused' | 'unavailable';

export interface LocationTracker {
  /** True once the member has refused location. It never prompts. */
  isRefused: () => Promise<boolean>;
  /** Asks for permission, then records until `discardTrack`, also with the screen locked. A repeated call keeps the fixes. */
  startTracking: () => Promise<TrackingResult>;
  /** Returns the recorded fixes, unfiltered and in no particular order. They survive an app restart. */
  readFixes: () => Promise<LocationFix[]>;
  /** Calls `onFixes` with each new batch, and returns the function that unsubscribes. */
  subscribeToFixes: (onFixes: (fixes: LocationFix[]) => void) => () => void;
  /** Stops any tracking and removes the recorded fixes. */
  discardTrack: () => Promise<void>;
}
