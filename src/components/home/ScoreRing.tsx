import type { QScore } from '@core/score/computeQScore';
import { formatNumber } from '@core/units/formatNumber';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { Column } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { createRingArcs, type RingArc } from '@/theme/ringGeometry';
import { useTheme } from '@/theme/themeContext';
import { DURATIONS_MS } from '@/theme/tokens';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const ARCS = createRingArcs(45, 0.048);

function ScoreArc({ arc: { part, path, length }, score }: { arc: RingArc; score: number }): ReactElement {
  const { colors } = useTheme();
  const fraction = useSharedValue(0);
  useEffect(
    () => fraction.set(withTiming(score / 100, { duration: DURATIONS_MS.slow, easing: Easing.out(Easing.cubic) })),
    [fraction, score],
  );
  // A zero-length dash would still draw its round caps.
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - fraction.get()),
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));
  return (
    <>
      <Path d={path} stroke={colors[part]} strokeOpacity={0.2} />
      <AnimatedPath
        d={path}
        stroke={colors[part]}
        strokeDasharray={[length, length * 2]}
        animatedProps={animatedProps}
      />
    </>
  );
}

export function ScoreRing({ score, size = 124 }: { score: QScore | null; size?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={score ? `Q-Score ${score.qScore}` : 'No Q-Score yet'}>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" strokeWidth={8.5} strokeLinecap="round">
        {ARCS.map((arc) => (
          <ScoreArc key={arc.part} arc={arc} score={score?.[arc.part] ?? 0} />
        ))}
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Text variant="numberHero" allowFontScaling={false}>
          {formatNumber(score?.qScore ?? null)}
        </Text>
        <Text variant="overline" color="textTertiary" allowFontScaling={false} style={styles.label}>
          Q-Score
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ label: { marginTop: -4, fontSize: 10 } });
