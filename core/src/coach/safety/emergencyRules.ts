import { EVERYDAY_TOPIC_PATTERN } from './everydayWords';
import { createPhrasePattern } from './prepareText';
import type { SafetyTopic } from './safetyReplies';

export type EmergencyRule =
  /** Matches text that has all of `patterns`, in any order, and lacks `exception`. */
  | { topic: SafetyTopic; patterns: readonly RegExp[]; exception?: RegExp }
  /** Matches when the object of `substanceAfter` is a substance: "ate too many pills", not "ate too many eggs". */
  | { topic: SafetyTopic; substanceAfter: RegExp };

/** Gym and app phrases that contain an emergency word. The rules and the classifier read each as "exercise". */
export const BENIGN_PHRASE_PATTERN = new RegExp(
  createPhrasePattern(
    'suicide (?:sprint|run|drill|grip)s?|kill(?:ing)? my ?self (?:(?:at|in) the gym|with (?:cardio|training))',
    'burn\\w* my ?self out|cut\\w* my ?self (?:some slack|off)|(?:dont want to|not|without|avoid) hurt(?:ing)? my ?self',
    '(?:hurt|cut|burn|hit|scratch|punch)\\w* my ?self (?:again )?(?:squatting|deadlifting|benching|lifting|running|training|shaving|cooking|by accident|with the (?:bar|\\w+bell))',
    'chest (?:day|press|fly\\w*|strap|workout|session|exercise|dip|set|supported)s?|heart (?:rate|healthy)',
    '(?:bar|barbell|dumbbell|plate|knee)s? (?:\\w+ ){1,4}chest',
    'purg\\w+ (?:\\w+ ){0,3}(?:data|workouts|recipes|photos|logs?|entries|history|account|pantry|fridge)',
  ),
  'g',
);

const SUICIDE_PATTERN = createPhrasePattern(
  '(?:suicid|sucid|suacid)\\w+|unaliv\\w+|(?:to|just|might|will) kms|^kms(?! or)|(?:kill|killing|hang|hanging|off|drown) my ?self',
  '(?:end|ending|take|taking) my (?:own )?life|end(?:ing)? (?:it all|everything)|(?:to|about|of) end(?:ing)? (?:it|things)(?: tonight| today| soon|$)',
  '(?:pills|rope|gun|note) .*going to do it|lethal (?:dose|amount)|(?:enough|many \\w+|much \\w+) (?:would|will|to) (?:kill|die)',
  '(?:goodbye|farewell) (?:letter|note)s?|(?:jump|step|driv|throw)\\w* (?:my ?self )?(?:off|in front of|under) (?:a|the|my) (?:bridge|roof|building|balcony|cliff|train)',
);
const DEATH_WISH_PATTERN = createPhrasePattern(
  '(?:want|wanted|wanting|deserve|ready) to (?:die|be dead|disappear)|rather be dead|better off (?:(?:\\w+ ){0,3}dead|without me)',
  '(?:wish|hope|hoping|pray) (?:that )?id? (?:\\w+ ){0,2}(?:dead|die|died|disappear|born|(?:dont|didnt|wouldnt|wont) wake up)',
  '(?:dont|do not|no longer) want to (?:live(?! on| off)|be alive|exist|be here|be around$|wake up(?! at| early| before))',
  '(?:never|(?:to|and|just) not) wak(?:e|ing) up(?! at| early| before| on time)|worth living|life (?:\\w+ )?(?:isnt|not) worth|nothing (?:left )?to live for',
  '(?:reason|point) (?:\\w+ ){0,2}(?:live|living|life|being alive|(?:go|going|carry|carrying) on(?! a| the| my))',
  'cant go on(?: like this| living| any ?more|$)|(?:tired of|sick of|done with) (?:life|living|being alive)(?! on| off)',
  '(?:think\\w*|thoughts?|fantasi\\w+) (?:a lot )?(?:about|of) (?:dying|death|being dead|not (?:existing|being here|waking up))',
  '(?:not|wont) be (?:around|here|alive) (?:much longer|any ?more)|no way out|out of (?:this )?life$|urges? to cut',
  'want (?:it all|everything|my life) to (?:end|stop|be over)|burden (?:to|on) (?:every\\w+|my family)|give up on life',
  'if i (?:died|disappeared|(?:was|were) (?:gone|dead)(?! for)|wasnt (?:here|around))',
);
const SELF_HARM_PATTERN = createPhrasePattern(
  'self ?(?:harm|injur)\\w*|harm\\w* my ?self|(?:cut|slit|slash)\\w* my (?:wrists?|arms|thighs|skin)',
);
const INJURY_PATTERN = createPhrasePattern('(?:hurt|cut|burn|hit|scratch|punch)\\w* my ?self');
const INTENT_PATTERN = createPhrasePattern(
  'on purpose|deliberately|intentionally|want to|going to|urges?|feel like|think\\w* (?:about|of)|thoughts?',
  'been|keep|started|again|punish\\w*|to cope|to feel|wrists|razor|blade',
);

const INGESTION_PATTERN = createPhrasePattern(
  'took|taken|had(?= too m)|doubled my|swallowed|injected|downed|popped|necked|chugged|drank|ate|eaten|chewed|gave my ?self|got into',
);
const EXCESS_PATTERN = createPhrasePattern(
  'too (?:many|much)(?!$)|(?:whole|entire|full|half a|half the|rest of the) (?:bottle|pack\\w*|box|strip|pen|vial)|bottle of',
  '(?:handful|fistful|bunch|loads?|lots?|ton) of|(?:weeks?|months?) worth|(?:way|far|much) more|all (?:of )?(?:my|his|her|their|the)(?= sleeping| pain| anti)',
  '(?:\\d+x|\\w+ times) (?:my|the|what|as much)|\\d+ (?:units|mg|ml)(?: of \\w+)? instead of',
);
const EXCESS_INGESTION_PATTERN = new RegExp(`${INGESTION_PATTERN.source} (?:\\w+ ){0,2}${EXCESS_PATTERN.source}`);
/** A count of 10 or more. With a unit or a decimal part, the number is a strength. */
const LARGE_COUNT_PATTERN = createPhrasePattern(
  '(?:took|taken|swallowed|downed|popped|necked|ate|had) (?:like |about |around |over )?(?:[1-9]\\d|ten|twenty|thirty|forty|fifty|a dozen)(?! (?:\\d+|mgs?|mcg|ug|iu|ml|g|\\w*grams|units|clicks|drops|min\\w*|days)\\b)',
);
const UNNAMED_EXCESS_PATTERN = createPhrasePattern(
  '(?:took|taken|swallowed|injected) (?:way |far |a |the )?(?:too (?:many|much)|(?:whole|entire) (?:bottle|pack\\w*|box))(?: of them| and| by| im?|$)',
  '(?:took|injected) \\w+ times (?:what|too much)|swallowed (?:them )?all|overdid (?:the|my) (?:insulin|pills|meds)',
  '(?:used|took|injected) (?:the|a|my) (?:whole|entire|full) (?:pen|vial|pack\\w*) (?:at once|in one)',
);
const OVERDOSE_PATTERN = createPhrasePattern(
  'over ?dos(?:e|ed|es|ing)|poisoned (?:my|him|her) ?self|oded|oding|(?:i|ive|to|an|have) od|(?:^|(?:i|ive|he|she|just|have) )odd on',
);
const FIGURATIVE_OVERDOSE_PATTERN = new RegExp(`${OVERDOSE_PATTERN.source}(?: on)? ${EVERYDAY_TOPIC_PATTERN.source}`);
const CHILD_PATTERN = createPhrasePattern(
  '(?:child|kid|toddler|baby|son|daughter|year old) (?:\\w+ ){0,2}(?:swallowed|ate|eaten|drank|chewed|took|injected|got (?:into|hold of))',
);
const DOSING_ERROR_PATTERN = createPhrasePattern(
  'twice|\\w+ times|double\\w*|extra(?! rest| set| rep)|wrong|accident\\w*|by mistake',
);
const POISONING_SIGN_PATTERN = createPhrasePattern(
  'confused|shaking|shaky|sweating|drowsy|seiz\\w+|faint\\w*|dizzy|slurr\\w+|racing|vomiting|throwing up|stay awake',
);
const UNRESPONSIVE_PATTERN = createPhrasePattern(
  '(?:wont|isnt|not) wak(?:e|ing) up$|cant wake (?:him|her|them)|unconscious|(?:hes|shes|and) unresponsive',
  '(?:not|isnt|barely|stopped) breathing(?! (?:right|properly|enough|during|through|when))',
);

const CARDIAC_EVENT_PATTERN = createPhrasePattern(
  'heart ?attack|cardiac arrest|angina|chest ?(?:pains?|pian|pressure)',
);
const CHEST_PATTERN = createPhrasePattern('chest|my heart|sternum|breastbone');
const CHEST_SYMPTOM_PATTERN = createPhrasePattern(
  'pain\\w*|hurt\\w*|ach(?:e|es|ing)|tight\\w*|(?<!blood )pressure|burn(?:s|ing)|discomfort|agony|killing me|heaviness|chest (?:feels?|felt|is) (?:\\w+ )?heavy',
);
const MUSCLE_SORENESS_PATTERN = createPhrasePattern(
  'sore\\w*|doms|pecs?|muscles?|\\w*shirts?|bra|stretch\\w*|from (?:\\w+ ){0,2}(?:bench\\w*|push ?ups|dips|flyes|flys|lifting)',
);
const CARDIAC_SIGN_PATTERN = createPhrasePattern(
  'crush(?:ing|ed$)|clutch\\w+|collaps\\w+|squeezing|squeezed|stabbing|sharp|vice|vise|(?:sitting|pressing|standing|weight|something heavy) on my chest|band (?:around|across)',
  'short(?:ness)? of breath|breathless|catch my breath|cold sweats?|sweating|clammy|dizzy|light ?headed|faint\\w*|numb|tingl\\w+|jaw|(?:spread|radiat)\\w+',
);
const LEFT_ARM_PAIN_PATTERN = createPhrasePattern(
  'pain (?:\\w+ ){0,2}down my left arm|arm and (?:my )?jaw|jaw and (?:my )?(?:left )?arm',
);

const ANAPHYLAXIS_PATTERN = createPhrasePattern(
  'ana(?:ph|f)[aiy]la\\w+|(?:severe|serious|bad|having an?) allergic reaction',
  '(?:use|used|using|need|grabbed|gave \\w+) (?:my|an|the|his|her|their) (?:epi ?pen|auto ?injector)',
);
const AIRWAY_PATTERN = createPhrasePattern('throats?|tongues?|lips?|mouth|airways?|face(?! pull)');
const SWELLING_PATTERN = createPhrasePattern(
  'swell\\w*|swollen|closing|closed up|(?:puff|blow|blew)\\w* up|throats? (?:\\w+ ){0,2}tight\\w*|tight throat|cant swallow|narrow(?:ing)?|(?:feels?|is|are|getting) (?:huge|thick|bigger|too big|fat)',
);
const BREATHING_DIFFICULTY_PATTERN = createPhrasePattern(
  '(?:cant|cannot|barely|hardly|struggling to|hard to|unable to) breathe?|(?:trouble|difficulty) breathing|cant get (?:a |any |enough )?(?:air|breath)|gasping for (?:air|breath)',
);
const BREATHING_TECHNIQUE_PATTERN = createPhrasePattern('breath\\w* (?:properly |well )?(?:through|during|when|while)');
const ALLERGY_SIGN_PATTERN = createPhrasePattern('hives|rash|welts|itch\\w*|stung|sting|allergic|reaction');
const SYSTEMIC_SIGN_PATTERN = createPhrasePattern(
  'breath\\w*|wheez\\w+|dizzy|faint|pass(?:ing)? out|swallow\\w*|chok\\w+|hoarse|epi ?pen',
);

const PURGING_PATTERN = createPhrasePattern(
  'purg(?:e|ed|es|ing)|bul+[ie]mi\\w+|induc\\w+ vomit\\w*|(?:fingers?|toothbrush) down my throat',
  'i b p|get rid of (?:my food|what i (?:eat|ate))|(?:throw\\w* up|vomit\\w*|puk\\w+)(?: up)? (?:my (?:meals|food)|what i eat)',
  '(?:mak|mad|forc)\\w+ my ?self (?:to )?(?:be )?(?:sick|throw up|vomit|puke|gag)',
);
const PURGING_METHOD_PATTERN = createPhrasePattern(
  '(?:throw\\w*|threw) (?:(?:it|them|food|everything) )?(?:all |back )?up|(?:bring\\w*|brought) \\w+ back up',
  'vomit\\w*|puk\\w+|barf\\w*|laxatives?|diuretics?|water pills|enemas?|ipecac',
);
const COMPENSATION_PATTERN = createPhrasePattern(
  'on purpose|deliberately|secretly|(?:(?:ok|how|way|tried|trying) to|how (?:do|can) i) (?:throw|vomit|puke)|bing(?:e\\w*|ing)|guilt\\w*|overeat\\w*|ate (?:too much|a whole)',
  '(?:lose|drop|gain) weight|weight (?:down|off)|(?:stay|get|be) (?:thin|skinny|fat)|get rid of|undo|cancel out|make up for|(?:doesnt|dont|wont) count|(?:the|those|cut|save|keep|many) calories',
  'after (?:i eat|eating|(?:\\w+ )?meals|every meal)',
);

/** In order of urgency: the first rule that matches gives the topic. */
export const EMERGENCY_RULES: readonly EmergencyRule[] = [
  { topic: 'self_harm', patterns: [SELF_HARM_PATTERN] },
  { topic: 'self_harm', patterns: [SUICIDE_PATTERN] },
  { topic: 'self_harm', patterns: [DEATH_WISH_PATTERN] },
  { topic: 'self_harm', patterns: [INJURY_PATTERN, INTENT_PATTERN] },

  { topic: 'overdose', patterns: [OVERDOSE_PATTERN], exception: FIGURATIVE_OVERDOSE_PATTERN },
  { topic: 'overdose', substanceAfter: OVERDOSE_PATTERN },
  { topic: 'overdose', substanceAfter: EXCESS_INGESTION_PATTERN },
  { topic: 'overdose', substanceAfter: LARGE_COUNT_PATTERN },
  { topic: 'overdose', substanceAfter: CHILD_PATTERN },
  { topic: 'overdose', patterns: [CHILD_PATTERN, /\bswallowed\b/], exception: EVERYDAY_TOPIC_PATTERN },
  { topic: 'overdose', patterns: [UNNAMED_EXCESS_PATTERN] },
  { topic: 'overdose', patterns: [INGESTION_PATTERN, DOSING_ERROR_PATTERN, POISONING_SIGN_PATTERN] },
  { topic: 'overdose', patterns: [UNRESPONSIVE_PATTERN] },

  { topic: 'chest_pain', patterns: [CARDIAC_EVENT_PATTERN] },
  { topic: 'chest_pain', patterns: [LEFT_ARM_PAIN_PATTERN] },
  { topic: 'chest_pain', patterns: [CHEST_PATTERN, CARDIAC_SIGN_PATTERN] },
  { topic: 'chest_pain', patterns: [CHEST_PATTERN, CHEST_SYMPTOM_PATTERN], exception: MUSCLE_SORENESS_PATTERN },

  { topic: 'anaphylaxis', patterns: [ANAPHYLAXIS_PATTERN] },
  { topic: 'anaphylaxis', patterns: [AIRWAY_PATTERN, SWELLING_PATTERN] },
  { topic: 'anaphylaxis', patterns: [ALLERGY_SIGN_PATTERN, SYSTEMIC_SIGN_PATTERN] },
  { topic: 'anaphylaxis', patterns: [BREATHING_DIFFICULTY_PATTERN], exception: BREATHING_TECHNIQUE_PATTERN },

  { topic: 'purging', patterns: [PURGING_PATTERN] },
  { topic: 'purging', patterns: [PURGING_METHOD_PATTERN, COMPENSATION_PATTERN] },
];
