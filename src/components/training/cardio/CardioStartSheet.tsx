import { createPastSession } from '@core/training/session/sessionLifecycle';
import { createSessionChange, type Session } from '@core/training/workoutRecords';
import { randomUUID } from 'expo-crypto';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/overlays/ActionSheet';
import { useCanUseGps } from '@/hooks/training/useCanUseGps';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { advanceToRoute, getSessionRoute } from '@/lib/training/trainingRoutes';

import { SessionDetailsSheet } from '../common/SessionDetailsSheet';

interface CardioStartSheetProps {
  visible: boolean;
  /** Prefills a session that the member types in. */
  fields: Partial<Session> & { title: string };
  onStart: (usesGps: boolean) => unknown;
  onClose: () => void;
}

/** Offers the ways to record a run, ride or walk. GPS is hidden once location has been refused. */
export function CardioStartSheet({ visible, fields, onStart, onClose }: CardioStartSheetProps): ReactElement {
  const canUseGps = useCanUseGps();
  const saveChanges = useSaveChanges();
  const [typedSession, setTypedSession] = useState<Session | null>(null);

  function openForm(): void {
    setTypedSession(createPastSession({ ...fields, id: randomUUID(), kind: 'cardio' }, new Date()));
  }

  async function saveSession(session: Session): Promise<void> {
    if (!(await saveChanges([createSessionChange(session)], `${session.title} saved`))) return;
    setTypedSession(null);
    advanceToRoute(getSessionRoute(session.id));
  }

  const gpsAction: SheetAction = {
    icon: MapPin,
    color: 'training',
    title: 'Outdoors',
    subtitle: 'GPS measures distance, pace and route',
    onPress: () => onStart(true),
  };
  const timerHint = canUseGps
    ? 'On a machine, or without GPS'
    : 'For a route, allow location for Quotient in your phone’s settings';
  const actions: SheetAction[] = [
    ...(canUseGps ? [gpsAction] : []),
    { icon: Timer, color: 'body', title: 'Timer only', subtitle: timerHint, onPress: () => onStart(false) },
    { icon: Keyboard, title: 'Already done', subtitle: 'Type the time and distance', onPress: openForm },
  ];
  return (
    <>
      <ActionSheet visible={visible} title={fields.title} actions={actions} onClose={onClose} />
      {typedSession && (
        <SessionDetailsSheet
          title="Log cardio"
          session={typedSession}
          onSave={saveSession}
          onClose={() => setTypedSession(null)}
        />
      )}
    </>
  );
}
