import type { Route } from '../../http/route';

export const intakeRoutes: Route[] = [];
