import { z } from 'zod';

import type { NumberRange } from '../../units/ranges';

/** PostgreSQL stores neither NUL characters nor lone surrogates, and one of them would fail a whole batch. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

function isSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

const YEAR_MESSAGE = 'Year must be between 1900 and 2199';

export const idSchema = z.guid().toLowerCase();
export const instantSchema = z.iso
  .datetime({ offset: true })
  .max(35)
  .refine(isSupportedYear, YEAR_MESSAGE)
  .refine((text) => !/[+-](1[5-9]|2\d):\d\d$/.test(text), 'UTC offset must be under 15 hours');
export const localDateSchema = z.iso.date().refine(isSupportedYear, YEAR_MESSAGE);
export const timeOfDaySchema = z.iso.time({ precision: -1 });

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Text contains a NUL character or a lone surrogate');
}

export function createNumberSchema(range: NumberRange): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

/** Makes a field optional in requests and null in stored records. */
export function defaultToNull<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const nameSchema = createTextSchema(200).trim().min(1);
export const noteSchema = createTextSchema(4000);
export const webUrlSchema = createTextSchema(2000).regex(
  /^https?:\/\/\S+$/i,
  'URL must start with http:// or https://',
);

/** The id of a built-in food or exercise, or the UUID of the member's own. */
export const catalogIdSchema = createTextSchema(120).min(1);

export const baseRecordSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deletedAt: defaultToNull(instantSchema),
});
export type BaseRecord = z.infer<typeof baseRecordSchema>;
