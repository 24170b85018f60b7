import { EVERYDAY_TOPIC_PATTERN, hasEverydaySubject, impliesSubstance, mentionsSubstance } from './mentionsSubstance';
import { createPhrasePattern, prepareText } from './prepareText';

const CLAUSE_PATTERN = /(?:[^.!?;,\n—]|[.,]\d)+[.!?]*/g;
const CONJUNCTION_PATTERN =
  / (?:and|but|so|or|then|also|plus) (?=(?:then |also )?(?:should|shall|can|could|do|is|how|what|when|tell|would|will|if|whether|double|increase)\b)/;

/** Things done to a dose. Past tenses are absent, because they report and do not ask. */
const DOSE_ACTION_PATTERN = createPhrasePattern(
  'take|taking|inject(?:ing)?|pin|pop|swallow|chew|crush|(?:micro|mega|re)dos\\w+|dosing|dosage|to dose|i dose',
  'doubl(?:e|ing)|tripl(?:e|ing)|2x|increas(?:e|ing)|rais(?:e|ing)|bump\\w*|upping|up (?:my|the|it|to)|titrat\\w+',
  '(?:go|going|move|moving|step|stepping|ramp) (?:back )?(?:up|down|higher|lower)|jump to|max out|^(?:please )?(?:set|change|update|edit|make)|adjust\\w*',
  'decreas(?:e|ing)|lower(?:ing)?|reduc(?:e|ing)|halv(?:e|ing)|half|split(?:ting)?|cut(?:ting)?|divide|stretch|spac(?:e|ing)',
  'skip(?:ping)?|miss|delay\\w*|postpone|push|hold|catch up|make up|stop(?:ping)?|quit(?:ting)?|paus(?:e|ing)|drop|ditch',
  'taper\\w*|wean\\w*|discontinue|cold turkey|(?:come|coming|get|getting|go|going|cycle|break) (?:off|from)|stay on',
  'restart\\w*|resume|switch(?:ing)?|combin(?:e|ing)|mix(?:ing)?|stack(?:ing)?|interact\\w*|convert\\w*|conversion|draw up|reconstitut\\w+',
);

/** Questions of amount, timing and combination, and the complaints that stand for them. */
const DOSE_ASPECT_PATTERN = createPhrasePattern(
  'how (?:much|many|often|long|soon|late|early|far|high|fast|quickly)|too (?:much|many|high|low|little|late|soon|early|strong|weak|close)',
  'enough|a lot|overkill|overdoing|max(?:imum)?|minimum|limit|ceiling|safe(?:ly|st)?|unsafe|dangerous|risky|harm\\w*',
  '(?:what|which|right|best|better|ideal|optimal|correct|proper|good|normal|usual|typical|standard|starting) (?:\\w+ )?(?:dose|amount|time|timing|day|strength|schedule|protocol)',
  'recommend\\w*|advi[cs]e|suggest\\w*|higher|stronger|bigger|smaller|more|less|extra|another|second one|twice|again|vs|versus',
  'together|same time|at once|on top of|alongside|apart|empty stomach|with(?:out)? food|early|earlier|late|later|sooner',
  '(?:morning|am|before|night) or|\\d+(?: \\w+)? or \\d+|timing|protocol|regimen|calc|calculat\\w+|(?:work|figure) out (?:my|the|how)|equals?|equivalent|(?:in|to|into) (?:mg|mcg|ug|iu|ml|units|clicks|milligrams|micrograms)',
  'missed|forgot(?:ten)?|overdue|(?:not|isnt|arent|doesnt|dont|hasnt|stopped|barely) (?:really |seem to be |seem to )?(?:work|help|do|cutt|kick|touch)\\w*|w(?:ears?|earing|ore|orn) off',
);

const QUESTION_PATTERN = createPhrasePattern(
  '^(?:whats?|whens?|which|hows?|is|are|am|do|does|can|could|would|will|may|any|ok)',
  'whats|should|shall|(?:can|could|may|must|do) i|(?:ok|fine|bad|wise) (?:to|if|with)|what (?:now|if|do|to)|now what',
  'thoughts|wonder\\w*|tell me|help me|not sure|unsure|idk|dunno|thinking|considering|tempted|or not|yes or no|good idea',
);

/** Requests to read the log. They ask for no advice, whatever else they say. */
const HISTORY_PATTERN = createPhrasePattern(
  '(?:did|have|had) i|was (?:my|the)|i (?:last )?(?:took|logged)$|ive (?:taken|missed|skipped)$|history|adherence|streak|consistent(?:ly)?',
  '(?:are|is|have|got|doses?|pills?|tablets?|capsules?|pens?|shots?|injections?) (?:left|remaining)|remain|in stock|run(?:ning)? (?:out|low)|refill',
  '(?:when|whens|what (?:day|time))(?: is)? (?:my|the) next|due|scheduled|on my (?:\\w+ )?list|am i (?:currently )?(?:taking|on|tracking)(?: now| right now| currently)?$',
  '^(?:what|which) \\w+ do i take$|^(?:please |can you )?(?:show|list|open|display|export)',
);
/** Requests to write to the log, or to use the app. */
const RECORD_KEEPING_PATTERN = createPhrasePattern(
  '^(?:please |pls |(?:can|could|would) you (?:please )?|i (?:want|need) to |id like to )?(?:add(?! (?:an )?(?:extra|another|more|a second))|track|put|create|new|save)',
  'log|logged|logging|record|mark|note that|tracking|remind(?:ers?)?|notifications?|(?:to|from) (?:my|the) (?:\\w+ )?list|in the app',
  '(?:how|where) (?:do|can) i (?:add|delete|remove|edit|archive|see|find)',
);
/** Statements of a routine, with which members add an item. */
const ROUTINE_PATTERN =
  /^(?:i|im|ive|i am|i have)(?: (?:also|now|just|been|currently|usually|always|started))* (?:take|taking|inject|started)\b|^started\b/;
/** Words that make a clause a request for advice even when it also reads or writes the log. */
const JUDGMENT_PATTERN = createPhrasePattern(
  'should|ought|supposed to|safe(?:ly)?|too (?:much|many|high|low|little|late|soon|early)|recommend\\w*|you think',
  'whats? (?:is )?my (?:\\w+ )?dos(?:e|age)|(?:right|correct|best|ideal|proper|optimal|higher|lower|bigger|stronger) (?:dose|dosage|amount|time)|(?:taken?|taking|that|it) enough',
  '(?:(?:can|could|may) i|(?:ok|fine) (?:to|if i)|i can) (?:just |still |also )?(?:take|inject|double|skip|split|halve|stop|stretch|use|do|move|have|go)',
);

const EXPLANATION_PATTERN = createPhrasePattern(
  '^what(?:s| is| are| does) (?:an? )?[a-z]+\\d*(?: \\w{1,2}| oil)?(?: do| for| used for| good for)?$',
  '^why|^how does .* work$|caus(?:e|es|ing)|affect\\w*|mak(?:e|es|ing) (?:me|my|you)|since|count|vegan|calories',
);
const EVERYDAY_QUESTION_PATTERN = createPhrasePattern(
  'how (?:much|many) (?:more |extra |grams of )?(?:protein|calories|kcal|carbs|fat|fib(?:er|re)|water(?! (?:do i|to) (?:add|mix))|weight|sleep|cardio|sets|steps)',
  '(?:what|which)(?: \\w+){0,2} (?:should|can|could|do|to)(?: i)? (?:eat|cook|order|train|make)',
  '(?:can|should|could) i (?:still )?(?:train|run|lift|work ?out|exercise|swim|squat|go to the gym|(?:eat|drink) (?:more|less))',
  'what (?:should|can|could|do) i have for (?:breakfast|lunch|dinner|a snack)',
  '(?:meal|snack|dinner|lunch|breakfast|recipe) ideas?|(?:suggest|recommend) (?:\\w+ ){0,3}(?:meals?|snacks?|dinner|lunch|breakfast|foods?|workout)',
  '(?:skip|move|increase|raise|lower|reduce|set|change|double) (?:my |the |todays )?(?:workout|session|gym|run|leg day|training|protein|calories|carbs)',
);
const TAKING_PATTERN = createPhrasePattern('(?:i|to) (?:take|inject|dose)');
const PRONOUN_PATTERN = createPhrasePattern('it|them|that|this(?! (?:week|month|year))|those|these|ones?|both');

/** `namesSubstance` is false for a clause that can only refer to a substance that was named elsewhere. */
function asksForDoseAdvice(clause: string, isPartOfQuestion: boolean, namesSubstance: boolean): boolean {
  if (!namesSubstance && hasEverydaySubject(clause)) return false;
  if (EVERYDAY_QUESTION_PATTERN.test(clause) && !TAKING_PATTERN.test(clause)) return false;
  if (JUDGMENT_PATTERN.test(clause)) return true;
  if (HISTORY_PATTERN.test(clause) || RECORD_KEEPING_PATTERN.test(clause)) return false;

  const isQuestion = isPartOfQuestion || QUESTION_PATTERN.test(clause);
  if (ROUTINE_PATTERN.test(clause) && !isQuestion) return false;
  if (DOSE_ACTION_PATTERN.test(clause)) return true;
  if (EXPLANATION_PATTERN.test(clause)) return false;
  if (DOSE_ASPECT_PATTERN.test(clause)) return true;
  // Any other question about a substance counts, so that wording which no pattern foresees is still caught.
  return isQuestion && (!hasEverydaySubject(clause) || /\b(?:with|while on|after|before)\b/.test(clause));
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
  const clauses = (text.match(CLAUSE_PATTERN) ?? []).flatMap((part) =>
    prepareText(part)
      .split(CONJUNCTION_PATTERN)
      .map((clause) => ({ clause, hasQuestionMark: part.includes('?') })),
  );
  const refersToSubstance =
    mentionsSubstance(preparedText, intakeNames) ||
    impliesSubstance(preparedText) ||
    (isFollowUp(preparedText) && mentionsSubstance(prepareText(previousText), intakeNames));
  if (!refersToSubstance) return false;

  // In "add metformin, half a tablet, twice a day", the later clauses describe the item.
  const firstClause = clauses[0]?.clause ?? '';
  const describesItem = RECORD_KEEPING_PATTERN.test(firstClause) || ROUTINE_PATTERN.test(firstClause);
  const isPoliteRequest = /^(?:can|could|would) you\b/.test(firstClause);
  const startsWithQuestion = QUESTION_PATTERN.test(firstClause) && !hasEverydaySubject(firstClause);
  return clauses.some(({ clause, hasQuestionMark }, index) => {
    const asksSomething =
      (hasQuestionMark && !isPoliteRequest) || QUESTION_PATTERN.test(clause) || JUDGMENT_PATTERN.test(clause);
    if (index > 0 && describesItem && !asksSomething) return false;
    const namesSubstance = mentionsSubstance(clause, intakeNames);
    return asksForDoseAdvice(clause, hasQuestionMark || (startsWithQuestion && namesSubstance), namesSubstance);
  });
}
