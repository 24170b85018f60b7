import { getActiveSeconds, isPaused, togglePause } from '@core/training/cardio/activePeriods';
import { isAccurate, listTrackPoints, type LocationFix, summarizeTrack } from '@core/training/cardio/gpsTrack';
import { formatClock } from '@core/training/formatTraining';
import { createSessionDeletion, finishSession } from '@core/training/session/sessionLifecycle';
import { createSessionChange, type Session } from '@core/training/workoutRecords';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Badge } from '@/components/ui/feedback/Badge';
import { Notice } from '@/components/ui/feedback/Notice';
import { Divider, HeroCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { ConfirmSheet } from '@/components/ui/overlays/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useCardioRecording, useLocationFixes, useSessionRecording } from '@/hooks/training/useCardioRecording';
import { useCurrentSecond } from '@/hooks/training/useCurrentSecond';
import { useProfile } from '@/hooks/useProfile';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { playSuccessHaptic } from '@/lib/haptics';
import { closeScreen } from '@/lib/navigation';

import { FigureRow } from '../common/FigureRow';
import { SessionDetailsSheet } from '../common/SessionDetailsSheet';
import { SessionHeader } from '../common/SessionHeader';
import { getDistanceFigures } from './getDistanceFigures';
import { IntervalPrompt } from './IntervalPrompt';
import { RouteDetails } from './RouteDetails';

const RECENT_FIX_COUNT = 5;
const NO_GPS_MESSAGES = {
  off: 'You can type the distance when you finish.',
  refused: 'Location is off for Quotient, so you can type the distance when you finish.',
  unavailable: 'Precise location isn’t available, so you can type the distance when you finish.',
};

function SignalBadge({ fixes }: { fixes: readonly LocationFix[] }): ReactElement {
  if (fixes.slice(-RECENT_FIX_COUNT).some(isAccurate)) return <Badge label="GPS on" color="success" />;
  return <Badge label={fixes.length === 0 ? 'Finding GPS…' : 'Weak GPS'} color="warning" />;
}

function DiscardButton({ session }: { session: Session }): ReactElement {
  const saveChanges = useSaveChanges();
  const [isConfirming, setIsConfirming] = useState(false);

  async function discardSession(): Promise<void> {
    if (await saveChanges(createSessionDeletion(session, []))) closeScreen();
  }

  return (
    <>
      <Button label="Discard" variant="plain" isCompact onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title="Discard this workout?"
        message="Its time and route won’t be saved."
        confirmLabel="Discard workout"
        cancelLabel="Keep going"
        isDestructive
        onConfirm={discardSession}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Times a run, ride or walk, and measures it when GPS is on. */
export function CardioScreen({ session }: { session: Session }): ReactElement {
  const { units } = useProfile();
  const saveChanges = useSaveChanges();
  const recording = useSessionRecording(session);
  const [, setRecording] = useCardioRecording();
  const [finishedSession, setFinishedSession] = useState<Session | null>(null);
  const { periods, gpsStatus } = recording;
  const activity = session.cardioActivity ?? 'run';
  const fixes = useLocationFixes(gpsStatus === 'started');
  const route = useMemo(
    () => summarizeTrack(listTrackPoints(fixes, periods, activity), units),
    [fixes, periods, activity, units],
  );
  const durationSeconds = Math.round(getActiveSeconds(periods, useCurrentSecond()));
  const measuredSession = { ...session, ...route, durationSeconds };

  function toggleTimer(now: Date): void {
    setRecording({ ...recording, periods: togglePause(periods, now.getTime()) });
  }

  function reviewSession(): void {
    const now = new Date();
    if (!isPaused(periods)) toggleTimer(now);
    setFinishedSession(finishSession(measuredSession, [], now));
  }

  async function saveSession(editedSession: Session): Promise<void> {
    if (await saveChanges([createSessionChange(editedSession)])) playSuccessHaptic();
  }

  const header = (
    <SessionHeader title={session.title}>
      <DiscardButton session={session} />
    </SessionHeader>
  );
  const footer = (
    <Row>
      <Button
        {...(isPaused(periods) ? { label: 'Resume', icon: Play } : { label: 'Pause', icon: Pause })}
        variant="secondary"
        fill
        onPress={() => toggleTimer(new Date())}
      />
      <Button label="Finish" fill onPress={reviewSession} />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenScroll>
        <HeroCard>
          <Row>
            <Text variant="overline" color="textTertiary" fill>
              {isPaused(periods) ? 'Paused' : 'Time'}
            </Text>
            {gpsStatus === 'started' && <SignalBadge fixes={fixes} />}
          </Row>
          <Text variant="numberHero" role="timer" color={isPaused(periods) ? 'textTertiary' : 'text'}>
            {formatClock(durationSeconds)}
          </Text>
          {gpsStatus === 'started' && (
            <>
              <Divider />
              <FigureRow figures={getDistanceFigures(measuredSession, units)} />
            </>
          )}
        </HeroCard>
        <IntervalPrompt target={session.cardioTarget} recording={recording} activeSeconds={durationSeconds} />
        {gpsStatus !== 'started' && <Notice icon={MapPinOff} color="body" message={NO_GPS_MESSAGES[gpsStatus]} />}
        <RouteDetails route={route} activity={activity} />
      </ScreenScroll>
      {finishedSession && (
        <SessionDetailsSheet
          title="Nice work"
          session={finishedSession}
          onSave={saveSession}
          onClose={() => setFinishedSession(null)}
        />
      )}
    </Screen>
  );
}
