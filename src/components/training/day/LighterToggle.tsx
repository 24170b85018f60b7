import { LOW_READINESS_SCORE } from '@core/recovery/readiness';
import { createLighterDay } from '@core/training/schedule/lighterVersion';
import type { ScheduledWorkout } from '@core/training/schedule/scheduledWorkouts';
import { createPlanDayChange } from '@core/training/workoutRecords';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { ListCard } from '@/components/ui/layout/Card';
import { useReadiness } from '@/hooks/body/useReadiness';
import { useTrainingContext } from '@/hooks/training/useTrainingContext';
import { useSaveChanges } from '@/hooks/useSaveChanges';

/** Appears on a day of low readiness, and stays for as long as it is switched on. */
export function LighterToggle({ workout: { day, isLighter } }: { workout: ScheduledWorkout }): ReactElement | null {
  const saveChanges = useSaveChanges();
  const context = useTrainingContext();
  const { score } = useReadiness(day.date);
  const isLow = score !== null && score < LOW_READINESS_SCORE;
  if (!isLow && !isLighter) return null;

  const effectText = day.cardio ? '15% less time.' : 'One set fewer, at 85% of the weight.';
  return (
    <ListCard>
      <SwitchRow
        title="Lighter version"
        subtitle={`${isLow ? `Your readiness is ${score} today. ` : ''}${effectText} It counts in full.`}
        value={isLighter}
        onChange={(isOn) => saveChanges([{ ...createPlanDayChange(createLighterDay(day, context)), isDeleted: !isOn }])}
      />
    </ListCard>
  );
}
