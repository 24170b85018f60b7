import express, { type Express } from 'express';
import helmet from 'helmet';

import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { createRouter } from './http/router';
import { routes } from './routes';
import type { Services } from './services';

export function createApp(services: Services, trustedProxyCount = 0): Express {
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(helmet());
  app.use(createRequestLogger(services.logger));
  app.use(createRouter(routes, services));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(services.logger));
  return app;
}
