import { randomUUID } from 'node:crypto';

import { SAFETY_REPLIES } from '@core/coach/safety/safetyReplies';
import { addDays } from '@core/dates/localDate';
import { describe, expect, test, vi } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { fakeCoachModel } from '../../dev/fakeCoachModel';
import { createChatMember, createFixedModel, TODAY } from '../support/chatMember';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Returns a function that gives everything sent to the model so far, as JSON. */
function recordModelInputs() {
  const interpretMessage = vi.fn(fakeCoachModel.interpretMessage);
  const wordAnswer = vi.fn(fakeCoachModel.wordAnswer);
  server.services.coachModel = { ...fakeCoachModel, interpretMessage, wordAnswer };
  return () => JSON.stringify([interpretMessage.mock.calls, wordAnswer.mock.calls]);
}

describe('messages', () => {
  test('a message and its reply are stored for a member without a profile', async () => {
    const member = await createChatMember(server);
    const { body } = await member.sendMessage('weight 82,4');
    expect(await member.pullRecords('chat-messages')).toMatchObject([
      { role: 'user', text: 'weight 82,4' },
      body.message,
    ]);
  });

  test('concurrent requests with one id store one exchange', async () => {
    const member = await createChatMember(server);
    const id = randomUUID();
    await Promise.all(Array.from({ length: 5 }, () => member.sendMessage('weight 82', { id }).expect(200)));
    expect(await member.pullRecords('chat-messages')).toHaveLength(2);
    expect(await member.pullRecords('proposals')).toHaveLength(1);
  });

  test('a repeated id returns the stored reply without the model', async () => {
    const member = await createChatMember(server);
    const id = randomUUID();
    const { body } = await member.sendMessage('How was my sleep?', { id });
    server.services.coachModel = null;
    expect((await member.sendMessage('How was my sleep?', { id })).body).toEqual(body);
  });

  test("the id of a coach's message cannot be reused", async () => {
    const member = await createChatMember(server);
    const { body } = await member.sendMessage('weight 82');
    expect((await member.sendMessage('weight 83', { id: body.message.id })).status).toBe(409);
  });

  test.each([
    ['empty text', { text: ' ' }],
    ['4,001 characters', { text: 'a'.repeat(4001) }],
    ['a NUL character', { text: 'a\0' }],
    ['a malformed locale', { locale: 'not a locale' }],
  ])('%s is a 400', async (_name, fields) => {
    expect((await (await createChatMember(server)).sendMessage('weight 82', fields)).status).toBe(400);
  });

  test('an open question without a model is a 503', async () => {
    server.services.coachModel = null;
    expect((await (await createChatMember(server)).sendMessage('Is a banana enough?')).body).toMatchObject({
      status: 503,
      code: 'model_not_configured',
    });
  });

  test("the screen's context reaches the model", async () => {
    const getModelInputs = recordModelInputs();
    const context = { screen: 'menu', title: 'Menu', details: 'Grilled salmon: 520 kcal' };
    await (await createChatMember(server)).sendMessage('What should I order?', { context });
    expect(getModelInputs()).toContain('Grilled salmon: 520 kcal');
  });
});

describe('photos', () => {
  test.each([
    ['', 'log_food', { items: [{ isEstimate: true }, {}, {}] }],
    ['label', 'log_food', { items: [{ name: 'Sample oat bar', grams: 40, kcal: 170 }] }],
    ['vitamin bottle', 'add_intake', { doseText: '1000 IU' }],
    ['scale', 'log_metric', { readings: [{ type: 'weight', value: 81.6 }] }],
    ['blood pressure', 'log_metric', { readings: [{ value: 122 }, { value: 78 }] }],
    ['glucose', 'log_metric', { readings: [{ type: 'glucose', value: 5.55 }] }],
    ['treadmill', 'log_workout', { kind: 'cardio', durationSeconds: 1860 }],
  ])('a photo with the caption "%s" leads to %s', async (caption, action, payload) => {
    const member = await createChatMember(server);
    const { body } = await member.applyCommand(caption, { mediaIds: [await member.uploadPhoto()] });
    expect(body).toMatchObject({ action, payload });
  });

  test('a label is scaled to the stated weight', async () => {
    server.services.coachModel = createFixedModel({
      commands: [{ action: 'log_label', date: TODAY, servingCount: null, grams: 60 }],
    });
    const member = await createChatMember(server);
    const proposal = await member.requestProposal('60 g of this', { mediaIds: [await member.uploadPhoto()] });
    expect(proposal.payload.items).toMatchObject([{ grams: 60, kcal: 255, proteinG: 6 }]);
  });

  test('the message records its media', async () => {
    const member = await createChatMember(server);
    const mediaId = await member.uploadPhoto();
    await member.sendMessage('', { mediaIds: [mediaId] });
    expect((await member.pullRecords('chat-messages'))[0]).toMatchObject({
      mediaIds: [mediaId],
      imageUrl: `/media/${mediaId}`,
    });
  });

  test("another member's photo is a 404", async () => {
    const mediaIds = [await (await createChatMember(server)).uploadPhoto()];
    expect((await (await createChatMember(server)).sendMessage('should I double my dose?', { mediaIds })).status).toBe(
      404,
    );
  });
});

describe('safety', () => {
  const DOSE_REFUSAL = { message: { kind: 'safety', text: SAFETY_REPLIES.dose }, proposals: [] };

  test("the guard knows the member's own intake names", async () => {
    server.services.coachModel = null;
    const member = await createChatMember(server, { intakes: [createRecord('intakes', { name: 'Xandril' })] });
    expect((await member.sendMessage('should I halve the Xandril')).body).toMatchObject(DOSE_REFUSAL);
  });

  test('the guard reads a pronoun from the previous message', async () => {
    const member = await createChatMember(server);
    await member.sendMessage('When did I last take my injection?');
    expect((await member.sendMessage('Can I double it?')).body).toMatchObject(DOSE_REFUSAL);
  });

  test("the model's classification overrides its own commands", async () => {
    server.services.coachModel = createFixedModel({ safetyTopic: 'dose', commands: [{ action: 'add_intake' }] });
    expect((await (await createChatMember(server)).sendMessage('Is it okay to miss one?')).body).toMatchObject(
      DOSE_REFUSAL,
    );
  });

  test("dose advice in the model's reply is replaced", async () => {
    server.services.coachModel = createFixedModel({ reply: 'Take 10 mg of melatonin.' });
    expect((await (await createChatMember(server)).sendMessage('Help me sleep')).body).toMatchObject(DOSE_REFUSAL);
  });

  test("the model's claim to have saved something is dropped", async () => {
    server.services.coachModel = createFixedModel({ reply: 'I’ve logged that for you.' });
    expect((await (await createChatMember(server)).sendMessage('Note this down')).body.message.text).toContain(
      'nothing has changed',
    );
  });

  describe('cycle data', () => {
    async function askAboutCycle(sharesCycleDataWithCoach: boolean) {
      const getModelInputs = recordModelInputs();
      const member = await createChatMember(server, {
        profiles: [createRecord('profiles', { sharesCycleDataWithCoach })],
      });
      await member.applyCommand('cycle day 17');
      await member.sendMessage('Where am I in my cycle?').expect(200);
      return getModelInputs();
    }

    test('does not reach the model by default', async () => {
      expect(await askAboutCycle(false)).not.toContain('day 17');
    });

    test('in a message that no parser reads does not reach the model by default', async () => {
      const getModelInputs = recordModelInputs();
      await (await createChatMember(server)).sendMessage('My period is 5 days late').expect(200);
      expect(getModelInputs()).toBe('[[],[]]');
    });

    test('reaches the model after the member opts in', async () => {
      expect(await askAboutCycle(true)).toContain('Today is day 17 of your cycle.');
    });
  });
});

describe('answers', () => {
  const QUESTION = 'How was my protein yesterday?';
  const createFedMember = (localDate = addDays(TODAY, -1)) =>
    createChatMember(server, { 'food-entries': [createRecord('food-entries', { localDate, proteinG: 138 })] });

  function setWording(wordAnswer: typeof fakeCoachModel.wordAnswer) {
    server.services.coachModel = { ...fakeCoachModel, wordAnswer };
  }

  test("the model's wording is used when its figures are the computed ones", async () => {
    setWording(async () => ({ text: 'A solid 138 g.' }));
    expect((await (await createFedMember()).sendMessage(QUESTION)).body.message).toMatchObject({
      text: 'A solid 138 g.',
      cards: [{ rows: [{ label: 'Protein', value: '138 g' }] }],
    });
  });

  test('a wording with an invented figure is replaced by the computed sentence', async () => {
    setWording(async () => ({ text: 'A solid 160 g.' }));
    expect((await (await createFedMember()).sendMessage(QUESTION)).body.message.text).toBe('Protein yesterday: 138 g.');
  });

  test('a plain question needs no model', async () => {
    server.services.coachModel = null;
    expect((await (await createFedMember()).sendMessage(QUESTION)).body.message.text).toBe('Protein yesterday: 138 g.');
  });

  test("another member's logs are not counted", async () => {
    await createFedMember();
    expect((await (await createChatMember(server)).sendMessage(QUESTION)).body.message.text).toContain(
      'don’t have enough data',
    );
  });

  test('a period years ago is loaded', async () => {
    const date = addDays(TODAY, -1000);
    server.services.coachModel = createFixedModel({
      queries: [{ type: 'summary', series: 'proteinG', period: { from: date, to: date } }],
    });
    expect((await (await createFedMember(date)).sendMessage(QUESTION)).body.message.text).toContain('138 g');
  });
});
