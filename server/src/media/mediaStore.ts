import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Problem } from '../http/problem';
import type { Services } from '../services';
import type { MediaFile } from './prepareMedia';

export function getMediaUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}

/** Each member has one subdirectory, which account deletion removes. */
export function getMemberMediaDirectory(mediaDirectory: string, userId: string): string {
  return path.join(mediaDirectory, userId);
}

export function getMediaPath(mediaDirectory: string, userId: string, mediaId: string, extension: string): string {
  return path.join(getMemberMediaDirectory(mediaDirectory, userId), `${mediaId}.${extension}`);
}

/** Returns the new media id. The row is written first, so that the purge job finds a partly written file. */
export async function saveMedia(
  { pool, mediaDirectory, getNow }: Services,
  userId: string,
  file: MediaFile,
): Promise<string> {
  const mediaId = randomUUID();
  await pool.query('INSERT INTO media (user_id, id, media_type, extension, created_at) VALUES ($1, $2, $3, $4, $5)', [
    userId,
    mediaId,
    file.mediaType,
    file.extension,
    getNow(),
  ]);
  const filePath = getMediaPath(mediaDirectory, userId, mediaId, file.extension);
  try {
    await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
    await writeFile(filePath, file.content, { mode: 0o600 });
  } catch (cause) {
    throw new Problem(503, 'media_unavailable', 'The media directory is not writable', { cause });
  }
  return mediaId;
}

/** Throws a 404 problem for an id that is unknown or another member's. */
export async function loadMedia(
  { pool, mediaDirectory }: Services,
  userId: string,
  mediaId: string,
): Promise<MediaFile> {
  const {
    rows: [media],
  } = await pool.query<Omit<MediaFile, 'content'>>(
    'SELECT media_type AS "mediaType", extension FROM media WHERE user_id = $1 AND id = $2',
    [userId, mediaId],
  );
  if (!media) throw new Problem(404, 'media_not_found', `Media ${mediaId} does not exist`);
  try {
    return { ...media, content: await readFile(getMediaPath(mediaDirectory, userId, mediaId, media.extension)) };
  } catch (cause) {
    throw new Problem(503, 'media_unavailable', `Media ${mediaId} is not readable`, { cause });
  }
}

/** Returns the member's images as JPEG buffers, for a model task. */
export function loadImages(services: Services, userId: string, mediaIds: readonly string[]): Promise<Buffer[]> {
  return Promise.all(
    mediaIds.map(async (mediaId) => {
      const { content, mediaType } = await loadMedia(services, userId, mediaId);
      if (mediaType !== 'image/jpeg') throw new Problem(415, 'unsupported_media', `Media ${mediaId} is not an image`);
      return content;
    }),
  );
}
