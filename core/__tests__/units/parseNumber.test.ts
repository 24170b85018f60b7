import { parseNumber } from '@core/units/parseNumber';

test.each([
  ['72.5', 72.5],
  ['72,5', 72.5],
  [' 80 ', 80],
  [',5', 0.5],
  ['0,125', 0.125],
  ['2½', 2.5],
  ['½', 0.5],
  ['1 1/2', 1.5],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1 250', 1250],
  ['1,250,000', 1_250_000],
])('parses %p as %p', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  ['1,250', 'en-US', 1250],
  ['1,250', 'de-DE', 1.25],
  ['1.250', 'en-US', 1.25],
  ['1.250', 'de-DE', 1250],
])('resolves the ambiguous %p in %s as %p', (text, locale, expected) => {
  expect(parseNumber(text, locale)).toBe(expected);
});

test.each(['', 'abc', '1/0', '1.2.3', '-5', '1e3', '12 kg'])('returns null for %p', (text) => {
  expect(parseNumber(text)).toBeNull();
});
