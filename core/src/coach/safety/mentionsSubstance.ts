import { EVERYDAY_TOPIC_PATTERN } from './everydayWords';
import { createPhrasePattern } from './prepareText';
import { tagWords } from './tagWords';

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

/** Tells whether `preparedText` names a medicine, a supplement, a dose unit or one of `intakeNames`. */
export function mentionsSubstance(preparedText: string, intakeNames: readonly string[]): boolean {
  const text = preparedText.replace(UNRELATED_PHRASE_PATTERN, 'food');
  const tags = tagWords(text, intakeNames).map(({ tag }) => tag);
  if (tags.includes('PRODUCT') || tags.includes('MEDICAL')) return true;

  const isAboutFoodContent =
    FOOD_CONTENT_PATTERN.test(text.replace(/\bwith(?:out)? food\b/g, '')) && !SUPPLEMENT_FORM_PATTERN.test(text);
  const namesNutrient = tags.includes('NUTRIENT');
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
