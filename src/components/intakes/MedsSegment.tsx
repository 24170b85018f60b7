import { listAgenda } from '@core/doses/agenda';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';

import { SyncedScroll } from '@/components/shell/SyncedScroll';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useDoseLogger } from '@/hooks/intakes/useDoseLogger';
import { useIntakeSummaries } from '@/hooks/intakes/useIntakes';
import { useToday } from '@/hooks/useNow';

import { DosePromptSheet } from './DosePromptSheet';
import { AddMethodButtons } from './list/AddMethodButtons';
import { AgendaList } from './list/AgendaList';
import { IntakeList } from './list/IntakeList';
import { ReminderNotice } from './list/ReminderNotice';
import { TodayCard } from './list/TodayCard';
import { ShareHistoryButton } from './ShareHistoryButton';

export function MedsSegment(): ReactElement {
  const today = useToday();
  const summaries = useIntakeSummaries();
  const logger = useDoseLogger();
  const currentSummaries = summaries.filter(({ intake }) => !intake.archivedAt);
  const agenda = listAgenda(summaries, today);

  return (
    <SyncedScroll>
      {currentSummaries.length > 0 ? (
        <TodayCard summaries={summaries} agenda={agenda} today={today} />
      ) : (
        <EmptyState
          icon={Pill}
          color="intake"
          title="Everything you take, in one list"
          message="Add vitamins, supplements, medications and injections. One tap logs a dose, and Quotient counts what’s left."
        />
      )}
      <AgendaList agenda={agenda} logger={logger} />
      {summaries.some(({ intake, nextDose }) => nextDose && intake.hasReminders) && <ReminderNotice />}
      <IntakeList title="All items" summaries={currentSummaries} logger={logger} />
      <Section title="Add an item">
        <AddMethodButtons />
      </Section>
      <IntakeList title="Archived" summaries={summaries.filter(({ intake }) => intake.archivedAt)} logger={logger} />
      {summaries.length > 0 && <ShareHistoryButton items={summaries} />}
      <Text variant="caption" color="textTertiary" align="center">
        Quotient never recommends or changes a dose.
      </Text>
      <DosePromptSheet logger={logger} />
    </SyncedScroll>
  );
}
