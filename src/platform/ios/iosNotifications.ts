import * as ExpoNotifications from "expo-notifications";

import type { LocalNotification, Notifications } from "../notifications";

async function addRequest(
  { id, title, body, data }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

export function createIosNotifications(): Notifications {
  // Without a handler, iOS discards a notification that arrives while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async hasPermission() {
      return (await ExpoNotifications.getPermissionsAsync()).granted;
    },

    async requestPermission() {
      const request = { ios: { allowAlert: true, allowSound: true } };
      return (await ExpoNotifications.requestPermissionsAsync(request)).granted;
    },

    show: (notification) => addRequest(notification, null),

    schedule: (notification, timestamp) =>
      addRequest(notification, {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: timestamp,
      }),

    async remove(idPrefix) {
      for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
        if (identifier.startsWith(idPrefix)) {
          await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
        }
      }
      for (const { request } of await ExpoNotifications.getPresentedNotificationsAsync()) {
        if (request.identifier.startsWith(idPrefix)) {
          await ExpoNotifications.dismissNotificationAsync(request.identifier);
        }
      }
    },

    subscribeToTaps(listener) {
      const handleResponse = (response: ExpoNotifications.NotificationResponse) => {
        ExpoNotifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      };
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
