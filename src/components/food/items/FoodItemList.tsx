import { createDraftItem } from '@core/nutrition/diary/draftItems';
import type { Food } from '@core/nutrition/food';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Row } from '@/components/ui/layout/Flex';
import { createReviewItem, type ReviewItem, type SourcedItem } from '@/lib/food/foodReview';
import { showToast } from '@/lib/toasts';

import { FoodItemCard } from './FoodItemCard';
import { FoodPicker } from './FoodPicker';

interface FoodItemListProps {
  items: readonly ReviewItem[];
  updateItems: (update: (items: ReviewItem[]) => ReviewItem[]) => void;
  /** Shows a barcode button beside "Add something". */
  onScan?: () => void;
  renderItemFooter?: (item: ReviewItem) => ReactNode;
}

/** The editable foods of a meal, and the button that adds another. */
export function FoodItemList({ items, updateItems, onScan, renderItemFooter }: FoodItemListProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addFood(food: Food): void {
    setIsPickerOpen(false);
    const item = createReviewItem(createDraftItem(food), 'search');
    updateItems((list) => [...list, item]);
  }

  function replaceItem({ id, method }: ReviewItem, nextItem: SourcedItem): void {
    updateItems((list) => list.map((item) => (item.id === id ? { ...nextItem, id, method } : item)));
  }

  function removeItem(item: ReviewItem, index: number): void {
    updateItems((list) => list.filter(({ id }) => id !== item.id));
    const restoreItem = (): void => updateItems((list) => [...list.slice(0, index), item, ...list.slice(index)]);
    showToast({ message: `${item.name} removed`, action: { label: 'Undo', onPress: restoreItem } });
  }

  return (
    <>
      {items.map((item, index) => (
        <FoodItemCard
          key={item.id}
          item={item}
          onChange={(nextItem) => replaceItem(item, nextItem)}
          onRemove={() => removeItem(item, index)}
        >
          {renderItemFooter?.(item)}
        </FoodItemCard>
      ))}
      <Row>
        <Button fill icon={Plus} label="Add something" variant="secondary" onPress={() => setIsPickerOpen(true)} />
        {onScan && <IconButton icon={ScanBarcode} label="Add by barcode" onPress={onScan} />}
      </Row>
      <FoodPicker
        visible={isPickerOpen}
        title="Add something"
        onSelect={addFood}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
