import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { DAILY_SLOTS, type DailySlot } from '../domain/daily';
import type { ReminderScheduler } from '../services/reminder-scheduler';

const CHANNEL_ID = 'daily-questions';

const MESSAGES: Record<DailySlot, { title: string; body: string }> = {
  am: { title: 'Your Question of the Day is ready', body: 'One answer keeps your streak going.' },
  pm: { title: 'Your evening question is ready', body: 'Take a minute to finish the day sharp.' },
};

/** Android 13 shows no permission prompt until a channel exists. iOS ignores the call. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily questions',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createDeviceReminders(): ReminderScheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission: async () => {
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },
    openSystemSettings: () => Linking.openSettings(),
    replaceReminders: async (reminders) => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (reminders.length > 0) await createChannel();
      for (const { slot, hour, minute } of reminders) {
        await Notifications.scheduleNotificationAsync({
          content: { ...MESSAGES[slot], data: { type: 'daily', slot } },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DAILY,
            channelId: CHANNEL_ID,
            hour,
            minute,
          },
        });
      }
    },
    subscribeToTaps: (listener) => {
      const handleResponse = (response: Notifications.NotificationResponse | null) => {
        if (!response) return;
        // Otherwise a later launch from the icon would report the same tap again.
        Notifications.clearLastNotificationResponse();
        const { data } = response.notification.request.content;
        const slot = DAILY_SLOTS.find((candidate) => candidate === data?.slot);
        if (data?.type === 'daily' && slot) listener(slot);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
