import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the current second in epoch milliseconds. Timers subtract stored instants from it, so they survive suspension. */
export function useCurrentSecond(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / 1000) * 1000);
}
