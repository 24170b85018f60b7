import type { Portion } from '@core/nutrition/food';
import { z } from 'zod';

import { createPortion } from '../portions';

/** Both sources omit fields, null them and mix their types; an unusable optional field counts as absent. */
export const optionalTextSchema = z.string().default('').catch('');
export const optionalNumberSchema = z
  .union([z.number(), z.string().trim().min(1).transform(Number).pipe(z.number())])
  .optional()
  .catch(undefined);

/** Lists a label's serving and its household unit: "2 cookies" of 30 g gives a serving of 30 g and a cookie of 15 g. */
export function listServingPortions(description: string, servingGrams: number | undefined): Portion[] {
  if (servingGrams === undefined) return [];
  // Open Food Facts also writes "14 g (1 tbsp)".
  const bracketedText = /\((.*)\)/.exec(description)?.[1] ?? '';
  return ['serving', description, /^\d/.test(bracketedText) ? bracketedText : ''].flatMap(
    (text) => createPortion(text, servingGrams) ?? [],
  );
}
