import { showToast } from '@/lib/toasts';

import { useAdapters } from '../useAdapters';

export function useManageSubscription(): () => Promise<void> {
  const { billing } = useAdapters();
  return () => billing.manage().catch(() => showToast({ message: 'The store can’t be reached right now.' }));
}
