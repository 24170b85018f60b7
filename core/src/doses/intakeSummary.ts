import { groupItems, sortItems } from '../collections/lists';
import { getLocalDate, getTimeOfDay } from '../dates/localDate';
import type { DoseLog, Intake } from '../records/schemas/intake';
import { findLastTakenDose } from './doseLogs';
import { getNextDose } from './getNextDose';
import type { DoseSlot } from './slots';
import { getDosesLeft, getStockLevel, type StockLevel } from './stock';

export interface IntakeWithLogs {
  intake: Intake;
  logs: readonly DoseLog[];
}

export interface IntakeSummary extends IntakeWithLogs {
  nextDose: DoseSlot | null;
  lastDose: DoseLog | null;
  dosesLeft: number | null;
  stockLevel: StockLevel;
}

/** Pairs each intake with its own logs, in name order. */
export function groupLogsByIntake(intakes: readonly Intake[], logs: readonly DoseLog[]): IntakeWithLogs[] {
  const logsByIntakeId = groupItems(logs, (log) => log.intakeId);
  return sortItems(intakes, ({ name, id }) => `${name.toLowerCase()} ${id}`).map((intake) => ({
    intake,
    logs: logsByIntakeId.get(intake.id) ?? [],
  }));
}

export function summarizeIntake({ intake, logs }: IntakeWithLogs, now: Date): IntakeSummary {
  const dosesLeft = getDosesLeft(intake, logs);
  return {
    intake,
    logs,
    nextDose: getNextDose(intake, logs, getLocalDate(now), getTimeOfDay(now)),
    lastDose: findLastTakenDose(logs),
    dosesLeft,
    stockLevel: getStockLevel(intake, dosesLeft),
  };
}
