import { sortItems } from '../collections/lists';
import { formatTimeOfDay } from '../dates/formatDate';
import { getLocalDate, getLocalInstant, getTimeOfDay } from '../dates/localDate';
import type { Intake } from '../records/schemas/intake';
import { joinDetails } from './describeDoses';
import { joinPhrases } from './describeSchedule';
import { listOpenSlots } from './getNextDose';
import type { IntakeWithLogs } from './intakeSummary';
import { type DoseSlot, getSlotKey } from './slots';

/** iOS keeps 64 pending notifications; the other features share the remaining four. */
const MAX_PENDING_REMINDERS = 60;

export interface DoseReminder {
  slot: DoseSlot;
  at: Date;
  intakeIds: string[];
  title: string;
  body: string;
}

function describeReminder(intakes: Intake[], slot: DoseSlot, showsNames: boolean): { title: string; body: string } {
  const time = formatTimeOfDay(slot.time);
  if (!showsNames) {
    const subject = intakes.length === 1 ? 'a dose' : `${intakes.length} doses`;
    return { title: 'Dose reminder', body: `You have ${subject} scheduled for ${time}.` };
  }
  return {
    title: joinPhrases(intakes.map(({ name }) => name)),
    body: joinDetails([intakes.length === 1 && intakes[0]?.doseText, `Scheduled for ${time}`]),
  };
}

/** Returns the soonest reminders after `now`, in the runtime's time zone. Doses at the same time share one. */
export function planReminders(items: readonly IntakeWithLogs[], showsNames: boolean, now: Date): DoseReminder[] {
  const today = getLocalDate(now);
  const currentKey = getSlotKey({ date: today, time: getTimeOfDay(now) });
  const dosesBySlotKey = new Map<string, { slot: DoseSlot; intakes: Intake[] }>();
  for (const { intake, logs } of items.filter((item) => item.intake.hasReminders)) {
    // One extra dose day is listed, because the first may already be over.
    for (const slot of listOpenSlots(intake, logs, today, MAX_PENDING_REMINDERS + 1)) {
      const key = getSlotKey(slot);
      const intakes = [...(dosesBySlotKey.get(key)?.intakes ?? []), intake];
      if (key > currentKey) dosesBySlotKey.set(key, { slot, intakes });
    }
  }

  return sortItems(dosesBySlotKey, ([key]) => key)
    .slice(0, MAX_PENDING_REMINDERS)
    .map(([, { slot, intakes }]) => ({
      slot,
      at: getLocalInstant(slot.date, slot.time),
      intakeIds: intakes.map(({ id }) => id),
      ...describeReminder(intakes, slot, showsNames),
    }));
}
