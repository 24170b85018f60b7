import type { Response } from 'express';

import { runInTransaction } from '../db/pool';
import { Problem } from '../http/problem';
import { getMemberMediaDirectory } from '../media/mediaStore';
import type { Services } from '../services';
import { writeJsonExport, writeZipExport } from './exportFormats';
import { listExportTables } from './exportTables';

const STALLED_DOWNLOAD_TIMEOUT_MS = 60_000;

/** Streams the member's data from one snapshot. It holds a connection meanwhile, so each member gets one export at a time. */
export function sendExport(
  { pool, mediaDirectory }: Services,
  userId: string,
  format: 'json' | 'csv',
  response: Response,
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    const { rowCount: lockCount } = await client.query(
      'SELECT 1 WHERE pg_try_advisory_xact_lock(hashtextextended($1, 0))',
      [`export:${userId}`],
    );
    if (!lockCount) throw new Problem(429, 'rate_limited', 'The limit is 1 export at a time for a member');

    const tables = listExportTables(client, userId);
    response.setTimeout(STALLED_DOWNLOAD_TIMEOUT_MS, () => response.destroy());
    if (format === 'json') await writeJsonExport(tables, response.attachment('quotient.json'));
    else
      await writeZipExport(
        tables,
        getMemberMediaDirectory(mediaDirectory, userId),
        response.attachment('quotient.zip'),
      );
  });
}
