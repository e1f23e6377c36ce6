import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { createQueue } from '../../src/domain/queue';
import type {
  ReminderPermission,
  ReminderService,
  ReminderText,
} from '../../src/services/reminders';

const channelId = 'reminder';

const permissionOf = ({ granted }: { granted: boolean }): ReminderPermission =>
  granted ? 'granted' : 'denied';

async function createChannel({ channel }: ReminderText): Promise<void> {
  await setNotificationChannelAsync(channelId, {
    name: channel,
    importance: AndroidImportance.DEFAULT,
  });
}

/** Two schedules that overlapped would leave a mixture of both. */
const enqueue = createQueue();

export const reminders: ReminderService = {
  getPermission: async () => permissionOf(await getPermissionsAsync()),
  async requestPermission(text) {
    // Android 13 shows no prompt until the app has a channel.
    await createChannel(text);
    return permissionOf(await requestPermissionsAsync());
  },
  schedule: (times, text) =>
    enqueue(async () => {
      await cancelAllScheduledNotificationsAsync();
      if (times.length > 0) await createChannel(text);
      for (const date of times) {
        await scheduleNotificationAsync({
          content: { title: text.title, body: text.body },
          trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId },
        });
      }
    }),
};
