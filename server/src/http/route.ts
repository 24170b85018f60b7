import type { Request, Response } from 'express';
import type { z } from 'zod';

import { authenticateRequest, type Caller } from '../auth/sessions';
import type { Services } from '../services';
import { describeIssues, Problem } from './problem';
import { readRequestBody } from './requestBody';

/** The part of a route that appears in the OpenAPI document. */
interface RouteContract {
  method: 'get' | 'post' | 'delete';
  /** In OpenAPI syntax: `/proposals/{id}/approve`. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON body or, with `maxUploadBytes`, the multipart text fields. */
  body?: z.ZodObject;
  /** Makes the body multipart, with one file in the field `file`. Read it with `getUploadedFile`. */
  maxUploadBytes?: number;
  /** Defaults to 200. */
  status?: number;
  /** The JSON response. Without it or `responseMediaTypes`, the response is empty. */
  response?: z.ZodType;
  /** The media types of a response that the handler writes to `response` itself. */
  responseMediaTypes?: string[];
}

export interface Route extends RouteContract {
  isPublic: boolean;
  respond: (request: Request, response: Response, services: Services) => Promise<void>;
}

interface RouteDefinition<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodObject,
  Result extends z.ZodType,
  Identity,
> extends RouteContract {
  params?: Params;
  query?: Query;
  body?: Body;
  response?: Result;
  handle: (
    input: Identity & {
      params: z.output<Params>;
      query: z.output<Query>;
      body: z.output<Body>;
      services: Services;
      request: Request;
      response: Response;
    },
  ) => Promise<NoInfer<z.output<Result>>>;
}

type RouteFactory<Identity> = <
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodObject,
  Result extends z.ZodType = z.ZodVoid,
>(
  definition: RouteDefinition<Params, Query, Body, Result, Identity>,
) => Route;

function parseInput<Schema extends z.ZodObject>(schema: Schema | undefined, input: unknown): z.output<Schema> {
  if (!schema) return {} as z.output<Schema>;
  const result = schema.safeParse(input ?? {});
  if (!result.success) throw new Problem(400, 'invalid_request', describeIssues(result.error));
  return result.data;
}

function createRouteFactory<Identity>(
  isPublic: boolean,
  identifyCaller: (request: Request, services: Services) => Promise<Identity>,
): RouteFactory<Identity> {
  return ({ handle, ...contract }) => ({
    ...contract,
    isPublic,
    async respond(request, response, services) {
      // Authentication precedes body parsing, so an anonymous caller cannot make the server buffer an upload.
      const identity = await identifyCaller(request, services);
      await readRequestBody(request, response, contract.maxUploadBytes);
      const params = parseInput(contract.params, request.params);
      const query = parseInput(contract.query, request.query);
      const body = parseInput(contract.body, request.body);

      response.status(contract.status ?? 200).set('Cache-Control', 'no-store');
      const result = await handle({ ...identity, params, query, body, services, request, response });
      // A handler streams a response itself when it is too large to serialize as one string.
      if (response.headersSent) return;
      if (contract.response) response.json(result);
      else response.end();
    },
  });
}

/** Declares a route for signed-in members. Its schemas give its validation, handler types and OpenAPI entry. */
export const defineRoute: RouteFactory<Caller> = createRouteFactory(false, authenticateRequest);

/** Declares a route that needs no access token. */
export const definePublicRoute: RouteFactory<object> = createRouteFactory(true, async () => ({}));
