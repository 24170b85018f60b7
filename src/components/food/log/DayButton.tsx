import { formatDate } from '@core/dates/formatDate';
import type { LocalDate } from '@core/dates/localDate';
import { formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Text } from '@/components/ui/Text';
import { useTargets } from '@/hooks/plan/useGoal';
import { useToday } from '@/hooks/useNow';
import { createThemedStyles, useTheme } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

const RING_SIZE = 34;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 15, fill: 'none', strokeWidth: 2.5 };
const RING_LENGTH = 2 * Math.PI * RING.r;

interface DayButtonProps {
  date: LocalDate;
  /** Null when the day is empty. */
  kcal: number | null;
  /** Read by screen readers for an empty day. */
  emptyLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A day of the week selector. Its ring shows calories against the target, and without a goal is full or empty. */
export function DayButton({ date, kcal, emptyLabel, isSelected, onPress }: DayButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  const targets = useTargets(date);
  const fraction = kcal ? Math.min(1, kcal / (targets?.targetKcal ?? kcal)) : 0;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'EEEE, MMMM d')}: ${kcal === null ? emptyLabel : `${formatNumber(kcal)} kcal`}`}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="overline" color={date === today ? 'text' : 'textTertiary'}>
        {formatDate(date, 'EEEEE')}
      </Text>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={[StyleSheet.absoluteFill, styles.arc]}>
          <Circle {...RING} stroke={colors.border} />
          {fraction > 0 && (
            <Circle
              {...RING}
              stroke={colors.nutrition}
              strokeLinecap="round"
              strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
            />
          )}
        </Svg>
        <Text
          variant="numberSmall"
          color={date > today ? 'textTertiary' : 'text'}
          maxFontSizeMultiplier={1.3}
          style={styles.dayNumber}
        >
          {formatDate(date, 'd')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingVertical: 5,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.background,
  },
  selectedDay: { borderColor: colors.border, backgroundColor: colors.surface },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { transform: [{ rotate: '-90deg' }] },
  dayNumber: { fontSize: 14 },
}));
