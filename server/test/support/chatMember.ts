import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@core/dates/localDate';
import { ENTITY_NAMES, type EntityName } from '@core/records/entities';
import sharp from 'sharp';
import { expect } from 'vitest';

import { fakeCoachModel } from '../../dev/fakeCoachModel';
import type { Interpretation } from '../../src/coach/chat/interpretationSchema';
import type { startTestServer } from './testServer';

export const TODAY = getLocalDate(new Date());

export function createInterpretation(fields: Partial<Interpretation>): Interpretation {
  return { safetyTopic: null, commands: [], queries: [], reply: null, ...fields };
}

/** Returns the dev model with a fixed interpretation of every message. */
export function createFixedModel(fields: Partial<Interpretation>) {
  return { ...fakeCoachModel, interpretMessage: async () => createInterpretation(fields) };
}

/** Signs in a new member who has `records`. */
export async function createChatMember(
  server: Awaited<ReturnType<typeof startTestServer>>,
  records: Partial<Record<EntityName, unknown[]>> = {},
) {
  const member = await server.signIn();
  for (const [entity, list] of Object.entries(records)) {
    expect(await member.pushRecords(entity, ...list)).toMatchObject(list.map(() => ({ status: 'applied' })));
  }
  const sendMessage = (text: string, fields: object = {}) =>
    member.request.post('/coach/chat').send({ id: randomUUID(), text, localDate: TODAY, ...fields });
  const approveProposal = ({ id }: { id: string }) => member.request.post(`/proposals/${id}/approve`);

  async function requestProposal(text: string, fields: object = {}) {
    const { body } = await sendMessage(text, fields).expect(200);
    expect(body.proposals, body.message.text).toHaveLength(1);
    return body.proposals[0];
  }

  return {
    ...member,
    sendMessage,
    requestProposal,
    approveProposal,
    applyCommand: async (text: string, fields: object = {}) =>
      approveProposal(await requestProposal(text, fields)).expect(200),
    async uploadPhoto(): Promise<string> {
      const image = await sharp({ create: { width: 32, height: 32, channels: 3, background: 'white' } })
        .jpeg()
        .toBuffer();
      return (await member.request.post('/media').attach('file', image, 'photo.jpg').expect(201)).body.id;
    },
    /** Returns every record apart from the conversation itself. */
    async readMemberData() {
      const data: Record<string, unknown> = {};
      for (const entity of ENTITY_NAMES.filter((name) => name !== 'chat-messages' && name !== 'proposals')) {
        data[entity] = await member.pullRecords(entity);
      }
      return data;
    },
  };
}
