import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@core/dates/localDate';
import { beforeEach, expect, test } from 'vitest';

import { createSmtpMailer } from '../../src/auth/mailer';
import { findUserByEmail } from '../../src/auth/users';
import { startSmtpInbox } from '../support/smtpInbox';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
let email = '';

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

const requestCode = (intent = 'sign_up', address = email) =>
  server.request.post('/auth/request-code').send({ email: address, intent });
const verifyCode = (code = server.mailer.findCode(email)) => server.request.post('/auth/verify').send({ email, code });
const getWrongCode = () => (server.mailer.findCode(email) === '000000' ? '000001' : '000000');

test('sign-up with the mailed code returns a session', async () => {
  await requestCode();
  expect((await verifyCode()).body).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    user: { id: expect.any(String), email },
  });
});

test('an address ignores case and outer spaces', async () => {
  const member = await server.signIn(email);
  await requestCode('sign_in', ` ${email.toUpperCase()} `);
  expect((await verifyCode()).body.user.id).toBe(member.id);
});

test('sign-in with an unknown address gets the usual response', async () => {
  expect((await requestCode('sign_in')).status).toBe(202);
});

test('sign-in with an unknown address mails no code', async () => {
  await requestCode('sign_in');
  expect(server.mailer.findCode(email)).toBeNull();
});

test('requesting a code creates no account', async () => {
  await requestCode();
  expect(await findUserByEmail(server.services.pool, email)).toBeNull();
});

test('a wrong code is refused', async () => {
  await requestCode();
  expect((await verifyCode(getWrongCode())).body).toMatchObject({ status: 401, code: 'invalid_code' });
});

test('of five concurrent uses of a code, one succeeds', async () => {
  await requestCode();
  const responses = await Promise.all(Array.from({ length: 5 }, () => verifyCode()));
  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});

test('a code expires after 10 minutes', async () => {
  await requestCode();
  server.advanceClock(10 * MINUTE_MS);
  expect((await verifyCode()).body.code).toBe('expired_code');
});

test('the right code is refused after five wrong attempts', async () => {
  await requestCode();
  await Promise.all(Array.from({ length: 5 }, () => verifyCode(getWrongCode())));
  expect((await verifyCode()).body.code).toBe('too_many_attempts');
});

test('a sixth code for one address within an hour is refused', async () => {
  await Promise.all(Array.from({ length: 5 }, () => requestCode()));
  expect((await requestCode()).body).toMatchObject({
    status: 429,
    detail: 'The limit is 5 codes an hour for an email address',
  });
});

test('a 61st code for one IP address within an hour is refused', async () => {
  await Promise.all(Array.from({ length: 60 }, (_, index) => requestCode('sign_up', `member${index}@example.com`)));
  expect((await requestCode()).body).toMatchObject({
    status: 429,
    detail: 'The limit is 60 codes an hour for an IP address',
  });
});

test('a stopped SMTP server gives a retryable problem', async () => {
  const inbox = await startSmtpInbox();
  await inbox.stopInbox();
  server.services.mailer = createSmtpMailer(inbox.url, 'quotient@example.com');
  expect((await requestCode()).body).toMatchObject({ status: 503, code: 'mail_unavailable' });
});
