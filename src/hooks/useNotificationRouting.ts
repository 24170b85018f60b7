import { useEffect } from 'react';

import { openRoute } from '@/lib/navigation';

import { useAdapters } from './useAdapters';

/** Opens the route of each tapped notification. */
export function useNotificationRouting(): void {
  const { push } = useAdapters();
  useEffect(() => push.subscribeToTaps(openRoute), [push]);
}
