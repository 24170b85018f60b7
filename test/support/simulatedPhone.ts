import { sortItems } from '@core/collections/lists';
import type { Metric } from '@core/records/schemas/metric';

import { type HttpTransport, sendWithFetch } from '@/lib/api/http';
import { createAccountManager } from '@/lib/auth/accountManager';
import type { Credentials } from '@/lib/auth/session';

import { createMemoryStorage, createMemoryTokenStore } from './memoryAdapters';

export const dropRequest: HttpTransport = () => Promise.reject(new Error('The request was dropped'));
export const dropResponse: HttpTransport = (request) => sendWithFetch(request).then(() => dropRequest(request));

/** Runs the app's real account, storage and sync code on in-memory storage. Assign to `device` to inject faults. */
export async function startPhone(apiUrl: string, credentials: Credentials) {
  const storage = createMemoryStorage();
  const tokenStore = createMemoryTokenStore(credentials);
  const device = { transport: sendWithFetch, clockOffsetMs: 0 };
  const requestPaths: string[] = [];

  async function launchApp() {
    const manager = createAccountManager({
      apiUrl,
      tokenStore,
      keyValueStorage: storage,
      getDeviceNow: () => new Date(Date.now() + device.clockOffsetMs),
      clearDeviceData: async () => undefined,
      transport(request) {
        requestPaths.push(request.url.slice(apiUrl.length));
        return device.transport(request);
      },
    });
    await manager.restoreMember();
    return manager;
  }
  let accountManager = await launchApp();

  function getMember() {
    const { member } = accountManager.state.getState();
    if (!member) throw new Error('The phone is signed out');
    return member;
  }

  return {
    storage,
    device,
    requestPaths,
    getMember,
    getAccountManager: () => accountManager,
    async restartApp() {
      accountManager = await launchApp();
    },
    syncNow: () => getMember().syncEngine.syncNow(),
    saveMetrics: (...records: Metric[]) =>
      getMember().recordStore.saveChanges(records.map((record) => ({ entity: 'metrics', record }))),
    deleteMetric: (record: Metric) =>
      getMember().recordStore.saveChanges([{ entity: 'metrics', record, isDeleted: true }]),
    listMetrics: () =>
      sortItems(
        Object.values(getMember().recordStore.state.getState().tables.metrics ?? {}).flat(),
        (metric) => metric.id,
      ),
    listQueuedWrites: () => getMember().recordStore.state.getState().queuedWrites,
  };
}

export type SimulatedPhone = Awaited<ReturnType<typeof startPhone>>;
