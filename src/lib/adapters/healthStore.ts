import type { HealthChanges, HealthDataKind, HealthSample } from '@core/health/healthSamples';

/** `needs_install` means that the store's own app is missing or outdated. */
export type HealthAvailability = 'available' | 'needs_install' | 'unavailable';

/** Read-only access to the phone's health store. */
export interface HealthStore {
  /** "Apple Health" or "Health Connect". */
  displayName: string;
  getAvailability: () => Promise<HealthAvailability>;
  /** Shows the system's permission sheet. */
  requestAccess: () => Promise<void>;
  /** The kinds that may be read. HealthKit hides a refusal: a refused kind is listed, and reads as empty. */
  listReadableKinds: () => Promise<HealthDataKind[]>;
  /** Reads every page of changes after `cursor`. A null cursor starts tracking; `since` then bounds the work. */
  readChanges: (kind: HealthDataKind, cursor: string | null, since: Date) => Promise<HealthChanges>;
  /** Reads every page of samples from `since` on. */
  readSamples: (kind: HealthDataKind, since: Date) => Promise<HealthSample[]>;
  /** Opens the place where the member manages access, or installs the store. */
  openSettings: () => Promise<void>;
}
