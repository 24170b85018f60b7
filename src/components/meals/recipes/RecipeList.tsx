import { sortItems } from '@core/collections/lists';
import { isBuiltInRecipe } from '@core/meals/recipes/builtInRecipes';
import { searchRecipes } from '@core/meals/recipes/recipeLists';
import { computeServingTotals, type RecipeContent } from '@core/meals/recipes/recipeServing';
import type { Meal } from '@core/nutrition/foodOptions';
import Apple from 'lucide-react-native/icons/apple';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/controls/TextField';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { useMealCatalog } from '@/hooks/meals/useMealCatalog';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { describeMacros } from '@/lib/meals/describeMeals';
import { GUTTER } from '@/theme/tokens';

import { BuiltInRecipesStatus } from './BuiltInRecipesStatus';
import { RecipeBadges } from './RecipeBadges';

const CATEGORIES = {
  breakfast: { title: 'Breakfasts', icon: EggFried, color: 'intake' },
  main: { title: 'Lunches and dinners', icon: CookingPot, color: 'nutrition' },
  snack: { title: 'Snacks', icon: Apple, color: 'training' },
} as const;

interface RecipeListProps {
  query: string;
  /** The built-in recipes for this meal come before the other built-in ones. */
  meal?: Meal;
  /** Shown in place of the member's recipes while they have none. */
  emptyLibraryContent?: ReactElement;
  onChangeQuery: (query: string) => void;
  onSelect: (recipe: RecipeContent) => void;
}

function getCategory(meals: readonly Meal[]): (typeof CATEGORIES)[keyof typeof CATEGORIES] {
  if (meals.includes('breakfast')) return CATEGORIES.breakfast;
  return meals.length === 1 && meals.includes('snack') ? CATEGORIES.snack : CATEGORIES.main;
}

function listSections(recipes: RecipeContent[], meal: Meal): { title: string; data: RecipeContent[] }[] {
  const categories = sortItems(Object.values(CATEGORIES), (category) => Number(category !== getCategory([meal])));
  return [
    { title: 'Your recipes', data: recipes.filter((recipe) => !isBuiltInRecipe(recipe)) },
    ...categories.map((category) => ({
      title: category.title,
      data: recipes.filter((recipe) => isBuiltInRecipe(recipe) && getCategory(recipe.meals) === category),
    })),
  ].filter(({ data }) => data.length > 0);
}

/** A search field above the member's recipes and the built-in ones. */
export function RecipeList({
  query,
  meal = 'breakfast',
  emptyLibraryContent,
  onChangeQuery,
  onSelect,
}: RecipeListProps): ReactElement {
  const catalog = useMealCatalog();
  const refreshProps = usePullToRefresh();
  const sections = useMemo(() => listSections(searchRecipes(catalog.recipes, query), meal), [catalog, query, meal]);
  const isSearching = query.trim() !== '';

  function renderRecipe({ item: recipe }: { item: RecipeContent }): ReactElement {
    const { icon, color } = getCategory(recipe.meals);
    return (
      <Card style={styles.recipe}>
        <ListRow
          icon={icon}
          iconColor={color}
          title={recipe.name}
          subtitle={describeMacros(computeServingTotals(recipe))}
          onPress={() => onSelect(recipe)}
        >
          <RecipeBadges index={catalog.index} recipe={recipe} />
        </ListRow>
      </Card>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <TextField
          isLabelHidden
          label="Search recipes"
          placeholder="A recipe or an ingredient"
          variant="round"
          icon={Search}
          returnKeyType="search"
          value={query}
          onChangeText={onChangeQuery}
        />
      </View>
      <SectionList
        {...refreshProps}
        sections={sections}
        renderItem={renderRecipe}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <Section title={section.title} />
          </View>
        )}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={!isSearching && catalog.recipes.every(isBuiltInRecipe) ? emptyLibraryContent : null}
        ListEmptyComponent={
          isSearching ? (
            <EmptyState icon={SearchX} title="No recipe matches" message="Try one ingredient, such as “chicken”." />
          ) : null
        }
        ListFooterComponent={<BuiltInRecipesStatus catalog={catalog} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  list: { paddingHorizontal: GUTTER },
  sectionHeader: { paddingTop: 4, paddingBottom: 8 },
  recipe: { paddingVertical: 0, marginBottom: 8 },
});
