/** A calendar date in the member's time zone, as `YYYY-MM-DD`. Local dates sort and compare as strings. */
export type LocalDate = string;

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the date of `instant` in the runtime's time zone. The server takes local dates from the phone instead. */
export function getLocalDate(instant: Date): LocalDate {
  return `${instant.getFullYear()}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
}

/** Returns the wall-clock time of `instant` in the runtime's time zone. */
export function getTimeOfDay(instant: Date): TimeOfDay {
  return `${padNumber(instant.getHours())}:${padNumber(instant.getMinutes())}`;
}

/** Returns the instant at which the runtime's wall clock shows `timeOfDay` on `date`. */
export function getLocalInstant(date: LocalDate, timeOfDay: TimeOfDay = '12:00'): Date {
  return new Date(`${date}T${timeOfDay}:00`);
}

// Date-only strings parse as UTC midnight, so the arithmetic below is independent of daylight saving time.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** In lowercase and in the order of `getWeekdayIndex`, for parsing text. */
export const WEEKDAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

/** Lists the dates from `startDate` through `endDate`, inclusive. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) => addDays(startDate, index));
}
