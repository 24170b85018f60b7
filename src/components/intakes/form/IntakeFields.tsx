import type { LocalDate } from '@core/dates/localDate';
import { INTAKE_KIND_LABELS, INTAKE_KINDS } from '@core/doses/intakeOptions';
import type { ReactElement, ReactNode } from 'react';

import { createOptions } from '@/components/ui/controls/option';
import { NumberField, TextField } from '@/components/ui/controls/TextField';
import { Card } from '@/components/ui/layout/Card';
import type { IntakeForm } from '@/hooks/intakes/useIntakeForm';
import { getFormKind } from '@/lib/intakes/intakeForm';

import { ChipGrid } from './ChipGrid';
import { FormField } from './FormField';
import { ScheduleFields } from './ScheduleFields';

const KIND_OPTIONS = createOptions(INTAKE_KINDS, INTAKE_KIND_LABELS);

interface IntakeFieldsProps {
  form: IntakeForm;
  /** Shown below the name. */
  nameNotice: ReactNode;
  nextDoseDate?: LocalDate;
}

export function IntakeFields({ form, nameNotice, nextDoseDate }: IntakeFieldsProps): ReactElement {
  const { values, errors, changeValues } = form;
  return (
    <>
      <Card gap={14}>
        <FormField form={form} name="name" label="Name">
          <TextField
            isLabelHidden
            label="Name"
            variant="inset"
            placeholder="What do you take?"
            autoCorrect={false}
            error={errors.name}
            value={values.name}
            onChangeText={(name) => changeValues({ name })}
          />
        </FormField>
        {nameNotice}
        <FormField form={form} name="doseText" label="Dose">
          <TextField
            isLabelHidden
            label="Dose"
            variant="inset"
            placeholder="As written on your label"
            autoCapitalize="none"
            autoCorrect={false}
            value={values.doseText}
            onChangeText={(doseText) => changeValues({ doseText })}
          />
        </FormField>
        <FormField form={form} name="kind" label="Type">
          <ChipGrid options={KIND_OPTIONS} value={getFormKind(values)} onChange={(kind) => changeValues({ kind })} />
        </FormField>
      </Card>
      <ScheduleFields form={form} nextDoseDate={nextDoseDate} />
      <Card gap={14}>
        <FormField form={form} name="stockText" label="Doses left">
          <NumberField
            isLabelHidden
            label="Doses left"
            variant="inset"
            inputMode="numeric"
            placeholder="Optional"
            suffix="doses"
            hint="Quotient counts down and tells you when it’s running low."
            error={errors.stockText}
            value={values.stockText}
            onChangeText={(stockText) => changeValues({ stockText })}
          />
        </FormField>
        <TextField
          multiline
          label="Note"
          variant="inset"
          placeholder="Optional"
          value={values.note}
          onChangeText={(note) => changeValues({ note })}
        />
      </Card>
    </>
  );
}
