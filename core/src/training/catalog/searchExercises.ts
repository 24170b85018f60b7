import { sortItems } from '../../collections/lists';
import type { EquipmentType, Exercise, Muscle } from '../exerciseOptions';
import { matchExercise } from '../matchExercise';
import { getBuiltInExercises } from './builtInExercises';
import { correctSpelling, isWithinEditLimit } from './correctSpelling';
import { getExerciseIndex, indexName, type IndexedExercise, type IndexedName } from './exerciseIndex';
import { splitWords, tokenizeWords } from './tokenizeName';
import { MUSCLE_WORDS } from './vocabulary';

export interface ExerciseSearch {
  query: string;
  muscle?: Muscle | null;
  equipment?: EquipmentType | null;
}

interface SearchDocument {
  exercise: Exercise;
  /** In descending score. Each text contains the previous one, and a space precedes each of its words. */
  fields: { text: string; score: number }[];
}

/** For each query word, the word prefixes that satisfy it, each with a leading space. */
type QueryTerms = string[][];

// A field's score is the exercise's popularity (1 to 5) plus the field's bonus.
const NAME_BONUS = 6;
const ALIAS_BONUS = 4.5;
const CUSTOM_EXERCISE_SCORE = 12;
const EXACT_MATCH_SCORE = 13;
const MIN_FUZZY_PREFIX_LENGTH = 4;

let builtInDocuments: SearchDocument[] | undefined;

function joinNames(names: IndexedName[]): string {
  return names.map(({ words, tokens }) => ` ${words.join(' ')} ${tokens.join(' ')}`).join('');
}

function createNameText({ primaryMuscle, equipment }: Exercise, name: IndexedName): string {
  return [joinNames([name]), ...primaryMuscle.split('_'), ...MUSCLE_WORDS[primaryMuscle], equipment].join(' ');
}

function createBuiltInDocument({ exercise, name, aliases }: IndexedExercise): SearchDocument {
  const nameText = createNameText(exercise, name);
  const aliasText = nameText + joinNames(aliases);
  const keywordText = [aliasText, ...exercise.keywords, ...exercise.pattern.split('_')].join(' ');
  return {
    exercise,
    fields: [
      { text: nameText, score: exercise.popularity + NAME_BONUS },
      { text: aliasText, score: exercise.popularity + ALIAS_BONUS },
      { text: keywordText, score: exercise.popularity },
    ],
  };
}

function createCustomDocument(exercise: Exercise): SearchDocument {
  const text = createNameText(exercise, indexName(exercise.name));
  return { exercise, fields: [{ text, score: CUSTOM_EXERCISE_SCORE }] };
}

/** Returns `word`, or, if no known word starts with it, the known words that do after one edit. */
function expandPrefix(word: string, knownWords: string[]): string[] {
  if (word.length < MIN_FUZZY_PREFIX_LENGTH || knownWords.some((known) => known.startsWith(word))) return [word];
  return knownWords.filter((known) =>
    [-1, 0, 1].some((lengthOffset) => isWithinEditLimit(word, known.slice(0, word.length + lengthOffset), 1)),
  );
}

/** Returns two readings of `query`: as typed, where the last word may be incomplete, and as canonical tokens. */
function parseQuery(query: string, customExercises: readonly Exercise[]): QueryTerms[] {
  const { vocabulary } = getExerciseIndex();
  const knownWords = [...vocabulary, ...customExercises.flatMap(({ name }) => splitWords(name))];
  const words = splitWords(query);
  const typedTerms = words.map((word) => expandPrefix(word, knownWords).map((prefix) => ` ${prefix}`));
  const canonicalTerms = tokenizeWords(correctSpelling(words, vocabulary)).map((token) => [` ${token}`]);
  return [typedTerms, canonicalTerms].filter((terms) => terms.length > 0);
}

function scoreDocument({ fields }: SearchDocument, readings: QueryTerms[]): number {
  const matchingField = fields.find(({ text }) =>
    readings.some((terms) => terms.every((prefixes) => prefixes.some((prefix) => text.includes(prefix)))),
  );
  return matchingField?.score ?? 0;
}

function rankExercises(query: string, customExercises: readonly Exercise[]): Exercise[] {
  builtInDocuments ??= getExerciseIndex().entries.map(createBuiltInDocument);
  const readings = parseQuery(query, customExercises);
  const exactMatch = matchExercise(query);
  const results = [...customExercises.map(createCustomDocument), ...builtInDocuments]
    .map((document) => ({
      exercise: document.exercise,
      score: document.exercise === exactMatch ? EXACT_MATCH_SCORE : scoreDocument(document, readings),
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
