import { applyExpiry } from '@core/coach/proposals/proposalStatus';
import { ENTITY_NAMES, type EntityName } from '@core/records/entities';
import { ENTITY_SCHEMAS } from '@core/records/schemas/entitySchemas';
import { z } from 'zod';

import { defineRoute, type Route } from '../http/route';
import { applyWrites } from './applyWrites';
import { getCursors, listChanges } from './readRecords';
import { ENTITY_REGISTRY } from './registry';
import { syncRequestSchema, syncResponseSchema } from './schemas';

const pushRoute = defineRoute({
  method: 'post',
  path: '/sync',
  summary: 'Apply queued writes and report which entities have changes',
  body: syncRequestSchema,
  response: syncResponseSchema,
  async handle({ body, userId, services }) {
    const results = await applyWrites(services, userId, body.writes);
    const cursors = await getCursors(services.pool, userId);
    return { results, cursors, serverTime: services.getNow().toISOString() };
  },
});

function createPullRoute(entity: EntityName): Route {
  const recordSchema = ENTITY_SCHEMAS[entity].meta({ id: ENTITY_REGISTRY[entity].typeName });
  return defineRoute({
    method: 'get',
    path: `/${entity}`,
    summary: `List the ${entity} that changed after a cursor`,
    query: z.object({ since: z.coerce.number().int().min(0).default(0) }),
    response: z.object({ records: z.array(recordSchema), cursor: z.int(), hasMore: z.boolean() }),
    async handle({ query, userId, services }) {
      if (entity !== 'proposals') return listChanges(services.pool, userId, entity, query.since);
      const page = await listChanges(services.pool, userId, entity, query.since);
      return { ...page, records: page.records.map((proposal) => applyExpiry(proposal, services.getNow())) };
    },
  });
}

export const syncRoutes: Route[] = [pushRoute, ...ENTITY_NAMES.map(createPullRoute)];
