import type { PlannedMeal } from '@core/meals/plan/plannedMeals';
import { listIngredientConflicts } from '@core/meals/recipes/recipeConflicts';
import type { FoodIndex } from '@core/nutrition/matching/foodIndex';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/controls/Chip';
import { Badge } from '@/components/ui/feedback/Badge';
import { ListRow } from '@/components/ui/layout/ListRow';
import { usePlannedMealLog } from '@/hooks/meals/usePlannedMealLog';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { describeServings } from '@/lib/meals/describeMeals';

import { BadgeRow } from '../BadgeRow';
import { RecipeBadges } from '../recipes/RecipeBadges';

interface PlannedMealRowProps {
  index: FoodIndex;
  plannedMeal: PlannedMeal;
  onPress: () => void;
}

function LogControl({ plannedMeal }: { plannedMeal: PlannedMeal }): ReactElement {
  const { isLogged, logMeal } = usePlannedMealLog(plannedMeal);
  if (isLogged)
    return (
      <View>
        <Badge label="Logged" color="success" />
      </View>
    );
  return <Chip label="Log" accessibilityLabel={`Log ${plannedMeal.total.name}`} onPress={logMeal} />;
}

export function PlannedMealRow({ index, plannedMeal, onPress }: PlannedMealRowProps): ReactElement {
  const today = useToday();
  const profile = useProfile();
  const { entry, recipe, serving } = plannedMeal;
  return (
    <ListRow
      title={serving.name}
      subtitle={describeServings(serving, entry.servings)}
      control={entry.date <= today && <LogControl plannedMeal={plannedMeal} />}
      onPress={onPress}
    >
      {recipe ? (
        <RecipeBadges index={index} recipe={recipe} />
      ) : (
        <BadgeRow conflicts={listIngredientConflicts(index, [serving], profile)} />
      )}
    </ListRow>
  );
}
