import { DEFAULT_RECIPE_MEALS, RECIPE_SERVINGS_RANGE } from '@core/meals/mealOptions';
import { cleanIngredientLines, cleanStepLines } from '@core/meals/recipes/recipeText';
import { ENTRY_KCAL_RANGE, ENTRY_MACRO_RANGE, type Meal } from '@core/nutrition/foodOptions';
import { replaceNumberWords } from '@core/nutrition/matching/numberWords';
import type { StatedNutrients } from '@core/records/schemas/meals';
import { KILOJOULES_PER_KCAL } from '@core/units/conversions';
import { parseNumber } from '@core/units/parseNumber';
import { isInRange, type NumberRange } from '@core/units/ranges';

import { STEPS_HEADING_PATTERN } from './recipeSections';
import { isSchemaNode, listValues, readLines, type SchemaNode } from './schemaNodes';

const NUMBER = String.raw`(\d{1,6}(?:[.,]\d{1,20}){0,2})`;
/** Captures a whole number, or the end of a range. */
const COUNT = String.raw`(?<![\d/.,])(?:\d{1,3} ?(?:-|–|—|to|or) ?)?(\d{1,3})(?:\.0+)?(?![\d/]|[.,]\d)`;
const SERVING_COUNT_PATTERNS = [
  new RegExp(`${COUNT} ?(?:servings?|serves|portions?|people|persons?)\\b`, 'i'),
  new RegExp(`\\b(?:serves|servings?|feeds|portions?)\\D{0,12}${COUNT}`, 'i'),
];
const DOZEN_PATTERN = new RegExp(`${COUNT} dozen`, 'i');
/** A count that is not the size of a pan or the amount of a batch: "12 muffins", but not "9-inch" or "2 cups". */
const ITEM_COUNT_PATTERN = new RegExp(
  `(?<![x×] ?)${COUNT}(?! ?(?:\\d/\\d|[¼-¾⅓⅔])|[ -]?(?:inch|in\\b|cm|["”]|[x×] ?\\d|cups?\\b|k?g\\b|grams?|m?l\\b|lit(?:er|re)|oz|ounce|lbs?\\b|pound|quart|pint))`,
  'i',
);
const MEAL_PATTERNS: [pattern: RegExp, meals: Meal[]][] = [
  [/\b(?:main|dinner|lunch|supper|entr[eé]e)/i, DEFAULT_RECIPE_MEALS],
  [/\b(?:breakfast|brunch)/i, ['breakfast']],
  [/\b(?:snack|dessert|appetizer|cookie|cake|baking)/i, ['snack']],
  [/\b(?:sauce|condiment|dressing|drink|cocktail|beverage|side|bread)/i, []],
];

/** Describes an ingredient that is an item, such as a `PropertyValue` or a `HowToSupply`, as a line. */
function describeIngredientNode(node: SchemaNode): string {
  if (node.text) return readLines(node.text).join(' ');
  const quantity = isSchemaNode(node.requiredquantity) ? node.requiredquantity : node;
  const amount = quantity.value ?? node.requiredquantity ?? node.amount ?? node.quantity;
  return readLines([amount, quantity.unittext ?? quantity.unit, node.name ?? node.ingredient]).join(' ');
}

export function readIngredientLines(recipe: SchemaNode): string[] {
  const properties = [recipe.recipeingredient, recipe.ingredients, recipe.recipeingredients, recipe.ingredient];
  const values = properties.map(listValues).find((candidates) => candidates.length > 0) ?? [];
  const lineGroups = values.map((value) => (isSchemaNode(value) ? [describeIngredientNode(value)] : readLines(value)));
  if (lineGroups.length > 1) {
    // Within one of several values, a line break after a bare amount is template whitespace.
    return cleanIngredientLines(
      lineGroups.flatMap((lines) => (/^[^\p{L}]+(?:\p{L}{1,6}\.?)?$/u.test(lines[0] ?? '') ? lines.join(' ') : lines)),
    );
  }
  // A single line is the whole list, separated by commas.
  const lines = lineGroups.flat();
  return cleanIngredientLines(
    lines.length === 1 ? lines.flatMap((line) => line.split(/(?<!\d)[,;] ?(?=\p{N})/u)) : lines,
  );
}

export function readSteps(recipe: SchemaNode): string[] {
  const lines = readLines([recipe.recipeinstructions, recipe.instructions]);
  const isNumberedParagraph = lines.length === 1 && /^1[.)] /.test(lines[0] ?? '');
  const steps = isNumberedParagraph ? lines.flatMap((line) => line.split(/(?<=[.!]) ?(?=\d{1,2}[.)] )/)) : lines;
  return cleanStepLines(steps.filter((step) => !STEPS_HEADING_PATTERN.test(step)));
}

function findCount(texts: string[], pattern: RegExp, multiplier = 1): number | undefined {
  return texts
    .map((text) => Number(pattern.exec(text)?.[1]) * multiplier)
    .find((count) => isInRange(count, RECIPE_SERVINGS_RANGE));
}

/** Prefers a count of servings to a count of items: "1 loaf (10 servings)" is 10, and so is "1 loaf, 10 slices". */
export function parseServings(yieldLines: string[]): number | null {
  const texts = yieldLines.map(replaceNumberWords);
  const counts = [
    // A bare number is the count by which the page divides its nutrients, unless it is 1, as in "1 loaf".
    findCount(texts, /^(?!1$)(\d+)$/),
    ...SERVING_COUNT_PATTERNS.map((pattern) => findCount(texts, pattern)),
    findCount(texts, DOZEN_PATTERN, 12),
    findCount(texts, new RegExp(`${COUNT} (?:slices|pieces|squares)`, 'i')),
    findCount(texts, ITEM_COUNT_PATTERN),
  ];
  return counts.find((count) => count !== undefined) ?? null;
}

function findAmount(property: unknown, unitSource: string, range: NumberRange): number | null {
  const numberText = new RegExp(`${NUMBER} ?${unitSource}`, 'i').exec(readLines(property).join(' '))?.[1];
  const amount = numberText === undefined ? null : parseNumber(numberText);
  return amount !== null && isInRange(amount, range) ? amount : null;
}

function readKcal(calories: unknown): number | null {
  const kilojoules = findAmount(calories, '(?:kj|kilojoule)', ENTRY_KCAL_RANGE);
  if (kilojoules === null) return findAmount(calories, '', ENTRY_KCAL_RANGE);
  return findAmount(calories, 'k?cal', ENTRY_KCAL_RANGE) ?? kilojoules / KILOJOULES_PER_KCAL;
}

/** Returns the page's nutrients for one serving, or null when it states no energy or states it per 100 g. */
export function readStatedNutrients(recipe: SchemaNode): StatedNutrients | null {
  const nutrition = listValues(recipe.nutrition).find(isSchemaNode);
  const kcal = readKcal(nutrition?.calories);
  if (!nutrition || !kcal || /^(?:per )?100 ?(?:g|ml)/i.test(readLines(nutrition.servingsize).join(' '))) return null;
  return {
    kcal,
    proteinG: findAmount(nutrition.proteincontent, '', ENTRY_MACRO_RANGE),
    carbG: findAmount(nutrition.carbohydratecontent, '', ENTRY_MACRO_RANGE),
    fatG: findAmount(nutrition.fatcontent, '', ENTRY_MACRO_RANGE),
  };
}

/** Returns the meals that the recipe's category suits; none for a sauce, side or drink. */
export function readMeals(recipe: SchemaNode): Meal[] {
  const category = readLines(recipe.recipecategory).join(' ');
  const matches = MEAL_PATTERNS.filter(([pattern]) => pattern.test(category));
  return matches.length === 0 ? DEFAULT_RECIPE_MEALS : matches.flatMap(([, meals]) => meals);
}
