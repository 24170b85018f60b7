import { SCORE_PARTS } from '@core/score/computeQScore';
import { capitalizeText } from '@core/text/normalizeText';
import { formatNumber } from '@core/units/formatNumber';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MorningMessage } from '@/components/coach/MorningMessage';
import { Touchable } from '@/components/ui/controls/Touchable';
import { HeroCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { useQScore } from '@/hooks/useQScore';
import { RADII, THEMES } from '@/theme/tokens';

import { ScoreRing } from './ScoreRing';

export function ScoreCard(): ReactElement {
  const score = useQScore(useToday());
  return (
    <HeroCard>
      <Touchable accessibilityHint="Opens how your score was computed" onPress={() => router.push('/score')}>
        <Row gap={20}>
          <ScoreRing score={score} />
          <Column fill gap={8}>
            <Text variant="overline" color="textTertiary">
              {score ? 'So far today' : 'Nothing logged'}
            </Text>
            {SCORE_PARTS.map((part) => (
              <Row key={part}>
                <View style={[styles.dot, { backgroundColor: THEMES.dark.colors[part] }]} />
                <Text color="textSecondary" numberOfLines={1} adjustsFontSizeToFit fill>
                  {capitalizeText(part)}
                </Text>
                <Text variant="numberSmall">{formatNumber(score?.[part] ?? null)}</Text>
              </Row>
            ))}
          </Column>
        </Row>
      </Touchable>
      <MorningMessage />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: RADII.round } });
