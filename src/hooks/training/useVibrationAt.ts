import { useEffect } from 'react';
import { Vibration } from 'react-native';

/** A timer that fires later than this was suspended with the app, and its moment has passed. */
const MAX_DELAY_MS = 2000;

/** Vibrates at `instantMs`, if the app is running then. */
export function useVibrationAt(instantMs: number | null): void {
  useEffect(() => {
    if (instantMs === null || instantMs <= Date.now()) return;
    const timer = setTimeout(() => {
      if (Date.now() - instantMs < MAX_DELAY_MS) Vibration.vibrate();
    }, instantMs - Date.now());
    return () => clearTimeout(timer);
  }, [instantMs]);
}
