import type { Route } from '../../http/route';

export const workoutRoutes: Route[] = [];
