import type { Route } from '../../http/route';

export const mealRoutes: Route[] = [];
