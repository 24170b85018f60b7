import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAccountManager } from '@/hooks/useAccountManager';

/** An unknown link leaves an open app where it was, and otherwise starts it normally. */
export default function NotFoundRoute(): null {
  const { state } = useAccountManager();
  useFocusEffect(
    useCallback(() => {
      if (router.canGoBack()) router.back();
      else router.replace(state.getState().member ? '/' : '/welcome');
    }, [state]),
  );
  return null;
}
