import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Member } from '@/lib/auth/member';

/** Lets a screen transition finish, and several quick saves share a request. */
const SAVE_DELAY_MS = 400;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Syncs at start, after a save or a new sign-in, on reconnecting, on leaving or returning to the app, and with backoff
 * after a failure. Returns a stop function.
 */
export function startAutomaticSync({ syncEngine, recordStore, session }: Member): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function hasPendingWrites(): boolean {
    return recordStore.state.getState().queuedWrites.some((write) => !write.error);
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (session.state.getState().status === 'active') timer = setTimeout(syncEngine.syncNow, delayMs);
  }

  const unsubscribeFromRuns = syncEngine.state.subscribe(({ isSyncing, failure }) => {
    if (isSyncing) return;
    if (failure || hasPendingWrites()) scheduleSync(failure ? retryDelayMs : SAVE_DELAY_MS);
    retryDelayMs = failure ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
  });
  const unsubscribeFromSaves = recordStore.state.subscribe(() => {
    if (!syncEngine.state.getState().isSyncing && hasPendingWrites()) scheduleSync(SAVE_DELAY_MS);
  });
  const unsubscribeFromSession = session.state.subscribe(() => scheduleSync(0));
  const networkSubscription = addNetworkStateListener(() => scheduleSync(0));
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') scheduleSync(0);
    // Timers stop in the background, so a write that is waiting for one is sent now.
    if (appState === 'background' && hasPendingWrites()) void syncEngine.syncNow();
  });
  scheduleSync(0);

  return () => {
    clearTimeout(timer);
    unsubscribeFromRuns();
    unsubscribeFromSaves();
    unsubscribeFromSession();
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
