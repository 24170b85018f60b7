import { formatNumber } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ListCard } from '@/components/ui/layout/Card';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

interface PagedListCardProps<Item> {
  items: readonly Item[];
  /** Returns a row with a key. */
  renderItem: (item: Item) => ReactElement;
}

/** Renders the first rows of a list that can be long, and more on request. */
export function PagedListCard<Item>({ items, renderItem }: PagedListCardProps<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(items.length - rowCount, PAGE_ROW_COUNT);
  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderItem)}
      {nextRowCount > 0 && (
        <Button
          label={`Show ${formatNumber(nextRowCount)} more`}
          variant="plain"
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
    </ListCard>
  );
}
