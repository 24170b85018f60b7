import { SEXES } from '@core/profile/profileOptions';
import type { ReactElement } from 'react';

import { createOptions } from '@/components/ui/controls/option';
import { OptionList } from '@/components/ui/controls/OptionList';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { FieldError, TextField } from '@/components/ui/controls/TextField';
import { ListCard } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import type { IdentityAnswers } from '@/lib/account/profileAnswers';

import type { FieldGroupProps } from './fieldGroup';

const SEX_OPTIONS = createOptions(SEXES, { female: 'Female', male: 'Male', other: 'Other, or prefer not to say' });

interface IdentityFieldsProps extends FieldGroupProps<IdentityAnswers> {
  errors: { birthYear?: string | null; sex?: string | null };
}

export function IdentityFields({ values, errors, onChange }: IdentityFieldsProps): ReactElement {
  const { birthYearText, sex, isPregnantOrBreastfeeding } = values;
  return (
    <>
      <TextField
        label="Birth year"
        value={birthYearText}
        inputMode="numeric"
        maxLength={4}
        autoComplete="birthdate-year"
        error={errors.birthYear}
        onChangeText={(text) => onChange({ birthYearText: text })}
      />
      <Section title="Sex">
        <OptionList
          label="Sex"
          options={SEX_OPTIONS}
          value={sex}
          onChange={(value) =>
            onChange({ sex: value, isPregnantOrBreastfeeding: value !== 'male' && isPregnantOrBreastfeeding })
          }
        />
        <FieldError message={errors.sex} />
      </Section>
      {sex !== null && sex !== 'male' && (
        <ListCard>
          <SwitchRow
            title="Pregnant or breastfeeding"
            subtitle="Your plan then has no calorie deficit."
            value={isPregnantOrBreastfeeding}
            onChange={(value) => onChange({ isPregnantOrBreastfeeding: value })}
          />
        </ListCard>
      )}
    </>
  );
}
