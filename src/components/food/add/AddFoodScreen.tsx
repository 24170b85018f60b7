import { formatRelativeDate } from '@core/dates/formatDate';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { TextField } from '@/components/ui/controls/TextField';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useAddFood } from '@/hooks/food/useAddFood';
import { useToday } from '@/hooks/useNow';
import { GUTTER } from '@/theme/tokens';

import { MealChip } from '../items/MealChip';
import { AddFoodFooter } from './AddFoodFooter';
import { FoodSuggestions } from './FoodSuggestions';
import { TypedResults } from './TypedResults';

const MAX_MEAL_TEXT_LENGTH = 4000;
const MIN_WIDTH_FOR_EXAMPLE = 370;

export function AddFoodScreen(): ReactElement {
  const state = useAddFood();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const { text, slot, typedMeal } = state;
  const hasText = text.trim() !== '';

  const header = (
    <>
      <ScreenHeader
        isModal
        title={slot.date === today ? 'Add food' : `Add to ${formatRelativeDate(slot.date, today)}`}
        trailing={<MealChip value={slot.meal} onChange={state.setMeal} />}
      />
      <View style={styles.field}>
        <TextField
          autoFocus
          isLabelHidden
          label="Food, meal or calories"
          placeholder={
            width / fontScale < MIN_WIDTH_FOR_EXAMPLE
              ? 'Food, meal or calories'
              : 'A food, “2 eggs and toast”, or calories'
          }
          variant="round"
          icon={Search}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          maxLength={MAX_MEAL_TEXT_LENGTH}
          value={text}
          onChangeText={state.setText}
          onSubmitEditing={typedMeal.isLoggable ? state.reviewText : () => Keyboard.dismiss()}
          trailing={
            hasText && (
              <IconButton
                icon={X}
                variant="plain"
                color="textTertiary"
                label="Clear"
                onPress={() => state.setText('')}
              />
            )
          }
        />
      </View>
    </>
  );
  return (
    <Screen header={header} footer={state.pendingItems.length > 0 && <AddFoodFooter state={state} />}>
      <ScreenScroll key={hasText ? 'results' : 'suggestions'} keyboardDismissMode="on-drag">
        {hasText ? <TypedResults state={state} /> : <FoodSuggestions state={state} />}
      </ScreenScroll>
      {state.discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: GUTTER, paddingBottom: 10 } });
