import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MuscleFigure } from '@/components/body/MuscleFigure';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/themeContext';
import { applyOpacity, type ColorName } from '@/theme/tokens';
import { EQUIPMENT_LABELS, type Exercise, MEASURE_LABELS, MUSCLE_LABELS } from '@core/training/exerciseOptions';

const FIGURE_HEIGHT = 200;
const SECONDARY_MUSCLE_OPACITY = 0.45;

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
  const { colors } = useTheme();
  const secondaryFill = applyOpacity(colors.training, SECONDARY_MUSCLE_OPACITY);
  const fills = Object.fromEntries([
    ...secondaryMuscles.map((muscle) => [muscle, secondaryFill]),
    [primaryMuscle, colors.training],
  ]);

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
        <Column style={styles.figure}>
          <MuscleFigure fills={fills} label="Body map of the muscles worked" height={FIGURE_HEIGHT} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { width: '56%' } });
