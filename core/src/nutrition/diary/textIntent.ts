import type { ParsedMeal } from '../matching/parseMealText';

/** What the text in Add Food's one field asks for. */
export interface TextIntent {
  /** True with an amount, several foods or calories. A bare food name is only a search. */
  isLoggable: boolean;
  /** The text to search for; empty for a quick add. */
  query: string;
}

function countWords(text: string): number {
  return text.trim().split(/\s+/).length;
}

export function getTextIntent(text: string, { items, quickAdd, meal, dayOffset }: ParsedMeal): TextIntent {
  if (quickAdd) return { isLoggable: true, query: '' };
  const [item] = items;
  if (!item || items.length > 1) return { isLoggable: items.length > 1, query: text.trim() };
  // The parser also drops words that a search needs, as in "fiber one", so its name replaces only clearly wider text.
  const statesAmountOrTime = /[\d¼-¾]/.test(text) || meal !== null || dayOffset !== 0;
  const isSentence = item.food !== null && countWords(text) - countWords(item.name) >= 2;
  return { isLoggable: item.text !== item.name, query: statesAmountOrTime || isSentence ? item.name : text.trim() };
}
