import type { ReactElement } from 'react';

import { ChapterTimeline } from '@/components/plan/ChapterTimeline';
import { SyncedScroll } from '@/components/shell/SyncedScroll';
import { TabHeader } from '@/components/shell/TabHeader';
import { TabSegments } from '@/components/shell/TabSegments';
import { LibrarySegment } from '@/components/training/library/LibrarySegment';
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
      {segment === 'plan' && goal && (
        <SyncedScroll>
          <ChapterTimeline goal={goal} />
        </SyncedScroll>
      )}
      {segment === 'library' && <LibrarySegment />}
    </Screen>
  );
}
