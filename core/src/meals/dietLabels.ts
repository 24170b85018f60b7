import type { Food } from '../nutrition/food';
import { findByToken, type FoodIndex } from '../nutrition/matching/foodIndex';
import { tokenizeFoodText } from '../nutrition/matching/foodTokens';
import { ALLERGENS, DIETS } from '../profile/profileOptions';

type DietLabels = Pick<Food, 'allergens' | 'diet'>;

const MAX_PHRASE_TOKEN_COUNT = 4;

/** Words for a group of foods, which name no row of the food table. */
const GROUP_LABELS = new Map<string, DietLabels>([
  ['seafood', { allergens: ['fish', 'shellfish'], diet: 'pescatarian' }],
  ['shellfish', { allergens: ['shellfish'], diet: 'pescatarian' }],
  ['fish', { allergens: ['fish'], diet: 'pescatarian' }],
  ['nut', { allergens: ['tree_nuts', 'peanuts'], diet: 'vegan' }],
  ['wheat', { allergens: ['gluten'], diet: 'vegan' }],
  ['soy', { allergens: ['soy'], diet: 'vegan' }],
  ['meat', { allergens: [], diet: 'omnivore' }],
]);

/** Returns every known allergen of `parts` and their least strict known diet. */
export function combineLabels(parts: readonly DietLabels[]): DietLabels {
  return {
    allergens: ALLERGENS.filter((allergen) => parts.some((part) => part.allergens?.includes(allergen))),
    diet: DIETS.find((diet) => parts.some((part) => part.diet === diet)) ?? null,
  };
}

function findPhraseLabels(index: FoodIndex, tokens: string[]): DietLabels | undefined {
  const text = tokens.join(' ');
  return (
    GROUP_LABELS.get(text) ??
    findByToken(index, tokens[0] ?? '').find(
      ({ food, getPhrases }) => food.rank !== undefined && getPhrases().some((phrase) => phrase.join(' ') === text),
    )?.food
  );
}

/** Returns the longest prefix of `tokens` that names a common food, so that "peanut butter" is not read as butter. */
function findLeadingFood(index: FoodIndex, tokens: string[]): { labels: DietLabels; tokenCount: number } | null {
  for (let tokenCount = tokens.length; tokenCount > 0; tokenCount -= 1) {
    const labels = findPhraseLabels(index, tokens.slice(0, tokenCount));
    if (labels) return { labels, tokenCount };
  }
  return null;
}

/** Combines the labels of every common food that `text` mentions: "shrimp paste" has those of shrimp. */
export function inferLabels(index: FoodIndex, text: string): DietLabels {
  const tokens = tokenizeFoodText(text);
  const mentionedLabels: DietLabels[] = [];
  let start = 0;
  while (start < tokens.length) {
    const match = findLeadingFood(index, tokens.slice(start, start + MAX_PHRASE_TOKEN_COUNT));
    if (match) mentionedLabels.push(match.labels);
    start += match?.tokenCount ?? 1;
  }
  return combineLabels(mentionedLabels);
}
