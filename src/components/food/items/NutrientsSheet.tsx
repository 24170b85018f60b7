import { QUICK_ADD_NAME } from '@core/nutrition/diary/draftItems';
import { ENTRY_KCAL_RANGE, ENTRY_MACRO_RANGE } from '@core/nutrition/foodOptions';
import type { DraftItem } from '@core/records/schemas/food';
import { formatInputNumber } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { NumberField, TextField } from '@/components/ui/controls/TextField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { createPlainUnit, readNumberInput } from '@/lib/numberInput';

import { MacroFields } from './MacroFields';

function readOptionalMacro(text: string): { value: number | null; error: string | null } {
  return text.trim() === ''
    ? { value: null, error: null }
    : readNumberInput(text, ENTRY_MACRO_RANGE, createPlainUnit('g'));
}

interface NutrientsSheetProps {
  item: DraftItem;
  onSubmit: (item: DraftItem) => void;
  onClose: () => void;
}

/** Edits the name, calories and optional macros of an item that is not a food of the table. Mount it to open it. */
export function NutrientsSheet({ item, onSubmit, onClose }: NutrientsSheetProps): ReactElement {
  const [showsErrors, setShowsErrors] = useState(false);
  const [input, setInput] = useState({
    name: item.name === QUICK_ADD_NAME ? '' : item.name,
    kcal: formatInputNumber(item.kcal, 0),
    proteinG: formatInputNumber(item.proteinG, 1),
    carbG: formatInputNumber(item.carbG, 1),
    fatG: formatInputNumber(item.fatG, 1),
  });
  const kcal = readNumberInput(input.kcal, ENTRY_KCAL_RANGE, createPlainUnit('kcal'));
  const protein = readOptionalMacro(input.proteinG);
  const carbs = readOptionalMacro(input.carbG);
  const fat = readOptionalMacro(input.fatG);
  const errors = { kcal: kcal.error, proteinG: protein.error, carbG: carbs.error, fatG: fat.error };
  const changeInput = (changes: Partial<typeof input>): void => setInput({ ...input, ...changes });

  function submitNutrients(): void {
    setShowsErrors(true);
    if (Object.values(errors).some(Boolean)) return;
    const name = input.name.trim() || QUICK_ADD_NAME;
    onSubmit({ ...item, name, kcal: kcal.value, proteinG: protein.value, carbG: carbs.value, fatG: fat.value });
  }

  return (
    <Sheet
      visible
      title="Calories and macros"
      onClose={onClose}
      footer={<Button label="Done" onPress={submitNutrients} />}
    >
      <TextField
        label="Name"
        placeholder={QUICK_ADD_NAME}
        value={input.name}
        onChangeText={(name) => changeInput({ name })}
      />
      <NumberField
        autoFocus
        label="Calories"
        suffix="kcal"
        value={input.kcal}
        error={showsErrors ? errors.kcal : null}
        onChangeText={(text) => changeInput({ kcal: text })}
      />
      <MacroFields values={input} errors={showsErrors ? errors : {}} onChange={changeInput} />
      <Text variant="caption" color="textTertiary">
        Leave a macro empty if you don’t know it.
      </Text>
    </Sheet>
  );
}
