import { DAY_MS, HOUR_MS } from '@core/dates/localDate';
import { expect, test } from 'vitest';

import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const refreshSession = (refreshToken: string) => server.request.post('/auth/refresh').send({ refreshToken });

test('an access token expires after an hour', async () => {
  const member = await server.signIn();
  server.advanceClock(HOUR_MS);
  expect((await member.request.get('/goals')).status).toBe(401);
});

test('a refreshed access token is accepted', async () => {
  const { body } = await refreshSession((await server.signIn()).refreshToken);
  expect((await server.request.get('/goals').auth(body.accessToken, { type: 'bearer' })).status).toBe(200);
});

test('a refresh token stays valid while its successor is unused', async () => {
  const { refreshToken } = await server.signIn();
  await refreshSession(refreshToken);
  expect((await refreshSession(refreshToken)).status).toBe(200);
});

test('a refresh token is revoked when its successor is used', async () => {
  const { refreshToken } = await server.signIn();
  await refreshSession((await refreshSession(refreshToken)).body.refreshToken);
  expect((await refreshSession(refreshToken)).status).toBe(401);
});

test('a refresh token expires after 90 days', async () => {
  const { refreshToken } = await server.signIn();
  server.advanceClock(90 * DAY_MS);
  expect((await refreshSession(refreshToken)).status).toBe(401);
});

test('sign-out revokes the refresh token', async () => {
  const member = await server.signIn();
  await member.request.post('/auth/sign-out');
  expect((await refreshSession(member.refreshToken)).status).toBe(401);
});

test("sign-out leaves the member's other session open", async () => {
  const firstSession = await server.signIn();
  const secondSession = await server.signIn(firstSession.email);
  await firstSession.request.post('/auth/sign-out');
  expect((await secondSession.request.get('/goals')).status).toBe(200);
});

test('tokens are stored as SHA-256 hashes', async () => {
  const { accessToken, refreshToken } = await server.signIn();
  const { rowCount } = await server.services.pool.query(
    'SELECT 1 FROM session_tokens WHERE access_token_hash = sha256($1) AND refresh_token_hash = sha256($2)',
    [accessToken, refreshToken],
  );
  expect(rowCount).toBe(1);
});
