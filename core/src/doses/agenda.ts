import { sortItems } from '../collections/lists';
import { getLocalDate, getLocalInstant, HOUR_MS, type LocalDate, MINUTE_MS } from '../dates/localDate';
import type { DoseLog } from '../records/schemas/intake';
import type { IntakeSummary } from './intakeSummary';
import { listSlotsOnDate } from './planDose';
import { type DoseSlot, getSlotKey } from './slots';

const RECENT_DOSE_MS = 10 * MINUTE_MS;
const MAX_HOME_DOSE_COUNT = 3;

export interface AgendaEntry {
  summary: IntakeSummary;
  slot: DoseSlot;
  /** Null for an open slot. */
  log: DoseLog | null;
}

/** An open slot reads "Not logged" from an hour after its time. */
export function isOverdue({ date, time }: DoseSlot, now: Date): boolean {
  return now.getTime() - getLocalInstant(date, time).getTime() >= HOUR_MS;
}

/** Lists today's slots, logged or open, after any dose that is still open from an earlier day. */
export function listAgenda(summaries: readonly IntakeSummary[], today: LocalDate): AgendaEntry[] {
  const entries = summaries.flatMap((summary): AgendaEntry[] => {
    const { intake, logs, nextDose } = summary;
    if (!nextDose) return [];
    if (nextDose.date < today) return [{ summary, slot: nextDose, log: null }];
    const slots = listSlotsOnDate(intake, logs, today);
    if (nextDose.date > today && slots.every(({ log }) => !log)) return [];
    return slots.map(({ time, log }) => ({ summary, slot: { date: today, time }, log }));
  });
  return sortItems(entries, ({ slot }) => getSlotKey(slot));
}

interface HomeDose {
  summary: IntakeSummary;
  nextDose: DoseSlot;
  /** The dose taken in the last few minutes, if any. */
  recentDose: DoseLog | null;
}

/**
 * Selects the first few doses that are due, or the soonest one if none is. An intake that was just taken keeps its
 * position for a while, so that a second tap cannot land on another medicine's button.
 */
export function selectHomeDoses(
  summaries: readonly IntakeSummary[],
  now: Date,
): { doses: HomeDose[]; hiddenDueCount: number } {
  const today = getLocalDate(now);
  const scheduledDoses = summaries.flatMap((summary): HomeDose[] => {
    const { nextDose, lastDose } = summary;
    const isRecent = lastDose && now.getTime() - Date.parse(lastDose.takenAt) < RECENT_DOSE_MS;
    return nextDose ? [{ summary, nextDose, recentDose: isRecent ? lastDose : null }] : [];
  });
  const currentDoses = sortItems(
    scheduledDoses.filter(({ nextDose, recentDose }) => recentDose || nextDose.date <= today),
    ({ nextDose, recentDose }) => recentDose?.slotTime ?? nextDose.time,
  );
  if (currentDoses.length === 0) {
    const upcomingDoses = sortItems(scheduledDoses, ({ nextDose }) => getSlotKey(nextDose));
    return { doses: upcomingDoses.slice(0, 1), hiddenDueCount: 0 };
  }
  const hiddenDoses = currentDoses.filter(({ recentDose }) => !recentDose).slice(MAX_HOME_DOSE_COUNT);
  return { doses: currentDoses.filter((dose) => !hiddenDoses.includes(dose)), hiddenDueCount: hiddenDoses.length };
}
