import { formatRelativeDate } from '@core/dates/formatDate';
import { formatDistance, formatPace, formatVolume } from '@core/training/formatTraining';
import { getSessionSeconds } from '@core/training/session/sessionLifecycle';
import { computeVolumeKg } from '@core/training/session/summarizeSession';
import { isWorkingSet, type LoggedSet, type Session } from '@core/training/workoutRecords';
import type { UnitSystem } from '@core/units/conversions';
import { formatCount, formatMinutes } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/feedback/Badge';
import { Column } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Text } from '@/components/ui/Text';
import { useSessionSets } from '@/hooks/training/useSession';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { openSession } from '@/lib/training/trainingRoutes';

import { getWorkoutIcon } from '../common/workoutIcons';

/** Returns up to two figures, the main one first. */
function listResults(session: Session, sets: readonly LoggedSet[], units: UnitSystem): string[] {
  if (session.distanceMeters)
    return [formatDistance(session.distanceMeters, units), formatPace(session, session.cardioActivity, units)];
  const volumeKg = computeVolumeKg(sets);
  const setCount = sets.filter(isWorkingSet).length;
  return [
    ...(volumeKg > 0 ? [formatVolume(volumeKg, units)] : []),
    ...(setCount > 0 ? [formatCount(setCount, 'set')] : []),
  ];
}

export function SessionRow({ session }: { session: Session }): ReactElement {
  const today = useToday();
  const [mainResult, secondResult] = listResults(session, useSessionSets(session), useProfile().units);
  const seconds = getSessionSeconds(session);
  const dateText = formatRelativeDate(session.localDate, today);
  return (
    <ListRow
      icon={getWorkoutIcon(session.kind, session.cardioActivity)}
      iconColor={session.kind === 'cardio' ? 'body' : 'training'}
      title={session.title}
      subtitle={seconds ? `${dateText} · ${formatMinutes(Math.max(1, seconds / 60))}` : dateText}
      onPress={() => openSession(session.id)}
      trailing={
        <Column align="flex-end">
          <Text variant="numberSmall">{mainResult}</Text>
          <Text variant="caption" color="textTertiary">
            {secondResult}
          </Text>
        </Column>
      }
    >
      {session.status === 'abandoned' && <Badge label="Not finished" color="warning" />}
    </ListRow>
  );
}
