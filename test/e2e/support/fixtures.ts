import { test as baseTest, expect, type Page } from '@playwright/test';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { type ApiServer, type RecordsByEntityName, startApiServer } from '../../support/apiServer';

interface OpenOptions {
  path?: string;
  /** Settings of the app's fakes, as `readDevSetting` reads them. */
  devSettings?: Record<string, string>;
}

export function createAppDriver(page: Page, server: ApiServer) {
  async function openSignedOut({ path = '/', devSettings }: OpenOptions = {}) {
    await page.addInitScript(
      (settings) => {
        // Applied once, so that a reload keeps what the app has stored or removed since.
        if (localStorage.getItem('quotient-dev:apiUrl')) return;
        for (const [name, value] of Object.entries(settings)) localStorage.setItem(`quotient-dev:${name}`, value);
      },
      { apiUrl: server.url, ...devSettings },
    );
    await page.goto(path);
  }

  async function openSignedIn(
    hasDemoHistory: boolean,
    records: RecordsByEntityName,
    { path, devSettings }: OpenOptions,
  ) {
    const member = await server.createMember({ hasDemoHistory });
    await member.pushRecords(records);
    await openSignedOut({ path, devSettings: { credentials: JSON.stringify(member.credentials), ...devSettings } });
    return member;
  }

  /** The last match is the topmost: a sheet comes after the screen that it covers. */
  const getControl = (role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
    page.getByRole(role, { name, exact: true }).last();

  return {
    openSignedOut,
    /** Opens the app as a new member who has a profile and `records`. */
    openAsMember: (records: RecordsByEntityName = {}, options: OpenOptions = {}) =>
      openSignedIn(false, { profiles: [createRecord('profiles')], ...records }, options),
    /** Opens the app as a new member who has the demo history. */
    openAsDemoMember: (options: OpenOptions = {}) => openSignedIn(true, {}, options),
    getButton: (name: string | RegExp) => getControl('button', name),
    getField: (name: string | RegExp) => getControl('textbox', name),
    getTab: (name: string) => getControl('tab', name),
    getHeading: (name: string | RegExp) => getControl('heading', name),
    /** Finds text on the focused screen or an open sheet. */
    getText: (text: string | RegExp) =>
      page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).first(),
    tapButton: (name: string | RegExp) => getControl('button', name).click(),
    tapTab: (name: string) => getControl('tab', name).click(),
    /** Taps a radio row or a selectable chip. */
    tapOption: (name: string | RegExp) => getControl('radio', name).or(getControl('checkbox', name)).last().click(),
    readDevSetting: (name: string) => page.evaluate((key) => localStorage.getItem(key), `quotient-dev:${name}`),
    /** Cuts off or restores the API. The preview's own files stay reachable, so a reload acts as an app restart. */
    async setOffline(isOffline: boolean) {
      if (isOffline) await page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
      else await page.unroute(`${server.url}/**`);
      await page.evaluate((type) => window.dispatchEvent(new Event(type)), isOffline ? 'offline' : 'online');
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

export const test = baseTest.extend<{ app: AppDriver }, { server: ApiServer }>({
  server: [
    async ({}, provide) => {
      const server = await startApiServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  app: async ({ page, server }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await server.configureServices();
    await provide(createAppDriver(page, server));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { createRecord, expect };
