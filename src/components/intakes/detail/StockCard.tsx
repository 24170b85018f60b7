import { describeDay } from '@core/doses/describeDoses';
import type { IntakeSummary } from '@core/doses/intakeSummary';
import { getLastSuppliedDate } from '@core/doses/stock';
import { formatNumber } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';

import { DoseBadges } from '../DoseBadges';
import { RefillSheet } from '../RefillSheet';

export function StockCard({ summary }: { summary: IntakeSummary }): ReactElement {
  const { intake, nextDose, dosesLeft, stockLevel } = summary;
  const today = useToday();
  const [isRefilling, setIsRefilling] = useState(false);
  const lastDate =
    intake.schedule && nextDose && dosesLeft ? getLastSuppliedDate(intake.schedule, nextDose, dosesLeft) : null;

  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="overline" color="textTertiary">
            Doses left
          </Text>
          <Row wrap>
            <Text variant="numberLarge" testID="doses-left">
              {formatNumber(dosesLeft)}
            </Text>
            <DoseBadges stockLevel={stockLevel} />
          </Row>
          {lastDate && (
            <Text variant="caption" color="textTertiary">
              Enough through {describeDay(lastDate, today)}
            </Text>
          )}
        </Column>
        <Button
          isCompact
          label={dosesLeft === null ? 'Count' : 'Refill'}
          variant={stockLevel === 'empty' ? 'primary' : 'secondary'}
          onPress={() => setIsRefilling(true)}
        />
      </Row>
      {isRefilling && <RefillSheet summary={summary} onClose={() => setIsRefilling(false)} />}
    </Card>
  );
}
