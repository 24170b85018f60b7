import { buildGroceryList, formatGroceryList, parseGroceryText } from '../../src/meals/groceries/groceryList';
import { describeShoppingAmount, formatShoppingAmount } from '../../src/meals/groceries/shoppingAmount';
import type { PlannedMeal } from '../../src/meals/plan/plannedMeals';
import { createRecipeServing, type RecipeContent } from '../../src/meals/recipes/recipeServing';
import type { GroceryItem } from '../../src/records/schemas/meals';
import { createRecord } from '../support/createRecord';
import { createCatalog, createRecipe, index, MONDAY, planRecipe } from './mealFixtures';

const omelet = createRecipe('Omelet', ['4 eggs'], { servings: 2 });

function buildList(plannedMeals: PlannedMeal[], storedItems: GroceryItem[] = [], recipes: RecipeContent[] = []) {
  return buildGroceryList({
    catalog: createCatalog(recipes),
    weekStart: MONDAY,
    plannedMeals,
    storedItems,
    units: 'metric',
  });
}

const listLines = (...listArguments: Parameters<typeof buildList>) =>
  buildList(...listArguments).flatMap(({ lines }) => lines);

const checkAll = (plannedMeals: PlannedMeal[]) =>
  listLines(plannedMeals).map(({ item }) => createRecord('grocery-items', { ...item, checked: true }));

test.each([
  ['Egg', 300, 'metric', '6 eggs'],
  ['Egg', 260, 'metric', '6 eggs'],
  ['Egg', 10, 'metric', '1 egg'],
  ['Potato', 400, 'metric', '2 potatoes'],
  ['Chicken breast, raw', 1160, 'metric', '1.2 kg chicken breast'],
  ['Chicken breast, raw', 1160, 'imperial', '2¾ lb chicken breast'],
  ['Spinach', 200, 'imperial', '8 oz spinach'],
  ['Greek yogurt', 996, 'metric', '1 kg Greek yogurt'],
  ['Canned tomatoes', 805, 'metric', '2 cans tomatoes'],
  ['Garlic', 7.5, 'metric', '3 cloves garlic'],
  ['Olive oil', 27, 'metric', '2 tbsp olive oil'],
  ['Olive oil', 4.5, 'metric', '1 tsp olive oil'],
  ['Milk', 488, 'metric', '480 ml milk'],
  ['Milk', 976, 'imperial', '1 qt milk'],
] as const)('%s, %d g, %s, is bought as %s', (name, grams, units, expectedText) => {
  expect(formatShoppingAmount(describeShoppingAmount(name, grams, index.foodsById.get(name), units))).toBe(
    expectedText,
  );
});

test('ingredients are summed across recipes and servings, by aisle, without water', () => {
  const soup = createRecipe('Soup', ['8 eggs', '400 g spinach', '4 cups water', 'zhoug'], { servings: 4 });
  expect(formatGroceryList(buildList([planRecipe(omelet, 2), planRecipe(soup)]), MONDAY)).toBe(
    'Groceries, Jan 11 – Jan 17\n\nProduce\n- 100 g spinach\n\nDairy and eggs\n- 6 eggs\n\nOther\n- Zhoug',
  );
});

test('a recipe used as an ingredient is expanded', () => {
  const sandwich = createRecipe('Sandwich', [], { ingredients: [createRecipeServing(omelet)] });
  expect(listLines([planRecipe(sandwich)], [], [omelet])).toMatchObject([{ item: { qty: '2', name: 'eggs' } }]);
});

test('a recipe that contains itself is listed as one line', () => {
  const recursiveOmelet = { ...omelet, ingredients: [createRecipeServing(omelet)] };
  expect(listLines([planRecipe(recursiveOmelet)], [], [recursiveOmelet])).toMatchObject([{ item: { name: 'omelet' } }]);
});

test('a check survives a change of recipe', () => {
  const lines = listLines([planRecipe(createRecipe('Cake', ['1 egg']))], checkAll([planRecipe(omelet)]));
  expect(lines).toMatchObject([{ item: { qty: '1', checked: true }, addedAmount: null }]);
});

test('a checked line shows what the plan has added since', () => {
  const lines = listLines([planRecipe(omelet, 3)], checkAll([planRecipe(omelet)]));
  expect(lines).toMatchObject([{ item: { qty: '6', checked: true }, addedAmount: { qty: '4', name: 'eggs' } }]);
});

test.each([
  ['2 kg potatoes', { qty: '2 kg', name: 'potatoes' }],
  ['12 eggs', { qty: '12', name: 'eggs' }],
  [' Paper towels ', { qty: '', name: 'Paper towels' }],
])('the typed item %j is %j', (text, expectedAmount) => {
  expect(parseGroceryText(index, text)).toEqual(expectedAmount);
});
