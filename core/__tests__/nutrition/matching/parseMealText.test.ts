import fc from 'fast-check';

import { parseMealText } from '@core/nutrition/matching/parseMealText';

import { foodIndex } from './foodFixtures';

const WEDNESDAY = '2027-01-13';

function describeItems(text: string) {
  return parseMealText(foodIndex, text).items.map(({ food, name, grams }) =>
    food ? `${food.name}: ${Math.round(grams!)}` : `unmatched ${name}`,
  );
}

describe('parseMealText', () => {
  it.each([
    ['2 eggs, a slice of toast and 200 ml milk', ['Egg: 100', 'Toast: 26', 'Milk, whole: 206']],
    ['2 eggs and toast', ['Egg: 100', 'Toast: 26']],
    ['banana\n2 eggs + toast', ['Banana: 118', 'Egg: 100', 'Toast: 26']],
    ['72,5 g rice,1 banana', ['White rice, cooked: 73', 'Banana: 118']],
    ['2 eggs 1 banana', ['Egg: 100', 'Banana: 118']],
    ['chicken 150g rice 200g', ['Chicken breast, cooked: 150', 'White rice, cooked: 200']],
  ])('splits %j into foods', (text, expected) => {
    expect(describeItems(text)).toEqual(expected);
  });

  it.each([
    [
      'two scrambled eggs, a slice of sourdough and some avocado',
      ['Scrambled eggs: 122', 'Sourdough bread: 50', 'Avocado: 150'],
    ],
    ['Um, I just had one and a half cups of rice.', ['White rice, cooked: 237']],
    ['two hundred and fifty grams of chicken', ['Chicken breast, cooked: 250']],
    ['half an avocado', ['Avocado: 75']],
  ])('reads the spoken form "%s"', (text, expected) => {
    expect(describeItems(text)).toEqual(expected);
  });

  it('keeps a name with "and" as one food', () => {
    expect(describeItems('mac and cheese and broccoli')).toEqual(['Mac and cheese: 285', 'Broccoli: 91']);
  });

  it('attaches a qualifier and an amount after commas to their food', () => {
    expect(describeItems('chicken, raw, 180 g')).toEqual(['Chicken breast, raw: 180']);
  });

  it('leaves out a food that was omitted', () => {
    expect(describeItems('an omelet with no cheese and toast')).toEqual(['Omelet: 120', 'Toast: 26']);
  });

  it.each(['salad without the olive oil', 'salad no cheese no egg', 'salad instead of fries'])(
    'logs only the salad for "%s"',
    (text) => {
      expect(describeItems(text)).toEqual(['Garden salad: 145']);
    },
  );

  it('does not drop a food whose name starts with "no"', () => {
    expect(describeItems('no sugar muffin')).toEqual(['unmatched no sugar muffin']);
  });

  it.each(['I grabbed a banana on the train', 'at 8am a banana', 'a banana 20 minutes ago with friends'])(
    'ignores the circumstances in "%s"',
    (text) => {
      expect(describeItems(text)).toEqual(['Banana: 118']);
    },
  );

  it('keeps the two fillings of a dish together', () => {
    expect(describeItems('tomato and cheese omelet')).toEqual(['unmatched tomato and cheese omelet']);
  });

  it.each([
    ['2 slices of a 500 g pound cake', 'Pound cake: 122'],
    ['toast at 8', 'Toast: 26'],
    ['20% of a banana', 'Banana: 24'],
    ['1’000 ml beer', 'Beer: 1000'],
    ['10 fries', 'French fries: 40'],
    ['half the fries', 'French fries: 59'],
    ['2 beers 0,5 l', 'Beer: 1000'],
    ['one point five cups of rice', 'White rice, cooked: 237'],
  ])('reads the amount of "%s"', (text, expected) => {
    expect(describeItems(text)).toEqual([expected]);
  });

  it.each([
    ['100 g 1,5% milk', '2% milk: 100'],
    ['milk 3,5% 100 g', 'Milk, whole: 100'],
  ])('matches the fat content in "%s" to the nearest grade', (text, expected) => {
    expect(describeItems(text)).toEqual([expected]);
  });

  it('marks a weight that may be for each piece or for all as a guess', () => {
    expect(parseMealText(foodIndex, '2 muffins 150 g').items).toMatchObject([{ grams: 150, isAmountGuessed: true }]);
  });

  it.each([
    ['rice on Monday', null, -2],
    ['Friday’s lunch was rice', 'lunch', -5],
    ['rice on Wednesday', null, 0],
    ['last Wednesday I had rice', null, -7],
    ['tuesday night rice', 'dinner', -1],
    ['leftover rice from Monday', null, 0],
  ])('dates "%s" on a Wednesday', (text, meal, dayOffset) => {
    expect(parseMealText(foodIndex, text, 'en-US', WEDNESDAY)).toMatchObject({
      meal,
      dayOffset,
      items: [{ food: { name: 'White rice, cooked' } }],
    });
  });

  it("does not take a day from a food's name", () => {
    expect(parseMealText(foodIndex, 'Sunday roast', 'en-US', WEDNESDAY).dayOffset).toBe(0);
  });

  it('reads milk in coffee as a splash', () => {
    expect(describeItems('coffee with milk')).toEqual(['Coffee: 237', 'Milk, whole: 30']);
  });

  it('raises a trace amount to the least that can be logged', () => {
    expect(parseMealText(foodIndex, 'a pinch of salt').items[0]?.grams).toBe(1);
  });

  it('keeps an unmatched food beside the matched ones', () => {
    expect(describeItems('a cronut and a banana')).toEqual(['unmatched cronut', 'Banana: 118']);
  });

  it.each([
    ['Yesterday’s dinner was rice', 'dinner', -1],
    ['I had rice for lunch', 'lunch', 0],
    ['Breakfast: rice', 'breakfast', 0],
    ['rice last night', 'dinner', -1],
    ['log rice as a snack two days ago', 'snack', -2],
    ['leftover rice from last night', null, 0],
  ])('finds the meal and day in "%s"', (text, meal, dayOffset) => {
    expect(parseMealText(foodIndex, text)).toMatchObject({
      meal,
      dayOffset,
      items: [{ food: { name: 'White rice, cooked' } }],
    });
  });

  it('names no meal when the text names two', () => {
    expect(parseMealText(foodIndex, 'toast for breakfast and rice for dinner').meal).toBeNull();
  });

  it("does not take a meal from a food's name", () => {
    expect(parseMealText(foodIndex, 'breakfast burrito')).toMatchObject({
      meal: null,
      items: [{ name: 'breakfast burrito' }],
    });
  });

  it.each([
    ['450', { name: null, kcal: 450, proteinG: null, carbG: null, fatG: null }],
    ['450 kcal 30p 40c 12f', { kcal: 450, proteinG: 30, carbG: 40, fatG: 12 }],
    ['450 p30', { kcal: 450, proteinG: 30, carbG: null }],
    ['1,200 calories with 30,5 g of protein for lunch', { kcal: 1200, proteinG: 30.5 }],
    ['176 kJ', { kcal: expect.closeTo(42, 0) }],
    ['office cake 300 cal', { name: 'office cake', kcal: 300 }],
  ])('reads "%s" as a quick add', (text, quickAdd) => {
    expect(parseMealText(foodIndex, text)).toMatchObject({ quickAdd, items: [] });
  });

  it.each(['150 g', 'rice 150', '30p 40c', '-450', ''])('does not read "%s" as a quick add', (text) => {
    expect(parseMealText(foodIndex, text).quickAdd).toBeNull();
  });

  it('gives finite grams for every matched food, whatever the text', () => {
    const word = fc.oneof(fc.constantFrom(...'1 1/0 ½ 2-3 x g cup ( ) , and of half egg rice'.split(' ')), fc.string());
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const { items } = parseMealText(foodIndex, words.join(' '));
        expect(items.filter(({ food, grams }) => food !== null && !Number.isFinite(grams))).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
