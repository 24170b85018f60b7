import { addDays } from '@core/dates/localDate';
import { roundToStep } from '@core/math/rounding';
import { computeMean } from '@core/math/statistics';
import {
  computeEnergyExpenditure,
  type ExpenditureInput,
  listKnownIntakes,
} from '@core/nutrition/computeEnergyExpenditure';
import { createExpenditureInput, EXPENDITURE_WINDOW_DAYS } from '@core/nutrition/trends/expenditureInput';
import { formatCount, formatNumber } from '@core/units/formatNumber';
import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import { type ReactElement, useMemo } from 'react';

import { Badge } from '@/components/ui/feedback/Badge';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Divider, HeroCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useMemberFacts } from '@/hooks/plan/useMemberFacts';
import { useToday } from '@/hooks/useNow';
import { useIsHistoryLoaded, useRecordsBetween } from '@/hooks/useRecords';

import { LOG_ACTION_LABELS } from '../metricAppearance';

const DISPLAY_STEP_KCAL = 10;
/** With fewer logged days or weigh-ins, the estimate is still mostly the formula. */
const CALIBRATION_FOOD_DAY_COUNT = 14;
const CALIBRATION_WEIGHT_COUNT = 4;
const RECENT_INTAKE_DAYS = 28;

function formatRoundedKcal(kcal: number | null): string {
  return formatNumber(kcal === null ? null : roundToStep(kcal, DISPLAY_STEP_KCAL));
}

function ExpenditureEstimateCard({ input }: { input: ExpenditureInput }): ReactElement {
  const { expenditureKcal, standardErrorKcal } = useMemo(() => computeEnergyExpenditure(input), [input]);
  const intakes = listKnownIntakes(input.dailyRecords);
  const foodDayCount = intakes.filter((intake) => intake !== null).length;
  const weightCount = input.dailyRecords.filter((record) => record.weightKg !== null).length;
  const progress = Math.min(foodDayCount / CALIBRATION_FOOD_DAY_COUNT, weightCount / CALIBRATION_WEIGHT_COUNT);
  const evidence = `${formatCount(foodDayCount, 'full day')} of food and ${formatCount(weightCount, 'weigh-in')}`;
  const comparisons = {
    'You’ve been eating': computeMean(intakes.slice(-RECENT_INTAKE_DAYS).filter((intake) => intake !== null)),
    'The formula says': input.priorKcal,
  };
  return (
    <HeroCard gap={10}>
      <Column testID="expenditure">
        <Row justify="space-between">
          <Text variant="overline" color="textTertiary" role="heading">
            You burn about
          </Text>
          <Badge label={progress < 1 ? 'Still learning' : 'From your logs'} color="nutrition" />
        </Row>
        <Row gap={6} align="baseline" wrap>
          <Text variant="numberHero">{formatRoundedKcal(expenditureKcal)}</Text>
          <Text color="textSecondary">± {formatRoundedKcal(standardErrorKcal)} kcal a day</Text>
        </Row>
      </Column>
      {progress < 1 && <ProgressBar fraction={progress} color="nutrition" />}
      <Text variant="caption" color="textTertiary">
        {progress < 1
          ? `Mostly a formula until you have ${CALIBRATION_FOOD_DAY_COUNT} full days of food and ${CALIBRATION_WEIGHT_COUNT} weigh-ins. So far: ${evidence}.`
          : `Estimated from ${evidence}. Unlogged and partly logged days count as unknown.`}
      </Text>
      <Divider />
      <Row align="flex-start">
        {Object.entries(comparisons).map(([label, kcal]) => (
          <Column key={label} fill accessible gap={2}>
            <Text variant="caption" color="textTertiary">
              {label}
            </Text>
            <Text variant="numberSmall">
              {formatRoundedKcal(kcal)} {kcal !== null && 'kcal'}
            </Text>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}

export function ExpenditureCard(): ReactElement {
  const today = useToday();
  const member = useMemberFacts();
  const from = addDays(today, -EXPENDITURE_WINDOW_DAYS);
  const foodEntries = useRecordsBetween('food-entries', from, today);
  const metrics = useRecordsBetween('metrics', from, today);
  const input = useMemo(
    () => member && createExpenditureInput({ member, foodEntries, metrics, today }),
    [member, foodEntries, metrics, today],
  );
  if (!useIsHistoryLoaded()) return <Skeleton height={200} />;
  if (input) return <ExpenditureEstimateCard input={input} />;
  return (
    <EmptyState
      icon={Flame}
      color="nutrition"
      title="See what you burn"
      message="Your weight and your food log together show how much energy you use in a day."
      action={{ label: LOG_ACTION_LABELS.weight, onPress: () => router.push('/metrics/add?kind=weight') }}
    />
  );
}
