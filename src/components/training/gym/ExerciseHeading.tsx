import type { SessionItem } from '@core/records/schemas/workout';
import type { Exercise } from '@core/training/exerciseOptions';
import { formatTarget } from '@core/training/formatTraining';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Badge } from '@/components/ui/feedback/Badge';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';

import { ExerciseDemo } from '../demo/ExerciseDemo';
import { openExercise } from '../library/openExercise';

const DEMO_SIZE = 100;
const MAX_LARGE_TITLE_LENGTH = 11;

interface ExerciseHeadingProps {
  exercise: Exercise;
  item: SessionItem;
  overline: string;
}

export function ExerciseHeading({ exercise, item, overline }: ExerciseHeadingProps): ReactElement {
  const { units } = useProfile();
  return (
    <Card style={styles.card}>
      <Row gap={12}>
        <Touchable aria-label={`How to do ${exercise.name}`} onPress={() => openExercise(exercise)}>
          <ExerciseDemo exercise={exercise} size={DEMO_SIZE} />
        </Touchable>
        <Column fill gap={2} style={styles.details}>
          <Text variant="overline" color="textTertiary">
            {overline}
          </Text>
          <Text
            variant={exercise.name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'titleLarge'}
            role="heading"
            numberOfLines={3}
          >
            {exercise.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTarget(item, units)}
          </Text>
          {item.reason ? <Badge label={item.reason} color="training" /> : null}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 6 }, details: { paddingVertical: 4 } });
