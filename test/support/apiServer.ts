import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { splitIntoChunks } from '@core/collections/lists';
import { type EntityName, type EntityRecord, MAX_SYNC_BATCH_SIZE } from '@core/records/entities';

import type { SyncResponse } from '@/lib/api/apiTypes';
import type { Credentials } from '@/lib/auth/session';

export type RecordsByEntityName = { [Name in EntityName]?: EntityRecord<Name>[] };
export type ApiServer = Awaited<ReturnType<typeof startApiServer>>;
export type ApiMember = Awaited<ReturnType<ApiServer['createMember']>>;

/** Starts the real server, with fakes for outside parties, on a temporary database. */
export async function startApiServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/e2e/main.ts'], {
    cwd: 'server',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
  if (typeof url !== 'string') throw new Error(`The API server exited with status ${url}`);

  async function sendRequest(path: string, body?: object, accessToken?: string) {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}`, Connection: 'close' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  /** Opens a session, and creates the member if `email` is new. */
  async function createMember({ email = `${randomUUID().slice(0, 8)}@example.com`, hasDemoHistory = false } = {}) {
    const credentials: Credentials = await sendRequest('/test/sessions', { email, hasDemoHistory });
    return {
      ...credentials.user,
      credentials,
      /** Stores records as another phone would, and fails if one is rejected. */
      async pushRecords(records: RecordsByEntityName) {
        const allWrites = Object.entries(records).flatMap(([entity, list]) =>
          list.map((record) => ({ entity, record })),
        );
        for (const writes of splitIntoChunks(allWrites, MAX_SYNC_BATCH_SIZE)) {
          const { results }: SyncResponse = await sendRequest('/sync', { writes }, credentials.accessToken);
          const error = results.find((result) => result.error)?.error;
          if (error) throw new Error(`A test record was rejected: ${error.detail}`);
        }
      },
      /** Returns the server's undeleted records. */
      async pullRecords<Name extends EntityName>(entity: Name) {
        const records: EntityRecord<Name>[] = [];
        let page = { records: [], cursor: 0, hasMore: true };
        while (page.hasMore) {
          page = await sendRequest(`/${entity}?since=${page.cursor}`, undefined, credentials.accessToken);
          records.push(...page.records);
        }
        return records.filter((record) => !record.deletedAt);
      },
    };
  }

  return {
    url,
    createMember,
    getSignInCode: async (email: string): Promise<string> =>
      (await sendRequest(`/dev/sign-in-code?email=${encodeURIComponent(email)}`)).code,
    /** An omitted setting returns to its default. */
    configureServices: (settings: { clockOffsetMs?: number; hasModel?: boolean; transcript?: string } = {}) =>
      sendRequest('/test/services', settings),
    async stopServer() {
      child.stdin.end();
      await exit;
    },
  };
}
