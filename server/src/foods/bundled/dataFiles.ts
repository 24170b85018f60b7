import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Portion } from '@core/nutrition/food';
import { AISLES, LOWEST_FOOD_RANK } from '@core/nutrition/matching/commonFood';
import { ALLERGENS, DIETS } from '@core/profile/profileOptions';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** Relative to server/, the working directory of every npm script, because the build moves this module. */
const DATA_DIRECTORY = 'data';
export const USDA_FILE_PATH = path.join(DATA_DIRECTORY, 'usda-sr28.csv');

const LIST_SEPARATOR = '; ';

/** Formats labeled weights as a cell such as "slice=28; cup=113". */
export function formatWeights(weights: Portion[]): string {
  return weights.map(({ label, grams }) => `${label}=${grams}`).join(LIST_SEPARATOR);
}

const numberCell = z.string().min(1).transform(Number).pipe(z.number().nonnegative());
const listCell = z.string().transform((cell) => (cell === '' ? [] : cell.split(LIST_SEPARATOR)));
const weightsCell = listCell
  .transform((items) => items.map((item) => item.split('=')))
  .pipe(z.array(z.tuple([z.string().min(1), numberCell]).transform(([label, grams]): Portion => ({ label, grams }))));

const usdaRowSchema = z.object({
  usda_id: z.string(),
  description: z.string(),
  kcal: numberCell,
  protein_g: numberCell,
  carb_g: numberCell,
  fat_g: numberCell,
  portions: weightsCell,
});
export type UsdaRow = z.infer<typeof usdaRowSchema>;

const labeledRowSchema = z.object({
  name: z.string().min(1),
  aliases: listCell,
  rank: numberCell.pipe(z.int().min(1).max(LOWEST_FOOD_RANK)),
  aisle: z.enum(AISLES),
  portions: weightsCell,
});

const commonFoodRowSchema = labeledRowSchema.extend({
  usda_id: z.string(),
  usda_description: z.string(),
  allergens: listCell.pipe(z.array(z.enum(ALLERGENS))),
  diet: z.enum(DIETS),
});
export type CommonFoodRow = z.infer<typeof commonFoodRowSchema>;

const dishRowSchema = labeledRowSchema.extend({
  slug: z.string().regex(/^[a-z0-9-]+$/),
  yield_g: numberCell.pipe(z.number().positive()),
  ingredients: weightsCell,
});
export type DishRow = z.infer<typeof dishRowSchema>;

export interface DataFiles {
  usdaRows: UsdaRow[];
  commonFoodRows: CommonFoodRow[];
  dishRows: DishRow[];
}

async function readRows<Row>(filePath: string, schema: z.ZodType<Row>): Promise<Row[]> {
  const records: unknown[] = parse(await readFile(filePath), { columns: true, bom: true, skip_empty_lines: true });
  return records.map((record, index) => {
    const result = schema.safeParse(record);
    if (!result.success) throw new Error(`${filePath}, row ${index + 2}: ${z.prettifyError(result.error)}`);
    return result.data;
  });
}

export async function readDataFiles(): Promise<DataFiles> {
  return {
    usdaRows: await readRows(USDA_FILE_PATH, usdaRowSchema),
    commonFoodRows: await readRows(path.join(DATA_DIRECTORY, 'common-foods.csv'), commonFoodRowSchema),
    dishRows: await readRows(path.join(DATA_DIRECTORY, 'dishes.csv'), dishRowSchema),
  };
}
