import { groupItems, sortItems } from '../collections/lists';
import { formatTimeOfDay } from '../dates/formatDate';
import { getLocalDate, getLocalInstant, getTimeOfDay } from '../dates/localDate';
import type { Intake } from '../records/schemas/intake';
import { joinDetails } from './describeDoses';
import { joinPhrases } from './describeSchedule';
import { listOpenSlots } from './getNextDose';
import type { IntakeWithLogs } from './intakeSummary';
import type { DoseSlot } from './slots';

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
  const currentKey = today + getTimeOfDay(now);
  const upcomingDoses = items
    .filter(({ intake }) => intake.hasReminders)
    .flatMap(({ intake, logs }) =>
      // The first dose day may already be over.
      listOpenSlots(intake, logs, today, MAX_PENDING_REMINDERS + 1).map((slot) => ({
        intake,
        key: slot.date + slot.time,
      })),
    )
    .filter(({ key }) => key > currentKey);

  const dosesByKey = groupItems(upcomingDoses, ({ key }) => key);
  return sortItems(dosesByKey, ([key]) => key)
    .slice(0, MAX_PENDING_REMINDERS)
    .map(([key, doses]) => {
      const slot = { date: key.slice(0, today.length), time: key.slice(today.length) };
      const intakes = doses.map(({ intake }) => intake);
      return {
        slot,
        at: getLocalInstant(slot.date, slot.time),
        intakeIds: intakes.map(({ id }) => id),
        ...describeReminder(intakes, slot, showsNames),
      };
    });
}
