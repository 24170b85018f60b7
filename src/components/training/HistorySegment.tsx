import { groupItems, sortItems } from '@core/collections/lists';
import { formatDate, formatDateRange } from '@core/dates/formatDate';
import { addDays, getWeekStart, type LocalDate } from '@core/dates/localDate';
import { sumValues } from '@core/math/statistics';
import { getSessionOrder } from '@core/training/history/exerciseHistory';
import { getSessionSeconds } from '@core/training/session/sessionLifecycle';
import type { Session } from '@core/training/workoutRecords';
import { formatCount, formatMinutes } from '@core/units/formatNumber';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Card, ListCard } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useIsHistoryLoaded, useRecords } from '@/hooks/useRecords';
import { GUTTER } from '@/theme/tokens';

import { SessionRow } from './history/SessionRow';

const CHART_WEEK_COUNT = 12;

function WeeklyTimeCard({ sessionsByWeek }: { sessionsByWeek: Map<LocalDate, Session[]> }): ReactElement | null {
  const currentWeekStart = getWeekStart(useToday());
  const bars = Array.from({ length: CHART_WEEK_COUNT }, (_, index) => {
    const weekStart = addDays(currentWeekStart, (index + 1 - CHART_WEEK_COUNT) * 7);
    const seconds = sumValues((sessionsByWeek.get(weekStart) ?? []).map((session) => getSessionSeconds(session) ?? 0));
    return {
      label: formatDate(weekStart),
      title: formatDateRange(weekStart, addDays(weekStart, 6)),
      value: Math.round(seconds / 60) || null,
    };
  });
  if (bars.every(({ value }) => value === null)) return null;
  return (
    <Card>
      <Text variant="overline" color="textTertiary" role="heading">
        Minutes trained each week
      </Text>
      <BarChart label="Weekly training time" color="training" bars={bars} formatValue={formatMinutes} height={100} />
    </Card>
  );
}

function WeekSection({ weekStart, sessions }: { weekStart: LocalDate; sessions: readonly Session[] }): ReactElement {
  const weekEnd = addDays(weekStart, 6);
  const year = formatDate(weekEnd, 'yyyy');
  const yearText = useToday().startsWith(year) ? '' : `, ${year}`;
  return (
    <Section title={`${formatDateRange(weekStart, weekEnd)}${yearText} · ${formatCount(sessions.length, 'workout')}`}>
      <ListCard>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </ListCard>
    </Section>
  );
}

export function HistorySegment(): ReactElement {
  const refreshProps = usePullToRefresh();
  const isHistoryLoaded = useIsHistoryLoaded();
  const sessions = useRecords('workout-sessions');
  const sessionsByWeek = useMemo(() => {
    const endedSessions = sessions.filter((session) => session.status !== 'in_progress');
    return groupItems<Session, LocalDate>(sortItems(endedSessions, getSessionOrder, 'descending'), ({ localDate }) =>
      getWeekStart(localDate),
    );
  }, [sessions]);

  const emptyState = (
    <EmptyState
      icon={CalendarDays}
      color="training"
      title="No workouts yet"
      message="Each one you finish lands here, with its sets, records and route."
      action={{ label: 'Start a workout', onPress: () => router.push('/workouts/new') }}
    />
  );
  return (
    <FlatList
      {...refreshProps}
      data={[...sessionsByWeek]}
      keyExtractor={([weekStart]) => weekStart}
      renderItem={({ item: [weekStart, weekSessions] }) => (
        <WeekSection weekStart={weekStart} sessions={weekSessions} />
      )}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      ListHeaderComponent={sessionsByWeek.size > 0 ? <WeeklyTimeCard sessionsByWeek={sessionsByWeek} /> : null}
      ListEmptyComponent={isHistoryLoaded ? emptyState : <Skeleton height={240} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: GUTTER } });
