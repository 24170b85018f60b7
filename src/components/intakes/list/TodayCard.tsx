import { formatDate } from '@core/dates/formatDate';
import { addDays, listDates, type LocalDate } from '@core/dates/localDate';
import type { AgendaEntry } from '@core/doses/agenda';
import { combineStatuses, computeAdherence } from '@core/doses/computeAdherence';
import type { IntakeSummary } from '@core/doses/intakeSummary';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

import { ADHERENCE_LABELS, DayMark } from '../DayMark';

interface TodayCardProps {
  summaries: readonly IntakeSummary[];
  agenda: readonly AgendaEntry[];
  today: LocalDate;
}

/** Today's count, and the last seven days across all intakes. */
export function TodayCard({ summaries, agenda, today }: TodayCardProps): ReactElement {
  const range = { from: addDays(today, -6), to: today };
  const days = summaries.flatMap(({ intake, logs }) => computeAdherence(intake, logs, range, today).days);

  return (
    <Card gap={12}>
      <Row>
        <Column fill>
          <Text variant="overline" color="textTertiary">
            Today’s doses
          </Text>
          {agenda.length > 0 ? (
            <Text variant="numberLarge">
              {agenda.filter(({ log }) => log).length}
              <Text color="textTertiary" style={styles.unit}>
                {' '}
                of {agenda.length} logged
              </Text>
            </Text>
          ) : (
            <Text variant="title">Nothing scheduled</Text>
          )}
        </Column>
        <Button
          isCompact
          icon={Plus}
          label="Add"
          accessibilityLabel="Add a supplement or medication"
          variant="secondary"
          onPress={() => router.navigate('/intakes/new')}
        />
      </Row>
      <Row gap={0} justify="space-between">
        {listDates(range.from, range.to).map((date) => {
          const status = combineStatuses(days.filter((day) => day.date === date).map((day) => day.status));
          const label = `${formatDate(date, 'EEEE')}: ${ADHERENCE_LABELS[status]}`;
          return (
            <Column key={date} accessible role="img" aria-label={label} gap={4} align="center">
              <Text variant="overline" color={date === today ? 'text' : 'textTertiary'}>
                {formatDate(date, 'EEEEE')}
              </Text>
              <DayMark status={status} label={formatDate(date, 'd')} />
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ unit: { letterSpacing: 0 } });
