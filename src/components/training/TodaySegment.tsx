import { addDays } from '@core/dates/localDate';
import { listMissedWorkouts } from '@core/training/schedule/workoutProgress';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { SyncedScroll } from '@/components/shell/SyncedScroll';
import { IconTile } from '@/components/ui/Icon';
import { HeroCard, ListCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useActiveGoal } from '@/hooks/plan/useGoal';
import { useTodaysWorkout, useWorkouts } from '@/hooks/training/useWorkouts';
import { useToday } from '@/hooks/useNow';
import { useRecordsBetween } from '@/hooks/useRecords';

import { WorkoutOverview } from './day/WorkoutOverview';
import { SessionRow } from './history/SessionRow';
import { NoPlanCard } from './schedule/NoPlanCard';
import { PlanReviewCard } from './schedule/PlanReviewCard';
import { WorkoutList } from './schedule/WorkoutList';
import { WorkoutChoices } from './WorkoutChoices';

const UPCOMING_WORKOUT_COUNT = 3;
const LOOKAHEAD_DAY_COUNT = 365;

function FreeDayCard(): ReactElement {
  const today = useToday();
  const goal = useActiveGoal();
  if (!goal) return <NoPlanCard />;
  if (today > goal.endDate) return <PlanReviewCard goal={goal} />;
  return (
    <HeroCard>
      <Row gap={12}>
        <Column fill gap={4}>
          <Text variant="titleLarge" role="heading">
            Rest day
          </Text>
          <Text color="textSecondary">Recovery is part of the plan, so today’s training counts in full.</Text>
        </Column>
        <IconTile icon={Moon} color="body" size={52} />
      </Row>
    </HeroCard>
  );
}

export function TodaySegment(): ReactElement {
  const today = useToday();
  const workout = useTodaysWorkout();
  const workouts = useWorkouts(addDays(today, -1), addDays(today, LOOKAHEAD_DAY_COUNT));
  const missedWorkouts = listMissedWorkouts(workouts, today);
  const upcomingWorkouts = workouts
    .filter(({ day, isComplete }) => day.date >= today && day.id !== workout?.day.id && !isComplete)
    .slice(0, UPCOMING_WORKOUT_COUNT);
  const otherSessions = useRecordsBetween('workout-sessions', today, today).filter(
    (session) => session.status !== 'in_progress' && session.id !== workout?.sessions[0]?.id,
  );

  return (
    <SyncedScroll>
      {workout ? <WorkoutOverview workout={workout} /> : <FreeDayCard />}
      {otherSessions.length > 0 && (
        <Section title="Logged today">
          <ListCard>
            {otherSessions.map((session) => (
              <SessionRow key={session.id} session={session} />
            ))}
          </ListCard>
        </Section>
      )}
      {missedWorkouts.length > 0 && (
        <Section title="Yesterday">
          <WorkoutList workouts={missedWorkouts} />
        </Section>
      )}
      {upcomingWorkouts.length > 0 && (
        <Section title="Up next">
          <WorkoutList workouts={upcomingWorkouts} />
        </Section>
      )}
      <Section title="Train your own way">
        <WorkoutChoices />
      </Section>
    </SyncedScroll>
  );
}
