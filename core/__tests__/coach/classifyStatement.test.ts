import { isIntakeStatement, isMealStatement } from '../../src/coach/commands/classifyStatement';

test.each(['2 eggs and toast', 'coffee with no sugar'])('"%s" has the form of a meal', (text) => {
  expect(isMealStatement(text)).toBe(true);
});

test.each(['I hate eggs and toast', 'buy eggs and milk', 'I should eat 2 eggs', '500 calories left'])(
  '"%s" is not a meal to log',
  (text) => {
    expect(isMealStatement(text)).toBe(false);
  },
);

test.each([
  'I stopped taking vitamin D 1000 IU daily',
  'I no longer take iron 20 mg daily',
  'my mum takes metformin 500 mg daily',
])('"%s" is not a product to track', (text) => {
  expect(isIntakeStatement(text, '2027-01-14')).toBe(false);
});
