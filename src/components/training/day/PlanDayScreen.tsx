import { formatDate } from '@core/dates/formatDate';
import type { PlanDay } from '@core/training/workoutRecords';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useWorkouts } from '@/hooks/training/useWorkouts';

import { MissingWorkoutScreen } from '../common/MissingWorkoutScreen';
import { WorkoutOverview } from './WorkoutOverview';

export function PlanDayScreen({ day }: { day: PlanDay }): ReactElement {
  const workout = useWorkouts(day.date, day.date).find((candidate) => candidate.day.id === (day.lighterOf ?? day.id));
  if (!workout) return <MissingWorkoutScreen />;
  return (
    <Screen header={<ScreenHeader title={formatDate(day.date, 'EEEE, MMM d')} />}>
      <ScreenScroll>
        <WorkoutOverview workout={workout} />
      </ScreenScroll>
    </Screen>
  );
}
