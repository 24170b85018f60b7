import { formatClock } from '@core/training/formatTraining';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/controls/Chip';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useCurrentSecond } from '@/hooks/training/useCurrentSecond';
import { useRestTimer } from '@/hooks/training/useRestTimer';

const ADJUSTMENT_SECONDS = 15;

export function RestTimerBar(): ReactElement | null {
  const { rest, extendRest, clearRest } = useRestTimer();
  const nowMs = useCurrentSecond();
  if (!rest || rest.endMs <= nowMs) return null;

  const remainingMs = rest.endMs - nowMs;
  return (
    <Row gap={6}>
      <Column fill gap={4}>
        <Row gap={4} align="baseline" role="timer" accessible>
          <Text variant="number">{formatClock(Math.floor(remainingMs / 1000))}</Text>
          <Text variant="caption" color="textTertiary">
            rest
          </Text>
        </Row>
        <ProgressBar fraction={remainingMs / (rest.endMs - rest.startMs)} color="body" />
      </Column>
      <Chip
        label={`−${ADJUSTMENT_SECONDS}`}
        accessibilityLabel={`Rest ${ADJUSTMENT_SECONDS} seconds less`}
        onPress={() => extendRest(-ADJUSTMENT_SECONDS)}
      />
      <Chip
        label={`+${ADJUSTMENT_SECONDS}`}
        accessibilityLabel={`Rest ${ADJUSTMENT_SECONDS} seconds more`}
        onPress={() => extendRest(ADJUSTMENT_SECONDS)}
      />
      <Chip label="Skip" accessibilityLabel="Skip rest" onPress={clearRest} />
    </Row>
  );
}
