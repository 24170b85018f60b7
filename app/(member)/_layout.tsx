import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberProvider } from '@/components/shell/MemberProvider';
import { useOnboardingStage } from '@/hooks/account/useOnboardingStage';
import { useRecords } from '@/hooks/useRecords';
import { getStackOptions } from '@/lib/navigation';

function MemberStack(): ReactElement {
  const stage = useOnboardingStage();
  const hasProfile = useRecords('profiles').length > 0;
  return (
    <Stack screenOptions={getStackOptions}>
      <Stack.Protected guard={stage === 'complete' && hasProfile}>
        <Stack.Screen name="(subscribed)" />
      </Stack.Protected>
      <Stack.Protected guard={stage !== 'complete'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export default function MemberLayout(): ReactElement {
  return (
    <MemberProvider>
      <MemberStack />
    </MemberProvider>
  );
}
