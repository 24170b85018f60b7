import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { ALLERGENS, type Allergen, type Diet } from '@core/profile/profileOptions';
import { z } from 'zod';

import type { SourceFood, SourceNutrients } from './createFood';
import { listServingPortions, optionalNumberSchema, optionalTextSchema } from './sourceFields';

const ALLERGEN_TAGS: Record<Allergen, string[]> = {
  milk: ['en:milk'],
  egg: ['en:eggs'],
  fish: ['en:fish'],
  shellfish: ['en:crustaceans', 'en:molluscs'],
  tree_nuts: ['en:nuts'],
  peanuts: ['en:peanuts'],
  gluten: ['en:gluten'],
  soy: ['en:soybeans'],
  sesame: ['en:sesame-seeds'],
};
const TAGGED_DIETS: Diet[] = ['vegan', 'vegetarian'];
/** Alcohol is given in percent by volume. */
const ETHANOL_GRAMS_PER_ML = 0.789;

const tagsSchema = z.array(z.string()).default([]).catch([]);
const fieldsSchema = z.record(z.string(), z.unknown()).default({}).catch({});
const aggregatedNutrientSchema = z.object({ value: optionalNumberSchema, source: optionalTextSchema });

const productSchema = z.object({
  code: z.string().regex(/^[\w-]{1,40}$/),
  product_name: optionalTextSchema,
  product_name_en: optionalTextSchema,
  brands: optionalTextSchema,
  serving_size: optionalTextSchema,
  serving_quantity: optionalNumberSchema,
  serving_quantity_unit: optionalTextSchema,
  unique_scans_n: z.int32().default(0).catch(0),
  last_modified_t: optionalNumberSchema,
  allergens_tags: tagsSchema,
  traces_tags: tagsSchema,
  ingredients_analysis_tags: tagsSchema,
  nutriments: fieldsSchema,
  nutrition: z
    .object({
      aggregated_set: z.object({ per: optionalTextSchema, preparation: optionalTextSchema, nutrients: fieldsSchema }),
    })
    .optional()
    .catch(undefined),
});
type Product = z.infer<typeof productSchema>;

/** A line of the export is a product; a saved API response holds it under `product`. */
const recordSchema = z.union([z.object({ product: productSchema }).transform(({ product }) => product), productSchema]);

/** Streams one value for each line of `text`: undefined for a line that is not JSON. */
export async function* readOpenFoodFactsRecords(text: Readable): AsyncGenerator<unknown> {
  for await (const line of createInterface({ input: text, crlfDelay: Infinity })) {
    if (line.trim() !== '') yield parseLine(line);
  }
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/** Reads `key` per 100 g from the label, in the current layout or the earlier `nutriments`. */
function readNutrient(product: Product, key: string): number | undefined {
  const aggregatedSet = product.nutrition?.aggregated_set;
  if (aggregatedSet?.per.startsWith('100') && aggregatedSet.preparation !== 'prepared') {
    const { data: nutrient } = aggregatedNutrientSchema.optional().safeParse(aggregatedSet.nutrients[key]);
    if (nutrient && !nutrient.source.startsWith('estimate')) return nutrient.value;
  }
  return optionalNumberSchema.parse(product.nutriments[`${key}_100g`]);
}

function readNutrients(product: Product): SourceNutrients {
  return {
    kcal: readNutrient(product, 'energy-kcal'),
    kilojoules: readNutrient(product, 'energy-kj') ?? readNutrient(product, 'energy'),
    protein: readNutrient(product, 'proteins'),
    carb: readNutrient(product, 'carbohydrates') ?? readNutrient(product, 'carbohydrates-total'),
    fat: readNutrient(product, 'fat'),
    alcohol: (readNutrient(product, 'alcohol') ?? 0) * ETHANOL_GRAMS_PER_ML,
  };
}

/** Returns null if `input` is not an Open Food Facts product. */
export function parseOpenFoodFactsRecord(input: unknown): SourceFood | null {
  const { data: product } = recordSchema.safeParse(input);
  if (!product) return null;

  const tags = [...product.allergens_tags, ...product.traces_tags];
  const allergens = ALLERGENS.filter((allergen) => ALLERGEN_TAGS[allergen].some((tag) => tags.includes(tag)));
  const hasServingWeight = /^(g|ml|)$/i.test(product.serving_quantity_unit);
  return {
    fallbackId: `off-${product.code}`,
    code: product.code,
    name: product.product_name_en.trim() || product.product_name,
    brand: product.brands.split(',')[0] ?? '',
    nutrients: readNutrients(product),
    portions: listServingPortions(product.serving_size, hasServingWeight ? product.serving_quantity : undefined),
    // A product without tags may only lack its ingredient list.
    allergens: product.allergens_tags.length > 0 ? allergens : null,
    diet: TAGGED_DIETS.find((diet) => product.ingredients_analysis_tags.includes(`en:${diet}`)) ?? null,
    isCrowdsourced: true,
    scanCount: product.unique_scans_n,
    revision: product.last_modified_t ?? 0,
  };
}
