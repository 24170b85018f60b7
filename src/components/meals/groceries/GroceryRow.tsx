import { type GroceryLine, isStillNeeded } from '@core/meals/groceries/groceryList';
import { formatShoppingAmount } from '@core/meals/groceries/shoppingAmount';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { playSelectionHaptic } from '@/lib/haptics';

import { BadgeRow } from '../BadgeRow';

export function GroceryRow({ line }: { line: GroceryLine }): ReactElement {
  const saveChanges = useSaveChanges();
  const { item, addedAmount, recipeNames } = line;
  const label = formatShoppingAmount(item);

  function toggleCheck(): void {
    playSelectionHaptic();
    // On a line that has grown since its check, a tap checks off the addition.
    void saveChanges([{ entity: 'grocery-items', record: { ...item, checked: isStillNeeded(line) } }]);
  }

  return (
    <Row gap={0} style={styles.row}>
      <Touchable role="checkbox" aria-checked={item.checked} onPress={toggleCheck} style={styles.checkbox}>
        <Icon
          icon={item.checked ? CircleCheck : Circle}
          color={item.checked ? 'nutrition' : 'textTertiary'}
          size={24}
        />
        <Column fill>
          <Text
            variant="bodyStrong"
            color={isStillNeeded(line) ? 'text' : 'textTertiary'}
            style={!isStillNeeded(line) && styles.checkedLabel}
          >
            {label}
          </Text>
          {recipeNames.length > 0 && (
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {recipeNames.join(' · ')}
            </Text>
          )}
          {addedAmount && <BadgeRow notes={[`${addedAmount.qty} more since you checked it`]} noteColor="warning" />}
        </Column>
      </Touchable>
      {!item.isFromPlan && (
        <IconButton
          icon={X}
          variant="plain"
          color="textTertiary"
          label={`Remove ${label}`}
          onPress={() => saveChanges([{ entity: 'grocery-items', record: item, isDeleted: true }], `${label} removed`)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -11 },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 8,
    paddingRight: 11,
  },
  checkedLabel: { textDecorationLine: 'line-through' },
});
