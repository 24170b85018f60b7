import { formatTarget } from '@core/training/formatTraining';
import type { ExerciseLog } from '@core/training/session/exerciseLogs';
import { isWorkingSet } from '@core/training/workoutRecords';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/feedback/Badge';
import { ListCard } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import type { GymMode } from '@/hooks/training/useGymMode';

import { AddExerciseButton } from '../common/AddExerciseButton';
import { WorkoutExerciseRow } from '../common/WorkoutExerciseRow';

function ExerciseStatus({ log, isCurrent }: { log: ExerciseLog; isCurrent: boolean }): ReactElement {
  const doneCount = log.sets.filter(isWorkingSet).length;
  if (log.remainingCount === 0)
    return doneCount > 0 ? <Badge label="Done" color="success" /> : <Badge label="Skipped" />;
  return isCurrent ? <Badge label="Now" color="training" /> : <Badge label={`${log.remainingCount} left`} />;
}

export function SessionExerciseList({ gym }: { gym: GymMode }): ReactElement {
  return (
    <Section title="This workout">
      <ListCard>
        {gym.logs.map((log) => (
          <WorkoutExerciseRow
            key={log.item.exerciseId}
            exerciseId={log.item.exerciseId}
            subtitle={formatTarget(log.item, gym.context.loadSettings.units)}
            trailing={<ExerciseStatus log={log} isCurrent={log === gym.currentLog} />}
            onPress={() => gym.selectExercise(log.item.exerciseId)}
          />
        ))}
      </ListCard>
      <AddExerciseButton onAdd={(exercise) => gym.insertExercise(exercise, null)} />
    </Section>
  );
}
