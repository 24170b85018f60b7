import { type DraftIngredient, matchIngredientLine } from '@core/meals/recipes/ingredients';
import { cleanIngredientLines, splitLines } from '@core/meals/recipes/recipeText';
import { formatCount } from '@core/units/formatNumber';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/controls/TextField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useFoodIndex } from '@/hooks/food/useFoodIndex';
import { useDraft } from '@/hooks/useDraft';
import { getDeviceLocale } from '@/lib/locale';

interface PasteIngredientsSheetProps {
  onSubmit: (ingredients: DraftIngredient[]) => void;
  onClose: () => void;
}

/** Matches pasted lines on the phone, so it works offline. Mount it to open it. */
export function PasteIngredientsSheet({ onSubmit, onClose }: PasteIngredientsSheetProps): ReactElement {
  const { index, isLoading } = useFoodIndex();
  const [text, setText] = useDraft<string>('recipes/pasted-ingredients');
  const lines = cleanIngredientLines(splitLines(text ?? ''));

  function submitLines(): void {
    onSubmit(lines.map((line) => matchIngredientLine(index, line, getDeviceLocale())));
    setText(null);
    onClose();
  }

  const label = lines.length === 0 ? 'Add ingredients' : `Add ${formatCount(lines.length, 'ingredient')}`;
  return (
    <Sheet
      visible
      title="Paste ingredients"
      footer={<Button label={label} disabled={lines.length === 0} isLoading={isLoading} onPress={submitLines} />}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        label="Ingredients, one a line"
        placeholder={'2½ tbsp olive oil\n1 (14 oz) can tomatoes\n2–3 cloves garlic'}
        autoCapitalize="none"
        value={text ?? ''}
        style={styles.field}
        onChangeText={setText}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 150 } });
