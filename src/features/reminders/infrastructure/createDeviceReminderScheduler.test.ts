import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceReminderScheduler } from './createDeviceReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const REMINDER = { date: new Date('2027-01-13T20:00Z'), title: 'Title', body: 'Body' };
const PAST_REMINDER = { ...REMINDER, date: new Date('2027-01-13T15:00Z') };

let scheduledRequests: Notifications.NotificationRequestInput[];

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests = [];
  notifications.cancelAllScheduledNotificationsAsync.mockImplementation(() => {
    scheduledRequests = [];
    return Promise.resolve();
  });
  notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    await Promise.resolve();
    const { date } = request.trigger as Notifications.DateTriggerInput;
    if (date <= new Date()) throw new Error('time interval must be greater than 0');
    return String(scheduledRequests.push(request));
  });
});

test.each([
  [{ status: 'granted', granted: true }, true],
  [{ status: 'undetermined', granted: false }, false],
  [{ status: 'denied', granted: false }, false],
  [{ status: 'denied', granted: true }, false],
])('maps the permission result %j to %s', async (result, expected) => {
  const response = result as Notifications.NotificationPermissionsStatus;
  notifications.getPermissionsAsync.mockResolvedValue(response);
  notifications.requestPermissionsAsync.mockResolvedValue(response);
  const scheduler = createDeviceReminderScheduler();

  expect([await scheduler.hasPermission(), await scheduler.requestPermission()]).toEqual([
    expected,
    expected,
  ]);
});

test('creates the named channel on Android only', async () => {
  await createDeviceReminderScheduler().setUpChannel('Erinnerungen');

  expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['reminders', { name: 'Erinnerungen', importance: 5 }]] : [],
  );
});

test('replaces the scheduled notifications with date triggers on that channel', async () => {
  const scheduler = createDeviceReminderScheduler();
  await scheduler.replaceReminders([{ ...REMINDER, title: 'Earlier title' }]);

  await scheduler.replaceReminders([REMINDER]);

  expect(scheduledRequests).toEqual([
    {
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'date', date: REMINDER.date, channelId: 'reminders' },
    },
  ]);
});

test('schedules the other reminders when one is rejected', async () => {
  await createDeviceReminderScheduler().replaceReminders([PAST_REMINDER, REMINDER]);

  expect(scheduledRequests).toMatchObject([{ trigger: { date: REMINDER.date } }]);
});

test('leaves nothing scheduled when a cancellation overlaps a replacement', async () => {
  const scheduler = createDeviceReminderScheduler();

  await Promise.all([scheduler.replaceReminders([REMINDER]), scheduler.cancelReminders()]);

  expect(scheduledRequests).toEqual([]);
});

test('listens for opened notifications until it is unsubscribed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  createDeviceReminderScheduler().onReminderOpened(listener)();

  expect(notifications.addNotificationResponseReceivedListener).toHaveBeenCalledWith(listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
