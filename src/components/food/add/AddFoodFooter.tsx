import { formatKcal } from '@core/nutrition/diary/formatServing';
import { sumServings } from '@core/nutrition/diary/servingTotals';
import { formatCount, formatNumber } from '@core/units/formatNumber';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { AddFoodState } from '@/hooks/food/useAddFood';
import { useDayBalance } from '@/hooks/food/useDayBalance';
import { TOUCH_TARGET } from '@/theme/tokens';

export function AddFoodFooter({ state }: { state: AddFoodState }): ReactElement {
  const { pendingItems, slot, canLog } = state;
  const { kcal, isEstimate } = sumServings(pendingItems);
  const balance = useDayBalance(slot.date, pendingItems);
  return (
    <Row>
      <Touchable
        accessibilityHint="Opens these foods to change their amounts"
        onPress={() => state.reviewPendingItems()}
        style={styles.summary}
      >
        <Row gap={2}>
          <Text variant="titleSmall" style={styles.title}>
            {formatCount(pendingItems.length, 'food')} · {formatKcal(kcal, isEstimate)} kcal
          </Text>
          <Icon icon={ChevronRight} color="textTertiary" size={16} />
        </Row>
        <Text variant="caption" color="textTertiary">
          {balance
            ? `${formatNumber(Math.abs(balance.kcal))} ${balance.kcal < 0 ? 'over' : 'left'} after this`
            : 'Tap to change amounts'}
        </Text>
      </Touchable>
      <View style={styles.action}>
        {canLog ? (
          <Button label="Log" onPress={() => state.logPendingItems()} />
        ) : (
          <Button label="Review" onPress={state.reviewPendingItems} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
  title: { flexShrink: 1 },
  action: { minWidth: '34%' },
});
