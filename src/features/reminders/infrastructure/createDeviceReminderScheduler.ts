import { Mutex } from 'async-mutex';
import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder, ReminderScheduler } from '../application/ReminderScheduler';

const CHANNEL_ID = 'reminders';

/** On Android 13 and later, `granted` can be true while notifications are disabled. `status` covers both. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === PermissionStatus.GRANTED;
}

function scheduleReminder({ date, title, body }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  const scheduleQueue = new Mutex();

  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
    return scheduleQueue.runExclusive(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      // iOS rejects a date that has just passed. The other reminders must still be scheduled.
      await Promise.allSettled(reminders.map(scheduleReminder));
    });
  }

  return {
    hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      isGranted(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
    async setUpChannel(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },
    replaceReminders,
    cancelReminders: () => replaceReminders([]),
    onReminderOpened(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
