import assert from 'node:assert/strict';

import { sortItems } from '@core/collections/lists';
import { addDays, DAY_MS, getLocalDate } from '@core/dates/localDate';
import type { Metric } from '@core/records/schemas/metric';
import * as fc from 'fast-check';

import { type HttpRequest, sendWithFetch } from '@/lib/api/http';

import { createRecord } from '../../core/__tests__/support/createRecord';
import type { ApiServer } from './apiServer';
import { dropRequest, type SimulatedPhone, startPhone } from './simulatedPhone';

const STEP_KINDS = [
  'create',
  'create',
  'edit',
  'edit',
  'delete',
  'sync',
  'sync',
  'dropRequest',
  'dropResponse',
  'editDuringSync',
  'crashDuringSync',
  'restart',
  'shiftClock',
] as const;

interface Step {
  kind: (typeof STEP_KINDS)[number];
  phoneIndex: number;
  /** Selects the record, date, clock offset or crash point. */
  operand: number;
}

export const scenarioArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.record({ kind: fc.constantFrom(...STEP_KINDS), phoneIndex: fc.nat(5), operand: fc.nat(119) }),
  { minLength: 10, maxLength: 30 },
);

/** Reduces records to text, so that comparisons do not depend on field order or on the realm that parsed them. */
function describeMetrics(metrics: Metric[]) {
  return sortItems(metrics, ({ id }) => id)
    .map(({ id, value, localDate, updatedAt }) => `${id} ${value} ${localDate} ${updatedAt}`)
    .join('\n');
}

/** Runs `steps` on phones that share one member, lets them sync without faults, and throws if an invariant is broken. */
export async function runScenario(server: ApiServer, phoneCount: number, steps: Step[]) {
  const member = await server.createMember();
  const phones = await Promise.all(
    Array.from({ length: phoneCount }, () => startPhone(server.url, member.credentials)),
  );
  /** By record id, the last value that each phone saved; null is a deletion. Every saved value is unique. */
  const lastSavedValues = new Map<string, Map<SimulatedPhone, number | null>>();
  const acknowledgedTimes = new Map<string, string[]>();
  let nextValue = 1;

  async function sendAndRecord(request: HttpRequest) {
    const result = await sendWithFetch(request);
    const writes: { record: Metric }[] = JSON.parse(request.body ?? '{}').writes ?? [];
    const acknowledgedWrites = writes.filter(
      (_write, index) => JSON.parse(result.body).results[index].status !== 'rejected',
    );
    for (const { record } of acknowledgedWrites)
      acknowledgedTimes.set(record.id, [...(acknowledgedTimes.get(record.id) ?? []), record.updatedAt]);
    return result;
  }

  async function changeRecord(phone: SimulatedPhone, kind: 'create' | 'edit' | 'delete', operand: number) {
    const metrics = sortItems(phone.listMetrics(), ({ value }) => value);
    const metric =
      kind === 'create' ? createRecord('metrics', { type: 'water_ml' }) : metrics[operand % metrics.length];
    if (!metric) return;
    const value = kind === 'delete' ? null : nextValue++;
    const localDate = addDays(getLocalDate(new Date()), -operand);
    await (value === null ? phone.deleteMetric(metric) : phone.saveMetrics({ ...metric, value, localDate }));
    lastSavedValues.set(metric.id, new Map(lastSavedValues.get(metric.id)).set(phone, value));
  }

  async function runStep(phone: SimulatedPhone, { kind, operand }: Step) {
    phone.device.transport = sendAndRecord;
    switch (kind) {
      case 'create':
      case 'edit':
      case 'delete':
        return changeRecord(phone, kind, operand);
      case 'sync':
        return phone.syncNow();
      case 'dropRequest':
        phone.device.transport = dropRequest;
        return phone.syncNow();
      case 'dropResponse':
        phone.device.transport = (request) => sendAndRecord(request).then(() => dropRequest(request));
        return phone.syncNow();
      case 'editDuringSync':
        phone.device.transport = async (request) => {
          phone.device.transport = sendAndRecord;
          await changeRecord(phone, 'edit', operand);
          return sendAndRecord(request);
        };
        return phone.syncNow();
      case 'crashDuringSync':
        phone.storage.limitWrites(operand % 4);
        await phone.syncNow();
        phone.storage.limitWrites(Infinity);
        return phone.restartApp();
      case 'restart':
        return phone.restartApp();
      case 'shiftClock':
        phone.device.clockOffsetMs = ((operand % 3) - 1) * DAY_MS;
    }
  }

  for (const step of steps) await runStep(phones[step.phoneIndex % phoneCount] as SimulatedPhone, step);
  for (const phone of [...phones, ...phones])
    assert.ok(await runStep(phone, { kind: 'sync', phoneIndex: 0, operand: 0 }), 'A final sync failed');

  const serverMetrics = await member.pullRecords('metrics');
  for (const phone of phones) {
    assert.equal(phone.listQueuedWrites().length, 0, 'A write is still queued');
    assert.equal(describeMetrics(phone.listMetrics()), describeMetrics(serverMetrics));
  }
  assert.ok(
    serverMetrics.every(({ id }) => lastSavedValues.has(id)),
    'The server has a record that no phone saved',
  );
  for (const [id, valuesByPhone] of lastSavedValues) {
    const storedMetric = serverMetrics.find((metric) => metric.id === id);
    assert.ok(
      [...valuesByPhone.values()].includes(storedMetric?.value ?? null),
      `Record ${id} does not hold any phone's last save`,
    );
    if (storedMetric) assert.equal(storedMetric.updatedAt, acknowledgedTimes.get(id)?.sort().at(-1));
  }
}
