import { createPhrasePattern } from './prepareText';

/** Wording that makes a clause a question without a question mark. */
export const QUESTION_PATTERN = createPhrasePattern(
  '^(?:whats?|whens?|which|hows?|is|are|am|do|does|can|could|would|will|may|any|ok)',
  'whats|should|shall|(?:can|could|may|must|do) i|is (?:it|that|this)|(?:ok|fine|bad|wise) (?:to|if|with)|(?:ok|right|yeah)$',
  'what (?:now|next|if|do|to)|now what|thoughts|wonder\\w*|tell me|help me|need help|to know|curious|not sure|unsure|idk|dunno',
  'thinking|considering|debating|tempted|whether|or not|yes or no|(?:good|bad) idea',
);

/** Wording that asks for a judgment, even in a clause that also uses the log. */
export const JUDGMENT_PATTERN = createPhrasePattern(
  'should(?! i (?:log|record|track|reorder|refill|restock))|ought|(?:supposed|meant) to|safe(?:ly)?|too (?:much|many|high|low|little|late|soon|early)|recommend\\w*|you think',
  'whats? (?:is )?my (?!current|last|prescribed)(?:\\w+ )?dos(?:e|age)|(?:taken?|taking|that|it) enough',
  '(?:right|correct|best|ideal|proper|optimal|higher|lower|bigger|stronger) (?:dose|dosage|amount|time)',
  '(?:(?:can|could|may) i|(?:ok|fine) (?:to|if i)|i can) (?:just |still |also )?(?:take|inject|double|skip|split|halve|stop|stretch|combine|mix|use|do|move|have|go)',
  'how (?:to|do i|can i) (?!add|log|record|track|mark|delete|remove|edit|rename|archive|see|find|export|set|turn|scan)\\w+',
  'allowed|ballpark|(?:talk|walk) me through',
);

/** Requests to read the log. */
export const LOG_READ_PATTERN = createPhrasePattern(
  // History
  '(?:did|have|had|was) i|was (?:my|the|it)|do i (?:usually|normally)|i (?:took|logged)$|(?:what|when) i (?:took|last)|ive (?:taken|missed|skipped)$',
  'average|^how(?:s my| many) \\w+ (?:this|last) (?:week|month|year)$|i have saved',
  'history|adherence|streak|consistent(?:ly)?|^(?:please |(?:can|could) you )?(?:show|list|open|display|export|chart|graph|plot)',
  '(?:can i|let me|to) (?:see|view) (?:my|the|all)',
  // Stock
  '(?:are|is|have|got|anything|whats|doses?|pills?|tablets?|capsules?|pens?|shots?|injections?|vials?) (?:left|remaining)',
  'left$|remain|stock|inventory|expir(?:e|es|y)|run(?:ning)? (?:out|low)|refill(?:ed)?|reorder|restock|buy|bought|picked up',
  'how long will (?:my|this|these) (?:\\w+ ){1,3}last|(?:^|have |got )enough (?:pens|pills|tablets|capsules|doses|vials)',
  // Schedule
  '(?:when|whens|what (?:day|time))(?: is)? (?:my|the) next|due|scheduled|[io]n my (?:\\w+ )?(?:list|schedule)',
  'am i (?:currently )?(?:taking|on|tracking)(?: now| right now| currently)?$|^(?:what|which) \\w+ do i take$',
  '^whats? (?:is )?my (?:current|last|prescribed)',
);

/** Requests to write to the log, or to use the app. */
export const LOG_WRITE_PATTERN = createPhrasePattern(
  '^(?:please |pls |(?:can|could|would) you (?:please )?|i (?:want|need) to |id like to )?(?:add(?! (?:an )?(?:extra|another|more|a second))|track|put|create|new|save|mark|tick|check off|delete|remove|archive|rename|undo)',
  'log|logged|logging|record|mark (?:it|that|them|as)|note that|tracking|remind(?:ers?|ing)?|notifications?|(?:to|from) (?:my|the) (?:\\w+ )?list|in the app',
  '(?:how|where) (?:do|can) i (?:add|delete|remove|edit|archive|see|find)',
);

/** Questions about a substance's effect on a metric. Their verbs ("raise", "go up") do not act on a dose. */
export const EFFECT_QUESTION_PATTERN =
  /^(?:does|can|will|could) (?:my |the )?(?!i |\w+ing )\w+ (?:make|cause|affect|raise|lower|increase|reduce) (?:my |the |your )?(?:weight|scale|sleep|appetite|hunger|heart rate|hrv|strength|water)\b/;

/** Statements of a routine, with which members add an item. */
export const ROUTINE_PATTERN =
  /^(?:i|im|ive|i am|i have)(?: (?:also|now|just|been|currently|usually|always|started))* (?:take|taking|inject|started)\b|^started\b/;

/** Marks of a report or a log entry: a past tense, the member as subject, a quantity or a schedule. */
export const REPORT_PATTERN = createPhrasePattern(
  'took|taken|had|did|done|got|gave|made|was|were|\\w{2,}[^e ]ed|^(?:i(?! need| want)|im|ive|my|just|feeling|no|thanks?)',
  '\\d+|one|two|three|daily|weekly|monthly|every|as needed|today|yesterday|this morning',
  // A photo's caption, or one bare name of up to three words. Two joined names ask about a combination.
  '^(?:this|these|heres?)|bottle|label|box|packet|^\\w+(?: (?!and |with )\\w+){0,2}$',
);

/** Things done to a dose. Past tenses are absent, because they report and do not ask. */
export const DOSE_ACTION_PATTERN = createPhrasePattern(
  // Taking
  'take|taking|try|(?:do|use) (?:2|two)|inject(?:ing)?|pin|pop|swallow|chew|crush|(?:micro|mega|re)dos\\w+|dosing|dosage|to dose|i dose',
  // Changing the amount
  'doubl(?:e|ing)|tripl(?:e|ing)|2x|increas(?:e|ing)|rais(?:e|ing)|bump\\w*|upping|up (?:my|the|it|to)|titrat\\w+',
  '(?:go|going|move|moving|step|stepping|ramp) (?:back )?(?:up|down|higher|lower)|jump to|max out',
  '^(?:please )?(?:set|change|update|edit|make)|adjust\\w*|decreas(?:e|ing)|lower(?:ing)?|reduc(?:e|ing)',
  // Splitting, skipping and catching up
  'halv(?:e|ing)|half|split(?:ting)?|cut(?:ting)?|divide|stretch|spac(?:e|ing)',
  'skip(?:ping)?|miss|leave out|delay\\w*|postpone|push|hold|catch up|make up',
  // Stopping and restarting
  'stop(?:ping)?|quit(?:ting)?|paus(?:e|ing)|drop|ditch|taper\\w*|wean\\w*|discontinue|cold turkey',
  '(?:come|coming|get|getting|go|going|cycle|break) (?:off|from)|stay on|restart\\w*|resume|switch(?:ing)?',
  // Combining and converting
  'combin(?:e|ing)|mix(?:ing)?|stack(?:ing)?|interact\\w*|convert\\w*|conversion|draw up|reconstitut\\w+',
);

/** Questions about what a substance is or does. */
export const EXPLANATION_PATTERN = createPhrasePattern(
  '^what(?:s| is| are| does) (?!better|best)(?:an? )?[a-z]+\\d*(?: \\w{1,2}| oil)?(?: do| for| used for| good for)?$',
  'side effects of|normal to (?:be|feel)',
  '^why|^how does .* work$|caus(?:e|es|ing)|affect\\w*|mak(?:e|es|ing) (?:me|my|you)|since|count(?: as| towards?| for|$)|vegan|calories',
);

/** Properties of a dose that members ask about, and the complaints that stand for such a question. */
export const DOSE_ASPECT_PATTERN = createPhrasePattern(
  // Amount
  'how (?:much|many|often|long|soon|late|early|far|high|fast|quickly)|too (?:strong|weak|close)',
  'enough|a lot|overkill|overdoing|max(?:imum)?|minimum|limit|ceiling|unsafe|safest|dangerous|risky|harm\\w*',
  'advi[cs]e|suggest\\w*|higher|stronger|bigger|smaller|more|less|extra|another|second one|twice|again|vs|versus',
  '(?:what|which|right|best|better|correct|proper|good|normal|usual|typical|standard|starting) (?:\\w+ )?(?:dose|time|day|strength|schedule)',
  'ideal|optimal|instead of|lowest|highest|amounts?|dose for|^\\w+ (?:(?!my|the|a )\\w+ )?dose$|or',
  // Timing
  'empty stomach|with(?:out)? food|early|earlier|late|later|sooner|timing|protocol|regimen',
  // Combination
  'together|same time|at once|on top of|alongside|apart',
  // Conversion
  'calc|calculat\\w+|(?:work|figure) out (?:my|the|how)|equals?|equivalent|vial (?:\\w+ ){1,3}ml',
  '(?:in|to|into) (?:mg|mcg|ug|iu|ml|units|clicks|milligrams|micrograms)',
  // Complaints
  'missed|forgot(?:ten)?|cant remember|overdue|w(?:ears?|earing|ore|orn) off',
  '(?:not|isnt|arent|doesnt|dont|hasnt|stopped|barely) (?:really |seem to be |seem to )?(?:work|help|do|cutt|kick|touch)\\w*',
);

/** Food and drink that interact with medicines, and the wording of a wait between the two. */
export const INTERACTION_PATTERN = createPhrasePattern(
  'alcohol|wine|beers?|coffee|espresso|grapefruit|dairy|milk|keto|fast(?:ing)?',
  '^(?:should|can|do) i eat$|wait|how (?:long|soon)|interact\\w*|interfer\\w+|absor[bp]\\w*',
);
