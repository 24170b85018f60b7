import type { ActivePeriod } from '@core/training/cardio/activePeriods';
import type { LocationFix } from '@core/training/cardio/gpsTrack';
import type { Session } from '@core/training/workoutRecords';
import { useEffect, useMemo, useState } from 'react';

import type { TrackingResult } from '@/lib/adapters/locationTracker';

import { useAdapters } from '../useAdapters';
import { useDraft } from '../useDraft';

/** The state of a cardio session that stays on the phone until the session ends. */
export interface CardioRecording {
  sessionId: string;
  gpsStatus: TrackingResult | 'off';
  periods: ActivePeriod[];
}

export function useCardioRecording(): [CardioRecording | null, (recording: CardioRecording | null) => void] {
  return useDraft<CardioRecording>('cardio-recording');
}

/** A session without a recording on this phone has run since its start, without GPS. */
export function useSessionRecording({ id, startedAt }: Session): CardioRecording {
  const [recording] = useCardioRecording();
  return useMemo(() => {
    if (recording?.sessionId === id) return recording;
    return { sessionId: id, gpsStatus: 'off', periods: [{ startMs: Date.parse(startedAt), endMs: null }] };
  }, [recording, id, startedAt]);
}

/** Returns the recorded fixes as they arrive. A fix can appear twice; `listTrackPoints` drops the repeat. */
export function useLocationFixes(isTracking: boolean): LocationFix[] {
  const { locationTracker } = useAdapters();
  const [fixes, setFixes] = useState<LocationFix[]>([]);

  useEffect(() => {
    if (!isTracking) return;
    const addFixes = (newFixes: LocationFix[]): void => setFixes((knownFixes) => [...knownFixes, ...newFixes]);
    // The system stops tracking when it ends the app's process.
    void locationTracker.startTracking();
    void locationTracker.readFixes().then(addFixes);
    return locationTracker.subscribeToFixes(addFixes);
  }, [isTracking, locationTracker]);

  return fixes;
}
