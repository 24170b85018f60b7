import type { DraftItem } from '@core/records/schemas/food';
import type { ReactElement } from 'react';

import { BadgeRow } from '@/components/meals/BadgeRow';
import { useItemWarnings } from '@/hooks/food/useItemWarnings';

export function ItemBadges({ items }: { items: readonly DraftItem[] }): ReactElement {
  const listWarnings = useItemWarnings();
  return <BadgeRow {...listWarnings(items)} noteColor="warning" />;
}
