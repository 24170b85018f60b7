import { DAY_MS, type LocalDate, type TimeOfDay } from '@core/dates/localDate';
import { normalizeText } from '@core/text/normalizeText';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Times have no seconds, because a spreadsheet drops them when it saves. */
export interface WallClockTime {
  localDate: LocalDate;
  timeOfDay: TimeOfDay | undefined;
}

const TIME_PATTERN = /^(\d{1,2}):(\d\d)(?::\d\d(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)?$/i;
const TIME_START_PATTERN = /(?:,? (?:at )?|T)(?=\d{1,2}:\d\d)/;
const YEAR_FIRST_PATTERN = /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/;
const DOTTED_PATTERN = /^(?<day>\d{1,2})\. ?(?<month>\d{1,2})\. ?(?<year>\d{4}|\d\d)$/;
const DAY_AND_NAME_PATTERN = /^(?<day>\d{1,2})\.?[ /-](?:de )?(?<month>\p{L}+)\.?,?[ /-](?:de )?(?<year>\d{4}|\d\d)$/u;
const NAME_AND_DAY_PATTERN = /^(?:\p{L}+, )?(?<month>\p{L}+)\.? (?<day>\d{1,2}),? (?<year>\d{4})$/u;
const UNAMBIGUOUS_PATTERNS = [YEAR_FIRST_PATTERN, DOTTED_PATTERN, DAY_AND_NAME_PATTERN, NAME_AND_DAY_PATTERN];
const PATTERNS_BY_ORDER: Record<DateOrder, RegExp[]> = {
  day_first: [...UNAMBIGUOUS_PATTERNS, /^(?<day>\d{1,2})[/-](?<month>\d{1,2})[/-](?<year>\d{4}|\d\d)$/],
  month_first: [...UNAMBIGUOUS_PATTERNS, /^(?<month>\d{1,2})[/-](?<day>\d{1,2})[/-](?<year>\d{4}|\d\d)$/],
};

const SERIAL_DATE_PATTERN = /^[3-9]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Records start in 1900 by UTC, which a local time early in that year can precede. */
const MIN_YEAR = 1901;

/** Hevy writes month names in the phone's language. */
const MONTH_NAME_LOCALES = ['en-US', 'en-GB', 'de', 'es', 'fr', 'it', 'nl', 'pt'];

const MONTHS_BY_NAME = new Map(
  MONTH_NAME_LOCALES.flatMap((locale) =>
    (['short', 'long'] as const).flatMap((month) => {
      const { format } = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
      return Array.from(
        { length: 12 },
        (_, index) => [normalizeText(format(Date.UTC(2000, index))), index + 1] as const,
      );
    }),
  ),
);

/** Parses "18:05", "18:05:30" or "6:05 PM". */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(text) ?? [];
  if (!hourText || Number(hourText) > (meridiem ? 12 : 23) || Number(minuteText) > 59) return null;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : Number(hourText);
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

function parseDate(text: string, dateOrder: DateOrder): LocalDate | null {
  const pattern = PATTERNS_BY_ORDER[dateOrder].find((candidate) => candidate.test(text));
  const { year, month, day } = pattern?.exec(text)?.groups ?? {};
  if (!year || !month) return null;

  const fullYear = Number(year.padStart(4, '20'));
  const monthIndex = (Number(month) || (MONTHS_BY_NAME.get(normalizeText(month)) ?? 0)) - 1;
  const date = new Date(Date.UTC(fullYear, monthIndex, Number(day)));
  // An impossible day or month overflows into another month.
  return fullYear >= MIN_YEAR && date.getUTCMonth() === monthIndex ? date.toISOString().slice(0, 10) : null;
}

/** A spreadsheet's serial date counts days, with the time as its fraction. */
function parseSerialDate(text: string): WallClockTime {
  const dayCount = Number(text.replace(',', '.'));
  const isoText = new Date(SERIAL_EPOCH_MS + Math.round((dayCount * DAY_MS) / 1000) * 1000).toISOString();
  return { localDate: isoText.slice(0, 10), timeOfDay: Number.isInteger(dayCount) ? undefined : isoText.slice(11, 16) };
}

/** Parses a date with an optional time. `dateOrder` applies only to forms such as "01/02/2026". */
export function parseWallClockTime(text: string, dateOrder: DateOrder): WallClockTime | null {
  if (SERIAL_DATE_PATTERN.test(text)) return parseSerialDate(text);
  const [dateText = '', timeText] = text.split(TIME_START_PATTERN);
  const localDate = parseDate(dateText, dateOrder);
  const timeOfDay = timeText === undefined ? undefined : parseTimeOfDay(timeText);
  return localDate && timeOfDay !== null ? { localDate, timeOfDay } : null;
}

export function dependsOnDateOrder(text: string): boolean {
  return /^\d{1,2}[/-]\d{1,2}[/-]/.test(text);
}

/** True when `text` is a valid but different date in each order. */
export function isAmbiguousDate(text: string): boolean {
  if (!dependsOnDateOrder(text)) return false;
  const [first, second] = DATE_ORDERS.map((dateOrder) => parseWallClockTime(text, dateOrder));
  return Boolean(first && second && first.localDate !== second.localDate);
}

/** Returns the only order in which `text` is a valid date, if there is exactly one. */
export function inferDateOrder(text: string): DateOrder | undefined {
  const validOrders = DATE_ORDERS.filter((dateOrder) => parseWallClockTime(text, dateOrder));
  return validOrders.length === 1 ? validOrders[0] : undefined;
}
