import { clampValue } from '@core/math/rounding';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/theme/themeContext';
import { applyOpacity, type ColorName, DURATIONS_MS, RADII } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  fraction: number;
  color?: ColorName;
  /** Omit it when adjacent text already gives the value. */
  label?: string;
}

export function ProgressBar({ fraction, color = 'text', label }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clampValue(fraction, 0, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: DURATIONS_MS.slow }),
  }));
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: applyOpacity(colors[color], 0.18) }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.round } });
