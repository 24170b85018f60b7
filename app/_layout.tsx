import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppProviders } from '@/components/shell/AppProviders';
import { useAccountManager } from '@/hooks/useAccountManager';
import { getStackOptions } from '@/lib/navigation';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

function RootStack(): ReactElement {
  const isSignedIn = useStore(useAccountManager().state, (state) => state.member !== null);
  return (
    <Stack screenOptions={getStackOptions}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
