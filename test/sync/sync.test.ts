import { DAY_MS, HOUR_MS } from '@core/dates/localDate';
import * as fc from 'fast-check';

import { sendWithFetch } from '@/lib/api/http';
import type { QueuedWrite } from '@/storage/writeQueue';

import { createRecord } from '../../core/__tests__/support/createRecord';
import { type ApiMember, type ApiServer, startApiServer } from '../support/apiServer';
import { dropRequest, dropResponse, type SimulatedPhone, startPhone } from '../support/simulatedPhone';
import { runScenario, scenarioArbitrary } from '../support/syncSimulation';

let server: ApiServer;
let member: ApiMember;
let phone: SimulatedPhone;

const createMetrics = (count: number) => Array.from({ length: count }, () => createRecord('metrics'));

beforeAll(async () => {
  server = await startApiServer();
}, 180_000);
afterAll(() => server.stopServer());
beforeEach(async () => {
  await server.configureServices();
  member = await server.createMember();
  phone = await startPhone(server.url, member.credentials);
});

describe('sessions', () => {
  test('five queued writes survive an app restart and an expired session', async () => {
    await phone.saveMetrics(...createMetrics(5));
    await phone.restartApp();
    await server.configureServices({ clockOffsetMs: 91 * DAY_MS });
    await phone.syncNow();
    expect(phone.getMember().session.state.getState().status).toBe('expired');

    const renewedMember = await server.createMember({ email: member.email });
    await phone.getAccountManager().signIn(renewedMember.credentials);
    await phone.syncNow();
    expect(await renewedMember.pullRecords('metrics')).toHaveLength(5);
  });

  test('a write from a screen that was open before a new sign-in is synced', async () => {
    const { recordStore } = phone.getMember();
    await phone.getAccountManager().signIn((await server.createMember({ email: member.email })).credentials);
    await recordStore.saveChanges([{ entity: 'metrics', record: createRecord('metrics') }]);
    await phone.syncNow();
    expect(await member.pullRecords('metrics')).toHaveLength(1);
  });

  test("signing in to a recreated account removes the deleted account's data", async () => {
    await phone.saveMetrics(...createMetrics(1));
    await phone.getMember().session.api.DELETE('/account');
    await phone.getAccountManager().signIn((await server.createMember({ email: member.email })).credentials);
    expect([...phone.storage.values.keys()].filter((key) => key.includes(member.id))).toEqual([]);
  });

  test('five parallel 401s cause one refresh', async () => {
    await server.configureServices({ clockOffsetMs: 2 * HOUR_MS });
    await Promise.all(Array.from({ length: 5 }, () => phone.getMember().session.api.GET('/goals')));
    expect(phone.requestPaths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  test('a lost refresh response does not sign the member out', async () => {
    await server.configureServices({ clockOffsetMs: 2 * HOUR_MS });
    phone.device.transport = (request) =>
      request.url.endsWith('/auth/refresh') ? dropResponse(request) : sendWithFetch(request);
    await phone.syncNow();
    phone.device.transport = sendWithFetch;
    expect(await phone.syncNow()).toBe(true);
  });

  test("sign-out removes the member's data from the phone", async () => {
    await phone.saveMetrics(...createMetrics(1));
    await phone.getAccountManager().signOut();
    expect(phone.storage.values.size).toBe(0);
  });

  test('a response that arrives after sign-out stores nothing', async () => {
    await phone.saveMetrics(...createMetrics(1));
    phone.device.transport = (request) => sendWithFetch(request).finally(phone.getAccountManager().signOut);
    await phone.syncNow();
    expect(phone.storage.values.size).toBe(0);
  });

  test('a second phone drops its data after the account is deleted', async () => {
    const secondPhone = await startPhone(server.url, (await server.createMember({ email: member.email })).credentials);
    await secondPhone.saveMetrics(...createMetrics(1));
    await phone.getMember().session.api.DELETE('/account');
    await secondPhone.syncNow();
    await new Promise(setImmediate);
    expect(secondPhone.storage.values.size).toBe(0);
  });
});

describe('writes', () => {
  test('one invalid write in a batch fails alone', async () => {
    const invalidMetric = { ...createRecord('metrics'), value: 9000 };
    await phone.saveMetrics(createRecord('metrics'), invalidMetric, createRecord('metrics'));
    await phone.syncNow();
    expect(phone.listQueuedWrites()).toMatchObject([
      { record: { id: invalidMetric.id }, error: { code: 'invalid_record' } },
    ]);
  });

  test("discarding a failed edit restores the server's version", async () => {
    const metric = createRecord('metrics', { value: 80 });
    await phone.saveMetrics(metric);
    await phone.syncNow();
    await phone.saveMetrics({ ...metric, value: 9000 });
    await phone.syncNow();
    await phone.getMember().recordStore.discardWrite(phone.listQueuedWrites()[0] as QueuedWrite);
    expect(phone.listMetrics()).toMatchObject([{ value: 80 }]);
  });

  test('deleting a rejected record empties the queue', async () => {
    const invalidMetric = { ...createRecord('metrics'), value: 9000 };
    await phone.saveMetrics(invalidMetric);
    await phone.syncNow();
    await phone.deleteMetric(invalidMetric);
    await phone.syncNow();
    expect(phone.listQueuedWrites()).toEqual([]);
  });

  test('a response that a suspended app reads an hour late does not set its clock back', async () => {
    phone.device.transport = (request) =>
      sendWithFetch(request).finally(() => {
        phone.device.clockOffsetMs = HOUR_MS;
      });
    await phone.syncNow();
    expect((phone.getMember().getServerNow().getTime() - Date.now()) / HOUR_MS).toBeCloseTo(1);
  });

  test('a phone whose clock is a day ahead corrects it and retries by itself', async () => {
    phone.device.clockOffsetMs = DAY_MS;
    await phone.saveMetrics(...createMetrics(1));
    await phone.syncNow();
    expect(await member.pullRecords('metrics')).toHaveLength(1);
  });

  test('a record syncs by itself after the timestamp of its parent is corrected', async () => {
    const { recordStore } = phone.getMember();
    const intake = createRecord('intakes');
    phone.device.clockOffsetMs = DAY_MS;
    await recordStore.saveChanges([{ entity: 'intakes', record: intake }]);
    phone.device.clockOffsetMs = 0;
    await recordStore.saveChanges([
      { entity: 'dose-logs', record: createRecord('dose-logs', { intakeId: intake.id }) },
    ]);
    await phone.syncNow();
    expect(await member.pullRecords('dose-logs')).toHaveLength(1);
  });

  test('1,200 writes are sent in three batches', async () => {
    await phone.saveMetrics(...createMetrics(1200));
    await phone.syncNow();
    expect(phone.requestPaths.filter((path) => path === '/sync')).toHaveLength(3);
  });
});

describe('reads', () => {
  test('a sync with nothing to do is one request', async () => {
    await member.pushRecords({ metrics: createMetrics(1) });
    await phone.syncNow();
    phone.requestPaths.length = 0;
    await phone.syncNow();
    expect(phone.requestPaths).toEqual(['/sync']);
  });

  test('an interrupted first sync resumes after its last stored page', async () => {
    await member.pushRecords({ metrics: createMetrics(1001) });
    phone.device.transport = (request) =>
      request.url.endsWith('since=1000') ? dropRequest(request) : sendWithFetch(request);
    await phone.syncNow();
    await phone.restartApp();
    phone.device.transport = sendWithFetch;
    phone.requestPaths.length = 0;
    await phone.syncNow();
    expect(phone.requestPaths).toEqual(['/sync', '/metrics?since=1000']);
  });

  test('an unreadable cache key is refetched, and the queue is kept', async () => {
    await phone.saveMetrics(...createMetrics(2));
    await phone.syncNow();
    await phone.saveMetrics(...createMetrics(1));
    for (const key of phone.storage.values.keys()) {
      if (key.includes('/records/')) phone.storage.values.set(key, '[{"id":');
    }
    await phone.restartApp();
    await phone.syncNow();
    expect(phone.listMetrics()).toHaveLength(3);
  });
});

test.each([2, 3])(
  '%i phones converge under random faults, with no write lost or doubled',
  async (phoneCount) => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, (steps) => runScenario(server, phoneCount, steps)),
      { seed: phoneCount, numRuns: 40 },
    );
  },
  180_000,
);
