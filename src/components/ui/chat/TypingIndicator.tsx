import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withRepeat, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/themeContext';
import { DURATIONS_MS, RADII } from '@/theme/tokens';

import { Row } from '../layout/Flex';

function PulsingDot({ index }: { index: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);
  useEffect(
    () =>
      opacity.set(
        withDelay(index * DURATIONS_MS.fast, withRepeat(withTiming(1, { duration: DURATIONS_MS.slow }), -1, true)),
      ),
    [index, opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function TypingIndicator(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={5} accessible role="progressbar" aria-label="The coach is writing" style={styles.row}>
      {[0, 1, 2].map((index) => (
        <PulsingDot key={index} index={index} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 10 },
  dot: { width: 8, height: 8, borderRadius: RADII.round, backgroundColor: colors.textTertiary },
}));
