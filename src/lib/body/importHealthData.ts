import { addDays, getLocalDate, getLocalInstant, type LocalDate } from '@core/dates/localDate';
import { convertSamples, MAX_FLOW_GAP_DAYS } from '@core/health/convertSamples';
import { HEALTH_HISTORY_DAYS, type HealthDataKind, type HealthSample } from '@core/health/healthSamples';
import { findFirstAffectedDate, type ImportLink, reconcileImport } from '@core/health/reconcileImport';
import { listSampleActivity, type SourceActivity } from '@core/health/sourceActivity';

import type { HealthStore } from '@/lib/adapters/healthStore';
import type { JsonStorage } from '@/storage/jsonStorage';
import type { RecordStore } from '@/storage/recordStore';

const KEY_PREFIX = 'health-import/';

interface ImportDependencies {
  healthStore: HealthStore;
  recordStore: RecordStore;
  storage: JsonStorage;
}

export interface ImportResult {
  readableKinds: HealthDataKind[];
  failedKinds: HealthDataKind[];
  activity: SourceActivity[];
}

interface KindState {
  cursor: string | null;
  links: ImportLink[];
}

/** Returns the samples that were read. */
async function importKind(
  { healthStore, recordStore, storage }: ImportDependencies,
  kind: HealthDataKind,
  today: LocalDate,
): Promise<HealthSample[]> {
  const windowStart = addDays(today, -HEALTH_HISTORY_DAYS);
  const state = await storage.readValue<KindState>(KEY_PREFIX + kind);
  const links = (state?.links ?? []).filter((link) => link.localDate >= windowStart);
  // HealthKit reads a refused kind as empty. Starting over while nothing is imported finds its history once access is granted.
  const cursor = links.length > 0 ? (state?.cursor ?? null) : null;
  const storeChanges = await healthStore.readChanges(kind, cursor, getLocalInstant(windowStart, '00:00'));
  const firstDate = findFirstAffectedDate(storeChanges, links, windowStart);
  if (!firstDate && storeChanges.cursor === cursor) return [];

  // Earlier samples complete the first night, or show that a flow day continues a period.
  const marginDays = kind === 'cycle' ? MAX_FLOW_GAP_DAYS + 1 : 1;
  const samples = firstDate
    ? await healthStore.readSamples(kind, getLocalInstant(addDays(firstDate, -marginDays), '00:00'))
    : [];
  const sessions = Object.values(recordStore.state.getState().tables['workout-sessions'] ?? {}).flat();
  const reconciled = reconcileImport({
    rows: convertSamples(samples).filter(
      ({ record }) => record.localDate >= (firstDate ?? windowStart) && record.localDate <= today,
    ),
    storeChanges,
    links,
    getRecord: recordStore.getRecord,
    sessions: sessions.filter((session) => session.localDate >= addDays(windowStart, -1)),
  });
  // The records are queued before the cursor moves, so an interruption only repeats work.
  if (reconciled.changes.length > 0) await recordStore.saveChanges(reconciled.changes);
  const nextState: KindState = { cursor: storeChanges.cursor, links: reconciled.links };
  await storage.writeValues([[KEY_PREFIX + kind, nextState]]);
  return samples;
}

/** Imports what changed in the health store. A kind that fails is retried by the next call and does not hold up the others. */
export async function importHealthData(dependencies: ImportDependencies, now: Date): Promise<ImportResult> {
  // Deleted records in older months must be loaded, or they would be imported again.
  await dependencies.recordStore.loadHistory();
  const result: ImportResult = {
    readableKinds: await dependencies.healthStore.listReadableKinds(),
    failedKinds: [],
    activity: [],
  };
  for (const kind of result.readableKinds) {
    try {
      result.activity.push(...listSampleActivity(kind, await importKind(dependencies, kind, getLocalDate(now))));
    } catch {
      result.failedKinds.push(kind);
    }
  }
  return result;
}
