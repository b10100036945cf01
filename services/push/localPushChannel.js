/**
 * A PushChannel is `register()`, `setLectureAlerts(bool)` and `onMessage(handler)`; a message is an article.
 * This one has no vendor behind it and receives nothing remote: `poll` looks at the feed instead.
 */
import { backend } from '@/services/backend/client';
import { i18next } from '@/services/language';
import { askNotificationPermission } from '@/services/notifications/notifications';
import { createSignal } from '@/services/signal';
import { useLectureAlerts } from './alertStore';

const LECTURES_LOOKED_AT = 20;
const IDS_REMEMBERED = 200;

const [onMessage, deliver] = createSignal();

/** `reason` is one of the alert store's problems. */
class RegistrationFailed extends Error {
  constructor(reason) {
    super(`Lecture alerts could not be registered: ${reason}`);
    this.reason = reason;
  }
}

/** How Android lists these notifications in its settings. */
export const lectureChannel = () => ({ id: 'lectures', name: i18next.t('news.alerts.title') });

const latestLectures = async () =>
  (await backend.get('/news', { category: 'lecture', limit: LECTURES_LOOKED_AT }, { anonymous: true })).items;

async function register() {
  const permission = await askNotificationPermission(lectureChannel());
  if (permission !== 'granted') throw new RegistrationFailed(permission === 'unsupported' ? permission : 'denied');
}

async function setLectureAlerts(enabled) {
  if (!enabled) return useLectureAlerts.setState({ enabled });
  const [newest] = await latestLectures().catch(() => {
    throw new RegistrationFailed('offline');
  });
  useLectureAlerts.setState({ enabled, after: newest?.publishedAt ?? '', announced: [] });
}

async function poll() {
  const lectures = await latestLectures();
  // Read only now: the user may have turned alerts off, or another poll finished, while this one waited.
  const { enabled, after, announced } = useLectureAlerts.getState();
  const unheard = lectures.filter(({ id, publishedAt }) => publishedAt > after && !announced.includes(id)).reverse();
  if (!enabled || unheard.length === 0) return;
  useLectureAlerts.setState({ announced: [...announced, ...unheard.map(({ id }) => id)].slice(-IDS_REMEMBERED) });
  await useLectureAlerts.saved();
  unheard.forEach((lecture) => deliver(lecture));
}

export const localPushChannel = { register, setLectureAlerts, onMessage, poll };
