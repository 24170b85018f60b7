import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs the memoized `effect` on mount, whenever it changes, and each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => unknown): void {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') effect();
    });
    return () => subscription.remove();
  }, [effect]);
}
