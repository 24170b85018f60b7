import { createImportChanges } from '@core/imports/createImportChanges';
import { listImportItems } from '@core/imports/importItems';
import { applyFileUnits } from '@core/imports/importUnits';
import { ENTITY_SCHEMAS } from '@core/records/schemas/entitySchemas';
import { importPreviewSchema } from '@core/records/schemas/importPreview';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { startTestServer } from '../support/testServer';
import { previewText, STRONG_HEADER } from './previewText';

const server = await startTestServer();

const VALID_FILES = [
  [STRONG_HEADER, '2025-05-05 18:10:42,Legs,58m,Squat,1,205,5,1,30,Belt,Tired,7'],
  [
    'title,start_time,end_time,exercise_title,set_type,weight_kg,reps',
    'Legs,6 May 2025 12:00,6 May 2025 12:50,Squat,normal,120,5',
  ],
  ['Day,Time,Group,Food Name,Amount,Energy (kcal),Fat (g)', '2025-05-06,7:05 PM,Dinner,Chili,1.50 cup,410,11'],
  ['Date,Meal,Calories', '2025-05-06,Lunch,640'],
  ['Date,Weight', '2025-05-06,176.2'],
];
const EXTREME_CELLS = [
  ...['', '0', '-0', '-1', '0.0001', '1e99', '1e-99', '1e999', '1/0', '9'.repeat(400), '1.250', '99999999h 99m'],
  ...['0000-00-00', '1900-01-01 00:00', '9999-12-31 23:59', '29/02/2025', '01/02/03', '99999.99999', '24:60'],
  ...['"', '\0', '\n', '__proto__', 'constructor', '🍐'.repeat(3000), 'x'.repeat(5000)],
];

const cellArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...EXTREME_CELLS) },
  fc.string({ unit: 'binary' }),
  fc.double().map(String),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString().slice(0, -1)),
);

/** A valid file with up to three cells of its data row replaced. */
const fileArbitrary = fc
  .tuple(
    fc.constantFrom(...VALID_FILES),
    fc.array(fc.tuple(fc.nat(100), cellArbitrary), { minLength: 1, maxLength: 3 }),
    fc.constantFrom(',', ';'),
  )
  .map(([[header, row], mutations, delimiter]) => {
    const cells = row.split(',');
    for (const [index, cell] of mutations) cells[index % cells.length] = cell;
    return `${header.replaceAll(',', delimiter)}\n${cells.join(delimiter)}`;
  });

test('a mutated file never gets a 500', async () => {
  const member = await server.signIn();
  await fc.assert(
    fc.asyncProperty(fileArbitrary, async (text) => {
      const { status } = await member.request.post('/imports/preview').attach('file', Buffer.from(text), 'export.csv');
      expect([200, 422]).toContain(status);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('every record from a mutated file passes the validation of /sync', async () => {
  await fc.assert(
    fc.asyncProperty(fileArbitrary, async (text) => {
      const preview = await previewText(text).catch((error) => {
        expect(error.status).toBe(422);
      });
      fc.pre(preview !== undefined);
      const { items } = applyFileUnits(listImportItems(importPreviewSchema.parse(preview)), {
        weight: 'metric',
        distance: 'imperial',
      });
      for (const { entity, record, updatedAt } of items.flatMap(createImportChanges)) {
        expect(ENTITY_SCHEMAS[entity].safeParse({ ...record, updatedAt }).error).toBeUndefined();
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
