import { createReferences, type EntityDefinitions } from '../entityDefinition';

export const mealEntities: EntityDefinitions<'recipes' | 'meal-plan-entries' | 'grocery-items'> = {
  recipes: {
    typeName: 'Recipe',
    getReferences: (recipe) =>
      createReferences(
        'food-items',
        recipe.ingredients.map((ingredient) => ingredient.foodItemId),
      ),
  },
  'meal-plan-entries': {
    typeName: 'MealPlanEntry',
    dateColumn: 'date',
    getReferences: (entry) => [
      ...createReferences('recipes', [entry.recipeId]),
      ...createReferences('food-items', [entry.foodItemId]),
    ],
  },
  'grocery-items': { typeName: 'GroceryItem', dateColumn: 'date' },
};
