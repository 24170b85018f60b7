import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { HeroCard } from '@/components/ui/layout/Card';
import { Column } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

import { ScoreRing } from './ScoreRing';

export function SetGoalCard(): ReactElement {
  return (
    <HeroCard gap={14}>
      <Column gap={10} align="center">
        <ScoreRing score={null} />
        <Text variant="titleLarge" role="heading">
          Set your goal
        </Text>
        <Text color="textSecondary" align="center">
          Tell your coach what you want, in your own words. You get a plan to look over before anything starts.
        </Text>
      </Column>
      <Button label="Talk to your coach" onPress={() => router.push('/goal')} />
    </HeroCard>
  );
}
