import { formatDate, formatDateRange } from '@core/dates/formatDate';
import { addDays, getWeekStart, type LocalDate } from '@core/dates/localDate';
import { type NutrientWeek, summarizeNutrientWeek } from '@core/nutrition/trends/weeklyNutrition';
import { formatNumber } from '@core/units/formatNumber';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useState } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { SyncedScroll } from '@/components/shell/SyncedScroll';
import { SelectChip } from '@/components/ui/controls/SelectChip';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { useIsHistoryLoaded, useRecords, useRecordsBetween } from '@/hooks/useRecords';
import { MACROS } from '@/theme/macros';

import { PeriodSelector } from '../PeriodSelector';
import { ExpenditureCard } from './ExpenditureCard';
import { type NutrientAppearance, NutrientWeekCard } from './NutrientWeekCard';

const WEEK_COUNT = 12;
const CALORIES: NutrientAppearance = { key: 'kcal', label: 'Calories', color: 'nutrition', unit: 'kcal' };
const NUTRIENTS: NutrientAppearance[] = [CALORIES, ...MACROS.map((macro) => ({ ...macro, unit: 'g' }))];
const NUTRIENT_OPTIONS = NUTRIENTS.map((nutrient) => ({ value: nutrient, label: nutrient.label }));

function formatWeek(startDate: LocalDate): string {
  return formatDateRange(startDate, addDays(startDate, 6));
}

interface WeeklyAveragesCardProps {
  weekStarts: readonly LocalDate[];
  summarizeWeek: (nutrient: NutrientAppearance, startDate: LocalDate) => NutrientWeek;
}

function WeeklyAveragesCard({ weekStarts, summarizeWeek }: WeeklyAveragesCardProps): ReactElement {
  const [nutrient, setNutrient] = useState(CALORIES);
  const bars = weekStarts.map((startDate) => {
    const { average, target } = summarizeWeek(nutrient, startDate);
    return { label: formatDate(startDate), title: formatWeek(startDate), value: average, target };
  });
  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="titleSmall" role="heading">
            Week by week
          </Text>
          <Text variant="caption" color="textTertiary">
            Average {nutrient.unit} a day
          </Text>
        </Column>
        <SelectChip label="Show" options={NUTRIENT_OPTIONS} value={nutrient} onChange={setNutrient} />
      </Row>
      <BarChart
        label={`Weekly ${nutrient.label}`}
        color={nutrient.color}
        bars={bars}
        formatValue={(value) => `${formatNumber(value)} ${nutrient.unit}`}
      />
    </Card>
  );
}

function NutrientWeeks(): ReactElement {
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = addDays(getWeekStart(today), -7 * weekOffset);
  const firstWeekStart = addDays(weekStart, -7 * (WEEK_COUNT - 1));
  const foodEntries = useRecordsBetween('food-entries', firstWeekStart, addDays(weekStart, 6));
  const goals = useRecords('goals');
  if (!useIsHistoryLoaded()) return <Skeleton height={280} />;

  function summarizeWeek({ key }: NutrientAppearance, startDate: LocalDate): NutrientWeek {
    return summarizeNutrientWeek({ foodEntries, goals, today }, key, startDate);
  }

  return (
    <>
      <PeriodSelector
        periodName="week"
        label={weekOffset === 0 ? 'This week' : formatWeek(weekStart)}
        offset={weekOffset}
        onChange={setWeekOffset}
      />
      {foodEntries.some((entry) => entry.localDate >= weekStart) ? (
        NUTRIENTS.map((nutrient) => (
          <NutrientWeekCard key={nutrient.key} nutrient={nutrient} week={summarizeWeek(nutrient, weekStart)} />
        ))
      ) : (
        <EmptyState
          icon={ChartColumn}
          color="nutrition"
          title="No food logged this week"
          message="Calories and macros show up here against your targets, day by day."
          action={weekOffset === 0 ? { label: 'Log a meal', onPress: () => router.push('/food/add') } : undefined}
        />
      )}
      {foodEntries.length > 0 && (
        <WeeklyAveragesCard
          weekStarts={Array.from({ length: WEEK_COUNT }, (_, index) => addDays(firstWeekStart, 7 * index))}
          summarizeWeek={summarizeWeek}
        />
      )}
    </>
  );
}

export function FoodTrends(): ReactElement {
  return (
    <SyncedScroll>
      <ExpenditureCard />
      <NutrientWeeks />
    </SyncedScroll>
  );
}
