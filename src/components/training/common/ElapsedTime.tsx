import { getActiveSeconds } from '@core/training/cardio/activePeriods';
import { formatClock } from '@core/training/formatTraining';
import type { Session } from '@core/training/workoutRecords';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useSessionRecording } from '@/hooks/training/useCardioRecording';
import { useCurrentSecond } from '@/hooks/training/useCurrentSecond';
import type { ColorName } from '@/theme/tokens';

/** A component of its own, so that only this text rerenders each second. */
export function ElapsedTime({ session, color }: { session: Session; color: ColorName }): ReactElement {
  const { periods } = useSessionRecording(session);
  const nowMs = useCurrentSecond();
  return (
    <Text variant="caption" color={color}>
      {formatClock(getActiveSeconds(periods, nowMs))}
    </Text>
  );
}
