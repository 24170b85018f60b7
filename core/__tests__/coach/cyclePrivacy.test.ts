import { mentionsCycle, omitCycleMessages } from '../../src/coach/cyclePrivacy';

test.each(['My period is 5 days late', 'Should I run in my luteal phase?', 'Bad PMS today', 'Where am I in my cycle?'])(
  '"%s" is about the cycle',
  (text) => {
    expect(mentionsCycle(text)).toBe(true);
  },
);

test('indirect wording is about the cycle', () => {
  expect(mentionsCycle('Heavy flow and bad cramps today, should I still squat?')).toBe(true);
});

test.each([
  'How long should my rest period be?',
  'Cycle 100 km in June',
  'I cycled 20 km',
  'I cycle to work',
  'Over a period of 3 weeks',
])('"%s" is not about the cycle', (text) => {
  expect(mentionsCycle(text)).toBe(false);
});

test('a reply to a cycle message is omitted even without a keyword', () => {
  expect(
    omitCycleMessages([
      { role: 'user', text: 'Where am I in my cycle?' },
      { role: 'coach', text: 'You’re on day 17.' },
      { role: 'user', text: 'Thanks' },
    ]),
  ).toEqual([{ role: 'user', text: 'Thanks' }]);
});
