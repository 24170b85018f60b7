import { createSessionDeletion, finishSession } from '@core/training/session/sessionLifecycle';
import { createSessionChange } from '@core/training/workoutRecords';
import { formatCount } from '@core/units/formatNumber';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import type { GymMode } from '@/hooks/training/useGymMode';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { playSuccessHaptic } from '@/lib/haptics';
import { closeScreen } from '@/lib/navigation';

interface FinishButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  gym: GymMode;
}

/** Finishes a complete workout at once, and asks first when sets remain or none was logged. */
export function FinishButton({
  gym: { session, sessionSets, remainingCount },
  ...buttonProps
}: FinishButtonProps): ReactElement {
  const saveChanges = useSaveChanges();
  const [isAsking, setIsAsking] = useState(false);
  const hasLoggedSets = sessionSets.some((set) => set.done);

  async function finishWorkout(): Promise<void> {
    if (await saveChanges([createSessionChange(finishSession(session, sessionSets, new Date()))])) playSuccessHaptic();
  }

  async function discardWorkout(): Promise<void> {
    setIsAsking(false);
    closeScreen();
    await saveChanges(createSessionDeletion(session, sessionSets), 'Workout discarded');
  }

  const footer = (
    <>
      {hasLoggedSets && <Button label="Finish and save" onPress={finishWorkout} />}
      <Button
        label="Keep training"
        variant={hasLoggedSets ? 'secondary' : 'primary'}
        onPress={() => setIsAsking(false)}
      />
      <Button label="Discard workout" variant="danger" onPress={discardWorkout} />
    </>
  );
  return (
    <>
      <Button
        {...buttonProps}
        onPress={hasLoggedSets && remainingCount === 0 ? finishWorkout : () => setIsAsking(true)}
      />
      <Sheet
        visible={isAsking}
        title={hasLoggedSets ? 'Finish early?' : 'Nothing logged yet'}
        footer={footer}
        onClose={() => setIsAsking(false)}
      >
        <Text color="textSecondary">
          {hasLoggedSets
            ? `You have ${formatCount(remainingCount, 'set')} left. Everything you’ve logged so far counts.`
            : 'Log a set to save this workout, or discard it.'}
        </Text>
      </Sheet>
    </>
  );
}
