import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { OnboardingGate } from '@/components/account/onboarding/OnboardingGate';
import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { MemberProvider } from '@/components/shell/MemberProvider';
import { getStackOptions } from '@/lib/navigation';

export const unstable_settings = { anchor: '(subscribed)/(tabs)' };

/** The routes beside `(subscribed)` keep export, deletion and sign-out reachable without a subscription. */
function renderScreen({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
  return route.name.startsWith('(subscribed)/') ? <OnboardingGate>{children}</OnboardingGate> : children;
}

/** All of the member's routes share one stack: a nested one would be mounted again by each push from Settings. */
export default function MemberLayout(): ReactElement {
  return (
    <MemberProvider>
      <Stack screenOptions={getStackOptions} screenLayout={renderScreen} />
      <BackgroundTasks />
    </MemberProvider>
  );
}
