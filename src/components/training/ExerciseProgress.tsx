import { formatRelativeDate } from '@core/dates/formatDate';
import { formatRecordValue, formatSets } from '@core/training/formatTraining';
import type { ExercisePerformance } from '@core/training/history/exerciseHistory';
import { findPersonalRecords, listOneRepMaxTrend, RECORD_LABELS } from '@core/training/history/personalRecords';
import { convertToDisplay, WEIGHT_UNITS } from '@core/units/conversions';
import { formatNumber } from '@core/units/formatNumber';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useMemo, useState } from 'react';

import { type ChartRange, getRangeStart } from '@/components/charts/chartRange';
import { LineChart } from '@/components/charts/LineChart';
import { RangeSelector } from '@/components/charts/RangeSelector';
import { Notice } from '@/components/ui/feedback/Notice';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Card, ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useTrainingContext } from '@/hooks/training/useTrainingContext';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import { openSession } from '@/lib/training/trainingRoutes';

const RECENT_SESSION_COUNT = 5;

function OneRepMaxChart({ history }: { history: ExercisePerformance[] }): ReactElement | null {
  const today = useToday();
  const unit = WEIGHT_UNITS[useProfile().units];
  const [range, setRange] = useState<ChartRange>('All');
  const points = useMemo(
    () => listOneRepMaxTrend(history).map(({ date, value }) => ({ date, value: convertToDisplay(value, unit) })),
    [history, unit],
  );
  if (points.length < 2) return null;

  const label = RECORD_LABELS.one_rep_max;
  return (
    <Section title={`${label} · ${unit.symbol}`}>
      <Card>
        <LineChart
          label={label}
          from={getRangeStart(range, today, points[0]?.date)}
          to={today}
          formatValue={(value) => `${formatNumber(value, unit.decimalCount)} ${unit.symbol}`}
          series={[{ label, points, color: 'training' }]}
        />
        <RangeSelector value={range} onChange={setRange} />
      </Card>
    </Section>
  );
}

/** An exercise's records, estimated one-rep max and latest sessions. */
export function ExerciseProgress({ exerciseId }: { exerciseId: string }): ReactElement {
  const today = useToday();
  const { units } = useProfile();
  const { getHistory } = useTrainingContext();
  const history = useMemo(() => getHistory(exerciseId), [getHistory, exerciseId]);
  if (!useIsHistoryLoaded()) return <Skeleton height={160} />;
  if (history.length === 0) {
    return (
      <Notice
        icon={Trophy}
        color="training"
        message="Log a set of this exercise to see your records and progress here."
      />
    );
  }

  return (
    <>
      <Section title="Your records">
        <ListCard>
          {findPersonalRecords(history).map((record) => (
            <ListRow
              key={record.kind}
              icon={Trophy}
              iconColor="intake"
              title={RECORD_LABELS[record.kind]}
              subtitle={formatRelativeDate(record.set.localDate, today)}
              trailing={<Text variant="numberSmall">{formatRecordValue(record, units)}</Text>}
            />
          ))}
        </ListCard>
      </Section>
      <OneRepMaxChart history={history} />
      <Section title="Recent sessions">
        <ListCard>
          {history.slice(0, RECENT_SESSION_COUNT).map(({ session, sets }) => (
            <ListRow
              key={session.id}
              title={formatRelativeDate(session.localDate, today)}
              subtitle={formatSets(sets, units)}
              onPress={() => openSession(session.id)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
