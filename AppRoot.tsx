import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AdaptersContext } from '@/hooks/useAdapters';
import type { Adapters } from '@/lib/adapters/adapters';

const routeContext = require.context('./app');

void preventAutoHideAsync();

export function AppRoot({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
