import type { Metric } from '@core/records/schemas/metric';
import { getMetricUnit, METRIC_LABELS, MOOD_LABELS } from '@core/recovery/metricDisplay';
import type { MetricKind } from '@core/recovery/metricKinds';
import type { MetricType } from '@core/recovery/metricOptions';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import FaceAngry from 'lucide-react-native/icons/face-angry';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Milk from 'lucide-react-native/icons/milk';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Option } from '@/components/ui/controls/option';
import { SelectChip } from '@/components/ui/controls/SelectChip';
import { FieldError, NumberField, type TextFieldProps } from '@/components/ui/controls/TextField';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { MetricForm } from '@/hooks/body/useMetricForm';
import { useProfile } from '@/hooks/useProfile';
import type { MetricTexts } from '@/lib/body/metricForm';
import { WATER_SERVING_SIZES } from '@/lib/body/waterServings';
import { playSelectionHaptic } from '@/lib/haptics';
import { TEXT_STYLES } from '@/theme/tokens';

import { ChoiceTile } from './ChoiceTile';

const MOOD_ICONS = {
  Awful: FaceAngry,
  Low: FaceSlightlyFrowning,
  Okay: FaceNeutral,
  Good: FaceSlightlySmiling,
  Great: FaceGrinning,
};

const WATER_SERVINGS = [
  { serving: 'glass', label: 'Glass', icon: GlassWater },
  { serving: 'bottle', label: 'Bottle', icon: Milk },
  { serving: 'flask', label: 'Flask', icon: CupSoda },
] as const;

const HRV_METHODS: Option<Metric['hrvMethod']>[] = [
  { value: 'rmssd', label: 'RMSSD', description: 'Oura, Garmin, Fitbit and most others' },
  { value: 'sdnn', label: 'SDNN', description: 'Apple Watch' },
  { value: null, label: 'Not sure', description: 'Compared only with your other readings marked this way' },
];

interface FieldsProps {
  form: MetricForm;
}

function changeText({ values, changeValues }: MetricForm, field: keyof MetricTexts, text: string): void {
  changeValues({ texts: { ...values.texts, [field]: text } });
}

function ValueField({
  form,
  type,
  ...fieldProps
}: FieldsProps & { type: MetricType } & Partial<TextFieldProps>): ReactElement {
  return (
    <NumberField
      label={METRIC_LABELS[type]}
      variant="inset"
      suffix={getMetricUnit(type, useProfile()).symbol}
      value={form.values.texts[type] ?? ''}
      error={form.errors[type]}
      onChangeText={(text) => changeText(form, type, text)}
      onSubmitEditing={() => form.submitValues()}
      style={styles.number}
      {...fieldProps}
    />
  );
}

function SleepFields({ form }: FieldsProps): ReactElement {
  return (
    <>
      <Row gap={10}>
        <NumberField
          fill
          autoFocus
          label="Hours"
          variant="inset"
          suffix="h"
          value={form.values.texts.sleepHours ?? ''}
          onChangeText={(text) => changeText(form, 'sleepHours', text)}
          style={styles.number}
        />
        <ValueField fill form={form} type="sleep_min" label="Minutes" error={null} />
      </Row>
      <FieldError message={form.errors.sleep_min} />
    </>
  );
}

function MoodFields({ form }: FieldsProps): ReactElement {
  function selectMood(text: string): void {
    playSelectionHaptic();
    changeText(form, 'mood', text);
  }

  return (
    <>
      <Text variant="titleSmall">How do you feel?</Text>
      <Row gap={6} role="radiogroup" aria-label="Mood">
        {MOOD_LABELS.map((label, index) => (
          <ChoiceTile
            key={label}
            icon={MOOD_ICONS[label]}
            label={label}
            isSelected={form.values.texts.mood === String(index + 1)}
            onPress={() => selectMood(String(index + 1))}
          />
        ))}
      </Row>
      <FieldError message={form.errors.mood} />
    </>
  );
}

function WaterFields({ form }: FieldsProps): ReactElement {
  const profile = useProfile();
  const { symbol } = getMetricUnit('water_ml', profile);
  return (
    <>
      <Text variant="titleSmall">Tap what you drank</Text>
      <Row gap={6}>
        {WATER_SERVINGS.map(({ serving, label, icon }) => {
          const amountText = String(WATER_SERVING_SIZES[profile.units][serving]);
          return (
            <ChoiceTile
              key={serving}
              icon={icon}
              label={label}
              caption={`${amountText} ${symbol}`}
              onPress={() => form.submitValues({ texts: { water_ml: amountText } })}
            />
          );
        })}
      </Row>
      <ValueField form={form} type="water_ml" label="Or type an amount" />
    </>
  );
}

function HrvFields({ form }: FieldsProps): ReactElement {
  return (
    <>
      <ValueField autoFocus form={form} type="hrv" />
      <Row>
        <Text color="textSecondary" fill>
          Measured as
        </Text>
        <SelectChip
          label="Measured as"
          options={HRV_METHODS}
          value={form.values.hrvMethod}
          onChange={(hrvMethod) => form.changeValues({ hrvMethod })}
        />
      </Row>
    </>
  );
}

/** The value inputs of `kind`, for the inside of a card. */
export function MetricFields({ kind, form }: FieldsProps & { kind: MetricKind }): ReactElement {
  switch (kind) {
    case 'sleep':
      return <SleepFields form={form} />;
    case 'mood':
      return <MoodFields form={form} />;
    case 'water':
      return <WaterFields form={form} />;
    case 'hrv':
      return <HrvFields form={form} />;
    case 'blood_pressure':
      return (
        <>
          <ValueField autoFocus form={form} type="bp_sys" hint="The top number" />
          <ValueField form={form} type="bp_dia" hint="The bottom number" />
        </>
      );
    case 'cycle':
      return <ValueField form={form} type="cycle_day" inputMode="numeric" />;
    default:
      return <ValueField autoFocus form={form} type={kind} />;
  }
}

const styles = StyleSheet.create({
  number: { minHeight: 60, fontFamily: TEXT_STYLES.number.fontFamily, fontSize: TEXT_STYLES.number.fontSize },
});
