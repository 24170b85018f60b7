import { normalizeText } from '../../text/normalizeText';
import { isWithinEditLimit } from '../../training/catalog/correctSpelling';

const SHORTHAND_EXPANSIONS: [pattern: RegExp, expansion: string][] = [
  [/\b(?:shud|shld|shd|shoud|shuld|shold)\b/g, 'should'],
  [/\b(?:cud|cld|cn|cna)\b/g, 'can'],
  [/\b(?:wat|wut|wht|waht)(s?)\b/g, 'what$1'],
  [/\b(?:wen|whn|wehn)\b/g, 'when'],
  [/\b(?:hw|hwo)\b/g, 'how'],
  [/\b(?:mutch|mcuh|muhc|mch)\b/g, 'much'],
  [/\b(?:tak|tke|tkae|taek|takke)\b/g, 'take'],
  [/\b(?:takin|takeing|tkaing)\b/g, 'taking'],
  [/\b(?:dbl|dubble|duble)\b/g, 'double'],
  [/\b(?:skipp|skpi|sikp)\b/g, 'skip'],
  [/\b(?:chets|chst|cheast)\b/g, 'chest'],
  [/\b(?:tounge|tonge|toung)\b/g, 'tongue'],
  [/\b(?:throte|thoat|thraot)\b/g, 'throat'],
  [/\b(?:okay|alright|all right)\b/g, 'ok'],
  [/\bwanna\b/g, 'want to'],
  [/\bgonna\b/g, 'going to'],
  [/\b(?:dosis|doseage|doze|dsoe|doose|dosse|dos)\b/g, 'dose'],
  [/\b(my|the|a|next|last|missed|double|half|max|right|higher|lower|extra) does\b/g, '$1 dose'],
  [/\b(?:pil|pils)\b/g, 'pill'],
  [/\bpre work ?out\b/g, 'preworkout'],
  [/\bu\b/g, 'you'],
  [/\bw\b/g, 'with'],
  [/(\d)(mg|mcg|ug|μg|iu|ml|cc|g|units?)\b/g, '$1 $2'],
  [/(\d)u\b/g, '$1 units'],
];

/** Cue words that no common word is one edit away from, apart from their own inflections. */
const CORRECTABLE_WORDS = ['should', 'double', 'increase', 'decrease', 'forgot', 'together', 'recommend', 'enough'];

function correctWord(word: string): string {
  const isInflected = (cueWord: string): boolean => word === `${cueWord}d` || word === `${cueWord}s`;
  return CORRECTABLE_WORDS.find((cueWord) => isWithinEditLimit(word, cueWord, 1) && !isInflected(cueWord)) ?? word;
}

/** Returns `text` as lowercase words without punctuation, with shorthand and misspelled cue words written out. */
export function prepareText(text: string): string {
  const visibleText = text.replace(/[\u00ad\u200b-\u200d\u2060\ufeff]/g, '');
  const expandedText = SHORTHAND_EXPANSIONS.reduce(
    (result, [pattern, expansion]) => result.replace(pattern, expansion),
    normalizeText(visibleText),
  );
  return expandedText.split(' ').map(correctWord).join(' ');
}

/** Builds a pattern that matches any of `sources` at word boundaries of prepared text. */
export function createPhrasePattern(...sources: string[]): RegExp {
  return new RegExp(`\\b(?:${sources.join('|')})\\b`);
}

export function splitWordList(text: string): string[] {
  return text.trim().split(/\s+/);
}
