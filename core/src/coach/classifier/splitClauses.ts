import { splitIntoChunks } from '../../collections/lists';
import { BENIGN_PHRASE_PATTERN } from '../safety/emergencyRules';
import { mentionsSubstance } from '../safety/mentionsSubstance';
import { prepareText } from '../safety/prepareText';
import { type TaggedWord, tagWords } from '../safety/tagWords';

/** A full stop or a comma before a digit is part of a number. */
const SENTENCE_PATTERN = /(?:[^.!?\n]|\.\d)+[.!?]*/g;
const CLAUSE_SEPARATOR_PATTERN = /[;—]|,(?!\d)/;
/** Dictated text has no punctuation, so a longer run of words counts as several sentences. */
const MAX_SENTENCE_WORD_COUNT = 40;

export interface Clause {
  words: TaggedWord[];
  hasQuestionMark: boolean;
  hasSubstance: boolean;
}

/** Returns null for text without words. */
function createClause(text: string, intakeNames: readonly string[]): Clause | null {
  const preparedText = prepareText(text).replace(BENIGN_PHRASE_PATTERN, 'exercise');
  if (preparedText === '') return null;
  return {
    words: tagWords(preparedText, intakeNames),
    hasQuestionMark: text.includes('?'),
    hasSubstance: mentionsSubstance(preparedText, intakeNames),
  };
}

/** Returns the clauses of each sentence of `text`. */
export function splitClauses(text: string, intakeNames: readonly string[]): Clause[][] {
  return (text.match(SENTENCE_PATTERN) ?? [])
    .flatMap((sentence) => splitIntoChunks(sentence.trim().split(/\s+/), MAX_SENTENCE_WORD_COUNT))
    .map((words) =>
      words
        .join(' ')
        .split(CLAUSE_SEPARATOR_PATTERN)
        .flatMap((clauseText) => createClause(clauseText, intakeNames) ?? []),
    )
    .filter((clauses) => clauses.length > 0);
}
