import { router } from 'expo-router';

import type { Exercise } from '@core/training/exerciseOptions';

export function openExercise({ id }: Exercise): void {
  router.push(`/exercises/${id}`);
}
