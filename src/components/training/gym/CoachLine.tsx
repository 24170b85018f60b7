import { formatSet, formatTarget } from '@core/training/formatTraining';
import { getCoachLine } from '@core/training/session/coachLine';
import type { ExerciseLog } from '@core/training/session/exerciseLogs';
import { isWorkingSet } from '@core/training/workoutRecords';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { GymMode } from '@/hooks/training/useGymMode';
import { attachUnits } from '@/lib/coach/attachUnits';
import { openCoach } from '@/lib/coach/openCoach';
import { TOUCH_TARGET } from '@/theme/tokens';

import { getExerciseName } from '../common/WorkoutExerciseRow';

/** The coach's remark on the latest set, with the way into a conversation about this workout. */
export function CoachLine({ gym: { session, logs, context }, log }: { gym: GymMode; log: ExerciseLog }): ReactElement {
  const { units } = context.loadSettings;
  const getName = ({ item }: ExerciseLog): string => getExerciseName(context.findExercise(item.exerciseId));

  function describeLog(exerciseLog: ExerciseLog): string {
    const doneSets = exerciseLog.sets.filter(isWorkingSet).map((set) => formatSet(set, units));
    const progressText = doneSets.length > 0 ? `done ${doneSets.join(', ')}` : 'no sets yet';
    return `${getName(exerciseLog)}: ${formatTarget(exerciseLog.item, units)}, ${progressText}`;
  }

  function askCoach(): void {
    openCoach({
      screen: 'workout',
      title: `${session.title} · ${getName(log)}`,
      details: [...new Set([log, ...logs])].map(describeLog).join('\n'),
      exerciseId: log.item.exerciseId,
    });
  }

  return (
    <Row gap={10} style={styles.line}>
      <Icon icon={MessageCircle} color="nutrition" />
      <Text variant="label" color="textSecondary" aria-live="polite" fill>
        {attachUnits(getCoachLine(session, logs, log, context))}
      </Text>
      <Touchable aria-label="Ask your coach" onPress={askCoach} style={styles.button}>
        <Text variant="button">Ask</Text>
        <Icon icon={ChevronRight} size={16} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: 4 },
  button: { flexDirection: 'row', alignItems: 'center', minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
});
