import { z } from 'zod';

import { Problem } from './problem';
import { definePublicRoute } from './route';

export const healthRoute = definePublicRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the database answers',
  response: z.object({ status: z.literal('ok') }),
  async handle({ services }) {
    try {
      await services.pool.query('SELECT 1');
    } catch (cause) {
      throw new Problem(503, 'database_unavailable', 'The database does not answer', { cause });
    }
    return { status: 'ok' as const };
  },
});
