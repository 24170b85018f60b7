import { formatDate } from '@core/dates/formatDate';
import { countDaysBetween } from '@core/dates/localDate';
import { formatWorkoutAmount } from '@core/training/schedule/describeWorkout';
import { getWorkoutStatus, type WorkoutProgress } from '@core/training/schedule/workoutProgress';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Badge } from '@/components/ui/feedback/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { openPlanDay } from '@/lib/training/trainingRoutes';

import { WorkoutStatusBadge } from '../common/WorkoutStatusBadge';

function WorkoutRow({ workout }: { workout: WorkoutProgress }): ReactElement {
  const today = useToday();
  const { day, plannedAmount } = workout;
  const status = getWorkoutStatus(workout, today);
  const plannedMark =
    day.date === today ? (
      <Badge label="Today" color="training" />
    ) : (
      <Icon icon={ChevronRight} color="textTertiary" size={18} />
    );
  return (
    <Touchable onPress={() => openPlanDay(day.id)} style={styles.row}>
      <Text variant="overline" color="textTertiary" style={styles.weekday}>
        {formatDate(day.date, countDaysBetween(today, day.date) < 7 ? 'EEE' : 'EEE d')}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2} fill>
        {day.title}
        <Text variant="caption" color="textTertiary">{` · ${formatWorkoutAmount(day.kind, plannedAmount)}`}</Text>
      </Text>
      {status === 'planned' ? plannedMark : <WorkoutStatusBadge status={status} />}
    </Touchable>
  );
}

export function WorkoutList({ workouts }: { workouts: readonly WorkoutProgress[] }): ReactElement {
  return (
    <ListCard>
      {workouts.map((workout) => (
        <WorkoutRow key={workout.day.id} workout={workout} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 46, paddingVertical: 6 },
  weekday: { minWidth: 50 },
});
