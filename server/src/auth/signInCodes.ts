import { MINUTE_MS } from '@core/dates/localDate';

import { Problem } from '../http/problem';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../http/rateLimit';
import type { Services } from '../services';
import { createCodeMail, createNoAccountMail } from './mails';
import { generateCode, hashSecret } from './secrets';
import { findOrCreateUser, findUserByEmail, type User } from './users';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const EMAIL_LIMIT: RateLimit = {
  name: 'code-email',
  maxCount: 5,
  windowSeconds: 3600,
  description: 'codes an hour for an email address',
};
const IP_LIMIT: RateLimit = {
  name: 'code-ip',
  maxCount: 60,
  windowSeconds: 3600,
  description: 'codes an hour for an IP address',
};

interface CodeRequest {
  email: string;
  intent: 'sign_in' | 'sign_up';
  ipAddress: string;
}

function hashCode(email: string, code: string): Buffer {
  return hashSecret(`${email}:${code}`);
}

/**
 * Mails a code that replaces any earlier one. Sign-in with an unknown address stores a code without mailing it,
 * so that no response reveals whether the account exists.
 */
export async function sendSignInCode(
  { pool, mailer, getNow }: Services,
  { email, intent, ipAddress }: CodeRequest,
): Promise<void> {
  await consumeRateLimit(pool, IP_LIMIT, ipAddress);
  await consumeRateLimit(pool, EMAIL_LIMIT, email);

  const code = generateCode();
  const canCreateAccount = intent === 'sign_up';
  const canSignIn = canCreateAccount || (await findUserByEmail(pool, email)) !== null;
  try {
    await mailer.sendMail(canSignIn ? createCodeMail(email, code) : createNoAccountMail(email));
  } catch (cause) {
    await refundRateLimit(pool, EMAIL_LIMIT, email);
    throw new Problem(503, 'mail_unavailable', 'The mail server did not accept the message', { cause });
  }

  await pool.query(
    `INSERT INTO sign_in_codes (email, code_hash, can_create_account, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, can_create_account = $3, expires_at = $4, attempt_count = 0`,
    [email, hashCode(email, code), canCreateAccount, new Date(getNow().getTime() + CODE_LIFETIME_MS)],
  );
}

/** Consumes the code and returns its user. Each step is one atomic statement, so concurrent attempts are all counted. */
export async function redeemSignInCode({ pool, getNow }: Services, email: string, code: string): Promise<User> {
  const invalidCodeProblem = new Problem(401, 'invalid_code', 'The code is wrong or was already used');
  const {
    rows: [attempt],
  } = await pool.query<{ attemptCount: number; isExpired: boolean }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1
     RETURNING attempt_count AS "attemptCount", expires_at <= $2 AS "isExpired"`,
    [email, getNow()],
  );
  if (!attempt) throw invalidCodeProblem;
  if (attempt.isExpired) throw new Problem(401, 'expired_code', 'The code is older than 10 minutes');
  if (attempt.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new Problem(429, 'too_many_attempts', `The limit is ${MAX_ATTEMPT_COUNT} attempts for a code`);
  }

  const {
    rows: [redeemedCode],
  } = await pool.query<{ canCreateAccount: boolean }>(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING can_create_account AS "canCreateAccount"',
    [email, hashCode(email, code)],
  );
  if (!redeemedCode) throw invalidCodeProblem;
  const user = redeemedCode.canCreateAccount ? await findOrCreateUser(pool, email) : await findUserByEmail(pool, email);
  if (!user) throw invalidCodeProblem;
  return user;
}
