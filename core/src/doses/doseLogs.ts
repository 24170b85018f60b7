import { sortItems } from '../collections/lists';
import { MINUTE_MS } from '../dates/localDate';
import type { RecordFields } from '../records/entities';
import type { DoseLog, Intake } from '../records/schemas/intake';
import type { InjectionSite } from './intakeOptions';
import type { DoseTarget } from './planDose';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export function isTaken(log: Pick<DoseLog, 'status'>): boolean {
  return log.status === 'taken';
}

/** The phone and the server both write instants with `toISOString`, so they compare as strings. */
export function findLastTakenDose(logs: readonly DoseLog[]): DoseLog | null {
  let lastDose: DoseLog | null = null;
  for (const log of logs) {
    if (isTaken(log) && (!lastDose || log.takenAt > lastDose.takenAt)) lastDose = log;
  }
  return lastDose;
}

export function findLastDoseAtSite(logs: readonly DoseLog[], site: InjectionSite): DoseLog | null {
  return findLastTakenDose(logs.filter((log) => log.site === site));
}

export function sortNewestFirst(logs: readonly DoseLog[]): DoseLog[] {
  return sortItems(logs, (log) => `${log.localDate} ${log.slotTime ?? ''} ${log.takenAt}`, 'descending');
}

/**
 * Returns the instant of a dose that is taken now. It follows the stock count even when the phone that
 * counted has a slightly faster clock, so that the dose is subtracted.
 */
export function getCurrentDoseInstant({ stockCountedAt }: Intake, now: Date): Date {
  const leadMs = stockCountedAt ? Date.parse(stockCountedAt) - now.getTime() : -1;
  return leadMs >= 0 && leadMs < MAX_CLOCK_SKEW_MS ? new Date(now.getTime() + leadMs + 1) : now;
}

/** The log copies `doseText`, so that a later edit of the intake leaves history as it was. */
export function createDoseLogFields(
  intake: Pick<Intake, 'id' | 'doseText'>,
  status: DoseLog['status'],
  target: DoseTarget,
  takenAt: Date,
): RecordFields<DoseLog> {
  return {
    intakeId: intake.id,
    status,
    takenAt: takenAt.toISOString(),
    localDate: target.date,
    slotTime: target.time,
    doseText: intake.doseText,
    site: null,
    feeling: null,
    note: null,
  };
}
