import { useAsyncAction } from './useAsyncAction';
import { useMember } from './useMember';

/** Returns the props that make a list or a `RefreshControl` sync when it is pulled. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const sync = useAsyncAction(useMember().syncEngine.syncNow);
  return { refreshing: sync.isPending, onRefresh: sync.run };
}
