import { v4 as createUuid } from 'uuid';

export function getChatSamples(now: string, today: string) {
  return {
    'chat-messages': { role: 'coach', text: 'Good morning.', createdAt: now, localDate: today },
    proposals: {
      messageId: createUuid(),
      action: 'set_targets',
      payload: {},
      preview: { title: 'Change daily targets', date: null, rows: [], notes: [], path: '/food' },
      status: 'pending',
      createdAt: now,
      localDate: today,
    },
  };
}
