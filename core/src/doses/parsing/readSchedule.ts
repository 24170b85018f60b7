import { addDays, getWeekdayIndex, type LocalDate, type TimeOfDay, WEEKDAY_NAMES } from '../../dates/localDate';
import { isInRange } from '../../units/ranges';
import type { IntakeDraft } from '../intakeDraft';
import { DAY_INTERVAL_RANGE, MAX_TIMES_PER_DAY } from '../intakeOptions';
import { createTimeOfDay, getMinuteOfDay } from '../slots';
import { COUNT_SOURCE, parseCount, type PhraseScanner } from './phraseScanner';

type ScheduleDraft = Pick<IntakeDraft, 'isAsNeeded' | 'everyNDays' | 'dosesPerDay' | 'timesOfDay' | 'startDate'>;

const UNIT_DAY_COUNTS = new Map(Object.entries({ day: 1, week: 7, fortnight: 14, month: 30 }));
const DAY_PART_TIMES = new Map(
  Object.entries({
    morning: '08:00',
    breakfast: '08:00',
    noon: '12:00',
    midday: '12:00',
    lunch: '12:30',
    afternoon: '15:00',
    dinner: '19:00',
    supper: '19:00',
    evening: '20:00',
    night: '21:00',
    bed: '22:00',
    midnight: '00:00',
  }),
);

const WEEKDAY_SOURCE = `(?:${WEEKDAY_NAMES.join('|')})`;
const REPEAT_SOURCE = `(once|twice|(${COUNT_SOURCE}) ?(?:times?|[x×]))`;
const PER_SOURCE = '(?: (?:a|per|each|every) | ?/ ?)';
const RANGE_SOURCE = `(?:once|${COUNT_SOURCE})(?: to | or | ?[-–] ?)`;

const AS_NEEDED_SOURCE = String.raw`\b(?:only )?(?:(?:as|when|if)[ -](?:needed|required|necessary)|when(?:ever)? i need (?:it|to|one)|prn)\b`;
/** Frequencies that a schedule cannot express, or that leave a choice open. */
const UNSUPPORTED_SOURCE = String.raw`\b(?:${[
  `(?:up to |no more than |${RANGE_SOURCE})${REPEAT_SOURCE}(?:${PER_SOURCE}day| daily)`,
  `(?:twice|(?!1 ?[tx×]|one )${COUNT_SOURCE} ?(?:times|[x×]|days))(?:${PER_SOURCE}(?:week|month)| weekly| monthly)`,
  `every ${RANGE_SOURCE}${COUNT_SOURCE} (?:hours|days|weeks)`,
  'bi-?weekly|weekdays?|weekends?|except',
].join('|')})\b`;
const START_SOURCE = String.raw`\b(?:start(?:s|ing)?|beginning|from)(?: on| this| from)?( next)? (today|tomorrow|${WEEKDAY_SOURCE})\b`;
const DAILY_REPEAT_SOURCE = String.raw`\b${REPEAT_SOURCE}(?:${PER_SOURCE}day|[ -]daily)\b`;
const HOURLY_SOURCE = String.raw`\bevery (${COUNT_SOURCE}) ?(?:hours|hrs|h)\b`;
const INTERVAL_SOURCE = String.raw`\b(?:once |one time |1 ?x )?(?:every|each|a|per) (?:(other|second|${COUNT_SOURCE}) )?(day|week|fortnight|month)s?\b`;
const INTERVAL_ADVERB_SOURCE = String.raw`\b(?:once[ -])?(?:daily|everyday|(week|fortnight|month)ly)\b|/ ?day\b`;
const CLOCK_TIME_SOURCE = String.raw`\b(\d{1,2})(?:[:.]([0-5]\d))? ?(?:([ap])\.?m\b\.?|(?:o'clock )?(?:in the|at|every) (morning|afternoon|evening|night)\b)`;
const HOUR_24_SOURCE = String.raw`\b([01]?\d|2[0-3]):([0-5]\d)\b`;
const DAY_PART_SOURCE = String.raw`\b(?:(every|each)|in the|at|with|before|after|and|(?=morning and|mornings|evenings|nightly)) ?(?:my |the )?(${[...DAY_PART_TIMES.keys()].join('|')})(?: ?time|(s|ly))?\b`;

function findWeekdayDate(weekday: string, earliestDate: LocalDate): LocalDate {
  return addDays(earliestDate, (WEEKDAY_NAMES.indexOf(weekday.toLowerCase()) - getWeekdayIndex(earliestDate) + 7) % 7);
}

function readStartDate(scanner: PhraseScanner, today: LocalDate): LocalDate | null {
  const [, nextWord, dayText] = scanner.takeMatches(START_SOURCE)[0] ?? [];
  if (!dayText) return null;
  if (/^to/i.test(dayText)) return /today/i.test(dayText) ? today : addDays(today, 1);
  return findWeekdayDate(dayText, nextWord ? addDays(today, 1) : today);
}

function readDosesPerDay(scanner: PhraseScanner): number | null {
  const [, repeatText, countText] = scanner.takeMatches(DAILY_REPEAT_SOURCE)[0] ?? [];
  if (!repeatText) return null;
  if (countText) return parseCount(countText);
  return /twice/i.test(repeatText) ? 2 : 1;
}

function readDayInterval(scanner: PhraseScanner): number | null {
  const getDayCount = (unit = 'day'): number => UNIT_DAY_COUNTS.get(unit.toLowerCase()) ?? 1;
  const [interval] = scanner.takeMatches(INTERVAL_SOURCE);
  const [adverb] = scanner.takeMatches(INTERVAL_ADVERB_SOURCE);
  if (!interval) return adverb ? getDayCount(adverb[1]) : null;
  const [, countText = '1', unit] = interval;
  return (/other|second/i.test(countText) ? 2 : parseCount(countText)) * getDayCount(unit);
}

/** Reads "8 pm", "at 8 in the morning" and "20:00". "2 in the morning" without "at" may be a quantity, and is left. */
function readClockTimes(scanner: PhraseScanner): TimeOfDay[] {
  const twelveHourSource = String.raw`(?:\bat |(?=\d{1,2}(?::\d\d|(?:\.\d\d)? ?[ap]\.?m\b)))${CLOCK_TIME_SOURCE}`;
  const twelveHourMinutes = scanner.takeMatches(twelveHourSource).map(([, hour, minute = 0, letter, dayPart]) => {
    const isAfternoon = /^(?:p|afternoon|evening|night)$/i.test(letter ?? dayPart ?? '');
    return ((Number(hour) % 12) + (isAfternoon ? 12 : 0)) * 60 + Number(minute);
  });
  const otherMinutes = scanner
    .takeMatches(HOUR_24_SOURCE)
    .map(([, hour, minute]) => Number(hour) * 60 + Number(minute));
  return [...twelveHourMinutes, ...otherMinutes].map(createTimeOfDay);
}

/** A part of the day, such as "with breakfast", gives its usual time unless a clock time is stated. */
function readTimes(scanner: PhraseScanner): { times: TimeOfDay[]; statesDaily: boolean; impliesDaily: boolean } {
  const hasEveryDayPart = /\bevery (?:morning|afternoon|evening|night)\b/i.test(scanner.getRemainingText());
  const clockTimes = readClockTimes(scanner);
  const dayParts = scanner.takeMatches(DAY_PART_SOURCE);
  const dayPartTimes = dayParts.flatMap(([, , dayPart = '']) => DAY_PART_TIMES.get(dayPart.toLowerCase()) ?? []);
  return {
    times: [...new Set(clockTimes.length > 0 ? clockTimes : dayPartTimes)].sort().slice(0, MAX_TIMES_PER_DAY),
    statesDaily: hasEveryDayPart || dayParts.some(([, everyWord, , repeatSuffix]) => everyWord || repeatSuffix),
    impliesDaily: dayParts.length > 0 || clockTimes.length > 1,
  };
}

function listHourlyTimes(hourInterval: number, firstTime: TimeOfDay = '08:00'): TimeOfDay[] {
  const getTime = (_: unknown, index: number): TimeOfDay =>
    createTimeOfDay(getMinuteOfDay(firstTime) + index * hourInterval * 60);
  return Array.from({ length: 24 / hourInterval }, getTime).sort();
}

/** Reads the schedule phrases of a sentence. One that a schedule cannot express exactly is left unstated. */
export function readSchedule(scanner: PhraseScanner, kind: IntakeDraft['kind'], today: LocalDate): ScheduleDraft {
  const isAsNeeded = scanner.takeMatches(AS_NEEDED_SOURCE).length > 0;
  const hasUnsupportedPhrase = scanner.takeMatches(UNSUPPORTED_SOURCE).length > 0;
  const startDate = readStartDate(scanner, today);
  const weekdays = scanner.takeMatches(String.raw`\b(every other )?(${WEEKDAY_SOURCE})s?\b`);
  const dosesPerDay = readDosesPerDay(scanner);
  const hourInterval = parseCount(scanner.takeMatches(HOURLY_SOURCE)[0]?.[1] ?? '0');
  const dayInterval = readDayInterval(scanner);
  const { times, statesDaily, impliesDaily } = readTimes(scanner);
  // Many injections are weekly, so "in the evening" alone does not make one daily.
  const isDaily = statesDaily || (impliesDaily && kind !== 'injection');

  const [, everyOtherText, weekday] = weekdays[0] ?? [];
  const weekdayInterval = weekday ? (everyOtherText ? 14 : 7) : null;
  const everyNDays = dayInterval ?? weekdayInterval ?? (dosesPerDay || hourInterval || isDaily ? 1 : null);
  const isExpressible =
    !hasUnsupportedPhrase &&
    weekdays.length <= 1 &&
    [0, 2, 3, 4, 6, 8, 12, 24].includes(hourInterval) &&
    isInRange(dosesPerDay ?? 1, { min: 1, max: MAX_TIMES_PER_DAY }) &&
    isInRange(everyNDays ?? 1, DAY_INTERVAL_RANGE);
  if (isAsNeeded || !isExpressible)
    return { isAsNeeded, everyNDays: null, dosesPerDay: null, timesOfDay: [], startDate };
  return {
    isAsNeeded,
    everyNDays,
    dosesPerDay,
    timesOfDay: hourInterval ? listHourlyTimes(hourInterval, times[0]) : times,
    startDate: weekday ? findWeekdayDate(weekday, startDate ?? today) : startDate,
  };
}
