import OpenAI from 'openai';

import type { ModelEndpoint } from '../../config';
import { ModelError } from './modelError';

/** Every option that the library would otherwise read from its own environment variables is set here. */
export function createProtocolClient(endpoint: ModelEndpoint): OpenAI {
  return new OpenAI({
    baseURL: endpoint.url,
    apiKey: endpoint.apiKey ?? 'none',
    organization: null,
    project: null,
    timeout: endpoint.timeoutMs,
    maxRetries: 0,
    logLevel: 'off',
  });
}

/** Runs `sendRequest` under a deadline that also covers the response body, and converts its failure to a `ModelError`. */
export async function callEndpoint<Result>(
  endpoint: ModelEndpoint,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const signal = AbortSignal.timeout(endpoint.timeoutMs);
  try {
    return await sendRequest(signal);
  } catch (cause) {
    if (signal.aborted || cause instanceof OpenAI.APIConnectionTimeoutError) {
      throw new ModelError('timeout', `The model did not answer within ${endpoint.timeoutMs} ms`, { cause });
    }
    const retryAfterHeader = cause instanceof OpenAI.APIError ? cause.headers?.get('retry-after') : null;
    throw new ModelError('unavailable', 'The model server is unreachable or returned an error', {
      cause,
      retryAfterSeconds: Number(retryAfterHeader) || undefined,
    });
  }
}
