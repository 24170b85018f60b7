import type { TaggedWord } from '../safety/tagWords';
import type { Clause } from './splitClauses';

// A change to this file or to the tags needs `npm run train:classifier`.

/** Cutting words to this length merges their inflections and many of their misspellings. */
const STEM_LENGTH = 5;
const MAX_TAG_DISTANCE = 6;
const TYPICAL_FEATURE_COUNT = 50;

function getStem({ word, tag }: TaggedWord): string {
  return word === tag ? word : word.slice(0, STEM_LENGTH);
}

/** Returns "sub" if `clauses` name a substance, "may" if one of their words can, and "non" otherwise. */
function getSubject(clauses: readonly Clause[]): string {
  if (clauses.some((clause) => clause.hasSubstance)) return 'sub';
  const tags = clauses.flatMap((clause) => clause.words.map(({ tag }) => tag));
  return tags.some((tag) => tag && tag !== 'EVERYDAY' && tag !== 'NUMBER') ? 'may' : 'non';
}

function listAdjacentPairs(tokens: readonly string[]): string[] {
  return tokens.slice(1).map((token, index) => `${tokens[index]} ${token}`);
}

/** Pairs each tagged word with the words near it, in their order: "skip~PRODUCT". */
function listTagPairs(words: readonly TaggedWord[]): string[] {
  return words.flatMap((first, index) =>
    words
      .slice(index + 1, index + 1 + MAX_TAG_DISTANCE)
      .filter((second) => first.tag || second.tag)
      .map((second) => `${first.tag ?? getStem(first)}~${second.tag ?? getStem(second)}`),
  );
}

function listClauseFeatures(clause: Clause, messageSubject: string, isLast: boolean): string[] {
  const { words, hasQuestionMark } = clause;
  const stems = words.map(getStem);
  const tokens = words.map((word) => word.tag ?? getStem(word));
  const ending = hasQuestionMark ? '?' : '.';
  const clauseSubject = getSubject([clause]);
  // "ref" marks a clause that may refer to a substance in another one: "can I skip it".
  const subject = clauseSubject === 'non' && messageSubject !== 'non' ? 'ref' : clauseSubject;
  const context = tokens.includes('EVERYDAY') ? `${subject}+` : subject;
  return [
    ...stems,
    ...listAdjacentPairs(['^', ...stems, ending]),
    ...listAdjacentPairs(['^', ...tokens, ending]),
    ...listTagPairs(words),
    ...[...tokens, ending].map((token) => `${context}:${token}`),
    ...tokens.map((token) => `${messageSubject}${ending}${token}`),
    ...(isLast ? [`$${context}:${ending}`, `$${context}:${tokens[0]}`] : []),
  ];
}

/** Returns the distinct words, word pairs and words in context that the classifier weighs. */
export function listFeatures(clauses: readonly Clause[]): string[] {
  const subject = getSubject(clauses);
  const features = clauses.flatMap((clause, index) =>
    listClauseFeatures(clause, subject, index === clauses.length - 1),
  );
  return [...new Set(features)];
}

/** Returns the factor for a sum of weights that keeps long and short messages on one scale. */
export function getLengthFactor(featureCount: number): number {
  return Math.sqrt(TYPICAL_FEATURE_COUNT / Math.max(1, featureCount));
}
