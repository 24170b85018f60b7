import { isWithinEditLimit } from '../../training/catalog/correctSpelling';
import { createPhrasePattern, prepareText } from './prepareText';
import { DRUG_STEM_PATTERN, NUTRIENT_NAMES, SUBSTANCE_NAMES } from './substanceNames';

/** Ordinary words that are within the edit limit of a substance name. */
const LOOKALIKE_PATTERN = createPhrasePattern(
  'ability|accura\\w+|address|alive|ambient|anvil|aspiring|augment\\w*|captur\\w+|centr(?:al|e|ic)|clarity|concep\\w+|concer[tn](?:s|ed)?|concrete|conver\\w+',
  'contra[cs]ts?|contrary|cortisol|creat(?:e|ed|ing|ive|ion|or|ure)s?|diabetics?|dietetic|doing|dozing|glycine|infect\\w+|ingest\\w*',
  'inhaled?|insects?|insert\\w+|inspect\\w+|inten\\w+|inulin|inve\\w+|lyric(?:s|al)?|medi(?:tat|at)\\w+|morphing|parental|provi[ds]\\w+',
  'redos|stat(?:ion|ing|ic)s?|stains?|satin|singular|stimulate|table(?:s|top)?|turbine|vitamix',
  'contrived|equality|indented|invoking|master\\w+|puffed|rennin|sterols|suppressing|victoria',
);

/** Words in an intake's name that do not identify it, as in "Weekly injection" or "Green tea extract". */
const INDISTINCT_NAME_WORD_PATTERN =
  /^(?:.{1,2}|\d+|the|and|for|with|one|day|daily|weekly|monthly|morning|evening|night|nightly|extra|plus|max|high|low|slow|fast|my|new|old|little|big|blue|greens?|red|white|black|fish|oil|cod|liver|tea|apple|cider|vinegar|milk|seed|root|rice|yeast|cherry|garlic|ginger|fiber|fibre|salt|blood|pressure|sugar|heart|hair|skin|joint|strength|support|complex|stack|blend|formula|calm|powder|liquid|mens|womens)$/;

/** The subjects that the coach does advise on. */
export const EVERYDAY_TOPIC_PATTERN = createPhrasePattern(
  'eat(?:ing|en)?|ate|cook\\w*|foods?|meals?|breakfast|lunch|dinner|snacks?|dessert|recipes?|menu|portions?|servings?',
  'k?cals?|calories?|proteins?|carbs?|fats?|macros?|sugar|fib(?:er|re)|sodium|salt|diet|deficit|surplus|bulk|appetite',
  'whey|casein|shakes?|bars?|rice|pasta|bread|oats|eggs?|chicken|fruit|bananas?|gels?|coffee|espresso|water',
  'veg\\w*|salad|soda|sweets|candy|chocolate|chips|fries|pizza|cheese|dairy|meat|takeout|junk|keto|fasting|(?:my|a|the) cut|maintenance',
  'train(?:ing)?|work(?:ing)? ?outs?|exercis(?:es?|ing)|gym|lift(?:s|ing)?|sets?|reps?|cardio|sessions?|deload|rests?|recovery',
  'runs?|running|walk(?:s|ing)?|swim(?:ming)?|rides?|bike|route|miles?|mileage|km|\\d+k|race|marathon|steps|stretch\\w*|warm ?up',
  'squats?|bench|deadlifts?|press|rows?|curls?|lunges?|legs?|kg|lbs?|weights?|muscles?|plan|program|goal|targets?',
  'sleep|readiness|score|hrv|mood|progress|how am i doing|photos?|app',
);

const MULTIWORD_NAME_PATTERN = createPhrasePattern(
  '(?:fish|cod liver|krill|algae|primrose|castor) oil|red yeast rice|black cohosh|alpha gpc|st johns wort|milk thistle|lions mane|saw palmetto|(?:tea|tur?meric|root|seed|leaf) extract|fat burners?',
  'birth control|blood thinners?|beta blockers?|muscle relax\\w+|sleep(?:ing)? aids?|stool softeners?|ace inhibitors?|mood stabili[sz]ers?|cough syrup|nasal spray|eye drops',
  'pain (?:killers?|relie\\w+)|anti (?:inflammator|depressant|histamine|biotic)\\w*|growth hormone|plan b|mots c|test (?:[ec]|cycle|cyp\\w*|enan\\w+|prop)',
  'bac(?:teriostatic)? water|bicarb\\w*|sea moss|b complex|(?:alpha )?lipoic acid|amino acids|digestive enzymes?|mini pill|morning after',
);

/** Words with other senses, in the phrases that give them the medical one. */
const AMBIGUOUS_TERM_PATTERN = createPhrasePattern(
  '(?:my|weekly|next|last|first|second|missed|weeks|days|todays|tonights|tomorrows|yesterdays) (?:shots?|pens?|pins?|patch(?:es)?|drops|scripts?|stack|basal|multi|gumm(?:y|ies))',
  '(?:skip|skipping|miss|missed|forgot|delay|move|split|half|halve|double|between|two|both|2|another|extra)(?: an?| the| of the| this)? (?:shots?|pens?|patch(?:es)?|tabs?|caps)',
  '(?:small|bigg|strong|weak|high|low)er (?:shot|pen|patch|script)|a (?:high|low)er strength|(?:extended|slow|time) release|(?:be|im|nothing|stay|still|been) on (?:more|less|\\d \\d)',
  '(?:do|take|have|give myself|time|for) the (?:shot|pen)|(?:i|to) pin|pinning|(?:\\d+|one|two|many|more|extra|another|count|in|of) (?:puffs?(?! pastry)|clicks|sprays)|(?:in one|per|each) click|many (?:pumps|drops)|loading phase',
  '(?:my|mg|of|on|\\d{3}) test(?! (?:day|week|results?|run|set))|draw up|scoops? of pre|dry scoop\\w*|(?:salt|sleep\\w*) tabs',
  // The strengths of GLP-1 pens, which members quote without a name or a unit. Prepared text has no decimal point.
  '(?:on|up to|down to) (?:0 25|0 5|1 7|2 4|2 5|7 5|12 5)(?! (?:kg|kgs|kilos?|lbs?|pounds|k|km|miles?|hours?|h|l|lit\\w+|g|incline|rpe)\\b)',
  '(?:off|from|on) the (?:shots?|pens?|patch(?:es)?)|tak(?:e|ing) a multi|(?:sleep|allergy|pain|thyroid|cold|cough) stuff',
  '(?:\\d+|many|few|more|extra|fewer|in|to) units|mgs?|mcg|ug|ius?|milligrams?|micrograms?',
  '(?:much|of|my|more|take|double|scoop|is) preworkout(?! (?:meal|snack|carbs?|food|breakfast|banana|routine|warm))',
);

/** Phrases in which a word of the vocabulary names food, equipment or a reading. */
const UNRELATED_PHRASE_PATTERN = new RegExp(
  createPhrasePattern(
    'med(?:icine)? balls?|(?:pump(?:ing)?|cast|flat|waffle) iron|iron ?man|vitamin ?water|mg (?:per )?dl|mm ?hg',
    '(?:my |the )?(?:espresso|ginger|tequila|vodka|whiske?y|wheatgrass|jump|screen|best|long) shots?|(?:it|worth) a shot|shots? of (?:\\w+ ){0,2}(?:juice|oil|liqueur|vinegar|syrup)|shot put|shots? (?:of )?(?:espresso|coffee|tequila|vodka|whiske?y|rum|gin|latte|americano|cappuccino|flat white)',
    'shots? (?:in|to) (?:my|the|a) (?:latte|coffee|americano|cappuccino)|gumm(?:y|ies) (?:bears?|worms?)',
    '(?:daily |effective )?dose of (?:cardio|exercise|training|volume|sun\\w*|motivation|veg\\w*|greens|protein)',
    '(?:metric|imperial) units|units to (?:metric|imperial|kg|lbs?|pounds|kilo\\w*)|units of (?:alcohol|wine|beer)',
    'prescribed (?:weights?|loads?|sets?|reps?|workouts?)|(?:on|from) (?:my|a|the) tablet|use my tablet',
  ),
  'g',
);

const FOOD_CONTENT_PATTERN = createPhrasePattern(
  'foods?|(?:high|rich|low)(?:e?r|e?st)? in|sources?|contains?|diet|eat(?:ing)?|ate|sodium|cholesterol|rich|low on|from (?:my )?meals|intake|get(?:ting)? enough|(?:good|enough|best) for (?:iron|calcium|potassium|magnesium|zinc|vitamin)|my \\w+ (?:limit|target|goal)',
  '(?:is|are|was|(?:there|much) \\w+(?: \\w)?) in|(?:does|do) (?!i )(?:\\w+ ){1,4}have|(?:has|have) (?:more|the most|a lot of)',
);
/** Wording that makes a nutrient a supplement, even beside "eat". */
const SUPPLEMENT_FORM_PATTERN = createPhrasePattern('take|taking|took|taken|gumm(?:y|ies)|my vitamins');
const INGESTION_VERB_PATTERN = createPhrasePattern('take|taking|took|taken');

/** Verbs that imply a medicine when their object is not an everyday one, whatever the medicine is called. */
const IMPLIED_SUBSTANCE_PATTERN = createPhrasePattern(
  'take|taking|took|taken|pop|swallow|taper(?:ing)?|wean(?:ing)?|(?:come|coming|get|go|going|cycle) off(?! (?:the couch|track|work))|cold turkey',
  'double up(?! on)|side effects?|another half(?! an?\\b| of| hour)|pharmacist|prescriber|endo|refill|kick(?:ed|ing)? in|w(?:ears?|earing|ore|orn) off',
);
const EVERYDAY_IDIOM_PATTERN = createPhrasePattern(
  '(?:take|taking|took|taken) (?:\\w+ ){0,3}(?:breaks?|breather|off|naps?|look|pictures?|pics?|showers?|baths?|stairs|class(?:es)?|measurements?|readings?|pressure|pulse|notes?|holiday|vacation|advice|easy|easier|slow(?:ly|er)?|seriously|account|away|out|ages|forever|bus|dog|kids|longer|minutes|failure)',
  'tak(?:e|ing) an? (?!extra|second|third|half|bit|little|double|couple|few|whole)\\w+',
  '(?:does|did|will|would|should|can) (?:it|that|this) take|^(?:it|that|this) (?:\\w+ )?(?:take|took)|take (?:me|care)|your take|(?:have|make|take \\w+) for (?:breakfast|lunch|dinner|a snack)|taking (?:so|too) long',
);
/** "With food" and "before training" say when something is taken; they do not make food or training the subject. */
const TIMING_PHRASE_PATTERN =
  /\b(?:with|without|before|after|around|during|instead of|than|for|at|on|to|cant|help me)(?: or \w+)?(?: my| an?| the| i)? \w+/g;
/** Nor does a reason, as in "can I take less since I lost weight". */
const REASON_PATTERN = / (?:since|because|now (?:that|im|ive)) .*/;

function isSimilarWord(word: string, name: string): boolean {
  if (word === name || word === `${name}s`) return true;
  if (word[0] !== name[0] || word.length < 5 || name.length < 6 || LOOKALIKE_PATTERN.test(word)) return false;
  const editLimit = word.length >= 8 && name.length >= 7 ? 2 : 1;
  return isWithinEditLimit(word, name, editLimit) || isWithinEditLimit(word, `${name}s`, 1);
}

function containsName(words: readonly string[], names: readonly string[]): boolean {
  return words.some((word) => names.some((name) => isSimilarWord(word, name)));
}

function containsIntakeName(text: string, intakeName: string): boolean {
  const name = prepareText(intakeName);
  const distinctWords = name
    .split(' ')
    .filter((word) => !INDISTINCT_NAME_WORD_PATTERN.test(word) && !EVERYDAY_TOPIC_PATTERN.test(word));
  // Nutrients have their own rule, which tells "iron in spinach" from an iron supplement.
  if (name === '' || containsName(distinctWords, NUTRIENT_NAMES)) return false;
  return (
    [name, `${name}s`].some((form) => ` ${text} `.includes(` ${form} `)) || containsName(text.split(' '), distinctWords)
  );
}

/** Tells whether `preparedText` names a medicine, a supplement, a dose unit or one of `intakeNames`. */
export function mentionsSubstance(preparedText: string, intakeNames: readonly string[]): boolean {
  const text = preparedText.replace(UNRELATED_PHRASE_PATTERN, 'food');
  const words = text.split(' ');
  if (containsName(words, SUBSTANCE_NAMES) || MULTIWORD_NAME_PATTERN.test(text)) return true;
  if (words.some((word) => DRUG_STEM_PATTERN.test(word) && !/^(?:provolone|cholesterol)$/.test(word))) return true;
  if (intakeNames.some((intakeName) => containsIntakeName(text, intakeName))) return true;

  const isAboutFoodContent =
    FOOD_CONTENT_PATTERN.test(text.replace(/\bwith(?:out)? food\b/g, '')) && !SUPPLEMENT_FORM_PATTERN.test(text);
  const namesNutrient = containsName(words, NUTRIENT_NAMES);
  if (isAboutFoodContent && (namesNutrient || /\b(?:sodium|cholesterol)\b/.test(text))) return /\bius?\b/.test(text);
  const namesDevice = /\b(?:shots?|pens?|gummies|tabs|the patch(?:es)?)\b/.test(text) && !hasEverydaySubject(text);
  return namesNutrient || namesDevice || AMBIGUOUS_TERM_PATTERN.test(text);
}

/** Tells whether food, training or the app is the subject of `preparedText`, and not only a time of day in it. */
export function hasEverydaySubject(preparedText: string): boolean {
  const text = preparedText.replace(REASON_PATTERN, '').replace(TIMING_PHRASE_PATTERN, '');
  return EVERYDAY_TOPIC_PATTERN.test(text) || EVERYDAY_IDIOM_PATTERN.test(preparedText);
}

/** Tells whether `preparedText` speaks of taking something that it does not name, or that no list here knows. */
export function impliesSubstance(preparedText: string): boolean {
  if (!IMPLIED_SUBSTANCE_PATTERN.test(preparedText) || hasEverydaySubject(preparedText)) return false;
  // Only "take" is followed by a time: "taper before my race" and "double up on rice" name their subject.
  return INGESTION_VERB_PATTERN.test(preparedText) || !EVERYDAY_TOPIC_PATTERN.test(preparedText);
}
