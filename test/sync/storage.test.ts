import { DAY_MS } from '@core/dates/localDate';

import { createMemberStorage } from '@/storage/jsonStorage';
import { openRecordStore } from '@/storage/recordStore';
import { migrateStorage } from '@/storage/storageMigrations';

import { createRecord } from '../../core/__tests__/support/createRecord';
import { createMemoryStorage } from '../support/memoryAdapters';

const NOW = new Date('2027-01-14T12:00:00.000Z');
const recentWeight = createRecord('metrics', { localDate: '2027-01-14', updatedAt: NOW.toISOString() });
const oldWeight = createRecord('metrics', { localDate: '2025-03-01', updatedAt: NOW.toISOString() });

let keyValueStorage = createMemoryStorage();
beforeEach(() => {
  keyValueStorage = createMemoryStorage();
});

const getStorage = (userId = 'first') => createMemberStorage(keyValueStorage, userId);
const openStore = (userId?: string, now = NOW) => openRecordStore(getStorage(userId), () => now);

test('start-up loads only recent months', async () => {
  await (await openStore()).applyPulledRecords('metrics', [recentWeight, oldWeight], 2);
  expect((await openStore()).state.getState().tables.metrics).toEqual({ '2027-01': [recentWeight] });
});

test('a month is loaded before it is written', async () => {
  await (await openStore()).applyPulledRecords('metrics', [oldWeight], 1);
  await (await openStore()).applyPulledRecords('metrics', [createRecord('metrics', { localDate: '2025-03-02' })], 2);
  expect(await getStorage().readValue('records/metrics/2025-03')).toHaveLength(2);
});

test('a backdated record leaves its earlier month', async () => {
  const store = await openStore();
  await store.applyPulledRecords('metrics', [recentWeight], 1);
  await store.saveChanges([{ entity: 'metrics', record: { ...recentWeight, localDate: '2026-12-31' } }]);
  expect(store.state.getState().tables.metrics).toMatchObject({ '2027-01': [], '2026-12': [{ id: recentWeight.id }] });
});

test('an edit is later than the version it edits, even on a slow clock', async () => {
  const store = await openStore('first', new Date(NOW.getTime() - DAY_MS));
  await store.applyPulledRecords('metrics', [recentWeight], 1);
  await store.saveChanges([{ entity: 'metrics', record: recentWeight }]);
  expect(store.getRecord('metrics', recentWeight.id)?.updatedAt).toBe('2027-01-14T12:00:00.001Z');
});

test('a save on a full phone is rejected and not shown', async () => {
  const store = await openStore();
  keyValueStorage.limitWrites(0);
  await expect(store.saveChanges([{ entity: 'metrics', record: recentWeight }])).rejects.toThrow('full');
  expect(store.getRecord('metrics', recentWeight.id)).toBeNull();
});

test("one member's records are invisible to another on the same phone", async () => {
  await (await openStore()).saveChanges([{ entity: 'metrics', record: recentWeight }]);
  expect((await openStore('second')).state.getState().tables).toEqual({});
});

test('only the migrations after the stored format run', async () => {
  const migrations = [jest.fn(), jest.fn()];
  await getStorage().writeValues([['format-version', 2]]);
  await migrateStorage(getStorage(), migrations);
  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1]);
});

test('storage from a later release is rejected', async () => {
  await getStorage().writeValues([['format-version', 99]]);
  await expect(migrateStorage(getStorage())).rejects.toThrow('Storage format 99 is newer');
});
