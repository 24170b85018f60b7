import { formatRecordValue, formatSet } from '@core/training/formatTraining';
import { RECORD_LABELS } from '@core/training/history/personalRecords';
import { getNextSetNumber } from '@core/training/session/exerciseLogs';
import type { ExerciseSummary } from '@core/training/session/summarizeSession';
import type { LoggedSet } from '@core/training/workoutRecords';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Badge } from '@/components/ui/feedback/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useExerciseLookup } from '@/hooks/training/library/useExerciseLookup';
import { useProfile } from '@/hooks/useProfile';
import { TOUCH_TARGET } from '@/theme/tokens';

import { getExerciseName, WorkoutExerciseRow } from '../common/WorkoutExerciseRow';

interface ExerciseResultCardProps {
  summary: ExerciseSummary;
  onEditSet: (set: LoggedSet) => void;
  onAddSet: () => void;
}

export function ExerciseResultCard({ summary, onEditSet, onAddSet }: ExerciseResultCardProps): ReactElement {
  const { exerciseId, sets, newRecords, nextSet } = summary;
  const { units } = useProfile();
  const name = getExerciseName(useExerciseLookup()(exerciseId));
  return (
    <ListCard>
      <WorkoutExerciseRow
        exerciseId={exerciseId}
        titleVariant="titleSmall"
        control={<IconButton icon={Plus} label={`Add a set of ${name}`} onPress={onAddSet} />}
      >
        {nextSet && <Badge label={`Next time: ${formatSet(nextSet, units)}`} color="training" />}
      </WorkoutExerciseRow>
      {sets.map((set, index) => (
        <Touchable key={set.id} accessibilityHint="Edits this set" onPress={() => onEditSet(set)} style={styles.row}>
          <Text variant="numberSmall" color="textTertiary" style={styles.setNumber}>
            {set.isWarmUp ? 'W' : getNextSetNumber(sets.slice(0, index))}
          </Text>
          <Text variant="numberSmall" color={set.done ? 'text' : 'textTertiary'} fill>
            {set.done ? formatSet(set, units) : 'Skipped'}
          </Text>
          {set.rpe !== null && (
            <Text variant="caption" color="textTertiary">
              RPE {set.rpe}
            </Text>
          )}
          <Icon icon={Pencil} color="textTertiary" size={15} />
        </Touchable>
      ))}
      {newRecords.map((record) => (
        <Row key={record.kind} accessible style={styles.row}>
          <Icon icon={Trophy} color="intake" />
          <Text variant="label" color="intake" fill>
            {RECORD_LABELS[record.kind]}
          </Text>
          <Text variant="numberSmall">{formatRecordValue(record, units)}</Text>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET },
  setNumber: { minWidth: 20 },
});
