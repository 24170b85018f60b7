export interface LocationTracker {
  /** Stops any tracking and removes the recorded fixes. */
  discardTrack: () => Promise<void>;
}
