import { type ExerciseLog, getNextSetNumber } from '@core/training/session/exerciseLogs';
import type { SetValues } from '@core/training/workoutRecords';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import type { GymMode } from '@/hooks/training/useGymMode';

import { FinishButton } from './FinishButton';
import { RestTimerBar } from './RestTimerBar';

/** The button stays in place for the next set, so a double tap would log two. */
const DOUBLE_TAP_WINDOW_MS = 400;

interface GymFooterProps {
  gym: GymMode;
  log: ExerciseLog;
  /** Null while the form is invalid. */
  values: SetValues | null;
}

function MainButton({ gym, log, values }: GymFooterProps): ReactElement {
  const [isLocked, setIsLocked] = useState(false);

  async function logSet(): Promise<void> {
    if (!values) return;
    Keyboard.dismiss();
    setIsLocked(true);
    await gym.logSet(log, values);
    setTimeout(() => setIsLocked(false), DOUBLE_TAP_WINDOW_MS);
  }

  if (gym.remainingCount === 0) return <FinishButton gym={gym} label="Finish workout" disabled={isLocked} />;
  if (log.remainingCount === 0) return <Button label="Next exercise" onPress={() => gym.selectExercise(null)} />;
  const label = values?.isWarmUp ? 'Log warm-up' : `Log set ${getNextSetNumber(log.sets)}`;
  return <Button label={label} disabled={isLocked || !values} onPress={logSet} />;
}

export function GymFooter(props: GymFooterProps): ReactElement {
  return (
    <>
      <RestTimerBar />
      <MainButton {...props} />
    </>
  );
}
