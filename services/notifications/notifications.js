// Local notifications. No push token is ever asked for. A channel is `{ id, name }`, which Android lists in its settings.
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const openChannel = ({ id, name }) =>
  Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH });

const contentOf = ({ title, body, url }) => ({ title, body, sound: true, data: { url } });

/** 'granted', 'undetermined' while the system would still ask, 'denied' or, in a browser, 'unsupported'. */
export async function notificationPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android's own status is 'denied' even before it has asked.
  return !granted && canAskAgain ? 'undetermined' : status;
}

/** From Android 14 a new app's alarms are inexact until they are allowed in its settings. */
export const mayComeLate = () => Platform.OS === 'android' && Platform.Version >= 34;

/** Shows the system's question if it may still be asked, and gives the permission as it then stands. */
export async function askNotificationPermission(channel) {
  // Android 13 asks only once the app has a channel.
  await openChannel(channel);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return notificationPermission();
}

/** Shows `{ id, title, body, url }` at once. A tap opens the route `url`. */
export async function notifyNow(channel, message) {
  await openChannel(channel);
  await Notifications.scheduleNotificationAsync({
    identifier: `${channel.id}/${message.id}`,
    content: contentOf(message),
    trigger: { channelId: channel.id },
  });
}

/** Makes a channel's pending notifications be these messages, each due at the instant `at`. Past ones are not raised. */
export async function replacePending(channel, messages) {
  const wanted = new Map(messages.map((message) => [`${channel.id}/${message.id}/${message.at}`, message]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(`${channel.id}/`) && !wanted.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (wanted.size === 0 || (await notificationPermission()) !== 'granted') return;
  await openChannel(channel);
  for (const [identifier, message] of wanted) {
    // Scheduling an identifier again replaces it. iOS rejects a date that is not at least a second ahead.
    if (message.at < Date.now() + 2000) continue;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: contentOf(message),
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: message.at, channelId: channel.id },
    });
  }
}

/** Calls `open(url)` for each tapped notification, including the one that launched the app. Gives a function to stop. */
export function onNotificationTap(open) {
  const handle = (response) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data.url);
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}

/** Where a refusal can be taken back. A page cannot open the browser's settings, so on the web this is null. */
export const openNotificationSettings = () => Linking.openSettings();
