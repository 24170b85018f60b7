import { clampValue } from '@core/math/rounding';
import type { AudioRecorder } from 'expo-audio';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { MAX_CLIP_DURATION_MS } from '@/hooks/capture/useVoiceInput';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

const SAMPLE_INTERVAL_MS = 90;
const BAR_COUNT = 26;
const MIN_BAR_HEIGHT = 4;
const SILENCE_DECIBELS = -55;

/** The recent input levels of a running recorder, and the seconds that remain. */
export function RecordingMeter({ recorder, height }: { recorder: AudioRecorder; height: number }): ReactElement {
  const styles = useStyles();
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));
  const [durationMs, setDurationMs] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => {
      const { metering = SILENCE_DECIBELS, durationMillis } = recorder.getStatus();
      setLevels((previousLevels) => [...previousLevels.slice(1), clampValue(1 - metering / SILENCE_DECIBELS, 0, 1)]);
      setDurationMs(durationMillis);
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder]);

  return (
    <Row gap={10} style={styles.meter}>
      <Row fill gap={0} justify="space-between" aria-hidden style={{ height }}>
        {levels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, level * height) }]} />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary" role="timer" style={styles.timer}>
        {Math.max(0, Math.ceil((MAX_CLIP_DURATION_MS - durationMs) / 1000))} s left
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { alignSelf: 'stretch' },
  bar: { width: 3, borderRadius: RADII.round, backgroundColor: colors.training },
  timer: { minWidth: 54, textAlign: 'right' },
}));
