import { getLocalInstant, HOUR_MS } from '@core/dates/localDate';
import { planReminders } from '@core/doses/planReminders';

import { createReminderScheduler } from '@/lib/intakes/reminderScheduler';

import { createScheduledIntake, MONDAY } from '../../core/__tests__/doses/doseFactories';
import { createFakePush } from '../../dev/fakes/fakePush';

const items = [{ intake: createScheduledIntake(1, ['08:00']), logs: [] }];
const reminders = planReminders(items, false, getLocalInstant(MONDAY, '07:00'));

function createScheduler() {
  const push = createFakePush();
  return {
    push,
    scheduleSpy: jest.spyOn(push, 'schedule'),
    scheduleReminders: createReminderScheduler(push, () => true),
  };
}

test('a day later, only the new reminder is scheduled', async () => {
  const { scheduleSpy, scheduleReminders } = createScheduler();
  await scheduleReminders(reminders);
  scheduleSpy.mockClear();
  await scheduleReminders(planReminders(items, false, getLocalInstant('2026-02-03', '07:00')));
  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

test('the same slots in another time zone replace every notification', async () => {
  const { push, scheduleReminders } = createScheduler();
  await scheduleReminders(reminders);
  const previousIds = await push.listScheduledIds('doses');
  await scheduleReminders(
    reminders.map((reminder) => ({ ...reminder, at: new Date(reminder.at.getTime() + 3 * HOUR_MS) })),
  );
  expect((await push.listScheduledIds('doses')).map((id) => previousIds.includes(id))).toEqual(Array(60).fill(false));
});

test('the notifications of other features are left alone', async () => {
  const { push, scheduleReminders } = createScheduler();
  await push.schedule({
    id: 'morning',
    topic: 'morningMessage',
    title: '',
    body: '',
    route: '/',
    trigger: { type: 'daily', timeOfDay: '07:00' },
  });
  await scheduleReminders([]);
  expect(await push.listScheduledIds('morningMessage')).toEqual(['morning']);
});

test('of overlapping calls, the last one wins', async () => {
  const { push, scheduleReminders } = createScheduler();
  await Promise.all([scheduleReminders(reminders), scheduleReminders(reminders.slice(0, 2))]);
  expect(await push.listScheduledIds('doses')).toHaveLength(2);
});

test('a failed run does not block the next', async () => {
  const { push, scheduleSpy, scheduleReminders } = createScheduler();
  scheduleSpy.mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(scheduleReminders(reminders)).rejects.toThrow('Scheduling failed');
  await scheduleReminders(reminders);
  expect(await push.listScheduledIds('doses')).toHaveLength(60);
});

test('a sign-out during a run leaves no notification', async () => {
  const { push, scheduleSpy } = createScheduler();
  const isSignedIn = () => scheduleSpy.mock.calls.length === 0;
  await createReminderScheduler(push, isSignedIn)(reminders);
  expect(await push.listScheduledIds('doses')).toEqual([]);
});
