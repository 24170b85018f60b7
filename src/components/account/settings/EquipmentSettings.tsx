import { sortItems, toggleItem } from '@core/collections/lists';
import { getBarbell } from '@core/training/progression/plates';
import { convertToStored, type UnitSystem, WEIGHT_UNITS } from '@core/units/conversions';
import { formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/controls/Chip';
import type { Option } from '@/components/ui/controls/option';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { showToast } from '@/lib/toasts';

import { EquipmentFields } from '../profile/choiceFields';
import { SettingsPage } from './SettingsPage';

const BAR_WEIGHTS: Record<UnitSystem, number[]> = { metric: [20, 15, 10, 7.5], imperial: [45, 35, 25, 15] };
const PLATE_WEIGHTS: Record<UnitSystem, number[]> = {
  metric: [25, 20, 15, 10, 5, 2.5, 1.25, 0.5],
  imperial: [55, 45, 35, 25, 10, 5, 2.5, 1.25],
};

export function EquipmentSettings(): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const unit = WEIGHT_UNITS[profile.units];
  const { barWeight, plateWeights } = getBarbell(profile);

  function createWeightOptions(weights: number[]): Option<number>[] {
    return sortItems(new Set(weights), Number, 'descending').map((value) => ({
      value,
      label: `${formatNumber(value, 2)} ${unit.symbol}`,
    }));
  }

  function togglePlate(weight: number): void {
    const nextWeights = toggleItem(plateWeights, weight);
    if (nextWeights.length === 0) showToast({ message: 'Keep at least one plate size.' });
    else void updateProfile({ plateWeightsKg: nextWeights.map((nextWeight) => convertToStored(nextWeight, unit)) });
  }

  return (
    <SettingsPage title="Equipment and plates">
      <EquipmentFields values={profile} onChange={updateProfile} />
      <Text variant="caption" color="textTertiary">
        Your next plan is built for this. To change the current one, swap exercises or set a new goal.
      </Text>
      <Section title="Barbell">
        <ChipGroup
          options={createWeightOptions([...BAR_WEIGHTS[profile.units], barWeight])}
          selectedValues={[barWeight]}
          onPress={(weight) => updateProfile({ barWeightKg: convertToStored(weight, unit) })}
        />
      </Section>
      <Section title="Plates you have">
        <ChipGroup
          options={createWeightOptions([...PLATE_WEIGHTS[profile.units], ...plateWeights])}
          selectedValues={plateWeights}
          onPress={togglePlate}
        />
      </Section>
    </SettingsPage>
  );
}
