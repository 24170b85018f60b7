import { getWeekdayIndex, type LocalDate, WEEKDAY_NAMES } from '../../dates/localDate';
import type { Meal } from '../foodOptions';

export interface MealTime {
  /** Null when the text names no meal, or several. */
  meal: Meal | null;
  namesSeveralMeals: boolean;
  /** Days from today: -1 is yesterday. */
  dayOffset: number;
}

type DayPhrase = [pattern: RegExp, dayOffset: number, impliedMeal: Meal | null];

const MEALS_BY_WORD = new Map<string, Meal>([
  ['breakfast', 'breakfast'],
  ['brunch', 'lunch'],
  ['lunch', 'lunch'],
  ['dinner', 'dinner'],
  ['supper', 'dinner'],
  ['snack', 'snack'],
]);
const MEAL = `(${[...MEALS_BY_WORD.keys()].join('|')})s?\\b`;
/** Words after which a meal's name is part of a food's name. */
const NOT_FOOD_NAME = '(?! (?:burrito|sandwich|sausage|cereal|tea|bar|roll|meat|wrap|muffin|biscuit|mix)(?:e?s)?\\b)';
const MEAL_PATTERNS = [
  new RegExp(
    `\\b(?:for|at|as|to|with|during) (?:(?:an?|my|the) )?(?:(?:morning|afternoon|evening|late) )?${MEAL}${NOT_FOOD_NAME}`,
    'gi',
  ),
  new RegExp(`(?:^|[.;\\n]) *(?:my )?${MEAL}${NOT_FOOD_NAME}(?: +(?:was|is|were)\\b| *[:-])?`, 'gi'),
];

const DAY_PHRASES: DayPhrase[] = [
  [/\b(?:a|1) week ago\b/i, -7, null],
  [/\b(?:the )?day before yesterday(?:['’]?s)?\b/i, -2, null],
  [/\byesterday morning(?:['’]?s)?\b/i, -1, 'breakfast'],
  [/\b(?:last night|yesterday evening)(?:['’]?s)?\b/i, -1, 'dinner'],
  [/\byesterday(?: afternoon)?(?:['’]?s)?\b/i, -1, null],
  [/\bthis morning(?:['’]?s)?\b/i, 0, 'breakfast'],
  [/\b(?:tonight|this evening)(?:['’]?s)?\b/i, 0, 'dinner'],
  [/\b(?:(?:earlier )?today|this afternoon|just now|earlier)(?:['’]?s)?\b/i, 0, null],
];
const DAYS_AGO_PATTERN = /\b(\d{1,2}) days? ago\b/i;
const WEEKDAY = `(?:${WEEKDAY_NAMES.join('|')})`;
const DAY_PART = '(?:morning|afternoon|evening|night)';
const MEALS_BY_DAY_PART = new Map<string, Meal>([
  ['morning', 'breakfast'],
  ['evening', 'dinner'],
  ['night', 'dinner'],
]);
/** What follows a weekday that is a date without "on" or "last". "Sunday roast" and "TGI Friday's" are not dates. */
const WEEKDAY_CONTEXT = `(?:['’]?s)? (?:${DAY_PART}|${[...MEALS_BY_WORD.keys()].join('|')}|i|we)\\b|[:,]|$`;
/** Captures the preposition, the weekday and the part of the day. */
const WEEKDAY_PATTERN = new RegExp(
  `\\b(?:(on|last) |(?=${WEEKDAY}(?:${WEEKDAY_CONTEXT})))(${WEEKDAY})(?: (${DAY_PART}))?(?:['’]s)?\\b`,
  'i',
);
/** "Leftover pizza from last night" says when the food was made, not when it was eaten. */
const LEFTOVER_ORIGIN_PATTERN = new RegExp(
  `(\\bleft ?overs?\\b[^,.]*?) from (?:last night|yesterday|(?:last )?${WEEKDAY})(?:['’]s \\w+)?`,
  'gi',
);

/** Reads a weekday as its latest occurrence up to `today`, or before `today` after "last". */
function findWeekdayPhrase(text: string, today: LocalDate): DayPhrase | undefined {
  const [, preposition, weekday, dayPart = ''] = WEEKDAY_PATTERN.exec(text.toLowerCase()) ?? [];
  if (weekday === undefined) return undefined;
  const daysAgo = (getWeekdayIndex(today) - WEEKDAY_NAMES.indexOf(weekday) + 7) % 7;
  const dayOffset = daysAgo === 0 && preposition === 'last' ? -7 : 0 - daysAgo;
  return [WEEKDAY_PATTERN, dayOffset, MEALS_BY_DAY_PART.get(dayPart) ?? null];
}

function findDayPhrase(text: string, today?: LocalDate): DayPhrase {
  const phrase = DAY_PHRASES.find(([pattern]) => pattern.test(text));
  const weekdayPhrase = today ? findWeekdayPhrase(text, today) : undefined;
  const daysAgo = Number(DAYS_AGO_PATTERN.exec(text)?.[1] ?? 0);
  return phrase ?? weekdayPhrase ?? [DAYS_AGO_PATTERN, 0 - daysAgo, null];
}

/** Finds the meal and day that `text` names, and returns them with the rest. Without `today`, a weekday is not read. */
export function extractMealTime(text: string, today?: LocalDate): MealTime & { remainder: string } {
  let remainder = text.replace(LEFTOVER_ORIGIN_PATTERN, '$1');
  const [dayPattern, dayOffset, impliedMeal] = findDayPhrase(remainder, today);
  remainder = remainder.replace(dayPattern, '').replace(/ +/g, ' ');

  const meals = new Set<Meal | undefined>();
  for (const pattern of MEAL_PATTERNS) {
    for (const [, word = ''] of remainder.matchAll(pattern)) meals.add(MEALS_BY_WORD.get(word.toLowerCase()));
    remainder = remainder.replace(pattern, ';');
  }
  const [meal = impliedMeal] = meals;
  const namesSeveralMeals = meals.size > 1;
  return { meal: namesSeveralMeals ? null : meal, namesSeveralMeals, dayOffset, remainder };
}
