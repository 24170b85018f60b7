import type { ReactElement } from 'react';

import { FieldError, NumberField } from '@/components/ui/controls/TextField';
import { Row } from '@/components/ui/layout/Flex';
import { Section } from '@/components/ui/layout/Section';
import type { HeightAnswers } from '@/lib/account/profileAnswers';

import type { FieldGroupProps } from './fieldGroup';

export function HeightFields({
  values,
  error,
  onChange,
}: FieldGroupProps<HeightAnswers> & { error?: string | null }): ReactElement {
  return (
    <Section title="Height">
      {values.units === 'metric' ? (
        <NumberField
          label="Height"
          isLabelHidden
          suffix="cm"
          value={values.centimetersText}
          error={error}
          onChangeText={(centimetersText) => onChange({ centimetersText })}
        />
      ) : (
        <>
          <Row>
            <NumberField
              fill
              label="Feet"
              isLabelHidden
              suffix="ft"
              value={values.feetText}
              onChangeText={(feetText) => onChange({ feetText })}
            />
            <NumberField
              fill
              label="Inches"
              isLabelHidden
              suffix="in"
              value={values.inchesText}
              onChangeText={(inchesText) => onChange({ inchesText })}
            />
          </Row>
          <FieldError message={error} />
        </>
      )}
    </Section>
  );
}
