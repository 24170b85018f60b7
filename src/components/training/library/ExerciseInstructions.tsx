import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import type { BuiltInExercise } from '@core/training/catalog/catalogTypes';

export function ExerciseInstructions({ exercise }: { exercise: BuiltInExercise }): ReactElement {
  return (
    <>
      <Section title="How to do it">
        <Card gap={12}>
          {exercise.steps.map((step, index) => (
            <Row key={step} accessible gap={10} align="flex-start">
              <Text variant="numberSmall" color="training" align="center" style={styles.stepNumber}>
                {index + 1}
              </Text>
              <Text fill>{step}</Text>
            </Row>
          ))}
        </Card>
      </Section>
      <Section title="Form cues">
        <Card>
          {exercise.cues.map((cue) => (
            <Row key={cue} gap={10} align="flex-start">
              <Icon icon={Check} color="success" />
              <Text fill>{cue}</Text>
            </Row>
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ stepNumber: { minWidth: 20 } });
