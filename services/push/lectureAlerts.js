import { signedInUser } from '@/services/account/session';
import { backend } from '@/services/backend/client';
import { articleLink } from '@/services/news/links';
import { notificationPermission, notifyNow } from '@/services/notifications/notifications';
import { storesReady } from '@/services/storage/createStore';
import { useLectureAlerts } from './alertStore';
import { defineBackgroundCheck, scheduleBackgroundCheck } from './backgroundCheck';
import { lectureChannel, localPushChannel as channel } from './localPushChannel';

let showing = Promise.resolve();

const warn = (error) => console.warn('Lecture alerts failed', error);

channel.onMessage(({ id, title, source }) => {
  const show = () => notifyNow(lectureChannel(), { id, title, body: source, url: articleLink(id) });
  showing = showing.then(show).catch(warn);
});

/** Shows each new lecture. It ends only once they are shown, since a background task is stopped when it returns. */
export async function checkForLectures() {
  await storesReady();
  if (!useLectureAlerts.getState().enabled) return;
  if ((await notificationPermission()) !== 'granted') {
    return useLectureAlerts.setState({ enabled: false, problem: 'denied' });
  }
  await channel.poll().catch((error) => error.transient || warn(error));
  await showing;
}

defineBackgroundCheck(checkForLectures);

// Following the store also stops the task when the device is wiped.
useLectureAlerts.subscribe(({ enabled }, before) => {
  if (enabled !== before.enabled) scheduleBackgroundCheck(enabled).catch(warn);
});
useLectureAlerts.ready.then(() => useLectureAlerts.getState().enabled && scheduleBackgroundCheck(true)).catch(warn);

/** The toggle. If turning them on fails they stay off, and the store's `problem` says why. */
export async function switchLectureAlerts(enabled) {
  useLectureAlerts.setState({ problem: null });
  try {
    if (enabled) await channel.register();
    await channel.setLectureAlerts(enabled);
  } catch (error) {
    return useLectureAlerts.setState({ problem: error.reason ?? 'failed' });
  }
  // The account only records the choice, for a channel that sends from the backend. This one does not wait for it.
  if (signedInUser()) backend.patch('/account', { lectureAlerts: enabled }).catch(() => {});
}
