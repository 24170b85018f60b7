import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DueDosesScreen } from '@/components/intakes/dose/DueDosesScreen';

export default function DueDosesRoute(): ReactElement {
  const { ids = '', date, time } = useLocalSearchParams<{ ids?: string; date?: string; time?: string }>();
  return <DueDosesScreen intakeIds={ids.split(',')} remindedSlot={{ date, time }} />;
}
