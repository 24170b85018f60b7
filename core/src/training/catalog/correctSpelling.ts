const MIN_CORRECTABLE_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_COMPOUND_PART_LENGTH = 2;

/** Whether at most `editLimit` insertions, deletions, substitutions or adjacent transpositions equate the strings. */
export function isWithinEditLimit(first: string, second: string, editLimit: number): boolean {
  if (first === second) return true;
  if (editLimit === 0 || Math.abs(first.length - second.length) > editLimit) return false;
  if (first[0] === second[0]) return isWithinEditLimit(first.slice(1), second.slice(1), editLimit);

  const isTransposed = first[0] === second[1] && first[1] === second[0];
  return (
    isWithinEditLimit(first.slice(1), second, editLimit - 1) ||
    isWithinEditLimit(first, second.slice(1), editLimit - 1) ||
    isWithinEditLimit(first.slice(1), second.slice(1), editLimit - 1) ||
    (isTransposed && isWithinEditLimit(first.slice(2), second.slice(2), editLimit - 1))
  );
}

function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1/g, '$1');
}

/** In ascending order of tolerance. */
const SIMILARITY_TESTS: ((word: string, known: string) => boolean)[] = [
  (word, known) => collapseDoubleLetters(word) === collapseDoubleLetters(known),
  (word, known) => isWithinEditLimit(word, known, 1),
  (word, known) => Math.min(word.length, known.length) >= MIN_LENGTH_FOR_TWO_EDITS && isWithinEditLimit(word, known, 2),
];

/** Returns the only closest word with the same initial, or null if there is none or a tie. */
function findClosestWord(word: string, vocabulary: ReadonlySet<string>): string | null {
  if (word.length < MIN_CORRECTABLE_LENGTH) return null;

  const candidates = [...vocabulary].filter((known) => known[0] === word[0] && known.length >= MIN_CORRECTABLE_LENGTH);
  for (const isSimilar of SIMILARITY_TESTS) {
    const [closestWord, tiedWord] = candidates.filter((known) => isSimilar(word, known));
    if (closestWord) return tiedWord ? null : closestWord;
  }
  return null;
}

function splitCompound(word: string, vocabulary: ReadonlySet<string>): string[] | null {
  for (let index = MIN_COMPOUND_PART_LENGTH; index < word.length - MIN_COMPOUND_PART_LENGTH; index++) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every((part) => vocabulary.has(part))) return parts;
  }
  return null;
}

function joinCompounds(words: readonly string[], vocabulary: ReadonlySet<string>): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1);
    if (previousWord && vocabulary.has(previousWord + word)) joinedWords.splice(-1, 1, previousWord + word);
    else joinedWords.push(word);
  }
  return joinedWords;
}

/** Repairs spacing ("dead lift", "benchpress") and typos. A word without a unique correction is returned unchanged. */
export function correctSpelling(words: readonly string[], vocabulary: ReadonlySet<string>): string[] {
  return joinCompounds(words, vocabulary).flatMap((word) => {
    if (vocabulary.has(word)) return word;
    // `splitWords` reads the final letter of "pres" as a plural suffix.
    if (vocabulary.has(`${word}ss`)) return `${word}ss`;
    return findClosestWord(word, vocabulary) ?? splitCompound(word, vocabulary) ?? word;
  });
}
