import { router } from 'expo-router';

export function openSession(sessionId: string): void {
  router.push(`/workouts/${sessionId}`);
}

export function openPlanDay(planDayId: string): void {
  router.push(`/workouts/days/${planDayId}`);
}
