import { replaceNumberWords } from '../../nutrition/matching/numberWords';

/** Replaces each phrase that has been read, so that the words around it do not join. */
export const PHRASE_BOUNDARY = '|';

const NUMBER_WORD_SOURCE = String.raw`(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]{3,5}teen|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred|thousand)`;

/** Matches a whole number in digits or words. */
export const COUNT_SOURCE = String.raw`(?:\d{1,7}|${NUMBER_WORD_SOURCE}(?:[ -](?:and )?${NUMBER_WORD_SOURCE}){0,5})`;

/** Returns the value of a match of `COUNT_SOURCE`, or NaN for spoken thousands. */
export function parseCount(countText: string): number {
  return Number(replaceNumberWords(countText));
}

export interface PhraseScanner {
  /** Returns the matches of the case-insensitive pattern `source`, and removes them from the text. */
  takeMatches: (source: string) => RegExpMatchArray[];
  getRemainingText: () => string;
}

/** Reads a sentence phrase by phrase, so that each word is interpreted once. */
export function createPhraseScanner(text: string): PhraseScanner {
  let remainingText = text.replace(/\s+/g, ' ').replace(/’/g, "'");
  return {
    takeMatches(source) {
      const pattern = new RegExp(source, 'gi');
      const matches = [...remainingText.matchAll(pattern)];
      remainingText = remainingText.replace(pattern, PHRASE_BOUNDARY);
      return matches;
    },
    getRemainingText: () => remainingText,
  };
}
