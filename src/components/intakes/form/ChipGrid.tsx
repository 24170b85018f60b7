import { splitIntoChunks } from '@core/collections/lists';
import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/controls/Chip';
import type { Option } from '@/components/ui/controls/option';
import { Column } from '@/components/ui/layout/Flex';

interface ChipGridProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice, in two equal columns. */
export function ChipGrid<Value>({ options, value, onChange }: ChipGridProps<Value>): ReactElement {
  return (
    <Column gap={6}>
      {splitIntoChunks(options, 2).map((rowOptions, rowIndex) => (
        <ChipGroup key={rowIndex} fill options={rowOptions} selectedValues={[value]} onPress={onChange} />
      ))}
    </Column>
  );
}
