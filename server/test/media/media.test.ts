import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const member = await server.signIn();

const rotatedPhoto = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'orange' } })
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
  .jpeg()
  .toBuffer();
const wavClip = Buffer.concat([Buffer.from('RIFF\0\0\0\0WAVEfmt '), Buffer.alloc(64)]);

const uploadFile = (content: Buffer, route = '/media') =>
  member.request.post(route).attach('file', content, 'photo.jpg');

async function getStoredMetadata() {
  const { body } = await uploadFile(rotatedPhoto);
  return sharp((await member.request.get(body.url)).body).metadata();
}

test('a stored photo has no EXIF data', async () => {
  expect((await getStoredMetadata()).exif).toBeUndefined();
});

test('a stored photo is upright', async () => {
  expect(await getStoredMetadata()).toMatchObject({ width: 20, height: 40 });
});

test('another member cannot read a photo', async () => {
  const { body } = await uploadFile(rotatedPhoto);
  expect((await (await server.signIn()).request.get(body.url)).status).toBe(404);
});

test('an anonymous caller cannot read a photo', async () => {
  const { body } = await uploadFile(rotatedPhoto);
  expect((await server.request.get(body.url)).status).toBe(401);
});

test('the type is checked by content, not by file name', async () => {
  expect((await uploadFile(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'))).body.code).toBe(
    'unsupported_media',
  );
});

test('a truncated photo is refused', async () => {
  expect((await uploadFile(rotatedPhoto.subarray(0, 60))).body.code).toBe('unreadable_image');
});

test('a request without a file is refused', async () => {
  expect((await member.request.post('/media').field('name', 'photo')).body.code).toBe('invalid_upload');
});

test('an unwritable media directory gives a retryable problem', async () => {
  server.services.mediaDirectory = path.join(server.services.mediaDirectory, 'regular-file');
  await writeFile(server.services.mediaDirectory, '');
  expect((await uploadFile(rotatedPhoto)).body).toMatchObject({ status: 503, code: 'media_unavailable' });
});

test("a clip's transcript is returned", async () => {
  server.services.transcriber = { transcribeClip: async (clip) => `a ${clip.extension} clip` };
  expect((await uploadFile(wavClip, '/coach/transcribe')).body).toEqual({ text: 'a wav clip' });
});

test('transcription without a transcriber is 503', async () => {
  server.services.transcriber = null;
  expect((await uploadFile(wavClip, '/coach/transcribe')).body).toMatchObject({
    status: 503,
    code: 'transcriber_not_configured',
  });
});
