import { formatDateRange } from '@core/dates/formatDate';
import { sumValues } from '@core/math/statistics';
import type { Goal } from '@core/records/schemas/goal';
import { getTaperFactor } from '@core/training/planning/cardioDays';
import { listPlanWeeks } from '@core/training/planning/planWeeks';
import { listScheduledWorkouts } from '@core/training/schedule/scheduledWorkouts';
import { formatMinutes } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { useRecordsBetween } from '@/hooks/useRecords';

import { FigureRow } from '../common/FigureRow';

export function CardioBuildCard({ goal }: { goal: Goal }): ReactElement | null {
  const today = useToday();
  const workouts = listScheduledWorkouts(useRecordsBetween('workout-plan-days', goal.startDate, goal.endDate));
  const bars = listPlanWeeks(goal).map(({ number, startDate, endDate, isDeload }) => {
    const isInWeek = (date: string): boolean => date >= startDate && date <= endDate;
    return {
      label: String(number),
      title: formatDateRange(startDate, endDate),
      value: sumValues(workouts.map(({ day }) => (isInWeek(day.date) ? (day.cardio?.durationSeconds ?? 0) : 0))) / 60,
      isMuted: isDeload || getTaperFactor(goal, endDate) < 1,
      isCurrent: isInWeek(today),
    };
  });
  const peakMinutes = Math.max(...bars.map((bar) => bar.value));
  if (peakMinutes <= 0) return null;

  const currentMinutes = bars.find((bar) => bar.isCurrent)?.value ?? 0;
  return (
    <Section title="Cardio build">
      <Card>
        <FigureRow figures={{ 'This week': formatMinutes(currentMinutes), 'Peak week': formatMinutes(peakMinutes) }} />
        <BarChart label="Weekly cardio time" color="training" bars={bars} formatValue={formatMinutes} />
        <Text variant="caption" color="textTertiary">
          Minutes in each week of the plan. The faded weeks ease off so that you recover.
        </Text>
      </Card>
    </Section>
  );
}
