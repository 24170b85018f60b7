import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePush } from '@/lib/adapters/native/nativePush';
import type { LocalNotification } from '@/lib/adapters/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mockedModule = jest.mocked(Notifications);
const notification: LocalNotification = {
  id: 'dose-1',
  topic: 'doses',
  title: 'Dose reminder',
  body: 'Scheduled for 8:00 AM',
  route: '/intakes/due',
  trigger: { type: 'date', at: '2027-03-14T12:00:00.000Z' },
};

const createRequest = (identifier: string, data: object) =>
  ({ identifier, content: { data } }) as Notifications.NotificationRequest;

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test('a dated notification carries its id, topic and route', async () => {
  await createNativePush().schedule(notification);
  expect(mockedModule.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    identifier: 'dose-1',
    content: { data: { topic: 'doses', route: '/intakes/due' } },
    trigger: { type: 'date', date: new Date('2027-03-14T12:00:00Z'), channelId: 'doses' },
  });
});

test('a daily notification repeats at its wall-clock time', async () => {
  await createNativePush().schedule({ ...notification, trigger: { type: 'daily', timeOfDay: '07:30' } });
  expect(mockedModule.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toMatchObject({
    type: 'daily',
    hour: 7,
    minute: 30,
  });
});

test('Android gets a channel for the topic', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createNativePush().schedule(notification);
  expect(mockedModule.setNotificationChannelAsync).toHaveBeenCalledWith('doses', {
    name: 'Dose reminders',
    importance: 6,
  });
});

test('only the ids of the given topic are listed', async () => {
  mockedModule.getAllScheduledNotificationsAsync.mockResolvedValue([
    createRequest('dose-1', { topic: 'doses' }),
    createRequest('rest-timer', { topic: 'restTimer' }),
  ]);
  expect(await createNativePush().listScheduledIds('doses')).toEqual(['dose-1']);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedPermission) => {
  mockedModule.getPermissionsAsync.mockResolvedValue(response as Notifications.NotificationPermissionsStatus);
  expect(await createNativePush().getPermission()).toBe(expectedPermission);
});

test('the tap that launched the app is reported and then cleared', () => {
  const request = createRequest('dose-1', { route: '/intakes/due' });
  mockedModule.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'default',
    notification: { date: 0, request },
  });
  const onTap = jest.fn();
  createNativePush().subscribeToTaps(onTap);
  expect(onTap).toHaveBeenCalledWith('/intakes/due');
  expect(mockedModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ['doses', true],
  ['restTimer', false],
])('in the foreground, a %s banner is shown: %p', async (topic, isShown) => {
  createNativePush();
  const handler = mockedModule.setNotificationHandler.mock.lastCall?.[0];
  const behavior = await handler?.handleNotification({ date: 0, request: createRequest('id', { topic }) });
  expect(behavior?.shouldShowBanner).toBe(isShown);
});
