import type { CardioTarget } from '@core/records/schemas/workout';
import { listCardioSegments } from '@core/training/cardio/cardioSegments';
import { formatClock } from '@core/training/formatTraining';
import { type ReactElement, useMemo } from 'react';

import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { CardioRecording } from '@/hooks/training/useCardioRecording';
import { useIntervalPrompts } from '@/hooks/training/useIntervalPrompts';

import { SegmentBar } from './SegmentBar';

interface IntervalPromptProps {
  target: CardioTarget | null;
  recording: CardioRecording;
  activeSeconds: number;
}

/** What to do now, and for how much longer. */
export function IntervalPrompt({ target, recording, activeSeconds }: IntervalPromptProps): ReactElement | null {
  const segments = useMemo(() => listCardioSegments(target), [target]);
  const currentIndex = segments.filter(({ endSeconds }) => endSeconds <= activeSeconds).length;
  useIntervalPrompts(recording, segments, currentIndex);
  if (segments.length === 0) return null;

  const [segment, nextSegment] = segments.slice(currentIndex);
  return (
    <Card>
      <Row gap={4} align="baseline">
        <Text
          variant="titleLarge"
          color={segment?.isWork ? 'training' : 'text'}
          role="heading"
          aria-live="assertive"
          fill
        >
          {segment?.label ?? 'That’s your time'}
        </Text>
        {segment && (
          <>
            <Text variant="number">{formatClock(segment.endSeconds - activeSeconds)}</Text>
            <Text variant="caption" color="textTertiary">
              left
            </Text>
          </>
        )}
      </Row>
      <SegmentBar segments={segments} activeSeconds={activeSeconds} />
      <Text color="textSecondary">
        {segment?.cue ?? 'Finish whenever you’re ready.'}
        {nextSegment && ` Next: ${nextSegment.label.toLowerCase()}.`}
      </Text>
    </Card>
  );
}
