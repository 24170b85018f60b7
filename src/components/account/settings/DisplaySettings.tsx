import { GLUCOSE_UNIT_NAMES, GLUCOSE_UNITS } from '@core/units/conversions';
import type { ReactElement } from 'react';

import { createOptions } from '@/components/ui/controls/option';
import { OptionList } from '@/components/ui/controls/OptionList';
import { Section } from '@/components/ui/layout/Section';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { STORAGE_FULL_MESSAGE } from '@/hooks/useSaveChanges';
import { showToast } from '@/lib/toasts';
import { type Appearance, useAppearance } from '@/theme/AppearanceProvider';

import { UnitFields } from '../profile/choiceFields';
import { SettingsPage } from './SettingsPage';

const GLUCOSE_OPTIONS = GLUCOSE_UNIT_NAMES.map((value) => ({ value, label: GLUCOSE_UNITS[value].symbol }));
const APPEARANCE_OPTIONS = createOptions<Appearance>(['system', 'light', 'dark'], {
  system: 'Match my phone',
  light: 'Light',
  dark: 'Dark',
});

export function DisplaySettings(): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [appearance, saveAppearance] = useAppearance();
  return (
    <SettingsPage title="Units and appearance">
      <UnitFields values={profile} onChange={updateProfile} />
      <Section title="Glucose">
        <OptionList
          label="Glucose"
          options={GLUCOSE_OPTIONS}
          value={profile.glucoseUnit}
          onChange={(glucoseUnit) => updateProfile({ glucoseUnit })}
        />
      </Section>
      <Section title="Appearance">
        <OptionList
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => saveAppearance(value).catch(() => showToast({ message: STORAGE_FULL_MESSAGE }))}
        />
      </Section>
    </SettingsPage>
  );
}
