import { Router } from 'express';

import type { Services } from '../services';
import type { Route } from './route';

export function createRouter(routes: readonly Route[], services: Services): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, (request, response) => route.respond(request, response, services));
  }
  return router;
}
