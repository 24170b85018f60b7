import { cleanIngredientLines, cleanStepLines } from '@core/meals/recipes/recipeText';

const INGREDIENTS_HEADING_PATTERN = /^ingredients:?$/i;
export const STEPS_HEADING_PATTERN = /^(?:instructions|directions|method|preparation|steps):?$/i;
const SENTENCE_END_PATTERN = /[.!]["”)]?$/;
const MIN_AMOUNT_LINE_FRACTION = 0.6;
/** More repetition means that the page lists the ingredients again in other units. */
const MIN_DISTINCT_LINE_FRACTION = 0.9;

interface RecipeSections {
  ingredientLines: string[];
  steps: string[];
}

function isIngredientList(lines: string[]): boolean {
  const amountLineCount = lines.filter((line) => /^\p{N}/u.test(line)).length;
  return (
    amountLineCount > lines.length * MIN_AMOUNT_LINE_FRACTION &&
    new Set(lines).size >= lines.length * MIN_DISTINCT_LINE_FRACTION
  );
}

/** Returns the lines between an ingredients heading and a steps heading, and the sentences that follow the latter. */
export function findRecipeSections(pageLines: string[]): RecipeSections | null {
  const ingredientsIndex = pageLines.findIndex((line) => INGREDIENTS_HEADING_PATTERN.test(line));
  const stepsIndex = pageLines.findIndex((line, index) => index > ingredientsIndex && STEPS_HEADING_PATTERN.test(line));
  if (ingredientsIndex < 0 || stepsIndex < 0) return null;

  const ingredientLines = cleanIngredientLines(pageLines.slice(ingredientsIndex + 1, stepsIndex));
  if (!isIngredientList(ingredientLines)) return null;

  const laterLines = pageLines.slice(stepsIndex + 1);
  const stepCount = laterLines.findIndex((line) => !SENTENCE_END_PATTERN.test(line));
  return { ingredientLines, steps: cleanStepLines(stepCount < 0 ? laterLines : laterLines.slice(0, stepCount)) };
}
