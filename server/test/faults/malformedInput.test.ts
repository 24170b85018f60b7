import { ENTITY_NAMES } from '@core/records/entities';
import { ENTITY_SCHEMAS } from '@core/records/schemas/entitySchemas';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { routes } from '../../src/routes';
import { startTestServer } from '../support/testServer';
import { createInputArbitrary } from './inputArbitrary';

const server = await startTestServer();

const FILE_PREFIXES = [
  '',
  '\xff\xd8\xff\xe0',
  '\x89PNG\r\n\x1a\n',
  'RIFF\0\0\0\0WAVE',
  '\x1aE\xdf\xa3',
  'PK\x03\x04',
  'Date,Weight\n2026-01-01,',
];
const fileArbitrary = fc
  .tuple(fc.constantFrom(...FILE_PREFIXES), fc.uint8Array())
  .map(([prefix, bytes]) => Buffer.concat([Buffer.from(prefix, 'latin1'), bytes]));

/** Encodes any value as a URL component; a lone surrogate becomes U+FFFD. */
function encodeComponent(value: unknown) {
  return encodeURIComponent(Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString());
}

test.each(routes)('$method $path never answers 500', async (route) => {
  const member = await server.signIn();
  for (const entity of ['profiles', 'goals', 'metrics'] as const)
    await member.pushRecords(entity, createRecord(entity));
  const inputArbitrary = fc.record({
    params: createInputArbitrary(route.params),
    query: createInputArbitrary(route.query),
    body: createInputArbitrary(route.body),
    file: fileArbitrary,
  });

  await fc.assert(
    fc.asyncProperty(inputArbitrary, async ({ params, query, body, file }) => {
      const path = route.path.replace(/\{(\w+)\}/g, (_match, name) => encodeComponent(params[name]));
      const queryText = Object.entries(query)
        .map(([name, value]) => `${name}=${encodeComponent(value)}`)
        .join('&');
      const request = member.request[route.method](`${path}?${queryText}`);
      const response = await (route.maxUploadBytes
        ? request.attach('file', file, 'upload')
        : request.send(route.body && body));
      expect(response.status, server.logLines.filter((line) => line.includes('"error"')).join()).toBeLessThan(500);
    }),
    { seed: 1, numRuns: route.method === 'post' ? 100 : 25, endOnFailure: true },
  );
});

test.each(ENTITY_NAMES)('of extreme %s writes, exactly those reported as applied are stored', async (entity) => {
  const member = await server.signIn();
  const extremeFields = fc
    .sample(createInputArbitrary(ENTITY_SCHEMAS[entity]), { seed: 1, numRuns: 20 })
    .flatMap(Object.entries);
  const records = extremeFields.map(([name, value]) => ({ ...createRecord(entity), [name]: value }));
  const results: { id: string; status: string }[] = await member.pushRecords(entity, ...records);

  const appliedIds = new Set(results.filter(({ status }) => status === 'applied').map(({ id }) => id));
  expect(new Set((await member.pullRecords(entity)).map(({ id }: { id: string }) => id))).toEqual(appliedIds);
});
