import { groupItems, sortItems } from '../../collections/lists';
import { normalizeText } from '../../text/normalizeText';
import type { RecipeContent } from './recipeServing';

/** Keeps the first recipe of each name, so that a member's copy hides the recipe that it was copied from. */
export function removeDuplicateRecipes(recipes: readonly RecipeContent[]): RecipeContent[] {
  return [...groupItems(recipes, (recipe) => normalizeText(recipe.name)).values()].flatMap((group) =>
    group.slice(0, 1),
  );
}

/** Returns the recipes whose name or ingredients have a word starting with each word of `query`; name matches first. */
export function searchRecipes(recipes: readonly RecipeContent[], query: string): RecipeContent[] {
  const prefixes = normalizeText(query)
    .split(' ')
    .map((word) => word.replace(/(.{3})e?s$/, '$1'));

  function matchesQuery(text: string): boolean {
    const words = ` ${normalizeText(text)}`;
    return prefixes.every((prefix) => words.includes(` ${prefix}`));
  }

  const matches = recipes.filter((recipe) =>
    matchesQuery([recipe, ...recipe.ingredients].map(({ name }) => name).join(' ')),
  );
  const sortedMatches = sortItems(matches, ({ name }) => name.toLowerCase());
  return sortItems(sortedMatches, ({ name }) => Number(matchesQuery(name)), 'descending');
}
