import type { LocalDate } from '@core/dates/localDate';
import type { DraftItem } from '@core/records/schemas/food';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/controls/TextField';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useMealParser } from '@/hooks/food/useMealParser';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraft } from '@/hooks/useDraft';
import { useApi } from '@/hooks/useMember';
import { readData } from '@/lib/api/apiClient';
import { getDeviceLocale } from '@/lib/locale';
import { showToast } from '@/lib/toasts';

interface TypedMenuScreenProps {
  date: LocalDate;
  onResult: (dishes: DraftItem[]) => void;
  onClose: () => void;
}

/** Text entry in place of the camera. The server is asked only when the phone's food list lacks a dish. */
export function TypedMenuScreen({ date, onResult, onClose }: TypedMenuScreenProps): ReactElement {
  const api = useApi();
  const parseMeal = useMealParser();
  const [draftText, setDraftText] = useDraft<string>('menu-scan/text');
  const text = draftText ?? '';

  const comparison = useAsyncAction(async () => {
    const parsedItems = parseMeal(text).items;
    const body = { text, localDate: date, locale: getDeviceLocale() };
    const needsServer = parsedItems.some((item) => item.kcal === null);
    const items = needsServer ? (await readData(api.POST('/coach/draft-food', { body }))).items : parsedItems;
    if (items.length === 0) return showToast({ message: 'Type the name of at least one dish.' });
    setDraftText(null);
    onResult(items.map((item) => ({ ...item, isEstimate: true })));
  });

  return (
    <Screen
      header={<ScreenHeader isModal title="Type the dishes" onClose={onClose} />}
      footer={
        <Button
          label="See what fits"
          disabled={text.trim() === ''}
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
          style={styles.field}
          onChangeText={setDraftText}
        />
        <ErrorNotice error={comparison.error} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 150 } });
