import type { CoachCommand } from '@core/coach/commands/coachCommand';
import { isIntakeStatement, isMealStatement, startsWithEatingVerb } from '@core/coach/commands/classifyStatement';
import { parseCommand } from '@core/coach/commands/parseCommand';
import { getPreferences } from '@core/coach/memberRecords';
import { parseMealText } from '@core/nutrition/matching/parseMealText';

import { loadMemberFoodIndex } from '../food/memberFoodIndex';
import type { ChatTurn } from './chatTurn';

async function isPlainMeal({ services, userId, request: { text, locale, localDate } }: ChatTurn): Promise<boolean> {
  if (!isMealStatement(text)) return false;
  const { items, quickAdd } = parseMealText(await loadMemberFoodIndex(services.pool, userId), text, locale, localDate);
  if (quickAdd) return quickAdd.name === null || startsWithEatingVerb(text);
  const matchedCount = items.filter((item) => item.food).length;
  // With no model to ask about the rest, part of a meal is better than an error.
  const acceptsPart = services.coachModel === null && startsWithEatingVerb(text);
  return matchedCount > 0 && (matchedCount === items.length || acceptsPart);
}

/** Returns the command in a message that code can read by itself, or null if the message needs the model. */
export async function findPlainCommand(turn: ChatTurn): Promise<CoachCommand | null> {
  const { text, mediaIds = [], localDate, locale = 'en-US', context } = turn.request;
  if (mediaIds.length > 0) return null;
  const command = parseCommand(text, {
    today: localDate,
    units: getPreferences(turn.member).units,
    locale,
    hasCurrentExercise: Boolean(context?.exerciseId),
  });
  if (command) return command;
  if (isIntakeStatement(text, localDate)) return { action: 'add_intake' };
  return (await isPlainMeal(turn)) ? { action: 'log_food', date: localDate, text } : null;
}
