const SMALL_NUMBER_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const WORD_VALUES = new Map([
  ...SMALL_NUMBER_WORDS.map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
]);

// "zero" stays a word: it is part of names such as "Coke Zero" and never an amount.
const ONES_SOURCE = SMALL_NUMBER_WORDS.slice(1, 10).join('|');
const BELOW_HUNDRED_SOURCE = `(?:(?:${TENS_WORDS.join('|')})(?:[ -](?:${ONES_SOURCE}))?|${SMALL_NUMBER_WORDS.slice(1).join('|')})\\b`;
const CARDINAL_PATTERN = new RegExp(
  `\\b(?:(?:(?:a|${BELOW_HUNDRED_SOURCE}) )?hundred\\b(?: (?:and )?${BELOW_HUNDRED_SOURCE})?|${BELOW_HUNDRED_SOURCE})`,
  'gi',
);

function parseCardinal(words: string): number {
  return words
    .toLowerCase()
    .split(/[ -]/)
    .reduce((total, word) => (word === 'hundred' ? (total || 1) * 100 : total + (WORD_VALUES.get(word) ?? 0)), 0);
}

/** Rewrites spoken numbers as digits: "two hundred and fifty" as "250", "a cup and a half" as "1 1/2 cup". */
export function replaceNumberWords(text: string): string {
  return text
    .replace(CARDINAL_PATTERN, (words) => String(parseCardinal(words)))
    .replace(/(\d) point (\d{1,2})\b/gi, '$1.$2')
    .replace(/(\d) and (?:a half|1\/2)\b/gi, '$1 1/2')
    .replace(/\b(?:an?|1) ([a-z]+) and a half(?= of\b|\s*(?:$|[,.]))/gi, '1 1/2 $1');
}
