import { describe, expect, it } from 'vitest';

import { createPortion } from '../../src/foods/portions';

describe('createPortion', () => {
  it.each([
    ['.5 cup, chopped', 78, { label: 'cup', grams: 156 }],
    ['2 Tablespoons', 30, { label: 'tbsp', grams: 15 }],
    ['3 COOKIES (33 g)', 33, { label: 'cookie', grams: 11 }],
    ['¼ pizza', 120, { label: 'pizza', grams: 480 }],
    ['8 OZA', 240, { label: 'fl oz', grams: 30 }],
  ])('converts "%s" to one unit', (description, totalGrams, expected) => {
    expect(createPortion(description, totalGrams)).toEqual(expected);
  });

  it.each(['', '3 oz', '100 GRM', '250ml', '0 slices'])('returns null for "%s"', (description) => {
    expect(createPortion(description, 85)).toBeNull();
  });
});
