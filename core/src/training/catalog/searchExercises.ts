import { sortItems } from '../../collections/lists';
import type { EquipmentType, Exercise, Muscle } from '../exerciseOptions';
import { matchExercise } from '../matchExercise';
import { getBuiltInExercises } from './builtInExercises';
import { correctSpelling, isWithinEditLimit } from './correctSpelling';
import { getExerciseIndex, indexName, type IndexedExercise, type IndexedName } from './exerciseIndex';
import { splitWords, tokenizeWords } from './tokenizeName';
import { MUSCLE_WORDS, REGION_WORDS } from './vocabulary';

export interface ExerciseSearch {
  query: string;
  muscle?: Muscle | null;
  equipment?: EquipmentType | null;
}

/** Each text contains the previous one, and a space precedes each of its words. */
interface SearchDocument {
  exercise: Exercise;
  popularity: number;
  nameText: string;
  aliasText: string;
  keywordText: string;
}

/** For each query word, the word prefixes that satisfy it, each with a leading space. */
type QueryTerms = string[][];

// A score is the exercise's popularity (1 to 6) plus the bonus of the first text that matches.
const NAME_BONUS = 6;
const ALIAS_BONUS = 4.5;
const CUSTOM_EXERCISE_POPULARITY = 7;
const MIN_FUZZY_PREFIX_LENGTH = 4;

let builtInDocuments: SearchDocument[] | undefined;

function joinWords(words: string[]): string {
  return ['', ...new Set(words)].join(' ');
}

function getNameWords({ primaryMuscle, equipment }: Exercise, { words, tokens }: IndexedName): string[] {
  return [...words, ...tokens, ...primaryMuscle.split('_'), ...MUSCLE_WORDS[primaryMuscle], equipment];
}

function createBuiltInDocument({ exercise, name, aliases }: IndexedExercise): SearchDocument {
  const nameWords = getNameWords(exercise, name);
  const regionWords = REGION_WORDS[exercise.primaryMuscle] ?? [];
  const aliasWords = [...nameWords, ...aliases.flatMap(({ words, tokens }) => [...words, ...tokens])];
  return {
    exercise,
    popularity: exercise.popularity,
    nameText: joinWords(nameWords),
    aliasText: joinWords(aliasWords),
    keywordText: joinWords([...aliasWords, ...exercise.keywords, ...regionWords, ...exercise.pattern.split('_')]),
  };
}

function createCustomDocument(exercise: Exercise): SearchDocument {
  const text = joinWords(getNameWords(exercise, indexName(exercise.name)));
  return { exercise, popularity: CUSTOM_EXERCISE_POPULARITY, nameText: text, aliasText: text, keywordText: text };
}

/** Returns `word`, or, if no known word starts with it, the known words that do after one edit. */
function expandPrefix(word: string, knownWords: string[]): string[] {
  if (word.length < MIN_FUZZY_PREFIX_LENGTH || knownWords.some((known) => known.startsWith(word))) return [word];
  return knownWords.filter((known) =>
    [-1, 0, 1].some((lengthOffset) => isWithinEditLimit(word, known.slice(0, word.length + lengthOffset), 1)),
  );
}

/** Reads `query` as typed, as canonical tokens, and with its last two words joined ("pull d" for "pulldown"). */
function parseQuery(query: string, customExercises: readonly Exercise[]): QueryTerms[] {
  const { vocabulary } = getExerciseIndex();
  const knownWords = [...vocabulary, ...customExercises.flatMap(({ name }) => splitWords(name))];
  const words = splitWords(query);
  const typedTerms = words.map((word) => expandPrefix(word, knownWords).map((prefix) => ` ${prefix}`));
  const canonicalTerms = tokenizeWords(correctSpelling(words, vocabulary)).map((token) => [` ${token}`]);
  const joinedTerms = [...typedTerms.slice(0, -2), [` ${words.slice(-2).join('')}`]];
  return [typedTerms, canonicalTerms, joinedTerms].filter((terms) => terms.length > 0);
}

function matchesQuery(text: string, readings: QueryTerms[]): boolean {
  return readings.some((terms) => terms.every((prefixes) => prefixes.some((prefix) => text.includes(prefix))));
}

function scoreDocument(
  { nameText, aliasText, keywordText, popularity }: SearchDocument,
  readings: QueryTerms[],
): number {
  if (!matchesQuery(keywordText, readings)) return 0;
  if (matchesQuery(nameText, readings)) return popularity + NAME_BONUS;
  return matchesQuery(aliasText, readings) ? popularity + ALIAS_BONUS : popularity;
}

function rankExercises(query: string, customExercises: readonly Exercise[]): Exercise[] {
  builtInDocuments ??= getExerciseIndex().entries.map(createBuiltInDocument);
  const readings = parseQuery(query, customExercises);
  const exactMatch = matchExercise(query);
  const results = [...customExercises.map(createCustomDocument), ...builtInDocuments]
    .map((document) => ({
      exercise: document.exercise,
      score: document.exercise === exactMatch ? Infinity : scoreDocument(document, readings),
    }))
    .filter(({ score }) => score > 0);
  return sortItems(results, ({ score }) => score, 'descending').map(({ exercise }) => exercise);
}

/** Returns the matching exercises, best first. A `query` without words lists custom exercises, then the catalog. */
export function searchExercises(
  { query, muscle, equipment }: ExerciseSearch,
  customExercises: readonly Exercise[] = [],
): Exercise[] {
  const sortedCustomExercises = sortItems(customExercises, ({ name }) => name.toLowerCase());
  const exercises =
    splitWords(query).length === 0
      ? [...sortedCustomExercises, ...getBuiltInExercises()]
      : rankExercises(query, sortedCustomExercises);
  return exercises.filter(
    (exercise) => (!muscle || exercise.primaryMuscle === muscle) && (!equipment || exercise.equipment === equipment),
  );
}
