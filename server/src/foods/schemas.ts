import type { Food } from '@core/nutrition/food';
import { AISLES, type CommonFood } from '@core/nutrition/matching/commonFood';
import { ALLERGENS, DIETS } from '@core/profile/profileOptions';
import { portionSchema } from '@core/records/schemas/food';
import { z } from 'zod';

export const foodSchema = z
  .object({
    id: z.string(),
    source: z.enum(['db', 'barcode', 'custom', 'recipe']),
    name: z.string(),
    brand: z.string().nullable(),
    barcode: z.string().nullable(),
    kcalPer100g: z.number(),
    proteinPer100g: z.number(),
    carbPer100g: z.number(),
    fatPer100g: z.number(),
    portions: z.array(portionSchema),
    allergens: z.array(z.enum(ALLERGENS)).nullable(),
    diet: z.enum(DIETS).nullable(),
  })
  .meta({ id: 'Food' }) satisfies z.ZodType<Food>;

export const commonFoodSchema = foodSchema
  .extend({ aliases: z.array(z.string()), rank: z.int(), aisle: z.enum(AISLES) })
  .meta({ id: 'CommonFood' }) satisfies z.ZodType<CommonFood>;
