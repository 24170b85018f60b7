import { rankDishes } from '../../src/meals/rankDishes';
import { createUnmatchedItem } from '../../src/nutrition/diary/draftItems';
import type { DraftItem } from '../../src/records/schemas/food';
import { UNRESTRICTED } from './mealFixtures';

// These leave 580 kcal, 58 g of carbs and 20 g of fat.
const TARGETS = { targetKcal: 2100, proteinG: 150, carbG: 200, fatG: 70 };
const EATEN = { kcal: 1520, proteinG: 108, carbG: 142, fatG: 50 };

function createDish(name: string, overrides: Partial<DraftItem> = {}): DraftItem {
  return { ...createUnmatchedItem(name, 300), kcal: 400, proteinG: 30, carbG: 30, fatG: 10, ...overrides };
}

const rankMenu = (...dishes: DraftItem[]) =>
  rankDishes(dishes, TARGETS, EATEN, { diet: 'omnivore', allergies: ['shellfish'] });

test('a dish at the calories left and 5 g over the carbs and fat fits', () => {
  expect(rankMenu(createDish('Plate', { kcal: 580, carbG: 63, fatG: 25 })).fitting).toHaveLength(1);
});

test('a dish past those limits says by how much it misses', () => {
  const { closest } = rankMenu(createDish('Plate', { kcal: 581, carbG: 64, fatG: 26 }));
  expect(closest?.misses).toEqual(['1 kcal over', '6 g carbs over', '6 g fat over']);
});

test('fitting dishes rank by protein', () => {
  const { fitting } = rankMenu(createDish('Salad', { proteinG: 10 }), createDish('Fish', { proteinG: 41 }));
  expect(fitting.map(({ dish }) => dish.name)).toEqual(['Fish', 'Salad']);
});

test('the closest dish is never one with a conflict or without an estimate', () => {
  const menu = rankMenu(
    createDish('Orzo', { allergens: ['shellfish'] }),
    createUnmatchedItem('Special', null),
    createDish('Moussaka', { kcal: 820 }),
    createDish('Gyros', { kcal: 700 }),
  );
  expect(menu).toMatchObject({
    fitting: [],
    closest: { dish: { name: 'Gyros' } },
    others: [{ misses: ['240 kcal over'] }, { dish: { name: 'Special' } }, { conflicts: ['May contain shellfish'] }],
  });
});

test('without a goal no dish misses', () => {
  expect(rankDishes([createDish('Feast', { kcal: 3000 })], null, EATEN, UNRESTRICTED).fitting).toHaveLength(1);
});
