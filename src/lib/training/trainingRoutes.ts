import { router } from 'expo-router';

export function getSessionRoute(sessionId: string): string {
  return `/workouts/${sessionId}`;
}

export function openSession(sessionId: string): void {
  router.navigate(getSessionRoute(sessionId));
}

/** Opens the next step of a task in place of the current one, so that closing it returns to the tab. */
export function advanceToRoute(route: string): void {
  if (router.canDismiss()) router.replace(route);
  else router.push(route);
}

export function openPlanDay(planDayId: string): void {
  router.push(`/workouts/days/${planDayId}`);
}
