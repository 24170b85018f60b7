import { formatDate } from '@core/dates/formatDate';
import { addDays, listDates, type LocalDate } from '@core/dates/localDate';
import { listTargetMisses } from '@core/meals/plan/dayFit';
import type { Nutrients } from '@core/nutrition/food';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { ListCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useTargets } from '@/hooks/plan/useGoal';
import { describeDayTotals } from '@/lib/meals/describeMeals';

import { BadgeRow } from '../BadgeRow';

function DayTotalsRow({ date, totals }: { date: LocalDate; totals?: Nutrients }): ReactElement {
  const targets = useTargets(date);
  return (
    <Row gap={10} style={styles.row}>
      <Text variant="titleSmall" accessibilityLabel={formatDate(date, 'EEEE')} style={styles.weekday}>
        {formatDate(date, 'EEE')}
      </Text>
      <Column fill gap={4}>
        <Text variant="caption" color="textTertiary">
          {totals ? describeDayTotals(totals, targets) : 'Nothing planned'}
        </Text>
        {totals && targets && (
          <>
            <ProgressBar color="nutrition" fraction={totals.kcal / targets.targetKcal} />
            <BadgeRow notes={listTargetMisses(totals, targets)} />
          </>
        )}
      </Column>
    </Row>
  );
}

interface WeekOverviewProps {
  weekStart: LocalDate;
  totalsByDate: ReadonlyMap<LocalDate, Nutrients>;
}

export function WeekOverview({ weekStart, totalsByDate }: WeekOverviewProps): ReactElement {
  return (
    <Section title="The whole week">
      <ListCard>
        {listDates(weekStart, addDays(weekStart, 6)).map((date) => (
          <DayTotalsRow key={date} date={date} totals={totalsByDate.get(date)} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 }, weekday: { minWidth: 38 } });
