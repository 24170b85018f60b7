import { sortItems } from '../../collections/lists';
import { LOWEST_FOOD_RANK, type SearchableFood } from './commonFood';
import { findByPrefix, getMaxEditDistance, listCorrections, type FoodIndex, type IndexedFood } from './foodIndex';
import { completeVariantSpellings, tokenizeQuery } from './foodTokens';
import { sortByCosts } from './sortByCosts';

export const FOOD_SEARCH_LIMIT = 30;

interface SearchOptions {
  limit?: number;
  /** How often the member has logged each food, by id. */
  useCounts?: ReadonlyMap<string, number>;
  /** Whether a word that starts no indexed word is replaced by similar words. Defaults to true. */
  correctsTypos?: boolean;
}

/** The accepted spellings of one query word. */
type QueryTerm = string[];

// Costs are in units of popularity rank. A name that equals the query beats any rank.
const INEXACT_NAME_COST = LOWEST_FOOD_RANK;
const PREFIX_COST = 1.5;
const OUTSIDE_PHRASE_COST = 3;
const UNMATCHED_HEAD_COST = 1;
const UNMATCHED_TOKEN_COST = 0.5;
const EXACT_ALIAS_COST = 0.25;
const INEXACT_ALIAS_COST = 3;
/** The phrases before this index come from the food's name. */
const FIRST_ALIAS_INDEX = 2;

function expandToken(index: FoodIndex, token: string, correctsTypos: boolean): QueryTerm {
  const maxDistance = getMaxEditDistance(token);
  if (maxDistance === 0) return [token];
  const spellings = [token, ...completeVariantSpellings(token)];
  if (!correctsTypos || spellings.some((spelling) => findByPrefix(index, spelling).length > 0)) return spellings;
  const closestTokens = listCorrections(index, token, 1);
  return closestTokens.length > 0 ? closestTokens : listCorrections(index, token, maxDistance);
}

function matchesTerm(token: string, term: QueryTerm): boolean {
  return term.some((prefix) => token.startsWith(prefix));
}

function computePhraseCost(phrase: string[], terms: QueryTerm[], isAlias: boolean): number {
  const unmatchedTokens = phrase.filter((token) => !terms.some((term) => matchesTerm(token, term)));
  let cost = unmatchedTokens.length * UNMATCHED_TOKEN_COST;
  // The head is the last word, or the one before "with": "coffee with milk" is not a milk.
  const headToken = phrase[(phrase.includes('with') ? phrase.indexOf('with') : phrase.length) - 1];
  if (unmatchedTokens.includes(headToken ?? '')) cost += UNMATCHED_HEAD_COST;
  for (const term of terms) {
    if (phrase.some((token) => term.includes(token))) continue;
    cost += PREFIX_COST;
    if (!phrase.some((token) => matchesTerm(token, term))) cost += OUTSIDE_PHRASE_COST;
  }
  if (cost === 0) return isAlias ? EXACT_ALIAS_COST : 0;
  return cost + INEXACT_NAME_COST + (isAlias ? INEXACT_ALIAS_COST : 0);
}

function computeCosts({ food, getPhrases }: IndexedFood, terms: QueryTerm[], useCount: number): number[] {
  const isPersonal = food.source !== 'db' || useCount > 0;
  const phraseCosts = getPhrases().map((phrase, index) => computePhraseCost(phrase, terms, index >= FIRST_ALIAS_INDEX));
  const popularityCost = isPersonal ? -Math.log2(1 + useCount) : (food.rank ?? 0);
  return [
    Number(!isPersonal),
    Number(!isPersonal && food.rank === undefined),
    Math.min(...phraseCosts) + popularityCost,
    food.name.length,
  ];
}

/**
 * Lists the foods in which every word of `query` starts a word of the name, an alias or the brand.
 * The member's own and logged foods come first, then common foods, then the rest.
 */
export function searchFoods(index: FoodIndex, query: string, options: SearchOptions = {}): SearchableFood[] {
  const { limit = FOOD_SEARCH_LIMIT, useCounts, correctsTypos = true } = options;
  const tokens = sortItems(tokenizeQuery(query), (token) => token.length, 'descending');
  const terms = tokens.map((token) => expandToken(index, token, correctsTypos));

  const [longestTerm = []] = terms;
  const candidates = new Set(longestTerm.flatMap((prefix) => findByPrefix(index, prefix)));
  const matches = [...candidates].filter((entry) =>
    terms.every((term) => entry.tokens.some((token) => matchesTerm(token, term))),
  );
  return sortByCosts(matches, (entry) => computeCosts(entry, terms, useCounts?.get(entry.food.id) ?? 0))
    .slice(0, limit)
    .map((entry) => entry.food);
}
