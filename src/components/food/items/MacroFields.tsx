import type { ReactElement } from 'react';

import { NumberField } from '@/components/ui/controls/TextField';
import { Row } from '@/components/ui/layout/Flex';
import { MACROS } from '@/theme/macros';

type MacroKey = (typeof MACROS)[number]['key'];

interface MacroFieldsProps {
  values: Record<MacroKey, string>;
  errors: Partial<Record<MacroKey, string | null>>;
  onChange: (changes: Partial<Record<MacroKey, string>>) => void;
}

export function MacroFields({ values, errors, onChange }: MacroFieldsProps): ReactElement {
  return (
    <Row align="flex-start">
      {MACROS.map(({ key, label }) => (
        <NumberField
          key={key}
          fill
          label={label}
          suffix="g"
          value={values[key]}
          error={errors[key]}
          onChangeText={(text) => onChange({ [key]: text })}
        />
      ))}
    </Row>
  );
}
