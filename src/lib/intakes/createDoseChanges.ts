import { isTaken } from '@core/doses/doseLogs';
import type { RecordChange, UnsavedRecord } from '@core/records/entities';
import type { DoseLog } from '@core/records/schemas/intake';

/** Saves `doseLog` in place of any skip of the same slot. */
export function createDoseChanges(doseLog: UnsavedRecord<DoseLog>, otherLogs: readonly DoseLog[]): RecordChange[] {
  const replacedSkips = otherLogs.filter(
    (log) => !isTaken(log) && log.localDate === doseLog.localDate && log.slotTime === doseLog.slotTime,
  );
  return [
    { entity: 'dose-logs', record: doseLog },
    ...replacedSkips.map((record): RecordChange => ({ entity: 'dose-logs', record, isDeleted: true })),
  ];
}
