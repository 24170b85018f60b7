import { formatDateRange } from '@core/dates/formatDate';
import { addDays, type LocalDate } from '@core/dates/localDate';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

interface GroceryWeekCardProps {
  weekStart: LocalDate;
  lineCount: number;
  neededCount: number;
}

function describeProgress(lineCount: number, neededCount: number): string {
  if (lineCount === 0) return 'Empty list';
  return neededCount === 0 ? 'You have everything' : `${neededCount} of ${lineCount} left`;
}

export function GroceryWeekCard({ weekStart, lineCount, neededCount }: GroceryWeekCardProps): ReactElement {
  return (
    <Card>
      <Row gap={6}>
        <Column fill>
          <Text variant="overline" color="textTertiary">
            {formatDateRange(weekStart, addDays(weekStart, 6))}
          </Text>
          <Text variant="title" aria-live="polite">
            {describeProgress(lineCount, neededCount)}
          </Text>
        </Column>
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          onPress={() => router.setParams({ date: addDays(weekStart, -7) })}
        />
        <IconButton
          icon={ChevronRight}
          label="Next week"
          onPress={() => router.setParams({ date: addDays(weekStart, 7) })}
        />
      </Row>
      {lineCount > 0 && <ProgressBar color="nutrition" fraction={1 - neededCount / lineCount} />}
    </Card>
  );
}
