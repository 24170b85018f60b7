import type { Meal } from '../foodOptions';

export interface MealTime {
  /** Null when the text names no meal, or several. */
  meal: Meal | null;
  /** Days from today: -1 is yesterday. */
  dayOffset: number;
}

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

const DAY_PHRASES: [pattern: RegExp, dayOffset: number, impliedMeal: Meal | null][] = [
  [/\b(?:the )?day before yesterday(?:['’]?s)?\b/i, -2, null],
  [/\byesterday morning(?:['’]?s)?\b/i, -1, 'breakfast'],
  [/\b(?:last night|yesterday evening)(?:['’]?s)?\b/i, -1, 'dinner'],
  [/\byesterday(?: afternoon)?(?:['’]?s)?\b/i, -1, null],
  [/\bthis morning(?:['’]?s)?\b/i, 0, 'breakfast'],
  [/\b(?:tonight|this evening)(?:['’]?s)?\b/i, 0, 'dinner'],
  [/\b(?:(?:earlier )?today|this afternoon|just now|earlier)(?:['’]?s)?\b/i, 0, null],
];
const DAYS_AGO_PATTERN = /\b(\d{1,2}) days? ago\b/i;
/** "Leftover pizza from last night" says when the food was made, not when it was eaten. */
const LEFTOVER_ORIGIN_PATTERN = /(\bleft ?overs?\b[^,.]*?) from (?:last night|yesterday)(?:['’]s \w+)?/gi;

/** Finds the meal and day that `text` names, and returns them with the rest of the text. */
export function extractMealTime(text: string): MealTime & { remainder: string } {
  let remainder = text.replace(LEFTOVER_ORIGIN_PATTERN, '$1');
  const daysAgo = Number(DAYS_AGO_PATTERN.exec(remainder)?.[1] ?? 0);
  const [dayPattern = DAYS_AGO_PATTERN, dayOffset = 0 - daysAgo, impliedMeal = null] =
    DAY_PHRASES.find(([pattern]) => pattern.test(remainder)) ?? [];
  remainder = remainder.replace(dayPattern, '').replace(/ +/g, ' ');

  const meals = new Set<Meal | undefined>();
  for (const pattern of MEAL_PATTERNS) {
    for (const [, word = ''] of remainder.matchAll(pattern)) meals.add(MEALS_BY_WORD.get(word.toLowerCase()));
    remainder = remainder.replace(pattern, ';');
  }
  const [meal = impliedMeal] = meals;
  return { meal: meals.size > 1 ? null : meal, dayOffset, remainder };
}
