import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { OnboardingGate } from '@/components/account/onboarding/OnboardingGate';
import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { getStackOptions } from '@/lib/navigation';

export const unstable_settings = { anchor: '(tabs)' };

export default function SubscribedLayout(): ReactElement {
  return (
    <OnboardingGate>
      <Stack screenOptions={getStackOptions} />
      <BackgroundTasks />
    </OnboardingGate>
  );
}
