import type { ReactElement } from 'react';

import { DayMacrosCard } from '@/components/food/DayMacrosCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { LogBar } from '@/components/home/LogBar';
import { ScoreCard } from '@/components/home/ScoreCard';
import { SetGoalCard } from '@/components/home/SetGoalCard';
import { StartingPoints } from '@/components/home/StartingPoints';
import { ReadinessTile } from '@/components/body/ReadinessTile';
import { DueDoseCards } from '@/components/intakes/DueDoseCards';
import { SyncedScroll } from '@/components/shell/SyncedScroll';
import { WorkoutTile } from '@/components/training/WorkoutTile';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { useActiveGoal } from '@/hooks/plan/useGoal';
import { useToday } from '@/hooks/useNow';

export default function HomeRoute(): ReactElement {
  const today = useToday();
  const hasGoal = useActiveGoal() !== null;
  return (
    <Screen isTab header={<HomeHeader />} footer={<LogBar date={today} />}>
      <SyncedScroll>
        {hasGoal ? <ScoreCard /> : <SetGoalCard />}
        <DueDoseCards />
        {hasGoal ? (
          <>
            <DayMacrosCard date={today} opensFoodLog />
            <Row gap={10} align="stretch">
              <ReadinessTile />
              <WorkoutTile />
            </Row>
          </>
        ) : (
          <StartingPoints />
        )}
      </SyncedScroll>
    </Screen>
  );
}
