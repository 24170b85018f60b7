import { toggleItem } from '@core/collections/lists';
import {
  type ActivityLevel,
  ALLERGENS,
  DIETS,
  type EquipmentSet,
  type ExperienceLevel,
} from '@core/profile/profileOptions';
import type { Profile } from '@core/records/schemas/profile';
import { capitalizeText } from '@core/text/normalizeText';
import { UNIT_SYSTEMS } from '@core/units/conversions';
import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/controls/Chip';
import { createOptions, type Option } from '@/components/ui/controls/option';
import { OptionList } from '@/components/ui/controls/OptionList';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';

import type { FieldGroupProps } from './fieldGroup';

type ChoiceProps<Field extends keyof Profile> = FieldGroupProps<Pick<Profile, Field>>;

const UNIT_OPTIONS = createOptions(UNIT_SYSTEMS, { metric: 'kg · cm', imperial: 'lb · ft' });
const DIET_OPTIONS = createOptions(DIETS, {
  omnivore: 'I eat everything',
  pescatarian: 'Pescatarian',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
});
const ALLERGEN_OPTIONS = ALLERGENS.map((value) => ({ value, label: capitalizeText(value.replace('_', ' ')) }));
const ACTIVITY_OPTIONS: Option<ActivityLevel>[] = [
  { value: 'sedentary', label: 'Mostly sitting', description: 'A desk day and little exercise' },
  { value: 'light', label: 'Lightly active', description: 'Some walking, or exercise 1–3 days a week' },
  { value: 'moderate', label: 'Active', description: 'Often on your feet, or exercise 3–5 days' },
  { value: 'high', label: 'Very active', description: 'Physical work, or hard exercise most days' },
];
const EXPERIENCE_OPTIONS: Option<ExperienceLevel>[] = [
  { value: 'beginner', label: 'New to it', description: 'Or back after a long break' },
  { value: 'intermediate', label: 'Some experience', description: 'Six months or more of regular training' },
  { value: 'advanced', label: 'Experienced', description: 'Several years of regular training' },
];
const EQUIPMENT_OPTIONS: Option<EquipmentSet>[] = [
  { value: 'gym', label: 'A full gym' },
  { value: 'dumbbells', label: 'Dumbbells only' },
  { value: 'bodyweight', label: 'No equipment' },
];

export function UnitFields({ values, onChange }: ChoiceProps<'units'>): ReactElement {
  return (
    <Section title="Units">
      <SegmentedControl options={UNIT_OPTIONS} value={values.units} onChange={(units) => onChange({ units })} />
    </Section>
  );
}

export function ActivityFields({ values, onChange }: ChoiceProps<'activityLevel'>): ReactElement {
  return (
    <Section title="Activity">
      <OptionList
        label="Activity"
        options={ACTIVITY_OPTIONS}
        value={values.activityLevel}
        onChange={(activityLevel) => onChange({ activityLevel })}
      />
    </Section>
  );
}

export function ExperienceFields({ values, onChange }: ChoiceProps<'experience'>): ReactElement {
  return (
    <Section title="Training experience">
      <OptionList
        label="Training experience"
        options={EXPERIENCE_OPTIONS}
        value={values.experience}
        onChange={(experience) => onChange({ experience })}
      />
    </Section>
  );
}

export function EquipmentFields({ values, onChange }: ChoiceProps<'equipment'>): ReactElement {
  return (
    <Section title="Equipment">
      <OptionList
        label="Equipment"
        options={EQUIPMENT_OPTIONS}
        value={values.equipment}
        onChange={(equipment) => onChange({ equipment })}
      />
    </Section>
  );
}

export function DietFields({ values, onChange }: ChoiceProps<'diet' | 'allergies'>): ReactElement {
  return (
    <>
      <Section title="Diet">
        <OptionList label="Diet" options={DIET_OPTIONS} value={values.diet} onChange={(diet) => onChange({ diet })} />
      </Section>
      <Section title="Allergies">
        <ChipGroup
          options={ALLERGEN_OPTIONS}
          selectedValues={values.allergies}
          onPress={(allergen) => onChange({ allergies: toggleItem(values.allergies, allergen) })}
        />
        <Text variant="caption" color="textTertiary">
          Quotient flags what it recognizes. Always check the label or ask staff.
        </Text>
      </Section>
    </>
  );
}
