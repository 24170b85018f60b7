import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { useManageSubscription } from '@/hooks/account/useManageSubscription';
import { useIsOnboarded, useSubscriptionStatus } from '@/hooks/account/useSubscriptionStatus';
import { useMember } from '@/hooks/useMember';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { SubscriptionStatus } from '@/lib/adapters/billing';

import { ABOUT_PAGES } from '../about/aboutPages';
import { describeSyncStatus } from '../sync/describeSyncStatus';
import { DeleteAccountButton } from './DeleteAccountButton';
import { ExportRow } from './ExportRow';
import { PreferenceSections } from './PreferenceSections';
import { SettingsPage } from './SettingsPage';
import { SignOutButton } from './SignOutButton';

const SUBSCRIPTION_LABELS: Record<SubscriptionStatus, string> = {
  none: 'Not subscribed',
  pending: 'Pending',
  active: 'Active',
  expired: 'Ended',
  refused: 'Payment declined',
};

export function SettingsScreen(): ReactElement {
  const { user } = useMember();
  const [subscriptionStatus] = useSubscriptionStatus();
  const manageSubscription = useManageSubscription();
  const syncSummary = describeSyncStatus(useSyncStatus());
  const isOnboarded = useIsOnboarded();

  return (
    <SettingsPage title="Settings">
      <ListCard>
        <ListRow icon={Mail} title="Signed in" subtitle={user.email} />
        <ListRow
          icon={CreditCard}
          title="Manage subscription"
          subtitle={subscriptionStatus && SUBSCRIPTION_LABELS[subscriptionStatus]}
          onPress={manageSubscription}
        />
      </ListCard>
      {isOnboarded && <PreferenceSections />}
      <Section title="Your data">
        <ListCard>
          <ListRow
            icon={RefreshCw}
            iconColor={syncSummary.color}
            title="Sync"
            subtitle={syncSummary.title}
            onPress={() => router.push('/sync')}
          />
          {isOnboarded && (
            <ListRow
              icon={Upload}
              title="Import history"
              subtitle="Strong, Hevy, MyFitnessPal, Cronometer"
              onPress={() => router.push('/import')}
            />
          )}
          <ExportRow />
        </ListCard>
      </Section>
      <Section title="About">
        <ListCard>
          {ABOUT_PAGES.map(({ name, title, icon }) => (
            <ListRow key={name} icon={icon} title={title} onPress={() => router.push(`/about/${name}`)} />
          ))}
        </ListCard>
      </Section>
      <SignOutButton />
      <DeleteAccountButton />
    </SettingsPage>
  );
}
