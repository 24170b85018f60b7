import { createHash } from 'node:crypto';

import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { Problem } from './problem';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** Completes "The limit is 5 ...". */
  description: string;
}

function createLimiter(pool: Pool, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Keeps email and IP addresses out of the table. */
function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('hex');
}

/** Counts one use by `subject`, and throws a 429 problem past the limit. */
export async function consumeRateLimit(pool: Pool, limit: RateLimit, subject: string): Promise<void> {
  try {
    await createLimiter(pool, limit).consume(hashSubject(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new Problem(429, 'rate_limited', `The limit is ${limit.maxCount} ${limit.description}`, {
      retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
    });
  }
}

/** Reverses one `consumeRateLimit` call, after a failure that was not the caller's. */
export async function refundRateLimit(pool: Pool, limit: RateLimit, subject: string): Promise<void> {
  await createLimiter(pool, limit).reward(hashSubject(subject));
}
