import {type PushMessage} from '@repside/contract/events';
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'updates';

export async function requestNotificationPermission(): Promise<void> {
  // Android 13 and later shows the permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {name: 'Updates', importance: Notifications.AndroidImportance.HIGH});
  await Notifications.requestPermissionsAsync();
}

export async function showSystemNotification({title, text, path}: PushMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({content: {title, body: text, data: {path}}, trigger: {channelId: CHANNEL_ID}});
}

/** Calls `onTap` with the path of each tapped notification, including one that launched the app. Returns a function that unsubscribes. */
export function subscribeToNotificationTaps(onTap: (path: string) => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false}),
  });
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    const path = response?.notification.request.content.data?.path;
    Notifications.clearLastNotificationResponse();
    if (typeof path === 'string') onTap(path);
  };
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
