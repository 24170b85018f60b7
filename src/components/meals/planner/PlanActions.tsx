import { formatDate } from '@core/dates/formatDate';
import { addDays, getWeekStart, type LocalDate } from '@core/dates/localDate';
import { listRemainingDates, type PlannedMeal, repeatPreviousWeek } from '@core/meals/plan/plannedMeals';
import { formatCount } from '@core/units/formatNumber';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useToday } from '@/hooks/useNow';
import { useRecordsBetween } from '@/hooks/useRecords';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { createPlanChanges, createPlanDeletions } from '@/lib/meals/planChanges';

import { CopyDaySheet } from './CopyDaySheet';

/** The actions on a whole day or week. Those on a week leave its past days as they are. */
export function PlanActions({
  date,
  weekMeals,
}: {
  date: LocalDate;
  weekMeals: readonly PlannedMeal[];
}): ReactElement | null {
  const saveChanges = useSaveChanges();
  const [isCopying, setIsCopying] = useState(false);
  const weekStart = getWeekStart(date);
  const remainingDates = listRemainingDates(weekStart, useToday());
  const previousEntries = useRecordsBetween('meal-plan-entries', addDays(weekStart, -7), addDays(weekStart, -1));
  const repeatedEntries = repeatPreviousWeek(
    previousEntries,
    weekMeals.map(({ entry }) => entry),
    remainingDates,
  );
  const dayMeals = weekMeals.filter(({ entry }) => entry.date === date);
  const remainingMeals = weekMeals.filter(({ entry }) => remainingDates.includes(entry.date));
  // An empty week offers drafting in `PlanWeekCard`.
  const canDraft = weekMeals.length > 0 && remainingDates.length > 0;
  if (!canDraft && repeatedEntries.length === 0 && dayMeals.length === 0) return null;

  return (
    <>
      <ListCard>
        {canDraft && (
          <ListRow
            icon={Sparkles}
            iconColor="nutrition"
            title="Plan my week"
            subtitle="Fills the meals that are still empty"
            onPress={() => router.push(`/meal-plan/draft?date=${weekStart}`)}
          />
        )}
        {repeatedEntries.length > 0 && (
          <ListRow
            icon={Repeat}
            title="Repeat last week"
            subtitle={`Adds ${formatCount(repeatedEntries.length, 'meal')} where nothing is planned`}
            trailing={null}
            onPress={() => saveChanges(createPlanChanges(repeatedEntries), 'Last week repeated')}
          />
        )}
        {dayMeals.length > 0 && (
          <ListRow icon={Copy} title={`Copy ${formatDate(date, 'EEEE')}`} onPress={() => setIsCopying(true)} />
        )}
        {remainingMeals.length > 0 && (
          <ListRow
            icon={Eraser}
            title={remainingDates.includes(weekStart) ? 'Clear the week' : 'Clear the rest of the week'}
            trailing={null}
            onPress={() =>
              saveChanges(createPlanDeletions(remainingMeals), `${formatCount(remainingMeals.length, 'meal')} removed`)
            }
          />
        )}
      </ListCard>
      {isCopying && <CopyDaySheet date={date} plannedMeals={dayMeals} onClose={() => setIsCopying(false)} />}
    </>
  );
}
