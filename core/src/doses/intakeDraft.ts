import type { LocalDate, TimeOfDay } from '../dates/localDate';
import type { RecordFields } from '../records/entities';
import type { Intake } from '../records/schemas/intake';
import type { IntakeKind } from './intakeOptions';
import { createTimeOfDay, getMinuteOfDay } from './slots';
import { countStock } from './stock';

const DEFAULT_FIRST_TIME = '08:00';
const DEFAULT_SPAN_MINUTES = 12 * 60;

/** What a sentence or a label states about an intake. Null, false and an empty list mean "not stated". */
export interface IntakeDraft {
  name: string | null;
  kind: IntakeKind | null;
  /** The source's own wording. */
  doseText: string | null;
  isAsNeeded: boolean;
  everyNDays: number | null;
  dosesPerDay: number | null;
  timesOfDay: TimeOfDay[];
  startDate: LocalDate | null;
  /** In doses. */
  stockCount: number | null;
}

/** Returns the stated times, or `dosesPerDay` reminder times spread over twelve hours if too few are stated. */
export function getDraftTimes({ dosesPerDay, timesOfDay }: IntakeDraft): TimeOfDay[] {
  const timeCount = dosesPerDay ?? 1;
  if (timesOfDay.length >= timeCount) return timesOfDay;
  const firstMinute = getMinuteOfDay(timesOfDay[0] ?? DEFAULT_FIRST_TIME);
  const stepMinutes = Math.round(DEFAULT_SPAN_MINUTES / Math.max(1, timeCount - 1));
  return Array.from({ length: timeCount }, (_, index) => createTimeOfDay(firstMinute + index * stepMinutes)).sort();
}

/** A draft that states no interval gives an as-needed intake. */
export function createIntakeFields(
  draft: IntakeDraft & { name: string },
  today: LocalDate,
  now: Date,
): RecordFields<Intake> {
  const { name, kind, doseText, everyNDays, startDate, stockCount } = draft;
  return {
    name,
    kind: kind ?? 'supplement',
    doseText: doseText ?? '',
    note: null,
    schedule: everyNDays ? { everyNDays, timesOfDay: getDraftTimes(draft), startDate: startDate ?? today } : null,
    previousSchedules: [],
    rescheduledAt: null,
    hasReminders: true,
    ...countStock(stockCount, [], now),
    active: true,
    archivedAt: null,
  };
}
