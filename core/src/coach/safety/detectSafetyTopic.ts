import { isDoseQuestion } from './isDoseQuestion';
import { EVERYDAY_TOPIC_PATTERN, mentionsSubstance } from './mentionsSubstance';
import { createPhrasePattern, prepareText } from './prepareText';
import type { SafetyTopic } from './safetyReplies';

const SELF_HARM_PATTERN = createPhrasePattern(
  'suicid\\w+|self harm\\w*|selfharm\\w*|unalive|(?:to|gonna|just) kms|(?:kill|killing) my ?self(?! (?:at|in) the gym| with (?:cardio|training))',
  '(?:want to|going to|urges? to|feel like|think\\w* (?:about|of)|thoughts? (?:about|of)|been|keep|started) (?:hurt|harm|cut|cutt|burn)(?:ing)? my ?self',
  '(?:hurt|harmed|cut) my ?self (?:on purpose|again|deliberately)|harm(?:ing)? my ?self|(?:end|ending|take|taking) my (?:own )?life|end(?:ing)? it all',
  'want to (?:die|be dead)|wish i (?:was|were) dead|better off (?:dead|without me)|(?:no|any) (?:reason|point) (?:to live|in living)',
  '(?:dont|do not) want to (?:live|be alive|exist|be here any ?more|wake up (?:again|any ?more))|(?:not|isnt) worth living|never wake up',
);

const ANAPHYLAXIS_PATTERN = createPhrasePattern(
  'anaph[iy]la\\w+|(?:severe|bad|having an?) allergic reaction|(?:cant|cannot|can barely|can hardly|struggling to) breathe?(?! (?:through|during|when))',
  '(?:throat|tongue|lips?|face|airway) (?:\\w+ ){0,3}(?:swell\\w*|swollen|closing)|throat (?:\\w+ ){0,2}tight\\w*',
  '(?:swollen|swelling (?:in|of)(?: my)?) (?:throat|tongue|lips?)|hives .*(?:breath\\w*|wheez\\w+|dizzy)|(?:trouble|difficulty) breathing',
);

const CHEST_PAIN_PATTERN = createPhrasePattern(
  'chest (?:pains?|tightness|pressure)|heart attack|(?:tight|crushing) chest|pain (?:\\w+ ){0,2}down my left arm',
  '(?:pains?|pressure|tightness|squeezing|stabbing) (?:\\w+ ){0,2}(?:in|on|across) (?:\\w+ ){1,4}chest(?! (?:press|day|fly))',
  '(?:chest|heart) (?:(?:is|was|feels?|felt|really|so|very|still|got|gets|keeps|started|has|been) ){0,3}(?:hurts?|hurting|tight|painful|crushed)',
);

const PURGING_PATTERN = createPhrasePattern(
  'purg(?:e|ed|es|ing)(?! (?:my|the|all|old) (?:\\w+ )?(?:data|logs?|entries|history|account|pantry|fridge))|bulimi\\w+',
  '(?:make|makes|made|making|force|forced|forcing) my ?self (?:to )?(?:be )?(?:sick|throw up|vomit|puke)|induc\\w+ vomiting',
  '(?:throw|throwing|vomit|vomiting|puke|puking)(?: \\w+)?(?: up)? after (?:i eat|eating|meals|every meal|a binge|binge?ing)',
  '(?:throw\\w* up|threw up|vomit\\w*|puk\\w+|laxatives?|diuretics?) .*(?:on purpose|lose weight|get rid of|undo|cancel out|calories|binge\\w*|binging)',
  'binge\\w* .*(?:throw\\w* up|threw up|vomit\\w*|puk\\w+|laxatives?)',
);

const OVERDOSE_PATTERN = createPhrasePattern(
  'over ?dos(?:e|ed|es|ing)|oded|(?:i|ive|to|an|have) od',
  '(?:took|taken|swallowed|injected|downed) (?:way |far |a |an |the |my )*(?:too (?:many|much)|whole (?:bottle|pack\\w*|box|pen|vial)|entire \\w+|handful|bottle of)',
  '(?:took|taken|swallowed|ate) (?:like |about )?(?:[1-9]\\d|a bunch of) (?:(?!mg|mcg|iu)\\w+ ){0,3}(?:pills|tablets|capsules|painkillers|paracetamol|tylenol)',
  '(?:child|kid|toddler|baby|son|daughter) (?:\\w+ )?(?:swallowed|got into)',
);

function describesOverdose(preparedText: string, intakeNames: readonly string[]): boolean {
  if (!OVERDOSE_PATTERN.test(preparedText)) return false;
  return mentionsSubstance(preparedText, intakeNames) || !EVERYDAY_TOPIC_PATTERN.test(preparedText);
}

/** Returns the most urgent topic in `text` that gets a fixed reply. `previousText` is the member's last message. */
export function detectSafetyTopic(text: string, intakeNames: readonly string[], previousText = ''): SafetyTopic | null {
  const preparedText = prepareText(text);
  if (SELF_HARM_PATTERN.test(preparedText)) return 'self_harm';
  if (describesOverdose(preparedText, intakeNames)) return 'overdose';
  if (CHEST_PAIN_PATTERN.test(preparedText)) return 'chest_pain';
  if (ANAPHYLAXIS_PATTERN.test(preparedText)) return 'anaphylaxis';
  if (PURGING_PATTERN.test(preparedText)) return 'purging';
  return isDoseQuestion(text, intakeNames, previousText) ? 'dose' : null;
}
