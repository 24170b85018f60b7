import type { ReactElement } from 'react';

import { FoodTrends } from '@/components/body/foodTrends/FoodTrends';
import { LogBar } from '@/components/home/LogBar';
import { MealsSegment } from '@/components/meals/MealsSegment';
import { TabHeader } from '@/components/shell/TabHeader';
import { TabSegments } from '@/components/shell/TabSegments';
import { Screen } from '@/components/ui/layout/Screen';
import { useToday } from '@/hooks/useNow';
import { useSegment } from '@/hooks/useSegment';

const SEGMENTS = ['log', 'meals', 'trends'] as const;

export default function FoodRoute(): ReactElement {
  const [segment, setSegment] = useSegment(SEGMENTS);
  const today = useToday();
  return (
    <Screen isTab header={<TabHeader overline="Today" title="Food" />} footer={<LogBar date={today} />}>
      <TabSegments segments={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'meals' && <MealsSegment />}
      {segment === 'trends' && <FoodTrends />}
    </Screen>
  );
}
