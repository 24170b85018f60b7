import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const EXTREME_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '__proto__',
  'constructor',
  `'"\\%_:*&|!(`,
  '🥚'.repeat(99),
  '9'.repeat(199),
  '0/0',
  'a '.repeat(1999),
];
const SENTENCE_WORDS =
  'log set add ate drank weight protein calories bp eggs rice squat run vitamin daily every days to and of x kg g ml min yesterday 0 1 2,5 120/80 99999999999 ½ ? constructor'.split(
    ' ',
  );
export const textArbitrary = fc.oneof(
  fc.constantFrom(...EXTREME_TEXTS),
  fc.string({ unit: 'binary' }),
  fc.array(fc.constantFrom(...SENTENCE_WORDS), { minLength: 1 }).map((words) => words.join(' ')),
);
const TEXTS_BY_FORMAT: Record<string, string[]> = {
  uuid: Array.from({ length: 1000 }, () => randomUUID()),
  date: ['1900-01-01', '2199-12-31', '2027-01-14', '2027-01-14', '0000-01-01'],
  'date-time': ['1900-01-01T00:00:00+14:59', '2026-01-14T08:00:00Z', '2026-01-14T08:00:00.999999999Z'],
};

function createTypedArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map(createTypedArbitrary));
  if (schema.enum ?? schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        createFieldArbitrary(field as JsonSchema),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createFieldArbitrary(schema.items as JsonSchema), { maxLength: 2 });
    case 'string': {
      const formattedTexts = TEXTS_BY_FORMAT[schema.format ?? ''];
      return formattedTexts ? fc.constantFrom(...formattedTexts) : textArbitrary;
    }
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? Number.MIN_VALUE, schema.maximum ?? Number.MAX_VALUE, 1);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

function createFieldArbitrary(schema: JsonSchema) {
  return fc.oneof(
    { arbitrary: createTypedArbitrary(schema), weight: 30 },
    { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
  );
}

/** Generates objects in the shape of `schema` whose values are at or past its limits, and sometimes of another type. */
export function createInputArbitrary(schema: z.ZodObject = z.object({})) {
  return createTypedArbitrary(z.toJSONSchema(schema, { io: 'input', metadata: z.registry() })) as fc.Arbitrary<
    Record<string, unknown>
  >;
}
