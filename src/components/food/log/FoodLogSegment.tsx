import { addDays, type LocalDate } from '@core/dates/localDate';
import { listMealEntries } from '@core/nutrition/diary/foodEntries';
import { MEALS } from '@core/nutrition/foodOptions';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';

import { SyncedScroll } from '@/components/shell/SyncedScroll';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useToday } from '@/hooks/useNow';
import { useIsHistoryLoaded, useRecordsBetween } from '@/hooks/useRecords';
import { RECENT_DAY_COUNT } from '@/storage/recordCache';

import { DayMacrosCard } from '../DayMacrosCard';
import { UnsavedMeals } from '../review/UnsavedMeals';
import { MealCard } from './MealCard';
import { TransferSheet } from './TransferSheet';
import { WeekSelector } from './WeekSelector';

function DayLog({ date }: { date: LocalDate }): ReactElement {
  const entries = useRecordsBetween('food-entries', date, date);
  const [isCopying, setIsCopying] = useState(false);
  return (
    <>
      <DayMacrosCard date={date} />
      <UnsavedMeals />
      {MEALS.map((meal) => (
        <MealCard key={meal} slot={{ date, meal }} entries={listMealEntries(entries, date, meal)} />
      ))}
      <ListCard>
        {entries.length > 0 && <ListRow icon={Copy} title="Copy this day" onPress={() => setIsCopying(true)} />}
        <ListRow icon={Bookmark} title="My foods and meals" onPress={() => router.push('/food/library')} />
      </ListCard>
      {isCopying && <TransferSheet operation="copy" entries={entries} onClose={() => setIsCopying(false)} />}
    </>
  );
}

export function FoodLogSegment({ date }: { date: LocalDate }): ReactElement {
  const today = useToday();
  const isDayLoaded = useIsHistoryLoaded() || date >= addDays(today, -RECENT_DAY_COUNT);
  // Today is the absence of the parameter, so that the log follows the clock past midnight.
  const selectDate = (nextDate: LocalDate): void =>
    router.setParams({ date: nextDate === today ? undefined : nextDate });
  return (
    <SyncedScroll>
      <WeekSelector date={date} onChange={selectDate} />
      {isDayLoaded ? <DayLog date={date} /> : <Skeleton height={320} />}
    </SyncedScroll>
  );
}
