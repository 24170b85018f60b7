import { sortItems } from '../collections/lists';
import type { BuiltInExercise } from './catalog/catalogTypes';
import { correctSpelling } from './catalog/correctSpelling';
import { getExerciseIndex, type IndexedExercise } from './catalog/exerciseIndex';
import { splitWords, tokenizeWords } from './catalog/tokenizeName';
import { OMISSIBLE_TOKENS } from './catalog/vocabulary';

const MAX_NAME_LENGTH = 200;

/** Returns the candidates that have a name or alias made only of `tokens`: longest name first, then most popular. */
function findNamedExercises(candidates: IndexedExercise[], tokens: string[]): BuiltInExercise[] {
  const matches = candidates.flatMap(({ exercise, name, aliases }) =>
    [name, ...aliases]
      .filter((candidateName) => candidateName.tokens.every((token) => tokens.includes(token)))
      .map((candidateName) => ({ exercise, tokenCount: candidateName.tokens.length })),
  );
  return sortItems(matches, ({ tokenCount }) => tokenCount, 'descending').map(({ exercise }) => exercise);
}

/** Returns the most popular exercise that `tokens` name apart from its equipment, unless they fit several movements. */
function matchWithoutEquipment(candidates: IndexedExercise[], tokens: string[]): BuiltInExercise | null {
  if (tokens.length < 2) return null;
  const exercises = findNamedExercises(candidates, [...tokens, ...OMISSIBLE_TOKENS]);
  const movementCount = new Set(exercises.map(({ demo }) => demo.id)).size;
  return movementCount === 1 ? (exercises[0] ?? null) : null;
}

/**
 * Returns the built-in exercise that `name` refers to, or null. `name` must contain one of the exercise's names and no
 * word that is untrue of it, so an unknown variation does not match the exercise that it derives from.
 */
export function matchExercise(name: string): BuiltInExercise | null {
  if (name.length > MAX_NAME_LENGTH) return null;

  const { entries, vocabulary } = getExerciseIndex();
  const tokens = tokenizeWords(correctSpelling(splitWords(name), vocabulary));
  const candidates = entries.filter(({ descriptiveTokens }) => tokens.every((token) => descriptiveTokens.has(token)));
  return findNamedExercises(candidates, tokens)[0] ?? matchWithoutEquipment(candidates, tokens);
}
