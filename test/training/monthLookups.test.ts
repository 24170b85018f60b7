import { combineMonthLookups, listMonthLookups } from '@/lib/training/monthLookups';

import { createLoggedWorkout } from '../../core/__tests__/support/trainingRecords';

const december = createLoggedWorkout({ session: { localDate: '2026-12-30' } });
const january = createLoggedWorkout({ session: { localDate: '2027-01-04' } });
const current = createLoggedWorkout({ session: { localDate: '2027-01-06', status: 'in_progress' } });
const sessionTable = { '2026-12': [december.session], '2027-01': [january.session, current.session] };

function listLookups(januarySets: typeof january.setLogs) {
  return listMonthLookups({
    tables: { 'workout-sessions': sessionTable, 'set-logs': { '2026-12': december.setLogs, '2027-01': januarySets } },
  });
}

it('lists the history of all months, newest first', () => {
  const history = combineMonthLookups(listLookups(january.setLogs))('back-squat');
  expect(history.map(({ session }) => session.localDate)).toEqual(['2027-01-04', '2026-12-30']);
});

it('reindexes nothing when a set is logged in a session in progress', () => {
  expect(listLookups([...january.setLogs, ...current.setLogs])).toEqual(listLookups(january.setLogs));
});

it('reflects an edit to a finished set', () => {
  listLookups(january.setLogs);
  const getHistory = combineMonthLookups(listLookups(january.setLogs.map((set) => ({ ...set, reps: 3 }))));
  expect(getHistory('back-squat')[0]?.sets[0]?.reps).toBe(3);
});
