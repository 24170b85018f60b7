import { normalizeBarcode } from '@core/nutrition/barcode';
import {
  ENERGY_UNITS,
  type FoodItemErrors,
  type FoodItemInput,
  LABEL_BASES,
} from '@core/nutrition/diary/foodItemInput';
import { parseBarcodeDigits } from '@core/nutrition/diary/memberFoods';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { createOptions } from '@/components/ui/controls/option';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { SelectChip } from '@/components/ui/controls/SelectChip';
import { NumberField, TextField, type TextFieldProps } from '@/components/ui/controls/TextField';
import { Notice } from '@/components/ui/feedback/Notice';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

import { MacroFields } from '../items/MacroFields';

const BASIS_OPTIONS = createOptions(LABEL_BASES, { serving: 'Per serving', '100g': 'Per 100 g' });
const ENERGY_UNIT_OPTIONS = createOptions(ENERGY_UNITS, { kcal: 'kcal', kJ: 'kJ' });

interface CustomFoodFieldsProps {
  input: FoodItemInput;
  errors: FoodItemErrors;
  onChange: (changes: Partial<FoodItemInput>) => void;
}

export function CustomFoodFields({ input, errors, onChange }: CustomFoodFieldsProps): ReactElement {
  const hasUnusualBarcode = parseBarcodeDigits(input.barcode) !== null && normalizeBarcode(input.barcode) === null;

  function bindField(field: keyof FoodItemInput): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'> {
    return { value: input[field], error: errors[field], onChangeText: (text) => onChange({ [field]: text }) };
  }

  return (
    <Column gap={14}>
      <TextField label="Name" {...bindField('name')} />
      <TextField label="Brand" placeholder="Optional" {...bindField('brand')} />
      <TextField
        label="Barcode"
        placeholder="Optional"
        inputMode="numeric"
        hint={hasUnusualBarcode ? 'This isn’t a standard barcode, so check it for a typo.' : null}
        {...bindField('barcode')}
      />
      <Row align="flex-start">
        <NumberField fill label="Serving weight" suffix="g" {...bindField('servingGrams')} />
        <TextField
          fill
          label="Serving name"
          placeholder="bar, cup…"
          autoCapitalize="none"
          maxLength={40}
          {...bindField('servingLabel')}
        />
      </Row>
      <Text variant="titleSmall" role="heading">
        Nutrition facts
      </Text>
      <SegmentedControl options={BASIS_OPTIONS} value={input.basis} onChange={(basis) => onChange({ basis })} />
      <NumberField
        label="Calories"
        trailing={
          <SelectChip
            label="Energy unit"
            options={ENERGY_UNIT_OPTIONS}
            value={input.energyUnit}
            onChange={(energyUnit) => onChange({ energyUnit })}
          />
        }
        {...bindField('energy')}
      />
      <MacroFields values={input} errors={errors} onChange={onChange} />
      {errors.basis ? <Notice role="alert" icon={CircleAlert} color="danger" message={errors.basis} /> : null}
    </Column>
  );
}
