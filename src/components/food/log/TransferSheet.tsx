import { formatRelativeDate } from '@core/dates/formatDate';
import { addDays } from '@core/dates/localDate';
import { copyEntries, moveEntries } from '@core/nutrition/diary/foodEntries';
import { formatTotals, sumServings } from '@core/nutrition/diary/servingTotals';
import type { Meal } from '@core/nutrition/foodOptions';
import type { FoodEntry } from '@core/records/schemas/food';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { DateChip } from '@/components/ui/controls/DateTimeChips';
import { OptionList } from '@/components/ui/controls/OptionList';
import { Row } from '@/components/ui/layout/Flex';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { describeFoods, describeMealSlot } from '@/lib/food/describeLog';

import { MEAL_OPTIONS } from '../items/MealChip';

const VERBS = { copy: { imperative: 'Copy', participle: 'copied' }, move: { imperative: 'Move', participle: 'moved' } };

interface TransferSheetProps {
  operation: keyof typeof VERBS;
  /** Entries of one day. */
  entries: readonly FoodEntry[];
  /** The initial destination meal. Without it, each entry keeps its own meal. */
  meal?: Meal;
  onClose: () => void;
}

/** Copies or moves entries to another day or meal. Mount it to open it. */
export function TransferSheet({ operation, entries, meal: initialMeal, onClose }: TransferSheetProps): ReactElement {
  const saveChanges = useSaveChanges();
  const today = useToday();
  const sourceDate = entries[0]?.localDate ?? today;
  const defaultCopyDate = sourceDate === today ? addDays(today, 1) : today;
  const [date, setDate] = useState(operation === 'copy' ? defaultCopyDate : sourceDate);
  const [meal, setMeal] = useState(initialMeal);
  const { imperative, participle } = VERBS[operation];
  const destinationText = meal ? describeMealSlot({ date, meal }, today) : formatRelativeDate(date, today);
  const movesNothing = operation === 'move' && date === sourceDate && meal === initialMeal;

  async function transferEntries(): Promise<void> {
    const changes =
      operation === 'copy' ? copyEntries(entries, { date, meal }, randomUUID) : moveEntries(entries, { date, meal });
    if (await saveChanges(changes, `${describeFoods(entries)} ${participle} to ${destinationText}`)) onClose();
  }

  return (
    <Sheet
      visible
      title={`${imperative} ${describeFoods(entries)}`}
      onClose={onClose}
      footer={
        <Button label={`${imperative} to ${destinationText}`} disabled={movesNothing} onPress={transferEntries} />
      }
    >
      <Row>
        <Text color="textSecondary" fill>
          {formatTotals(sumServings(entries))}
        </Text>
        <DateChip label="To day" value={date} onChange={setDate} />
      </Row>
      {meal && <OptionList label="To meal" options={MEAL_OPTIONS} value={meal} onChange={setMeal} />}
    </Sheet>
  );
}
