import { formatRelativeDate } from '@core/dates/formatDate';
import { prescribeCardio } from '@core/training/progression/prescribeWorkout';
import { describeProgress, estimateWorkoutMinutes } from '@core/training/schedule/describeWorkout';
import { getWorkoutStatus, type WorkoutProgress } from '@core/training/schedule/workoutProgress';
import { formatCount, formatMinutes } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/feedback/Badge';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { IconTile } from '@/components/ui/Icon';
import { HeroCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { attachUnits } from '@/lib/coach/attachUnits';

import { getWorkoutIcon } from '../common/workoutIcons';
import { WorkoutStatusBadge } from '../common/WorkoutStatusBadge';
import { CardioTargetCard } from './CardioTargetCard';
import { LighterToggle } from './LighterToggle';
import { EditableExercises, FixedExercises } from './PlannedExercises';
import { ScheduleActions } from './ScheduleActions';
import { WorkoutActions } from './WorkoutActions';

const MAX_LARGE_TITLE_LENGTH = 24;

function describeWorkout(workout: WorkoutProgress): string {
  const { day, doneAmount } = workout;
  if (day.cardio || doneAmount > 0) return describeProgress(workout);
  const lengthText = `about ${attachUnits(formatMinutes(estimateWorkoutMinutes(workout)))}`;
  return [formatCount(day.items.length, 'exercise'), describeProgress(workout), lengthText].join(' · ');
}

function WorkoutCard({ workout }: { workout: WorkoutProgress }): ReactElement {
  const today = useToday();
  const { day, isLighter, doneAmount, plannedAmount } = workout;
  return (
    <HeroCard gap={10}>
      <Row>
        <Text variant="overline" color="textTertiary" fill>
          {formatRelativeDate(day.date, today)} · {day.cardio ? 'Cardio' : 'Strength'}
        </Text>
        {isLighter && <Badge label="Lighter" color="body" />}
        <WorkoutStatusBadge status={getWorkoutStatus(workout, today)} />
      </Row>
      <Row gap={12}>
        <Column fill gap={4}>
          <Text variant={day.title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'titleLarge'} role="heading">
            {day.title}
          </Text>
          <Text color="textSecondary">{describeWorkout(workout)}</Text>
        </Column>
        <IconTile icon={getWorkoutIcon(day.kind, day.cardio?.activity)} color="training" size={52} />
      </Row>
      {doneAmount > 0 && <ProgressBar fraction={doneAmount / plannedAmount} color="training" />}
      {day.isDeload && <Badge label="Deload week: less work, so you come back stronger" color="body" />}
    </HeroCard>
  );
}

/** One planned workout. It can be edited until it starts or its date passes. */
export function WorkoutOverview({ workout }: { workout: WorkoutProgress }): ReactElement {
  const today = useToday();
  const { day } = workout;
  const status = getWorkoutStatus(workout, today);
  const ownSession = workout.sessions.find((session) => session.planDayId === day.id);
  const isOpen = !ownSession && status !== 'done';
  const isEditable = isOpen && day.date >= today;
  const cardioTarget = prescribeCardio(workout);
  const items = ownSession?.items.length ? ownSession.items : day.items;
  const exercises = isEditable ? <EditableExercises workout={workout} /> : <FixedExercises items={items} />;

  return (
    <>
      <WorkoutCard workout={workout} />
      {isEditable && day.date === today && <LighterToggle workout={workout} />}
      <WorkoutActions workout={workout} status={status} />
      {cardioTarget ? <CardioTargetCard day={day} target={cardioTarget} isEditable={isEditable} /> : exercises}
      {isOpen && <ScheduleActions day={day} />}
    </>
  );
}
