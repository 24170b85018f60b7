import SearchableMap from 'minisearch/SearchableMap';

import type { SearchableFood } from './commonFood';
import { listIndexTokens, tokenizeFoodText } from './foodTokens';

export interface IndexedFood {
  food: SearchableFood;
  /** Every token of the name, aliases and brand. */
  tokens: string[];
  /** The tokens of each way to name the food: its name, its name up to a comma or bracket, then each alias. */
  getPhrases: () => string[][];
}

type TokenTable = SearchableMap<IndexedFood[]>;

export interface FoodIndex {
  foodsById: ReadonlyMap<string, SearchableFood>;
  getTokenTables: () => TokenTable[];
}

function memoizeResult<Result>(compute: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= compute());
}

function indexFood(food: SearchableFood): IndexedFood {
  const aliases = food.aliases ?? [];
  return {
    food,
    tokens: listIndexTokens([food.name, ...aliases, food.brand ?? ''].join(' ')),
    getPhrases: memoizeResult(() =>
      [food.name, food.name.replace(/(\w.*?)[,(].*/, '$1'), ...aliases].map(tokenizeFoodText),
    ),
  };
}

function buildTokenTable(foods: readonly SearchableFood[]): TokenTable {
  const table: TokenTable = new SearchableMap();
  for (const entry of foods.map(indexFood)) {
    for (const token of entry.tokens) table.fetch(token, () => []).push(entry);
  }
  return table;
}

/** Returns an index of `baseIndex`'s foods and `foods`, sharing the tables of `baseIndex`. */
export function extendFoodIndex(baseIndex: FoodIndex, foods: readonly SearchableFood[]): FoodIndex {
  const foodsById = new Map(baseIndex.foodsById);
  for (const food of foods) foodsById.set(food.id, food);
  return { foodsById, getTokenTables: memoizeResult(() => [...baseIndex.getTokenTables(), buildTokenTable(foods)]) };
}

/** Creates an index for `searchFoods` and `matchFood`. Its token table is built on first use. */
export function createFoodIndex(foods: readonly SearchableFood[]): FoodIndex {
  return extendFoodIndex({ foodsById: new Map(), getTokenTables: () => [] }, foods);
}

export function findByToken(index: FoodIndex, token: string): IndexedFood[] {
  return index.getTokenTables().flatMap((table) => table.get(token) ?? []);
}

/** Lists a food once for each of its tokens that starts with `prefix`. */
export function findByPrefix(index: FoodIndex, prefix: string): IndexedFood[] {
  return index.getTokenTables().flatMap((table) => [...table.atPrefix(prefix).values()].flat());
}

/** Returns how many edits may correct `token`: none for a number, or for a string too short or long to be a typo. */
export function getMaxEditDistance(token: string): number {
  if (token.length < 4 || token.length > 24 || /\d/.test(token)) return 0;
  return token.length < 7 ? 1 : 2;
}

/** Lists the strings that differ from `token` by one swap of adjacent letters. */
export function listTranspositions(token: string): string[] {
  return Array.from(
    { length: token.length - 1 },
    (_, index) => token.slice(0, index) + token.charAt(index + 1) + token.charAt(index) + token.slice(index + 2),
  );
}

/** Lists indexed tokens within one transposition of `token`, or `maxDistance` edits that keep its first letter. */
export function listCorrections(index: FoodIndex, token: string, maxDistance: number): string[] {
  const corrections = index
    .getTokenTables()
    .flatMap((table) => [
      ...listTranspositions(token).filter((candidate) => table.has(candidate)),
      ...[...table.fuzzyGet(token, maxDistance).keys()].filter((candidate) => candidate[0] === token[0]),
    ]);
  return [...new Set(corrections)];
}
