import { describe, expect, test } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { callCoachModel } from '../../src/coach/model/callModel';
import { COACH_TASKS } from '../../src/coach/model/coachModel';
import { createHttpCoachModel } from '../../src/coach/model/httpCoachModel';
import { createHttpTranscriber } from '../../src/coach/model/transcriber';
import { createChatMember, createInterpretation, TODAY } from '../support/chatMember';
import { type Responder, respondWithContent, respondWithJson, startModelServer } from '../support/modelServer';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const QUESTION = 'Any tips for my week?';
const VALID_CONTENT = JSON.stringify(createInterpretation({ reply: 'Keep it simple.' }));
const CLIP = { content: Buffer.from('audio'), mediaType: 'audio/wav', extension: 'wav' };

async function connectModel(responders: Responder[], timeoutMs = 20_000) {
  const { endpoint, requests } = await startModelServer(...responders);
  server.services.coachModel = createHttpCoachModel({ ...endpoint, timeoutMs });
  return requests;
}

function respondWithCommand(command: object) {
  return respondWithContent(JSON.stringify({ ...createInterpretation({}), commands: [command] }));
}

describe('the request', () => {
  test('has one system message, a strict schema and no tools', async () => {
    const requests = await connectModel([respondWithContent(VALID_CONTENT)]);
    await (await createChatMember(server)).sendMessage(QUESTION);
    expect(requests).toMatchObject([{ path: '/v1/chat/completions', headers: { authorization: 'Bearer test-key' } }]);
    expect(JSON.parse(requests[0]!.body)).toEqual({
      model: 'test-model',
      max_completion_tokens: 8000,
      response_format: { type: 'json_schema', json_schema: expect.objectContaining({ strict: true }) },
      messages: [
        { role: 'system', content: expect.not.stringContaining(QUESTION) },
        { role: 'user', content: expect.stringContaining(QUESTION) },
      ],
    });
  });

  test('carries a photo as a JPEG data URL', async () => {
    const requests = await connectModel([respondWithContent(VALID_CONTENT)]);
    const member = await createChatMember(server);
    await member.sendMessage('', { mediaIds: [await member.uploadPhoto()] });
    expect(JSON.parse(requests[0]!.body).messages[1].content[1].image_url.url).toMatch(
      /^data:image\/jpeg;base64,\/9j\//,
    );
  });

  test.each(Object.keys(COACH_TASKS))('of %s has a schema that strict mode accepts', async (taskName) => {
    const requests = await connectModel([respondWithJson({}, 500)]);
    await expect(Reflect.get(server.services.coachModel!, taskName)({})).rejects.toMatchObject({
      code: 'model_unavailable',
    });
    expect(JSON.stringify(JSON.parse(requests[0]!.body).response_format)).not.toMatch(/"(oneOf|allOf)"/);
  });
});

test.each([
  ['fenced JSON after reasoning text', `The member {probably} wants tips.\n\`\`\`json\n${VALID_CONTENT}\n\`\`\``],
  ['JSON after a think block', `<think>{"reply": "draft"}</think>${VALID_CONTENT}`],
  ['JSON inside prose', `Here you go: ${VALID_CONTENT} Enjoy.`],
])('%s gives a reply', async (_name, content) => {
  await connectModel([respondWithContent(content)]);
  expect((await (await createChatMember(server)).sendMessage(QUESTION)).body.message.text).toBe('Keep it simple.');
});

describe.each<[string, Responder, number, string, number?]>([
  ['prose with a 200', respondWithContent('Sure, I set your protein to 180 g!'), 502, 'model_invalid_output'],
  ['an HTML page with a 200', (response) => response.end('<html></html>'), 502, 'model_invalid_output'],
  ['truncated output', respondWithContent(VALID_CONTENT.slice(0, 30), 'length'), 502, 'model_invalid_output'],
  [
    'a NUL character',
    respondWithContent(JSON.stringify(createInterpretation({ reply: 'a\0b' }))),
    502,
    'model_invalid_output',
  ],
  ['an unknown action', respondWithCommand({ action: 'edit_intake', doseText: '2 mg' }), 502, 'model_invalid_output'],
  [
    'an impossible date',
    respondWithCommand({ action: 'log_workout', date: '2027-02-31' }),
    502,
    'model_invalid_output',
  ],
  ['a refusal', respondWithJson({ choices: [{ message: { content: null, refusal: 'No.' } }] }), 502, 'model_refused'],
  ['a 429 with a long Retry-After', respondWithJson({}, 429, { 'Retry-After': '60' }), 503, 'model_unavailable'],
  ['a 500', respondWithJson({ error: 'internal' }, 500), 503, 'model_unavailable'],
  ['a dropped connection', (response) => response.destroy(), 503, 'model_unavailable'],
  ['no answer', () => {}, 504, 'model_timeout', 300],
  [
    'a body that never ends',
    (response) => response.writeHead(200, { 'Content-Type': 'application/json' }).write('{'),
    504,
    'model_timeout',
    300,
  ],
])('%s', (_name, responder, expectedStatus, expectedCode, timeoutMs) => {
  test(`fails with ${expectedCode} and writes nothing`, async () => {
    await connectModel([responder], timeoutMs);
    const member = await createChatMember(server);
    expect(await member.sendMessage(QUESTION)).toMatchObject({ status: expectedStatus, body: { code: expectedCode } });
    expect((await member.request.post('/sync').send({ writes: [] })).body.cursors).toEqual({});
  });
});

test.each([
  [
    { action: 'log_metric', date: TODAY, readings: [{ type: 'weight', value: 8200, unit: 'kg' }] },
    'between 20 kg and 400 kg',
  ],
  [{ action: 'log_metric', date: TODAY, readings: [{ type: 'weight', value: 82, unit: 'km' }] }, 'its unit'],
  [
    { action: 'log_metric', date: '2150-01-01', readings: [{ type: 'weight', value: 82, unit: 'kg' }] },
    'an earlier day',
  ],
  [{ action: 'set_targets', changes: [{ target: 'proteinG', operation: 'set', amount: 9000 }] }, 'at most 600 g'],
])('the out-of-range command %j gives a reason and no proposal', async (command, expectedText) => {
  await connectModel([respondWithCommand(command)]);
  const member = await createChatMember(server, { goals: [createRecord('goals')] });
  expect((await member.sendMessage(QUESTION)).body).toMatchObject({
    proposals: [],
    message: { text: expect.stringContaining(expectedText) },
  });
});

describe("another member's ids", () => {
  test('a goal id in the output is ignored', async () => {
    const [ownGoal, otherGoal] = [createRecord('goals'), createRecord('goals')];
    const otherMember = await createChatMember(server, { goals: [otherGoal] });
    const changes = [{ target: 'proteinG', operation: 'set', amount: 180 }];
    await connectModel([
      respondWithCommand({ action: 'set_targets', userId: otherMember.id, goalId: otherGoal.id, changes }),
    ]);
    await (await createChatMember(server, { goals: [ownGoal] })).applyCommand(QUESTION);
    expect(await otherMember.pullRecords('goals')).toEqual([otherGoal]);
  });

  test('an exercise id in the output resolves to nothing', async () => {
    const exercise = createRecord('exercises');
    await createChatMember(server, { exercises: [exercise] });
    const edits = [{ type: 'swap', name: 'squat', replacementName: exercise.id }];
    await connectModel([respondWithCommand({ action: 'edit_workout', date: null, workoutName: null, edits })]);
    const member = await createChatMember(server, { 'workout-plan-days': [createRecord('workout-plan-days')] });
    expect((await member.sendMessage(QUESTION)).body.proposals).toEqual([]);
  });
});

describe('retries', () => {
  test('an invalid reply is retried', async () => {
    await connectModel([respondWithContent('Hmm.'), respondWithContent(VALID_CONTENT)]);
    expect((await (await createChatMember(server)).sendMessage(QUESTION)).status).toBe(200);
  });

  test('a second failure is not retried', async () => {
    const requests = await connectModel([respondWithJson({}, 500)]);
    await (await createChatMember(server)).sendMessage(QUESTION);
    expect(requests).toHaveLength(2);
  });

  test('a short Retry-After delays the retry', async () => {
    const requests = await connectModel([
      respondWithJson({}, 429, { 'Retry-After': '1' }),
      respondWithContent(VALID_CONTENT),
    ]);
    await (await createChatMember(server)).sendMessage(QUESTION).expect(200);
    expect(requests[1]!.receivedAtMs - requests[0]!.receivedAtMs).toBeGreaterThan(990);
  });

  test('a long Retry-After is passed to the phone without a retry', async () => {
    const requests = await connectModel([respondWithJson({}, 429, { 'Retry-After': '60' })]);
    await (await createChatMember(server)).sendMessage(QUESTION).expect('Retry-After', '60');
    expect(requests).toHaveLength(1);
  });
});

describe('the daily limit', () => {
  async function createMemberWithCalls(callCount: number) {
    const member = await createChatMember(server);
    for (let index = 0; index < callCount; index++) await callCoachModel(server.services, member.id, async () => null);
    return member;
  }

  test('call 200 reaches the model and call 201 does not', async () => {
    const requests = await connectModel([respondWithContent(VALID_CONTENT)]);
    const member = await createMemberWithCalls(199);
    await member.sendMessage(QUESTION).expect(200);
    expect(await member.sendMessage(QUESTION)).toMatchObject({
      status: 429,
      body: { detail: 'The limit is 200 model calls a day for a member' },
    });
    expect(requests).toHaveLength(1);
  });

  test.each(['weight 82', 'should I double my dose?'])('"%s" is answered past the limit', async (text) => {
    expect((await (await createMemberWithCalls(200)).sendMessage(text)).status).toBe(200);
  });

  test('another member is unaffected', async () => {
    await createMemberWithCalls(200);
    expect((await (await createChatMember(server)).sendMessage(QUESTION)).status).toBe(200);
  });
});

describe('the transcriber', () => {
  test('uploads the clip and returns its text', async () => {
    const { endpoint, requests } = await startModelServer(respondWithJson({ text: ' Two eggs ' }));
    expect(await createHttpTranscriber(endpoint).transcribeClip(CLIP)).toBe('Two eggs');
    expect(requests).toMatchObject([
      { path: '/v1/audio/transcriptions', body: expect.stringContaining('filename="clip.wav"') },
    ]);
  });

  test.each<[string, Responder, string, number]>([
    ['a reply without text', respondWithJson({}), 'model_invalid_output', 20_000],
    ['a 500', respondWithJson({}, 500), 'model_unavailable', 20_000],
    ['no answer', () => {}, 'model_timeout', 300],
  ])('%s fails with a typed error', async (_name, responder, expectedCode, timeoutMs) => {
    const { endpoint } = await startModelServer(responder);
    await expect(createHttpTranscriber({ ...endpoint, timeoutMs }).transcribeClip(CLIP)).rejects.toMatchObject({
      code: expectedCode,
    });
  });
});
