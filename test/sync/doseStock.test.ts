import { getLocalDate, HOUR_MS } from '@core/dates/localDate';
import { createDoseLogFields } from '@core/doses/doseLogs';
import { summarizeIntake } from '@core/doses/intakeSummary';
import { countStock } from '@core/doses/stock';
import type { RecordChange } from '@core/records/entities';
import type { DoseLog } from '@core/records/schemas/intake';
import * as fc from 'fast-check';

import { createDoseChanges } from '@/lib/intakes/createDoseChanges';

import { createScheduledIntake } from '../../core/__tests__/doses/doseFactories';
import { createRecord } from '../../core/__tests__/support/createRecord';
import { type ApiServer, startApiServer } from '../support/apiServer';
import { startPhone } from '../support/simulatedPhone';

let server: ApiServer;

beforeAll(async () => {
  server = await startApiServer();
}, 180_000);
afterAll(() => server.stopServer());

/** Starts two phones that have synced one intake with 4 doses. Each action happens an hour after the one before. */
async function startTwoPhones() {
  let currentTime = Date.parse('2026-02-02T12:00:00Z');
  const advanceClock = () => new Date((currentTime += HOUR_MS));
  const initialIntake = createScheduledIntake(1, ['08:00'], countStock(4, [], advanceClock()));
  const member = await server.createMember();
  await member.pushRecords({ intakes: [initialIntake] });
  /** The times of the doses that were taken and not undone, tracked apart from the records. */
  const takenTimes = new Set<number>();

  async function createPhoneDriver() {
    const phone = await startPhone(server.url, member.credentials);
    await phone.syncNow();
    const { recordStore } = phone.getMember();
    const undoStack: { change: RecordChange; time: number }[] = [];

    function getSummary() {
      const logs = Object.values(recordStore.state.getState().tables['dose-logs'] ?? {}).flat();
      const intake = recordStore.getRecord('intakes', initialIntake.id);
      if (!intake) throw new Error('The intake did not sync');
      return summarizeIntake({ intake, logs }, new Date(currentTime));
    }

    function logDose(status: DoseLog['status']) {
      const { intake, logs } = getSummary();
      const now = advanceClock();
      const record = createRecord(
        'dose-logs',
        createDoseLogFields(intake, status, { date: getLocalDate(now), time: '08:00' }, now),
      );
      if (status === 'taken') takenTimes.add(currentTime);
      undoStack.push({ change: { entity: 'dose-logs', record, isDeleted: true }, time: currentTime });
      return recordStore.saveChanges(createDoseChanges(record, logs));
    }

    return {
      getDosesLeft: () => getSummary().dosesLeft,
      syncNow: phone.syncNow,
      takeDose: () => logDose('taken'),
      skipDose: () => logDose('skipped'),
      refillStock() {
        const { intake, logs, dosesLeft } = getSummary();
        const record = { ...intake, ...countStock((dosesLeft ?? 0) + 2, logs, advanceClock()) };
        undoStack.push({ change: { entity: 'intakes', record: intake }, time: currentTime });
        return recordStore.saveChanges([{ entity: 'intakes', record }]);
      },
      async undoAction() {
        const action = undoStack.pop();
        if (!action) return;
        takenTimes.delete(action.time);
        await recordStore.saveChanges([action.change]);
      },
    };
  }

  const phones = [await createPhoneDriver(), await createPhoneDriver()] as const;
  return {
    phones,
    async syncAndListCounts() {
      for (const phone of [...phones, phones[0]]) expect(await phone.syncNow()).toBe(true);
      return phones.map((phone) => phone.getDosesLeft());
    },
    async getExpectedCount() {
      const [intake] = await member.pullRecords('intakes');
      const laterDoseCount = [...takenTimes].filter((time) => time > Date.parse(intake?.stockCountedAt ?? '')).length;
      return Math.max(0, Number(intake?.stockCount) - laterDoseCount);
    },
  };
}

test('stock 4, with one dose logged offline on each of two phones, is 2', async () => {
  const { phones, syncAndListCounts } = await startTwoPhones();
  await phones[0].takeDose();
  await phones[1].takeDose();
  expect(await syncAndListCounts()).toEqual([2, 2]);
});

test('stock 4, after take and undo, is 4', async () => {
  const { phones, syncAndListCounts } = await startTwoPhones();
  await phones[0].takeDose();
  await syncAndListCounts();
  await phones[0].undoAction();
  expect(await syncAndListCounts()).toEqual([4, 4]);
});

test('no sequence of take, skip, undo, refill and sync gives a negative or diverging count', async () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(0, 1),
    fc.constantFrom('takeDose', 'takeDose', 'takeDose', 'skipDose', 'undoAction', 'refillStock', 'syncNow', 'syncNow'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }), async (steps) => {
      const { phones, syncAndListCounts, getExpectedCount } = await startTwoPhones();
      for (const [phoneIndex, actionName] of steps) {
        await phones[phoneIndex][actionName]();
        expect(phones[phoneIndex].getDosesLeft()).toBeGreaterThanOrEqual(0);
      }
      const counts = await syncAndListCounts();
      const expectedCount = await getExpectedCount();
      expect(counts).toEqual([expectedCount, expectedCount]);
    }),
    { seed: 4, numRuns: 40 },
  );
}, 240_000);
