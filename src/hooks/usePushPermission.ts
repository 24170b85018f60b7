import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';

import type { PushPermission } from '@/lib/adapters/push';

import { useAdapters } from './useAdapters';
import { useForegroundEffect } from './useForegroundEffect';

interface PushPermissionState {
  /** Null until the system has answered. */
  permission: PushPermission | null;
  requestPermission: () => Promise<PushPermission>;
}

const permissionStore = createStore<Pick<PushPermissionState, 'permission'>>(() => ({ permission: null }));

/** Returns the notification permission, which all callers share. It follows changes made in the system settings. */
export function usePushPermission(): PushPermissionState {
  const { push } = useAdapters();
  useForegroundEffect(
    useCallback(async () => permissionStore.setState({ permission: await push.getPermission() }), [push]),
  );
  const requestPermission = useCallback(async () => {
    const permission = await push.requestPermission();
    permissionStore.setState({ permission });
    return permission;
  }, [push]);
  return { permission: useStore(permissionStore, (state) => state.permission), requestPermission };
}
