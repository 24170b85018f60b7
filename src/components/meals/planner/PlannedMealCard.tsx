import type { PlannedMeal } from '@core/meals/plan/plannedMeals';
import { MEAL_LABELS } from '@core/nutrition/diary/meals';
import type { FoodIndex } from '@core/nutrition/matching/foodIndex';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { SwipeableRow } from '@/components/ui/controls/SwipeableRow';
import { ListCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import type { MealSlot } from '@/lib/food/foodReview';
import { createPlanDeletions } from '@/lib/meals/planChanges';

import { PlanEntrySheet } from './PlanEntrySheet';
import { PlannedMealRow } from './PlannedMealRow';

interface PlannedMealCardProps {
  index: FoodIndex;
  slot: MealSlot;
  plannedMeals: readonly PlannedMeal[];
}

export function PlannedMealCard({ index, slot, plannedMeals }: PlannedMealCardProps): ReactElement {
  const saveChanges = useSaveChanges();
  const [editedMeal, setEditedMeal] = useState<PlannedMeal | null>(null);

  function removeMeal(plannedMeal: PlannedMeal): void {
    setEditedMeal(null);
    void saveChanges(createPlanDeletions([plannedMeal]), `${plannedMeal.total.name} removed from your plan`);
  }

  return (
    <View testID={`planned-${slot.meal}`}>
      <ListCard>
        <Row style={styles.header}>
          <Text variant="titleSmall" role="heading" fill>
            {MEAL_LABELS[slot.meal]}
          </Text>
          <IconButton
            icon={Plus}
            variant="plain"
            label={`Plan ${MEAL_LABELS[slot.meal]}`}
            onPress={() => router.push({ pathname: '/meal-plan/add', params: { ...slot } })}
          />
        </Row>
        {plannedMeals.map((plannedMeal) => (
          <SwipeableRow
            key={plannedMeal.entry.id}
            itemName={plannedMeal.total.name}
            onDelete={() => removeMeal(plannedMeal)}
          >
            <PlannedMealRow index={index} plannedMeal={plannedMeal} onPress={() => setEditedMeal(plannedMeal)} />
          </SwipeableRow>
        ))}
      </ListCard>
      {editedMeal && (
        <PlanEntrySheet
          plannedMeal={editedMeal}
          onRemove={() => removeMeal(editedMeal)}
          onClose={() => setEditedMeal(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { marginRight: -11, paddingVertical: 3 } });
