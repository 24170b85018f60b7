import { PassThrough, type Writable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { writeJsonExport, writeZipExport } from '../../src/account/exportFormats';
import type { ExportTable } from '../../src/account/exportTables';

const WRITERS = {
  json: writeJsonExport,
  zip: (tables: ExportTable[], destination: Writable) => writeZipExport(tables, 'no-photos', destination),
};

// The caller releases its connection when the export ends, so a later query would run in another request's transaction.
test.each(['json', 'zip'] as const)('an aborted %s export closes its reader before it ends', async (format) => {
  const destination = new PassThrough().resume();
  let isReaderOpen = false;
  async function* readBatches() {
    isReaderOpen = true;
    try {
      destination.destroy();
      await setTimeout(50);
      yield [{ id: 1 }];
    } finally {
      isReaderOpen = false;
    }
  }

  await expect(WRITERS[format]([{ name: 'metrics', columns: ['id'], readBatches }], destination)).rejects.toThrow();
  expect(isReaderOpen).toBe(false);
});
