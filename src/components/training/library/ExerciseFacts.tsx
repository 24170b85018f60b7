import type { ReactElement } from 'react';

import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/tokens';
import { EQUIPMENT_LABELS, type Exercise, MEASURE_LABELS, MUSCLE_LABELS } from '@core/training/exerciseOptions';

function Fact({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactElement {
  return (
    <Column accessible gap={1}>
      <Text variant="overline" color="textTertiary">
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {value}
      </Text>
    </Column>
  );
}

export function ExerciseFacts({ exercise }: { exercise: Exercise }): ReactElement {
  const { primaryMuscle, secondaryMuscles, equipment, measure } = exercise;
  return (
    <Card>
      <Row>
        <Column fill gap={10}>
          <Fact label="Primary" value={MUSCLE_LABELS[primaryMuscle]} color="training" />
          {secondaryMuscles.length > 0 && (
            <Fact label="Also works" value={secondaryMuscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', ')} />
          )}
          <Fact label="Equipment" value={EQUIPMENT_LABELS[equipment]} />
          <Fact label="You log" value={MEASURE_LABELS[measure]} />
        </Column>
      </Row>
    </Card>
  );
}
