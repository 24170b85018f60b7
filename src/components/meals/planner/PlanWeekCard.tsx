import type { LocalDate } from '@core/dates/localDate';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { HeroCard } from '@/components/ui/layout/Card';
import { Column } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

export function PlanWeekCard({ weekStart }: { weekStart: LocalDate }): ReactElement {
  return (
    <HeroCard>
      <Column gap={4}>
        <Text variant="title" role="heading">
          Nothing planned yet
        </Text>
        <Text color="textSecondary">
          Get meals that fit your targets, diet and allergies. The grocery list writes itself.
        </Text>
      </Column>
      <Button icon={Sparkles} label="Plan my week" onPress={() => router.push(`/meal-plan/draft?date=${weekStart}`)} />
    </HeroCard>
  );
}
