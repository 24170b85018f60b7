import { isOverdue, selectHomeDoses } from '@core/doses/agenda';
import { describeDosesLeft, describeSlot, joinDetails } from '@core/doses/describeDoses';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useDoseLogger } from '@/hooks/intakes/useDoseLogger';
import { useIntakeSummaries } from '@/hooks/intakes/useIntakes';
import { useCurrentMinute, useToday } from '@/hooks/useNow';
import { openIntake } from '@/lib/intakes/intakeNavigation';

import { DoseBadges } from './DoseBadges';
import { DosePromptSheet } from './DosePromptSheet';
import { IntakeRow } from './IntakeRow';
import { LastDoseCaption } from './LastDoseCaption';
import { TookItButton } from './TookItButton';

/** The next doses on Home. */
export function DueDoseCards(): ReactElement | null {
  const today = useToday();
  const now = useCurrentMinute();
  const logger = useDoseLogger();
  const { doses, hiddenDueCount } = selectHomeDoses(useIntakeSummaries(), now);
  if (doses.length === 0) return null;

  return (
    <>
      <ListCard>
        {doses.map(({ summary, nextDose }) => (
          <IntakeRow
            key={summary.intake.id}
            intake={summary.intake}
            subtitle={joinDetails([
              `${nextDose.date > today ? 'Next: ' : ''}${describeSlot(nextDose, today)}`,
              summary.dosesLeft !== null && describeDosesLeft(summary.dosesLeft),
            ])}
            control={<TookItButton logger={logger} summary={summary} slot={nextDose} />}
            onPress={() => openIntake(summary.intake.id)}
          >
            <LastDoseCaption lastDose={summary.lastDose} />
            <DoseBadges isOverdue={isOverdue(nextDose, now)} stockLevel={summary.stockLevel} />
          </IntakeRow>
        ))}
        {hiddenDueCount > 0 && (
          <ListRow title={`${hiddenDueCount} more today`} onPress={() => router.navigate('/body?segment=meds')} />
        )}
      </ListCard>
      <DosePromptSheet logger={logger} />
    </>
  );
}
