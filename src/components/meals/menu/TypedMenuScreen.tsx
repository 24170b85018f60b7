import type { LocalDate } from '@core/dates/localDate';
import { createTypedDish, listDishNames, MAX_TYPED_DISH_COUNT } from '@core/meals/typedMenu';
import type { DraftItem } from '@core/records/schemas/food';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/controls/TextField';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useCommonFoodIndex } from '@/hooks/food/useFoodIndex';
import { useMealParser } from '@/hooks/food/useMealParser';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraft } from '@/hooks/useDraft';
import { useApi } from '@/hooks/useMember';
import { readData } from '@/lib/api/apiClient';
import { getDeviceLocale } from '@/lib/locale';

interface TypedMenuScreenProps {
  date: LocalDate;
  onResult: (dishes: DraftItem[]) => void;
  onClose: () => void;
}

/** Text entry in place of the camera. The server is asked only when the phone's food list lacks a dish. */
export function TypedMenuScreen({ date, onResult, onClose }: TypedMenuScreenProps): ReactElement {
  const api = useApi();
  const parseMeal = useMealParser();
  const { index } = useCommonFoodIndex();
  const [draftText, setDraftText] = useDraft<string>('menu-scan/text');
  const text = draftText ?? '';
  const dishNames = listDishNames(text);
  const hasTooManyDishes = dishNames.length > MAX_TYPED_DISH_COUNT;

  async function draftDish(name: string): Promise<DraftItem> {
    const parsedItems = parseMeal(name).items;
    if (parsedItems.every((item) => item.kcal !== null)) return createTypedDish(index, name, parsedItems);
    const body = { text: name, localDate: date, locale: getDeviceLocale() };
    const { items } = await readData(api.POST('/coach/draft-food', { body }));
    return createTypedDish(index, name, items);
  }

  const comparison = useAsyncAction(async () => {
    onResult(await Promise.all(dishNames.map(draftDish)));
    setDraftText(null);
  });

  return (
    <Screen
      header={<ScreenHeader isModal title="Type the dishes" onClose={onClose} />}
      footer={
        <Button
          label="See what fits"
          disabled={dishNames.length === 0 || hasTooManyDishes}
          isLoading={comparison.isPending}
          onPress={comparison.run}
        />
      }
    >
      <ScreenScroll>
        <TextField
          autoFocus
          multiline
          label="Dishes, one a line"
          placeholder={'Chicken tikka masala\nPad thai\nCaesar salad'}
          hint="Just the ones you’re choosing between."
          value={text}
          error={hasTooManyDishes ? `Compare up to ${MAX_TYPED_DISH_COUNT} dishes at a time.` : null}
          style={styles.field}
          onChangeText={setDraftText}
        />
        <ErrorNotice error={comparison.error} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 150 } });
