import { getLocalDate } from '@core/dates/localDate';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { openRoute } from '@/lib/navigation';

import { createRecord } from '../../core/__tests__/support/createRecord';
import { renderApp } from '../support/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));

const profile = createRecord('profiles', { tz: 'America/Los_Angeles', updatedAt: '2026-01-01T08:00:00.000Z' });
const records = { profiles: [profile], metrics: [createRecord('metrics')] };

const listHomeTabs = () => screen.queryAllByText('Home', { includeHiddenElements: true });

test('a goal approved from Settings returns to the one Home', async () => {
  await renderApp('/settings', records);
  for (const text of ['Goal and targets', 'Set your goal', 'Build muscle', 'Approve plan'])
    fireEvent.press(await screen.findByText(text));
  await screen.findByText('kcal left');
  expect(listHomeTabs()).toHaveLength(1);
});

test('a tab opened from a pushed screen does not mount the tabs again', async () => {
  await renderApp('/sync', records);
  await screen.findByText('Sync now');
  act(() => openRoute('/food'));
  await screen.findByText('Breakfast');
  expect(listHomeTabs()).toHaveLength(1);
});

test('Home shows what a member without a goal has eaten', async () => {
  const entry = createRecord('food-entries', { kcal: 420, localDate: getLocalDate(new Date()) });
  await renderApp('/', { ...records, 'food-entries': [entry] });
  expect(await screen.findByTestId('day-macros')).toHaveTextContent(/^420kcal eaten/);
});

test("the phone's time zone is queued as the earliest possible edit of the profile", async () => {
  const { keyValueStorage } = await renderApp('/', records);
  const readQueuedWrite = () =>
    JSON.parse(keyValueStorage.values.get(`quotient/members/member/queue/profiles/${profile.id}`) ?? '{}');
  await waitFor(() =>
    expect(readQueuedWrite()).toMatchObject({ record: { tz: 'Europe/Berlin', updatedAt: '2026-01-01T08:00:00.001Z' } }),
  );
});

test('an unknown link opens Home', async () => {
  await renderApp('/no-such-screen', records);
  expect(await screen.findByText('Set your goal')).toBeOnTheScreen();
});

test('offline, an emergency in Goal Chat gets its fixed reply', async () => {
  await renderApp('/goal', records);
  fireEvent.changeText(await screen.findByLabelText('Your goal'), 'I have chest pain');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(await screen.findByText(/call your emergency number/)).toBeOnTheScreen();
});
