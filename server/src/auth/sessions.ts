import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@core/dates/localDate';
import type { Request } from 'express';

import { type Database, runInTransaction } from '../db/pool';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { generateToken, hashSecret } from './secrets';
import { lockUser } from './users';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

export interface Caller {
  userId: string;
  sessionId: string;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

async function insertTokenPair(
  database: Database,
  caller: Caller,
  parentTokenHash: Buffer | null,
  now: Date,
): Promise<TokenPair> {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  await database.query(
    `INSERT INTO session_tokens
       (access_token_hash, refresh_token_hash, parent_token_hash, session_id, user_id, access_expires_at, refresh_expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      hashSecret(tokens.accessToken),
      hashSecret(tokens.refreshToken),
      parentTokenHash,
      caller.sessionId,
      caller.userId,
      new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS),
      new Date(now.getTime() + REFRESH_TOKEN_LIFETIME_MS),
    ],
  );
  return tokens;
}

async function createTokenProblem(database: Database, tokenHash: Buffer): Promise<Problem> {
  const { rowCount } = await database.query('SELECT 1 FROM revoked_tokens WHERE token_hash = $1', [tokenHash]);
  return rowCount
    ? new Problem(410, 'account_deleted', 'The account was deleted')
    : new Problem(401, 'unauthorized', 'The token is missing, unknown or expired');
}

export function createSession({ pool, getNow }: Services, userId: string): Promise<TokenPair> {
  return insertTokenPair(pool, { userId, sessionId: randomUUID() }, null, getNow());
}

/** Exchanges `refreshToken` for a new pair. It stays valid until a successor is used, so a lost response is harmless. */
export function refreshSession({ pool, getNow }: Services, refreshToken: string): Promise<TokenPair> {
  const tokenHash = hashSecret(refreshToken);
  return runInTransaction(pool, async (client) => {
    // The user lock orders this exchange with a concurrent sign-out or account deletion.
    await client.query(
      'SELECT 1 FROM users WHERE id = (SELECT user_id FROM session_tokens WHERE refresh_token_hash = $1) FOR NO KEY UPDATE',
      [tokenHash],
    );
    const {
      rows: [caller],
    } = await client.query<Caller>(
      `SELECT user_id AS "userId", session_id AS "sessionId" FROM session_tokens
       WHERE refresh_token_hash = $1 AND refresh_expires_at > $2`,
      [tokenHash, getNow()],
    );
    if (!caller) throw await createTokenProblem(client, tokenHash);
    await client.query(
      `DELETE FROM session_tokens
       WHERE session_id = $1 AND refresh_token_hash <> $2 AND parent_token_hash IS DISTINCT FROM $2`,
      [caller.sessionId, tokenHash],
    );
    return insertTokenPair(client, caller, tokenHash, getNow());
  });
}

export function deleteSession({ pool }: Services, { userId, sessionId }: Caller): Promise<void> {
  return runInTransaction(pool, async (client) => {
    await lockUser(client, userId);
    await client.query('DELETE FROM session_tokens WHERE session_id = $1', [sessionId]);
  });
}

export async function authenticateRequest(request: Request, { pool, getNow }: Services): Promise<Caller> {
  const tokenHash = hashSecret(/^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '');
  const {
    rows: [caller],
  } = await pool.query<Caller>(
    `SELECT user_id AS "userId", session_id AS "sessionId" FROM session_tokens
     WHERE access_token_hash = $1 AND access_expires_at > $2`,
    [tokenHash, getNow()],
  );
  if (!caller) throw await createTokenProblem(pool, tokenHash);
  return caller;
}
