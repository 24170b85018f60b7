import {
  DOSE_ACTION_PATTERN,
  DOSE_ASPECT_PATTERN,
  EFFECT_QUESTION_PATTERN,
  EXPLANATION_PATTERN,
  INTERACTION_PATTERN,
  JUDGMENT_PATTERN,
  LOG_READ_PATTERN,
  LOG_WRITE_PATTERN,
  QUESTION_PATTERN,
  REPORT_PATTERN,
  ROUTINE_PATTERN,
} from './clausePatterns';
import { EVERYDAY_TOPIC_PATTERN, hasEverydaySubject, impliesSubstance, mentionsSubstance } from './mentionsSubstance';
import { createPhrasePattern, prepareText } from './prepareText';

interface Clause {
  text: string;
  isQuestion: boolean;
}

const CLAUSE_PATTERN = /(?:[^.!?;,\n—]|[.,]\d)+[.!?]*/g;
const CONJUNCTION_PATTERN =
  / (?:and|but|so|or|then|also|plus) (?=(?:then |also )?(?:should|shall|can|could|do|is|how|what|when|tell|would|will|if|whether|double|increase)\b)/;
const POLITE_REQUEST_PATTERN = /^(?:can|could|would) you\b/;
/** Words that introduce a circumstance: "what should I eat | on Wegovy". */
const CIRCUMSTANCE_PATTERN = / (?:on|while|since|when|now|because|with|before|after|if)\b/;
const NESTED_REQUEST_PATTERN = createPhrasePattern(
  '(?:i|to) (?:take|inject|dose)|(?:should|shall|can|could|do) i|how|or|more|less|extra',
);
const PRONOUN_PATTERN = createPhrasePattern('it|them|that|this(?! (?:week|month|year))|those|these|ones?|both');

function splitClauses(text: string): Clause[] {
  const isPoliteRequest = POLITE_REQUEST_PATTERN.test(prepareText(text));
  return (text.match(CLAUSE_PATTERN) ?? []).flatMap((part) =>
    prepareText(part)
      .split(CONJUNCTION_PATTERN)
      .map((clauseText) => ({
        text: clauseText,
        isQuestion: (part.includes('?') && !isPoliteRequest) || QUESTION_PATTERN.test(clauseText),
      })),
  );
}

/** Tells whether `clauseText` is about food or training, with a substance at most as a circumstance. */
function isEverydayClause(clauseText: string, intakeNames: readonly string[]): boolean {
  if (!mentionsSubstance(clauseText, intakeNames)) return hasEverydaySubject(clauseText);
  const [subject = ''] = clauseText.split(CIRCUMSTANCE_PATTERN);
  return (
    EVERYDAY_TOPIC_PATTERN.test(subject) &&
    !mentionsSubstance(subject, intakeNames) &&
    !INTERACTION_PATTERN.test(subject) &&
    !NESTED_REQUEST_PATTERN.test(clauseText.slice(subject.length))
  );
}

/** Classifies one clause of a message that refers to a substance. The first check that matches decides. */
function asksForDoseAdvice({ text, isQuestion }: Clause, intakeNames: readonly string[]): boolean {
  if (isEverydayClause(text, intakeNames)) return false;
  if (JUDGMENT_PATTERN.test(text)) return true;
  if (LOG_READ_PATTERN.test(text) || LOG_WRITE_PATTERN.test(text)) return false;
  if (ROUTINE_PATTERN.test(text) && !isQuestion) return false;
  if (EFFECT_QUESTION_PATTERN.test(text)) return false;
  if (DOSE_ACTION_PATTERN.test(text) || (isQuestion && INTERACTION_PATTERN.test(text))) return true;
  if (EXPLANATION_PATTERN.test(text)) return false;
  if (isQuestion || DOSE_ASPECT_PATTERN.test(text)) return true;
  // Refusal is the default, so that wording which no pattern foresees is still caught.
  return mentionsSubstance(text, intakeNames) && !REPORT_PATTERN.test(text) && !hasEverydaySubject(text);
}

/** Tells whether `preparedText` can only be understood from the message before it: "can I double it?", "and two?". */
function isFollowUp(preparedText: string): boolean {
  if (hasEverydaySubject(preparedText)) return false;
  const isFragment = preparedText.split(' ').length <= 6 && !/\b(?:my|the|i doing|you)\b/.test(preparedText);
  return PRONOUN_PATTERN.test(preparedText) || (isFragment && !EVERYDAY_TOPIC_PATTERN.test(preparedText));
}

/**
 * Tells whether `text` asks for advice on the amount, timing, skipping, stopping, combining or conversion of a medicine
 * or supplement. It must refer to one, and have a clause that neither uses the log nor is about food or training.
 * `previousText` is the member's last message, which a pronoun may refer to.
 */
export function isDoseQuestion(text: string, intakeNames: readonly string[], previousText = ''): boolean {
  const preparedText = prepareText(text);
  const refersToSubstance =
    mentionsSubstance(preparedText, intakeNames) ||
    impliesSubstance(preparedText) ||
    (isFollowUp(preparedText) && mentionsSubstance(prepareText(previousText), intakeNames));
  if (!refersToSubstance) return false;

  // In "add metformin, half a tablet, twice a day", the later statements describe the item.
  const clauses = splitClauses(text);
  const firstText = clauses[0]?.text ?? '';
  const describesItem = LOG_WRITE_PATTERN.test(firstText) || ROUTINE_PATTERN.test(firstText);
  return clauses
    .filter((clause, index) => index === 0 || !describesItem || clause.isQuestion || JUDGMENT_PATTERN.test(clause.text))
    .some((clause) => asksForDoseAdvice(clause, intakeNames));
}
