import { useCallback } from 'react';

import { getCommonFoodCache } from '@/lib/food/commonFoodCache';

import { useForegroundEffect } from '../useForegroundEffect';
import { useMember } from '../useMember';
import { useIsOffline } from '../useSyncStatus';

/** Keeps the phone's copy of the common foods current: at start, on returning to the app and on reconnecting. */
export function useCommonFoodsRefresh(): void {
  const { refreshFoods } = getCommonFoodCache(useMember());
  const isOffline = useIsOffline();
  useForegroundEffect(
    useCallback(() => {
      if (!isOffline) void refreshFoods();
    }, [isOffline, refreshFoods]),
  );
}
