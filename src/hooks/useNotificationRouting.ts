import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from './useAdapters';

/** Opens the route of each tapped notification. */
export function useNotificationRouting(): void {
  const { push } = useAdapters();
  useEffect(() => push.subscribeToTaps((route) => router.navigate(route)), [push]);
}
