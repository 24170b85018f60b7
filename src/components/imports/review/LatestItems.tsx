import { sortItems } from '@core/collections/lists';
import { formatDate } from '@core/dates/formatDate';
import { countSets, type ImportItem } from '@core/imports/importItems';
import { type UnitSystem, WEIGHT_UNITS } from '@core/units/conversions';
import { formatCount, formatNumber, formatQuantity } from '@core/units/formatNumber';
import { type ReactElement, useMemo } from 'react';

import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { useProfile } from '@/hooks/useProfile';

import { FULL_DATE_PATTERN } from '../describeImport';

const LATEST_ITEM_COUNT = 3;

function describeItem(item: ImportItem, units: UnitSystem): { title: string; value: string } {
  if (item.entity === 'workout-sessions')
    return { title: item.title, value: formatCount(countSets(item.exercises), 'set') };
  if (item.entity === 'food-entries') return { title: item.name, value: `${formatNumber(item.kcal)} kcal` };
  return { title: 'Weight', value: formatQuantity(item.weightKg ?? null, WEIGHT_UNITS[units]) };
}

/** Shows a few items as they will be saved, so that the member can check the dates and units. */
export function LatestItems({ items }: { items: readonly ImportItem[] }): ReactElement | null {
  const { units } = useProfile();
  const latestItems = useMemo(
    () => sortItems(items, ({ localDate }) => localDate, 'descending').slice(0, LATEST_ITEM_COUNT),
    [items],
  );
  if (latestItems.length === 0) return null;
  return (
    <Section title="Most recent">
      <ListCard>
        {latestItems.map((item) => (
          <ListRow
            key={item.key}
            subtitle={formatDate(item.localDate, FULL_DATE_PATTERN)}
            {...describeItem(item, units)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
