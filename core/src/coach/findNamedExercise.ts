import { normalizeText } from '../text/normalizeText';
import { splitWords } from '../training/catalog/tokenizeName';
import type { Exercise } from '../training/exerciseOptions';
import { matchExercise } from '../training/matchExercise';
import { type CoachMember, findMemberExercise } from './memberRecords';

/** Resolves `name`, preferring `likelyIds`: "squat" is the goblet squat when that is the only squat among them. */
export function findNamedExercise(
  member: CoachMember,
  name: string,
  likelyIds: readonly string[] = [],
): Exercise | null {
  const customExercise = member.customExercises.find(
    (exercise) => normalizeText(exercise.name) === normalizeText(name),
  );
  const exactMatch = customExercise ?? matchExercise(name);
  if (exactMatch && likelyIds.includes(exactMatch.id)) return exactMatch;

  const words = splitWords(name);
  const [partialMatch, otherMatch] = [...new Set(likelyIds)]
    .flatMap((id) => findMemberExercise(member, id) ?? [])
    .filter((exercise) => words.length > 0 && words.every((word) => splitWords(exercise.name).includes(word)));
  return partialMatch && !otherMatch ? partialMatch : exactMatch;
}
