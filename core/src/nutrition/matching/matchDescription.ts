import type { SearchableFood } from './commonFood';
import type { FoodIndex } from './foodIndex';
import { tokenizeFoodText } from './foodTokens';
import { findFoodMatch, type MatchContext } from './matchFood';
import { isContentToken } from './vocabulary';

interface DescribedFood {
  /** The words that name the food, without preparation notes. */
  name: string;
  food: SearchableFood | null;
}

const BRACKET_PATTERN = /[([]([^()[\]]*)[)\]]/g;
const NOTE_PATTERN =
  / (?:for|to|plus|such as|like|from|in|into|with|at|after|before|about|preferably|cut|as|if|per|mixed with|dissolved|or (?:more|less|so|to|as))\b.*/i;
const EXAMPLE_PATTERN = /\b(?:such as|like|preferably|e\.g\.) ([^,()]+)/i;
const CITRUS_PART_PATTERN = /\b(juice|zest)d?\b/i;

export function namesFood(text: string): boolean {
  return tokenizeFoodText(text).some((token) => isContentToken(token) && token !== 'and' && token !== 'or');
}

/** Joins the clauses up to the first that names a food: "skinless, boneless chicken, diced" loses only "diced". */
function extractName(clauses: string[]): string {
  const nameIndex = Math.max(0, clauses.findIndex(namesFood));
  return clauses
    .slice(0, nameIndex + 1)
    .join(' ')
    .replace(/\b(bone|skin|shell|tail|head)[ -](in|on)\b/gi, '')
    .replace(NOTE_PATTERN, '')
    .replace(/ and$/i, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Rewrites a European fat content as the table's nearest grade: "1,5%" as "2%", and "3,5%" as "whole". */
function roundFatPercentage(name: string): string {
  return name.replace(/\b\d[.,]\d+ ?%/, (percentageText) => {
    const percentage = Number.parseFloat(percentageText.replace(',', '.'));
    return Math.floor(percentage) === 3 ? 'whole' : `${Math.round(percentage)}%`;
  });
}

/** Lists "chicken stock" for "chicken or vegetable stock": the first alternative with each ending of the last. */
function listSharedHeadNames(alternatives: string[]): string[] {
  const lastWords = alternatives[alternatives.length - 1]?.split(' ') ?? [];
  // A last alternative with its own amount, as in "or 1 tsp dried", shares no words.
  if (alternatives.length < 2 || /^\d/.test(lastWords[0] ?? '')) return [];
  return lastWords.slice(1).map((_, index) => `${alternatives[0]} ${lastWords.slice(index + 1).join(' ')}`);
}

/**
 * Finds the food in an ingredient's description, which may hold notes and alternatives. `hint` is a word from the
 * amount that can select between foods: a "can" of tomatoes, a "sprig" of thyme.
 */
export function matchDescription(
  index: FoodIndex,
  description: string,
  hint: string,
  context: MatchContext,
): DescribedFood {
  const unbracketed = description.replace(BRACKET_PATTERN, ' ');
  const clauses = unbracketed.split(/,(?!\d+ ?%)|[;:]| - /).map((clause) => clause.trim());
  const name = extractName(clauses);
  // A recipe's "salt and pepper" is still mostly its first food; in a meal, the second would be lost.
  const alternatives = name.split(context === 'recipe' ? / (?:and\/or|or|and|&) |\/(?!\d)/i : / or /i);
  const citrusPart = CITRUS_PART_PATTERN.exec(clauses.slice(1).join(' '))?.[1];

  const completeNames = [
    ...(citrusPart && /\b(lemon|lime|orange)/i.test(name) ? [`${name} ${citrusPart}`] : []),
    ...(context === 'meal' ? [description, unbracketed] : []),
    ...clauses.slice(0, 1).filter(namesFood).map(roundFatPercentage),
    ...listSharedHeadNames(alternatives),
  ];
  for (const completeName of completeNames) {
    const match = findFoodMatch(index, `${hint} ${completeName}`, context);
    if (match?.isComplete && (match.food.rank !== undefined || completeName === description)) {
      return { name, food: match.food };
    }
  }

  const otherNames = [
    ...(EXAMPLE_PATTERN.exec(description)?.[1]?.split(' or ') ?? []),
    extractName([clauses.slice(0, 2).join(' ')]),
    ...[...description.matchAll(BRACKET_PATTERN)].map(([, content = '']) => content),
  ];
  const partialNames = [name, ...[...alternatives, ...(context === 'recipe' ? otherNames : [])].filter(namesFood)];
  for (const partialName of new Set(partialNames)) {
    const match = findFoodMatch(index, `${hint} ${partialName}`, context);
    if (match) return { name, food: match.food };
  }
  return { name, food: null };
}
