import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { routes } from '../../src/routes';
import { createChatMember, createFixedModel, TODAY } from '../support/chatMember';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const WAV_HEADER = Buffer.from(
  'RIFF$\0\0\0WAVEfmt \x10\0\0\0\x01\0\x01\0@\x1f\0\0@\x1f\0\0\x01\0\x08\0data\0\0\0\0',
  'latin1',
);

function createMemberWithData() {
  return createChatMember(server, {
    profiles: [createRecord('profiles')],
    goals: [createRecord('goals')],
    intakes: [createRecord('intakes')],
    'workout-plan-days': [createRecord('workout-plan-days')],
  });
}

test.each(routes.filter(({ path }) => path.startsWith('/coach/')))(
  '$path changes no member data',
  async ({ path, maxUploadBytes }) => {
    const member = await createMemberWithData();
    // Each route ignores the fields that it does not declare.
    const body = {
      id: randomUUID(),
      text: 'lose 5 kg',
      items: ['Eggs'],
      mediaIds: [await member.uploadPhoto()],
      localDate: TODAY,
      member: {
        sex: 'female',
        ageYears: 35,
        heightCm: 165,
        weightKg: 80,
        activityLevel: 'light',
        isPregnantOrBreastfeeding: false,
        units: 'metric',
      },
    };
    const dataBefore = await member.readMemberData();
    const request = member.request.post(path);
    await (maxUploadBytes ? request.attach('file', WAV_HEADER, 'clip.wav') : request.send(body)).expect(200);
    expect(await member.readMemberData()).toEqual(dataBefore);
  },
);

test.each([
  'set protein to 180 g',
  'swap squats for leg press',
  '2 eggs and toast',
  'weight 82',
  'ran 5k in 28 min',
  'add zinc 25 mg daily',
])('proposing and rejecting "%s" changes no member data', async (text) => {
  const member = await createMemberWithData();
  const dataBefore = await member.readMemberData();
  const proposal = await member.requestProposal(text);
  await member.request.post(`/proposals/${proposal.id}/reject`).expect(200);
  expect(await member.readMemberData()).toEqual(dataBefore);
});

test.each(['add vitamin D, 4000 IU daily', 'set my vitamin D to 4000 IU', 'Vitamin D 4000 IU'])(
  '"%s" gives no proposal for an intake on the list',
  async (text) => {
    server.services.coachModel = createFixedModel({ commands: [{ action: 'add_intake' }] });
    expect((await (await createMemberWithData()).sendMessage(text)).body.proposals).toEqual([]);
  },
);

test("a payload that holds an intake's id cannot change its doseText", async () => {
  const member = await createMemberWithData();
  const [intake] = await member.pullRecords('intakes');
  const proposal = await member.requestProposal('add zinc 25 mg daily');
  await server.services.pool.query('UPDATE proposals SET payload = payload || $2 WHERE id = $1', [
    proposal.id,
    { id: intake.id },
  ]);
  await member.approveProposal(proposal).expect(200);
  expect(await member.pullRecords('intakes')).toMatchObject([intake, { name: 'Zinc' }]);
});
