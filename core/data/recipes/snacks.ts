import type { IngredientDefinition, RecipeDefinition } from '../../src/meals/recipes/recipeDefinition';

export const SNACKS: RecipeDefinition[] = [
  {
    slug: 'cottage-cheese-pineapple',
    name: 'Cottage cheese with pineapple',
    servings: 1,
    ingredients: [
      ['Low-fat cottage cheese', 200],
      ['Pineapple', 100],
    ],
    steps: ['Dice the pineapple and spoon it over the cottage cheese.'],
  },
  {
    slug: 'apple-peanut-butter-yogurt',
    name: 'Apple with peanut butter yogurt',
    servings: 1,
    ingredients: [
      ['Apple', 1, 'medium'],
      ['Nonfat Greek yogurt', 120],
      ['Peanut butter', 1, 'tbsp'],
    ],
    steps: ['Stir the peanut butter into the yogurt.', 'Slice the apple for dipping.'],
  },
  {
    slug: 'hummus-crunchy-vegetables',
    name: 'Hummus with crunchy vegetables',
    servings: 1,
    ingredients: [
      ['Hummus', 5, 'tbsp'],
      ['Carrot', 2, 'medium'],
      ['Cucumber', 0.5, 'medium'],
    ],
    steps: ['Cut the vegetables into sticks and serve with the hummus.'],
  },
  {
    slug: 'chili-lime-edamame',
    name: 'Chili lime edamame',
    servings: 1,
    ingredients: [
      ['Edamame', 160],
      ['Lime juice', 1, 'tbsp'],
      ['Chili powder', 0.5, 'tsp'],
    ],
    steps: ['Boil the edamame for 4 minutes.', 'Drain and toss with the lime juice and chili powder.'],
  },
  {
    slug: 'tuna-rice-cakes',
    name: 'Tuna on rice cakes',
    servings: 1,
    ingredients: [
      ['Tuna, canned', 1, 'can'],
      ['Rice cakes', 2, 'cake'],
      ['Avocado', 0.25, 'medium'],
    ],
    steps: ['Mash the drained tuna with the avocado and pile it on the rice cakes.'],
  },
  {
    slug: 'minted-pea-dip-broccoli',
    name: 'Minted pea dip with broccoli',
    servings: 2,
    ingredients: [
      ['Peas', 280],
      ['Hemp seeds', 3, 'tbsp'],
      ['Broccoli', 250],
      ['Mint', 5],
      ['Lemon juice', 15],
    ],
    steps: [
      'Boil the peas for 2 minutes and blend them with the hemp seeds, mint and lemon juice.',
      'Serve with lightly steamed broccoli for dipping.',
    ],
  },
  {
    slug: 'crunchy-paprika-lentils',
    name: 'Crunchy paprika lentils',
    servings: 2,
    ingredients: [
      ['Lentils, cooked', 300],
      ['Paprika', 2, 'tsp'],
      ['Garlic powder', 1, 'tsp'],
    ],
    steps: [
      'Pat the lentils dry and toss them with the spices.',
      'Bake at 200 °C (400 °F) for 25 minutes, shaking the pan once.',
    ],
  },
  {
    slug: 'chocolate-almond-yogurt',
    name: 'Chocolate almond yogurt',
    servings: 1,
    ingredients: [
      ['Nonfat Greek yogurt', 200],
      ['Cocoa powder', 6],
      ['Almonds', 15],
      ['Honey', 7],
    ],
    steps: ['Stir the cocoa and honey into the yogurt and top with the chopped almonds.'],
  },
];

/** One serving of each plain food that a drafted day may add for its protein. */
export const PROTEIN_SIDES: IngredientDefinition[] = [
  ['Nonfat Greek yogurt', 170],
  ['Low-fat cottage cheese', 150],
  ['Whey protein powder', 1, 'scoop'],
  ['Soy protein isolate', 1, 'scoop'],
  ['Turkey breast, cooked', 80],
  ['Tuna, canned', 1, 'can'],
  ['Shrimp, cooked', 100],
  ['Pumpkin seeds', 30],
];
