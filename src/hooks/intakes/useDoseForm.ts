import { getLocalDate, getLocalInstant, type TimeOfDay } from '@core/dates/localDate';
import { createDoseLogFields, getCurrentDoseInstant } from '@core/doses/doseLogs';
import type { InjectionSite } from '@core/doses/intakeOptions';
import type { IntakeSummary } from '@core/doses/intakeSummary';
import { type DoseTarget, selectDoseTarget } from '@core/doses/planDose';
import type { DoseLog } from '@core/records/schemas/intake';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { DoseFormParams } from '@/lib/intakes/intakeNavigation';

const FEELING_SEPARATOR = ', ';

interface DoseFormValues {
  status: DoseLog['status'];
  /** Null means the moment of saving. */
  takenAt: Date | null;
  /** Null selects the slot from `takenAt`. */
  slotTime: TimeOfDay | null;
  site: InjectionSite | null;
  feelings: string[];
  note: string;
}

export interface DoseForm {
  values: DoseFormValues;
  changeValues: (changes: Partial<DoseFormValues>) => void;
  /** The log that is being edited, as it was when the form opened. */
  editedLog: DoseLog | null;
  /** The intake's logs without this dose. */
  otherLogs: DoseLog[];
  hasChanges: boolean;
  /** False while the dose is the one that "Took it" or an earlier save has already checked. */
  needsRepeatCheck: boolean;
  /** Returns the log that a save at `now` would write. */
  createLog: (now: Date) => DoseLog;
}

function getInitialInstant({ timing, date, time }: DoseFormParams, now: Date): Date | null {
  const slotInstant = timing === 'earlier' && date ? getLocalInstant(date, time) : null;
  return slotInstant && slotInstant < now ? slotInstant : null;
}

function getInitialValues(log: DoseLog | null, params: DoseFormParams): DoseFormValues {
  return {
    status: log?.status ?? 'taken',
    takenAt: log ? getEditedInstant(log) : getInitialInstant(params, new Date()),
    slotTime: null,
    site: log?.site ?? null,
    feelings: log?.feeling ? log.feeling.split(FEELING_SEPARATOR) : [],
    note: log?.note ?? '',
  };
}

/** The `takenAt` of a skip is when it was marked, so changing it to taken starts from its slot. */
function getEditedInstant({ status, takenAt, localDate, slotTime }: DoseLog): Date {
  return status === 'taken' ? new Date(takenAt) : getLocalInstant(localDate, slotTime ?? undefined);
}

function getInitialTarget(log: DoseLog | null, { date, time }: DoseFormParams): DoseTarget | null {
  if (log) return { date: log.localDate, time: log.slotTime };
  return date && !Number.isNaN(getLocalInstant(date, time).getTime()) ? { date, time: time ?? null } : null;
}

/** The state of the screen that logs an injection, backdates a dose or edits a log. */
export function useDoseForm({ intake, logs }: IntakeSummary, params: DoseFormParams): DoseForm {
  const [editedLog] = useState(() => logs.find(({ id }) => id === params.logId) ?? null);
  const [logId] = useState(() => editedLog?.id ?? randomUUID());
  const [initialValues] = useState(() => getInitialValues(editedLog, params));
  const [values, setValues] = useState(initialValues);
  const otherLogs = logs.filter(({ id }) => id !== logId);

  function selectTarget(takenAt: Date, now: Date): DoseTarget {
    const isSameDay = getLocalDate(takenAt) === getLocalDate(initialValues.takenAt ?? now);
    const initialTarget = isSameDay ? getInitialTarget(editedLog, params) : null;
    const target = initialTarget ?? selectDoseTarget(intake, otherLogs, takenAt);
    return { ...target, time: values.slotTime ?? target.time };
  }

  function createLog(now: Date): DoseLog {
    const takenAt = values.takenAt ?? getCurrentDoseInstant(intake, now);
    const isTaken = values.status === 'taken';
    return {
      ...createDoseLogFields(intake, values.status, selectTarget(takenAt, now), takenAt),
      id: logId,
      updatedAt: now.toISOString(),
      deletedAt: null,
      doseText: editedLog?.doseText ?? intake.doseText,
      site: isTaken ? values.site : null,
      feeling: (isTaken && values.feelings.join(FEELING_SEPARATOR)) || null,
      note: values.note.trim() || null,
    };
  }

  const isTimingChanged = (['status', 'takenAt', 'slotTime'] as const).some(
    (name) => values[name] !== initialValues[name],
  );
  return {
    values,
    changeValues: (changes) => setValues((previousValues) => ({ ...previousValues, ...changes })),
    editedLog,
    otherLogs,
    hasChanges: values !== initialValues,
    needsRepeatCheck: values.status === 'taken' && (isTimingChanged || (!editedLog && params.timing !== 'now')),
    createLog,
  };
}
