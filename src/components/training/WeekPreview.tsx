import { formatDate } from '@core/dates/formatDate';
import { sumValues } from '@core/math/statistics';
import { getWeekNumber } from '@core/plan/chapters';
import type { GoalDraft } from '@core/plan/draftGoal';
import { outlinePlan } from '@core/training/planning/createPlanDays';
import { formatWorkoutAmount } from '@core/training/schedule/describeWorkout';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';

import { getWorkoutIcon } from './common/workoutIcons';

/** The first week of the plan that approving `draft` would create. */
export function WeekPreview({ draft: { goal } }: { draft: GoalDraft }): ReactElement {
  const profile = useProfile();
  const days = useMemo(
    () => outlinePlan(goal, profile).filter((day) => getWeekNumber(goal.startDate, day.date) === 1),
    [goal, profile],
  );
  return (
    <>
      <Divider />
      <Text variant="overline" color="textTertiary" role="heading">
        Your first week
      </Text>
      {days.length === 0 && <Text color="textSecondary">No workouts: this plan is about food alone.</Text>}
      {days.map(({ date, kind, title, items, cardio }) => (
        <Row key={date} accessible testID="draft-workout">
          <Text variant="overline" color="textTertiary" style={styles.weekday}>
            {formatDate(date, 'EEE')}
          </Text>
          <Icon icon={getWorkoutIcon(kind, cardio?.activity)} color={cardio ? 'body' : 'training'} size={18} />
          <Text variant="bodyStrong" fill>
            {title}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatWorkoutAmount(kind, cardio?.durationSeconds ?? sumValues(items.map((item) => item.sets)))}
          </Text>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ weekday: { minWidth: 34 } });
