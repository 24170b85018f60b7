import type { PropsWithChildren, ReactElement } from 'react';

import { FieldError } from '@/components/ui/controls/TextField';
import { Badge } from '@/components/ui/feedback/Badge';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { IntakeForm } from '@/hooks/intakes/useIntakeForm';
import type { IntakeFieldName } from '@/lib/intakes/intakeForm';

interface FormFieldProps extends PropsWithChildren {
  form: IntakeForm;
  name: IntakeFieldName;
  label: string;
  /** For a control that cannot show its own error. */
  error?: string | null;
}

/** Labels a control, and marks it when the photo or the recording did not state its value. */
export function FormField({ form, name, label, error, children }: FormFieldProps): ReactElement {
  return (
    <Column gap={6} testID={`intake-field-${name}`}>
      <Row justify="space-between">
        <Text variant="overline" color="textTertiary">
          {label}
        </Text>
        {form.missingFields.includes(name) && <Badge label="Not found" color="warning" />}
      </Row>
      {children}
      <FieldError message={error} />
    </Column>
  );
}
