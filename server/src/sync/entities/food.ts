import { createReferences, type EntityDefinitions } from '../entityDefinition';

export const foodEntities: EntityDefinitions<'food-items' | 'saved-meals' | 'food-entries'> = {
  'food-items': { typeName: 'FoodItem' },
  'saved-meals': {
    typeName: 'SavedMeal',
    getReferences: (meal) =>
      createReferences(
        'food-items',
        meal.items.map((item) => item.foodItemId),
      ),
  },
  'food-entries': {
    typeName: 'FoodEntry',
    dateColumn: 'local_date',
    getReferences: (entry) => createReferences('food-items', [entry.foodItemId]),
  },
};
