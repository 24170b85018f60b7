import { formatDateRange } from '@core/dates/formatDate';
import type { Goal } from '@core/records/schemas/goal';
import { listTrueWeights } from '@core/recovery/trueWeight';
import { formatDistance, formatVolume } from '@core/training/formatTraining';
import { reviewPlan } from '@core/training/history/reviewPlan';
import { convertToDisplay, WEIGHT_UNITS } from '@core/units/conversions';
import { formatNumber, formatQuantity } from '@core/units/formatNumber';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Divider, HeroCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useExerciseLookup } from '@/hooks/training/library/useExerciseLookup';
import { useTrainingRecords } from '@/hooks/training/useWorkouts';
import { useProfile } from '@/hooks/useProfile';
import { useIsHistoryLoaded, useRecordsBetween } from '@/hooks/useRecords';

import { FigureRow } from '../common/FigureRow';
import { getExerciseName } from '../common/WorkoutExerciseRow';

/** Looks back on a goal that has ended, and leads to the next one. */
export function PlanReviewCard({ goal: { startDate, endDate } }: { goal: Goal }): ReactElement {
  const { units } = useProfile();
  const findExercise = useExerciseLookup();
  const records = useTrainingRecords(startDate, endDate);
  const review = useMemo(() => reviewPlan(records), [records]);
  const [firstWeight, ...laterWeights] = listTrueWeights(useRecordsBetween('metrics', startDate, endDate));
  if (!useIsHistoryLoaded()) return <Skeleton height={280} />;

  const unit = WEIGHT_UNITS[units];
  const lastWeight = laterWeights.at(-1);
  const changes = [
    ...(firstWeight && lastWeight ? [{ label: 'True weight', fromKg: firstWeight.value, toKg: lastWeight.value }] : []),
    ...review.strengthGains.map(({ exerciseId, firstKg, bestKg }) => ({
      label: `${getExerciseName(findExercise(exerciseId))} 1RM`,
      fromKg: firstKg,
      toKg: bestKg,
    })),
  ];
  const figures = {
    Workouts: `${review.completedCount} of ${review.plannedCount}`,
    ...(review.volumeKg > 0 && { Lifted: formatVolume(review.volumeKg, units) }),
    ...(review.distanceMeters > 0 && { Distance: formatDistance(review.distanceMeters, units) }),
  };
  return (
    <HeroCard>
      <Text variant="overline" color="textTertiary">
        {formatDateRange(startDate, endDate)}
      </Text>
      <Text variant="titleLarge" role="heading">
        Your plan is complete
      </Text>
      <FigureRow figures={figures} />
      {changes.length > 0 && <Divider />}
      {changes.map(({ label, fromKg, toKg }) => (
        <Row key={label} gap={2} justify="space-between" wrap accessible>
          <Text color="textSecondary">{label}</Text>
          <Text variant="numberSmall">
            {formatNumber(convertToDisplay(fromKg, unit), unit.decimalCount)} → {formatQuantity(toKg, unit)}
          </Text>
        </Row>
      ))}
      <Button label="Choose your next goal" onPress={() => router.push('/goal')} />
    </HeroCard>
  );
}
