import type { Session } from '@core/training/workoutRecords';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';

import { CardioScreen } from './cardio/CardioScreen';
import { GymScreen } from './gym/GymScreen';
import { SummaryScreen } from './summary/SummaryScreen';

function ActiveSessionScreen({ session }: { session: Session }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return session.kind === 'cardio' ? <CardioScreen session={session} /> : <GymScreen session={session} />;
}

/** Shows a session while it runs, and its summary afterwards. */
export function SessionScreen({ session }: { session: Session }): ReactElement {
  const isInProgress = session.status === 'in_progress';
  const [wasInProgress] = useState(isInProgress);
  return isInProgress ? (
    <ActiveSessionScreen session={session} />
  ) : (
    <SummaryScreen session={session} isJustFinished={wasInProgress} />
  );
}
