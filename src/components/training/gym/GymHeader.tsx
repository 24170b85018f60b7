import { getNextSetNumber } from '@core/training/session/exerciseLogs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Column, Row } from '@/components/ui/layout/Flex';
import type { GymMode } from '@/hooks/training/useGymMode';
import { GUTTER } from '@/theme/tokens';

import { ElapsedTime } from '../common/ElapsedTime';
import { SessionHeader } from '../common/SessionHeader';
import { FinishButton } from './FinishButton';

export function GymHeader({ gym }: { gym: GymMode }): ReactElement {
  return (
    <>
      <SessionHeader title={gym.session.title} detail={<ElapsedTime session={gym.session} color="textTertiary" />}>
        <FinishButton gym={gym} label="Finish" variant="secondary" isCompact />
      </SessionHeader>
      <Row gap={4} style={styles.progress}>
        {gym.logs.map(({ item, sets, remainingCount }) => {
          const loggedCount = getNextSetNumber(sets) - 1;
          return (
            <Column key={item.exerciseId} fill>
              <ProgressBar fraction={loggedCount / (loggedCount + remainingCount)} color="training" />
            </Column>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: GUTTER, paddingBottom: 10 } });
