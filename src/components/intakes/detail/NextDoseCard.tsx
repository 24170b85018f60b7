import { isOverdue } from '@core/doses/agenda';
import { describeSlot, describeTakenAt, joinDetails } from '@core/doses/describeDoses';
import { describeSchedule } from '@core/doses/describeSchedule';
import { INTAKE_KIND_LABELS } from '@core/doses/intakeOptions';
import type { IntakeSummary } from '@core/doses/intakeSummary';
import { isIntakeActive } from '@core/doses/scheduleHistory';
import type { Intake } from '@core/records/schemas/intake';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { IconTile } from '@/components/ui/Icon';
import { Divider, HeroCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useDoseLogger } from '@/hooks/intakes/useDoseLogger';
import { useIntakeActions } from '@/hooks/intakes/useIntakeActions';
import { useCurrentMinute, useToday } from '@/hooks/useNow';

import { DoseButtons } from '../dose/DoseButtons';
import { DosePromptSheet } from '../DosePromptSheet';
import { INTAKE_ICONS } from '../intakeIcons';

function describeUnscheduledState({ active, archivedAt }: Intake): string {
  if (archivedAt) return 'Archived';
  return active ? 'As needed' : 'Paused';
}

export function NextDoseCard({ summary }: { summary: IntakeSummary }): ReactElement {
  const { intake, nextDose, lastDose } = summary;
  const today = useToday();
  const now = useCurrentMinute();
  const logger = useDoseLogger();
  const { resumeIntake } = useIntakeActions(summary);
  const nextDoseLabel = nextDose && (isOverdue(nextDose, now) ? 'Not logged' : 'Next dose');
  const planText = joinDetails([intake.doseText, intake.schedule && describeSchedule(intake.schedule, nextDose?.date)]);

  return (
    <>
      <HeroCard>
        <Row gap={12}>
          <Column fill gap={2}>
            <Text variant="overline" color="textTertiary">
              {nextDoseLabel ?? INTAKE_KIND_LABELS[intake.kind]}
            </Text>
            <Text variant="number">{nextDose ? describeSlot(nextDose, today) : describeUnscheduledState(intake)}</Text>
          </Column>
          <IconTile icon={INTAKE_ICONS[intake.kind]} color="intake" size={44} />
        </Row>
        <Divider />
        <Column gap={2}>
          {planText ? <Text variant="bodyStrong">{planText}</Text> : null}
          {intake.note ? <Text color="textSecondary">{intake.note}</Text> : null}
          <Text variant="caption" color="textTertiary">
            {lastDose ? `Last taken ${describeTakenAt(lastDose, today)}` : 'No dose logged yet'}
          </Text>
        </Column>
        {isIntakeActive(intake) ? (
          <DoseButtons logger={logger} summary={summary} slot={nextDose} />
        ) : (
          <Button isCompact label={intake.archivedAt ? 'Restore' : 'Resume'} onPress={resumeIntake} />
        )}
      </HeroCard>
      <DosePromptSheet logger={logger} />
    </>
  );
}
