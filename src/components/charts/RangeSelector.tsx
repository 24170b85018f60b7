import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/controls/Chip';
import { Row } from '@/components/ui/layout/Flex';

import { CHART_RANGES, type ChartRange, RANGE_LABELS } from './chartRange';

interface RangeSelectorProps {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function RangeSelector({ value, onChange }: RangeSelectorProps): ReactElement {
  return (
    <Row gap={6}>
      {CHART_RANGES.map((range) => (
        <Chip
          key={range}
          fill
          label={range}
          accessibilityLabel={RANGE_LABELS[range]}
          isSelected={range === value}
          onPress={() => onChange(range)}
        />
      ))}
    </Row>
  );
}
