import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { chatRoutes } from './coach/chat/routes';
import { foodDraftRoutes } from './coach/food/routes';
import { goalRoutes } from './coach/goal/routes';
import { intakeRoutes } from './coach/intake/routes';
import { mealRoutes } from './coach/meals/routes';
import { transcriptionRoutes } from './coach/transcription/routes';
import { workoutRoutes } from './coach/workout/routes';
import { foodRoutes } from './foods/routes';
import { healthRoute } from './http/healthRoute';
import type { Route } from './http/route';
import { importRoutes } from './imports/routes';
import { mediaRoutes } from './media/routes';
import { proposalRoutes } from './proposals/routes';
import { recipeRoutes } from './recipes/routes';
import { scoreRoutes } from './scores/routes';
import { syncRoutes } from './sync/routes';

export const routes: Route[] = [
  healthRoute,
  ...authRoutes,
  ...syncRoutes,
  ...scoreRoutes,
  ...foodRoutes,
  ...mediaRoutes,
  ...goalRoutes,
  ...foodDraftRoutes,
  ...transcriptionRoutes,
  ...intakeRoutes,
  ...workoutRoutes,
  ...mealRoutes,
  ...chatRoutes,
  ...proposalRoutes,
  ...recipeRoutes,
  ...importRoutes,
  ...accountRoutes,
];
