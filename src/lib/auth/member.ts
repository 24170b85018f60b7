import { openServerClock } from '@/lib/sync/serverClock';
import { createSyncEngine, type SyncEngine } from '@/lib/sync/syncEngine';
import { type DraftStore, openDraftStore } from '@/storage/draftStore';
import { createMemberStorage, type JsonStorage } from '@/storage/jsonStorage';
import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { openRecordStore, type RecordStore } from '@/storage/recordStore';
import { migrateStorage } from '@/storage/storageMigrations';

import { createSession, type Credentials, type Session, type SessionDependencies } from './session';

/** The services of the signed-in member. */
export interface Member {
  user: Credentials['user'];
  session: Session;
  storage: JsonStorage;
  recordStore: RecordStore;
  draftStore: DraftStore;
  syncEngine: SyncEngine;
  /** The phone's clock, corrected to the server's. */
  getServerNow: () => Date;
}

export interface MemberDependencies extends SessionDependencies {
  keyValueStorage: KeyValueStorage;
  getDeviceNow: () => Date;
}

/** Opens the member's local data. It makes no request, so it works offline. */
export async function openMember(dependencies: MemberDependencies, credentials: Credentials): Promise<Member> {
  const storage = createMemberStorage(dependencies.keyValueStorage, credentials.user.id);
  await migrateStorage(storage);
  const clock = await openServerClock(storage, dependencies.getDeviceNow);
  const [recordStore, draftStore] = await Promise.all([
    openRecordStore(storage, clock.getNow),
    openDraftStore(storage),
  ]);
  const session = createSession(dependencies, credentials);
  const syncEngine = await createSyncEngine({ api: session.api, recordStore, storage, clock });
  return { user: credentials.user, session, storage, recordStore, draftStore, syncEngine, getServerNow: clock.getNow };
}
