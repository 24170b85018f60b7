import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { problemSchema } from '../src/http/problem';
import type { Route } from '../src/http/route';

type Content = Record<string, { schema: z.ZodType }>;

const binarySchema = z.string().meta({ format: 'binary' });

function getRequestContent({ body, maxUploadBytes }: Route): Content | undefined {
  if (maxUploadBytes) return { 'multipart/form-data': { schema: z.object({ file: binarySchema, ...body?.shape }) } };
  return body && { 'application/json': { schema: body } };
}

function getResponseContent({ response, responseMediaTypes }: Route): Content | undefined {
  if (response) return { 'application/json': { schema: response } };
  return responseMediaTypes && Object.fromEntries(responseMediaTypes.map((type) => [type, { schema: binarySchema }]));
}

function describeRoute(route: Route): RouteConfig {
  const requestContent = getRequestContent(route);
  return {
    method: route.method,
    path: route.path,
    summary: route.summary,
    security: route.isPublic ? [] : [{ accessToken: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: requestContent && { required: true, content: requestContent },
    },
    responses: {
      [route.status ?? 200]: { description: 'Success', content: getResponseContent(route) },
      default: { description: 'Failure', content: { 'application/problem+json': { schema: problemSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: readonly Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'accessToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Quotient API', version: '1.0.0' } });
}
