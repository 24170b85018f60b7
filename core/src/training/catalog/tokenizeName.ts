import { normalizeText } from '../../text/normalizeText';
import { FILLER_WORDS, SYNONYMS, TOKEN_REWRITES } from './vocabulary';

const CANONICAL_TEXT_BY_PHRASE = new Map(
  Object.entries(SYNONYMS).flatMap(([canonicalText, phrases]) => phrases.map((phrase) => [phrase, canonicalText])),
);
const PHRASES_LONGEST_FIRST = [...CANONICAL_TEXT_BY_PHRASE.keys()].sort(
  (first, second) => second.length - first.length,
);
const PHRASE_PATTERN = new RegExp(`\\b(${PHRASES_LONGEST_FIRST.join('|')})\\b`, 'g');
const REWRITES = TOKEN_REWRITES.map(([source, replacement]) => ({
  sourceTokens: source.split(' '),
  replacementTokens: replacement.split(' '),
}));

function removePluralSuffix(word: string): string {
  if (/(ss|ch|sh|x)es$/.test(word)) return word.slice(0, -2);
  return /..s$/.test(word) && !word.endsWith('ss') ? word.slice(0, -1) : word;
}

/** Splits `text` into lowercase singular words. */
export function splitWords(text: string): string[] {
  return normalizeText(text).split(' ').filter(Boolean).map(removePluralSuffix);
}

/** Converts `words` to the distinct canonical tokens that all spellings of one name share. */
export function tokenizeWords(words: readonly string[]): string[] {
  const text = words.join(' ').replace(PHRASE_PATTERN, (phrase) => CANONICAL_TEXT_BY_PHRASE.get(phrase) ?? phrase);
  const tokens = new Set(text.split(' ').filter((token) => token && !FILLER_WORDS.includes(token)));

  for (const { sourceTokens, replacementTokens } of REWRITES) {
    if (!sourceTokens.every((token) => tokens.has(token))) continue;
    sourceTokens.forEach((token) => tokens.delete(token));
    replacementTokens.forEach((token) => tokens.add(token));
  }
  return [...tokens];
}
