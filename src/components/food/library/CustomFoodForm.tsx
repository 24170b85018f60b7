import { type FoodItemInput, parseFoodItemInput } from '@core/nutrition/diary/foodItemInput';
import { convertFoodItemToFood } from '@core/nutrition/diary/memberFoods';
import type { Food } from '@core/nutrition/food';
import type { FoodItem } from '@core/records/schemas/food';
import { randomUUID } from 'expo-crypto';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { FieldError } from '@/components/ui/controls/TextField';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import { useSaveAndClose } from '@/hooks/food/useSaveAndClose';
import { getDeviceLocale } from '@/lib/locale';

import { LabelPhotoScreen } from '../capture/LabelPhotoScreen';
import { CustomFoodFields } from './CustomFoodFields';

interface CustomFoodFormProps extends PropsWithChildren {
  title: string;
  initialInput: FoodItemInput;
  /** The record to replace; null creates one. */
  foodItem: FoodItem | null;
  /** Stored with the food; the form has no field for them. */
  allergens: FoodItem['allergens'];
  onSaved: (food: Food) => void;
}

export function CustomFoodForm({
  title,
  initialInput,
  foodItem,
  allergens,
  onSaved,
  children,
}: CustomFoodFormProps): ReactElement {
  const { canUseCamera } = useCaptureMethods();
  const [id] = useState(() => foodItem?.id ?? randomUUID());
  const [editedInput, setEditedInput] = useState<FoodItemInput | null>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isScanningLabel, setIsScanningLabel] = useState(false);
  const { saveAndClose, discardSheet } = useSaveAndClose(editedInput !== null);
  const input = editedInput ?? initialInput;
  const { fields, errors } = parseFoodItemInput(input, getDeviceLocale());

  async function saveFood(): Promise<void> {
    setShowsErrors(true);
    if (!fields) return;
    const record = { ...fields, id, allergens };
    await saveAndClose({ entity: 'food-items', record }, undefined, () => onSaved(convertFoodItemToFood(record)));
  }

  function finishLabelScan(scannedInput: FoodItemInput): void {
    if (scannedInput !== input) setEditedInput(scannedInput);
    setIsScanningLabel(false);
  }

  const deleteButton = foodItem && (
    <IconButton
      icon={Trash}
      color="danger"
      label="Delete food"
      onPress={() =>
        saveAndClose({ entity: 'food-items', record: foodItem, isDeleted: true }, `${foodItem.name} deleted`)
      }
    />
  );
  const footer = (
    <>
      {showsErrors && !fields && <FieldError message="Check the marked fields to save." />}
      <Button label="Save food" onPress={saveFood} />
    </>
  );
  return (
    <>
      {isScanningLabel ? (
        <LabelPhotoScreen input={input} onFinish={finishLabelScan} />
      ) : (
        <Screen header={<ScreenHeader isModal title={title} trailing={deleteButton} />} footer={footer}>
          <ScreenScroll>
            {children}
            {canUseCamera && (
              <Button
                icon={Camera}
                label="Scan the nutrition label"
                variant="secondary"
                onPress={() => setIsScanningLabel(true)}
              />
            )}
            <CustomFoodFields
              input={input}
              errors={showsErrors ? errors : {}}
              onChange={(changes) => setEditedInput({ ...input, ...changes })}
            />
          </ScreenScroll>
        </Screen>
      )}
      {discardSheet}
    </>
  );
}
