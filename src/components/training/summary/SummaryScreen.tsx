import { formatRelativeDate, formatTime } from '@core/dates/formatDate';
import { formatClock, formatVolume } from '@core/training/formatTraining';
import { countsForProgression } from '@core/training/progression/evaluatePerformance';
import { getSessionSeconds } from '@core/training/session/sessionLifecycle';
import { computeVolumeKg } from '@core/training/session/summarizeSession';
import { isWorkingSet, type LoggedSet, type Session } from '@core/training/workoutRecords';
import { formatNumber, MISSING_VALUE_TEXT } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Badge } from '@/components/ui/feedback/Badge';
import { Divider, HeroCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useSessionSets } from '@/hooks/training/useSession';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { closeScreen } from '@/lib/navigation';

import { getDistanceFigures } from '../cardio/getDistanceFigures';
import { RouteDetails } from '../cardio/RouteDetails';
import { FigureRow } from '../common/FigureRow';
import { EffortQuestion } from './EffortQuestion';
import { SessionOptions } from './SessionOptions';
import { StrengthResults } from './StrengthResults';

function SummaryCard({ session, sets }: { session: Session; sets: readonly LoggedSet[] }): ReactElement {
  const today = useToday();
  const { units } = useProfile();
  const seconds = getSessionSeconds(session);
  const figures =
    session.kind === 'cardio'
      ? getDistanceFigures(session, units)
      : { Volume: formatVolume(computeVolumeKg(sets), units), Sets: formatNumber(sets.filter(isWorkingSet).length) };
  return (
    <HeroCard>
      <Row>
        <Text variant="overline" color="textTertiary" fill>
          {formatRelativeDate(session.localDate, today)} · {formatTime(session.startedAt)}
        </Text>
        {session.isLighter && <Badge label="Lighter" color="body" />}
        {session.isDeload && <Badge label="Deload" color="body" />}
        {session.status === 'abandoned' && <Badge label="Not finished" color="warning" />}
      </Row>
      <Text variant="titleLarge" role="heading">
        {session.title}
      </Text>
      {session.note ? <Text color="textSecondary">{session.note}</Text> : null}
      <Divider />
      <FigureRow figures={{ Time: seconds === null ? MISSING_VALUE_TEXT : formatClock(seconds), ...figures }} />
    </HeroCard>
  );
}

export function SummaryScreen({
  session,
  isJustFinished,
}: {
  session: Session;
  isJustFinished: boolean;
}): ReactElement {
  const sets = useSessionSets(session);
  const title = isJustFinished ? 'Workout saved' : 'Workout';
  return (
    <Screen
      header={<ScreenHeader title={title} isModal trailing={<SessionOptions session={session} sets={sets} />} />}
      footer={isJustFinished && <Button label="Done" onPress={closeScreen} />}
    >
      <ScreenScroll>
        <SummaryCard session={session} sets={sets} />
        {isJustFinished && countsForProgression(session) && <EffortQuestion sets={sets} />}
        {session.kind === 'cardio' ? (
          <RouteDetails route={session} activity={session.cardioActivity} />
        ) : (
          <StrengthResults session={session} sets={sets} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
