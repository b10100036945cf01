// The browser's own notifications, which can be raised only while the page is open.
import { toast } from 'sonner-native';
import { createSignal } from '@/services/signal';

// A longer delay overflows setTimeout and fires at once.
const MAX_DELAY_MS = 2 ** 31 - 1;
const timersByChannel = new Map();
const [onNotificationTap, announceTap] = createSignal();

export async function notificationPermission() {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function askNotificationPermission() {
  if ((await notificationPermission()) === 'undetermined') await Notification.requestPermission();
  return notificationPermission();
}

export async function notifyNow(channel, { id, title, body, url }) {
  try {
    new Notification(title, { body, tag: `${channel.id}/${id}` }).onclick = () => {
      window.focus();
      announceTap(url);
    };
  } catch {
    // Phone browsers allow notifications only from a service worker.
    toast(title, { description: body });
  }
}

export async function replacePending(channel, messages) {
  const allowed = (await notificationPermission()) === 'granted';
  const now = Date.now();
  const due = messages.filter(({ at }) => allowed && at > now && at - now <= MAX_DELAY_MS);
  timersByChannel.get(channel.id)?.forEach((timer) => clearTimeout(timer));
  timersByChannel.set(
    channel.id,
    due.map((message) => setTimeout(() => notifyNow(channel, message), message.at - now)),
  );
}

export { onNotificationTap };

export const mayComeLate = () => false;

export const openNotificationSettings = null;
