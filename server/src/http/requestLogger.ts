import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route pattern instead of the URL, which can hold a search query or a barcode. Headers and bodies are omitted. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method }),
      res: (response: Response) => ({ status: response.statusCode, route: response.req.route?.path }),
      err: () => undefined,
    },
  });
}
