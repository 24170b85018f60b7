import { toggleItem } from '@core/collections/lists';
import { computeServingTotals, type RecipeContent } from '@core/meals/recipes/recipeServing';
import type { RecordFields } from '@core/records/entities';
import type { Recipe } from '@core/records/schemas/meals';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { FoodItemList } from '@/components/food/items/FoodItemList';
import { MEAL_OPTIONS } from '@/components/food/items/MealChip';
import { TotalsRow } from '@/components/food/items/TotalsRow';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { IconButton } from '@/components/ui/controls/IconButton';
import { FieldError } from '@/components/ui/controls/TextField';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useSaveAndClose } from '@/hooks/food/useSaveAndClose';
import { describeOmittedIngredients } from '@/lib/meals/describeMeals';
import { appendIngredients, readRecipeForm, type RecipeForm } from '@/lib/meals/recipeForm';
import { closeScreen } from '@/lib/navigation';

import { PasteIngredientsSheet } from './PasteIngredientsSheet';
import { RecipeFields } from './RecipeFields';
import { StepFields } from './StepFields';

interface RecipeEditorProps {
  title: string;
  initialForm: RecipeForm;
  /** The member's recipe that saving replaces. Without it, saving creates one. */
  storedRecipe?: RecipeContent;
  /** True when `initialForm` is itself unsaved work, as after an import. */
  isUnsaved?: boolean;
  startsWithPaste?: boolean;
}

/** Closes the editor and the recipe's own screen, from which it was opened. */
function closeRecipeScreens(): void {
  router.dismiss(2);
}

function SourceText({ text }: { text: string | null | undefined }): ReactElement | null {
  return text ? (
    <Text variant="caption" color="textTertiary">
      “{text}”
    </Text>
  ) : null;
}

function EditorTotals({ fields, hasServings }: { fields: RecordFields<Recipe>; hasServings: boolean }): ReactElement {
  const omissionNote = describeOmittedIngredients([fields]);
  return (
    <Column>
      <Row wrap gap={0} justify="space-between">
        <Text variant="overline" color="textTertiary">
          {hasServings || fields.statedNutrients ? 'One serving' : 'Whole recipe'}
        </Text>
        {omissionNote !== null && (
          <Text variant="badge" color="warning">
            {omissionNote}
          </Text>
        )}
      </Row>
      <TotalsRow items={[computeServingTotals(fields)]} />
    </Column>
  );
}

export function RecipeEditor({
  title,
  initialForm,
  storedRecipe,
  isUnsaved = false,
  startsWithPaste = false,
}: RecipeEditorProps): ReactElement {
  const [form, setForm] = useState(initialForm);
  const [hasEdits, setHasEdits] = useState(isUnsaved);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isPasting, setIsPasting] = useState(startsWithPaste);
  const { saveAndClose, discardSheet } = useSaveAndClose(hasEdits);
  const { fields, errors } = readRecipeForm(form);
  const hasErrors = Object.values(errors).some(Boolean);

  function updateForm(getChanges: (current: RecipeForm) => Partial<RecipeForm>): void {
    setHasEdits(true);
    setForm((current) => ({ ...current, ...getChanges(current) }));
  }

  async function saveRecipe(): Promise<void> {
    setShowsErrors(true);
    if (hasErrors) return;
    const record = { ...fields, id: storedRecipe?.id ?? randomUUID() };
    const leaveScreen = storedRecipe ? closeScreen : (): void => router.replace(`/recipes/${record.id}`);
    await saveAndClose({ entity: 'recipes', record }, `${record.name} saved`, leaveScreen);
  }

  function deleteRecipe(record: RecipeContent): void {
    void saveAndClose({ entity: 'recipes', record, isDeleted: true }, `${record.name} deleted`, closeRecipeScreens);
  }

  const deleteButton = storedRecipe && (
    <IconButton icon={Trash} color="danger" label="Delete recipe" onPress={() => deleteRecipe(storedRecipe)} />
  );
  const footer = (
    <>
      <EditorTotals fields={fields} hasServings={errors.servings === null} />
      {showsErrors && hasErrors && (
        <FieldError message={errors.ingredients ?? errors.steps ?? 'Check the fields at the top to save.'} />
      )}
      <Button label="Save recipe" onPress={saveRecipe} />
    </>
  );
  return (
    <Screen header={<ScreenHeader isModal title={title} trailing={deleteButton} />} footer={footer}>
      <ScreenScroll>
        <RecipeFields
          form={form}
          errors={showsErrors ? errors : null}
          onChange={(changes) => updateForm(() => changes)}
        />
        <Section title="Ingredients">
          <FoodItemList
            items={form.items}
            updateItems={(update) => updateForm(({ items }) => ({ items: update(items) }))}
            renderItemFooter={(item) => <SourceText text={form.sourceLinesByItemId[item.id]?.text} />}
          />
          <Button icon={ClipboardPaste} label="Paste a list" variant="secondary" onPress={() => setIsPasting(true)} />
        </Section>
        <StepFields steps={form.steps} onChange={(steps) => updateForm(() => ({ steps }))} />
        <Section title="Suggest it for">
          <ChipGroup
            options={MEAL_OPTIONS}
            selectedValues={form.meals}
            onPress={(meal) => updateForm(({ meals }) => ({ meals: toggleItem(meals, meal) }))}
          />
        </Section>
      </ScreenScroll>
      {isPasting && (
        <PasteIngredientsSheet
          onSubmit={(ingredients) => updateForm((current) => appendIngredients(current, ingredients))}
          onClose={() => setIsPasting(false)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
