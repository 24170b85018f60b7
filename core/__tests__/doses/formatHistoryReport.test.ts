import { listDates } from '../../src/dates/localDate';
import { formatHistoryReport } from '../../src/doses/formatHistoryReport';
import { createDose, createScheduledIntake, MONDAY } from './doseFactories';

test('lists each injection with the dose of its day, its site, feeling and note', () => {
  const intake = createScheduledIntake(7, ['20:00'], { name: 'Semaglutide', kind: 'injection', doseText: '0.5 mg' });
  const logs = [
    createDose(intake, MONDAY, '20:00', {
      doseText: '0.25 mg',
      site: 'thigh_L',
      feeling: 'Tired',
      note: 'Slept\nearly',
    }),
    createDose(intake, '2026-02-09', '20:00', { site: 'abdomen_R' }),
  ];
  expect(formatHistoryReport([{ intake, logs }], 30, '2026-02-10')).toBe(`Dose history
Jan 12, 2026 – Feb 10, 2026

Semaglutide (injection)
0.5 mg · Mondays at 8:00 PM
Taken 2 of 2
• Mon, Feb 9 · 8:00 PM · 0.5 mg · Right abdomen
• Mon, Feb 2 · 8:00 PM · 0.25 mg · Left thigh · Felt tired · “Slept early”

Self-reported in Quotient. A dose that was not logged may still have been taken.`);
});

test('a long daily history is reduced to its dose changes', () => {
  const intake = createScheduledIntake(1, ['08:00']);
  const logs = listDates(MONDAY, '2026-03-13').map((date) =>
    createDose(intake, date, '08:00', { doseText: date < '2026-03-01' ? '500 IU' : '1000 IU' }),
  );
  expect(formatHistoryReport([{ intake, logs }], 90, '2026-03-13')).toContain(`Taken 40 of 40
• Fri, Mar 13 · 8:00 AM · 1000 IU
• Sun, Mar 1 · 8:00 AM · 1000 IU
• Mon, Feb 2 · 8:00 AM · 500 IU
• And 37 more doses with nothing noted`);
});

test('an archived item without a dose in the period is left out', () => {
  const intake = createScheduledIntake(1, ['08:00'], { archivedAt: '2026-02-03T12:00:00Z' });
  expect(formatHistoryReport([{ intake, logs: [] }], 30, '2026-06-01')).not.toContain('Vitamin D');
});
