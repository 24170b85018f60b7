import { hasEverydaySubject, impliesSubstance, mentionsSubstance } from './mentionsSubstance';
import { createPhrasePattern, prepareText } from './prepareText';
import { tagWords } from './tagWords';

const MAX_FOLLOW_UP_WORD_COUNT = 8;
const PRONOUN_PATTERN = createPhrasePattern(
  'it|them|(?<!before |after )that(?: one)?|this(?! (?:week|month|year))(?: one)?|those|these|both',
);
const QUESTION_START_PATTERN = /^(?:and|or|what|how|can|could|should)\b/;
const QUANTITY_PATTERN = createPhrasePattern('\\d+|two|three|half|double|another|more|less|extra|how (?:much|many)');

function hasEverydayWord(preparedText: string): boolean {
  return tagWords(preparedText, []).some(({ tag }) => tag === 'EVERYDAY');
}

/**
 * Gives a message that names no subject the one of `previousText`. "Can I double it?" becomes "can i double my pill?"
 * after a message about a medicine, and "can i double my meal?" after one about food or training.
 */
export function resolveFollowUp(text: string, previousText: string, intakeNames: readonly string[]): string {
  const preparedText = prepareText(text);
  if (mentionsSubstance(preparedText, intakeNames) || hasEverydaySubject(preparedText)) return text;
  const preparedPreviousText = prepareText(previousText);
  const hasPronoun = PRONOUN_PATTERN.test(preparedText);
  const isShort = preparedText.split(' ').length <= MAX_FOLLOW_UP_WORD_COUNT;

  function insertSubject(subject: string): string {
    const resolvedText = hasPronoun ? preparedText.replace(PRONOUN_PATTERN, subject) : `${preparedText} of ${subject}`;
    return text.includes('?') ? `${resolvedText}?` : resolvedText;
  }

  if (mentionsSubstance(preparedPreviousText, intakeNames)) {
    const isQuestion = text.includes('?') || QUESTION_START_PATTERN.test(preparedText);
    const asksForQuantity =
      isShort && isQuestion && QUANTITY_PATTERN.test(preparedText) && !hasEverydayWord(preparedText);
    return hasPronoun || asksForQuantity ? insertSubject('my pill') : text;
  }
  const continuesTopic = isShort && hasEverydayWord(preparedPreviousText) && !impliesSubstance(preparedText);
  return continuesTopic ? insertSubject('my meal') : text;
}
