import { createPastSession } from '@core/training/session/sessionLifecycle';
import { createSessionChange, type Session } from '@core/training/workoutRecords';
import { randomUUID } from 'expo-crypto';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { useCanUseGps } from '@/hooks/training/useCanUseGps';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { advanceToRoute, getSessionRoute } from '@/lib/training/trainingRoutes';

import { SessionDetailsSheet } from '../common/SessionDetailsSheet';

interface CardioStartSheetProps {
  /** Prefills a session that the member types in. */
  fields: Partial<Session> & { title: string };
  onStart: (usesGps: boolean) => unknown;
  onClose: () => void;
}

/** Offers the ways to record a run, ride or walk. GPS is hidden once location has been refused. */
export function CardioStartSheet({ fields, onStart, onClose }: CardioStartSheetProps): ReactElement {
  const canUseGps = useCanUseGps();
  const saveChanges = useSaveChanges();
  const [typedSession, setTypedSession] = useState<Session | null>(null);

  function startSession(usesGps: boolean): void {
    onClose();
    onStart(usesGps);
  }

  function openForm(): void {
    setTypedSession(createPastSession({ ...fields, id: randomUUID(), kind: 'cardio' }, new Date()));
  }

  async function saveSession(session: Session): Promise<void> {
    if (!(await saveChanges([createSessionChange(session)], `${session.title} saved`))) return;
    onClose();
    advanceToRoute(getSessionRoute(session.id));
  }

  return (
    <Sheet visible title={fields.title} onClose={onClose}>
      <ListCard>
        {canUseGps && (
          <ListRow
            icon={MapPin}
            iconColor="training"
            title="Outdoors"
            subtitle="GPS measures distance, pace and route"
            onPress={() => startSession(true)}
          />
        )}
        <ListRow
          icon={Timer}
          iconColor="body"
          title="Timer only"
          subtitle="On a machine, or without GPS"
          onPress={() => startSession(false)}
        />
        <ListRow icon={Keyboard} title="Already done" subtitle="Type the time and distance" onPress={openForm} />
      </ListCard>
      {!canUseGps && (
        <Text variant="caption" color="textTertiary">
          To record a route, allow location for Quotient in your phone’s settings.
        </Text>
      )}
      {typedSession && (
        <SessionDetailsSheet
          title="Log cardio"
          session={typedSession}
          onSave={saveSession}
          onClose={() => setTypedSession(null)}
        />
      )}
    </Sheet>
  );
}
