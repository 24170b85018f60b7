import { listDates } from '@core/dates/localDate';

import { getRangeStart } from '@/components/charts/chartRange';
import { downsampleLine, sampleEvenly } from '@/components/charts/downsample';
import { computeLineLayout, findLineSelection, summarizeSeries } from '@/components/charts/lineLayout';

const FROM = '2022-01-15';
const TO = '2027-01-14';
const FIVE_YEARS = listDates(FROM, TO).map((date, index) => ({
  date,
  value: index === 777 ? 99 : 80 + Math.sin(index),
}));

function getLayout(from = FROM, to = TO) {
  return computeLineLayout({
    series: [{ label: 'Weight', points: FIVE_YEARS, color: 'body' }],
    from,
    to,
    size: { width: 300, height: 150 },
  });
}

test('a five-year line is drawn with under 240 segments', () => {
  expect(getLayout().plottedSeries[0]?.path.match(/C/g)?.length).toBeLessThan(240);
});

test('downsampling keeps both ends and a one-day spike', () => {
  expect(downsampleLine(FIVE_YEARS, 240)).toEqual(
    expect.arrayContaining([FIVE_YEARS[0], FIVE_YEARS[777], FIVE_YEARS.at(-1)]),
  );
});

test('even sampling keeps the last item', () => {
  expect(sampleEvenly([1, 2, 3, 4, 5, 6, 7, 8], 3)).toEqual([2, 5, 8]);
});

test('scrubbing past the right edge selects the last day', () => {
  expect(findLineSelection(getLayout().plottedSeries, 900, String)?.title).toBe('Thu, Jan 14, 2027');
});

test('a range without points has nothing to plot', () => {
  expect(getLayout('2020-01-01', '2020-12-31')).toEqual({ plottedSeries: [], ticks: [] });
});

test('a single point is plotted at finite coordinates', () => {
  expect(getLayout(TO, TO).plottedSeries[0]?.path).toMatch(/^M[\d.]+,[\d.]+Z$/);
});

test('the text summary gives the ends and the extremes', () => {
  const points = [81, 83, 79, 80].map((value) => ({ date: TO, value }));
  expect(summarizeSeries([{ label: 'Weight', points, color: 'body' }], (value) => `${value} kg`)).toBe(
    'Weight: from 81 kg to 80 kg, lowest 79 kg, highest 83 kg.',
  );
});

test.each([
  ['1M', FROM, '2026-12-16'],
  ['All', FROM, FROM],
  ['All', TO, '2027-01-08'],
] as const)('the range %s with data from %s starts on %s', (range, firstDate, expectedDate) => {
  expect(getRangeStart(range, TO, firstDate)).toBe(expectedDate);
});

test.each([
  [100, 'Fri, Jan 1, 2027'],
  [200, 'Thu, Jan 14, 2027'],
])('scrubbing at x = %d in a gap selects the closer day', (x, expectedTitle) => {
  const points = ['2027-01-01', TO].map((date) => ({ date, value: 80 }));
  const { plottedSeries } = computeLineLayout({
    series: [{ label: 'Weight', points, color: 'body' }],
    from: '2027-01-01',
    to: TO,
    size: { width: 300, height: 150 },
  });
  expect(findLineSelection(plottedSeries, x, String)?.title).toBe(expectedTitle);
});
