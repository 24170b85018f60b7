import { STATUS_CODES } from 'node:http';

import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';

import { Problem } from './problem';

export function rejectUnknownRoute(request: Request): never {
  throw new Problem(404, 'route_not_found', `No route matches ${request.method} ${request.path}`);
}

function convertToProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof URIError) return new Problem(400, 'invalid_request', 'The path has invalid percent-encoding');
  return new Problem(500, 'internal_error', 'The server could not complete the request', { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    const { status, code, message, cause, retryAfterSeconds } = convertToProblem(error);
    if (status >= 500 && cause) logger.error({ error: cause, code }, 'Request failed');
    if (response.headersSent) return next(new Error(`Response stream ended early with ${code}`));
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message });
  };
}
