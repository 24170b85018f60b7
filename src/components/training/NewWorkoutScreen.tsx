import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Section } from '@/components/ui/layout/Section';
import { useTodaysWorkout } from '@/hooks/training/useWorkouts';

import { WorkoutList } from './schedule/WorkoutList';
import { WorkoutChoices } from './WorkoutChoices';

export function NewWorkoutScreen(): ReactElement {
  const workout = useTodaysWorkout();
  return (
    <Screen header={<ScreenHeader title="Start a workout" isModal />}>
      <ScreenScroll>
        {workout && (
          <Section title="From your plan">
            <WorkoutList workouts={[workout]} />
          </Section>
        )}
        <Section title="Train your own way">
          <WorkoutChoices />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
