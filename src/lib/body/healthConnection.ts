import { HEALTH_DATA_KINDS } from '@core/health/healthSamples';
import { mergeSourceActivity } from '@core/health/sourceActivity';

import type { HealthStore } from '@/lib/adapters/healthStore';
import type { Member } from '@/lib/auth/member';

import { importHealthData, type ImportResult } from './importHealthData';

/** The name of the unsynced value that holds this phone's connection. It is absent while disconnected. */
export const HEALTH_CONNECTION_NAME = 'health-connection';

/** The latest import's result, with the activity of all imports. */
export interface HealthConnection extends ImportResult {
  checkedAt: string | null;
}

const runningImports = new WeakMap<Member, Promise<void>>();

function getConnection({ draftStore }: Member): HealthConnection | null {
  return (draftStore.state.getState()[HEALTH_CONNECTION_NAME] ?? null) as HealthConnection | null;
}

async function runImport(member: Member, healthStore: HealthStore): Promise<void> {
  const now = new Date();
  const failedResult: ImportResult = {
    readableKinds: [...HEALTH_DATA_KINDS],
    failedKinds: [...HEALTH_DATA_KINDS],
    activity: [],
  };
  const result = await importHealthData({ ...member, healthStore }, now).catch(() => failedResult);
  // The member may have disconnected during the import.
  const connection = getConnection(member);
  if (!connection) return;
  const activity = mergeSourceActivity([...connection.activity, ...result.activity]);
  const nextConnection: HealthConnection = { ...result, activity, checkedAt: now.toISOString() };
  await member.draftStore.setDraft(HEALTH_CONNECTION_NAME, nextConnection);
}

/** Imports if this phone is connected. A call made during an import shares it. */
export async function refreshHealthData(member: Member, healthStore: HealthStore): Promise<void> {
  if (!getConnection(member)) return;
  const runningImport =
    runningImports.get(member) ?? runImport(member, healthStore).finally(() => runningImports.delete(member));
  runningImports.set(member, runningImport);
  await runningImport;
}

/** The connection is kept after a refusal too, so that access granted later in the system's settings takes effect. */
export async function connectHealthStore(member: Member, healthStore: HealthStore): Promise<void> {
  await healthStore.requestAccess();
  const connection: HealthConnection = {
    readableKinds: await healthStore.listReadableKinds(),
    failedKinds: [],
    activity: [],
    checkedAt: null,
  };
  await member.draftStore.setDraft(HEALTH_CONNECTION_NAME, connection);
  await refreshHealthData(member, healthStore);
}
