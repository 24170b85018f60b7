import { RECIPE_SERVINGS_RANGE } from '@core/meals/mealOptions';
import { listIngredientConflicts, listUncheckedIngredients } from '@core/meals/recipes/recipeConflicts';
import { createRecipeServing, type RecipeContent } from '@core/meals/recipes/recipeServing';
import { scaleItem } from '@core/nutrition/diary/draftItems';
import { formatGrams, formatKcal, formatServing } from '@core/nutrition/diary/formatServing';
import type { FoodIndex } from '@core/nutrition/matching/foodIndex';
import type { Ingredient } from '@core/records/schemas/meals';
import { formatCount } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TotalsRow } from '@/components/food/items/TotalsRow';
import { Stepper } from '@/components/ui/controls/Stepper';
import { Card, HeroCard, ListCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';
import { joinFoodNames } from '@/lib/food/describeLog';

import { BadgeRow } from '../BadgeRow';
import { RecipeBadges } from './RecipeBadges';

/** Prefers the written line, which states the amount for the original servings only. */
function describeAmount(ingredient: Ingredient, isScaled: boolean): string | null {
  const { text, grams } = ingredient;
  if (grams === null) return text;
  if (text === null || isScaled) return formatServing(ingredient);
  return text.includes(formatGrams(grams)) ? text : `${text} · ${formatGrams(grams)}`;
}

function IngredientRow({
  index,
  ingredient,
  factor,
}: {
  index: FoodIndex;
  ingredient: Ingredient;
  factor: number;
}): ReactElement {
  const profile = useProfile();
  const scaled = scaleItem(ingredient, factor);
  const kcalText = formatKcal(scaled.kcal, scaled.isEstimate);
  return (
    <ListRow
      title={ingredient.name}
      subtitle={describeAmount(scaled, factor !== 1)}
      trailing={
        <Text variant="numberSmall" accessibilityLabel={`${kcalText} kcal`}>
          {kcalText}
        </Text>
      }
    >
      <BadgeRow
        conflicts={listIngredientConflicts(index, [ingredient], profile)}
        notes={ingredient.kcal === null ? ['No match yet'] : []}
        noteColor="warning"
      />
    </ListRow>
  );
}

function StepList({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Section title="Steps">
      <Card gap={14}>
        {steps.map((step, stepIndex) => (
          <Row key={stepIndex} align="flex-start">
            <Text variant="numberSmall" color="nutrition" style={styles.stepNumber}>
              {stepIndex + 1}
            </Text>
            <Text fill selectable>
              {step}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

/** A recipe's nutrients, its ingredients for any number of servings, and its steps. */
export function RecipeDetails({ index, recipe }: { index: FoodIndex; recipe: RecipeContent }): ReactElement {
  const [chosenServings, setChosenServings] = useState<number | null>(null);
  const uncheckedIngredients = listUncheckedIngredients(index, recipe.ingredients, useProfile());
  const servings = chosenServings ?? recipe.servings;
  const serving = createRecipeServing(recipe);
  const weightText =
    serving.grams && `${formatGrams(serving.grams)} ${recipe.cookedWeightG ? 'cooked' : 'before cooking'}`;
  return (
    <>
      <HeroCard gap={4}>
        <Text variant="overline" color="textTertiary">
          One serving
        </Text>
        <TotalsRow items={[serving]} />
        <Text variant="caption" color="textTertiary">
          {[weightText, recipe.statedNutrients ? 'Nutrition from the page' : 'From the ingredients']
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <RecipeBadges index={index} recipe={recipe} />
      </HeroCard>
      <Section title="Ingredients">
        <ListCard>
          <ListRow
            title={`For ${formatCount(servings, 'serving')}`}
            titleVariant="titleSmall"
            control={
              <Stepper
                label="servings to cook"
                value={servings}
                range={RECIPE_SERVINGS_RANGE}
                onChange={setChosenServings}
              />
            }
          />
          {recipe.ingredients.map((ingredient, ingredientIndex) => (
            <IngredientRow
              key={ingredientIndex}
              index={index}
              ingredient={ingredient}
              factor={servings / recipe.servings}
            />
          ))}
        </ListCard>
        {uncheckedIngredients.length > 0 && (
          <Text variant="caption" color="textTertiary">
            Check these against your diet and allergies yourself: {joinFoodNames(uncheckedIngredients)}
          </Text>
        )}
      </Section>
      {recipe.steps.length > 0 && <StepList steps={recipe.steps} />}
    </>
  );
}

const styles = StyleSheet.create({ stepNumber: { minWidth: 20 } });
