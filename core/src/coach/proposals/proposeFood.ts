import type { LocalDate } from '../../dates/localDate';
import { joinPhrases } from '../../doses/describeSchedule';
import { listDietConflicts } from '../../nutrition/diary/dietConflicts';
import { findItemProblem, listServings } from '../../nutrition/diary/draftItems';
import { formatGrams, formatKcal, formatServing } from '../../nutrition/diary/formatServing';
import { getDefaultMeal } from '../../nutrition/diary/meals';
import { sumNutrients } from '../../nutrition/food';
import { GRAMS_RANGE, type Meal } from '../../nutrition/foodOptions';
import type { DraftItem } from '../../records/schemas/food';
import { formatNumber } from '../../units/formatNumber';
import { type CoachReply, createPreviewRow, createProposalReply, createTextReply } from '../coachReply';
import { type CoachMember, getLogInstant } from '../memberRecords';

const MAX_ITEM_COUNT = 50;

function listFoodWarnings({ profile }: CoachMember, items: readonly DraftItem[]): string[] {
  return items.flatMap((item) =>
    (profile ? listDietConflicts(item, profile) : []).map((conflict) => `${item.name}: ${conflict.toLowerCase()}.`),
  );
}

function listFoodNotes(items: readonly DraftItem[]): string[] {
  const totals = sumNutrients(items);
  const kcalText = `${formatKcal(
    totals.kcal,
    items.some((item) => item.isEstimate),
  )} kcal`;
  const proteinText = items.some((item) => item.proteinG !== null)
    ? ` and ${formatNumber(totals.proteinG)} g protein`
    : '';
  const guessNotes = items.some((item) => item.isAmountGuessed) ? ['Some amounts are my guess.'] : [];
  return [`${kcalText}${proteinText} in all.`, ...guessNotes];
}

/** Proposes the matched `items`, and names the rest. A null `statedMeal` follows the time of day. */
export function proposeFood(
  member: CoachMember,
  items: readonly DraftItem[],
  date: LocalDate,
  statedMeal: Meal | null,
): CoachReply {
  if (items.length > MAX_ITEM_COUNT) return createTextReply(`I can log up to ${MAX_ITEM_COUNT} foods at a time.`);
  const matchedItems = items.filter((item) => item.kcal !== null);
  const unmatchedNames = joinPhrases(items.filter((item) => item.kcal === null).map(({ name }) => `“${name}”`));
  if (matchedItems.length === 0)
    return createTextReply(
      `I couldn’t find ${unmatchedNames || 'a food in that'}. Try another name, or tell me the calories.`,
    );
  const invalidItem = matchedItems.find((item) => findItemProblem(item) !== null);
  if (invalidItem)
    return createTextReply(
      `Check the amount of ${invalidItem.name}: I can log from ${formatGrams(GRAMS_RANGE.min)} to ${formatGrams(GRAMS_RANGE.max)}.`,
    );

  const meal = statedMeal ?? getDefaultMeal(member.getLocalTime(member.now));
  const rows = matchedItems.map((item) => ({
    ...createPreviewRow(item.name, `${formatKcal(item.kcal, item.isEstimate)} kcal`),
    detail: formatServing(item),
  }));
  return createProposalReply(
    {
      action: 'log_food',
      payload: {
        localDate: date,
        loggedAt: getLogInstant(member, date).toISOString(),
        meal,
        items: listServings(matchedItems),
      },
      preview: {
        title: `Log ${meal}`,
        date,
        rows,
        notes: listFoodNotes(matchedItems),
        warnings: listFoodWarnings(member, matchedItems),
        path: `/food?segment=log&date=${date}`,
      },
    },
    unmatchedNames ? `I couldn’t find ${unmatchedNames}, so here is the rest for your approval.` : undefined,
  );
}
