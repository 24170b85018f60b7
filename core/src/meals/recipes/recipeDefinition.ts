/** The name of a common food, with a weight in grams or a count of one of that food's portions. */
export type IngredientDefinition = [foodName: string, amount: number, portionLabel?: string];

export interface RecipeDefinition {
  /** Stored in plan entries, so it never changes. */
  slug: string;
  name: string;
  servings: number;
  ingredients: IngredientDefinition[];
  steps: string[];
}
