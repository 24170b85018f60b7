import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { TextField } from '@/components/ui/controls/TextField';
import { Row } from '@/components/ui/layout/Flex';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';

interface StepFieldsProps {
  steps: readonly string[];
  onChange: (steps: string[]) => void;
}

export function StepFields({ steps, onChange }: StepFieldsProps): ReactElement {
  return (
    <Section title="Steps">
      {steps.map((step, stepIndex) => (
        <Row key={stepIndex}>
          <Text variant="numberSmall" color="nutrition" aria-hidden>
            {stepIndex + 1}
          </Text>
          <TextField
            fill
            isLabelHidden
            multiline
            autoFocus={step === ''}
            label={`Step ${stepIndex + 1}`}
            value={step}
            trailing={
              <IconButton
                icon={X}
                variant="plain"
                color="textTertiary"
                label={`Remove step ${stepIndex + 1}`}
                onPress={() => onChange(steps.filter((_, index) => index !== stepIndex))}
              />
            }
            onChangeText={(text) => onChange(steps.map((current, index) => (index === stepIndex ? text : current)))}
          />
        </Row>
      ))}
      <Button icon={Plus} label="Add a step" variant="secondary" onPress={() => onChange([...steps, ''])} />
    </Section>
  );
}
