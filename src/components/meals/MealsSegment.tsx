import { addDays, getWeekStart, type LocalDate } from '@core/dates/localDate';
import { listRemainingDates, sumMealsByDate } from '@core/meals/plan/plannedMeals';
import { MEALS } from '@core/nutrition/foodOptions';
import { type ReactElement, useState } from 'react';

import { WeekSelector } from '@/components/food/log/WeekSelector';
import { SyncedScroll } from '@/components/shell/SyncedScroll';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { useMealCatalog } from '@/hooks/meals/useMealCatalog';
import { usePlannedWeek } from '@/hooks/meals/usePlannedWeek';
import { useToday } from '@/hooks/useNow';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import { RECENT_DAY_COUNT } from '@/storage/recordCache';

import { MealTools } from './MealTools';
import { PlanActions } from './planner/PlanActions';
import { PlannedMealCard } from './planner/PlannedMealCard';
import { PlannedTotalsCard } from './planner/PlannedTotalsCard';
import { PlanWeekCard } from './planner/PlanWeekCard';
import { WeekOverview } from './planner/WeekOverview';

export function MealsSegment(): ReactElement {
  const today = useToday();
  const catalog = useMealCatalog();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const date = selectedDate ?? today;
  const weekStart = getWeekStart(date);
  const weekMeals = usePlannedWeek(catalog, weekStart);
  const isWeekLoaded = useIsHistoryLoaded() || weekStart >= addDays(today, -RECENT_DAY_COUNT);
  const totalsByDate = sumMealsByDate(weekMeals);
  const dayMeals = weekMeals.filter(({ entry }) => entry.date === date);
  const isUnplannedWeek = weekMeals.length === 0 && listRemainingDates(weekStart, today).length > 0;

  return (
    <SyncedScroll>
      <MealTools date={date} />
      <WeekSelector
        date={date}
        plannedKcalByDate={new Map([...totalsByDate].map(([day, totals]) => [day, totals.kcal]))}
        onChange={(nextDate) => setSelectedDate(nextDate === today ? null : nextDate)}
      />
      {isWeekLoaded ? (
        <>
          {isUnplannedWeek ? (
            <>
              <PlanWeekCard weekStart={weekStart} />
              <PlanActions date={date} weekMeals={weekMeals} />
            </>
          ) : (
            <PlannedTotalsCard date={date} totals={totalsByDate.get(date)} />
          )}
          {MEALS.map((meal) => (
            <PlannedMealCard
              key={meal}
              index={catalog.index}
              slot={{ date, meal }}
              plannedMeals={dayMeals.filter(({ entry }) => entry.meal === meal)}
            />
          ))}
          {weekMeals.length > 0 && <WeekOverview weekStart={weekStart} totalsByDate={totalsByDate} />}
          {!isUnplannedWeek && <PlanActions date={date} weekMeals={weekMeals} />}
        </>
      ) : (
        <Skeleton height={320} />
      )}
    </SyncedScroll>
  );
}
