import { createStore } from '@/services/storage/createStore';

/** Android's copy of the snapshot, which the widget task reads while the app is closed. */
export const snapshotStore = createStore({ name: 'widgets', initial: { snapshot: null } });
