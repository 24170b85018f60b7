import { addDays, type LocalDate } from '@core/dates/localDate';
import { convertParsedMeal, convertResolvedItem } from '@core/nutrition/diary/draftItems';
import type { Meal } from '@core/nutrition/foodOptions';
import type { FoodIndex } from '@core/nutrition/matching/foodIndex';
import { type ParsedMeal, parseMealText } from '@core/nutrition/matching/parseMealText';
import type { ResolvedItem } from '@core/nutrition/matching/resolveIngredientLine';
import type { DraftItem } from '@core/records/schemas/food';

import { Problem } from '../../http/problem';
import { loadImages } from '../../media/mediaStore';
import type { Services } from '../../services';
import { callCoachModel } from '../model/callModel';
import { loadMemberFoodIndex } from './memberFoodIndex';
import { resolveExtractedFood } from './resolveExtractedFood';
import type { ExtractedFood } from './tasks';

interface FoodDraftRequest {
  text?: string;
  mediaIds?: string[];
  localDate: LocalDate;
  locale?: string;
}

interface DraftedItems {
  items: DraftItem[];
  /** The problem code of a failed model call, after which the items that needed it are unmatched. */
  modelErrorCode: string | null;
}

interface FoodDraft extends DraftedItems {
  /** The meal that the text names. */
  meal: Meal | null;
  /** The request's date, moved back when the text names an earlier day. */
  localDate: LocalDate;
}

function resolvePhrase(index: FoodIndex, phrase: ResolvedItem, extractedFoods: ExtractedFood[]): DraftItem[] {
  if (extractedFoods.length === 0) return [convertResolvedItem(phrase)];
  // A weight that the member stated takes precedence over the model's.
  const statedAmount =
    extractedFoods.length === 1 && phrase.grams !== null
      ? { grams: phrase.grams, isAmountGuessed: phrase.isAmountGuessed }
      : {};
  return extractedFoods.map((food) => resolveExtractedFood(index, { ...food, ...statedAmount }));
}

async function draftTextItems(
  services: Services,
  userId: string,
  index: FoodIndex,
  parsedMeal: ParsedMeal,
): Promise<DraftedItems> {
  const unmatchedItems = parsedMeal.items.filter((item) => item.food === null);
  if (unmatchedItems.length === 0) return { items: convertParsedMeal(parsedMeal), modelErrorCode: null };

  try {
    const extractedMeal = await callCoachModel(services, userId, (model) =>
      model.extractMealItems({ phrases: unmatchedItems.map((item) => item.text), caption: null }),
    );
    const items = parsedMeal.items.flatMap((item) => {
      if (item.food) return convertResolvedItem(item);
      const phraseIndex = unmatchedItems.indexOf(item);
      return resolvePhrase(
        index,
        item,
        extractedMeal.items.filter((food) => food.phraseIndex === phraseIndex),
      );
    });
    return { items, modelErrorCode: null };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    services.logger.warn({ code: error.code }, 'extractMealItems failed; returning the parsed items only');
    return { items: convertParsedMeal(parsedMeal), modelErrorCode: error.code };
  }
}

async function draftImageItems(
  services: Services,
  userId: string,
  index: FoodIndex,
  { text, mediaIds = [] }: FoodDraftRequest,
): Promise<DraftedItems> {
  const images = await loadImages(services, userId, mediaIds);
  const extractedMeal = await callCoachModel(services, userId, (model) =>
    model.extractMealItems({ images, phrases: [], caption: text || null }),
  );
  return { items: extractedMeal.items.map((food) => resolveExtractedFood(index, food)), modelErrorCode: null };
}

/**
 * Drafts a meal from text, or from images with the text as their caption. Text reaches the model only where the parser
 * finds no food, and survives a missing or failing model. Images need the model, and reject with its problem.
 */
export async function draftFood(services: Services, userId: string, request: FoodDraftRequest): Promise<FoodDraft> {
  const index = await loadMemberFoodIndex(services.pool, userId);
  const parsedMeal = parseMealText(index, request.text ?? '', request.locale, request.localDate);
  const draftedItems = request.mediaIds?.length
    ? await draftImageItems(services, userId, index, request)
    : await draftTextItems(services, userId, index, parsedMeal);
  return { ...draftedItems, meal: parsedMeal.meal, localDate: addDays(request.localDate, parsedMeal.dayOffset) };
}
