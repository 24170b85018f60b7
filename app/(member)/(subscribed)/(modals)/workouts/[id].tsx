import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingWorkoutScreen } from '@/components/training/common/MissingWorkoutScreen';
import { SessionScreen } from '@/components/training/SessionScreen';
import { useRecord } from '@/hooks/useRecords';

export default function SessionRoute(): ReactElement {
  const session = useRecord('workout-sessions', useLocalSearchParams<{ id: string }>().id);
  return session ? <SessionScreen key={session.id} session={session} /> : <MissingWorkoutScreen />;
}
