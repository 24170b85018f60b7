import { sortItems } from '@core/collections/lists';
import { formatDate } from '@core/dates/formatDate';
import type { PlanEntryFields } from '@core/meals/plan/plannedMeals';
import { MEAL_LABELS } from '@core/nutrition/diary/meals';
import { sumNutrients } from '@core/nutrition/food';
import { MEALS } from '@core/nutrition/foodOptions';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Badge } from '@/components/ui/feedback/Badge';
import { ListCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { DraftDay } from '@/hooks/meals/useWeekDraft';
import { describeDayTotals, describeServings } from '@/lib/meals/describeMeals';

import { DayFitBadges } from './DayFitBadges';

interface DraftDayCardProps {
  day: DraftDay;
  onExclude: (entry: PlanEntryFields) => void;
}

export function DraftDayCard({ day, onExclude }: DraftDayCardProps): ReactElement {
  const { date, targets, existingMeals, draftedMeals } = day;
  const dayMeals = sortItems([...existingMeals, ...draftedMeals], ({ entry }) => MEALS.indexOf(entry.meal));
  const totals = sumNutrients(dayMeals.map(({ total }) => total));
  return (
    <ListCard>
      <Column gap={2} style={styles.header}>
        <Row wrap gap={0} justify="space-between">
          <Text variant="titleSmall" role="heading">
            {formatDate(date, 'EEEE, MMM d')}
          </Text>
          <DayFitBadges totals={totals} targets={targets} />
        </Row>
        <Text variant="caption" color="textTertiary">
          {describeDayTotals(totals, targets)}
        </Text>
      </Column>
      {dayMeals.map((plannedMeal, mealIndex) => {
        const { entry, serving } = plannedMeal;
        return (
          <Row key={mealIndex} style={styles.meal}>
            <Column fill gap={1}>
              <Text variant="overline" color="textTertiary">
                {MEAL_LABELS[entry.meal]}
              </Text>
              <Text variant="bodyStrong">{serving.name}</Text>
              <Text variant="caption" color="textTertiary">
                {describeServings(serving, entry.servings)}
              </Text>
            </Column>
            {draftedMeals.includes(plannedMeal) ? (
              <View style={styles.swapButton}>
                <IconButton
                  icon={ArrowLeftRight}
                  variant="plain"
                  color="textTertiary"
                  label={`Swap ${serving.name}`}
                  onPress={() => onExclude(entry)}
                />
              </View>
            ) : (
              <View>
                <Badge label="Kept" />
              </View>
            )}
          </Row>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 12 },
  meal: { paddingVertical: 10 },
  swapButton: { marginRight: -11 },
});
