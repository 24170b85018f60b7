import { isBuiltInRecipe } from '@core/meals/recipes/builtInRecipes';
import { createDraftIngredient } from '@core/meals/recipes/ingredients';
import { createRecipeServing } from '@core/meals/recipes/recipeServing';
import { getSiteName } from '@core/meals/recipes/recipeText';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Chip } from '@/components/ui/controls/Chip';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useOpenFoodReview } from '@/hooks/food/useOpenFoodReview';
import { useMealCatalog } from '@/hooks/meals/useMealCatalog';
import { showToast } from '@/lib/toasts';

import { PlanRecipeSheet } from '../planner/PlanRecipeSheet';
import { MissingRecipeScreen } from './MissingRecipeScreen';
import { RecipeDetails } from './RecipeDetails';

function SourceChip({ url }: { url: string }): ReactElement {
  function openSource(): void {
    Linking.openURL(url).catch(() => showToast({ message: 'That link didn’t open.' }));
  }

  return (
    <Row>
      <Chip label={getSiteName(url)} trailingIcon={ExternalLink} onPress={openSource} />
    </Row>
  );
}

export function RecipeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const catalog = useMealCatalog();
  const openReview = useOpenFoodReview();
  const [isPlanning, setIsPlanning] = useState(false);
  const recipe = catalog.recipesById.get(id);
  if (!recipe) return <MissingRecipeScreen isLoading={catalog.isLoading} />;

  const item = createDraftIngredient(createRecipeServing(recipe));
  const editButton = (
    <IconButton
      icon={Pencil}
      label={isBuiltInRecipe(recipe) ? 'Edit a copy' : 'Edit recipe'}
      onPress={() => router.push({ pathname: '/recipes/edit', params: { id } })}
    />
  );
  const footer = (
    <Row>
      <Button fill icon={CalendarPlus} label="Plan it" variant="secondary" onPress={() => setIsPlanning(true)} />
      <Button fill label="Log it" onPress={() => openReview({ items: [item], method: 'search' })} />
    </Row>
  );
  return (
    <Screen header={<ScreenHeader title="Recipe" trailing={editButton} />} footer={footer}>
      <ScreenScroll>
        <Text variant="titleLarge" role="heading">
          {recipe.name}
        </Text>
        {recipe.sourceUrl && <SourceChip url={recipe.sourceUrl} />}
        <RecipeDetails index={catalog.index} recipe={recipe} />
      </ScreenScroll>
      {isPlanning && <PlanRecipeSheet recipe={recipe} onClose={() => setIsPlanning(false)} />}
    </Screen>
  );
}
