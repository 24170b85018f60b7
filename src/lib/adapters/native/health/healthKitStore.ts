import { HEALTH_DATA_KINDS, type HealthSample } from '@core/health/healthSamples';
import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthStore } from '../../healthStore';
import { HEALTH_KIT_QUERIES, type SampleQuery } from './healthKitSamples';

const PAGE_SIZE = 1000;
const AUTHORIZATION = {
  toRead: Object.values(HEALTH_KIT_QUERIES).flatMap((queries) => queries.map((query) => query.identifier)),
};

interface QueryResult {
  samples: HealthSample[];
  deletedSampleIds: string[];
  anchor: string | undefined;
}

/** With an anchor, the query has no date filter, because a deleted sample has no date to match. */
async function readAllPages(query: SampleQuery, startAnchor: string | undefined, since: Date): Promise<QueryResult> {
  const filter = startAnchor ? undefined : { date: { startDate: since } };
  const result: QueryResult = { samples: [], deletedSampleIds: [], anchor: startAnchor };
  let isPageFull = true;
  while (isPageFull) {
    const page = await query.readPage({ anchor: result.anchor, filter, limit: PAGE_SIZE });
    result.samples.push(...page.samples);
    result.deletedSampleIds.push(...page.deletedSamples.map((sample) => sample.uuid));
    result.anchor = page.newAnchor;
    isPageFull = page.nativeSampleCount + page.deletedSamples.length >= PAGE_SIZE;
  }
  return result;
}

export function createHealthKitStore(): HealthStore {
  return {
    displayName: 'Apple Health',
    getAvailability: async () => ((await isHealthDataAvailableAsync()) ? 'available' : 'unavailable'),
    async requestAccess() {
      await requestAuthorization(AUTHORIZATION);
    },
    async listReadableKinds() {
      // The library can crash on a query that precedes the permission sheet, as on a phone restored from a backup.
      const status = await getRequestStatusForAuthorization(AUTHORIZATION);
      return status === AuthorizationRequestStatus.unnecessary ? [...HEALTH_DATA_KINDS] : [];
    },
    // The cursor holds one anchor for each of the kind's queries.
    async readChanges(kind, cursor, since) {
      const anchors: string[] = JSON.parse(cursor ?? '[]');
      const results = await Promise.all(
        HEALTH_KIT_QUERIES[kind].map((query, index) => readAllPages(query, anchors[index], since)),
      );
      return {
        cursor: JSON.stringify(results.map((result) => result.anchor)),
        isReset: cursor === null,
        changedSamples: results.flatMap((result) => result.samples),
        deletedSampleIds: results.flatMap((result) => result.deletedSampleIds),
      };
    },
    async readSamples(kind, since) {
      const results = await Promise.all(HEALTH_KIT_QUERIES[kind].map((query) => readAllPages(query, undefined, since)));
      return results.flatMap((result) => result.samples);
    },
    openSettings: () => Linking.openURL('x-apple-health://'),
  };
}
