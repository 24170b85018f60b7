import { normalizeText } from '../../text/normalizeText';

/** Terms of several words or spellings, each rewritten as one token. */
const COMPOUND_TERMS: [string, string][] = [
  ['nonfat', 'fat free|non fat|no fat|0pct'],
  ['lowfat', '(?:low|lower|reduced|half) fat|part skim'],
  ['fullfat', 'full (?:fat|cream)'],
  ['sugarfree', 'sugar free|(?:no|zero) sugar|sugarless'],
  ['glutenfree', 'gluten free'],
  ['vegan', 'dairy free|non ?dairy|plant based|meat free|meatless'],
  ['nonalcoholic', 'non alcoholic|alcohol free'],
  ['unsalted', '(?:low|lower|less|reduced) (?:sodium|salt)|no salt added'],
  ['wholewheat', 'whole ?(?:wheat|meal|grain)'],
  ['semisweet', 'semi sweet'],
];
const COMPOUND_PATTERN = new RegExp(`\\b(?:${COMPOUND_TERMS.map(([, source]) => `(${source})`).join('|')})\\b`, 'g');

/** Maps a word and its plural to one stem. A stem is a prefix of the plural, so half-typed plurals still match. */
function stemWord(word: string): string {
  if (word.length <= 3) return word;
  const singular = /[^su]s$/.test(word) ? word.slice(0, -1) : word;
  if (singular.length <= 3) return singular;
  return singular.replace(/(i|o|ch|sh|ss|x)e$/, '$1').replace(/([^aeiou])y$/, '$1i');
}

/** Each group lists the canonical spelling first. */
const SPELLING_GROUPS = [
  'leaf leaves',
  'loaf loaves',
  'half halves',
  'chili chilli chile',
  'yogurt yoghurt yogourt joghurt',
  'donut doughnut',
  'omelet omelette',
  'lasagna lasagne',
  'hummus houmous humous hommus',
  'pita pitta',
  'phyllo filo fillo',
  'fillet filet',
  'whiskey whisky',
  'barbecue bbq barbeque',
  'mayonnaise mayo',
  'ketchup catsup',
  'vegetable veg veggie',
  'shrimp prawn',
  'eggplant aubergine',
  'zucchini courgette',
  'beet beetroot',
  'skim skimmed',
  'roast roasted',
  'can canned tin tinned',
  'light lite',
  'rising raising',
  'flavor flavour flavored flavoured',
  'savory savoury',
  'decaf decaffeinated',
  'and n',
  '3 three',
  '4 four',
  '5 five',
  '7 seven',
];
const CANONICAL_STEMS = new Map(
  SPELLING_GROUPS.flatMap((group) => {
    const [canonicalStem = '', ...variants] = group.split(' ').map(stemWord);
    return variants.map((variant) => [variant, canonicalStem] as const);
  }),
);

function normalizeFoodText(text: string): string {
  return normalizeText(
    text
      .replace(/[®™]/g, ' ')
      .replace(/&/g, ' and ')
      .replace(/(\d) ?(?:%|percent\b)(?: fat\b(?! free))?/gi, '$1pct '),
  );
}

function listStems(normalizedText: string): string[] {
  return normalizedText === '' ? [] : normalizedText.split(' ').map(stemWord);
}

function listCanonicalStems(normalizedText: string): string[] {
  const joinedText = normalizedText.replace(
    COMPOUND_PATTERN,
    (term: string, ...groups: unknown[]) => COMPOUND_TERMS[groups.indexOf(term)]?.[0] ?? term,
  );
  return listStems(joinedText).map((stem) => CANONICAL_STEMS.get(stem) ?? stem);
}

/** Splits `text` into stems that ignore case, accents, apostrophes, plurals and regional spelling. */
export function tokenizeFoodText(text: string): string[] {
  return listCanonicalStems(normalizeFoodText(text));
}

/** Lists the tokens to index for `text`: the canonical ones and those as spelled, so that "whole wh" finds whole wheat. */
export function listIndexTokens(text: string): string[] {
  const normalizedText = normalizeFoodText(text);
  return [...new Set([...listCanonicalStems(normalizedText), ...listStems(normalizedText)])];
}

/** Lists the canonical tokens of the variant spellings that start with `prefix`: "yogurt" for "yogh". */
export function completeVariantSpellings(prefix: string): string[] {
  return [...CANONICAL_STEMS].filter(([variant]) => variant.startsWith(prefix)).map(([, canonical]) => canonical);
}

export function createTokenSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/).flatMap(tokenizeFoodText));
}

const STOP_TOKENS = createTokenSet('a an and the of with in on');

/** Tokenizes a search query. Stop words are dropped, unless last: "on" may be the start of "onion". */
export function tokenizeQuery(query: string): string[] {
  const tokens = tokenizeFoodText(query);
  return [...new Set(tokens.filter((token, index) => index === tokens.length - 1 || !STOP_TOKENS.has(token)))];
}
