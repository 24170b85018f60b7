import { ApiError, NETWORK_ERROR_CODE } from './apiError';
import type { ApiSchemas } from './apiTypes';

const DEFAULT_TIMEOUT_MS = 30_000;
/** These routes may wait for several model calls. */
const MODEL_ROUTE_PATTERN = /\/(coach|recipes)\//;
const MODEL_TIMEOUT_MS = 150_000;

export type HttpHeaders = Record<string, string>;

export interface HttpRequest {
  url: string;
  method: string;
  headers: HttpHeaders;
  body: string | undefined;
}

export interface HttpResult {
  status: number;
  body: string;
}

/** Sends one request. It rejects only when no complete response arrives. */
export type HttpTransport = (request: HttpRequest) => Promise<HttpResult>;

async function fetchResult({ url, ...options }: HttpRequest, signal: AbortSignal): Promise<HttpResult> {
  const response = await fetch(url, { ...options, signal });
  return { status: response.status, body: await response.text() };
}

export function sendWithFetch(request: HttpRequest): Promise<HttpResult> {
  const timeoutMs = MODEL_ROUTE_PATTERN.test(request.url) ? MODEL_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    // The timer itself rejects: on Android, expo/fetch never settles `text()` for a body that breaks off or is aborted.
    const timer = setTimeout(() => {
      reject(new Error(`No complete response within ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    void fetchResult(request, controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** A proxy or a captive portal answers with a body that is not a problem document. */
function parseProblem(body: string): Partial<ApiSchemas['Problem']> {
  try {
    return JSON.parse(body) ?? {};
  } catch {
    return {};
  }
}

/** Returns a 2xx result, and throws an `ApiError` for any other outcome. */
export async function requireSuccess(pendingResult: Promise<HttpResult>): Promise<HttpResult> {
  const result = await pendingResult.catch((error: unknown) => {
    throw new ApiError(NETWORK_ERROR_CODE, null, `Request failed without a response: ${String(error)}`);
  });
  if (result.status >= 200 && result.status < 300) return result;
  const { code = 'unexpected_response', detail = `Request failed with status ${result.status}` } = parseProblem(
    result.body,
  );
  throw new ApiError(code, result.status, detail);
}
