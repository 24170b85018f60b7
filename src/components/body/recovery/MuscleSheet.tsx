import { groupItems, sortItems } from '@core/collections/lists';
import { formatRelativeDate, formatTime } from '@core/dates/formatDate';
import { getLocalDate } from '@core/dates/localDate';
import type { MuscleRecovery, MuscleSet } from '@core/recovery/muscleRecovery';
import { MUSCLE_LABELS } from '@core/training/exerciseOptions';
import { formatSet } from '@core/training/formatTraining';
import { formatCount, formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/feedback/Badge';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Card, ListCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';

import { BAND_APPEARANCE, describeFreshDay } from './recoveryAppearance';

interface MuscleSheetProps {
  recovery: MuscleRecovery;
  now: Date;
  onClose: () => void;
}

/** `sets` are those of one exercise in one session. */
function ExerciseSetsRow({ sets, now }: { sets: readonly MuscleSet[]; now: Date }): ReactElement | null {
  const { units } = useProfile();
  const [firstSet] = sets;
  if (!firstSet) return null;
  const { exercise, setLog, share } = firstSet;
  const setTexts = sortItems(sets, (set) => set.setLog.setIndex).map((set) => formatSet(set.setLog, units));
  return (
    <ListRow
      title={exercise.name}
      subtitle={`${formatRelativeDate(setLog.localDate, getLocalDate(now))} · ${share < 1 ? 'helping muscle, counts half' : 'main muscle'}`}
      value={formatCount(sets.length, 'set')}
    >
      <Text variant="caption" color="textTertiary">
        {setTexts.join(', ')}
      </Text>
    </ListRow>
  );
}

export function MuscleSheet({ recovery, now, onClose }: MuscleSheetProps): ReactElement {
  const { muscle, percent, band, freshAt, sets } = recovery;
  const { label, color } = BAND_APPEARANCE[band];
  const setsByExercise = groupItems(
    sortItems(sets, (set) => set.remainingMs, 'descending'),
    ({ setLog }) => `${setLog.sessionId} ${setLog.exerciseId}`,
  );
  return (
    <Sheet visible title={MUSCLE_LABELS[muscle]} onClose={onClose}>
      <Card gap={8}>
        <Row justify="space-between">
          <Text variant="numberLarge">{formatNumber(percent)}%</Text>
          <Badge label={label} color={color} />
        </Row>
        <ProgressBar fraction={percent / 100} color={color} />
        <Text color="textSecondary">
          {freshAt
            ? `${describeFreshDay(freshAt, now)}: back to 70% at about ${formatTime(freshAt)}.`
            : 'Ready to train.'}
        </Text>
      </Card>
      <Section title="Sets in the last 72 hours">
        <ListCard>
          {sets.length === 0 && (
            <ListRow title="None" subtitle="Each working set takes 8% and fades over three days." />
          )}
          {[...setsByExercise].map(([key, exerciseSets]) => (
            <ExerciseSetsRow key={key} sets={exerciseSets} now={now} />
          ))}
        </ListCard>
      </Section>
    </Sheet>
  );
}
