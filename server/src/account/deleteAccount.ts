import type { Pool } from 'pg';

import { runInTransaction } from '../db/pool';

/** Removes every row of the member at once, and queues the removal of their media files. */
export function deleteAccount(pool: Pool, userId: string): Promise<void> {
  return runInTransaction(pool, async (client) => {
    // The lock keeps a concurrent sign-in or refresh from adding a token that would miss the revocation list.
    await client.query('SELECT 1 FROM users WHERE id = $1 FOR UPDATE', [userId]);
    await client.query(
      `INSERT INTO revoked_tokens (token_hash)
       SELECT unnest(ARRAY[access_token_hash, refresh_token_hash]) FROM session_tokens WHERE user_id = $1
       UNION ALL SELECT token_hash FROM expired_tokens WHERE user_id = $1`,
      [userId],
    );
    await client.query('INSERT INTO media_deletion_jobs (directory_name) VALUES ($1) ON CONFLICT DO NOTHING', [userId]);
    await client.query('DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)', [userId]);
    await client.query('DELETE FROM users WHERE id = $1', [userId]);
  });
}
