import type { Food } from '@core/nutrition/food';
import { getMaxEditDistance, listTranspositions } from '@core/nutrition/matching/foodIndex';
import { FOOD_SEARCH_LIMIT } from '@core/nutrition/matching/searchFoods';

import type { Database } from '../db/pool';
import { FOOD_COLUMNS } from './queries';

/** Bounds the rows that are read and ranked for a common word. A rare word has fewer, so none of them is lost. */
const MAX_CANDIDATE_COUNT = 300;
/** A prefix with more completions than this is searched as a prefix, which reads all of their index entries. */
const MAX_COMPLETION_COUNT = 20;
const MIN_PREFIX_LENGTH = 3;
const MAX_CORRECTION_COUNT = 3;
const MAX_LOOSE_TOKEN_COUNT = 6;

/** Finds foods that match all of `terms`, each a tsquery. The most scanned come first, then the shortest names. */
async function findByTerms(database: Database, terms: string[]): Promise<Food[]> {
  // The subquery hides the words from the planner. Otherwise it scans the table for common words, expecting early
  // matches, and reads every row when they never occur together. `scan_count >= 5` is the predicate of an index.
  const { rows } = await database.query<Food>(
    `SELECT ${FOOD_COLUMNS} FROM (
       (SELECT * FROM foods WHERE search_vector @@ (SELECT $1::tsquery) AND scan_count >= 5 LIMIT $2)
       UNION ALL
       (SELECT * FROM foods WHERE search_vector @@ (SELECT $1::tsquery) AND scan_count < 5 LIMIT $2)
       LIMIT $2
     ) AS candidates
     ORDER BY scan_count DESC, length(search_vector), length(name), id
     LIMIT $3`,
    // Twice the limit leaves room for removing duplicates, such as one product in several sizes.
    [terms.map((term) => `(${term})`).join(' & '), MAX_CANDIDATE_COUNT, 2 * FOOD_SEARCH_LIMIT],
  );
  return rows;
}

async function createPrefixTerm(database: Database, token: string): Promise<string> {
  const { rows } = await database.query<{ token: string }>(
    `SELECT token FROM food_tokens WHERE token LIKE $1 || '_%' ORDER BY food_count DESC LIMIT $2`,
    [token, MAX_COMPLETION_COUNT + 1],
  );
  const isPrefixSearch = rows.length > MAX_COMPLETION_COUNT && token.length >= MIN_PREFIX_LENGTH;
  return isPrefixSearch ? `${token}:*` : [token, ...rows.map((row) => row.token)].join(' | ');
}

/** Adds similar tokens that are far more frequent than `token`, because imported names hold typos too. */
async function createCorrectedTerm(database: Database, token: string): Promise<string> {
  const maxDistance = getMaxEditDistance(token);
  if (maxDistance === 0) return token;
  const { rows } = await database.query<{ token: string }>(
    `SELECT token FROM (
       SELECT token, food_count, 1 AS distance FROM food_tokens WHERE token = ANY($3)
       UNION ALL
       SELECT token, food_count, levenshtein_less_equal(token, $1, $2) FROM food_tokens
       WHERE token LIKE left($1, 1) || '%' AND abs(length(token) - length($1)) <= $2
     ) AS candidates
     WHERE food_count > 10 * coalesce((SELECT food_count FROM food_tokens WHERE token = $1), 0) AND distance <= $2
     ORDER BY distance, food_count DESC LIMIT $4`,
    [token, maxDistance, listTranspositions(token), MAX_CORRECTION_COUNT],
  );
  return [token, ...rows.map((row) => row.token)].join(' | ');
}

/** Finds imported foods that have all of `tokens`, then those in which the last token starts a word. */
export async function searchImportedFoods(database: Database, tokens: string[]): Promise<Food[]> {
  const lastToken = tokens.at(-1);
  if (lastToken === undefined) return [];
  const wholeWordFoods = await findByTerms(database, tokens);
  if (wholeWordFoods.length >= FOOD_SEARCH_LIMIT) return wholeWordFoods;

  const prefixTerm = await createPrefixTerm(database, lastToken);
  if (prefixTerm === lastToken) return wholeWordFoods;
  return [...wholeWordFoods, ...(await findByTerms(database, [...tokens.slice(0, -1), prefixTerm]))];
}

/** Finds imported foods in which each of `tokens` starts a word or, failing that, is a typo for one. */
export async function searchImportedFoodsLoosely(database: Database, tokens: string[]): Promise<Food[]> {
  if (tokens.length === 0 || tokens.length > MAX_LOOSE_TOKEN_COUNT) return [];
  const prefixTerms = await Promise.all(tokens.map((token) => createPrefixTerm(database, token)));
  const prefixFoods = await findByTerms(database, prefixTerms);
  if (prefixFoods.length > 0) return prefixFoods;

  const correctedTerms = await Promise.all(tokens.map((token) => createCorrectedTerm(database, token)));
  return findByTerms(
    database,
    correctedTerms.map((term, index) => `${term} | ${prefixTerms[index]}`),
  );
}
