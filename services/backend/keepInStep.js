import { retryRevocations } from '@/services/account/revocations';
import { restoreSession, useSession } from '@/services/account/session';
import { saveAllStores } from '@/services/storage/createStore';
import { useStorageHealth } from '@/services/storage/storageHealth';
import { onBackOnline } from './connection';
import { useDraftStore } from './drafts';
import { forgetOtherAccounts, queryClient } from './queryClient';
import { readCacheOptions } from './readCache';
import { flushQueue, stopRetrying, useQueueStore } from './sendQueue';

function followSession(session, before) {
  if (session.token === before.token && before.ready) return;
  forgetOtherAccounts();
  flushQueue();
}

function tryBackendAgain() {
  queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  flushQueue();
  retryRevocations();
}

/** Cached reads can be fetched again and the student's own data cannot, so on a full device the cache gives way. */
async function makeRoom(health) {
  if (!Object.values(health).includes('unsaved')) return;
  await readCacheOptions.persister.removeClient().catch((error) => console.warn('The cache was not removed', error));
  await saveAllStores();
}

/** Restores the session, then keeps reads and the queue in step with it and the network. Returns a stop function. */
export function keepInStep() {
  const stops = [
    useSession.subscribe(followSession),
    onBackOnline(tryBackendAgain),
    useStorageHealth.subscribe(makeRoom),
    stopRetrying,
  ];
  Promise.all([useDraftStore.ready, useQueueStore.ready]).then(restoreSession);
  retryRevocations();
  return () => stops.forEach((stop) => stop());
}
