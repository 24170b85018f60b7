import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { MEGABYTE } from '../../src/http/requestBody';
import { startProductionServer } from '../support/productionServer';
import { startTestServer } from '../support/testServer';

const { databaseUrl, services } = await startTestServer();
const server = await startProductionServer({
  DATABASE_URL: databaseUrl,
  MEDIA_DIRECTORY: services.mediaDirectory,
  NODE_OPTIONS: '--max-old-space-size=256',
});
afterAll(() => server.stopServer());
const { request } = await server.signUp();

const localDate = '2027-01-14';
const createWrites = (count: number, record: unknown) => ({ writes: Array(count).fill({ entity: 'metrics', record }) });
const uploadFile = (route: string, content: Buffer) => request.post(route).attach('file', content, 'upload');
const createLargeImage = () =>
  sharp({ create: { width: 8000, height: 6300, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

test.each([
  ['500 writes', 400, () => request.post('/sync').send(createWrites(501, {}))],
  ['5000 items', 400, () => request.post('/sync').send({ writes: Array(2_000_000).fill(0) })],
  ['5 MB', 413, () => request.post('/sync').send(createWrites(1, 'a'.repeat(5 * MEGABYTE)))],
  ['15 MB', 413, () => uploadFile('/media', Buffer.alloc(15 * MEGABYTE + 1))],
  ['50 megapixels', 413, async () => uploadFile('/media', await createLargeImage())],
  ['10 MB', 413, () => uploadFile('/coach/transcribe', Buffer.alloc(10 * MEGABYTE + 1))],
  [
    '4000 characters',
    400,
    () => request.post('/coach/chat').send({ id: randomUUID(), localDate, text: 'a'.repeat(4001) }),
  ],
  ['4000 characters', 400, () => request.post('/coach/draft-food').send({ localDate, text: 'a'.repeat(4001) })],
  ['200 characters', 400, () => request.get('/foods').query({ q: 'a'.repeat(201) })],
  ['25 MB', 413, () => uploadFile('/imports/preview', Buffer.alloc(25 * MEGABYTE + 1))],
])('with a 256 MB heap, input past the limit of %s gets a %i that names it', async (limitText, status, sendRequest) => {
  expect((await sendRequest()).body).toMatchObject({ status, detail: expect.stringContaining(limitText) });
});

test('with a 256 MB heap, a record with two million invalid list items is refused', async () => {
  const writes = [{ entity: 'saved-meals', record: { items: Array(2_000_000).fill(0) } }];
  expect((await request.post('/sync').send({ writes })).status).toBe(400);
});
