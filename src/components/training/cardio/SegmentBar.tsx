import type { CardioSegment } from '@core/training/cardio/cardioSegments';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Row } from '@/components/ui/layout/Flex';

interface SegmentBarProps {
  segments: readonly CardioSegment[];
  /** Omit it to fill every segment. */
  activeSeconds?: number;
}

/** A session's segments to scale, with the work intervals in the training color. */
export function SegmentBar({ segments, activeSeconds = Infinity }: SegmentBarProps): ReactElement {
  return (
    <Row gap={3}>
      {segments.map(({ startSeconds, endSeconds, isWork }) => (
        <View key={startSeconds} style={{ flex: endSeconds - startSeconds }}>
          <ProgressBar
            fraction={(activeSeconds - startSeconds) / (endSeconds - startSeconds)}
            color={isWork ? 'training' : 'body'}
          />
        </View>
      ))}
    </Row>
  );
}
