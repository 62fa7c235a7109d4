import { fields, SECOND_MS } from '@crop-pool/core';
import * as Notifications from 'expo-notifications';
import * as z from 'zod';
import { clock } from '../platform';
import type { NotificationPort, Reminder } from '../ports';

/** The server's push messages name this channel too. */
const CHANNEL_ID = 'default';
const TOKEN_WAIT_MS = 20 * SECOND_MS;

const target = z.object({ poolId: fields.uuid, shortFarmerIds: z.array(z.string()).optional() });

/** The library throws on a build without push credentials, and waits for ever on a dead link. */
function pushToken(): Promise<string | null> {
  return new Promise((resolve) => {
    const stopWaiting = clock.after(TOKEN_WAIT_MS, () => resolve(null));
    void Notifications.getExpoPushTokenAsync()
      .then(
        ({ data }) => resolve(data),
        () => resolve(null),
      )
      .finally(stopWaiting);
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, delayMs, title, body, ...data } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS throws on an interval of zero.
        seconds: Math.max(1, Math.round(delayMs / SECOND_MS)),
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createNotifications(): NotificationPort {
  // Without a handler, a notification that arrives while the app is open is never shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // One replacement at a time, or an older list would add its reminders to a newer one.
  let replacing = Promise.resolve();
  function setReminders(reminders: Reminder[]): Promise<void> {
    const replace = (): Promise<void> => replaceReminders(reminders);
    return (replacing = replacing.then(replace, replace));
  }

  return {
    async enable(channelName) {
      // Android 13 shows its permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await Notifications.requestPermissionsAsync();
      return { granted, pushToken: granted ? await pushToken() : null };
    },
    async disable() {
      await setReminders([]);
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.setAutoServerRegistrationEnabledAsync(false);
      // A wiped phone has no farmer left to tell the server. This fails offline, and on a build without push.
      await Notifications.unregisterForNotificationsAsync().catch(() => {});
    },
    setReminders,
    onOpen(listener) {
      function report(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        // The library would hand the same tap to every later listener.
        Notifications.clearLastNotificationResponse();
        const { data } = target.safeParse(response.notification.request.content.data);
        if (data) listener(data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      report(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
