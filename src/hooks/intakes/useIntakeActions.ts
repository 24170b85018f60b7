import { getLocalDate } from '@core/dates/localDate';
import type { IntakeWithLogs } from '@core/doses/intakeSummary';
import { updateIntake } from '@core/doses/scheduleHistory';
import type { RecordChange } from '@core/records/entities';
import type { Intake } from '@core/records/schemas/intake';

import { useSaveChanges } from '@/hooks/useSaveChanges';

type IntakeActionName = 'pauseIntake' | 'resumeIntake' | 'archiveIntake' | 'deleteIntake';

/** Each action offers Undo, and resolves with whether it was saved. */
export function useIntakeActions({ intake, logs }: IntakeWithLogs): Record<IntakeActionName, () => Promise<boolean>> {
  const saveChanges = useSaveChanges();

  function saveIntake(changes: Partial<Intake>, message: string): Promise<boolean> {
    const record = updateIntake(intake, changes, getLocalDate(new Date()));
    return saveChanges([{ entity: 'intakes', record }], message);
  }

  return {
    pauseIntake: () => saveIntake({ active: false }, `${intake.name} paused.`),
    resumeIntake: () => saveIntake({ active: true, archivedAt: null }, `${intake.name} is back on your list.`),
    archiveIntake: () =>
      saveIntake({ active: false, archivedAt: new Date().toISOString() }, `${intake.name} archived.`),
    deleteIntake: () =>
      saveChanges(
        [
          { entity: 'intakes', record: intake, isDeleted: true },
          ...logs.map((record): RecordChange => ({ entity: 'dose-logs', record, isDeleted: true })),
        ],
        `${intake.name} deleted.`,
      ),
  };
}
