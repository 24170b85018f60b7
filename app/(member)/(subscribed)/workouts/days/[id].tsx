import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingWorkoutScreen } from '@/components/training/common/MissingWorkoutScreen';
import { PlanDayScreen } from '@/components/training/day/PlanDayScreen';
import { useRecord } from '@/hooks/useRecords';

export default function PlanDayRoute(): ReactElement {
  const day = useRecord('workout-plan-days', useLocalSearchParams<{ id: string }>().id);
  return day ? <PlanDayScreen day={day} /> : <MissingWorkoutScreen />;
}
