import { countDaysBetween } from '@core/dates/localDate';
import { idSchema, localDateSchema } from '@core/records/schemas/fields';
import { z } from 'zod';

import { Problem } from '../http/problem';
import { defineRoute, type Route } from '../http/route';
import { listDailyScores } from './queries';

const MAX_RANGE_DAYS = 3660;

const scoreSchema = z.int().min(0).max(100).nullable();

const dailyScoreSchema = z
  .object({
    userId: idSchema,
    date: localDateSchema,
    qScore: scoreSchema,
    nutrition: scoreSchema,
    training: scoreSchema,
    body: scoreSchema,
    readiness: scoreSchema,
    trueWeightKg: z.number().nullable(),
  })
  .meta({ id: 'DailyScore' });

export const scoreRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/daily-scores',
    summary: 'Compute the scores of each date in an inclusive range',
    query: z.object({ from: localDateSchema, to: localDateSchema }),
    response: z.object({ dailyScores: z.array(dailyScoreSchema) }),
    async handle({ query, userId, services }) {
      const dayCount = countDaysBetween(query.from, query.to) + 1;
      if (dayCount < 1 || dayCount > MAX_RANGE_DAYS)
        throw new Problem(400, 'invalid_date_range', `from through to must span 1 to ${MAX_RANGE_DAYS} days`);
      return { dailyScores: await listDailyScores(services.pool, userId, query) };
    },
  }),
];
