import { extendFoodIndex } from '@core/nutrition/matching/foodIndex';
import { searchFoods } from '@core/nutrition/matching/searchFoods';

import { createFood, foodIndex } from './foodFixtures';

function searchNames(...parameters: Parameters<typeof searchFoods>) {
  return searchFoods(...parameters).map((food) => food.name);
}

describe('searchFoods', () => {
  it.each([
    ['milk', 'Milk, whole'],
    ['eggs', 'Egg'],
    ['peach', 'Peach'],
  ])('puts the plain food first for "%s"', (query, expected) => {
    expect(searchNames(foodIndex, query)[0]).toBe(expected);
  });

  it.each([
    ['a prefix', 'broc', 'Broccoli'],
    ['an unfinished plural', 'strawberri', 'Strawberries'],
    ['a singular', 'strawberry', 'Strawberries'],
    ['a missing letter', 'brocoli', 'Broccoli'],
    ['swapped letters', 'mlik', 'Milk, whole'],
    ['missing accents', 'CREME FRAICHE', 'Crème fraîche'],
    ['a curly apostrophe', 'shepherd’s', "Shepherd's pie"],
    ['an alias', 'rocket', 'Arugula'],
    ['an unfinished British word', 'auberg', 'Eggplant'],
    ['reordered words', 'stock chicken', 'Chicken stock'],
  ])('finds a food by %s', (_, query, expected) => {
    expect(searchNames(foodIndex, query)[0]).toBe(expected);
  });

  it('ranks whole words above prefixes', () => {
    expect(searchNames(foodIndex, 'egg')).toEqual(['Egg', 'Scrambled eggs', 'Eggplant']);
  });

  it('ranks common foods above other USDA foods', () => {
    expect(searchNames(foodIndex, 'milk').pop()).toBe('Milk, buttermilk, dried');
  });

  it("puts the member's own food first", () => {
    const index = extendFoodIndex(foodIndex, [createFood('Barista milk', { source: 'custom' })]);
    expect(searchNames(index, 'milk', { limit: 2 })).toEqual(['Barista milk', 'Milk, whole']);
  });

  it('puts logged foods first, the most frequent before the rest', () => {
    const useCounts = new Map([
      ['Chocolate milk', 1],
      ['2% milk', 20],
    ]);
    expect(searchNames(foodIndex, 'milk', { useCounts, limit: 3 })).toEqual([
      '2% milk',
      'Chocolate milk',
      'Milk, whole',
    ]);
  });

  it('finds a food by its brand', () => {
    const index = extendFoodIndex(foodIndex, [createFood('Skyr', { source: 'barcode', brand: 'Fjällgård' })]);
    expect(searchNames(index, 'fjallgard')).toEqual(['Skyr']);
  });

  it.each(['', '?!', 'zzzzzz', 'constructor'])('finds nothing for "%s"', (query) => {
    expect(searchNames(foodIndex, query)).toEqual([]);
  });
});
