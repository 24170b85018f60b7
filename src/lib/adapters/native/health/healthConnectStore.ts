import { HEALTH_DATA_KINDS, type HealthChanges, type HealthDataKind } from '@core/health/healthSamples';
import { Linking } from 'react-native';
import {
  getChanges,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  type Permission,
  type RecordType,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthAvailability, HealthStore } from '../../healthStore';
import { convertBaseSample, HEALTH_CONNECT_READERS, listGrantedRecordTypes } from './healthConnectSamples';

const INSTALL_URL = 'market://details?id=com.google.android.apps.healthdata';

function listRecordTypes(kind: HealthDataKind): RecordType[] {
  return HEALTH_CONNECT_READERS[kind].map((reader) => reader.recordType);
}

async function getAvailability(): Promise<HealthAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED ? 'needs_install' : 'unavailable';
}

async function readChanges(kind: HealthDataKind, cursor: string | null): Promise<HealthChanges> {
  if (cursor === null) {
    const { nextChangesToken } = await getChanges({ recordTypes: listRecordTypes(kind) });
    return { cursor: nextChangesToken, isReset: true, changedSamples: [], deletedSampleIds: [] };
  }
  const changes: HealthChanges = { cursor, isReset: false, changedSamples: [], deletedSampleIds: [] };
  let hasMore = true;
  while (hasMore) {
    const page = await getChanges({ changesToken: changes.cursor });
    if (page.changesTokenExpired) return readChanges(kind, null);
    changes.changedSamples.push(...page.upsertionChanges.map(({ record }) => convertBaseSample(record)));
    changes.deletedSampleIds.push(...page.deletionChanges.map(({ recordId }) => recordId));
    changes.cursor = page.nextChangesToken;
    hasMore = page.hasMore;
  }
  return changes;
}

export function createHealthConnectStore(): HealthStore {
  return {
    displayName: 'Health Connect',
    getAvailability,
    readChanges,
    async requestAccess() {
      await initialize();
      const recordTypes: RecordType[] = [...HEALTH_DATA_KINDS.flatMap(listRecordTypes), 'Distance'];
      await requestPermission([
        ...recordTypes.map((recordType): Permission => ({ accessType: 'read', recordType })),
        // Without it, reads omit data from over 30 days before access was first granted.
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
    },
    async listReadableKinds() {
      await initialize();
      const grantedTypes = await listGrantedRecordTypes();
      return HEALTH_DATA_KINDS.filter((kind) =>
        listRecordTypes(kind).every((recordType) => grantedTypes.includes(recordType)),
      );
    },
    async readSamples(kind, since) {
      return (await Promise.all(HEALTH_CONNECT_READERS[kind].map((reader) => reader.readSamples(since)))).flat();
    },
    async openSettings() {
      if ((await getAvailability()) === 'available') openHealthConnectSettings();
      else await Linking.openURL(INSTALL_URL);
    },
  };
}
