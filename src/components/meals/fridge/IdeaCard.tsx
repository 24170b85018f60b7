import type { FridgeIdea } from '@core/meals/fridgeIdeas';
import { getShoppingName } from '@core/meals/groceries/shoppingAmount';
import { isBuiltInRecipe } from '@core/meals/recipes/builtInRecipes';
import { createDraftIngredient } from '@core/meals/recipes/ingredients';
import { createRecipeServing } from '@core/meals/recipes/recipeServing';
import type { Ingredient } from '@core/records/schemas/meals';
import { randomUUID } from 'expo-crypto';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Check from 'lucide-react-native/icons/check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { useOpenFoodReview } from '@/hooks/food/useOpenFoodReview';
import type { MealCatalogState } from '@/hooks/meals/useMealCatalog';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { describeMacros } from '@/lib/meals/describeMeals';
import type { ColorName } from '@/theme/tokens';

import { PlanRecipeSheet } from '../planner/PlanRecipeSheet';
import { RecipeDetails } from '../recipes/RecipeDetails';

interface IdeaCardProps {
  catalog: MealCatalogState;
  idea: FridgeIdea;
}

function IngredientNote({ icon, color, text }: { icon: typeof Check; color: ColorName; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon icon={icon} color={color} size={18} />
      <Text variant="caption" color="textSecondary" fill>
        {text}
      </Text>
    </Row>
  );
}

function joinShoppingNames(ingredients: Ingredient[]): string {
  return ingredients.map(({ name }) => getShoppingName(name)).join(' · ');
}

export function IdeaCard({ catalog, idea }: IdeaCardProps): ReactElement {
  const saveChanges = useSaveChanges();
  const openReview = useOpenFoodReview();
  const [openSheet, setOpenSheet] = useState<'details' | 'plan' | null>(null);
  const [savedId] = useState(() => (isBuiltInRecipe(idea.recipe) ? randomUUID() : idea.recipe.id));
  const savedRecipe = catalog.recipesById.get(savedId);
  const recipe = savedRecipe ?? idea.recipe;
  const isInCatalog = catalog.recipesById.has(recipe.id);
  const serving = createRecipeServing(recipe);

  function logIdea(): void {
    // Sync rejects a reference to a recipe that is not stored.
    const item = createDraftIngredient({ ...serving, foodItemId: isInCatalog ? recipe.id : null });
    openReview({ items: [item], method: 'search', note: 'From your fridge ideas' });
  }

  function saveIdea(): void {
    void saveChanges(
      [{ entity: 'recipes', record: { ...recipe, id: savedId } }],
      `${recipe.name} saved to your recipes`,
    );
  }

  return (
    <Card gap={8} testID="fridge-idea" style={styles.card}>
      <ListRow
        title={recipe.name}
        titleVariant="titleSmall"
        subtitle={describeMacros(serving)}
        onPress={() => setOpenSheet('details')}
      />
      {idea.available.length > 0 && (
        <IngredientNote icon={Check} color="success" text={`You have: ${joinShoppingNames(idea.available)}`} />
      )}
      {idea.missing.length > 0 ? (
        <IngredientNote icon={ShoppingBasket} color="warning" text={`Missing: ${joinShoppingNames(idea.missing)}`} />
      ) : (
        <IngredientNote icon={Check} color="success" text="Nothing missing" />
      )}
      <Row style={styles.actions}>
        <IconButton
          icon={savedRecipe ? BookmarkCheck : Bookmark}
          label={savedRecipe ? 'In your recipes' : 'Save to recipes'}
          disabled={savedRecipe !== undefined}
          onPress={saveIdea}
        />
        <Button fill isCompact label="Plan it" variant="secondary" onPress={() => setOpenSheet('plan')} />
        <Button fill isCompact label="Log it" onPress={logIdea} />
      </Row>
      <Sheet visible={openSheet === 'details'} title={recipe.name} onClose={() => setOpenSheet(null)}>
        <RecipeDetails index={catalog.index} recipe={recipe} />
      </Sheet>
      {openSheet === 'plan' && (
        <PlanRecipeSheet recipe={recipe} savesRecipe={!isInCatalog} onClose={() => setOpenSheet(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4 }, actions: { paddingTop: 4 } });
