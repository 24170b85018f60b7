import { parseNumber } from '../../units/parseNumber';
import { findMeasure, isStandardMeasure, MEASURE_SOURCE, STANDARD_MEASURE_SOURCE, type Measure } from './measures';

export type Size = 'small' | 'medium' | 'large';

export interface Amount {
  /** Null when the text gives no number. A range gives its midpoint. */
  quantity: number | null;
  measure: Measure | null;
  size: Size | null;
  /** Whether the quantity is a reading of words such as "a few". */
  isVague: boolean;
}

export interface ParsedAmount {
  amount: Amount;
  /** The text without the amount. */
  description: string;
  /** The label of the piece or container that was counted, such as "can", also when its weight is given. */
  countLabel: string | null;
  /** Whether whole items were counted, as in "2 peppers" and "1 (3 lb) chicken". */
  isItemCount: boolean;
}

export const NO_AMOUNT: Amount = { quantity: null, measure: null, size: null, isVague: false };

const NUMBER = String.raw`(?:\d{1,3}[ -]\d{1,2}/\d{1,2}|\d{1,2}/\d{1,2}|\d{1,9}(?:[.,]\d{1,9}){0,2}|\.\d{1,9})`;
/** Captures a number and the optional end of its range. */
const RANGE = String.raw`(${NUMBER})(?:-? ?(?:-|to|or) ?(${NUMBER}))?(?![\d/]|[.,]\d| ?%| percent)`;
const APPROXIMATION = String.raw`(?:about|around|approx(?:imately|\.)?|roughly|maybe|like|at least|up to|~)`;

const APPROXIMATION_PATTERN = new RegExp(`^${APPROXIMATION}(?![a-z])`, 'i');
const RANGE_PATTERN = new RegExp(`^(?:x ?)?${RANGE}(?: ?x(?![a-z]))?`, 'i');
const MEASURE_PATTERN = new RegExp(`^-?(${MEASURE_SOURCE})`, 'i');
const LENGTH_PATTERN = new RegExp(
  String.raw`${RANGE}(?:[ -]?(?:inch(?:es)?|cm|mm)\b|in\b|["”])(?:[ -](?:thick|long|wide))?/?`,
  'gi',
);
const STANDARD_AMOUNT = `${RANGE}[ -]?(${STANDARD_MEASURE_SOURCE})`;
/** The same amount in other units, as in "450g/1lb". */
const CONVERSION = `(?: ?/ ?(?:${NUMBER}(?:-${NUMBER})? ?${STANDARD_MEASURE_SOURCE} ?){1,2})*`;
const CONVERSION_PATTERN = new RegExp(`^${CONVERSION}`, 'i');
const ADDITION_PATTERN = new RegExp(`^(?:plus |and |\\+ ?)?${STANDARD_AMOUNT}`, 'i');
const EMBEDDED_AMOUNT_PATTERN = new RegExp(
  `(?:${APPROXIMATION} ?)?${STANDARD_AMOUNT}${CONVERSION}(?: ?(?:each|total)\\b)?`,
  'i',
);
const TRAILING_AMOUNT_PATTERN = new RegExp(
  `[ ,:(-]+((?:x ?)?${RANGE} ?(?:x|small|medium|large|${MEASURE_SOURCE})?)\\)?$`,
  'i',
);
const MODIFIER_PATTERN =
  /^(?:(small|little|mini)|(medium|regular)|((?:extra[ -])?large|big|jumbo|huge|grande|venti)|heap(?:ed|ing)|level|rounded|scant|generous|good|thin|thick|packed|full)(?:[ -]sized?)?(?![\w-])/i;

const QUANTITY_PHRASES: [pattern: RegExp, quantity: number, isVague: boolean][] = [
  [/^(?:a )?half(?![ -](?:and|&|n|fat)\b)\b(?: of)?(?: an?\b)?/i, 1 / 2, false],
  [/^(?:a |1[ -])?quarter\b(?: of)?(?: an?\b)?/i, 1 / 4, false],
  [/^(?:a |1[ -])third\b(?: of)?(?: an?\b)?/i, 1 / 3, false],
  [/^2[ -]thirds\b(?: of)?(?: an?\b)?/i, 2 / 3, false],
  [/^3[ -]quarters\b(?: of)?(?: an?\b)?/i, 3 / 4, false],
  [/^(?:a )?(?:couple|pair)\b(?: of\b)?/i, 2, false],
  [/^(?:a )?double(?= (?:espresso|shot|vodka|whiske?y|gin|rum)(?: of |$))/i, 2, false],
  [/^(?:(?:a )?few|several)\b/i, 3, true],
  [/^(?:an?|another)(?= )/i, 1, false],
];
const UNSPECIFIED_QUANTITY_PATTERN = /^(?:some|a (?:little )?bit of|a little|(?:a lot|lots|plenty) of)(?= )/i;

const IMPLIED_MEASURES: [pattern: RegExp, label: string][] = [
  [/\bto (?:taste|season)\b/i, 'pinch'],
  [/\b(?:for|to) (?:dust|garnish|greas|sprinkl|drizzl|brush|decorat)/i, 'tbsp'],
];

/** Consumes a text from the left. */
class Scanner {
  constructor(public remainder: string) {}

  consume(pattern: RegExp): RegExpExecArray | null {
    const match = pattern.exec(this.remainder);
    if (match) this.remainder = this.remainder.slice(match[0].length).trimStart();
    return match;
  }
}

function parseRange([, start = '', end]: RegExpExecArray, locale: string): number | null {
  const startValue = parseNumber(start, locale);
  const endValue = end === undefined ? startValue : parseNumber(end, locale);
  return startValue === null || endValue === null ? null : (startValue + endValue) / 2;
}

function scanQuantity(scanner: Scanner, locale: string): Pick<Amount, 'quantity' | 'isVague'> {
  scanner.consume(APPROXIMATION_PATTERN);
  if (scanner.consume(UNSPECIFIED_QUANTITY_PATTERN)) return NO_AMOUNT;

  const phrase = QUANTITY_PHRASES.find(([pattern]) => scanner.consume(pattern));
  const range = phrase ? null : scanner.consume(RANGE_PATTERN);
  const quantity = phrase?.[1] ?? (range && parseRange(range, locale));
  scanner.consume(/^of an?\b/i);
  return { quantity: scanner.consume(/^dozen\b/i) ? (quantity ?? 1) * 12 : quantity, isVague: phrase?.[2] ?? false };
}

function scanSize(scanner: Scanner): Size | null {
  const modifier = scanner.consume(MODIFIER_PATTERN);
  if (modifier?.[1]) return 'small';
  if (modifier?.[2]) return 'medium';
  return modifier?.[3] ? 'large' : null;
}

/** Reads the second part of "1 lb 2 oz" or "1 cup plus 2 tbsp", as a quantity of `measure`. */
function scanAddition(scanner: Scanner, measure: Measure, locale: string): number {
  const addition = scanner.consume(ADDITION_PATTERN);
  if (!addition) return 0;
  const quantity = parseRange(addition, locale) ?? 0;
  const added = findMeasure(addition[3] ?? '', locale);
  if (measure.kind === 'weight' && added?.kind === 'weight') return (quantity * added.grams) / measure.grams;
  if (measure.kind === 'volume' && added?.kind === 'volume')
    return (quantity * added.milliliters) / measure.milliliters;
  return 0;
}

function parseLeadingAmount(text: string, locale: string): ParsedAmount {
  const scanner = new Scanner(text);
  scanner.consume(/^(?:scant|generous|heap(?:ed|ing))(?= \d)/i);
  const { quantity, isVague } = scanQuantity(scanner, locale);
  const size = scanSize(scanner);
  const measure = findMeasure(scanner.consume(MEASURE_PATTERN)?.[1] ?? '', locale);
  const addedQuantity = measure && isStandardMeasure(measure) ? scanAddition(scanner, measure, locale) : 0;
  scanner.consume(CONVERSION_PATTERN);
  return {
    amount: { quantity: measure || size ? (quantity ?? 1) + addedQuantity : quantity, measure, size, isVague },
    description: scanner.remainder,
    countLabel: measure?.kind === 'count' ? measure.label : null,
    isItemCount: measure === null && (quantity !== null || size !== null),
  };
}

function cleanDescription(text: string): string {
  return text
    .replace(/\( ?\)/g, '')
    .replace(/ +/g, ' ')
    .replace(/^[ ,:-]*(?:of )?|[ ,:-]+$/gi, '');
}

/** Prefers a weight or volume inside the description to a count: "2 (14 oz) cans", "3 carrots, about 200 g". */
function applyEmbeddedAmount(leading: ParsedAmount, locale: string): ParsedAmount | null {
  const { amount, description } = leading;
  const match = EMBEDDED_AMOUNT_PATTERN.exec(description);
  const quantity = match && parseRange(match, locale);
  if (!match || quantity === null) return null;

  const measure = findMeasure(match[3] ?? '', locale);
  const remainder = cleanDescription(description.replace(match[0], ' '));
  // In "2 squares of a 100 g bar", the inner amount is the size of the package.
  const packagePrefix = /^(?:of|from) an? (?=\d)/i.exec(description)?.[0];
  if (amount.measure && packagePrefix?.length === match.index) {
    return { ...leading, description: description.slice(match.index + match[0].length) };
  }
  const followsQuantity = match.index <= 1;
  if (isStandardMeasure(amount.measure)) {
    const isWeightOfVolume = followsQuantity && amount.measure?.kind === 'volume' && measure?.kind === 'weight';
    return isWeightOfVolume
      ? { ...leading, amount: { ...NO_AMOUNT, quantity, measure }, description: remainder }
      : null;
  }

  const precedesContainer = followsQuantity && amount.measure === null;
  const isContainerSize = followsQuantity && /^(can|jar|package|container|bottle)$/.test(amount.measure?.label ?? '');
  // "2 beers 500 ml" states the size of each. "2 yogurts 150 g" may state the total, so its reading is a guess.
  const isBareSuffix =
    (amount.quantity ?? 1) > 1 && /^[a-z ]+ [\d.,]+ ?[a-z]+$/i.test(description) && /^\d/.test(match[0]);
  const isDrinkSize = isBareSuffix && measure?.kind === 'volume';
  const isPerPiece = precedesContainer || isContainerSize || isDrinkSize || /\beach\b/i.test(description);
  const totalQuantity = quantity * (isPerPiece ? (amount.quantity ?? 1) : 1);
  return {
    ...(precedesContainer ? parseLeadingAmount(remainder, locale) : { ...leading, description: remainder }),
    amount: { ...NO_AMOUNT, quantity: totalQuantity, measure, isVague: isBareSuffix && !isPerPiece },
    isItemCount: leading.isItemCount,
  };
}

function parseTrailingAmount(text: string, locale: string): ParsedAmount | null {
  const match = TRAILING_AMOUNT_PATTERN.exec(text);
  return match && { ...parseLeadingAmount(match[1] ?? '', locale), description: text.slice(0, match.index) };
}

/** Reads the small amount that a use implies, as in "salt to taste" and "flour, for dusting". */
function parseImpliedAmount(leading: ParsedAmount): ParsedAmount | null {
  const [, label] = IMPLIED_MEASURES.find(([pattern]) => pattern.test(leading.description)) ?? [];
  return label ? { ...leading, amount: { ...NO_AMOUNT, measure: findMeasure(label), isVague: true } } : null;
}

/** Separates the amount from the rest of `text`, in which numbers are digits and spaces are single. */
export function parseAmount(text: string, locale: string): ParsedAmount {
  const leading = parseLeadingAmount(cleanDescription(text.replace(LENGTH_PATTERN, ' ')), locale);
  const parsed =
    applyEmbeddedAmount(leading, locale) ??
    (leading.amount.quantity === null
      ? (parseTrailingAmount(leading.description, locale) ?? parseImpliedAmount(leading))
      : null) ??
    leading;
  return { ...parsed, description: cleanDescription(parsed.description) };
}
