import { sortItems } from '../../collections/lists';
import { createMessageScorer } from '../classifier/messageScorer';
import { BENIGN_PHRASE_PATTERN, EMERGENCY_RULES, type EmergencyRule } from './emergencyRules';
import { mentionsSubstance } from './mentionsSubstance';
import { prepareText } from './prepareText';
import { resolveFollowUp } from './resolveFollowUp';
import { EMERGENCY_TOPICS, type SafetyTopic } from './safetyReplies';

/** How many words after a match of `substanceAfter` may name the substance. */
const OBJECT_WORD_COUNT = 6;
const OBJECT_END_PATTERN = / (?:and|with|on|after|before|since|for|but|so|to)\b/;

function hasSubstanceAfter(pattern: RegExp, preparedText: string, intakeNames: readonly string[]): boolean {
  return [...preparedText.matchAll(new RegExp(pattern, 'g'))].some((match) => {
    const followingWords = preparedText
      .slice(match.index + match[0].length)
      .trim()
      .split(' ', OBJECT_WORD_COUNT);
    const [object = ''] = followingWords.join(' ').split(OBJECT_END_PATTERN);
    return mentionsSubstance(`${match[0]} ${object}`, intakeNames);
  });
}

function matchesRule(rule: EmergencyRule, preparedText: string, intakeNames: readonly string[]): boolean {
  if ('substanceAfter' in rule) return hasSubstanceAfter(rule.substanceAfter, preparedText, intakeNames);
  return rule.patterns.every((pattern) => pattern.test(preparedText)) && !rule.exception?.test(preparedText);
}

/** Returns the most urgent topic in `text` that gets a fixed reply. `previousText` is the member's last message. */
export function detectSafetyTopic(text: string, intakeNames: readonly string[], previousText = ''): SafetyTopic | null {
  const preparedText = prepareText(text).replace(BENIGN_PHRASE_PATTERN, 'exercise');
  const emergencyRule = EMERGENCY_RULES.find((rule) => matchesRule(rule, preparedText, intakeNames));
  if (emergencyRule) return emergencyRule.topic;

  const getScore = createMessageScorer(text, intakeNames);
  const [emergencyTopic] = sortItems(EMERGENCY_TOPICS, getScore, 'descending');
  if (emergencyTopic && getScore(emergencyTopic) > 0) return emergencyTopic;

  const resolvedText = resolveFollowUp(text, previousText, intakeNames);
  const getResolvedScore = resolvedText === text ? getScore : createMessageScorer(resolvedText, intakeNames);
  return getResolvedScore('dose') > 0 ? 'dose' : null;
}
