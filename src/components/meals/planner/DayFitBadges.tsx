import { listTargetMisses } from '@core/meals/plan/dayFit';
import type { Nutrients } from '@core/nutrition/food';
import type { Targets } from '@core/records/schemas/goal';
import type { ReactElement } from 'react';

import { BadgeRow } from '../BadgeRow';

export function DayFitBadges({ totals, targets }: { totals: Nutrients; targets: Targets }): ReactElement {
  const misses = listTargetMisses(totals, targets);
  return misses.length === 0 ? <BadgeRow notes={['On target']} noteColor="success" /> : <BadgeRow notes={misses} />;
}
