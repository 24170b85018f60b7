import { formatRelativeDate } from '@core/dates/formatDate';
import type { ReactElement } from 'react';

import { FoodTrends } from '@/components/body/foodTrends/FoodTrends';
import { FoodLogSegment } from '@/components/food/log/FoodLogSegment';
import { LogBar } from '@/components/home/LogBar';
import { MealsSegment } from '@/components/meals/MealsSegment';
import { TabHeader } from '@/components/shell/TabHeader';
import { TabSegments } from '@/components/shell/TabSegments';
import { Screen } from '@/components/ui/layout/Screen';
import { useDateParam } from '@/hooks/food/useMealSlotParams';
import { useToday } from '@/hooks/useNow';
import { useSegment } from '@/hooks/useSegment';

const SEGMENTS = ['log', 'meals', 'trends'] as const;

export default function FoodRoute(): ReactElement {
  const [segment, setSegment] = useSegment(SEGMENTS);
  const today = useToday();
  const logDate = useDateParam();
  const date = segment === 'log' ? logDate : today;
  return (
    <Screen
      isTab
      header={<TabHeader overline={formatRelativeDate(date, today)} title="Food" />}
      footer={<LogBar date={date} />}
    >
      <TabSegments segments={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'log' && <FoodLogSegment date={date} />}
      {segment === 'meals' && <MealsSegment />}
      {segment === 'trends' && <FoodTrends />}
    </Screen>
  );
}
