import { z } from 'zod';

import { defineRoute, type Route } from '../http/route';
import { deleteAccount } from './deleteAccount';
import { sendExport } from './sendExport';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/export',
    summary: "Download all of the member's data, as JSON or as a zip of CSV files and photos",
    query: z.object({ format: z.enum(['json', 'csv']).default('json') }),
    responseMediaTypes: ['application/json', 'application/zip'],
    handle: ({ query, response, userId, services }) => sendExport(services, userId, query.format, response),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    summary: 'Delete the account and all of its data',
    status: 204,
    handle: ({ userId, services }) => deleteAccount(services.pool, userId),
  }),
];
