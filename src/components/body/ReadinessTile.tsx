import { addDays, listDates } from '@core/dates/localDate';
import { indexByDate } from '@core/recovery/dailyValues';
import { formatNumber } from '@core/units/formatNumber';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Sparkline } from '@/components/charts/Sparkline';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useReadiness, useReadinessScores } from '@/hooks/body/useReadiness';
import { useToday } from '@/hooks/useNow';

import { describeReadiness } from './recovery/describeReadiness';

export function ReadinessTile(): ReactElement {
  const today = useToday();
  const startDate = addDays(today, -6);
  const readiness = useReadiness(today);
  const scoresByDate = indexByDate(useReadinessScores(startDate, today));
  return (
    <Card fill gap={2} testID="readiness-tile" onPress={() => router.navigate('/body?segment=recovery')}>
      <Text variant="overline" color="textTertiary">
        Readiness
      </Text>
      <Row gap={20}>
        <Text variant="numberLarge">{formatNumber(readiness.score)}</Text>
        <Column fill>
          {scoresByDate.size > 1 && (
            <Sparkline
              color="body"
              values={listDates(startDate, today).map((date) => scoresByDate.get(date) ?? null)}
            />
          )}
        </Column>
      </Row>
      <Text variant="caption" color="textTertiary">
        {describeReadiness(readiness).status}
      </Text>
    </Card>
  );
}
