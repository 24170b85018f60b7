import type { DraftItem, FoodServing } from '../../records/schemas/food';
import { capitalizeText } from '../../text/normalizeText';
import { isInRange } from '../../units/ranges';
import { computeNutrients, findPortion, type Food, type Portion } from '../food';
import { ENTRY_KCAL_RANGE, ENTRY_MACRO_RANGE, GRAMS_RANGE } from '../foodOptions';
import type { ParsedMeal } from '../matching/parseMealText';
import type { ResolvedItem } from '../matching/resolveIngredientLine';

export const QUICK_ADD_NAME = 'Quick add';
const MAX_NAME_LENGTH = 200;

export interface ServingAmount {
  grams: number;
  portion: Portion | null;
}

export interface EditableItem extends DraftItem {
  /** The amount field's text while it is not a positive number. The other fields keep the last valid amount. */
  invalidAmountText?: string;
}

export type ItemProblem = 'unmatched' | 'amount_out_of_range' | 'nutrients_out_of_range';

type ServingFields = Pick<DraftItem, keyof FoodServing>;

function getDefaultAmount(food: Food): ServingAmount {
  const portion = food.portions.find(({ grams }) => isInRange(grams, GRAMS_RANGE)) ?? null;
  return { grams: portion?.grams ?? 100, portion };
}

/** Shortens `text` to a storable name, without splitting a surrogate pair. */
export function createItemName(text: string): string {
  return capitalizeText(text)
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '');
}

export function createServing(food: Food, { grams, portion } = getDefaultAmount(food)): FoodServing {
  const { id, name, isEstimate = false } = food;
  return { foodItemId: id, name, grams, portion, ...computeNutrients(food, grams), isEstimate };
}

function pickServing(item: FoodServing): FoodServing {
  const { foodItemId, name, grams, portion, kcal, proteinG, carbG, fatG, isEstimate } = item;
  return { foodItemId, name, grams, portion, kcal, proteinG, carbG, fatG, isEstimate };
}

/** Keeps the name and nutrients of `serving`. `food` supplies only the portions and the allergen and diet labels. */
export function convertServingToDraftItem(serving: FoodServing, food?: Food | null): DraftItem & FoodServing {
  return {
    ...pickServing(serving),
    isAmountGuessed: false,
    portions: food?.portions ?? (serving.portion ? [serving.portion] : []),
    allergens: food?.allergens ?? null,
    diet: food?.diet ?? null,
  };
}

export function createDraftItem(food: Food, amount?: ServingAmount): DraftItem & FoodServing {
  return convertServingToDraftItem(createServing(food, amount), food);
}

export function createUnmatchedItem(name: string, grams: number | null): DraftItem {
  return {
    name: createItemName(name),
    foodItemId: null,
    grams,
    kcal: null,
    proteinG: null,
    carbG: null,
    fatG: null,
    isEstimate: false,
    isAmountGuessed: false,
    portion: null,
    portions: [],
    allergens: null,
    diet: null,
  };
}

export function convertResolvedItem({ text, name, food, grams, portion, isAmountGuessed }: ResolvedItem): DraftItem {
  // Nutrients cannot be rescaled from a weight of zero, so "0 eggs" is left for the member to correct.
  if (grams === 0) return createUnmatchedItem(text, null);
  if (food === null || grams === null) return createUnmatchedItem(name, grams);
  return { ...createDraftItem(food, { grams, portion }), isAmountGuessed };
}

export function convertParsedMeal({ items, quickAdd }: ParsedMeal): DraftItem[] {
  if (!quickAdd) return items.map(convertResolvedItem);
  const { name, ...nutrients } = quickAdd;
  return [{ ...createUnmatchedItem(name ?? QUICK_ADD_NAME, null), ...nutrients }];
}

/** Multiplies the weight and nutrients of `item` by a positive `factor`. Unknown values stay unknown. */
export function scaleItem<Item extends ServingFields>(item: Item, factor: number): Item {
  const scaleValue = (value: number | null): number | null => (value === null ? null : value * factor);
  return {
    ...item,
    grams: scaleValue(item.grams),
    kcal: scaleValue(item.kcal),
    proteinG: scaleValue(item.proteinG),
    carbG: scaleValue(item.carbG),
    fatG: scaleValue(item.fatG),
  };
}

/** Sets a positive amount that the member chose. An item without a weight is returned unchanged. */
export function changeAmount<Item extends EditableItem>(item: Item, amount: ServingAmount): Item {
  if (item.grams === null) return item;
  const scaledItem = scaleItem(item, amount.grams / item.grams);
  return { ...scaledItem, ...amount, isAmountGuessed: false, invalidAmountText: undefined };
}

/** Returns `food` in the amount of `item`: the same count of a measure that both have, or else the same weight. */
export function swapFood({ grams, portion }: DraftItem, food: Food): DraftItem {
  if (grams === null) return createDraftItem(food);
  const sharedPortion = findPortion(food, portion?.label);
  return portion && sharedPortion
    ? createDraftItem(food, { grams: (grams / portion.grams) * sharedPortion.grams, portion: sharedPortion })
    : createDraftItem(food, { grams, portion: null });
}

/** Returns why `item` cannot be stored, or null if it can. */
export function findItemProblem(item: EditableItem): ItemProblem | null {
  if (item.kcal === null) return 'unmatched';
  const hasValidWeight = item.grams === null || isInRange(item.grams, GRAMS_RANGE);
  if (!hasValidWeight || item.invalidAmountText !== undefined) return 'amount_out_of_range';
  const hasValidMacros = [item.proteinG, item.carbG, item.fatG].every((grams) =>
    isInRange(grams ?? 0, ENTRY_MACRO_RANGE),
  );
  return hasValidMacros && isInRange(item.kcal, ENTRY_KCAL_RANGE) ? null : 'nutrients_out_of_range';
}

/** Returns the stored fields of each draft item or entry, and omits unmatched items. */
export function listServings(items: readonly ServingFields[]): FoodServing[] {
  return items.flatMap((item) => (item.kcal === null ? [] : pickServing({ ...item, kcal: item.kcal })));
}
