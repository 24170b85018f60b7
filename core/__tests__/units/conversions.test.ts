import { convertToDisplay, convertToStored, GLUCOSE_UNITS, WEIGHT_UNITS } from '@core/units/conversions';
import { formatInputNumber, formatMinutes, formatNumber, formatQuantity } from '@core/units/formatNumber';

test('233 lb saved again ten times is 233 lb', () => {
  const pounds = WEIGHT_UNITS.imperial;
  let weightKg = convertToStored(233, pounds);
  for (let saveCount = 0; saveCount < 10; saveCount += 1) {
    weightKg = convertToStored(Number(formatInputNumber(convertToDisplay(weightKg, pounds))), pounds);
  }
  expect(formatQuantity(weightKg, pounds)).toBe('233 lb');
});

test('100 mg/dL is 5.55 mmol/L', () => {
  expect(convertToStored(100, GLUCOSE_UNITS.mg_dl)).toBeCloseTo(5.55);
});

test('a missing value is shown as a dash', () => {
  expect(formatNumber(null)).toBe('—');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatNumber(-0.2)).toBe('0');
});

test.each([
  [25, '25 min'],
  [480, '8 h'],
  [425, '7 h 05'],
  [59.7, '1 h'],
])('formats %p minutes as %p', (minuteCount, expected) => {
  expect(formatMinutes(minuteCount)).toBe(expected);
});
