import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditIntakeScreen } from '@/components/intakes/form/EditIntakeScreen';
import { MissingIntakeScreen } from '@/components/intakes/MissingIntakeScreen';
import { useIntakeSummary } from '@/hooks/intakes/useIntakes';

export default function EditIntakeRoute(): ReactElement {
  const summary = useIntakeSummary(useLocalSearchParams<{ id?: string }>().id);
  return summary ? <EditIntakeScreen summary={summary} /> : <MissingIntakeScreen isModal />;
}
