import { addDays, type LocalDate } from '../dates/localDate';
import type { DoseLog, Intake, IntakeSchedule } from '../records/schemas/intake';
import { findLastTakenDose, isTaken } from './doseLogs';
import type { DoseSlot } from './slots';

const MAX_PROJECTED_DAY_COUNT = 3650;
const LOW_SUPPLY_DAY_COUNT = 7;
const LOW_DOSE_COUNT = 2;

export type StockLevel = 'untracked' | 'ok' | 'low' | 'empty';
type StockFields = Pick<Intake, 'stockCount' | 'stockCountedAt'>;

/** Derived from the logs, because a stored counter would lose a dose when two phones write it. Null when untracked. */
export function getDosesLeft({ stockCount, stockCountedAt }: StockFields, logs: readonly DoseLog[]): number | null {
  if (stockCount === null) return null;
  const takenCount = logs.filter((log) => isTaken(log) && log.takenAt > (stockCountedAt ?? '')).length;
  return Math.max(0, stockCount - takenCount);
}

/** Returns how many days `dosesLeft` lasts, or null without a schedule. */
function getSupplyDayCount({ schedule }: Pick<Intake, 'schedule'>, dosesLeft: number): number | null {
  return schedule && (dosesLeft * schedule.everyNDays) / schedule.timesOfDay.length;
}

/** Returns the date of the last of `dosesLeft` doses from `nextDose` on, or null if it is over ten years away. */
export function getLastSuppliedDate(schedule: IntakeSchedule, nextDose: DoseSlot, dosesLeft: number): LocalDate | null {
  const earlierSlotCount = schedule.timesOfDay.filter((time) => time < nextDose.time).length;
  const dayCount = Math.floor((earlierSlotCount + dosesLeft - 1) / schedule.timesOfDay.length) * schedule.everyNDays;
  return dayCount > MAX_PROJECTED_DAY_COUNT ? null : addDays(nextDose.date, dayCount);
}

export function getStockLevel(intake: Pick<Intake, 'schedule'>, dosesLeft: number | null): StockLevel {
  if (dosesLeft === null) return 'untracked';
  if (dosesLeft === 0) return 'empty';
  const supplyDayCount = getSupplyDayCount(intake, dosesLeft) ?? Infinity;
  return dosesLeft <= LOW_DOSE_COUNT || supplyDayCount <= LOW_SUPPLY_DAY_COUNT ? 'low' : 'ok';
}

/** Records that `stockCount` doses are on hand after every dose in `logs`. Null stops tracking. */
export function countStock(stockCount: number | null, logs: readonly DoseLog[], now: Date): StockFields {
  if (stockCount === null) return { stockCount, stockCountedAt: null };
  const lastDose = findLastTakenDose(logs);
  const countTime = Math.max(now.getTime(), lastDose ? Date.parse(lastDose.takenAt) : 0);
  return { stockCount, stockCountedAt: new Date(countTime).toISOString() };
}
