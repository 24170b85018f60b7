import type { RecipeDefinition } from '../../src/meals/recipes/recipeDefinition';

export const FISH_MAINS: RecipeDefinition[] = [
  {
    slug: 'roast-salmon-quinoa-broccoli',
    name: 'Roast salmon with quinoa and broccoli',
    servings: 2,
    ingredients: [
      ['Salmon, raw', 2, 'fillet'],
      ['Quinoa, dry', 90],
      ['Broccoli', 300],
      ['Lemon', 0.5, 'medium'],
    ],
    steps: [
      'Simmer the quinoa for 15 minutes.',
      'Roast the salmon and broccoli at 200 °C (400 °F) for 12 to 15 minutes.',
      'Squeeze the lemon over everything.',
    ],
  },
  {
    slug: 'cod-tomatoes-white-beans',
    name: 'Cod with tomatoes and white beans',
    servings: 2,
    ingredients: [
      ['Cod, raw', 380],
      ['Canned white beans', 300],
      ['Canned tomatoes', 1, 'can'],
      ['Black olives', 40],
      ['Garlic', 2, 'clove'],
      ['Olive oil', 1, 'tbsp'],
    ],
    steps: [
      'Fry the sliced garlic in the oil. Add the tomatoes, beans and olives and simmer for 10 minutes.',
      'Lay the cod on top, cover and cook for 8 minutes, until it flakes.',
    ],
  },
  {
    slug: 'tuna-chickpea-salad',
    name: 'Tuna and chickpea salad',
    servings: 2,
    ingredients: [
      ['Tuna, canned', 2, 'can'],
      ['Canned chickpeas', 1, 'can'],
      ['Cucumber', 1, 'medium'],
      ['Tomato', 2, 'medium'],
      ['Olive oil', 1.5, 'tbsp'],
      ['Lemon juice', 30],
      ['Parsley', 15],
    ],
    steps: [
      'Drain the tuna and chickpeas and dice the vegetables.',
      'Toss with the oil, lemon juice and chopped parsley.',
    ],
  },
  {
    slug: 'garlic-shrimp-rice-noodles',
    name: 'Garlic shrimp with rice noodles',
    servings: 2,
    ingredients: [
      ['Shrimp, raw', 400],
      ['Rice noodles, dry', 110],
      ['Snow peas', 200],
      ['Garlic', 3, 'clove'],
      ['Tamari', 2, 'tbsp'],
      ['Canola oil', 1, 'tbsp'],
      ['Lime juice', 1, 'tbsp'],
    ],
    steps: [
      'Soak the noodles in boiling water until tender.',
      'Fry the shrimp, snow peas and garlic in the oil until the shrimp are pink.',
      'Toss with the noodles, tamari and lime juice.',
    ],
  },
  {
    slug: 'fish-tacos-lime-slaw',
    name: 'Fish tacos with lime slaw',
    servings: 2,
    ingredients: [
      ['Tilapia, raw', 360],
      ['Corn tortilla', 6, 'medium'],
      ['Red cabbage', 160],
      ['Avocado', 0.5, 'medium'],
      ['Lime juice', 2, 'tbsp'],
      ['Chili powder', 2, 'tsp'],
      ['Olive oil', 2, 'tsp'],
    ],
    steps: [
      'Shred the cabbage and toss it with the lime juice.',
      'Dust the fish with the chili powder and fry it in the oil, 3 minutes a side.',
      'Flake it into the warm tortillas with the slaw and avocado.',
    ],
  },
  {
    slug: 'teriyaki-salmon-rice-bowl',
    name: 'Teriyaki salmon rice bowl',
    servings: 2,
    ingredients: [
      ['Salmon, raw', 280],
      ['White rice, dry', 100],
      ['Edamame', 150],
      ['Cucumber', 0.5, 'medium'],
      ['Teriyaki sauce', 3, 'tbsp'],
    ],
    steps: [
      'Cook the rice and the edamame.',
      'Sear the salmon for 4 minutes a side, then glaze it with the sauce.',
      'Serve over the rice with the edamame and sliced cucumber.',
    ],
  },
  {
    slug: 'tuna-nicoise',
    name: 'Tuna niçoise',
    servings: 2,
    ingredients: [
      ['Tuna, canned', 2, 'can'],
      ['Egg', 3, 'large'],
      ['Potato, raw', 2, 'medium'],
      ['Green beans', 200],
      ['Black olives', 30],
      ['Olive oil', 1, 'tbsp'],
      ['Mustard', 2, 'tsp'],
    ],
    steps: [
      'Boil the cubed potatoes for 12 minutes, adding the eggs after 4 minutes and the beans after 8.',
      'Whisk the oil and mustard with a spoonful of water.',
      'Arrange everything with the tuna and olives, and dress while warm.',
    ],
  },
];
