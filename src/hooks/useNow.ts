import { getLocalDate, type LocalDate, MINUTE_MS } from '@core/dates/localDate';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CLOCK_POLL_INTERVAL_MS = 10_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the local date, and rerenders when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(new Date()));
}

/** Returns the start of the current minute, for display. An event handler reads `new Date()` itself. */
export function useCurrentMinute(): Date {
  const minuteIndex = useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MINUTE_MS));
  return useMemo(() => new Date(minuteIndex * MINUTE_MS), [minuteIndex]);
}
