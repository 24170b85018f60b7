import { expandFractionCharacters } from '../../units/parseNumber';
import type { SearchableFood } from './commonFood';
import { convertAmount, type FoodAmount } from './convertAmount';
import type { FoodIndex } from './foodIndex';
import { tokenizeFoodText } from './foodTokens';
import { matchDescription, namesFood } from './matchDescription';
import { findFoodMatch, type MatchContext } from './matchFood';
import { findMeasure, isStandardMeasure } from './measures';
import { replaceNumberWords } from './numberWords';
import { NO_AMOUNT, parseAmount, type ParsedAmount } from './parseAmount';

export interface ResolvedItem extends FoodAmount {
  /** The line or phrase, with its amount. */
  text: string;
  /** The words that name the food, as written. */
  name: string;
  food: SearchableFood | null;
}

/** Names that mean another food in Britain and Ireland, with the American name of that food. */
const BRITISH_MEANINGS = new Map([
  ['chips', 'fries'],
  ['jelly', 'gelatin dessert'],
  ['tomato puree', 'tomato paste'],
  ['tomato purée', 'tomato paste'],
]);

function normalizeLine(line: string): string {
  const text = expandFractionCharacters(line.replace(/[®™]/g, ''))
    .replace(/[‐-―−]/g, '-')
    .replace(/×/g, 'x')
    .replace(/(\d)['’](?=\d{3})/g, '$1')
    .replace(/^(\d{1,2}) ?% of (?:the|my|an?) /i, (_, percentage: string) => `${Number(percentage) / 100} `)
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?T\.? (?!bone)/, '$1 tbsp ')
    .replace(/(\d) ?t\.? (?!bone)/, '$1 tsp ')
    .replace(/^[ •*·▢□-]+|[ .!*]+$/g, '')
    .replace(/^(?:[a-z]+ ){0,3}?(juice|zest|rind)(?: and [a-z ]+?)? (?:of|from) ([^,(]+)/i, '$2 $1 ');
  return replaceNumberWords(text);
}

function isWholeName(index: FoodIndex, text: string, context: MatchContext): boolean {
  const match = findFoodMatch(index, text, context);
  if (!match) return false;
  // After a measure, an alias is not enough: "cups noodles" is an amount of noodles, not "cup noodles".
  const startsWithMeasure = isStandardMeasure(findMeasure(text.replace(/ .*/, '')));
  const nameTokens = startsWithMeasure ? tokenizeFoodText(match.food.name) : match.phrase;
  return nameTokens.join(' ') === tokenizeFoodText(text).join(' ');
}

/** Reads names that start like an amount, such as "pound cake", "7 Up" and "2 Big Macs", as names. */
function parseWholeName(index: FoodIndex, text: string, context: MatchContext): ParsedAmount | null {
  if (isWholeName(index, text, context)) {
    return { amount: NO_AMOUNT, description: text, countLabel: null, isItemCount: false };
  }
  const [, count = '1', description] = /^(?:an?|(\d{1,2})) (.+)/i.exec(text) ?? [];
  if (description === undefined || !isWholeName(index, description, context)) return null;
  return { amount: { ...NO_AMOUNT, quantity: Number(count) }, description, countLabel: null, isItemCount: true };
}

/** A count of a one-word name implies a whole item: "2 peppers" are medium peppers, not black pepper. */
function getHint({ description, countLabel, isItemCount }: ParsedAmount): string {
  // As a word of a name, "bite" would make it another food.
  if (countLabel === 'bite') return '';
  return countLabel ?? (isItemCount && /^\w+ ?([,(]|$)/.test(description) ? 'medium' : '');
}

function getDescription({ description, countLabel }: ParsedAmount, locale: string): string {
  // In "4 cloves", the word that was read as the measure is the food.
  if (countLabel !== null && !namesFood(description)) return countLabel;
  const britishMeaning = /-(GB|IE)\b/.test(locale) ? BRITISH_MEANINGS.get(description.toLowerCase()) : undefined;
  return britishMeaning ?? description;
}

/** Reads one amount of one food, such as "2½ tbsp olive oil", "1 (14 oz) can tomatoes" or "chicken 150g". */
export function resolveIngredientLine(
  index: FoodIndex,
  line: string,
  locale = 'en-US',
  context: MatchContext = 'recipe',
): ResolvedItem {
  const text = normalizeLine(line);
  const parsed = parseWholeName(index, text, context) ?? parseAmount(text, locale);

  const { name, food } = matchDescription(index, getDescription(parsed, locale), getHint(parsed), context);
  return { text: line.trim(), name: name || line.trim(), food, ...convertAmount(parsed.amount, food, name) };
}
