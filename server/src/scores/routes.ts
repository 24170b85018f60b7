import type { Route } from '../http/route';

export const scoreRoutes: Route[] = [];
