import type { Food, Portion } from '../food';
import { tokenizeFoodText } from './foodTokens';
import { findMeasure, isStandardMeasure, type Measure } from './measures';
import type { Amount, Size } from './parseAmount';

export interface FoodAmount {
  /** Null only for an unmatched food whose amount is not a weight or a volume. */
  grams: number | null;
  /** The household measure in which the amount was given; null for a weight. */
  portion: Portion | null;
  isAmountGuessed: boolean;
}

interface UnitPortion {
  portion: Portion;
  isGuessed: boolean;
}

const FALLBACK_PORTION: Portion = { label: 'serving', grams: 100 };
const SIZE_FACTORS: Record<Size, number> = { small: 0.7, medium: 1, large: 1.35 };
/** A bare number of at least this, as in "rice 150", means grams if that many pieces would exceed `MAX_COUNTED_GRAMS`. */
const MIN_BARE_GRAMS = 30;
const MAX_COUNTED_GRAMS = 1000;
/** From this count on, "10 fries" and "6 sushi" are single pieces, not orders. */
const MIN_SMALL_PIECE_COUNT = 3;
const SMALL_PIECE_LABELS = new Set(['piece', 'fry', 'chip']);
const BULK_LABELS = new Set(['handful', 'bunch', 'package', 'jar', 'block', 'loaf']);

function findPortionByMeasure(food: Food, label: string): Portion | undefined {
  return food.portions.find((portion) => portion.label === label || findMeasure(portion.label)?.label === label);
}

function getDefaultPortion(food: Food): Portion {
  return food.portions[0] ?? FALLBACK_PORTION;
}

function findGramsPerMilliliter(food: Food): number | null {
  for (const portion of food.portions) {
    const measure = findMeasure(portion.label.replace(/,.*/, ''));
    if (measure?.kind === 'volume' && !measure.isApproximate) return portion.grams / measure.milliliters;
  }
  return null;
}

/** A food that is also counted whole, such as a pineapple, has none. */
function findSmallPiece(food: Food): Portion | undefined {
  return findPortionByMeasure(food, 'whole')
    ? undefined
    : food.portions.find(({ label }) => SMALL_PIECE_LABELS.has(label));
}

/** Finds what "one" of a food is: the first portion that `name` mentions ("3 egg omelet"), or else any piece. */
function findPiecePortion(food: Food, name: string, count = 1): UnitPortion {
  const pieces = food.portions.filter(({ label }) => !isStandardMeasure(findMeasure(label.replace(/,.*/, ''))));
  const [mentionedPiece] = tokenizeFoodText(name).flatMap((token) =>
    pieces.filter(({ label }) => tokenizeFoodText(label).join(' ') === token),
  );
  const piece =
    mentionedPiece ??
    (count >= MIN_SMALL_PIECE_COUNT ? findSmallPiece(food) : undefined) ??
    pieces.find(({ label }, index) => !BULK_LABELS.has(label) || (label === 'package' && index === 0));
  return { portion: piece ?? getDefaultPortion(food), isGuessed: !piece };
}

function findSizedPortion(food: Food, name: string, size: Size): UnitPortion {
  const portion = findPortionByMeasure(food, size);
  return portion ? { portion, isGuessed: false } : scalePortion(findPiecePortion(food, name), size);
}

function scalePortion(unit: UnitPortion, size: Size | null): UnitPortion {
  if (size === null || size === 'medium') return unit;
  const { label, grams } = unit.portion;
  const sizedLabel = /^(small|medium|large)$/.test(label) ? size : `${size} ${label}`;
  return { portion: { label: sizedLabel, grams: grams * SIZE_FACTORS[size] }, isGuessed: true };
}

function findMeasurePortion(food: Food, name: string, measure: Exclude<Measure, { kind: 'weight' }>): UnitPortion {
  const { label } = measure;
  const portion = findPortionByMeasure(food, label);
  if (portion) return { portion, isGuessed: false };

  if (measure.kind === 'volume') {
    const density = findGramsPerMilliliter(food);
    if (density === null && label === 'bowl') return { portion: getDefaultPortion(food), isGuessed: true };
    const grams = measure.milliliters * (density ?? 1);
    return { portion: { label, grams }, isGuessed: density === null || measure.isApproximate };
  }
  if (measure.typicalGrams !== null) return { portion: { label, grams: measure.typicalGrams }, isGuessed: true };
  if (label === 'piece') return findPiecePortion(food, name);
  const isWholeServing = ['serving', 'package', 'container'].includes(label);
  return { portion: isWholeServing ? getDefaultPortion(food) : findPiecePortion(food, name).portion, isGuessed: true };
}

function convertCount(food: Food, name: string, { quantity, isVague }: Amount): FoodAmount {
  const { portion, isGuessed } =
    quantity === null ? { portion: getDefaultPortion(food), isGuessed: true } : findPiecePortion(food, name, quantity);
  const count = quantity ?? 1;
  if (count >= MIN_BARE_GRAMS && (isGuessed || count * portion.grams > MAX_COUNTED_GRAMS)) {
    return { grams: count, portion: null, isAmountGuessed: true };
  }
  return { grams: count * portion.grams, portion, isAmountGuessed: isGuessed || isVague };
}

/** Converts `amount` to grams through the portions of `food`. `name` is the food as the member wrote it. */
export function convertAmount(amount: Amount, food: Food | null, name: string): FoodAmount {
  const { measure, size } = amount;
  const quantity = amount.quantity ?? 1;
  if (measure?.kind === 'weight') {
    return { grams: quantity * measure.grams, portion: null, isAmountGuessed: amount.isVague };
  }
  if (food === null) {
    const grams = measure?.kind === 'volume' && !measure.isApproximate ? quantity * measure.milliliters : null;
    return { grams, portion: null, isAmountGuessed: true };
  }

  let unit: UnitPortion;
  if (measure) unit = scalePortion(findMeasurePortion(food, name, measure), size);
  else if (size) unit = findSizedPortion(food, name, size);
  else return convertCount(food, name, amount);
  return {
    grams: quantity * unit.portion.grams,
    portion: unit.portion,
    isAmountGuessed: unit.isGuessed || amount.isVague,
  };
}
