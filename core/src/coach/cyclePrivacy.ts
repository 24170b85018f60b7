import type { ChatMessage } from '../records/schemas/chat';
import { normalizeText } from '../text/normalizeText';
import { createCardReply } from './coachReply';

const CYCLE_PATTERN =
  /\b(?:periods?|cycles?|\w*menstru\w*|menses|ovulat\w*|pms|pmdd|luteal|follicular|time of the month)\b/;
/** "Period" as a span of time, and "cycle" as riding or a training block. */
const OTHER_SENSE_PATTERN = new RegExp(
  [
    '(?:rest|time|recovery|taper|training|cutting|bulking|fasting|same|week|month|over (?:this|that|the|a)) periods?',
    'periods? of',
    '(?:training|deload|sleep|carb|i|to|or) cycles?',
    'cycle (?:to|for|ride|class)',
  ]
    .map((source) => `\\b${source}\\b`)
    .join('|'),
  'g',
);

export const CYCLE_NOT_SHARED_REPLY = createCardReply(
  'I only read about your cycle if you choose to share it with me in Settings. You can still log it here, like “period started today”.',
  { title: 'Settings', path: '/settings' },
);

/** Tells whether `text` is about the menstrual cycle. */
export function mentionsCycle(text: string): boolean {
  return CYCLE_PATTERN.test(normalizeText(text).replace(OTHER_SENSE_PATTERN, ''));
}

/** Omits each message that mentions the cycle, and the coach's reply to it. `messages` is oldest first. */
export function omitCycleMessages<Message extends Pick<ChatMessage, 'role' | 'text'>>(
  messages: readonly Message[],
): Message[] {
  return messages.filter(({ role, text }, index) => {
    const previousMessage = messages[index - 1];
    // The first message may reply to one that is outside the list.
    const mayReplyToCycleMessage = role === 'coach' && (!previousMessage || mentionsCycle(previousMessage.text));
    return !mentionsCycle(text) && !mayReplyToCycleMessage;
  });
}
