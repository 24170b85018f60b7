import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { useSubscriptionStatus } from '@/hooks/account/useSubscriptionStatus';
import { useDraft } from '@/hooks/useDraft';
import { useRecords } from '@/hooks/useRecords';

import { DisclaimerScreen } from './DisclaimerScreen';
import { PaywallScreen } from './PaywallScreen';
import { ProfileQuestions } from './ProfileQuestions';

/** Shows the disclaimer, the paywall and the profile questions, each while it applies, and then its children. */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const [profile] = useRecords('profiles');
  const [subscriptionStatus, setSubscriptionStatus] = useSubscriptionStatus();
  const [draftAcceptedAt, setDraftAcceptedAt] = useDraft<string>('disclaimer-accepted-at');
  const disclaimerAcceptedAt = profile?.disclaimerAcceptedAt ?? draftAcceptedAt;

  if (!disclaimerAcceptedAt) return <DisclaimerScreen onAccept={() => setDraftAcceptedAt(new Date().toISOString())} />;
  if (subscriptionStatus !== 'active')
    return <PaywallScreen status={subscriptionStatus ?? 'none'} onStatusChange={setSubscriptionStatus} />;
  if (!profile)
    return <ProfileQuestions disclaimerAcceptedAt={disclaimerAcceptedAt} onFinish={() => router.push('/goal')} />;
  return children;
}
