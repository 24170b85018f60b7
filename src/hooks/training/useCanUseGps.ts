import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAdapters } from '../useAdapters';
import { useForegroundEffect } from '../useForegroundEffect';

/** False once the member has refused location. It follows changes made in the system settings. */
export function useCanUseGps(): boolean {
  const { locationTracker } = useAdapters();
  const [isRefused, setIsRefused] = useState(false);
  const refreshPermission = useCallback(() => void locationTracker.isRefused().then(setIsRefused), [locationTracker]);
  useFocusEffect(refreshPermission);
  useForegroundEffect(refreshPermission);
  return !isRefused;
}
