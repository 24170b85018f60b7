import { DEFAULT_RECIPE_MEALS } from '@core/meals/mealOptions';
import type { Recipe } from '@core/records/schemas/meals';
import { type CheerioAPI, load } from 'cheerio/slim';

import { listTextLines } from './htmlText';
import { listJsonLdRecipes } from './jsonLd';
import { listMicrodataRecipes } from './microdata';
import { parseServings, readIngredientLines, readMeals, readStatedNutrients, readSteps } from './recipeFields';
import { findRecipeSections } from './recipeSections';
import { readLines, type SchemaNode } from './schemaNodes';

const SERVINGS_LINE_PATTERN = /^(?:serves|servings|yields?):? \d.{0,20}$/i;

export interface ParsedRecipe extends Pick<Recipe, 'name' | 'steps' | 'statedNutrients' | 'meals'> {
  /** Null when the page states none. */
  servings: number | null;
  ingredientLines: string[];
}

function readName($: CheerioAPI, nodes: SchemaNode[]): string {
  const heading = listTextLines($('h1').first()).join(' ');
  const pageTitles = [heading, $('meta[property="og:title"]').attr('content'), $('title').first().text()];
  return readLines([...nodes.map((node) => [node.name, node.headline]), pageTitles])[0] ?? '';
}

function readServings($: CheerioAPI, nodes: SchemaNode[]): number | null {
  return (
    parseServings(readLines(nodes.map((node) => [node.recipeyield, node.yield]))) ??
    parseServings(listTextLines($.root()).filter((line) => SERVINGS_LINE_PATTERN.test(line)))
  );
}

/** Reads the first schema.org recipe that lists ingredients, from JSON-LD, microdata or RDFa. Returns null without one. */
export function parseRecipePage(html: string): ParsedRecipe | null {
  const $ = load(html);
  const hasIngredients = (node: SchemaNode): boolean => readIngredientLines(node).length > 0;
  const jsonLdNodes = listJsonLdRecipes($);
  const jsonLdRecipe = jsonLdNodes.find(hasIngredients);
  const recipe = jsonLdRecipe ?? listMicrodataRecipes($).find(hasIngredients);
  if (!recipe) return null;

  // Some pages give the name and yield in JSON-LD, and only the ingredients in microdata.
  const summary = jsonLdRecipe ?? jsonLdNodes[0] ?? {};
  return {
    name: readName($, [recipe, summary]),
    servings: readServings($, [recipe, summary]),
    ingredientLines: readIngredientLines(recipe),
    steps: readSteps(recipe),
    statedNutrients: readStatedNutrients(recipe),
    meals: readMeals(recipe),
  };
}

/** Reads a page without structured data by its headings. Returns null unless they clearly delimit a recipe. */
export function parseUnstructuredPage(html: string): ParsedRecipe | null {
  const $ = load(html);
  const sections = findRecipeSections(listTextLines($.root()));
  if (!sections) return null;
  const name = readName($, []);
  return { ...sections, name, servings: readServings($, []), statedNutrients: null, meals: DEFAULT_RECIPE_MEALS };
}
