import { extendFoodIndex } from '@core/nutrition/matching/foodIndex';
import { matchFood } from '@core/nutrition/matching/matchFood';

import { createFood, foodIndex } from './foodFixtures';

describe('matchFood', () => {
  it('ignores words for size and preparation', () => {
    expect(matchFood(foodIndex, 'finely chopped ripe tomatoes')?.name).toBe('Tomato');
  });

  it.each([
    ['chocolate milk', 'Chocolate milk'],
    ['milk chocolate', 'Milk chocolate'],
  ])('takes the kind of food from the last word of "%s"', (name, expected) => {
    expect(matchFood(foodIndex, name)?.name).toBe(expected);
  });

  it('reads a food in a meal as cooked', () => {
    expect(matchFood(foodIndex, 'rice', 'meal')?.name).toBe('White rice, cooked');
  });

  it('reads a food in a recipe as uncooked', () => {
    expect(matchFood(foodIndex, 'rice', 'recipe')?.name).toBe('White rice, dry');
  });

  it('lets a stated cooking method override the context', () => {
    expect(matchFood(foodIndex, 'grilled chicken', 'recipe')?.name).toBe('Chicken breast, cooked');
  });

  it('corrects a typo', () => {
    expect(matchFood(foodIndex, 'bananna')?.name).toBe('Banana');
  });

  it('accepts an unknown brand in a recipe', () => {
    expect(matchFood(foodIndex, 'Hillside olive oil', 'recipe')?.name).toBe('Olive oil');
  });

  it('accepts another food as a flavor', () => {
    expect(matchFood(foodIndex, 'banana muffin')?.name).toBe('Muffin');
  });

  it('falls back to a USDA food that is not common', () => {
    expect(matchFood(foodIndex, 'quail')?.name).toBe('Quail, meat and skin, raw');
  });

  it("prefers the member's food of the same name", () => {
    const index = extendFoodIndex(foodIndex, [createFood('Muffins', { source: 'recipe' })]);
    expect(matchFood(index, 'muffin')?.source).toBe('recipe');
  });

  it.each([
    ['is another kind of food', 'chocolate cake'],
    ['includes another food', 'broccoli rice'],
    ['changes the energy', 'fried banana'],
    ['is the dried form of a moist food', 'dried strawberries'],
    ['is the cooked form of a dry food', 'cooked red lentils'],
    ['adds an allergen', 'almond muffin'],
    ['shares only a broad kind', 'white salad'],
    ['is only a USDA category', 'soup'],
    ['has an unknown word', 'coronation chicken'],
    ['is a short word one letter from a food', 'perch'],
    ['is empty', ''],
  ])('returns null for a name that %s', (_, name) => {
    expect(matchFood(foodIndex, name)).toBeNull();
  });
});
