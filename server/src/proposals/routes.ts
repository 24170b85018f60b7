import { proposalSchema } from '@core/records/schemas/chat';
import { idSchema, localDateSchema } from '@core/records/schemas/fields';
import { z } from 'zod';

import { defineRoute, type Route } from '../http/route';
import { decideProposal } from './decideProposal';

const paramsSchema = z.object({ id: idSchema });
const responseSchema = proposalSchema.meta({ id: 'Proposal' });

export const proposalRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/proposals/{id}/approve',
    summary: 'Validate a pending proposal again and write its change, once',
    params: paramsSchema,
    query: z.object({ localDate: localDateSchema.optional() }),
    response: responseSchema,
    handle: ({ params, query, userId, services }) =>
      decideProposal(services, userId, { proposalId: params.id, status: 'approved', localDate: query.localDate }),
  }),
  defineRoute({
    method: 'post',
    path: '/proposals/{id}/reject',
    summary: 'Reject a pending proposal',
    params: paramsSchema,
    response: responseSchema,
    handle: ({ params, userId, services }) =>
      decideProposal(services, userId, { proposalId: params.id, status: 'rejected' }),
  }),
];
