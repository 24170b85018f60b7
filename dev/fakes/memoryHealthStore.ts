import { HEALTH_DATA_KINDS, type HealthDataKind, type HealthSample } from '@core/health/healthSamples';
import { getMetricKind } from '@core/recovery/metricKinds';

import type { HealthStore } from '@/lib/adapters/healthStore';

/** A store that holds whatever `getSamples` returns and grants every permission. Its cursor lists the sample ids already reported. */
export function createMemoryHealthStore(getSamples: () => HealthSample[]): HealthStore {
  function listSamples(kind: HealthDataKind): HealthSample[] {
    return getSamples().filter(({ type }) => (type === 'workout' ? 'workouts' : getMetricKind(type)) === kind);
  }

  return {
    displayName: 'Apple Health',
    getAvailability: async () => 'available',
    requestAccess: async () => {},
    listReadableKinds: async () => [...HEALTH_DATA_KINDS],
    openSettings: async () => {},
    readSamples: async (kind, since) => listSamples(kind).filter((sample) => sample.endMs >= since.getTime()),
    async readChanges(kind, cursor) {
      const samples = listSamples(kind);
      const currentIds = samples.map((sample) => sample.id);
      const reportedIds: string[] = JSON.parse(cursor ?? '[]');
      return {
        cursor: JSON.stringify(currentIds),
        isReset: cursor === null,
        changedSamples: samples.filter((sample) => !reportedIds.includes(sample.id)),
        deletedSampleIds: reportedIds.filter((id) => !currentIds.includes(id)),
      };
    },
  };
}
