import type { RecipeDefinition } from '../../src/meals/recipes/recipeDefinition';

export const VEGETARIAN_MAINS: RecipeDefinition[] = [
  {
    slug: 'shakshuka-chickpeas',
    name: 'Shakshuka with chickpeas',
    servings: 2,
    ingredients: [
      ['Egg', 5, 'large'],
      ['Canned tomatoes', 1, 'can'],
      ['Canned chickpeas', 150],
      ['Red bell pepper', 1, 'medium'],
      ['Feta', 50],
      ['Cumin', 1, 'tsp'],
      ['Olive oil', 1, 'tsp'],
    ],
    steps: [
      'Soften the sliced pepper in the oil. Add the cumin, tomatoes and chickpeas and simmer for 10 minutes.',
      'Crack in the eggs, cover and cook until the whites set.',
      'Crumble over the feta.',
    ],
  },
  {
    slug: 'spinach-cottage-cheese-pasta-bake',
    name: 'Spinach and cottage cheese pasta bake',
    servings: 4,
    ingredients: [
      ['Whole wheat pasta, dry', 260],
      ['Low-fat cottage cheese', 600],
      ['Spinach', 300],
      ['Marinara sauce', 450],
      ['Part-skim mozzarella', 140],
    ],
    steps: [
      'Boil the pasta for 2 minutes less than the package says, adding the spinach at the end.',
      'Mix with the sauce and cottage cheese and top with the mozzarella.',
      'Bake at 200 °C (400 °F) for 20 minutes.',
    ],
  },
  {
    slug: 'egg-fried-rice-edamame',
    name: 'Egg fried rice with edamame',
    servings: 2,
    ingredients: [
      ['Brown rice, cooked', 260],
      ['Egg', 3, 'large'],
      ['Egg white', 4, 'large'],
      ['Edamame', 200],
      ['Green onion', 3, 'medium'],
      ['Tamari', 2, 'tbsp'],
      ['Sesame oil', 9],
    ],
    steps: [
      'Fry the rice and edamame in the oil over high heat.',
      'Push them aside and scramble the eggs and whites in the pan.',
      'Toss with the tamari and sliced green onions.',
    ],
  },
  {
    slug: 'potato-pea-frittata',
    name: 'Potato and pea frittata',
    servings: 3,
    ingredients: [
      ['Egg', 6, 'large'],
      ['Egg white', 6, 'large'],
      ['Low-fat cottage cheese', 250],
      ['Potato, raw', 2, 'medium'],
      ['Peas', 200],
      ['Olive oil', 2, 'tsp'],
    ],
    steps: [
      'Slice the potatoes thinly and cook them in the oil in a covered ovenproof pan until tender.',
      'Beat the eggs, whites and cottage cheese, add the peas and pour over.',
      'Bake at 190 °C (375 °F) for 20 minutes, until set.',
    ],
  },
  {
    slug: 'greek-lentil-salad',
    name: 'Greek lentil salad',
    servings: 2,
    ingredients: [
      ['Lentils, cooked', 440],
      ['Feta', 80],
      ['Cucumber', 1, 'medium'],
      ['Tomato', 2, 'medium'],
      ['Olive oil', 2, 'tsp'],
      ['Lemon juice', 30],
      ['Oregano', 1, 'tsp'],
    ],
    steps: [
      'Dice the cucumber and tomatoes.',
      'Toss with the lentils, oil, lemon juice and oregano, and top with the feta.',
    ],
  },
];
