import { getLocalDate } from '@core/dates/localDate';
import type { RecordChange } from '@core/records/entities';
import type { ScheduledWorkout } from '@core/training/schedule/scheduledWorkouts';
import { createStartedSession, prepareWorkout } from '@core/training/session/sessionLifecycle';
import { createSessionChange, type Session } from '@core/training/workoutRecords';
import { randomUUID } from 'expo-crypto';

import { showToast } from '@/lib/toasts';
import { advanceToRoute, getSessionRoute, openSession } from '@/lib/training/trainingRoutes';

import { useAdapters } from '../useAdapters';
import { usePushPermission } from '../usePushPermission';
import { useSaveChanges } from '../useSaveChanges';
import { useCardioRecording } from './useCardioRecording';
import { useActiveSession } from './useSession';
import { useTrainingContext } from './useTrainingContext';

interface StartOptions {
  usesGps?: boolean;
  planChanges?: RecordChange[];
}

/** Both functions open the new session, and resolve with false when none was started. */
interface SessionStarter {
  startSession: (fields: Partial<Session>, options?: StartOptions) => Promise<boolean>;
  startWorkout: (workout: ScheduledWorkout, usesGps?: boolean) => Promise<boolean>;
}

export function useStartSession(): SessionStarter {
  const { locationTracker } = useAdapters();
  const { permission, requestPermission } = usePushPermission();
  const saveChanges = useSaveChanges();
  const context = useTrainingContext();
  const activeSession = useActiveSession();
  const [, setRecording] = useCardioRecording();

  async function startSession(
    fields: Partial<Session>,
    { usesGps, planChanges = [] }: StartOptions = {},
  ): Promise<boolean> {
    if (activeSession) {
      showToast({ message: 'Finish this workout before you start another.' });
      openSession(activeSession.id);
      return false;
    }
    if (permission === 'undetermined') await requestPermission();
    const gpsStatus = usesGps ? await locationTracker.startTracking() : 'off';
    const now = new Date();
    const session = createStartedSession({ ...fields, id: randomUUID() }, now);
    if (!(await saveChanges([...planChanges, createSessionChange(session)]))) {
      await locationTracker.discardTrack();
      return false;
    }
    if (session.kind === 'cardio')
      setRecording({ sessionId: session.id, gpsStatus, periods: [{ startMs: now.getTime(), endMs: null }] });
    advanceToRoute(getSessionRoute(session.id));
    return true;
  }

  return {
    startSession,
    startWorkout(workout, usesGps) {
      const { fields, planChanges } = prepareWorkout(workout, context, getLocalDate(new Date()));
      return startSession(fields, { usesGps, planChanges });
    },
  };
}
