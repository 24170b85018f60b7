import { formatDate, formatRelativeDate } from '@core/dates/formatDate';
import { addDays, type LocalDate } from '@core/dates/localDate';
import type { PlannedMeal } from '@core/meals/plan/plannedMeals';
import { formatCount } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { joinFoodNames } from '@/lib/food/describeLog';
import { createPlanChanges } from '@/lib/meals/planChanges';

import { DayChooser } from './DayChooser';

interface CopyDaySheetProps {
  date: LocalDate;
  plannedMeals: readonly PlannedMeal[];
  onClose: () => void;
}

/** Copies the meals of `date` to another day. Mount it to open it. */
export function CopyDaySheet({ date, plannedMeals, onClose }: CopyDaySheetProps): ReactElement {
  const saveChanges = useSaveChanges();
  const [destinationDate, setDestinationDate] = useState(addDays(date, 1));
  const destinationText = formatRelativeDate(destinationDate, useToday());

  async function copyMeals(): Promise<void> {
    const changes = createPlanChanges(plannedMeals.map(({ entry }) => ({ ...entry, date: destinationDate })));
    if (await saveChanges(changes, `${formatCount(changes.length, 'meal')} copied to ${destinationText}`)) onClose();
  }

  return (
    <Sheet
      visible
      title={`Copy ${formatDate(date, 'EEEE')}`}
      footer={<Button label={`Copy to ${destinationText}`} onPress={copyMeals} />}
      onClose={onClose}
    >
      <Text color="textSecondary">{joinFoodNames(plannedMeals.map(({ total }) => total))}</Text>
      <DayChooser firstDate={addDays(date, 1)} value={destinationDate} onChange={setDestinationDate} />
    </Sheet>
  );
}
