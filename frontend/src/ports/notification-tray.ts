// The phone's own notifications, for when the app is behind another one.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushMessage, PushTarget } from './push-port';

const CHANNEL_ID = 'news';

interface NotificationTray {
  /** Asks for permission, and reports taps until the returned function is called. */
  open(channelName: string, onTap: (target: PushTarget) => void): () => void;
  post(message: PushMessage): Promise<unknown>;
}

async function askPermission(name: string): Promise<void> {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  await Notifications.requestPermissionsAsync();
}

export const notificationTray: NotificationTray | null = {
  open(channelName, onTap) {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data?.target as PushTarget);
    };
    void askPermission(channelName);
    // The tap that started the app came before there was a listener.
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => {
      subscription.remove();
      void Notifications.dismissAllNotificationsAsync();
    };
  },
  post: ({ title, body, target }) =>
    Notifications.scheduleNotificationAsync({
      content: { title, body, data: { target }, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    }),
};
