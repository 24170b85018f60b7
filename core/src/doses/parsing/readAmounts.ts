import { isInRange } from '../../units/ranges';
import { MAX_INTAKE_TEXT_LENGTH, STOCK_COUNT_RANGE } from '../intakeOptions';
import { COUNT_SOURCE, parseCount, type PhraseScanner } from './phraseScanner';

const MEASURE_SOURCE = String.raw`(?:mg|mcg|[µμu]g|g|ml|iu|i\.u\.?|meq|%|(?:milli|micro)?grams?|millilit(?:er|re)s?|(?:international )?units?|(?:billion|million)(?: cfus?)?)`;
const FORM_SOURCE = `(?:(?:veggie|vegetarian|vegan|coated|chewable) )?(?:tablets?|tabs?|capsules?|caplets?|caps?|soft ?gels?|pills?|gummy|gummies|lozenges?|drops?|puffs?|sprays?|scoops?|sachets?|patch(?:es)?|teaspoons?|tablespoons?|tsp|tbsp|pumps?|clicks?)`;
const DOSE_UNIT_SOURCE = '(?:doses?|servings?|shots?|injections?|pens?|syringes?)';

const DECIMAL_WORDS_SOURCE = `(?:(?:zero|${COUNT_SOURCE}) )?point(?: (?:zero|oh|${COUNT_SOURCE})){1,3}`;
const NUMERAL_SOURCE = String.raw`(?:\d )?\d/\d|(?:\d ?)?[¼-¾⅓⅔]|\d{1,3} 000|\.?\d{1,7}(?:[.,]\d{1,4}){0,2}k?`;
const QUANTITY_SOURCE = `(?:${DECIMAL_WORDS_SOURCE}|(?:${COUNT_SOURCE} and )?(?:a )?(?:half|quarter)(?: of)?(?: an?)?|${NUMERAL_SOURCE}|(?:a )?${COUNT_SOURCE})`;
/** An amount starts at a whole token, so that no part of "B12", "omega-3" or "2.5" is read as one. */
const AMOUNT_START_SOURCE = String.raw`(?<![\w./-])(?<!\d,)`;
const RANGE_SOURCE = `${QUANTITY_SOURCE}(?:(?: to | or | ?[-–/x×] ?)${QUANTITY_SOURCE})?`;
const MEASURED_AMOUNT_SOURCE = `${RANGE_SOURCE} ?${MEASURE_SOURCE}(?:(?: ?/ ?| per )(?:${QUANTITY_SOURCE} ?)?(?:${MEASURE_SOURCE}|kg))?`;
const NAME_NUMBER_GUARD_SOURCE = String.raw`(?<!\b(?:omega|b|q|coq) (?=\d))`;
const AMOUNT_SOURCE = `${AMOUNT_START_SOURCE}(?:${[
  `${NAME_NUMBER_GUARD_SOURCE}${RANGE_SOURCE} ?(?:${MEASURED_AMOUNT_SOURCE} )?${FORM_SOURCE}`,
  MEASURED_AMOUNT_SOURCE,
].join('|')})(?![a-z])`;

const PACKAGE_SOURCE = String.raw`(${COUNT_SOURCE})\b(?![.,]\d| ?${MEASURE_SOURCE}(?![a-z]))(?: (?:(${FORM_SOURCE})|${DOSE_UNIT_SOURCE})\b)?`;
const STOCK_SUFFIX_SOURCE = ' (?:left|remaining|on hand|in stock|in (?:the|a|my) (?:bottle|box|pack|fridge))';
/** Twenty or more tablets, or three or more pens, are a package and must not be copied into the dose. */
const PACKAGE_SIZE_SOURCE = [
  String.raw`(?:[2-9]\d|\d{3,}|[a-z]{3,5}ty(?:[ -][a-z]{3,5})?) (?:tablets|tabs|capsules|caplets|caps|soft ?gels|pills|gummies)\b(?! (?:daily|a day|per day))`,
  String.raw`(?:[3-9]|\d\d|three|four|five|six) (?:pens|syringes)\b`,
].join('|');
const STOCK_SOURCES = [
  String.raw`\b(?:i have|i've got|there are|(?:bottle|box|pack) of) ${PACKAGE_SOURCE}(?:${STOCK_SUFFIX_SOURCE}|(?=[.,;]?$))`,
  `${AMOUNT_START_SOURCE}${PACKAGE_SOURCE}${STOCK_SUFFIX_SOURCE}`,
  `${AMOUNT_START_SOURCE}(?=(?:[a-z]{3,5} hundred (?:and )?)?(?:${PACKAGE_SIZE_SOURCE}))${PACKAGE_SOURCE}`,
];

/** A count of doses, or of the tablets or capsules that make up doses. */
interface PackageCount {
  count: number;
  isInDoses: boolean;
}

function readPackageCount(scanner: PhraseScanner, source: string): PackageCount | null {
  const [, countText, formText] = scanner.takeMatches(source)[0] ?? [];
  return countText ? { count: parseCount(countText), isInDoses: !formText } : null;
}

/** Reads "2 pens left", "a bottle of 14" or "60 tablets". */
export function readStatedStock(scanner: PhraseScanner): PackageCount | null {
  return STOCK_SOURCES.map((source) => readPackageCount(scanner, source)).find(Boolean) ?? null;
}

/** Reads a label's "120 softgels" or "60 servings". */
export function readPackageSize(scanner: PhraseScanner): PackageCount | null {
  return readPackageCount(scanner, AMOUNT_START_SOURCE + PACKAGE_SOURCE);
}

/** Returns every amount in the source's own wording, or null if there is none. */
export function readDoseText(scanner: PhraseScanner): string | null {
  const doseText = scanner
    .takeMatches(AMOUNT_SOURCE)
    .map(([amountText]) => amountText)
    .join(', ');
  return doseText.length > 0 && doseText.length <= MAX_INTAKE_TEXT_LENGTH ? doseText : null;
}

/** Converts a package to doses: 120 capsules at "2 capsules" are 60. A fraction or a range of tablets gives null. */
export function convertToDoseCount(packageCount: PackageCount | null, doseText: string | null): number | null {
  if (!packageCount) return null;
  const formAmount = doseText?.split(', ').find((amountText) => new RegExp(FORM_SOURCE, 'i').test(amountText));
  const wholeCountPattern = new RegExp(`^(${COUNT_SOURCE}) (?:${MEASURED_AMOUNT_SOURCE} )?${FORM_SOURCE}`, 'i');
  const countPerDose =
    formAmount && !packageCount.isInDoses ? parseCount(wholeCountPattern.exec(formAmount)?.[1] ?? '0') : 1;
  const doseCount = Math.floor(packageCount.count / countPerDose);
  return isInRange(doseCount, STOCK_COUNT_RANGE) ? doseCount : null;
}
