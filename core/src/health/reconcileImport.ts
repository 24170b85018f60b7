import { addDays, getLocalDate, type LocalDate } from '../dates/localDate';
import type { RecordChange } from '../records/entities';
import type { Metric } from '../records/schemas/metric';
import type { WorkoutSession } from '../records/schemas/workout';
import { createMetricChange } from '../recovery/createMetric';
import { createSessionChange, markDeleted } from '../training/workoutRecords';
import type { ImportedRow } from './convertSamples';
import { type HealthChanges, isHealthSource } from './healthSamples';
import { isPlainImport, isSameWorkout } from './workoutOverlap';

type StoredRecord = Metric | WorkoutSession;

/** Maps a record back to its samples, because the stores report a deletion by sample id only. It stays on one phone. */
export interface ImportLink {
  entity: ImportedRow['entity'];
  recordId: string;
  localDate: LocalDate;
  sampleIds: string[];
  /** True when the import deleted the record. Unlike a member's deletion, this is undone if the samples return. */
  isRemoved: boolean;
}

interface ReconcileInput {
  /** Every row that the store now gives, from `findFirstAffectedDate` on. */
  rows: readonly ImportedRow[];
  storeChanges: HealthChanges;
  links: readonly ImportLink[];
  /** Returns the phone's version of a record, even a deleted one. */
  getRecord: (entity: ImportedRow['entity'], id: string) => StoredRecord | null;
  /** The undeleted sessions of the import window. */
  sessions: readonly WorkoutSession[];
}

/** Older than any member's write, so that an import loses to an edit or deletion that this phone has not pulled yet. */
const IMPORT_UPDATED_AT = new Date(0).toISOString();

function listTouchedSampleIds({ changedSamples, deletedSampleIds }: HealthChanges): string[] {
  return [...changedSamples.map((sample) => sample.id), ...deletedSampleIds];
}

function hasAnySample({ sampleIds }: { sampleIds: string[] }, candidateIds: ReadonlySet<string>): boolean {
  return sampleIds.some((id) => candidateIds.has(id));
}

/** Returns the date from which rows must be recomputed, or null when nothing in the window changed. */
export function findFirstAffectedDate(
  storeChanges: HealthChanges,
  links: readonly ImportLink[],
  windowStart: LocalDate,
): LocalDate | null {
  if (storeChanges.isReset) return windowStart;
  const touchedIds = new Set(listTouchedSampleIds(storeChanges));
  const dates = [
    ...storeChanges.changedSamples.map((sample) => getLocalDate(new Date(sample.startMs))),
    ...links.filter((link) => hasAnySample(link, touchedIds)).map((link) => link.localDate),
  ];
  const [firstDate] = dates.filter((date) => date >= windowStart).sort();
  if (!firstDate) return null;
  // A sample can extend a sleep that was counted on the day before.
  return firstDate === windowStart ? windowStart : addDays(firstDate, -1);
}

function isChangedByMember(record: StoredRecord | null, link: ImportLink | undefined): boolean {
  if (!record) return false;
  if (record.deletedAt) return !link?.isRemoved;
  return 'at' in record ? !isHealthSource(record.source) : !isPlainImport(record);
}

function createRowChanges(
  { sampleIds, ...change }: ImportedRow,
  stored: StoredRecord | null,
  sessions: readonly WorkoutSession[],
): RecordChange[] {
  if (!stored || stored.deletedAt) {
    const isDuplicate =
      change.entity === 'workout-sessions' && sessions.some((session) => isSameWorkout(session, change.record));
    return isDuplicate ? [] : [change];
  }
  // A session is never overwritten, because its source does not show whether the member edited it.
  if (change.entity !== 'metrics' || !('at' in stored)) return [];
  const { value, at, source } = change.record;
  if (stored.value === value && stored.at === at && stored.source === source) return [];
  return [createMetricChange({ ...change.record, localDate: stored.localDate })];
}

/**
 * Returns the changes that bring the imported records in line with the store, and the links to keep.
 * A record is deleted only when its samples were deleted or moved to another record, never because a read omitted them.
 */
export function reconcileImport({ rows, storeChanges, links, getRecord, sessions }: ReconcileInput): {
  changes: RecordChange[];
  links: ImportLink[];
} {
  const touchedIds = new Set(listTouchedSampleIds(storeChanges));
  const unchangedKeys = new Set(
    links.filter((link) => !hasAnySample(link, touchedIds)).map((link) => link.sampleIds.join()),
  );
  const changedRows = rows.filter((row) => !unchangedKeys.has(row.sampleIds.join()));
  const affectedIds = new Set([...touchedIds, ...changedRows.flatMap((row) => row.sampleIds)]);
  const currentRecordIds = new Set(rows.map((row) => row.record.id));
  const obsoleteLinks = links.filter((link) => hasAnySample(link, affectedIds) && !currentRecordIds.has(link.recordId));

  const changes: RecordChange[] = [];
  const linksById = new Map(links.map((link) => [link.recordId, link]));
  // The samples of a record that the member edited or deleted must not come back under another id.
  const excludedIds = new Set<string>();
  for (const link of obsoleteLinks) {
    const stored = getRecord(link.entity, link.recordId);
    if (isChangedByMember(stored, link)) {
      link.sampleIds.forEach((id) => excludedIds.add(id));
      continue;
    }
    if (stored) changes.push(markDeleted('at' in stored ? createMetricChange(stored) : createSessionChange(stored)));
    linksById.set(link.recordId, { ...link, sampleIds: [], isRemoved: true });
  }

  const remainingSessions = sessions.filter((session) => !linksById.get(session.id)?.isRemoved);
  for (const row of changedRows.filter((candidate) => !hasAnySample(candidate, excludedIds))) {
    const { entity, record, sampleIds } = row;
    const stored = getRecord(entity, record.id);
    if (!isChangedByMember(stored, linksById.get(record.id)))
      changes.push(...createRowChanges(row, stored, remainingSessions));
    linksById.set(record.id, { entity, recordId: record.id, localDate: record.localDate, sampleIds, isRemoved: false });
  }
  return {
    changes: changes.map((change) => ({ ...change, updatedAt: IMPORT_UPDATED_AT })),
    links: [...linksById.values()],
  };
}
