import type { LocalDate } from '../../dates/localDate';
import { GRAMS_RANGE } from '../foodOptions';
import { extractMealTime, type MealTime } from './extractMealTime';
import { removeCircumstances, removeFillers } from './fillerWords';
import type { FoodIndex } from './foodIndex';
import { STANDARD_MEASURE_SOURCE } from './measures';
import { replaceNumberWords } from './numberWords';
import { parseQuickAdd, type QuickAdd } from './parseQuickAdd';
import { resolveIngredientLine, type ResolvedItem } from './resolveIngredientLine';
import { splitMealText } from './splitMealText';

export interface ParsedMeal extends MealTime {
  /** Empty for a quick add. */
  items: ResolvedItem[];
  quickAdd: QuickAdd | null;
}

/** The end of an item when amounts lead ("2 eggs 1 banana"), and when they trail ("rice 200g peas 80g"). */
const AMOUNT_BOUNDARY_PATTERNS = [/([a-z]{3}) (?=\d)/gi, new RegExp(`(\\d ?${STANDARD_MEASURE_SOURCE}) `, 'gi')];

/** Resolves `phrase` as one food or, failing that, as several without separators: "2 eggs 1 banana". */
function resolvePhrase(index: FoodIndex, phrase: string, locale: string): ResolvedItem[] {
  const item = resolveIngredientLine(index, phrase, locale, 'meal');
  if (item.food) return [item];
  const readings = AMOUNT_BOUNDARY_PATTERNS.map((pattern) =>
    phrase
      .replace(pattern, '$1;')
      .split(';')
      .map((part) => resolveIngredientLine(index, part, locale, 'meal')),
  );
  return readings.find((items) => items.every(({ food }) => food !== null)) ?? [item];
}

/** Reads milk without an amount after a hot drink, as in "coffee with oat milk", as a splash. */
function reduceToSplash(item: ResolvedItem, previous: ResolvedItem | undefined): ResolvedItem {
  const portion = item.food?.portions.find(({ label }) => label === 'splash');
  const isAddedToDrink = item.text === item.name && previous?.food?.portions.some(({ label }) => label === 'mug');
  return portion && isAddedToDrink ? { ...item, grams: portion.grams, portion } : item;
}

/** Raises a trace amount, such as a pinch, to the least that can be logged. */
function raiseToMinimum(item: ResolvedItem): ResolvedItem {
  const isTrace = item.grams !== null && item.grams > 0 && item.grams < GRAMS_RANGE.min;
  return isTrace ? { ...item, grams: GRAMS_RANGE.min, portion: null } : item;
}

/** Parses a typed or spoken meal ("2 eggs, a slice of toast and 200 ml milk") or bare calories ("450 kcal 30p"). */
export function parseMealText(index: FoodIndex, text: string, locale = 'en-US', today?: LocalDate): ParsedMeal {
  const normalizedText = removeCircumstances(replaceNumberWords(text.replace(/[^\S\n]+/g, ' ')));
  const { remainder, ...mealTime } = extractMealTime(normalizedText, today);
  const quickAdd = parseQuickAdd(removeFillers(remainder), locale);
  const phrases = quickAdd ? [] : splitMealText(index, remainder, locale);
  const items = phrases
    .flatMap((phrase) => resolvePhrase(index, phrase, locale))
    .map((item, itemIndex, allItems) => reduceToSplash(item, allItems[itemIndex - 1]))
    .map(raiseToMinimum);
  return { ...mealTime, items, quickAdd };
}
