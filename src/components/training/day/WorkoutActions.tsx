import type { WorkoutProgress, WorkoutStatus } from '@core/training/schedule/workoutProgress';
import { hasTimedOut } from '@core/training/session/sessionLifecycle';
import { createSessionChange, type Session } from '@core/training/workoutRecords';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { useActiveSession } from '@/hooks/training/useSession';
import { useStartSession } from '@/hooks/training/useStartSession';
import { useCurrentMinute, useToday } from '@/hooks/useNow';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { openSession } from '@/lib/training/trainingRoutes';

import { CardioStartSheet } from '../cardio/CardioStartSheet';
import { BackdateButton } from './BackdateButton';

function StartButton({ workout }: { workout: WorkoutProgress }): ReactElement {
  const { day, plannedAmount } = workout;
  const today = useToday();
  const isHistoryLoaded = useIsHistoryLoaded();
  const { startWorkout } = useStartSession();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = day.date === today ? `Start ${day.cardio?.activity ?? 'workout'}` : 'Do it today';
  if (!day.cardio)
    return <Button label={label} icon={Play} disabled={!isHistoryLoaded} onPress={() => startWorkout(workout)} />;

  const typedFields = {
    title: day.title,
    cardioActivity: day.cardio.activity,
    durationSeconds: plannedAmount,
    ...(day.date <= today && { planDayId: day.id, localDate: day.date }),
  };
  return (
    <>
      <Button label={label} icon={Play} onPress={() => setIsChoosing(true)} />
      <CardioStartSheet
        visible={isChoosing}
        fields={typedFields}
        onStart={(usesGps) => startWorkout(workout, usesGps)}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

/** The main buttons of a planned workout: start, backdate, resume, continue or review it. */
export function WorkoutActions({ workout, status }: { workout: WorkoutProgress; status: WorkoutStatus }): ReactElement {
  const now = useCurrentMinute();
  const activeSession = useActiveSession();
  const saveChanges = useSaveChanges();
  const [session] = workout.sessions;
  if (!session) {
    return (
      <>
        <StartButton workout={workout} />
        {status === 'missed' && !workout.day.cardio && <BackdateButton day={workout.day} />}
      </>
    );
  }
  if (activeSession && workout.sessions.includes(activeSession)) {
    return <Button label="Resume workout" icon={Play} onPress={() => openSession(activeSession.id)} />;
  }

  async function reopenSession(endedSession: Session): Promise<void> {
    const reopenedSession: Session = { ...endedSession, status: 'in_progress', endedAt: null };
    if (await saveChanges([createSessionChange(reopenedSession)])) openSession(reopenedSession.id);
  }

  const canReopen = !activeSession && session.items.length > 0 && !hasTimedOut(session, now);
  const continueButton = canReopen ? (
    <Button label="Continue workout" icon={Play} onPress={() => reopenSession(session)} />
  ) : (
    <StartButton workout={workout} />
  );
  return (
    <>
      {status !== 'done' && continueButton}
      <Button label="See summary" variant="secondary" onPress={() => openSession(session.id)} />
    </>
  );
}
