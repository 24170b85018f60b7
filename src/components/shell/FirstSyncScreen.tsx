import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/controls/Button';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Column } from '@/components/ui/layout/Flex';
import { useAccountManager } from '@/hooks/useAccountManager';
import { useMember } from '@/hooks/useMember';

import { StatusPage } from './StatusPage';

const FAILURE_TEXTS = {
  network: {
    title: 'Needs connection',
    message: 'Setting up this phone takes a connection once. We’ll continue where we stopped.',
  },
  server: {
    title: 'That didn’t finish',
    message: 'We couldn’t fetch your logs just now. We’ll continue where we stopped.',
  },
  storage: { title: 'Your phone is full', message: 'Free up some space, and we’ll continue where we stopped.' },
};
const PROGRESS_TEXT = {
  title: 'Setting up this phone',
  message: 'Bringing your logs over, so everything works offline.',
};

export function FirstSyncScreen(): ReactElement {
  const accountManager = useAccountManager();
  const { syncEngine, session } = useMember();
  const { failure, isSyncing, pullProgress } = useStore(syncEngine.state);
  const isSessionExpired = useStore(session.state, (state) => state.status === 'expired');

  if (isSessionExpired) {
    // No write can be queued before the first sync, so signing out loses nothing.
    return (
      <StatusPage title="Sign in again" message="Your sign-in has run out. Your logs are safe in your account.">
        <Button label="Go to sign-in" onPress={accountManager.signOut} />
      </StatusPage>
    );
  }
  return (
    <StatusPage {...(failure ? FAILURE_TEXTS[failure] : PROGRESS_TEXT)}>
      <ProgressBar fraction={pullProgress} color="nutrition" label="Setup progress" />
      {failure && (
        <Column gap={8}>
          <Button label="Retry" isLoading={isSyncing} onPress={syncEngine.syncNow} />
          <Button label="Sign out" variant="plain" onPress={accountManager.signOut} />
        </Column>
      )}
    </StatusPage>
  );
}
