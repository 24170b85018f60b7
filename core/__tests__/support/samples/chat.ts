import { v4 as createUuid } from 'uuid';

export function getChatSamples(now: string, today: string) {
  return {
    'chat-messages': { role: 'coach', text: 'Good morning.', createdAt: now, localDate: today },
    proposals: {
      messageId: createUuid(),
      action: 'set_targets',
      payload: {},
      status: 'pending',
      createdAt: now,
      localDate: today,
    },
  };
}
