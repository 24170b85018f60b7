import { rm } from 'node:fs/promises';

import { DAY_MS } from '@core/dates/localDate';

import { getMediaPath, getMemberMediaDirectory } from '../media/mediaStore';
import type { Services } from '../services';

/** Leaves time to finish a draft whose photo is already uploaded. */
const UNREFERENCED_MEDIA_LIFETIME_MS = 7 * DAY_MS;

async function purgeExpiredRows({ pool, getNow }: Services): Promise<void> {
  const now = getNow();
  // An expired code is kept for a day, so that its use is reported as expired and not as wrong.
  await pool.query(`DELETE FROM sign_in_codes WHERE expires_at < $1::timestamptz - interval '1 day'`, [now]);
  await pool.query(
    `WITH purged AS (DELETE FROM session_tokens WHERE refresh_expires_at < $1 RETURNING refresh_token_hash, user_id)
     INSERT INTO expired_tokens (token_hash, user_id) SELECT refresh_token_hash, user_id FROM purged`,
    [now],
  );
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
}

/** Returns false after logging a failure, so that one path does not hold up the others. */
async function removePath({ logger }: Services, path: string): Promise<boolean> {
  try {
    await rm(path, { recursive: true, force: true });
    return true;
  } catch (error) {
    logger.error({ error }, 'Media removal failed and will be retried');
    return false;
  }
}

async function removeDeletedAccountMedia(services: Services): Promise<void> {
  const { rows } = await services.pool.query<{ name: string }>(
    'SELECT directory_name AS name FROM media_deletion_jobs',
  );
  for (const { name } of rows) {
    if (await removePath(services, getMemberMediaDirectory(services.mediaDirectory, name))) {
      await services.pool.query('DELETE FROM media_deletion_jobs WHERE directory_name = $1', [name]);
    }
  }
}

async function purgeUnreferencedMedia(services: Services): Promise<void> {
  const { rows } = await services.pool.query<{ userId: string; id: string; extension: string }>(
    `SELECT user_id AS "userId", id, extension FROM media
     WHERE created_at < $1 AND NOT EXISTS (
       SELECT 1 FROM chat_messages, unnest(media_ids) AS media_id
       WHERE chat_messages.user_id = media.user_id AND media_id = media.id
     )`,
    [new Date(services.getNow().getTime() - UNREFERENCED_MEDIA_LIFETIME_MS)],
  );
  for (const { userId, id, extension } of rows) {
    if (await removePath(services, getMediaPath(services.mediaDirectory, userId, id, extension))) {
      await services.pool.query('DELETE FROM media WHERE user_id = $1 AND id = $2', [userId, id]);
    }
  }
}

/** Every job is idempotent, so several instances may run it at once, and the next run retries a failure. */
export async function runCleanupJobs(services: Services): Promise<void> {
  for (const runJob of [removeDeletedAccountMedia, purgeUnreferencedMedia, purgeExpiredRows]) {
    await runJob(services).catch((error: unknown) => services.logger.error({ error, job: runJob.name }, 'Job failed'));
  }
}
