import { formatDateRange } from '@core/dates/formatDate';
import { addDays, getLocalDate, getLocalInstant, getWeekStart, listDates, type LocalDate } from '@core/dates/localDate';
import { sumServings } from '@core/nutrition/diary/servingTotals';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/hooks/useAdapters';
import { useToday } from '@/hooks/useNow';
import { useRecordsBetween } from '@/hooks/useRecords';
import { playSelectionHaptic } from '@/lib/haptics';
import { GUTTER, TOUCH_TARGET } from '@/theme/tokens';

import { DayButton } from './DayButton';

interface WeekSelectorProps {
  date: LocalDate;
  /** Makes the rings show these calories in place of the logged ones. */
  plannedKcalByDate?: ReadonlyMap<LocalDate, number>;
  onChange: (date: LocalDate) => void;
}

export function WeekSelector({ date, plannedKcalByDate, onChange }: WeekSelectorProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { width } = useWindowDimensions();
  // On a narrow phone, the days extend into the gutters to keep their touch targets.
  const overhang = Math.max(0, (7 * TOUCH_TARGET - width) / 2 + GUTTER);
  const weekStart = getWeekStart(date);
  const weekEnd = addDays(weekStart, 6);
  const entries = useRecordsBetween('food-entries', weekStart, weekEnd);

  function getDayKcal(day: LocalDate): number | null {
    if (plannedKcalByDate) return plannedKcalByDate.get(day) ?? null;
    return sumServings(entries.filter((entry) => entry.localDate === day)).kcal;
  }

  function selectDate(nextDate: LocalDate): void {
    playSelectionHaptic();
    setIsPickerOpen(false);
    onChange(nextDate);
  }

  return (
    <View style={{ marginHorizontal: -overhang }}>
      <Row gap={0} role="radiogroup" aria-label="Day">
        {listDates(weekStart, weekEnd).map((day) => (
          <DayButton
            key={day}
            date={day}
            kcal={getDayKcal(day)}
            emptyLabel={plannedKcalByDate ? 'nothing planned' : 'nothing logged'}
            isSelected={day === date}
            onPress={() => selectDate(day)}
          />
        ))}
      </Row>
      <Row gap={0} style={[styles.navigation, { marginHorizontal: overhang }]}>
        <Touchable aria-label="Choose a day" onPress={() => setIsPickerOpen(true)} style={styles.range}>
          <Icon icon={Calendar} color="textTertiary" size={16} />
          <Text variant="label" color="textSecondary" numberOfLines={1} fill>
            {formatDateRange(weekStart, weekEnd)}
          </Text>
        </Touchable>
        {date !== today && <Button isCompact label="Today" variant="plain" onPress={() => selectDate(today)} />}
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          color="textSecondary"
          label="Previous week"
          onPress={() => selectDate(addDays(date, -7))}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          color="textSecondary"
          label="Next week"
          onPress={() => selectDate(addDays(date, 7))}
        />
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Choose a day"
          value={getLocalInstant(date)}
          onConfirm={(instant) => selectDate(getLocalDate(instant))}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  navigation: { marginBottom: -10 },
  range: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET, paddingLeft: 6 },
});
