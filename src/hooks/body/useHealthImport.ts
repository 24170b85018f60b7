import { addDays } from '@core/dates/localDate';
import { HEALTH_HISTORY_DAYS } from '@core/health/healthSamples';
import { listSupersededImports } from '@core/health/workoutOverlap';
import { createSessionChange, markDeleted } from '@core/training/workoutRecords';
import { useCallback, useEffect } from 'react';

import { refreshHealthData } from '@/lib/body/healthConnection';
import { showToast } from '@/lib/toasts';

import { useAdapters } from '../useAdapters';
import { useForegroundEffect } from '../useForegroundEffect';
import { useMember } from '../useMember';
import { useToday } from '../useNow';
import { useRecordsBetween } from '../useRecords';
import { STORAGE_FULL_MESSAGE, useSaveChanges } from '../useSaveChanges';

/** Imports from the health store each time the app opens, and removes an imported workout once the member logs the same one. */
export function useHealthImport(): void {
  const member = useMember();
  const { healthStore } = useAdapters();
  const saveChanges = useSaveChanges();
  const today = useToday();
  const sessions = useRecordsBetween('workout-sessions', addDays(today, -HEALTH_HISTORY_DAYS), today);

  useForegroundEffect(
    // A failed read is recorded in the connection, so only storing the connection can reject.
    useCallback(
      () => refreshHealthData(member, healthStore).catch(() => showToast({ message: STORAGE_FULL_MESSAGE })),
      [member, healthStore],
    ),
  );

  useEffect(() => {
    const changes = listSupersededImports(sessions).map((session) => markDeleted(createSessionChange(session)));
    if (changes.length > 0) void saveChanges(changes);
  }, [sessions, saveChanges]);
}
