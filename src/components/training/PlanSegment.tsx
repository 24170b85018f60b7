import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ChapterTimeline } from '@/components/plan/ChapterTimeline';
import { SyncedScroll } from '@/components/shell/SyncedScroll';
import { Button } from '@/components/ui/controls/Button';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { useActiveGoal } from '@/hooks/plan/useGoal';
import { useToday } from '@/hooks/useNow';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { CardioBuildCard } from './schedule/CardioBuildCard';
import { NoPlanCard } from './schedule/NoPlanCard';
import { PlanReviewCard } from './schedule/PlanReviewCard';
import { WeekSchedule } from './schedule/WeekSchedule';

export function PlanSegment(): ReactElement {
  const today = useToday();
  const goal = useActiveGoal();
  const isHistoryLoaded = useIsHistoryLoaded();
  if (!goal) {
    return (
      <SyncedScroll>
        <NoPlanCard />
      </SyncedScroll>
    );
  }

  const hasEnded = today > goal.endDate;
  return (
    <SyncedScroll>
      {hasEnded && <PlanReviewCard goal={goal} />}
      <ChapterTimeline goal={goal} />
      <WeekSchedule key={goal.id} goal={goal} />
      {isHistoryLoaded ? <CardioBuildCard goal={goal} /> : <Skeleton height={240} />}
      {!hasEnded && <Button label="Change your goal" variant="secondary" onPress={() => router.push('/goal')} />}
    </SyncedScroll>
  );
}
