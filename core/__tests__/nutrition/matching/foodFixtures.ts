import type { SearchableFood } from '@core/nutrition/matching/commonFood';
import { createFoodIndex } from '@core/nutrition/matching/foodIndex';

export function createFood(name: string, overrides: Partial<SearchableFood> = {}): SearchableFood {
  const nutrients = { kcalPer100g: 100, proteinPer100g: 5, carbPer100g: 10, fatPer100g: 4 };
  return {
    id: name,
    source: 'db',
    name,
    brand: null,
    barcode: null,
    portions: [],
    allergens: [],
    diet: 'vegan',
    ...nutrients,
    ...overrides,
  };
}

function createCommonFood(name: string, gramsByLabel: Record<string, number>, overrides: Partial<SearchableFood> = {}) {
  const portions = Object.entries(gramsByLabel).map(([label, grams]) => ({ label, grams }));
  return createFood(name, { rank: 2, portions, ...overrides });
}

export const foodIndex = createFoodIndex([
  createFood('Milk, buttermilk, dried'),
  createFood('Peaches, dried, sulfured, uncooked'),
  createFood('Soup, onion, dry'),
  createFood('Quail, meat and skin, raw'),
  createCommonFood('Milk chocolate', { bar: 44 }, { rank: 1, aliases: ['chocolate'] }),
  createCommonFood('Chocolate milk', { cup: 250 }, { rank: 1 }),
  createCommonFood('Milk, whole', { cup: 244, splash: 30 }),
  createCommonFood('2% milk', { cup: 244 }),
  createCommonFood('Eggplant', { medium: 458 }),
  createCommonFood('Scrambled eggs', { egg: 61 }),
  createCommonFood('Egg', { large: 50, small: 38 }),
  createCommonFood('Omelet', { omelet: 120, egg: 48 }),
  createCommonFood('Peach', { medium: 150 }),
  createCommonFood('Strawberries', { cup: 152 }),
  createCommonFood('Banana', { medium: 118 }),
  createCommonFood('Avocado', { medium: 150 }),
  createCommonFood('Broccoli', { cup: 91 }),
  createCommonFood('Garlic', { clove: 3, head: 45 }),
  createCommonFood('Cloves', { tsp: 2, clove: 0.1 }),
  createCommonFood('Salt', { tsp: 6, pinch: 0.4 }),
  createCommonFood('Lemon juice', { tbsp: 15, lemon: 48 }),
  createCommonFood('Arugula', { cup: 20 }, { aliases: ['rocket'] }),
  createCommonFood('Tomato', { medium: 123 }, { aisle: 'produce' }),
  createCommonFood('Canned tomatoes', { can: 400 }),
  createCommonFood('Almonds', { handful: 28, almond: 1.2 }, { allergens: ['tree_nuts'] }),
  createCommonFood('Toast', { slice: 26 }),
  createCommonFood('Sourdough bread', { slice: 50 }, { aliases: ['sourdough'] }),
  createCommonFood('Muffin', { medium: 113 }),
  createCommonFood('Pound cake', { slice: 61 }),
  createCommonFood('Olive oil', { tbsp: 13.5 }),
  createCommonFood('Crème fraîche', { tbsp: 15 }),
  createCommonFood('Cheddar cheese', { slice: 28 }, { aliases: ['cheese'] }),
  createCommonFood('White rice, cooked', { cup: 158 }, { aliases: ['rice'] }),
  createCommonFood('White rice, dry', { cup: 185 }, { aliases: ['rice'] }),
  createCommonFood('Red lentils, dry', { cup: 192 }),
  createCommonFood('Chicken breast, cooked', { breast: 150 }, { aliases: ['chicken'] }),
  createCommonFood('Chicken breast, raw', { breast: 200 }, { aliases: ['chicken'] }),
  createCommonFood('Chicken stock', { cup: 240 }),
  createCommonFood('Garden salad', { bowl: 145 }, { aliases: ['salad'] }),
  createCommonFood('Mac and cheese', { serving: 285 }),
  createCommonFood("Shepherd's pie", { serving: 380 }),
  createCommonFood('Potato chips', { package: 28 }, { aliases: ['chips'] }),
  createCommonFood('French fries', { medium: 117, fry: 4 }, { aliases: ['fries'] }),
  createCommonFood('Coffee', { cup: 237, mug: 300 }),
  createCommonFood('Beer', { bottle: 355, ml: 1 }),
]);
