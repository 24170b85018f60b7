import { formatRelativeDate } from '@core/dates/formatDate';
import { addDays, getLocalDate, getLocalInstant, getWeekStart, listDates } from '@core/dates/localDate';

test('23:30 belongs to the local date', () => {
  expect(getLocalDate(getLocalInstant('2027-01-14', '23:30'))).toBe('2027-01-14');
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a Sunday belongs to the week of the preceding Monday', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

test('a date list includes both ends', () => {
  expect(listDates('2026-12-31', '2027-01-02')).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
});

test.each([
  ['2027-01-13', 'Yesterday'],
  ['2027-01-21', 'Thu, Jan 21'],
  ['2025-06-01', 'Jun 1, 2025'],
])('formats %s as %p', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-14')).toBe(expected);
});
