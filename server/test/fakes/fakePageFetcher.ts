import { Problem } from '../../src/http/problem';
import type { PageFetcher } from '../../src/recipes/pageFetcher';

const STRUCTURED_RECIPE = {
  '@type': 'Recipe',
  name: 'Weeknight tomato pasta',
  recipeYield: '2 servings',
  recipeIngredient: [
    '2½ tbsp olive oil',
    '1 (14 oz) can tomatoes',
    '2–3 cloves garlic',
    '180 g spaghetti',
    '1 tsp zhoug',
  ],
  recipeInstructions: ['Simmer the garlic and tomatoes in the oil.', 'Toss with the boiled spaghetti.'],
  nutrition: { calories: '586 kcal', proteinContent: '16 g', carbohydrateContent: '84 g', fatContent: '20 g' },
};

const SAMPLE_PAGES = {
  'https://recipes.invalid/pasta': `<script type="application/ld+json">${JSON.stringify(STRUCTURED_RECIPE)}</script>`,
  'https://recipes.invalid/pancakes': `<h1>Two-ingredient pancakes</h1><p>Serves 1</p>
    <h2>Ingredients</h2><ul><li>2 eggs</li><li>1 banana</li></ul><h2>Method</h2><p>Mash, whisk and fry.</p>`,
  'https://recipes.invalid/about': '<h1>About us</h1><p>We like food.</p>',
};

/** Serves `htmlByUrl` from memory and opens no connection. */
export function createFakePageFetcher(htmlByUrl: Record<string, string> = SAMPLE_PAGES): PageFetcher {
  return {
    async fetchPage(url) {
      const html = htmlByUrl[url];
      if (html === undefined) throw new Problem(422, 'page_unreachable', `The fake has no page for url ${url}`);
      return html;
    },
  };
}
