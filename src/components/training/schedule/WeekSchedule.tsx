import { formatDateRange } from '@core/dates/formatDate';
import { addDays } from '@core/dates/localDate';
import { getWeekNumber } from '@core/plan/chapters';
import type { Goal } from '@core/records/schemas/goal';
import { isDeloadWeek } from '@core/training/planning/planWeeks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useUpcomingPlanDays, useWorkouts } from '@/hooks/training/useWorkouts';
import { useToday } from '@/hooks/useNow';

import { WorkoutList } from './WorkoutList';

/** Pages through the plan's weeks, starting at the current one. */
export function WeekSchedule({ goal }: { goal: Goal }): ReactElement {
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const weekNumber = getWeekNumber(goal.startDate, today) + weekOffset;
  const startDate = addDays(goal.startDate, (weekNumber - 1) * 7);
  const endDate = addDays(startDate, 6);
  const workouts = useWorkouts(startDate, endDate);
  const hasLaterWeek = useUpcomingPlanDays().some((day) => day.date > endDate) || weekOffset < 0;

  return (
    <Column>
      <Row gap={0}>
        <Text variant="overline" color="textTertiary" role="heading" fill>
          {weekOffset === 0 ? 'This week' : formatDateRange(startDate, endDate)}
          {isDeloadWeek(weekNumber) && startDate <= goal.endDate ? ' · Deload' : ''}
        </Text>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label="Previous week"
          disabled={weekNumber <= 1}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label="Next week"
          disabled={!hasLaterWeek}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
      </Row>
      {workouts.length > 0 ? (
        <WorkoutList workouts={workouts} />
      ) : (
        <Card>
          <Text color="textSecondary">No workouts are planned for this week.</Text>
        </Card>
      )}
    </Column>
  );
}
