import type { UnitlessExample, UnitlessQuantity } from '@core/imports/importUnits';
import { type DisplayUnit, DISTANCE_UNITS, UNIT_SYSTEMS, type UnitSystem, WEIGHT_UNITS } from '@core/units/conversions';
import { formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { OptionList } from '@/components/ui/controls/OptionList';
import { Section } from '@/components/ui/layout/Section';

interface Question {
  title: string;
  units: Record<UnitSystem, DisplayUnit>;
  labels: Record<UnitSystem, string>;
}

const QUESTIONS: Record<UnitlessQuantity, Question> = {
  weight: {
    title: 'Weights in this file are in',
    units: WEIGHT_UNITS,
    labels: { metric: 'Kilograms', imperial: 'Pounds' },
  },
  distance: {
    title: 'Distances in this file are in',
    units: DISTANCE_UNITS,
    labels: { metric: 'Kilometers', imperial: 'Miles' },
  },
};

interface UnitQuestionProps {
  example: UnitlessExample;
  value: UnitSystem | null;
  onChange: (unitSystem: UnitSystem) => void;
}

export function UnitQuestion({ example, value, onChange }: UnitQuestionProps): ReactElement {
  const { title, units, labels } = QUESTIONS[example.quantity];
  const options = UNIT_SYSTEMS.map((unitSystem) => ({
    value: unitSystem,
    label: labels[unitSystem],
    description: `${example.exerciseName ?? 'One weigh-in'}: ${formatNumber(example.value, 2)} ${units[unitSystem].symbol}`,
  }));
  return (
    <Section title={title}>
      <OptionList label={title} options={options} value={value} onChange={onChange} />
    </Section>
  );
}
