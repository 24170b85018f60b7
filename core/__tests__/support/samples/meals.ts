export function getMealSamples(today: string) {
  return {
    recipes: { name: 'Banana bread', servings: 6, ingredients: [{ foodItemId: 'usda-09040', grams: 350 }] },
    'meal-plan-entries': { date: today, meal: 'lunch', foodItemId: 'usda-09040', servings: 1 },
    'grocery-items': { date: today, name: 'Eggs', qty: '6', checked: false },
  };
}
