import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DoseScreen } from '@/components/intakes/dose/DoseScreen';
import { MissingIntakeScreen } from '@/components/intakes/MissingIntakeScreen';
import { useIntakeSummary } from '@/hooks/intakes/useIntakes';
import type { DoseFormParams } from '@/lib/intakes/intakeNavigation';

export default function DoseRoute(): ReactElement {
  const params = useLocalSearchParams<DoseFormParams>();
  const summary = useIntakeSummary(params.intakeId);
  return summary ? <DoseScreen summary={summary} params={params} /> : <MissingIntakeScreen isModal />;
}
