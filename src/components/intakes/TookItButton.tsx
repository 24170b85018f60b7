import type { IntakeSummary } from '@core/doses/intakeSummary';
import type { DoseSlot } from '@core/doses/slots';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import type { DoseLogger } from '@/hooks/intakes/useDoseLogger';
import { useToday } from '@/hooks/useNow';

interface TookItButtonProps {
  logger: DoseLogger;
  summary: IntakeSummary;
  slot: DoseSlot | null;
}

/** It is the primary button only for a dose that is due. */
export function TookItButton({ logger, summary, slot }: TookItButtonProps): ReactElement {
  const today = useToday();
  return (
    <Button
      isCompact
      label="Took it"
      accessibilityLabel={`Took it: ${summary.intake.name}`}
      variant={slot && slot.date <= today ? 'primary' : 'secondary'}
      onPress={() => logger.takeDose(summary, slot)}
    />
  );
}
