import { sortItems } from '@core/collections/lists';
import { ENTITY_NAMES, MAX_SYNC_BATCH_SIZE } from '@core/records/entities';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readData } from '@/lib/api/apiClient';
import { ApiError, isNetworkError } from '@/lib/api/apiError';
import type { ApiClient, SyncResponse } from '@/lib/api/apiTypes';
import type { JsonStorage } from '@/storage/jsonStorage';
import type { RecordStore, WriteOutcome } from '@/storage/recordStore';
import type { QueuedWrite } from '@/storage/writeQueue';

import type { ServerClock } from './serverClock';

const LAST_SYNC_KEY = 'last-synced-at';
/** At three UTF-8 bytes a character, a batch stays under the server's 5 MB body limit. */
const MAX_BATCH_CHARACTERS = 1_000_000;

export interface SyncState {
  isSyncing: boolean;
  /** The cause of the last attempt's failure; null after a success. */
  failure: 'network' | 'server' | 'storage' | null;
  /** Null until the first complete sync on this phone. */
  lastSyncedAt: string | null;
  /** The share of the current pull that is done, from 0 to 1. */
  pullProgress: number;
}

export interface SyncEngine {
  state: StoreApi<SyncState>;
  /** Pushes every write queued before the call, then pulls. It never rejects: it resolves with false on failure. */
  syncNow: () => Promise<boolean>;
}

interface SyncDependencies {
  api: ApiClient;
  recordStore: RecordStore;
  storage: JsonStorage;
  clock: ServerClock;
}

/** Takes referenced entities first, so that no batch refers to a record in a later one. */
function selectBatch(pendingWrites: readonly QueuedWrite[]): QueuedWrite[] {
  const batch: QueuedWrite[] = [];
  let characterCount = 0;
  for (const write of sortItems(pendingWrites, ({ entity }) => ENTITY_NAMES.indexOf(entity))) {
    if (batch.length === MAX_SYNC_BATCH_SIZE || characterCount > MAX_BATCH_CHARACTERS) break;
    batch.push(write);
    characterCount += JSON.stringify(write.record).length;
  }
  return batch;
}

/** A write whose parent may have been rejected as `clock_skew` gets no outcome, so it is sent again with that parent. */
function listOutcomes(batch: readonly QueuedWrite[], results: SyncResponse['results']): WriteOutcome[] {
  const outcomes = batch.map((write, index) => ({ write, error: results[index]?.error ?? null }));
  const hasClockSkew = outcomes.some(({ error }) => error?.code === 'clock_skew');
  return hasClockSkew ? outcomes.filter(({ error }) => error?.code !== 'unknown_reference') : outcomes;
}

function classifyFailure(error: unknown): SyncState['failure'] {
  // A captive portal answers 200 with a page, which fails to parse as JSON.
  if (isNetworkError(error) || error instanceof SyntaxError) return 'network';
  return error instanceof ApiError ? 'server' : 'storage';
}

export async function createSyncEngine({ api, recordStore, storage, clock }: SyncDependencies): Promise<SyncEngine> {
  const lastSyncedAt = await storage.readValue<string>(LAST_SYNC_KEY);
  const state = createStore<SyncState>(() => ({ isSyncing: false, failure: null, lastSyncedAt, pullProgress: 0 }));
  let lastRun = Promise.resolve(true);
  let waitingRun: Promise<boolean> | null = null;

  function listPendingWrites(): QueuedWrite[] {
    return recordStore.state.getState().queuedWrites.filter((write) => !write.error);
  }

  async function pushWrites(): Promise<SyncResponse['cursors']> {
    const batch = selectBatch(listPendingWrites());
    const writes = batch.map(({ entity, record }) => ({ entity, record }));
    const sentAt = clock.getNow();
    const { results, cursors, serverTime } = await readData(api.POST('/sync', { body: { writes } }));
    await clock.correctClock(serverTime, sentAt);
    if (batch.length > 0) await recordStore.applyWriteOutcomes(listOutcomes(batch, results));
    return listPendingWrites().length > 0 ? pushWrites() : cursors;
  }

  async function pullRecords(serverCursors: SyncResponse['cursors']): Promise<void> {
    const changedEntities = ENTITY_NAMES.filter(
      (entity) => (serverCursors[entity] ?? 0) > recordStore.getCursor(entity),
    );
    for (const [index, entity] of changedEntities.entries()) {
      let hasMore = true;
      while (hasMore) {
        const page = await readData(
          api.GET(`/${entity}`, { params: { query: { since: recordStore.getCursor(entity) } } }),
        );
        await recordStore.applyPulledRecords(entity, page.records, page.cursor);
        const entityProgress = Math.min(1, page.cursor / (serverCursors[entity] ?? 1));
        state.setState({ pullProgress: (index + entityProgress) / changedEntities.length });
        hasMore = page.hasMore;
      }
    }
  }

  async function runSync(): Promise<boolean> {
    waitingRun = null;
    state.setState({ isSyncing: true });
    try {
      await recordStore.loadHistory();
      await pullRecords(await pushWrites());
      const syncedAt = clock.getNow().toISOString();
      await storage.writeValues([[LAST_SYNC_KEY, syncedAt]]);
      state.setState({ isSyncing: false, failure: null, lastSyncedAt: syncedAt });
      return true;
    } catch (error) {
      state.setState({ isSyncing: false, failure: classifyFailure(error) });
      return false;
    }
  }

  return {
    state,
    syncNow() {
      // Runs never overlap, and calls made during one run share the next.
      waitingRun ??= lastRun.then(runSync);
      lastRun = waitingRun;
      return waitingRun;
    },
  };
}
