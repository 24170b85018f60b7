import { describeRepeat, describeScheduleShift, describeSlot } from '@core/doses/describeDoses';
import { isTaken } from '@core/doses/doseLogs';
import { type IntakeSummary, summarizeIntake } from '@core/doses/intakeSummary';
import { findRepeatedDose } from '@core/doses/planDose';
import type { RecordChange } from '@core/records/entities';
import type { DoseLog } from '@core/records/schemas/intake';
import { formatNumber } from '@core/units/formatNumber';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Chip } from '@/components/ui/controls/Chip';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Notice } from '@/components/ui/feedback/Notice';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { ConfirmSheet } from '@/components/ui/overlays/ConfirmSheet';
import { useDiscardGuard } from '@/components/ui/overlays/useDiscardGuard';
import { Text } from '@/components/ui/Text';
import { useDoseForm } from '@/hooks/intakes/useDoseForm';
import { useEndOfMinute } from '@/hooks/useEndOfMinute';
import { useToday } from '@/hooks/useNow';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { createDoseChanges } from '@/lib/intakes/createDoseChanges';
import type { DoseFormParams } from '@/lib/intakes/intakeNavigation';
import { closeScreen } from '@/lib/navigation';

import { FeelingCard } from './FeelingCard';
import { SiteCard } from './SiteCard';
import { TimingCard } from './TimingCard';

function DoseOutcome({ outcome: { intake, dosesLeft, nextDose } }: { outcome: IntakeSummary }): ReactElement {
  const today = useToday();
  return (
    <Column fill>
      <Text variant="titleSmall" numberOfLines={2}>
        {dosesLeft === null ? intake.doseText || intake.name : `${formatNumber(dosesLeft)} left after this`}
      </Text>
      {nextDose && (
        <Text variant="caption" color="textTertiary">
          Next: {describeSlot(nextDose, today)}
        </Text>
      )}
    </Column>
  );
}

/** Logs an injection with its site, backdates a dose, or edits a log. Nothing is written before Save. */
export function DoseScreen({ summary, params }: { summary: IntakeSummary; params: DoseFormParams }): ReactElement {
  const { intake } = summary;
  const today = useToday();
  const previewInstant = useEndOfMinute();
  const saveChanges = useSaveChanges();
  const form = useDoseForm(summary, params);
  const { editedLog, otherLogs, values } = form;
  const { discardSheet, allowLeaving } = useDiscardGuard(form.hasChanges);
  const [showsTiming, setShowsTiming] = useState(params.timing !== 'now');
  const [repeatedLog, setRepeatedLog] = useState<DoseLog | null>(null);

  const previewLog = form.createLog(previewInstant);
  const needsSite = intake.kind === 'injection' && isTaken(previewLog);
  const isInFuture = isTaken(previewLog) && values.takenAt !== null && values.takenAt > previewInstant;
  const keepsDate = previewLog.localDate === editedLog?.localDate;
  const shiftText = keepsDate ? null : describeScheduleShift(intake, otherLogs, previewLog.localDate, today);

  async function saveAndClose(changes: RecordChange[], undoMessage: string): Promise<void> {
    if (!(await saveChanges(changes, undoMessage))) return;
    allowLeaving();
    closeScreen();
  }

  function saveDose(): Promise<void> {
    setRepeatedLog(null);
    const message = editedLog ? 'Dose updated.' : `${intake.name} ${isTaken(values) ? 'logged' : 'marked as skipped'}.`;
    return saveAndClose(createDoseChanges(form.createLog(new Date()), otherLogs), message);
  }

  async function checkAndSaveDose(): Promise<void> {
    const target = { date: previewLog.localDate, time: previewLog.slotTime };
    const log = form.needsRepeatCheck && findRepeatedDose(intake, otherLogs, target, new Date(previewLog.takenAt));
    if (log) setRepeatedLog(log);
    else await saveDose();
  }

  const headerControl = editedLog ? (
    <IconButton
      icon={Trash}
      color="danger"
      label="Delete this dose"
      onPress={() => saveAndClose([{ entity: 'dose-logs', record: editedLog, isDeleted: true }], 'Dose deleted.')}
    />
  ) : (
    !showsTiming && <Chip label="Now" trailingIcon={ChevronDown} onPress={() => setShowsTiming(true)} />
  );
  const footer = (
    <Row>
      <DoseOutcome outcome={summarizeIntake({ intake, logs: [...otherLogs, previewLog] }, previewInstant)} />
      <Column style={styles.saveButton}>
        <Button label="Save" disabled={isInFuture || (needsSite && !values.site)} onPress={checkAndSaveDose} />
      </Column>
    </Row>
  );
  return (
    <Screen header={<ScreenHeader isModal title={intake.name} trailing={headerControl} />} footer={footer}>
      <ScreenScroll>
        {showsTiming && <TimingCard form={form} intake={intake} previewLog={previewLog} isInFuture={isInFuture} />}
        {shiftText && <Notice icon={CalendarDays} color="intake" message={shiftText} />}
        {needsSite && <SiteCard form={form} />}
        <FeelingCard form={form} />
      </ScreenScroll>
      {repeatedLog && (
        <ConfirmSheet
          visible
          title="Already logged"
          message={describeRepeat(intake, repeatedLog, today)}
          confirmLabel="Log it anyway"
          onConfirm={saveDose}
          onCancel={() => setRepeatedLog(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ saveButton: { width: '38%' } });
