import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/feedback/EmptyState';

export function NoPlanCard(): ReactElement {
  return (
    <EmptyState
      icon={Target}
      color="training"
      title="No plan yet"
      message="Tell your coach your goal, and you get workouts that fit your week and your equipment."
      action={{ label: 'Set your goal', onPress: () => router.push('/goal') }}
    />
  );
}
