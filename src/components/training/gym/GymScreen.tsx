import type { Exercise } from '@core/training/exerciseOptions';
import { isTimed } from '@core/training/exerciseTraits';
import { listPerformancesBefore } from '@core/training/history/exerciseHistory';
import type { ExerciseLog } from '@core/training/session/exerciseLogs';
import { prefillWarmUpSet, prefillWorkingSet } from '@core/training/session/nextSet';
import type { Session } from '@core/training/workoutRecords';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { type GymMode, useGymMode } from '@/hooks/training/useGymMode';
import { type SetForm, useSetForm } from '@/hooks/training/useSetForm';

import { AddExerciseButton } from '../common/AddExerciseButton';
import { EffortPicker } from '../sets/EffortPicker';
import { PlateDiagram } from '../sets/PlateDiagram';
import { SetFields } from '../sets/SetFields';
import { SetTable } from '../sets/SetTable';
import { CoachLine } from './CoachLine';
import { ExerciseHeading } from './ExerciseHeading';
import { GymFooter } from './GymFooter';
import { GymHeader } from './GymHeader';
import { SessionExerciseList } from './SessionExerciseList';
import { SetActions } from './SetActions';
import { SetStopwatch } from './SetStopwatch';

interface CurrentExercise {
  log: ExerciseLog;
  exercise: Exercise;
}

function SetEntryCard({ form, log, exercise }: CurrentExercise & { form: SetForm }): ReactElement {
  const durationField = form.fields.find(({ name }) => name === 'durationSeconds');
  const weightKg = form.fields.find(({ name }) => name === 'weightKg')?.value ?? 0;
  return (
    <Card gap={12}>
      <SetFields fields={form.fields} />
      {exercise.equipment === 'barbell' && <PlateDiagram weightKg={weightKg} />}
      {durationField && <SetStopwatch targetSeconds={log.item.durationSeconds ?? 0} onTick={durationField.setValue} />}
      {!form.values?.isWarmUp && <EffortPicker rpe={form.rpe} isTimed={isTimed(exercise)} onChange={form.setRpe} />}
    </Card>
  );
}

function ExerciseScreen({ gym, log, exercise }: CurrentExercise & { gym: GymMode }): ReactElement {
  const { session, sessionSets, logs, context } = gym;
  const setKey = `${exercise.id}/${log.sets.length}`;
  const [warmUpSetKey, setWarmUpSetKey] = useState<string | null>(null);
  const isWarmUp = warmUpSetKey === setKey;

  const prefillInput = { session, sessionSets, log, exercise, settings: context.loadSettings };
  const workingSet = prefillWorkingSet(prefillInput);
  const prefill = isWarmUp ? prefillWarmUpSet(prefillInput) : workingSet;
  const form = useSetForm(prefill, exercise, `${setKey}/${isWarmUp}`);
  const pendingSets = Array.from({ length: log.remainingCount + (isWarmUp ? 1 : 0) }, (_, index) =>
    index === 0 ? (form.values ?? prefill) : workingSet,
  );
  const [previousPerformance] = listPerformancesBefore(context.getHistory(exercise.id), session);

  return (
    <Screen header={<GymHeader gym={gym} />} footer={<GymFooter gym={gym} log={log} values={form.values} />}>
      <ScreenScroll key={exercise.id}>
        <ExerciseHeading
          exercise={exercise}
          item={log.item}
          overline={`Exercise ${logs.indexOf(log) + 1} of ${logs.length}`}
        />
        <SetTable
          exercise={exercise}
          loggedSets={log.sets}
          pendingSets={pendingSets}
          previousSets={previousPerformance?.sets ?? []}
        />
        {log.remainingCount > 0 && <SetEntryCard key={setKey} form={form} log={log} exercise={exercise} />}
        <CoachLine gym={gym} log={log} />
        <SetActions
          gym={gym}
          log={log}
          isWarmUp={isWarmUp}
          onToggleWarmUp={() => setWarmUpSetKey(isWarmUp ? null : setKey)}
        />
        <SessionExerciseList gym={gym} />
      </ScreenScroll>
    </Screen>
  );
}

/** Guides a strength session set by set. */
export function GymScreen({ session }: { session: Session }): ReactElement {
  const gym = useGymMode(session);
  const exercise = gym.currentLog && gym.context.findExercise(gym.currentLog.item.exerciseId);
  if (gym.currentLog && exercise) return <ExerciseScreen gym={gym} log={gym.currentLog} exercise={exercise} />;

  return (
    <Screen header={<GymHeader gym={gym} />}>
      <ScreenScroll>
        <EmptyState
          icon={Dumbbell}
          color="training"
          title="What’s first?"
          message="Pick an exercise. Your weights and reps carry on from last time."
        >
          <AddExerciseButton onAdd={(firstExercise) => gym.insertExercise(firstExercise, null)} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
