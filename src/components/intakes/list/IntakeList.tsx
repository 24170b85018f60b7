import { describeDay, describeDosesLeft, joinDetails } from '@core/doses/describeDoses';
import { describeSchedule } from '@core/doses/describeSchedule';
import type { IntakeSummary } from '@core/doses/intakeSummary';
import { isIntakeActive } from '@core/doses/scheduleHistory';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ListCard } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import type { DoseLogger } from '@/hooks/intakes/useDoseLogger';
import { useToday } from '@/hooks/useNow';
import { openIntake } from '@/lib/intakes/intakeNavigation';

import { DoseBadges } from '../DoseBadges';
import { IntakeRow } from '../IntakeRow';
import { LastDoseCaption } from '../LastDoseCaption';
import { RefillSheet } from '../RefillSheet';
import { TookItButton } from '../TookItButton';

function IntakeListRow({ summary, logger }: { summary: IntakeSummary; logger: DoseLogger }): ReactElement {
  const { intake, nextDose, lastDose, dosesLeft, stockLevel } = summary;
  const today = useToday();
  const [isRefilling, setIsRefilling] = useState(false);
  const isActive = isIntakeActive(intake);
  const statusText = joinDetails([
    !isActive && !intake.archivedAt && 'Paused',
    nextDose && `${nextDose.date < today ? 'Was due' : 'Next:'} ${describeDay(nextDose.date, today)}`,
    dosesLeft !== null && !intake.archivedAt && describeDosesLeft(dosesLeft),
  ]);

  function renderControl(): ReactElement | null {
    if (!isActive) return null;
    if (!intake.schedule) return <TookItButton logger={logger} summary={summary} slot={null} />;
    if (stockLevel !== 'low' && stockLevel !== 'empty') return null;
    return (
      <Button
        isCompact
        label="Refill"
        accessibilityLabel={`Refill ${intake.name}`}
        variant="secondary"
        onPress={() => setIsRefilling(true)}
      />
    );
  }

  return (
    <>
      <IntakeRow
        intake={intake}
        subtitle={joinDetails([intake.doseText, describeSchedule(intake.schedule, nextDose?.date)])}
        control={renderControl()}
        onPress={() => openIntake(intake.id)}
      >
        {statusText ? (
          <Text variant="caption" color="textSecondary">
            {statusText}
          </Text>
        ) : null}
        {!nextDose && <LastDoseCaption lastDose={lastDose} />}
        {isActive && <DoseBadges stockLevel={stockLevel} />}
      </IntakeRow>
      {isRefilling && <RefillSheet summary={summary} onClose={() => setIsRefilling(false)} />}
    </>
  );
}

interface IntakeListProps {
  title: string;
  summaries: readonly IntakeSummary[];
  logger: DoseLogger;
}

export function IntakeList({ title, summaries, logger }: IntakeListProps): ReactElement | null {
  if (summaries.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {summaries.map((summary) => (
          <IntakeListRow key={summary.intake.id} summary={summary} logger={logger} />
        ))}
      </ListCard>
    </Section>
  );
}
