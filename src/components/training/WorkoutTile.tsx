import { formatDate } from '@core/dates/formatDate';
import { addDays } from '@core/dates/localDate';
import { describeProgress } from '@core/training/schedule/describeWorkout';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useActiveGoal } from '@/hooks/plan/useGoal';
import { useTodaysWorkout, useWorkouts } from '@/hooks/training/useWorkouts';
import { useToday } from '@/hooks/useNow';
import { useRecordsBetween } from '@/hooks/useRecords';
import { openSession } from '@/lib/training/trainingRoutes';
import { useTheme } from '@/theme/themeContext';
import { type ColorName, RADII } from '@/theme/tokens';

/** On a narrower window, the title needs the whole tile. */
const MIN_WINDOW_WIDTH_FOR_ICON = 350;

interface TileContent {
  title: string;
  caption: string;
  icon: LucideIcon;
  color: ColorName;
  activeSessionId?: string;
}

function useTileContent(): TileContent {
  const today = useToday();
  const goal = useActiveGoal();
  const workout = useTodaysWorkout();
  const finishedSession = useRecordsBetween('workout-sessions', today, today).find(({ status }) => status === 'done');
  const nextDay = useWorkouts(addDays(today, 1), addDays(today, 6)).find(({ day }) => !day.isSkipped)?.day;
  if (workout) {
    return {
      title: workout.day.title,
      caption: describeProgress(workout),
      ...(workout.isComplete ? { icon: Check, color: 'success' } : { icon: Play, color: 'text' }),
      activeSessionId: workout.sessions.find((session) => session.status === 'in_progress')?.id,
    };
  }
  if (goal && today > goal.endDate)
    return { title: 'Plan complete', caption: 'See how it went', icon: Flag, color: 'training' };
  if (finishedSession)
    return { title: finishedSession.title, caption: 'Extra workout done', icon: Check, color: 'success' };
  const caption = nextDay ? `${formatDate(nextDay.date, 'EEE')}: ${nextDay.title}` : 'Nothing planned';
  return { title: 'Rest day', caption, icon: Moon, color: 'body' };
}

export function WorkoutTile(): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { title, caption, icon, color, activeSessionId } = useTileContent();

  function openWorkout(): void {
    if (activeSessionId) openSession(activeSessionId);
    else router.navigate('/training?segment=today');
  }

  return (
    <Card fill gap={2} testID="workout-tile" onPress={openWorkout}>
      <Text variant="overline" color="textTertiary">
        Workout
      </Text>
      <Row gap={4} style={styles.titleRow}>
        <Text variant="titleSmall" numberOfLines={2} fill>
          {title}
        </Text>
        {width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICON && (
          <View style={[styles.icon, { backgroundColor: colors[color] }]}>
            <Icon icon={icon} color="textInverse" size={17} />
          </View>
        )}
      </Row>
      <Text variant="caption" color="textTertiary" numberOfLines={2}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: 36 },
  icon: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
