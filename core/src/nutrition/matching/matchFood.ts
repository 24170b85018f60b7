import { sortItems } from '../../collections/lists';
import type { SearchableFood } from './commonFood';
import {
  findByToken,
  getMaxEditDistance,
  listCorrections,
  listTranspositions,
  type FoodIndex,
  type IndexedFood,
} from './foodIndex';
import { tokenizeFoodText } from './foodTokens';
import { sortByCosts } from './sortByCosts';
import {
  COOKED_TOKENS,
  FLAVORED_KIND_TOKENS,
  GENERIC_KIND_TOKENS,
  isContentToken,
  SIGNIFICANT_TOKENS,
  UNCOOKED_TOKENS,
} from './vocabulary';

/** A meal names foods as eaten, a recipe as bought: "rice" is cooked in one and dry in the other. */
export type MatchContext = 'meal' | 'recipe';

type CookingState = 'cooked' | 'uncooked' | null;

interface Query {
  tokens: string[];
  contentTokens: string[];
  /** The last content token, which in English names the kind of food: "milk" in "chocolate milk". */
  headToken: string;
  state: CookingState;
  context: MatchContext;
}

interface Candidate {
  entry: IndexedFood;
  /** The food's longest name or alias whose tokens are all in the query, preferably in order. */
  phrase: string[];
  /** Content tokens of the query that the food lacks. */
  extraTokens: string[];
}

export interface FoodMatch {
  food: SearchableFood;
  phrase: string[];
  /** Whether the food accounts for every content word of the name. */
  isComplete: boolean;
}

/** Recipes name more brands and varieties than meals do. */
const MAX_EXTRA_TOKEN_COUNTS: Record<MatchContext, number> = { meal: 1, recipe: 3 };
/** The share of a USDA description's content words that a query must hold. */
const MIN_DESCRIPTION_COVERAGE = 0.5;
const MAX_NAME_TOKEN_COUNT = 24;
const MIN_CORRECTED_TOKEN_LENGTH = 5;
const MIN_SUBSTITUTED_TOKEN_LENGTH = 7;
/** A food of this energy density holds little water, so "dried" and "powdered" do not change it. */
const DRY_FOOD_MIN_KCAL_PER_100G = 230;

function getCookingState(tokens: string[]): CookingState {
  if (tokens.some((token) => COOKED_TOKENS.has(token))) return 'cooked';
  return tokens.some((token) => UNCOOKED_TOKENS.has(token)) ? 'uncooked' : null;
}

function getHeadToken(tokens: string[]): string {
  return tokens.filter(isContentToken).pop() ?? tokens[tokens.length - 1] ?? '';
}

/** Tells whether `food` has an everyday name, as opposed to a USDA description such as "Soup, onion, dry, mix". */
function hasPlainName(food: SearchableFood): boolean {
  return food.rank !== undefined || food.source !== 'db';
}

/** Returns the food that `token` alone names, if any. */
function findNamedFood(index: FoodIndex, token: string): SearchableFood | undefined {
  return findByToken(index, token).find(
    ({ food, getPhrases }) => hasPlainName(food) && getPhrases().some((phrase) => phrase.join(' ') === token),
  )?.food;
}

function createCandidate(entry: IndexedFood, query: Query): Candidate | null {
  const phrases = entry.getPhrases().filter((phrase) => phrase.every((token) => query.tokens.includes(token)));
  const [phrase] = sortByCosts(phrases, (tokens) => [
    -tokens.filter(isContentToken).length,
    -tokens.length,
    Number(!query.tokens.join(' ').includes(tokens.join(' '))),
  ]);
  if (!phrase?.length) return null;
  return { entry, phrase, extraTokens: query.contentTokens.filter((token) => !entry.tokens.includes(token)) };
}

function addsRestriction(flavor: SearchableFood, food: SearchableFood): boolean {
  const addsAllergen = flavor.allergens?.some((allergen) => !food.allergens?.includes(allergen)) ?? true;
  return addsAllergen || (flavor.diet !== 'vegan' && flavor.diet !== food.diet && food.diet !== 'omnivore');
}

/** Tells whether `token`, a word of the query that `food` lacks, may make the query another food. */
function changesFood(index: FoodIndex, token: string, food: SearchableFood, query: Query): boolean {
  if (token === 'dried' || token === 'powdered') return food.kcalPer100g < DRY_FOOD_MIN_KCAL_PER_100G;
  if (SIGNIFICANT_TOKENS.has(token)) return true;
  const namedFood = findNamedFood(index, token);
  if (namedFood) return !FLAVORED_KIND_TOKENS.has(query.headToken) || addsRestriction(namedFood, food);
  // An unknown word is nearly always a brand or variety in a recipe, but often names a dish in a meal.
  return query.context === 'meal' && findByToken(index, token).length === 0;
}

function isStrongMatch(index: FoodIndex, { entry, phrase, extraTokens }: Candidate, query: Query): boolean {
  const [nameTokens = []] = entry.getPhrases();
  if (query.state === 'cooked' && nameTokens[nameTokens.length - 1] === 'dry') return false;

  const isGenericKind = GENERIC_KIND_TOKENS.has(query.headToken);
  if (!hasPlainName(entry.food)) {
    const nameCoverage = query.contentTokens.length / new Set(nameTokens.filter(isContentToken)).size;
    return extraTokens.length === 0 && nameCoverage >= (isGenericKind ? 1 : MIN_DESCRIPTION_COVERAGE);
  }
  if (extraTokens.length === 0) return true;
  if (extraTokens.length > MAX_EXTRA_TOKEN_COUNTS[query.context]) return false;
  if (isGenericKind && phrase.filter(isContentToken).length === 1) return false;
  return !extraTokens.some((token) => changesFood(index, token, entry.food, query));
}

function computeStateCost(entry: IndexedFood, query: Query): number {
  const foodState = getCookingState(entry.getPhrases()[0] ?? []);
  if (foodState === null) return query.state === 'cooked' ? 1 : 0;
  const expectedState = query.state ?? (query.context === 'meal' ? 'cooked' : 'uncooked');
  return foodState === expectedState ? 0 : 2;
}

function computeCosts({ entry, phrase, extraTokens }: Candidate, query: Query): number[] {
  const { food, tokens } = entry;
  return [
    -phrase.filter(isContentToken).length,
    Number(!hasPlainName(food)),
    extraTokens.length,
    Number(getHeadToken(phrase) !== query.headToken),
    Number(food.source === 'db'),
    -phrase.length,
    computeStateCost(entry, query),
    query.tokens.filter((token) => !tokens.includes(token)).length,
    food.rank ?? 0,
    food.name.length,
  ];
}

function findBestMatch(index: FoodIndex, entries: IndexedFood[], query: Query): FoodMatch | null {
  const candidates = entries
    .flatMap((entry) => createCandidate(entry, query) ?? [])
    .filter((candidate) => isStrongMatch(index, candidate, query));
  const [best] = sortByCosts(candidates, (candidate) => computeCosts(candidate, query));
  return best ? { food: best.entry.food, phrase: best.phrase, isComplete: best.extraTokens.length === 0 } : null;
}

function matchTokens(index: FoodIndex, tokens: string[], context: MatchContext): FoodMatch | null {
  const query: Query = {
    tokens,
    contentTokens: [...new Set(tokens.filter(isContentToken))],
    headToken: getHeadToken(tokens),
    state: getCookingState(tokens),
    context,
  };
  const entries = findByToken(index, query.headToken);
  const plainMatch = findBestMatch(
    index,
    entries.filter(({ food }) => hasPlainName(food)),
    query,
  );
  return plainMatch?.isComplete ? plainMatch : findBestMatch(index, entries, query);
}

/** In a short word, one replaced letter usually makes another word: "batter" is not a typo for "butter". */
function isLikelyTypo(token: string, correction: string): boolean {
  const isSubstitution = correction.length === token.length && !listTranspositions(token).includes(correction);
  return !isSubstitution || token.length >= MIN_SUBSTITUTED_TOKEN_LENGTH;
}

function correctToken(index: FoodIndex, token: string): string {
  const isKnown = !isContentToken(token) || SIGNIFICANT_TOKENS.has(token) || findByToken(index, token).length > 0;
  if (isKnown || token.length < MIN_CORRECTED_TOKEN_LENGTH || getMaxEditDistance(token) === 0) return token;
  const corrections = listCorrections(index, token, 1).filter((correction) => isLikelyTypo(token, correction));
  return sortItems(corrections, (correction) => findByToken(index, correction).length, 'descending')[0] ?? token;
}

/** Like `matchFood`, with the evidence for the match. */
export function findFoodMatch(index: FoodIndex, name: string, context: MatchContext): FoodMatch | null {
  const tokens = tokenizeFoodText(name);
  if (tokens.length > MAX_NAME_TOKEN_COUNT) return null;
  const match = matchTokens(index, tokens, context);
  if (match?.isComplete) return match;

  const correctedTokens = tokens.map((token) => correctToken(index, token));
  if (correctedTokens.every((token, tokenIndex) => token === tokens[tokenIndex])) return match;
  const correctedMatch = matchTokens(index, correctedTokens, context);
  return correctedMatch?.isComplete ? correctedMatch : match;
}

/**
 * Returns the one food that `name` means, or null for a weak match. A match contains a whole name or alias of the food,
 * is of the same kind, and has no further word that would make it another food.
 */
export function matchFood(index: FoodIndex, name: string, context: MatchContext = 'meal'): SearchableFood | null {
  return findFoodMatch(index, name, context)?.food ?? null;
}
