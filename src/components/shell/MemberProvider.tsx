import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useSubscriptionCheck, useSubscriptionStatus } from '@/hooks/account/useSubscriptionStatus';
import { useAccountManager } from '@/hooks/useAccountManager';
import { MemberContext } from '@/hooks/useMember';
import type { Member } from '@/lib/auth/member';
import { startAutomaticSync } from '@/lib/sync/startAutomaticSync';

import { FirstSyncScreen } from './FirstSyncScreen';
import { StatusPage } from './StatusPage';

/** Delays the whole stack until the status is known: the router loses track of tabs that mount after their stack. */
function SubscriptionCheck({ children }: PropsWithChildren): ReactNode {
  const [status] = useSubscriptionStatus();
  useSubscriptionCheck();
  return status ? children : <StatusPage title="One moment" message="Checking your subscription." />;
}

function SyncedMember({ member, children }: PropsWithChildren<{ member: Member }>): ReactElement {
  const hasSynced = useStore(member.syncEngine.state, (state) => state.lastSyncedAt !== null);
  useEffect(() => startAutomaticSync(member), [member]);
  return (
    <MemberContext value={member}>
      {hasSynced ? <SubscriptionCheck>{children}</SubscriptionCheck> : <FirstSyncScreen />}
    </MemberContext>
  );
}

/** Provides the signed-in member. Children wait for this phone's first sync, which tells whether a profile exists. */
export function MemberProvider({ children }: PropsWithChildren): ReactElement | null {
  const member = useStore(useAccountManager().state, (state) => state.member);
  return member && <SyncedMember member={member}>{children}</SyncedMember>;
}
