import { chatMessageSchema, proposalSchema } from '@core/records/schemas/chat';
import { localDateSchema } from '@core/records/schemas/fields';
import { z } from 'zod';

import { defineRoute, type Route } from '../../http/route';
import { answerMessage } from './answerMessage';
import { chatRequestSchema } from './chatTurn';
import { storeScheduledMessages } from './storeScheduledMessages';

const messageSchema = chatMessageSchema.meta({ id: 'ChatMessage' });
const proposalsSchema = z.array(proposalSchema.meta({ id: 'Proposal' }));

export const chatRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/coach/chat',
    summary: "Send a message and get the coach's reply; a repeated id returns the stored reply",
    body: chatRequestSchema,
    response: z.object({ message: messageSchema, proposals: proposalsSchema, memberMessage: messageSchema }),
    handle: ({ body, userId, services }) => answerMessage(services, userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/coach/scheduled-messages',
    summary: 'Create the morning message, weekly check-in and stall proposal that are due, once each',
    body: z.object({ localDate: localDateSchema }),
    response: z.object({ messages: z.array(messageSchema), proposals: proposalsSchema }),
    async handle({ body, userId, services }) {
      const replies = await storeScheduledMessages(services, userId, body.localDate);
      return {
        messages: replies.map(({ message }) => message),
        proposals: replies.flatMap(({ proposals }) => proposals),
      };
    },
  }),
];
