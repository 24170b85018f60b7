import type { LocalDate } from '../../dates/localDate';
import { capitalizeText } from '../../text/normalizeText';
import type { IntakeDraft } from '../intakeDraft';
import { MAX_INTAKE_TEXT_LENGTH } from '../intakeOptions';
import { inferIntakeKind } from './inferIntakeKind';
import { COUNT_SOURCE, createPhraseScanner, PHRASE_BOUNDARY } from './phraseScanner';
import { convertToDoseCount, readDoseText, readStatedStock } from './readAmounts';
import { readSchedule } from './readSchedule';

const MAX_NAME_WORD_COUNT = 5;

const LIST_ITEM_START_PATTERN = /(?=[,;\n]\s|\. (?<!\bst\. )| (?:and|plus) )/i;
const CLAUSE_BOUNDARY_PATTERN = new RegExp(String.raw`[${PHRASE_BOUNDARY},;:!?()]|\.(?!\w)(?<!\bst\.)| [-–—] `, 'i');
const LEADING_WORDS_PATTERN =
  /^(?:(?:please|ok(?:ay)?|hey|hi|so|um|uh|can|could|you|i|i'm|i've|i'd|am|have|been|also|just|now|want|need|like|to|add|log|track|put|remind|me|take|takes|taking|use|using|inject|start|started|starting|on|of|and|at|in|it|it's|its|is|my|an?|the|some|one|dose|about|every|each|called|new(?: (?:medication|medicine|supplement))?)(?: |$))+/i;
const TRAILING_WORDS_PATTERN =
  /(?:^| )(?:(?:(?:to|on|in) my|for|with (?:food|water|meals?|a|my)|by mouth|as an?|before|after)\b.*|(?:(?:and|at|on|of|every|each|please|is)(?: |$))+)$/i;
/** A clause with these words is prose, and not a product's name. */
const PROSE_PATTERN = new RegExp(
  String.raw`\b(?:i|me|my|it|is|was|that|this|what|how|should)\b|^${COUNT_SOURCE}$`,
  'i',
);

function readName(remainingText: string): string | null {
  const name = remainingText
    .split(CLAUSE_BOUNDARY_PATTERN)
    .map((clause) => clause.trim().replace(LEADING_WORDS_PATTERN, '').replace(TRAILING_WORDS_PATTERN, ''))
    .find((clause) => /\p{L}/u.test(clause));
  if (!name || name.length > MAX_INTAKE_TEXT_LENGTH || name.split(' ').length > MAX_NAME_WORD_COUNT) return null;
  return PROSE_PATTERN.test(name) ? null : capitalizeText(name);
}

function parseProduct(text: string, today: LocalDate): IntakeDraft {
  const scanner = createPhraseScanner(text.trim());
  const statedStock = readStatedStock(scanner);
  const kind = inferIntakeKind(text);
  const schedule = readSchedule(scanner, kind, today);
  const doseText = readDoseText(scanner);
  return {
    name: readName(scanner.getRemainingText()),
    kind,
    doseText,
    ...schedule,
    stockCount: convertToDoseCount(statedStock, doseText),
  };
}

/**
 * Reads a sentence such as "add vitamin D, 1000 IU daily". Amounts are copied and never completed or converted.
 * Reading stops at a second product with an amount, so that the first never receives it.
 */
export function parseIntakeText(text: string, today: LocalDate): IntakeDraft {
  const listItems = text.split(LIST_ITEM_START_PATTERN);
  const itemDrafts = listItems.map((item) => parseProduct(item, today));
  const firstIndex = itemDrafts.findIndex(({ name }) => name);
  const secondIndex = itemDrafts.findIndex(({ name, doseText }, index) => index > firstIndex && name && doseText);
  return parseProduct(secondIndex < 0 ? text : listItems.slice(0, secondIndex).join(''), today);
}
