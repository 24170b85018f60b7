import {
  convertServingToDraftItem,
  type EditableItem,
  findItemProblem,
  listServings,
} from '@core/nutrition/diary/draftItems';
import { moveEntry } from '@core/nutrition/diary/foodEntries';
import type { FoodEntry } from '@core/records/schemas/food';
import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Chip } from '@/components/ui/controls/Chip';
import { DateChip } from '@/components/ui/controls/DateTimeChips';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useFood } from '@/hooks/food/useFood';
import { useLastPresentValue } from '@/hooks/food/useLastPresentValue';
import { useSaveAndClose } from '@/hooks/food/useSaveAndClose';
import { useRecord } from '@/hooks/useRecords';

import { FoodItemCard } from '../items/FoodItemCard';
import { MealChip } from '../items/MealChip';
import { TotalsRow } from '../items/TotalsRow';
import { MissingFoodScreen } from '../MissingFoodScreen';
import { TargetShareSection } from './TargetShareSection';
import { TransferSheet } from './TransferSheet';

const TITLE = 'Edit entry';

type EntryEdits = Partial<Pick<FoodEntry, 'meal' | 'localDate'> & { item: EditableItem }>;

function EntryEditor({ entry }: { entry: FoodEntry }): ReactElement {
  const food = useFood(entry.foodItemId);
  const [edits, setEdits] = useState<EntryEdits>({});
  const [isCopying, setIsCopying] = useState(false);
  const { saveAndClose, discardSheet } = useSaveAndClose(Object.keys(edits).length > 0);
  const { item = convertServingToDraftItem(entry, food), meal = entry.meal, localDate = entry.localDate } = edits;
  const record = { ...moveEntry(entry, { date: localDate, meal }), ...listServings([item])[0] };
  const isValid = findItemProblem(item) === null;

  const deleteButton = (
    <IconButton
      icon={Trash}
      color="danger"
      label="Delete entry"
      onPress={() => saveAndClose({ entity: 'food-entries', record: entry, isDeleted: true }, `${entry.name} deleted`)}
    />
  );
  const footer = (
    <>
      <TotalsRow items={[item]} />
      <Button
        label="Save changes"
        disabled={!isValid}
        onPress={() => saveAndClose({ entity: 'food-entries', record }, `${item.name} updated`)}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader isModal title={TITLE} trailing={deleteButton} />} footer={footer}>
      <ScreenScroll>
        <FoodItemCard item={item} onChange={(nextItem) => setEdits({ ...edits, item: nextItem })} />
        <Row gap={6} wrap>
          <MealChip value={meal} onChange={(nextMeal) => setEdits({ ...edits, meal: nextMeal })} />
          <DateChip label="Day" value={localDate} onChange={(date) => setEdits({ ...edits, localDate: date })} />
          {isValid && <Chip icon={Copy} label="Copy" onPress={() => setIsCopying(true)} />}
        </Row>
        <TargetShareSection item={item} date={localDate} />
      </ScreenScroll>
      {isCopying && (
        <TransferSheet operation="copy" entries={[record]} meal={meal} onClose={() => setIsCopying(false)} />
      )}
      {discardSheet}
    </Screen>
  );
}

export function FoodEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useLastPresentValue(useRecord('food-entries', id));
  return entry ? <EntryEditor entry={entry} /> : <MissingFoodScreen title={TITLE} message="This entry was deleted." />;
}
