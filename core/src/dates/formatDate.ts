import { format } from 'date-fns/format';

import { countDaysBetween, getLocalInstant, type LocalDate, type TimeOfDay } from './localDate';

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats `date` with a date-fns `pattern`; the default gives "Jan 14". */
export function formatDate(date: LocalDate, pattern = 'MMM d'): string {
  return format(getLocalInstant(date), pattern);
}

/** Returns "Today", "Yesterday", "Tomorrow" or "Thu, Jan 14"; dates over 300 days away name the year. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  return RELATIVE_DAY_LABELS[dayOffset] ?? formatDate(date, Math.abs(dayOffset) > 300 ? 'MMM d, yyyy' : 'EEE, MMM d');
}

/** Returns "Dec 28 – Jan 31". */
export function formatDateRange(startDate: LocalDate, endDate: LocalDate): string {
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** Returns "8:00 PM" in the runtime's time zone. */
export function formatTime(instant: Date | string): string {
  return format(instant, 'h:mm a');
}

/** Returns "8:00 PM" for "20:00". */
export function formatTimeOfDay(timeOfDay: TimeOfDay): string {
  return formatTime(getLocalInstant('2000-01-01', timeOfDay));
}
