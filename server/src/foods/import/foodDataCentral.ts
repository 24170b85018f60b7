import { pipeline, type Readable } from 'node:stream';

import type { Portion } from '@core/nutrition/food';
import Pick from 'stream-json/filters/Pick.js';
import StreamArray from 'stream-json/streamers/StreamArray.js';
import { z } from 'zod';

import { createPortion } from '../portions';
import type { SourceFood } from './createFood';
import { listServingPortions, optionalNumberSchema, optionalTextSchema } from './sourceFields';

/** FoodData Central's ids for each nutrient, in order of preference. */
const NUTRIENT_IDS = {
  kcal: [1008, 2048, 2047],
  kilojoules: [1062],
  protein: [1003],
  carb: [1005, 1050],
  fat: [1004, 1085],
  alcohol: [1018],
};
/** Values of liquids are per 100 ml, so a milliliter counts as a gram. */
const SERVING_UNIT_PATTERN = /^(g|gm|grm|ml|mlt)$/i;
const PLACEHOLDER_BRAND_PATTERN = /^(not a branded item|no brand owner supplied)/i;

const portionSchema = z.object({
  gramWeight: optionalNumberSchema,
  amount: optionalNumberSchema,
  sequenceNumber: optionalNumberSchema,
  modifier: optionalTextSchema,
  portionDescription: optionalTextSchema,
  measureUnit: z.object({ name: z.string() }).catch({ name: 'undetermined' }),
});

const recordSchema = z.object({
  fdcId: optionalNumberSchema.pipe(z.int()),
  description: optionalTextSchema,
  brandName: optionalTextSchema,
  brandOwner: optionalTextSchema,
  gtinUpc: optionalTextSchema,
  servingSize: optionalNumberSchema,
  servingSizeUnit: optionalTextSchema,
  householdServingFullText: optionalTextSchema,
  foodNutrients: z
    .array(z.object({ nutrient: z.object({ id: optionalNumberSchema }).optional(), amount: optionalNumberSchema }))
    .catch([]),
  foodPortions: z.array(portionSchema).catch([]),
});

/** Streams the records of a download, which is one object with one array, such as `{"BrandedFoods": [...]}`. */
export async function* readFoodDataCentralRecords(text: Readable): AsyncGenerator<unknown> {
  // A failure destroys the last stream, so the loop throws it.
  const items = pipeline(
    text,
    Pick.withParser({ filter: /^\w+Foods$/, streamValues: false }),
    StreamArray.streamArray(),
    () => undefined,
  );
  for await (const item of items as AsyncIterable<{ value: unknown }>) yield item.value;
}

/** Survey foods describe a portion in words, Foundation foods by unit, and SR Legacy foods in `modifier`. */
function convertPortion(portion: z.infer<typeof portionSchema>): Portion | null {
  const { gramWeight = 0, amount = 1, modifier, portionDescription, measureUnit } = portion;
  const unit = measureUnit.name === 'undetermined' ? modifier : measureUnit.name;
  const description = portionDescription || `${amount} ${unit}`;
  return createPortion(description.replace(/Quantity not specified|RACC/, 'serving'), gramWeight);
}

/** Returns null if `input` is not a FoodData Central record. */
export function parseFoodDataCentralRecord(input: unknown): SourceFood | null {
  const { data: record } = recordSchema.safeParse(input);
  if (!record) return null;

  const amountsById = new Map(record.foodNutrients.map(({ nutrient, amount }) => [nutrient?.id, amount]));
  const findAmount = (ids: number[]): number | undefined =>
    ids.map((id) => amountsById.get(id)).find((amount) => amount !== undefined);
  const servingGrams = SERVING_UNIT_PATTERN.test(record.servingSizeUnit) ? record.servingSize : undefined;
  const portions = record.foodPortions.toSorted(
    (first, second) => (first.sequenceNumber ?? 0) - (second.sequenceNumber ?? 0),
  );
  return {
    fallbackId: `fdc-${record.fdcId}`,
    code: record.gtinUpc,
    name: record.description,
    brand: [record.brandName, record.brandOwner].find((brand) => brand && !PLACEHOLDER_BRAND_PATTERN.test(brand)) ?? '',
    nutrients: Object.fromEntries(Object.entries(NUTRIENT_IDS).map(([nutrient, ids]) => [nutrient, findAmount(ids)])),
    portions: [
      ...listServingPortions(record.householdServingFullText, servingGrams),
      ...portions.flatMap((portion) => convertPortion(portion) ?? []),
    ],
    allergens: null,
    diet: null,
    isCrowdsourced: false,
    scanCount: 0,
    // Each update of a product gets a new, higher id.
    revision: record.fdcId,
  };
}
