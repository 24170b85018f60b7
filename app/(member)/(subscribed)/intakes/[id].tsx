import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IntakeDetailScreen } from '@/components/intakes/detail/IntakeDetailScreen';
import { MissingIntakeScreen } from '@/components/intakes/MissingIntakeScreen';
import { useIntakeSummary } from '@/hooks/intakes/useIntakes';

export default function IntakeRoute(): ReactElement {
  const summary = useIntakeSummary(useLocalSearchParams<{ id: string }>().id);
  return summary ? <IntakeDetailScreen summary={summary} /> : <MissingIntakeScreen />;
}
