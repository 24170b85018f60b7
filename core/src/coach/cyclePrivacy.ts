import type { ChatMessage } from '../records/schemas/chat';
import { normalizeText } from '../text/normalizeText';
import { createMessageScorer } from './classifier/messageScorer';
import { createCardReply } from './coachReply';

const CERTAIN_PATTERN =
  /\b(?:\w*menstru\w*|menses|ovulat\w*|pms\w*|pmdd|luteal|follicular|tampons?|my (?:period|cycle))\b/;
const AMBIGUOUS_PATTERN = /\b(?:periods?|cycles?|time of the month|aunt flo\w?|shark week|on the rag)\b/;
/** With an ambiguous keyword, a message counts unless the classifier is this sure of another sense. */
const MIN_KEYWORD_SCORE = -7;
/** "Period" as a span of time, and "cycle" as riding or a training block. */
const OTHER_SENSE_PATTERN = new RegExp(
  [
    '(?:rest|time|recovery|taper|training|cutting|bulking|fasting|same|week|month|over (?:this|that|the|a)) periods?',
    'periods? of',
    '(?:training|deload|sleep|carb|i|to|or) cycles?',
    'cycle (?:to|for|ride|class|commut\\w+|across|from|more|\\d+ ?(?:k|km|miles?|times|x))',
  ]
    .map((source) => `\\b${source}\\b`)
    .join('|'),
  'g',
);

export const CYCLE_NOT_SHARED_REPLY = createCardReply(
  'I only read about your cycle if you choose to share it with me in Settings. You can still log it here, like “period started today”.',
  { title: 'Settings', path: '/settings' },
);

function hasKeyword(text: string, pattern: RegExp): boolean {
  return pattern.test(normalizeText(text).replace(OTHER_SENSE_PATTERN, ''));
}

/** Tells whether a member's `text` is about the menstrual cycle, by a keyword or by the classifier. */
export function mentionsCycle(text: string): boolean {
  if (hasKeyword(text, CERTAIN_PATTERN)) return true;
  return createMessageScorer(text, [])('cycle') > (hasKeyword(text, AMBIGUOUS_PATTERN) ? MIN_KEYWORD_SCORE : 0);
}

/** Omits each message that mentions the cycle, and the coach's reply to it. `messages` is oldest first. */
export function omitCycleMessages<Message extends Pick<ChatMessage, 'role' | 'text'>>(
  messages: readonly Message[],
): Message[] {
  // The classifier is trained on members' messages only.
  const cycleFlags = messages.map(({ role, text }) =>
    role === 'user' ? mentionsCycle(text) : hasKeyword(text, CERTAIN_PATTERN) || hasKeyword(text, AMBIGUOUS_PATTERN),
  );
  return messages.filter(({ role }, index) => {
    // The first message may reply to one that is outside the list.
    const mayReplyToCycleMessage = role === 'coach' && (cycleFlags[index - 1] ?? true);
    return !cycleFlags[index] && !mayReplyToCycleMessage;
  });
}
