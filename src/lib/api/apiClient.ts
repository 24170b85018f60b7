import createClient from 'openapi-fetch';

import type { ApiClient } from './apiTypes';
import type { paths } from './generated/schema';
import type { HttpRequest, HttpResult } from './http';

/** Creates a typed client whose calls reject with the `ApiError` that `sendRequest` throws. */
export function createApiClient(
  baseUrl: string,
  sendRequest: (request: HttpRequest) => Promise<HttpResult>,
): ApiClient {
  return createClient<paths>({
    baseUrl,
    async fetch(request) {
      const body = (await request.text()) || undefined;
      const result = await sendRequest({
        url: request.url,
        method: request.method,
        headers: body ? { 'Content-Type': 'application/json' } : {},
        body,
      });
      return new Response(result.body || null, { status: result.status });
    },
  });
}

/** Returns the JSON body of a client call: `await readData(api.GET('/foods', ...))`. */
export async function readData<Data>(call: Promise<{ data?: Data; response: Response }>): Promise<Data> {
  const { data, response } = await call;
  if (data === undefined) throw new Error(`Response with status ${response.status} has no body`);
  return data;
}
