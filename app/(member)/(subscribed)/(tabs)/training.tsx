import type { ReactElement } from 'react';

import { TabHeader } from '@/components/shell/TabHeader';
import { TabSegments } from '@/components/shell/TabSegments';
import { HistorySegment } from '@/components/training/HistorySegment';
import { LibrarySegment } from '@/components/training/library/LibrarySegment';
import { PlanSegment } from '@/components/training/PlanSegment';
import { TodaySegment } from '@/components/training/TodaySegment';
import { Screen } from '@/components/ui/layout/Screen';
import { useActiveGoal } from '@/hooks/plan/useGoal';
import { useSegment } from '@/hooks/useSegment';

const SEGMENTS = ['today', 'plan', 'history', 'library'] as const;

export default function TrainingRoute(): ReactElement {
  const [segment, setSegment] = useSegment(SEGMENTS);
  const goal = useActiveGoal();
  return (
    <Screen isTab header={<TabHeader overline={goal?.statement ?? 'No goal yet'} title="Training" />}>
      <TabSegments segments={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'today' && <TodaySegment />}
      {segment === 'plan' && <PlanSegment />}
      {segment === 'history' && <HistorySegment />}
      {segment === 'library' && <LibrarySegment />}
    </Screen>
  );
}
