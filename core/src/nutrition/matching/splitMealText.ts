import { removeFillers } from './fillerWords';
import type { FoodIndex } from './foodIndex';
import { tokenizeFoodText } from './foodTokens';
import { namesFood } from './matchDescription';
import { findFoodMatch, matchFood } from './matchFood';
import { parseAmount } from './parseAmount';

/** A comma between digits is part of a number, and a period after a unit is an abbreviation's. */
const CLAUSE_SEPARATOR_PATTERN = /[;\n+]|,(?!\d)|[.!](?: |$)/;
const UNIT_PERIOD_PATTERN = /\b(oz|lbs?|tsp|tbsp|fl|pkg|approx|dr)\./gi;
const CONNECTOR_PATTERN =
  /( (?:and then|(?:along|topped|served) with|followed by|and|with|w\/?|&|on|in|over|plus|then) )/i;
const CONNECTOR_TOKENS = new Set(['and', 'with', 'on', 'in', 'over']);
const MAX_CONNECTORS_IN_NAME = 2;
/** Captures the name of the omitted food. */
const OMISSION_PATTERN =
  /(?:^| )(?:(?:with|but|and) )?(?:no|without|w\/o|hold|instead of) (?:the |any )?([a-z]+(?: [a-z]+)??)(?: or [a-z]+)?(?= (?:and|no|with) |$)/gi;
/** Without one of these, a dish no longer has the table's nutrients. */
const DISH_BASE_PATTERN = /^(?:bun|tortilla|crust)s?$/i;
/** Captures the first of two one-word fillings: "bacon" in "bacon and egg roll". */
const FILLED_DISH_PATTERN =
  /^([a-z]+(?: butter)?) (?:and|&) (?!an? |some )[a-z]+ (?:sandwich(?:es)?|(?:roll|wrap|toastie|pie|soup|quiche|omelet(?:te)?|smoothie)s?)$/i;
const FILLING_AISLES = new Set(['produce', 'meat', 'seafood', 'dairy', 'canned', 'condiments']);

/** Lists each connector in `tokens` with the token before it, which tells "salad with chicken" from its reverse. */
function listConnectorPairs(tokens: string[]): string[] {
  return tokens.flatMap((token, index) => (CONNECTOR_TOKENS.has(token) ? `${tokens[index - 1]} ${token}` : []));
}

function isFilledDish(index: FoodIndex, name: string): boolean {
  const filling = FILLED_DISH_PATTERN.exec(name)?.[1];
  return filling !== undefined && FILLING_AISLES.has(matchFood(index, filling)?.aisle ?? '');
}

/** Tells whether `text` is one food: a filled dish, or a name that holds every connector, as "mac and cheese" does. */
function isCompoundName(index: FoodIndex, text: string, locale: string): boolean {
  const { description } = parseAmount(text, locale);
  if (isFilledDish(index, description)) return true;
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

/** Removes "without cheese" and the like. In "no sugar yogurt", the words after "no" name no food, so they stay. */
function removeOmissions(index: FoodIndex, clause: string, locale: string): string {
  const remainder = clause.replace(OMISSION_PATTERN, (omission: string, name: string) => {
    const isFood = !name.includes(' ') || findFoodMatch(index, name, 'meal')?.isComplete;
    return isFood && !DISH_BASE_PATTERN.test(name) ? '' : omission;
  });
  if (remainder === clause) return clause;
  // "Cola no sugar" is the name of another food.
  return findFoodMatch(index, parseAmount(clause, locale).description, 'meal')?.isComplete ? clause : remainder.trim();
}

/** Tells whether `clause` only adds to `previous`: an amount ("milk, 200 ml") or a qualifier ("egg, fried"). */
function continuesClause(index: FoodIndex, previous: string, clause: string, locale: string): boolean {
  const { description } = parseAmount(clause, locale);
  if (findFoodMatch(index, description, 'meal')) return false;
  if (!namesFood(description)) return true;
  const previousName = parseAmount(previous, locale).description;
  return findFoodMatch(index, `${description} ${previousName}`, 'meal')?.isComplete ?? false;
}

/** Splits `text` into phrases of one food each. */
export function splitMealText(index: FoodIndex, text: string, locale: string): string[] {
  const separatedText = text
    .replace(UNIT_PERIOD_PATTERN, '$1')
    .replace(/(\D),/g, '$1;')
    .replace(/([a-z]{3}) ?\/(?= ?[a-z]{3})/gi, '$1;');
  const clauses: string[] = [];
  for (const part of separatedText.split(CLAUSE_SEPARATOR_PATTERN)) {
    const clause = removeFillers(part);
    if (tokenizeFoodText(clause).length === 0) continue;
    const previous = clauses[clauses.length - 1];
    if (previous && continuesClause(index, previous, clause, locale)) {
      clauses[clauses.length - 1] += `, ${clause}`;
    } else {
      const remainder = removeOmissions(index, clause, locale);
      if (remainder !== '') clauses.push(remainder);
    }
  }
  return clauses
    .flatMap((clause) => splitClause(index, clause, locale))
    .map(removeFillers)
    .filter((phrase) => phrase !== '');
}
