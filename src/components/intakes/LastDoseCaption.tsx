import { describeTakenAt } from '@core/doses/describeDoses';
import type { DoseLog } from '@core/records/schemas/intake';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';

export function LastDoseCaption({ lastDose }: { lastDose: DoseLog | null }): ReactElement | null {
  const today = useToday();
  if (!lastDose) return null;
  const isToday = lastDose.localDate === today;
  return (
    <Text variant="caption" color={isToday ? 'success' : 'textTertiary'}>
      {isToday ? 'Taken' : 'Last:'} {describeTakenAt(lastDose, today)}
    </Text>
  );
}
