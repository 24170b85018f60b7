import { groupItems } from '@core/collections/lists';
import { formatTime, formatTimeOfDay } from '@core/dates/formatDate';
import type { LocalDate } from '@core/dates/localDate';
import { type AgendaEntry, isOverdue } from '@core/doses/agenda';
import { describeSlot, joinDetails } from '@core/doses/describeDoses';
import { isTaken } from '@core/doses/doseLogs';
import { INJECTION_SITE_LABELS } from '@core/doses/intakeOptions';
import type { DoseSlot } from '@core/doses/slots';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { ActionSheet, type SheetAction } from '@/components/ui/overlays/ActionSheet';
import { Text } from '@/components/ui/Text';
import type { DoseLogger } from '@/hooks/intakes/useDoseLogger';
import { useCurrentMinute, useToday } from '@/hooks/useNow';
import { openDoseLog, openIntake, openNewDose } from '@/lib/intakes/intakeNavigation';

import { DoseBadges } from '../DoseBadges';
import { IntakeRow } from '../IntakeRow';
import { LastDoseCaption } from '../LastDoseCaption';
import { TookItButton } from '../TookItButton';

function getSectionTitle({ date, time }: DoseSlot, today: LocalDate): string {
  if (date < today) return 'Earlier';
  if (time < '12:00') return 'Morning';
  return time < '17:00' ? 'Afternoon' : 'Evening';
}

function listSlotActions({ summary, slot }: AgendaEntry, logger: DoseLogger): SheetAction[] {
  const { id } = summary.intake;
  return [
    { title: 'Took it earlier', icon: Clock, onPress: () => openNewDose(id, 'earlier', slot) },
    { title: 'Mark as skipped', icon: CircleSlash, onPress: () => logger.skipDose(summary, slot) },
    { title: 'Details and history', icon: CalendarDays, onPress: () => openIntake(id) },
  ];
}

interface AgendaRowProps {
  entry: AgendaEntry;
  logger: DoseLogger;
  onOpenActions: () => void;
}

function AgendaRow({ entry: { summary, slot, log }, logger, onOpenActions }: AgendaRowProps): ReactElement {
  const today = useToday();
  const now = useCurrentMinute();
  const { intake, lastDose } = summary;
  const timeText = slot.date === today ? formatTimeOfDay(slot.time) : describeSlot(slot, today);

  if (log) {
    const color = isTaken(log) ? 'success' : 'textTertiary';
    const takenText = joinDetails([`Taken at ${formatTime(log.takenAt)}`, log.site && INJECTION_SITE_LABELS[log.site]]);
    return (
      <IntakeRow
        intake={intake}
        subtitle={joinDetails([timeText, log.doseText])}
        trailing={<Icon icon={isTaken(log) ? CircleCheck : CircleSlash} color={color} size={26} />}
        onPress={() => openDoseLog(log)}
      >
        <Text variant="caption" color={color}>
          {isTaken(log) ? takenText : 'Skipped'}
        </Text>
      </IntakeRow>
    );
  }
  return (
    <IntakeRow
      intake={intake}
      subtitle={joinDetails([timeText, intake.doseText])}
      control={<TookItButton logger={logger} summary={summary} slot={slot} />}
      onPress={onOpenActions}
    >
      <LastDoseCaption lastDose={lastDose} />
      <DoseBadges isOverdue={isOverdue(slot, now)} />
    </IntakeRow>
  );
}

/** Today's doses, grouped by time of day. */
export function AgendaList({ agenda, logger }: { agenda: readonly AgendaEntry[]; logger: DoseLogger }): ReactElement {
  const today = useToday();
  const [selectedEntry, setSelectedEntry] = useState<AgendaEntry | null>(null);
  return (
    <>
      {[...groupItems(agenda, ({ slot }) => getSectionTitle(slot, today))].map(([title, entries]) => (
        <Section key={title} title={title}>
          <ListCard>
            {entries.map((entry) => (
              <AgendaRow
                key={entry.summary.intake.id + entry.slot.time}
                entry={entry}
                logger={logger}
                onOpenActions={() => setSelectedEntry(entry)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      {selectedEntry && (
        <ActionSheet
          visible
          title={`${selectedEntry.summary.intake.name}, ${formatTimeOfDay(selectedEntry.slot.time)}`}
          actions={listSlotActions(selectedEntry, logger)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
}
