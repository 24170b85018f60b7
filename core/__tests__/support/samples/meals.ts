export function getMealSamples(today: string) {
  const banana = {
    foodItemId: 'usda-09040',
    name: 'Banana',
    grams: 118,
    kcal: 105,
    proteinG: 1,
    carbG: 27,
    fatG: 0,
    allergens: [],
    diet: 'vegan',
  };
  return {
    recipes: { name: 'Banana bread', servings: 6, ingredients: [banana], steps: ['Mash, mix and bake.'] },
    'meal-plan-entries': { date: today, meal: 'lunch', foodItemId: 'usda-09040', servings: 1, serving: banana },
    'grocery-items': { date: today, name: 'Eggs', qty: '6', checked: false },
  };
}
