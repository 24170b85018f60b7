import { resolveIngredientLine } from '@core/nutrition/matching/resolveIngredientLine';

import { foodIndex } from './foodFixtures';

describe('resolveIngredientLine', () => {
  it.each([
    ['150g chicken', 'Chicken breast, raw', 150],
    ['chicken 150g', 'Chicken breast, raw', 150],
    ['0,5 kg chicken', 'Chicken breast, raw', 500],
    ['450g/1lb chicken, diced', 'Chicken breast, raw', 450],
    ['1 lb 2 oz chicken', 'Chicken breast, raw', 510.3],
    ['2 skinless, boneless chicken breasts', 'Chicken breast, raw', 400],
    ['2 chicken breasts, about 180 g each', 'Chicken breast, raw', 360],
    ['3 tomatoes (about 300 g)', 'Tomato', 300],
    ['1 (14 oz) can tomatoes', 'Canned tomatoes', 396.9],
    ['2 x 400g tins tomatoes', 'Canned tomatoes', 800],
    ['2½ tbsp olive oil', 'Olive oil', 33.75],
    ['1 tsp olive oil', 'Olive oil', 4.5],
    ['1 T olive oil', 'Olive oil', 13.5],
    ['1/4 cup plus 2 tbsp olive oil', 'Olive oil', 81],
    ['200 ml milk', 'Milk, whole', 206.3],
    ['2% milk, 1 cup', '2% milk', 244],
    ['1 cup (190 g) rice', 'White rice, dry', 190],
    ['1 cup chicken or vegetable stock', 'Chicken stock', 240],
    ['2–3 cloves garlic, minced', 'Garlic', 7.5],
    ['4 cloves', 'Cloves', 0.4],
    ['• 2 small eggs', 'Egg', 76],
    ['eggs x3', 'Egg', 150],
    ['half a dozen eggs', 'Egg', 300],
    ['3 egg omelette', 'Omelet', 144],
    ['40 almonds', 'Almonds', 48],
    ['Juice of ½ lemon', 'Lemon juice', 24],
  ])('reads "%s"', (line, name, grams) => {
    expect(resolveIngredientLine(foodIndex, line)).toMatchObject({
      food: { name },
      grams: expect.closeTo(grams, 1),
      isAmountGuessed: false,
    });
  });

  it.each([
    ['no amount', 'avocado', 150],
    ['a vague count', 'a few tomatoes', 369],
    ['an implied amount', 'salt, to taste', 0.4],
    ['a measure that the food lacks', 'a handful of broccoli', 30],
    ['a number too large to be a count', 'chicken 150', 150],
  ])('marks the grams as guessed for %s', (_, line, grams) => {
    expect(resolveIngredientLine(foodIndex, line)).toMatchObject({ grams, isAmountGuessed: true });
  });

  it('returns the portion in which the amount was given', () => {
    expect(resolveIngredientLine(foodIndex, '2 slices of toast').portion).toEqual({ label: 'slice', grams: 26 });
  });

  it('does not read the start of a name as an amount', () => {
    expect(resolveIngredientLine(foodIndex, 'pound cake')).toMatchObject({ food: { name: 'Pound cake' }, grams: 61 });
  });

  it('keeps the name and weight of an unmatched food', () => {
    expect(resolveIngredientLine(foodIndex, '80 g samphire, rinsed')).toMatchObject({
      name: 'samphire',
      food: null,
      grams: 80,
    });
  });

  it('invents no grams for a count of an unmatched food', () => {
    expect(resolveIngredientLine(foodIndex, '2 cronuts').grams).toBeNull();
  });

  it.each([
    ['en-US', 1250],
    ['de-DE', 1.25],
  ])('reads "1,250 g" by the locale %s', (locale, grams) => {
    expect(resolveIngredientLine(foodIndex, '1,250 g salt', locale).grams).toBe(grams);
  });

  it.each([
    ['en-US', 473],
    ['en-GB', 568],
  ])('sizes a pint by the locale %s', (locale, grams) => {
    expect(resolveIngredientLine(foodIndex, 'a pint of beer', locale).grams).toBeCloseTo(grams, 0);
  });

  it.each([
    ['en-US', 'Potato chips'],
    ['en-GB', 'French fries'],
  ])('reads "chips" by the locale %s', (locale, name) => {
    expect(resolveIngredientLine(foodIndex, '100 g chips', locale).food?.name).toBe(name);
  });
});
