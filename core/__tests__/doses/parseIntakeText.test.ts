import * as fc from 'fast-check';

import { createIntakeFields } from '../../src/doses/intakeDraft';
import { parseIntakeText } from '../../src/doses/parsing/parseIntakeText';
import { MONDAY } from './doseFactories';

const parseText = (text: string) => parseIntakeText(text, MONDAY);

test.each([
  ['add vitamin D, 1000 IU daily', { name: 'Vitamin D', kind: 'vitamin', doseText: '1000 IU', everyNDays: 1 }],
  ['I take metformin 500 mg twice a day with food', { name: 'Metformin', doseText: '500 mg', dosesPerDay: 2 }],
  [
    'Ozempic 0.5 mg every Thursday at 8 p.m., I have 4 pens left.',
    {
      name: 'Ozempic',
      kind: 'injection',
      everyNDays: 7,
      timesOfDay: ['20:00'],
      startDate: '2026-02-05',
      stockCount: 4,
    },
  ],
  ['Multivitamin, one tablet every morning, 60 left', { name: 'Multivitamin', doseText: 'one tablet', stockCount: 60 }],
  ['Two capsules of fish oil every morning, 120 capsules left', { name: 'Fish oil', stockCount: 60 }],
  ['B12 1,000 mcg every other day', { name: 'B12', doseText: '1,000 mcg', everyNDays: 2 }],
  ['ibuprofen 200-400 mg every 4 to 6 hours as needed', { doseText: '200-400 mg', isAsNeeded: true, everyNDays: null }],
  ['amoxicillin 500mg every 8 hours', { everyNDays: 1, timesOfDay: ['00:00', '08:00', '16:00'] }],
  [
    'Wegovy point two five milligrams weekly starting tomorrow',
    { doseText: 'point two five milligrams', startDate: '2026-02-03' },
  ],
  ['levothyroxine 62,5 µg at 06:30 every day', { doseText: '62,5 µg', timesOfDay: ['06:30'] }],
  ['prednisone 1 1/2 tablets daily', { name: 'Prednisone', doseText: '1 1/2 tablets' }],
  ['lisinopril .5 mg daily for blood pressure', { name: 'Lisinopril', doseText: '.5 mg' }],
  ['St. John’s wort 300 mg three times daily', { name: "St. John's wort", dosesPerDay: 3 }],
  ['Humira 40 mg every other Friday', { everyNDays: 14, startDate: '2026-02-06' }],
  ['Please add creatine 5g a day to my supplements', { name: 'Creatine', doseText: '5g', everyNDays: 1 }],
  ['Vitamin A daily', { name: 'Vitamin A', everyNDays: 1 }],
])('reads "%s"', (text, expectedFields) => {
  expect(parseText(text)).toMatchObject(expectedFields);
});

test.each(['Vitamin D', 'Ozempic weekly', 'omega 3 capsules daily', 'B12 tablets', 'zinc, 30 tablets left'])(
  'finds no amount in "%s"',
  (text) => expect(parseText(text).doseText).toBeNull(),
);

test.each([
  'twice a week',
  'on Mondays and Thursdays',
  '1 to 2 times daily',
  'up to 3 times a day',
  'every 5 hours',
  'daily except Sunday',
])('does not guess a schedule for "%s"', (phrase) => expect(parseText(`zinc ${phrase}`).everyNDays).toBeNull());

test('the amount of a second product is not given to the first', () => {
  expect(parseText('add vitamin D 1000 IU and magnesium 400 mg')).toMatchObject({
    name: 'Vitamin D',
    doseText: '1000 IU',
  });
});

test.each([
  ['Metformin 500 mg twice a day, 60 tablets', '500 mg', 60],
  ['Metformin 500 mg, 2 tablets twice a day, 120 tablets', '500 mg, 2 tablets', 60],
  ['Vitamin D3 1000 IU ninety softgels', '1000 IU', 90],
  ['Zinc 15 mg, one hundred and twenty tablets', '15 mg', 120],
  ['Mounjaro 5 mg on Sundays, 4 pens', '5 mg', 4],
  ['Methotrexate 2.5 mg, 10 tablets once a week', '2.5 mg, 10 tablets', null],
  ['Spirulina 20 tablets daily', '20 tablets', null],
  ['Vitamin D 20 drops', '20 drops', null],
])('separates the dose from the package size in "%s"', (text, doseText, stockCount) => {
  expect(parseText(text)).toMatchObject({ doseText, stockCount });
});

test.each([
  ['Ozempic 0.5 mg in the evening', null],
  ['Lantus 20 units every night', 1],
])('an injection is daily only when that is stated: "%s"', (text, everyNDays) => {
  expect(parseText(text).everyNDays).toBe(everyNDays);
});

test('prose gives no name', () => {
  expect(parseText('my doctor put me on lisinopril 10 mg').name).toBeNull();
});

test('twice a day gets two reminder times twelve hours apart', () => {
  const fields = createIntakeFields({ ...parseText('zinc twice a day'), name: 'Zinc' }, MONDAY, new Date());
  expect(fields.schedule).toEqual({ everyNDays: 1, timesOfDay: ['08:00', '20:00'], startDate: MONDAY });
});

test('every amount in a draft is a passage of the sentence, in whole words', () => {
  const words = 'add zinc B12 omega-3 2.5 1,000 1-2 two half mg IU tablets daily every days at 8 pm left of and'.split(
    ' ',
  );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { minLength: 3, maxLength: 12 }), (sentenceWords) => {
      const sentence = sentenceWords.join(' ');
      const amounts = parseText(sentence).doseText?.split(', ') ?? [];
      expect(amounts.filter((amount) => !` ${sentence} `.includes(` ${amount} `))).toEqual([]);
    }),
    { seed: 11, numRuns: 2000 },
  );
});
