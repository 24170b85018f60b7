import type { LocalDate } from '../../dates/localDate';
import { isProteinProduct } from '../../doses/isProteinProduct';
import { parseIntakeText } from '../../doses/parsing/parseIntakeText';
import { mentionsSubstance } from '../safety/mentionsSubstance';
import { createPhrasePattern, prepareText } from '../safety/prepareText';

const COURTESY_PATTERN = /^(?:(?:please|pls|(?:can|could|would) you) )+/;
/** Questions, negations, plans, opinions and corrections name a food or a product without asking to log it. */
const NON_STATEMENT_PATTERN = createPhrasePattern(
  '^(?:whats?|when|which|why|how|is|are|do|does|did|can|could|should|would|will|if|no)',
  'no longer|used to|stop(?:ped)?|quit|skip(?:ped)?|forgot|should|need|buy|hate|love|thinking|craving|takes|eats',
  '(?:k?cals?|calories) (?:left|a day|per day)',
  'or|not|never|didnt|dont|havent|wont|want|going to|ill|might|maybe|tomorrow|instead|swap|replace|remove|delete|undo|target|burn(?:ed|t)?',
);
const EATING_VERB_PATTERN = /^(?:(?:i|ive|just|also|yesterday|today) )*(?:had|ate|eaten|drank|log|add|quick add)\b/;
const MEAL_CUE_PATTERN =
  /\d|^(?:an?|one|two|three|four|half|some)\b|\b(?:and|with|breakfast|brunch|lunch|dinner|supper|snack)\b/;
const TRACKING_VERB_PATTERN =
  /^(?:add|track|new|remind me|(?:(?:i|im|ive|also|just) )*(?:take|taking|inject|start|started))\b/;

/** Returns the prepared words of `text`, or an empty string unless it is a statement or a polite request. */
function getStatement(text: string): string {
  const preparedText = prepareText(text);
  const statement = preparedText.replace(COURTESY_PATTERN, '');
  const isQuestion = text.includes('?') && statement === preparedText;
  return isQuestion || NON_STATEMENT_PATTERN.test(statement) ? '' : statement;
}

export function startsWithEatingVerb(text: string): boolean {
  return EATING_VERB_PATTERN.test(getStatement(text));
}

/** Tells whether `text` has the form of a meal to log. Whether its words are foods is the meal parser's question. */
export function isMealStatement(text: string): boolean {
  return startsWithEatingVerb(text) || MEAL_CUE_PATTERN.test(getStatement(text));
}

/** Tells whether `text` asks to track a product, as "add vitamin D, 1000 IU daily" does. */
export function isIntakeStatement(text: string, today: LocalDate): boolean {
  const statement = getStatement(text.replace(/\b(?:starting|from) tomorrow\b/i, ''));
  const { name, everyNDays, doseText } = parseIntakeText(text, today);
  if (statement === '' || name === null) return false;
  if (isProteinProduct(text)) return everyNDays !== null;
  return (
    mentionsSubstance(statement, []) &&
    (TRACKING_VERB_PATTERN.test(statement) || (everyNDays !== null && doseText !== null))
  );
}
