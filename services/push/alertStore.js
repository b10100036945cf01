import { createStore } from '@/services/storage/createStore';

export const useLectureAlerts = createStore({
  name: 'lecture-alerts',
  initial: {
    enabled: false,
    // Why they are off against the user's wish: 'denied', 'unsupported', 'offline' or 'failed'.
    problem: null,
    // The date of the newest lecture when they were turned on, by the backend's clock: the device's may be wrong.
    after: '',
    announced: [],
  },
});
