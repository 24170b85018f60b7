import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/themeContext';
import { DURATIONS_MS, RADII } from '@/theme/tokens';

/** A pulsing block in the place of content that is loading. */
export function Skeleton({ height, width }: { height: number; width?: DimensionValue }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: DURATIONS_MS.slow * 2 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.block, { height, width }, pulseStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: RADII.control, backgroundColor: colors.track },
}));
