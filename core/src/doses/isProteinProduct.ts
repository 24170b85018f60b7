import { normalizeText } from '../text/normalizeText';

/** Wording that mentions protein without naming a protein product. */
const OTHER_MENTION_PATTERN =
  /\b(?:whey|casein|protein) (?:free|digest\w*|enzymes?|[cs])\b|\b(?:in|with|after|before) (?:my|a|the) .*/g;
const PROTEIN_PATTERN = /\b(?:whey|casein|protein|gainers?)\b/;
const COLLAGEN_POWDER_PATTERN = /^(?=.*\bcollagen\b)(?=.*\b(?:powder\w*|peptides?|scoops?|hydroly[sz]\w+|drink)\b)/;
const PILL_PATTERN = /\b(?:capsules?|caps|tablets?|pills?|gummy|gummies|softgels?)\b/;

/** Tells whether `text` names a protein powder, shake or bar, which is logged as food and is never an Intake. */
export function isProteinProduct(text: string): boolean {
  const productText = normalizeText(text).replace(OTHER_MENTION_PATTERN, '');
  if (PILL_PATTERN.test(productText)) return false;
  return PROTEIN_PATTERN.test(productText) || COLLAGEN_POWDER_PATTERN.test(productText);
}
