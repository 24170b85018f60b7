import { useStore } from 'zustand';

import type { SyncState } from '@/lib/sync/syncEngine';

import { useMember } from './useMember';

export interface SyncStatus extends Pick<SyncState, 'failure'> {
  isSessionExpired: boolean;
  pendingCount: number;
  failedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { syncEngine, recordStore, session } = useMember();
  const failure = useStore(syncEngine.state, (state) => state.failure);
  const isSessionExpired = useStore(session.state, (state) => state.status === 'expired');
  const queuedCount = useStore(recordStore.state, (state) => state.queuedWrites.length);
  const failedCount = useStore(recordStore.state, (state) => state.queuedWrites.filter((write) => write.error).length);
  return { failure, isSessionExpired, pendingCount: queuedCount - failedCount, failedCount };
}

/** True when the last sync could not reach the server. */
export function useIsOffline(): boolean {
  return useStore(useMember().syncEngine.state, (state) => state.failure === 'network');
}
