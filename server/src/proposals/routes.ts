import type { Route } from '../http/route';

export const proposalRoutes: Route[] = [];
