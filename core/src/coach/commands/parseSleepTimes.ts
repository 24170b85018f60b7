const TIME_SOURCE = String.raw`(\d{1,2})(?:[:.]([0-5]\d))? ?(am|pm)?`;
const SLEEP_TIMES_PATTERN = new RegExp(
  `^(?:slept|sleep:?)(?: from)? ${TIME_SOURCE} ?(?:to|till?|until|[-–]) ?${TIME_SOURCE}$`,
);
const HALF_DAY_MINUTES = 12 * 60;

interface StatedTime {
  minuteOfDay: number;
  /** True for "6:30", which may be either half of the day. */
  isAmbiguous: boolean;
}

function parseTime(hourText = '', minuteText = '0', meridiem?: string): StatedTime | null {
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 24)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'pm' ? 12 : 0) : hour;
  return {
    minuteOfDay: hourOfDay * 60 + Number(minuteText),
    isAmbiguous: !meridiem && hour <= 12 && !hourText.startsWith('0'),
  };
}

/** Returns the minutes between the times of "slept 11pm to 6:30". "Slept 6 to 7" may be a range of hours, and gives null. */
export function parseSleepTimes(text: string): number | null {
  const match = SLEEP_TIMES_PATTERN.exec(text);
  if (!match || !/\d:\d|[ap]m/.test(text)) return null;
  const start = parseTime(match[1], match[2], match[3]);
  const end = parseTime(match[4], match[5], match[6]);
  if (!start || !end) return null;
  const cycleMinutes = start.isAmbiguous || end.isAmbiguous ? HALF_DAY_MINUTES : 2 * HALF_DAY_MINUTES;
  return (end.minuteOfDay - start.minuteOfDay + 2 * HALF_DAY_MINUTES) % cycleMinutes || null;
}
