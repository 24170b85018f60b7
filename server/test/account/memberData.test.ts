import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS } from '@core/dates/localDate';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { insertDemoHistory } from '../../dev/demo/seedDemoMember';
import { runCleanupJobs } from '../../src/jobs/cleanupJobs';
import { upsertRecords } from '../../src/sync/upsertRecords';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { pool, mediaDirectory } = server.services;
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();

const TABLES_WITHOUT_MEMBER_DATA = [
  'schema_migrations',
  'foods',
  'food_tokens',
  'rate_limits',
  'revoked_tokens',
  'media_deletion_jobs',
];
/** These hold credentials and sync positions, which are deleted with the account and not exported. */
const UNEXPORTED_TABLES = ['session_tokens', 'expired_tokens', 'sign_in_codes', 'sync_cursors'];

type Member = Awaited<ReturnType<typeof server.signIn>>;

async function uploadPhoto(member: Member): Promise<{ id: string; url: string }> {
  return (await member.request.post('/media').attach('file', photo, 'photo.jpg')).body;
}

async function downloadZip(member: Member) {
  return unzipSync((await member.request.get('/export?format=csv').responseType('blob')).body);
}

async function createMemberWithHistory() {
  const member = await server.signIn();
  await insertDemoHistory(pool, member.id, new Date());
  await uploadPhoto(member);
  await server.request.post('/auth/request-code').send({ email: member.email, intent: 'sign_in' });
  return member;
}

/** Reads the schema, and counts in each table the rows that mention the member's id or address. */
async function countMemberRows({ id, email }: Member) {
  const { rows: tables } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)`,
    [TABLES_WITHOUT_MEMBER_DATA],
  );
  return Promise.all(
    tables.map(async ({ tablename }): Promise<[string, number | null]> => {
      const { rowCount } = await pool.query(`SELECT 1 FROM ${tablename} AS stored WHERE stored::text LIKE ANY($1)`, [
        [`%${id}%`, `%${email}%`],
      ]);
      return [tablename, rowCount];
    }),
  );
}

describe('export', () => {
  test('every table with member data is exported in full', async () => {
    const member = await createMemberWithHistory();
    const expectedCounts = (await countMemberRows(member)).filter(([table]) => !UNEXPORTED_TABLES.includes(table));
    const { body } = await member.request.get('/export?format=json');
    expect(expectedCounts.map(([table]) => [table, body[table.replaceAll('_', '-')]?.length])).toEqual(expectedCounts);
  });

  test('daily scores are included', async () => {
    const { body } = await (await createMemberWithHistory()).request.get('/export?format=json');
    expect(body['daily-scores'][0]).toMatchObject({ qScore: expect.any(Number) });
  });

  test('the zip has one CSV file for each JSON key, and the photos', async () => {
    const member = await server.signIn();
    const { id } = await uploadPhoto(member);
    const { body } = await member.request.get('/export?format=json');
    expect(Object.keys(await downloadZip(member))).toEqual([
      ...Object.keys(body).map((name) => `${name}.csv`),
      `photos/${id}.jpg`,
    ]);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+size bar', "'+size bar"],
    ['-18 sorbet', "'-18 sorbet"],
    ['@home', "'@home"],
    ['Crème, "light"\n2%', 'Crème, "light"\n2%'],
  ])('the name %j is written to CSV as the text %j', async (name, expected) => {
    const member = await server.signIn();
    await member.pushRecords('food-entries', createRecord('food-entries', { name }));
    const csvContent = Buffer.from((await downloadZip(member))['food-entries.csv'] ?? []);
    expect(parse(csvContent, { bom: true, columns: true })).toMatchObject([{ name: expected }]);
  });
});

describe('deletion', () => {
  test('no table keeps a row of the member', async () => {
    const member = await createMemberWithHistory();
    await member.request.delete('/account').expect(204);
    expect((await countMemberRows(member)).filter(([, rowCount]) => rowCount !== 0)).toEqual([]);
  });

  test("another member's rows are kept", async () => {
    const otherMember = await createMemberWithHistory();
    const expectedCounts = await countMemberRows(otherMember);
    await (await createMemberWithHistory()).request.delete('/account');
    expect(await countMemberRows(otherMember)).toEqual(expectedCounts);
  });

  test("a second phone's refresh token gets 410", async () => {
    const member = await server.signIn();
    const { refreshToken } = await server.signIn(member.email);
    await member.request.delete('/account');
    expect((await server.request.post('/auth/refresh').send({ refreshToken })).body).toMatchObject({
      status: 410,
      code: 'account_deleted',
    });
  });

  test('a refresh token that was purged before the deletion gets 410', async () => {
    const { email, refreshToken } = await server.signIn();
    await runCleanupJobs({ ...server.services, getNow: () => new Date(Date.now() + 91 * DAY_MS) });
    await (await server.signIn(email)).request.delete('/account');
    expect((await server.request.post('/auth/refresh').send({ refreshToken })).status).toBe(410);
  });

  test('a failed media removal is retried by the next run', async () => {
    const member = await server.signIn();
    await uploadPhoto(member);
    await member.request.delete('/account');
    const regularFilePath = path.join(mediaDirectory, 'regular-file');
    await writeFile(regularFilePath, '');
    await runCleanupJobs({ ...server.services, mediaDirectory: regularFilePath });
    await runCleanupJobs(server.services);
    expect(existsSync(path.join(mediaDirectory, member.id))).toBe(false);
  });
});

describe('scheduled jobs', () => {
  test.each([
    [6, 200],
    [8, 404],
  ])('after %i days an unreferenced photo answers %i', async (dayCount, expected) => {
    const member = await server.signIn();
    const { url } = await uploadPhoto(member);
    await runCleanupJobs({ ...server.services, getNow: () => new Date(Date.now() + dayCount * DAY_MS) });
    expect((await member.request.get(url)).status).toBe(expected);
  });

  test('a photo in the chat is kept', async () => {
    const member = await server.signIn();
    const { id, url } = await uploadPhoto(member);
    await upsertRecords(pool, member.id, 'chat-messages', [createRecord('chat-messages', { mediaIds: [id] })]);
    await runCleanupJobs({ ...server.services, getNow: () => new Date(Date.now() + 8 * DAY_MS) });
    expect((await member.request.get(url)).status).toBe(200);
  });

  test.each(['sign_in_codes', 'session_tokens', 'rate_limits'])('expired rows of %s are purged', async (table) => {
    await server.request.post('/auth/request-code').send({ email: (await server.signIn()).email, intent: 'sign_in' });
    server.advanceClock(91 * DAY_MS);
    await runCleanupJobs(server.services);
    expect((await pool.query(`SELECT 1 FROM ${table}`)).rowCount).toBe(0);
  });
});
