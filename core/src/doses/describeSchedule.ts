import { formatDate, formatTimeOfDay } from '../dates/formatDate';
import type { LocalDate } from '../dates/localDate';
import type { IntakeSchedule } from '../records/schemas/intake';

/** Returns "a", "a and b" or "a, b and c". */
export function joinPhrases(phrases: readonly string[]): string {
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
}

function describeInterval(everyNDays: number, doseDate: LocalDate | undefined): string {
  if (everyNDays === 1) return 'Daily';
  if (everyNDays === 2) return 'Every other day';
  if (everyNDays === 7) return doseDate ? `${formatDate(doseDate, 'EEEE')}s` : 'Weekly';
  return everyNDays % 7 === 0 ? `Every ${everyNDays / 7} weeks` : `Every ${everyNDays} days`;
}

/** Returns "Daily at 8:00 AM and 8:00 PM". A late dose moves the weekday, so it is named only with `nextDoseDate`. */
export function describeSchedule(schedule: IntakeSchedule | null, nextDoseDate?: LocalDate): string {
  if (!schedule) return 'As needed';
  const times = [...schedule.timesOfDay].sort().map(formatTimeOfDay);
  return `${describeInterval(schedule.everyNDays, nextDoseDate)} at ${joinPhrases(times)}`;
}
