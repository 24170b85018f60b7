import type { Route } from '../../http/route';

export const foodDraftRoutes: Route[] = [];
