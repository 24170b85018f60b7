import { GRAMS_RANGE } from '../foodOptions';
import { extractMealTime, type MealTime } from './extractMealTime';
import type { FoodIndex } from './foodIndex';
import { tokenizeFoodText } from './foodTokens';
import { namesFood } from './matchDescription';
import { findFoodMatch } from './matchFood';
import { STANDARD_MEASURE_SOURCE } from './measures';
import { replaceNumberWords } from './numberWords';
import { parseAmount } from './parseAmount';
import { parseQuickAdd, type QuickAdd } from './parseQuickAdd';
import { resolveIngredientLine, type ResolvedItem } from './resolveIngredientLine';

export interface ParsedMeal extends MealTime {
  /** Empty for a quick add. */
  items: ResolvedItem[];
  quickAdd: QuickAdd | null;
}

/** A comma between digits is part of a number, and a period after a unit is an abbreviation's. */
const CLAUSE_SEPARATOR_PATTERN = /[;\n+]|,(?!\d)|[.!](?: |$)/;
const UNIT_PERIOD_PATTERN = /\b(oz|lbs?|tsp|tbsp|fl|pkg|approx|dr)\./gi;
const CONNECTOR_PATTERN =
  /( (?:and then|(?:along|topped|served) with|followed by|and|with|w\/|&|on|in|over|plus|then) )/i;
/** The end of an item when amounts lead ("2 eggs 1 banana"), and when they trail ("rice 200g peas 80g"). */
const AMOUNT_BOUNDARY_PATTERNS = [/([a-z]{3}) (?=\d)/gi, new RegExp(`(\\d ?${STANDARD_MEASURE_SOURCE}) `, 'gi')];
const CONNECTOR_TOKENS = new Set(['and', 'with', 'on', 'in', 'over']);
const MAX_CONNECTORS_IN_NAME = 2;
const LEADING_FILLER_PATTERN =
  /^(?:[\s,;:]|(?:i|i['’]ve|i['’]m|we|just|also|then|and|with|plus|had|have|having|ate|eaten|eating|drank|was|please|can you|quick add|log|add|track|um+|uh+|oh|so|ok|okay)(?=[\s,;:]|$))+/i;
const TRAILING_FILLER_PATTERN = /(?:^| )(?:please|thanks|too|as well|on the side|on top)$/i;
const OMISSION_PATTERN = /(?:^| )(?:(?:with|but|and) )?(?:no|without|hold the) [a-z]+(?: or [a-z]+)?(?= and |$)/gi;

/** Lists each connector in `tokens` with the token before it, which tells "salad with chicken" from its reverse. */
function listConnectorPairs(tokens: string[]): string[] {
  return tokens.flatMap((token, index) => (CONNECTOR_TOKENS.has(token) ? `${tokens[index - 1]} ${token}` : []));
}

/** Tells whether `text` is one food whose name holds every connector in it, as "mac and cheese" does. */
function isCompoundName(index: FoodIndex, text: string, locale: string): boolean {
  const { description } = parseAmount(text, locale);
  const match = findFoodMatch(index, description, 'meal');
  const pairs = listConnectorPairs(tokenizeFoodText(description));
  // In "coffee with 50 ml milk", the second amount belongs to a food of its own.
  const hasInnerAmount = / (?:and|with|&|on|in) (?:[\d¼-¾]|an? |some |half (?=\w))/i.test(text);
  if (!match?.isComplete || pairs.length === 0 || hasInnerAmount) return false;
  return pairs.every((pair) => listConnectorPairs(match.phrase).includes(pair));
}

/** Splits `clause` at "and", "with" and the like, except inside a food's name. */
function splitClause(index: FoodIndex, clause: string, locale: string): string[] {
  // Phrases are at the even indexes, and the connectors between them at the odd ones.
  const parts = clause.split(CONNECTOR_PATTERN);
  const phrases: string[] = [];
  for (let start = 0; start < parts.length;) {
    let end = Math.min(parts.length, start + 1 + 2 * MAX_CONNECTORS_IN_NAME);
    while (end > start + 1 && !isCompoundName(index, parts.slice(start, end).join(''), locale)) end -= 2;
    phrases.push(parts.slice(start, end).join(''));
    start = end + 1;
  }
  return phrases;
}

function removeFillers(text: string): string {
  return text.replace(LEADING_FILLER_PATTERN, '').trim().replace(TRAILING_FILLER_PATTERN, '');
}

/** Tells whether `clause` only adds to `previous`: an amount ("milk, 200 ml") or a qualifier ("egg, fried"). */
function continuesClause(index: FoodIndex, previous: string, clause: string, locale: string): boolean {
  const { description } = parseAmount(clause, locale);
  if (findFoodMatch(index, description, 'meal')) return false;
  if (!namesFood(description)) return true;
  const previousName = parseAmount(previous, locale).description;
  return findFoodMatch(index, `${description} ${previousName}`, 'meal')?.isComplete ?? false;
}

function splitMealText(index: FoodIndex, text: string, locale: string): string[] {
  const separatedText = text.replace(UNIT_PERIOD_PATTERN, '$1').replace(/(\D),/g, '$1;');
  const clauses: string[] = [];
  for (const part of separatedText.split(CLAUSE_SEPARATOR_PATTERN)) {
    const clause = removeFillers(part).replace(OMISSION_PATTERN, '').trim();
    if (tokenizeFoodText(clause).length === 0) continue;
    const previous = clauses[clauses.length - 1];
    if (previous && continuesClause(index, previous, clause, locale)) clauses[clauses.length - 1] += `, ${clause}`;
    else clauses.push(clause);
  }
  return clauses
    .flatMap((clause) => splitClause(index, clause, locale))
    .map(removeFillers)
    .filter((phrase) => phrase !== '');
}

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
export function parseMealText(index: FoodIndex, text: string, locale = 'en-US'): ParsedMeal {
  const { remainder, ...mealTime } = extractMealTime(replaceNumberWords(text.replace(/[^\S\n]+/g, ' ')));
  const quickAdd = parseQuickAdd(removeFillers(remainder), locale);
  const phrases = quickAdd ? [] : splitMealText(index, remainder, locale);
  const items = phrases
    .flatMap((phrase) => resolvePhrase(index, phrase, locale))
    .map((item, itemIndex, allItems) => reduceToSplash(item, allItems[itemIndex - 1]))
    .map(raiseToMinimum);
  return { ...mealTime, items, quickAdd };
}
