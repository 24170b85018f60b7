import type { FoodItemInput } from '@core/nutrition/diary/foodItemInput';
import { formatInputNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { PhotoCaptureScreen } from '@/components/capture/PhotoCaptureScreen';
import { useBackButton } from '@/hooks/useBackButton';
import { useApi } from '@/hooks/useMember';
import { readData } from '@/lib/api/apiClient';
import type { ApiSchemas } from '@/lib/api/apiTypes';

const ERROR_MESSAGES = {
  label_not_found: 'No nutrition label was readable there. Flatten the pack and try again, or type it.',
};

/** Replaces every figure, because they must share one basis. A name or brand that the member typed stays. */
function applyLabel(input: FoodItemInput, label: ApiSchemas['NutritionLabel']): FoodItemInput {
  return {
    name: input.name || (label.name ?? ''),
    brand: input.brand || (label.brand ?? ''),
    barcode: input.barcode,
    servingLabel: label.servingLabel ?? input.servingLabel,
    servingGrams: formatInputNumber(label.servingGrams) || input.servingGrams,
    basis: label.basis,
    energy: formatInputNumber(label.energy),
    energyUnit: label.energyUnit,
    proteinG: formatInputNumber(label.proteinG),
    carbG: formatInputNumber(label.carbG),
    fatG: formatInputNumber(label.fatG),
  };
}

interface LabelPhotoScreenProps {
  input: FoodItemInput;
  /** Receives `input` with the label's values, or unchanged when the member leaves without a photo. */
  onFinish: (input: FoodItemInput) => void;
}

export function LabelPhotoScreen({ input, onFinish }: LabelPhotoScreenProps): ReactElement {
  const api = useApi();
  const cancelScan = (): void => onFinish(input);
  useBackButton(cancelScan);
  return (
    <PhotoCaptureScreen
      title="Scan the label"
      hint="Fill the frame with the nutrition facts"
      draftName="food/label"
      progressLabel="Reading the label…"
      errorMessages={ERROR_MESSAGES}
      sendRequest={(mediaIds) => readData(api.POST('/coach/nutrition-label', { body: { mediaIds } }))}
      onResult={(label) => onFinish(applyLabel(input, label))}
      onTypeInstead={cancelScan}
      onClose={cancelScan}
    />
  );
}
