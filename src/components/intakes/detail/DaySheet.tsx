import { formatDate, formatTime, formatTimeOfDay } from '@core/dates/formatDate';
import type { LocalDate } from '@core/dates/localDate';
import { describeLogDetails } from '@core/doses/describeDoses';
import { isTaken, sortNewestFirst } from '@core/doses/doseLogs';
import type { IntakeWithLogs } from '@core/doses/intakeSummary';
import { listSlotsOnDate } from '@core/doses/planDose';
import type { DoseLog } from '@core/records/schemas/intake';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/overlays/ActionSheet';
import { openDoseLog, openNewDose } from '@/lib/intakes/intakeNavigation';

function createLogAction(log: DoseLog): SheetAction {
  const onPress = (): void => openDoseLog(log);
  if (!isTaken(log)) return { title: 'Skipped', icon: CircleSlash, onPress };
  const title = `Taken at ${formatTime(log.takenAt)}`;
  return { title, subtitle: describeLogDetails(log), icon: CircleCheck, color: 'success', onPress };
}

interface DaySheetProps {
  item: IntakeWithLogs;
  date: LocalDate;
  onClose: () => void;
}

/** The logs of a calendar day, to edit, and its open slots, to backdate. */
export function DaySheet({ item: { intake, logs }, date, onClose }: DaySheetProps): ReactElement {
  const dayLogs = sortNewestFirst(logs.filter(({ localDate }) => localDate === date)).reverse();
  const slots = listSlotsOnDate(intake, logs, date);
  const openTimes = slots.length > 0 ? slots.filter(({ log }) => !log).map(({ time }) => time) : [null];
  const backdateActions = openTimes.map((time) => ({
    title: time && slots.length > 1 ? `Log the ${formatTimeOfDay(time)} dose` : 'Log a dose on this day',
    icon: Plus,
    onPress: () => openNewDose(intake.id, 'earlier', { date, time }),
  }));
  return (
    <ActionSheet
      visible
      title={formatDate(date, 'EEEE, MMM d')}
      actions={[...dayLogs.map(createLogAction), ...backdateActions]}
      onClose={onClose}
    />
  );
}
