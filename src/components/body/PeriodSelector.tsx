import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

interface PeriodSelectorProps {
  periodName: 'day' | 'week';
  label: string;
  /** The number of periods before the current one. */
  offset: number;
  onChange: (offset: number) => void;
}

export function PeriodSelector({ periodName, label, offset, onChange }: PeriodSelectorProps): ReactElement {
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        label={`Previous ${periodName}`}
        onPress={() => onChange(offset + 1)}
      />
      <Text variant="titleSmall" align="center" aria-live="polite" fill>
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        variant="plain"
        label={`Next ${periodName}`}
        disabled={offset === 0}
        onPress={() => onChange(offset - 1)}
      />
    </Row>
  );
}
