import { createContext, use } from 'react';

import type { AccountManager } from '@/lib/auth/accountManager';

export const AccountManagerContext = createContext<AccountManager | null>(null);

export function useAccountManager(): AccountManager {
  const accountManager = use(AccountManagerContext);
  if (!accountManager) throw new Error('useAccountManager requires an AccountManagerContext provider');
  return accountManager;
}
