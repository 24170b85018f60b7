import { VOLUME_UNITS, WEIGHT_UNITS } from '../../units/conversions';

/** A unit in which an amount of food is given. `label` is the label of the matching `Portion`. */
export type Measure =
  | { kind: 'weight'; label: string; grams: number }
  /** An approximate volume, such as a glass, has a typical size only. */
  | { kind: 'volume'; label: string; milliliters: number; isApproximate: boolean }
  /** `typicalGrams` applies to a food without such a portion; null means one piece of the food. */
  | { kind: 'count'; label: string; typicalGrams: number | null };

const GRAMS_PER_POUND = WEIGHT_UNITS.imperial.storedPerUnit * 1000;
const FLUID_OUNCE_ML = VOLUME_UNITS.imperial.storedPerUnit;
export const GRAMS_PER_OUNCE = GRAMS_PER_POUND / 16;
export const CUP_ML = FLUID_OUNCE_ML * 8;
const IMPERIAL_PINT_ML = 568;

/** Spellings in the singular, separated by "|" with the label first, and the size of the measure. */
type MeasureRow<Size> = [spellings: string, size: Size];

const WEIGHTS: MeasureRow<number>[] = [
  ['g|gr|gm|gram|gramme', 1],
  ['kg|kilo|kilogram', 1000],
  ['oz|ounce', GRAMS_PER_OUNCE],
  ['lb|pound', GRAMS_PER_POUND],
];

const VOLUMES: MeasureRow<number>[] = [
  ['ml|milliliter|millilitre|cc', 1],
  ['cl', 10],
  ['dl', 100],
  ['liter|litre|l|ltr', 1000],
  ['tsp|teaspoon|teaspoonful', FLUID_OUNCE_ML / 6],
  ['tbsp|tablespoon|tablespoonful|tbs|tbl|tblsp', FLUID_OUNCE_ML / 2],
  ['dessertspoon', 10],
  ['fl oz|floz|fluid ounce|fluid oz', FLUID_OUNCE_ML],
  ['cup|cupful|c', CUP_ML],
  ['pint|pt', FLUID_OUNCE_ML * 16],
  ['quart|qt', FLUID_OUNCE_ML * 32],
  ['gallon|gal', FLUID_OUNCE_ML * 128],
];

const APPROXIMATE_VOLUMES: MeasureRow<number>[] = [
  ['drop', 0.05],
  ['pinch', 0.3],
  ['dash', 0.6],
  ['sprinkle|sprinkling', 2.5],
  ['drizzle|squeeze', 7],
  ['spoon|spoonful', 15],
  ['splash|glug', 20],
  ['sip', 20],
  ['dollop', 30],
  ['shot', 44],
  ['ladle', 120],
  ['glass', 250],
  ['mug', 300],
  ['bowl|bowlful', 350],
  ['bottle', 500],
];

const COUNTS: MeasureRow<number | null>[] = [
  ['sprig', 1],
  ['knob|pat', 12],
  ['square', 10],
  ['bite|mouthful|forkful', 15],
  ['slice|rasher', 25],
  ['handful', 30],
  ['scoop', 60],
  ['bunch', 100],
  ['can|tin', 400],
  ['jar', 350],
  ['package|pkg|pack|packet|bag|box|sachet|envelope|pouch', null],
  ['container|carton|tub|pot', null],
  ['serving|portion|helping|order|plate|side', null],
  ['piece|pc|chunk', null],
  ['fillet|filet', null],
  ['leaf|leaves', null],
  ['loaf|loaves', null],
  ['head|bulb', null],
  ...'ball bar block clove cube ear link sheet stalk stick strip wedge'
    .split(' ')
    .map((label): MeasureRow<null> => [label, null]),
];

function listSpellings<Size>(
  rows: MeasureRow<Size>[],
  createMeasure: (label: string, size: Size) => Measure,
): [string, Measure][] {
  return rows.flatMap(([joinedSpellings, size]) => {
    const spellings = joinedSpellings.split('|');
    const measure = createMeasure(spellings[0] ?? '', size);
    return spellings
      .flatMap((spelling) => [spelling, spelling + (/(s|x|ch|sh)$/.test(spelling) ? 'es' : 's')])
      .map((spelling): [string, Measure] => [spelling, measure]);
  });
}

const MEASURES_BY_SPELLING = new Map([
  ...listSpellings(WEIGHTS, (label, grams) => ({ kind: 'weight', label, grams })),
  ...listSpellings(VOLUMES, (label, milliliters) => ({ kind: 'volume', label, milliliters, isApproximate: false })),
  ...listSpellings(APPROXIMATE_VOLUMES, (label, milliliters) => ({
    kind: 'volume',
    label,
    milliliters,
    isApproximate: true,
  })),
  ...listSpellings(COUNTS, (label, typicalGrams) => ({ kind: 'count', label, typicalGrams })),
]);

/** Tells whether `measure` has a defined size, as a gram or a cup has. */
export function isStandardMeasure(measure: Measure | null): boolean {
  return measure?.kind === 'weight' || (measure?.kind === 'volume' && !measure.isApproximate);
}

function createSpellingSource(includesMeasure: (measure: Measure) => boolean): string {
  const spellings = [...MEASURES_BY_SPELLING].filter(([, measure]) => includesMeasure(measure));
  return `(?:${spellings.map(([spelling]) => spelling.replace(' ', '\\.? ')).join('|')})(?![a-zà-ÿ'’])\\.?`;
}

/** Regular expression sources that match one spelling of a measure. */
export const MEASURE_SOURCE = createSpellingSource(() => true);
export const STANDARD_MEASURE_SOURCE = createSpellingSource(isStandardMeasure);

/** Looks up a measure by any spelling. A pint is imperial outside the United States. */
export function findMeasure(spelling: string, locale = 'en-US'): Measure | null {
  const measure = MEASURES_BY_SPELLING.get(spelling.toLowerCase().replace(/\./g, '')) ?? null;
  const isImperialPint = measure?.kind === 'volume' && measure.label === 'pint' && /-(?!US)[A-Z]{2}\b/.test(locale);
  return isImperialPint ? { ...measure, milliliters: IMPERIAL_PINT_ML } : measure;
}
