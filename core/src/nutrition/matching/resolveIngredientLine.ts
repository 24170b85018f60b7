import { expandFractionCharacters } from '../../units/parseNumber';
import type { SearchableFood } from './commonFood';
import { convertAmount, type FoodAmount } from './convertAmount';
import type { FoodIndex } from './foodIndex';
import { tokenizeFoodText } from './foodTokens';
import { matchDescription, namesFood } from './matchDescription';
import { findFoodMatch, type MatchContext } from './matchFood';
import { replaceNumberWords } from './numberWords';
import { NO_AMOUNT, parseAmount, type ParsedAmount } from './parseAmount';

export interface ResolvedItem extends FoodAmount {
  /** The line or phrase, with its amount. */
  text: string;
  /** The words that name the food, as written. */
  name: string;
  food: SearchableFood | null;
}

function normalizeLine(line: string): string {
  const text = expandFractionCharacters(line.replace(/[®™]/g, ''))
    .replace(/[‐-―−]/g, '-')
    .replace(/×/g, 'x')
    .replace(/\s+/g, ' ')
    .replace(/^[ •*·▢□-]+|[ .!*]+$/g, '')
    .replace(/^(?:[a-z]+ ){0,3}?(juice|zest|rind)(?: and [a-z ]+?)? (?:of|from) ([^,(]+)/i, '$2 $1 ');
  return replaceNumberWords(text);
}

/** Reads names that start like an amount, such as "pound cake", "7 Up" and "2 Big Macs", as names. */
function parseWholeName(index: FoodIndex, text: string, context: MatchContext): ParsedAmount | null {
  const [, count, countedName = ''] = /^(an?|\d{1,2}) (.+)/i.exec(text) ?? [];
  const readings: [string, number | null][] = [
    [text, null],
    [countedName, Number(count) || 1],
  ];
  for (const [description, quantity] of readings) {
    const tokens = tokenizeFoodText(description);
    const match = tokens.length > 0 ? findFoodMatch(index, description, context) : null;
    const isName = match && tokenizeFoodText(match.food.name).join(' ') === tokens.join(' ');
    const isNumberedAlias = /^\d/.test(description) && match?.phrase.join(' ') === tokens.join(' ');
    if ((isName || isNumberedAlias) && count !== '0') {
      return { amount: { ...NO_AMOUNT, quantity }, description, countLabel: null };
    }
  }
  return null;
}

function getHint({ amount, countLabel }: ParsedAmount): string {
  const isCounted = amount.quantity !== null && amount.measure === null;
  return countLabel ?? (isCounted ? 'medium' : '');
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
  // In "4 cloves", the word that was read as the measure is the food.
  const isMeasureFood = parsed.countLabel !== null && !namesFood(parsed.description);
  const description = isMeasureFood ? (parsed.countLabel ?? '') : parsed.description;

  const { name, food } = matchDescription(index, description, getHint(parsed), context);
  return { text: line.trim(), name: name || line.trim(), food, ...convertAmount(parsed.amount, food, name) };
}
