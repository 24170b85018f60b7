import {
  changeAmount,
  type EditableItem,
  findItemProblem,
  QUICK_ADD_NAME,
  swapFood,
} from '@core/nutrition/diary/draftItems';
import { formatKcal } from '@core/nutrition/diary/formatServing';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/controls/Chip';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

import { AmountField } from './AmountField';
import { FoodPicker } from './FoodPicker';
import { ItemBadges } from './ItemBadges';
import { ItemProblemText } from './ItemProblemText';
import { NutrientsSheet } from './NutrientsSheet';
import { UnitChip } from './UnitChip';

interface FoodItemCardProps extends PropsWithChildren {
  item: EditableItem;
  /** The changed item may be invalid: check it with `findItemProblem` before saving. */
  onChange: (item: EditableItem) => void;
  onRemove?: () => void;
}

/** Returns the name without its qualifiers, so that the picker opens on the alternatives. */
function getSwapQuery(name: string): string {
  return name === QUICK_ADD_NAME ? '' : name.replace(/[,(].*/, '').trim();
}

/** One editable food: its amount, its unit and the food that it matches. */
export function FoodItemCard({ item, onChange, onRemove, children }: FoodItemCardProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'picker' | 'nutrients' | null>(null);
  const { name, kcal, grams } = item;
  const isMatched = kcal !== null;

  function replaceItem(nextItem: EditableItem): void {
    setOpenSheet(null);
    onChange(nextItem);
  }

  return (
    <Card gap={8} testID="food-item">
      <Row align="flex-start">
        <Text variant="titleSmall" fill>
          {name}
        </Text>
        <Text variant="caption" color="textTertiary">
          <Text variant="numberSmall">{formatKcal(kcal, item.isEstimate || item.isAmountGuessed)}</Text> kcal
        </Text>
        {onRemove && (
          <View style={styles.removeButton}>
            <IconButton icon={X} variant="plain" color="textTertiary" label={`Remove ${name}`} onPress={onRemove} />
          </View>
        )}
      </Row>
      <Row gap={0} align="flex-start">
        <Row fill wrap>
          {isMatched && grams !== null && (
            <>
              <AmountField item={{ ...item, grams }} onChange={onChange} />
              <UnitChip item={{ ...item, grams }} onChange={(amount) => onChange(changeAmount(item, amount))} />
            </>
          )}
          {!isMatched && (
            <Chip
              icon={Search}
              label="Find it"
              accessibilityLabel={`Find ${name}`}
              onPress={() => setOpenSheet('picker')}
            />
          )}
          {item.foodItemId === null && (
            <Chip
              icon={Pencil}
              label={isMatched ? 'Edit calories' : 'Enter calories'}
              onPress={() => setOpenSheet('nutrients')}
            />
          )}
        </Row>
        {isMatched && (
          <View style={styles.swapButton}>
            <IconButton
              icon={ArrowLeftRight}
              variant="plain"
              color="textTertiary"
              label={`Swap ${name}`}
              onPress={() => setOpenSheet('picker')}
            />
          </View>
        )}
      </Row>
      <ItemProblemText problem={findItemProblem(item)} />
      <ItemBadges items={[item]} />
      {children}
      <FoodPicker
        visible={openSheet === 'picker'}
        title={isMatched ? 'Swap for' : 'Find a match'}
        initialQuery={getSwapQuery(name)}
        onSelect={(food) => replaceItem(swapFood(item, food))}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'nutrients' && (
        <NutrientsSheet item={item} onSubmit={replaceItem} onClose={() => setOpenSheet(null)} />
      )}
    </Card>
  );
}

// The buttons keep their full touch targets while their icons align with the card's padding.
const styles = StyleSheet.create({
  removeButton: { margin: -11 },
  swapButton: { marginRight: -11 },
});
