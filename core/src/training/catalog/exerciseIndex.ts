import { getBuiltInExercises } from './builtInExercises';
import type { BuiltInExercise } from './catalogTypes';
import { splitWords, tokenizeWords } from './tokenizeName';
import { FILLER_WORDS, IMPLEMENT_TOKENS, MUSCLE_WORDS, SYNONYMS, TOKEN_REWRITES } from './vocabulary';

export interface IndexedName {
  words: string[];
  tokens: string[];
}

export interface IndexedExercise {
  exercise: BuiltInExercise;
  name: IndexedName;
  aliases: IndexedName[];
  /** Every token that is true of the exercise. */
  descriptiveTokens: Set<string>;
}

interface ExerciseIndex {
  /** In descending popularity. */
  entries: IndexedExercise[];
  /** Every word that is spelled correctly. */
  vocabulary: Set<string>;
}

let index: ExerciseIndex | undefined;

export function indexName(text: string): IndexedName {
  const words = splitWords(text);
  return { words, tokens: tokenizeWords(words) };
}

function indexExercise(exercise: BuiltInExercise): IndexedExercise {
  const name = indexName(exercise.name);
  const aliases = exercise.aliases.map(indexName);
  const { implement, singleArm, alternating } = exercise.demo;
  const descriptiveTokens = new Set([
    ...[name, ...aliases].flatMap(({ tokens }) => tokens),
    ...exercise.keywords,
    ...MUSCLE_WORDS[exercise.primaryMuscle],
    ...(IMPLEMENT_TOKENS[implement] ?? []),
    ...(alternating ? ['alternating'] : []),
    exercise.equipment,
    singleArm ? 'singlearm' : 'double',
  ]);
  return { exercise, name, aliases, descriptiveTokens };
}

function buildIndex(): ExerciseIndex {
  const entries = getBuiltInExercises().map(indexExercise);
  const ruleWords = [...Object.entries(SYNONYMS), ...TOKEN_REWRITES].flat(2).flatMap((phrase) => phrase.split(' '));
  const vocabulary = new Set([...ruleWords, ...FILLER_WORDS]);
  for (const { name, aliases, descriptiveTokens } of entries) {
    for (const { words } of [name, ...aliases]) words.forEach((word) => vocabulary.add(word));
    descriptiveTokens.forEach((token) => vocabulary.add(token));
  }
  return { entries, vocabulary };
}

/** Returns the tokenized catalog, which is built on the first call. */
export function getExerciseIndex(): ExerciseIndex {
  index ??= buildIndex();
  return index;
}
