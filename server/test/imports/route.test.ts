import { expect, test } from 'vitest';

import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const member = await server.signIn();

function uploadFile(content: string | Buffer) {
  return member.request.post('/imports/preview').attach('file', Buffer.from(content), 'export.csv');
}

test('a preview writes nothing', async () => {
  await uploadFile('Date,Weight (kg)\n2025-05-06,80').expect(200);
  expect(await member.pullRecords('metrics')).toEqual([]);
});

test('a list that spans several serialization chunks arrives whole', async () => {
  const { body } = await uploadFile(`Date,Weight (kg)${'\n2025-05-06,80'.repeat(250)}`).expect(200);
  expect(body.weights).toEqual(Array(250).fill({ localDate: '2025-05-06', weightKg: 80 }));
});

test.each([
  ['day_first', '2025-05-06'],
  ['month_first', '2025-06-05'],
])('dateOrder %s reads 06/05/2025 as %s', async (dateOrder, localDate) => {
  const { body } = await uploadFile('Date,Weight (kg)\n06/05/2025,80').field({ dateOrder }).expect(200);
  expect(body.weights).toEqual([{ localDate, weightKg: 80 }]);
});

test.each([
  ['no bytes', '', 422, 'import_empty', 'empty'],
  ['only a header', 'Date,Weight\n', 422, 'import_empty', 'no rows'],
  ['unknown columns', 'Name,Phone\nAda,1', 422, 'import_unknown_format', 'no header'],
  [
    'a missing column',
    'Day,Group,Food Name\n2025-05-06,Lunch,Pear',
    422,
    'import_missing_column',
    'no "Energy" column',
  ],
  [
    'Latin-1 text',
    Buffer.from('Day,Food Name,Energy\n2025-05-06,Purée,90', 'latin1'),
    415,
    'import_not_utf8',
    'CSV UTF-8',
  ],
  [
    'an unclosed quotation mark',
    'Date,Weight\n2025-05-06,80\n2025-05-07,"81\n2025-05-08,82',
    422,
    'import_malformed',
    'Row 3',
  ],
  [
    'a quotation mark that joins rows',
    'Date,Weight,Note\n2025-05-07,81,"a\n2025-05-08,82,"b, c"',
    422,
    'import_malformed',
    'Line 2',
  ],
  ['a row of a million cells', `Date,Weight\n${','.repeat(1_000_000)}`, 422, 'import_malformed', 'Row 2 is too long'],
  ['too many lines', `Date,Weight${'\n,'.repeat(400_000)}`, 413, 'import_too_long', '400000 lines'],
  ['over 25 MB', Buffer.alloc(25 * 1024 * 1024 + 1), 413, 'file_too_large', '25 MB'],
])('a file with %s is refused with its cause', async (_fault, content, status, code, detail) => {
  const { body } = await uploadFile(content);
  expect(body).toMatchObject({ status, code, detail: expect.stringContaining(detail) });
});
