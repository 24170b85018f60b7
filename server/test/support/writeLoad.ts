import { setTimeout as delay } from 'node:timers/promises';

import type { Pool } from 'pg';

import { createRecord } from '../../../core/__tests__/support/createRecord';

const WRITER_COUNT = 4;
const MAX_DURATION_MS = 50_000;
const POLL_INTERVAL_MS = 20;

/** Sends two-record batches from four writers until it is stopped, for 50 seconds at most. */
export function startWriteLoad(apiUrl: string, accessToken: string) {
  const batches: { ids: string[]; isAcknowledged: boolean }[] = [];
  let deadline = Date.now() + MAX_DURATION_MS;

  async function runWriter() {
    while (Date.now() < deadline) {
      const writes = (['food-entries', 'metrics'] as const).map((entity) => ({ entity, record: createRecord(entity) }));
      const isAcknowledged = await fetch(`${apiUrl}/sync`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ writes }),
      })
        .then(async (response) => (await response.text()).includes('"applied"'))
        .catch(() => false);
      batches.push({ ids: writes.map(({ record }) => record.id), isAcknowledged });
      if (!isAcknowledged) await delay(POLL_INTERVAL_MS);
    }
  }
  const writers = Array.from({ length: WRITER_COUNT }, runWriter);
  const listAcknowledgedIds = () => batches.filter((batch) => batch.isAcknowledged).flatMap((batch) => batch.ids);

  return {
    async waitForAcknowledgments(additionalCount: number) {
      const expectedCount = listAcknowledgedIds().length + additionalCount;
      while (listAcknowledgedIds().length < expectedCount) {
        if (Date.now() > deadline)
          throw new Error(`Fewer than ${expectedCount} writes were acknowledged before the timeout`);
        await delay(POLL_INTERVAL_MS);
      }
    },
    async stopAndCountLosses(pool: Pool) {
      deadline = 0;
      await Promise.all(writers);
      const { rows } = await pool.query('SELECT id FROM metrics UNION ALL SELECT id FROM food_entries');
      const storedIds = new Set(rows.map((row) => row.id));
      return {
        acknowledgedCount: listAcknowledgedIds().length,
        lostCount: listAcknowledgedIds().filter((id) => !storedIds.has(id)).length,
        partialBatchCount: batches.filter(({ ids }) => ids.filter((id) => storedIds.has(id)).length === 1).length,
      };
    },
  };
}
