import type { LocalDate } from '@core/dates/localDate';
import { listAgenda } from '@core/doses/agenda';
import { describeSlot, joinDetails } from '@core/doses/describeDoses';
import { isTaken } from '@core/doses/doseLogs';
import type { IntakeSummary } from '@core/doses/intakeSummary';
import type { DoseSlot } from '@core/doses/slots';
import type { DoseLog } from '@core/records/schemas/intake';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { IconTile } from '@/components/ui/Icon';
import { Card, HeroCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Text } from '@/components/ui/Text';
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

interface DueDose {
  summary: IntakeSummary;
  slot: DoseSlot | null;
  log: DoseLog | null;
}

/** Returns the reminded slot if it is one of today's, and otherwise the dose that is next by now. */
function findDueDose(summary: IntakeSummary, remindedSlot: Partial<DoseSlot>, today: LocalDate): DueDose {
  const remindedEntry = listAgenda([summary], today).find(
    ({ slot }) => slot.date === remindedSlot.date && slot.time === remindedSlot.time,
  );
  return remindedEntry ?? { summary, slot: summary.nextDose, log: null };
}

function ReminderHero({ doses }: { doses: DueDose[] }): ReactElement {
  const loggedCount = doses.filter(({ log }) => log).length;
  const isComplete = loggedCount === doses.length;
  return (
    <HeroCard>
      <Row gap={12}>
        <Text variant="number" aria-live="polite" fill>
          {isComplete ? 'All logged' : `${loggedCount} of ${doses.length} logged`}
        </Text>
        <IconTile icon={isComplete ? CircleCheck : Bell} color={isComplete ? 'success' : 'intake'} size={44} />
      </Row>
      <ProgressBar fraction={loggedCount / doses.length} color={isComplete ? 'success' : 'intake'} />
    </HeroCard>
  );
}

function DueDoseCard({ dose: { summary, slot, log }, logger }: { dose: DueDose; logger: DoseLogger }): ReactElement {
  const today = useToday();
  const { intake, lastDose, stockLevel } = summary;
  return (
    <Card gap={4} style={styles.card}>
      <IntakeRow
        intake={intake}
        subtitle={joinDetails([slot && describeSlot(slot, today), intake.doseText, intake.note])}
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
  const today = useToday();
  const doses = useIntakeSummaries()
    .filter(({ intake }) => intakeIds.includes(intake.id))
    .map((summary) => findDueDose(summary, remindedSlot, today));
  if (doses.length === 0) return <MissingIntakeScreen isModal />;
  return (
    <Screen
      header={<ScreenHeader isModal title="Dose reminder" />}
      footer={<Button label="Done" variant="secondary" onPress={closeScreen} />}
    >
      <ScreenScroll>
        {remindedSlot.date === today && <ReminderHero doses={doses} />}
        {doses.map((dose) => (
          <DueDoseCard key={dose.summary.intake.id} dose={dose} logger={logger} />
        ))}
      </ScreenScroll>
      <DosePromptSheet logger={logger} />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4 } });
