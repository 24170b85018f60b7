import { describeSlot, joinDetails } from '@core/doses/describeDoses';
import { isTaken } from '@core/doses/doseLogs';
import type { IntakeSummary } from '@core/doses/intakeSummary';
import { listSlotsOnDate } from '@core/doses/planDose';
import type { DoseSlot } from '@core/doses/slots';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { type DoseLogger, useDoseLogger } from '@/hooks/intakes/useDoseLogger';
import { useIntakeSummaries } from '@/hooks/intakes/useIntakes';
import { useToday } from '@/hooks/useNow';
import { openDoseLog, openIntake } from '@/lib/intakes/intakeNavigation';
import { closeScreen } from '@/lib/navigation';

import { DoseBadges } from '../DoseBadges';
import { DosePromptSheet } from '../DosePromptSheet';
import { IntakeRow } from '../IntakeRow';
import { LastDoseCaption } from '../LastDoseCaption';
import { MissingIntakeScreen } from '../MissingIntakeScreen';
import { DoseButtons } from './DoseButtons';

interface DueDoseCardProps {
  summary: IntakeSummary;
  remindedSlot: Partial<DoseSlot>;
  logger: DoseLogger;
}

/** Shows the reminded slot if it is one of today's, and otherwise the dose that is next by now. */
function DueDoseCard({ summary, remindedSlot, logger }: DueDoseCardProps): ReactElement {
  const today = useToday();
  const { intake, logs, nextDose, lastDose, stockLevel } = summary;
  const todaySlots = remindedSlot.date === today ? listSlotsOnDate(intake, logs, today) : [];
  const matchedSlot = todaySlots.find(({ time }) => time === remindedSlot.time);
  const slot = matchedSlot ? { date: today, time: matchedSlot.time } : nextDose;
  const log = matchedSlot?.log;

  return (
    <Card gap={4} style={styles.card}>
      <IntakeRow
        intake={intake}
        subtitle={joinDetails([slot && describeSlot(slot, today), intake.doseText])}
        onPress={() => openIntake(intake.id)}
      >
        <LastDoseCaption lastDose={lastDose} />
        <DoseBadges stockLevel={stockLevel} />
      </IntakeRow>
      {log ? (
        <Button
          isCompact
          variant="secondary"
          icon={isTaken(log) ? CircleCheck : CircleSlash}
          label={isTaken(log) ? 'Taken · Edit' : 'Skipped · Edit'}
          onPress={() => openDoseLog(log)}
        />
      ) : (
        <DoseButtons logger={logger} summary={summary} slot={slot} />
      )}
    </Card>
  );
}

interface DueDosesScreenProps {
  intakeIds: string[];
  remindedSlot: Partial<DoseSlot>;
}

/** The doses of a tapped reminder. */
export function DueDosesScreen({ intakeIds, remindedSlot }: DueDosesScreenProps): ReactElement {
  const logger = useDoseLogger();
  const summaries = useIntakeSummaries().filter(({ intake }) => intakeIds.includes(intake.id));
  if (summaries.length === 0) return <MissingIntakeScreen isModal />;
  return (
    <Screen
      header={<ScreenHeader isModal title="Dose reminder" />}
      footer={<Button label="Done" variant="secondary" onPress={closeScreen} />}
    >
      <ScreenScroll>
        {summaries.map((summary) => (
          <DueDoseCard key={summary.intake.id} summary={summary} remindedSlot={remindedSlot} logger={logger} />
        ))}
      </ScreenScroll>
      <DosePromptSheet logger={logger} />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4 } });
