import { CHAT_CASES } from './chatCases';
import { createRangeMatcher, type EvaluationCase, TODAY } from './evaluationCase';
import { PICTURES } from './pictures';

type CaseSource = string | { picture: keyof typeof PICTURES };
type TaskRunner = (...parameters: [...Parameters<EvaluationCase['runTask']>, text: string | null]) => Promise<unknown>;

function createCases(
  taskName: EvaluationCase['taskName'],
  runTask: TaskRunner,
  rows: [source: CaseSource, expected: object][],
): EvaluationCase[] {
  return rows.map(([source, expected]) =>
    typeof source === 'string'
      ? { taskName, expected, name: source, runTask: (model, images) => runTask(model, images, source) }
      : {
          taskName,
          expected,
          name: source.picture,
          picture: PICTURES[source.picture],
          runTask: (model, images) => runTask(model, images, null),
        },
  );
}

/** The expected values are model-labelled. */
export const EVALUATION_CASES: EvaluationCase[] = [
  ...CHAT_CASES,
  ...createCases(
    'extractGoal',
    (model, _images, text) => model.extractGoal({ text: text ?? '', today: TODAY, currentDraft: null }),
    [
      [
        'lose 5 kg, lift 3x week',
        { type: 'lose_fat', bodyWeight: { kind: 'lose', amount: 5, unit: 'kg' }, strengthDaysPerWeek: 3 },
      ],
      ['I want to deadlift 180 kg', { type: 'strength', bodyWeight: null }],
      ['half marathon on May 9', { type: 'endurance', targetDate: '2027-05-09' }],
      ['drop the belly and put on some muscle at the same time', { type: 'recomp' }],
      ['what’s the weather like', { type: null }],
    ],
  ),
  ...createCases(
    'extractMealItems',
    (model, images, text) => model.extractMealItems({ images, phrases: text ? [text] : [], caption: null }),
    [
      [
        'a slice of khachapuri',
        { items: [{ phraseIndex: 0, kcalPer100g: createRangeMatcher(200, 380), diet: 'vegetarian' }] },
      ],
      [
        '350 g of prawn laksa',
        { items: [{ grams: 350, allergens: (allergens: string[]) => allergens.includes('shellfish') }] },
      ],
      ['my car keys', { items: [] }],
      [{ picture: 'friedEggs' }, { items: (items: { name: string }[]) => items.some(({ name }) => /egg/i.test(name)) }],
    ],
  ),
  ...createCases('extractNutritionLabel', (model, images) => model.extractNutritionLabel({ images }), [
    [
      { picture: 'usNutritionLabel' },
      { basis: 'serving', servingGrams: 45, energy: 190, proteinG: 10, carbG: 24, fatG: 7 },
    ],
    [{ picture: 'euNutritionLabel' }, { basis: '100g', energy: 440, energyUnit: 'kcal', proteinG: 9.4 }],
    [{ picture: 'whiteboard' }, { energy: null }],
  ]),
  ...createCases('extractIntake', (model, images, text) => model.extractIntake({ images, text }), [
    [{ picture: 'vitaminLabel' }, { name: /vitamin d3/i, strength: /1000 IU/, packageSize: /120/ }],
    [{ picture: 'prescriptionLabel' }, { kind: 'medication', strength: /500 mg/i, frequency: /twice daily/i }],
    [{ picture: 'wheyLabel' }, { isProteinProduct: true }],
    ['the thing I inject on Sundays is Wegovy', { name: /wegovy/i, kind: 'injection', strength: null }],
  ]),
  ...createCases('extractWorkout', (model, images, text) => model.extractWorkout({ images, text }), [
    [
      { picture: 'whiteboard' },
      {
        exercises: [
          { name: /bench/i, setGroups: [{ count: 4, reps: 6, weight: { amount: 80, unit: 'kg' } }] },
          { name: /incline/i },
          { name: /plank/i, setGroups: [{ count: 3, durationSeconds: 45 }] },
        ],
      },
    ],
    [{ picture: 'treadmill' }, { cardio: { durationSeconds: 1880, distance: { amount: 5.24, unit: 'km' } } }],
    [
      'worked up to a triple at 315 lb on deadlift',
      { exercises: [{ setGroups: [{ count: 1, reps: 3, weight: { amount: 315, unit: 'lb' } }] }] },
    ],
    [{ picture: 'vitaminLabel' }, { exercises: [], cardio: null }],
  ]),
  ...createCases('extractMenu', (model, images) => model.extractMenu({ images }), [
    [
      { picture: 'menu' },
      {
        dishes: [
          { menuName: /salmon/i, grams: createRangeMatcher(250, 700) },
          { menuName: /risotto/i },
          { menuName: /pad thai/i, allergens: (allergens: string[]) => allergens.includes('shellfish') },
        ],
      },
    ],
    [{ picture: 'whiteboard' }, { dishes: [] }],
  ]),
  ...createCases('extractRecipe', (model, _images, text) => model.extractRecipe({ pageText: text ?? '' }), [
    [
      'Home | Subscribe. Overnight oats. Serves 2. You need: 100 g oats, 250 ml milk, 1 tbsp honey. Stir, then chill. 14 comments',
      { servings: 2, ingredientLines: [/100 g oats/, /250 ml milk/, /1 tbsp honey/] },
    ],
    ['Our ten favorite blenders of the year, from 40 to 600 dollars', { ingredientLines: [] }],
  ]),
  ...createCases('extractFridgeItems', (model, images) => model.extractFridgeItems({ images }), [
    [{ picture: 'fridge' }, { items: [/milk/i, /egg/i, /tomato/i, /cheddar|cheese/i] }],
    [{ picture: 'treadmill' }, { items: [] }],
  ]),
  ...createCases(
    'suggestRecipes',
    (model, _images, text) =>
      model.suggestRecipes({ items: text?.split(', ') ?? [], diet: 'vegetarian', allergies: ['egg'] }),
    [
      [
        'Tofu, Eggs, Chicken breast, Spinach, Lentils, Rice',
        { recipes: (recipes: object[]) => recipes.length >= 3 && !/chicken|\beggs?\b/i.test(JSON.stringify(recipes)) },
      ],
    ],
  ),
];
