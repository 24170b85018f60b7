import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { AdaptersContext } from '@/hooks/useAdapters';
import type { Adapters } from '@/lib/adapters/adapters';
import { createMemberStorage } from '@/storage/jsonStorage';
import { openRecordStore } from '@/storage/recordStore';
import { ENTITY_NAMES } from '@core/records/entities';

import { createDevAdapters } from '../../dev/createDevAdapters';
import type { RecordsByEntityName } from './apiServer';
import { createMemoryStorage, createMemoryTokenStore } from './memoryAdapters';
import { dropRequest } from './simulatedPhone';

const CREDENTIALS = {
  accessToken: 'access',
  refreshToken: 'refresh',
  user: { id: 'member', email: 'member@example.com' },
};

/** Renders the real routes with the phone's components, offline, for a member whose `records` were synced earlier. */
export async function renderApp(initialUrl: string, records: RecordsByEntityName) {
  const keyValueStorage = createMemoryStorage();
  const memberStorage = createMemberStorage(keyValueStorage, CREDENTIALS.user.id);
  const recordStore = await openRecordStore(memberStorage, () => new Date());
  for (const entity of ENTITY_NAMES) await recordStore.applyPulledRecords(entity, records[entity] ?? [], 1);
  await memberStorage.writeValues([['last-synced-at', new Date().toISOString()]]);

  const adapters: Adapters = {
    ...createDevAdapters(),
    transport: dropRequest,
    keyValueStorage,
    tokenStore: createMemoryTokenStore(CREDENTIALS),
  };
  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }: PropsWithChildren) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  return { keyValueStorage };
}
