import { splitIntoChunks } from '@core/collections/lists';
import { formatDate } from '@core/dates/formatDate';
import { addDays, getWeekStart, type LocalDate } from '@core/dates/localDate';
import { type AdherenceDay, type AdherenceStatus, computeAdherence } from '@core/doses/computeAdherence';
import { describeAdherence } from '@core/doses/formatHistoryReport';
import type { IntakeWithLogs } from '@core/doses/intakeSummary';
import { formatNumber } from '@core/units/formatNumber';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Card, Divider } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII, TOUCH_TARGET } from '@/theme/tokens';

import { ADHERENCE_LABELS, DayMark } from '../DayMark';
import { DaySheet } from './DaySheet';

const LEGEND_STATUSES: AdherenceStatus[] = ['taken', 'partial', 'skipped', 'notLogged', 'due'];

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

function RecentAdherence({ item: { intake, logs } }: { item: IntakeWithLogs }): ReactElement {
  const today = useToday();
  const dayCount = (intake.schedule?.everyNDays ?? 1) >= 7 ? 90 : 30;
  const adherence = computeAdherence(intake, logs, { from: addDays(today, 1 - dayCount), to: today }, today);
  const { takenCount, scheduledCount } = adherence;
  return (
    <Column>
      <Text variant="overline" color="textTertiary">
        Last {dayCount} days
      </Text>
      {scheduledCount > 0 && <Text variant="numberLarge">{formatNumber((100 * takenCount) / scheduledCount)}%</Text>}
      <Text variant={scheduledCount > 0 ? 'caption' : 'title'} color={scheduledCount > 0 ? 'textTertiary' : 'text'}>
        {describeAdherence(adherence)}
      </Text>
    </Column>
  );
}

function DayCell({ day: { date, status }, onPress }: { day: AdherenceDay; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const label = `${formatDate(date, 'MMMM d')}: ${ADHERENCE_LABELS[status]}`;
  const mark = <DayMark status={status} label={formatDate(date, 'd')} />;
  return date > today ? (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {mark}
    </View>
  ) : (
    <Touchable aria-label={label} onPress={onPress} style={styles.cell}>
      {mark}
      {date === today && <View style={styles.todayDot} />}
    </Touchable>
  );
}

/** Recent adherence and a month calendar. A tap on a day edits or backdates its doses. */
export function AdherenceCard({ item }: { item: IntakeWithLogs }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const nextMonthStart = getMonthStart(addDays(monthStart, 31));
  const range = { from: getWeekStart(monthStart), to: addDays(getWeekStart(addDays(nextMonthStart, -1)), 6) };
  const { days } = computeAdherence(item.intake, item.logs, range, today);
  const isInMonth = ({ date }: AdherenceDay): boolean => date >= monthStart && date < nextMonthStart;
  const shownStatuses = new Set(days.filter(isInMonth).map(({ status }) => status));

  return (
    <Card>
      <RecentAdherence item={item} />
      <Divider />
      <Column>
        <Row gap={0}>
          <Text variant="titleSmall" role="heading" fill>
            {formatDate(monthStart, 'MMMM yyyy')}
          </Text>
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label="Previous month"
            onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
          />
          <IconButton
            icon={ChevronRight}
            variant="plain"
            label="Next month"
            onPress={() => setMonthStart(nextMonthStart)}
          />
        </Row>
        <Row gap={0} aria-hidden>
          {days.slice(0, 7).map(({ date }) => (
            <Text key={date} variant="overline" color="textTertiary" align="center" fill>
              {formatDate(date, 'EEEEE')}
            </Text>
          ))}
        </Row>
        {splitIntoChunks(days, 7).map((week, weekIndex) => (
          <Row key={weekIndex} gap={0}>
            {week.map((day) =>
              isInMonth(day) ? (
                <DayCell key={day.date} day={day} onPress={() => setSelectedDate(day.date)} />
              ) : (
                <View key={day.date} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </Column>
      <Row wrap gap={10}>
        {LEGEND_STATUSES.filter((status) => shownStatuses.has(status)).map((status) => (
          <Row key={status} gap={5}>
            <DayMark status={status} size={14} />
            <Text variant="caption" color="textTertiary">
              {ADHERENCE_LABELS[status]}
            </Text>
          </Row>
        ))}
      </Row>
      {selectedDate && <DaySheet item={item} date={selectedDate} onClose={() => setSelectedDate(null)} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  todayDot: {
    position: 'absolute',
    bottom: 0,
    width: 4,
    height: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.text,
  },
}));
