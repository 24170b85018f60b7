import { MUSCLE_LABELS } from '@core/training/exerciseOptions';
import { listWorkedMuscles } from '@core/training/session/summarizeSession';
import type { LoggedSet } from '@core/training/workoutRecords';
import { formatCount } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { MuscleFigure } from '@/components/body/MuscleFigure';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useExerciseLookup } from '@/hooks/training/library/useExerciseLookup';
import { useTheme } from '@/theme/themeContext';
import { applyOpacity } from '@/theme/tokens';

export function WorkedMuscles({ sets }: { sets: readonly LoggedSet[] }): ReactElement | null {
  const { colors } = useTheme();
  const muscles = listWorkedMuscles(sets, useExerciseLookup());
  if (muscles.length === 0) return null;

  const primaryMuscles = muscles.filter(({ setCount }) => setCount > 0);
  const fills = muscles.map(({ muscle, setCount }) => [muscle, applyOpacity(colors.training, setCount > 0 ? 1 : 0.4)]);
  return (
    <Section title="Muscles worked">
      <Card>
        <Row gap={12}>
          <Column fill>
            <MuscleFigure fills={Object.fromEntries(fills)} label="Map of the muscles worked" height={170} />
          </Column>
          <Column fill gap={6}>
            {primaryMuscles.map(({ muscle, setCount }) => (
              <Row key={muscle} gap={2} justify="space-between" wrap accessible>
                <Text variant="label">{MUSCLE_LABELS[muscle]}</Text>
                <Text variant="caption" color="textTertiary">
                  {formatCount(setCount, 'set')}
                </Text>
              </Row>
            ))}
          </Column>
        </Row>
      </Card>
    </Section>
  );
}
