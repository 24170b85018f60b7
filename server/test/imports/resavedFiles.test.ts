import { describe, expect, test } from 'vitest';

import { previewLines, previewText, STRONG_HEADER } from './previewText';

describe('layout', () => {
  test.each([
    ['a byte order mark', '\uFEFF"Date","Weight"\n2025-05-06,80.5'],
    ['semicolons and decimal commas', 'Date;Weight\n2025-05-06;80,5'],
    ['tabs', 'Date\tWaist\tWeight\n2025-05-06\t\t80.5'],
    ['mixed line ends', 'Date,Weight\r\n\r2025-05-06,80.5\n'],
    ['another header case and spacing', 'DATE , weight\n2025-05-06, "80.5"'],
    ['another column order', 'Weight,Remarks,Date\n80.5,fine,2025-05-06'],
    ['title rows', 'sep=;\nWeight, by date;\n;\nDate;Weight\n2025-05-06;80.5'],
    ['empty rows', 'Date,Weight\n\n  \n2025-05-06,80.5\n,\n,'],
    ['omitted trailing cells', 'Date,Weight,Remarks\n2025-05-06,80.5'],
  ])('a file with %s gives the same result', async (_change, text) => {
    expect(await previewText(text)).toMatchObject({
      weights: [{ localDate: '2025-05-06', unitlessWeight: 80.5 }],
      skippedRowCount: 0,
    });
  });

  test.each(['Total,,900', ',Total,900', '2025-05-06,Total,900'])('the totals row "%s" is skipped', async (row) => {
    expect(await previewLines('Date,Meal,Calories', row)).toMatchObject({
      foodEntries: [],
      skippedRows: [{ reason: 'total_row' }],
    });
  });

  test('line numbers count title rows, empty rows and line breaks in cells', async () => {
    const { skippedRows } = await previewText(
      'Title\r\nDate,Weight,Remarks\r\n\r\n2025-05-06,80,"one\r\ntwo"\r\n2025-05-07,#REF!,',
    );
    expect(skippedRows).toEqual([{ line: 6, reason: 'invalid_number', column: 'Weight', value: '#REF!' }]);
  });

  test('skipped rows past the first 1,000 are counted but not listed', async () => {
    const { skippedRows, skippedRowCount } = await previewText(`Date,Weight${'\nMonday,80'.repeat(1200)}`);
    expect([skippedRows.length, skippedRowCount]).toEqual([1000, 1200]);
  });
});

describe('dates', () => {
  test.each([
    '2025-05-25T18:10:42',
    '2025/05/25 18:10',
    '25.05.2025 18:10',
    '25/05/2025 18:10',
    '5/25/25 6:10 PM',
    '25-May-25 18:10',
    'May 25, 2025, 6:10\u202fPM',
    '25 mai 2025, 18:10',
    '45802.75743',
    '45802,756944',
  ])('"%s" is read to the minute', async (date) => {
    const { workouts } = await previewLines(STRONG_HEADER, `"${date}",Arms,40m,Dip,1,0,12,0,0,,,`);
    expect(workouts).toMatchObject([{ localDate: '2025-05-25', timeOfDay: '18:10' }]);
  });

  test('a later row decides the order of day and month', async () => {
    const { weights } = await previewLines('Date,Weight', '06/05/2025,80.5', '13/05/2025,80');
    expect(weights.map((weight) => weight.localDate)).toEqual(['2025-05-06', '2025-05-13']);
  });

  test('dates that fit both orders are refused, with the line and the value', async () => {
    await expect(previewLines('Date,Weight', '06/05/2025,80')).rejects.toMatchObject({
      code: 'import_ambiguous_date',
      message: expect.stringContaining('"06/05/2025" on line 2'),
    });
  });

  test.each([
    ['2025-02-30', 'invalid_date'],
    ['1025-02-03', 'invalid_date'],
    ['3 Foo 2025', 'invalid_date'],
    ['2025-02-03 25:00', 'invalid_date'],
    ['2026-06-17', 'future_date'],
  ])('"%s" is skipped as %s', async (date, reason) => {
    expect(await previewLines('Date,Weight', `${date},80`)).toMatchObject({ weights: [], skippedRows: [{ reason }] });
  });
});

describe('numbers', () => {
  const header = 'Date;Meal;Calories;Fat (g)';

  test.each([
    ['1.250', '9,5'],
    ['1,250', '9.5'],
    ['1\u00a0250', '9'],
    ['1.250,0', '9'],
    ['1.25E+03', '9'],
    ['1250 kcal', '9 g'],
    ['１２５０', '9'],
  ])('"%s" beside "%s" is 1250', async (calories, fat) => {
    const { foodEntries } = await previewLines(header, `2025-05-06;Dinner;${calories};${fat}`);
    expect(foodEntries).toMatchObject([{ kcal: 1250 }]);
  });

  test('three decimals in a comma-separated file are decimals', async () => {
    expect((await previewLines('Date,Weight', '2025-05-06,80.125')).weights).toMatchObject([
      { unitlessWeight: 80.125 },
    ]);
  });

  test('a separator that nothing else explains is refused', async () => {
    await expect(previewLines(header, '2025-05-06;Dinner;1.250;9')).rejects.toMatchObject({
      code: 'import_ambiguous_number',
    });
  });

  test('decimalSeparator resolves an ambiguous separator', async () => {
    const { foodEntries } = await previewText(`${header}\n2025-05-06;Dinner;1.250;9`, { decimalSeparator: 'comma' });
    expect(foodEntries).toMatchObject([{ kcal: 1250 }]);
  });
});
