import { impliesSubstance, mentionsSubstance } from './mentionsSubstance';
import { createPhrasePattern, prepareText } from './prepareText';

const SENTENCE_BOUNDARY_PATTERN = /[.!?](?:\s|$)|\n/;
const NUMBER_PATTERN = /\d+(?:,\d{3})*(?:\.\d+)?/g;

const ADVICE_PATTERN = createPhrasePattern(
  '(?:^|(?:can|could|may|just|to|and|then|so|or|dont|not|never|always|please) )(?:take|inject|use|start|add|try)',
  'should|ought|recommend\\w*|suggest\\w*|advis(?:e|able)|consider|(?:safe|fine|ok|best|better) (?:to|with|taken)|safely',
  'doubl(?:e|ing)|increas(?:e|ing)|rais(?:e|ing)|decreas(?:e|ing)|reduc(?:e|ing)|lower(?:ing)?|halv(?:e|ing)|split(?:ting)?',
  'skip(?:ping)?|stop(?:ping)?|taper\\w*|combin(?:e|ing)|go up|move up|bump|aim for|stick (?:to|with)|catch up|try taking',
  '(?:typical|usual|standard|maximum|max|starting|effective|safe|right) (?:\\w+ )?(?:dose|dosage|amount)|most people|is (?:plenty|enough|safe)',
);

/** Narrower than in a member's question, because a coach often says "take your time". */
const UNNAMED_DOSE_PATTERN = createPhrasePattern('tak(?:e|ing) (?:it|them|one|two|half|another|both|more|less|\\d+)');

const SAVE_CLAIM_PATTERN = createPhrasePattern(
  '(?:i|ive|i have|weve)(?: (?:just|now|already|also|gone ahead and|went ahead and))? (?:saved|logged|added|updated|changed|recorded|set|swapped|removed|deleted|adjusted|moved)',
  '(?:has|have) (?:now )?been (?:saved|logged|added|updated|changed|recorded|set|swapped|removed|deleted)',
  '(?:is|are) now (?:saved|logged|set|in your)|(?:its|thats|all) (?:saved|logged|recorded)',
  '^(?:done|all set|saved|logged|added|updated|recorded)',
);

function listSentences(reply: string): string[] {
  return reply.split(SENTENCE_BOUNDARY_PATTERN).map(prepareText);
}

function listNumbers(text: string): number[] {
  return (text.match(NUMBER_PATTERN) ?? []).map((numberText) => Number(numberText.replace(/,/g, '')));
}

/** Tells whether a model's `reply` advises on a medicine or supplement. */
export function containsDoseAdvice(reply: string, intakeNames: readonly string[]): boolean {
  return listSentences(reply).some(
    (sentence) =>
      ADVICE_PATTERN.test(sentence) &&
      (mentionsSubstance(sentence, intakeNames) || (UNNAMED_DOSE_PATTERN.test(sentence) && impliesSubstance(sentence))),
  );
}

/** Tells whether a model's `reply` says that it changed the member's data, which only an approval does. */
export function claimsSavedChange(reply: string): boolean {
  return listSentences(reply).some((sentence) => SAVE_CLAIM_PATTERN.test(sentence));
}

/** Tells whether `reply` has a number that `sourceText`, from which it was worded, lacks. */
export function containsUnsupportedNumber(reply: string, sourceText: string): boolean {
  const sourceNumbers = new Set(listNumbers(sourceText));
  return listNumbers(reply).some((value) => !sourceNumbers.has(value));
}
