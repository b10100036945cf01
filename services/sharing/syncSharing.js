import { onAccountDeleted } from '@/services/account/accountEvents';
import { signedInUser, useSession } from '@/services/account/session';
import { storesReady } from '@/services/storage/createStore';
import { useTimetable } from '@/services/timetable/timetableStore';
import { forgetSharesOf, refreshShares, uploadEdits } from './shares';
import { inTurn, useSharing, useSyncError } from './sharingStore';
import { leave, refreshSubscriptions } from './subscriptions';

const PAUSE_AFTER_EDIT_MS = 1000;

// Whatever a failed sync left undone is still marked in the store, for the next one.
const sync = (...steps) =>
  inTurn(async () => {
    await storesReady();
    try {
      for (const step of steps) if (signedInUser()) await step();
      useSyncError.setState(null, true);
    } catch (error) {
      useSyncError.setState(error, true);
    }
  });

export const syncSharing = () => sync(refreshSubscriptions, refreshShares, uploadEdits);

export function unsubscribe(code) {
  leave(code);
  return sync(refreshSubscriptions);
}

/** Syncs on signing in and after edits to a timetable. Gives a function to stop. */
export function followSharing() {
  let timer;
  const stops = [
    useSession.subscribe(({ token }, before) => token !== before.token && syncSharing()),
    useTimetable.subscribe(() => {
      clearTimeout(timer);
      if (useSharing.getState().shares.length > 0) timer = setTimeout(() => sync(uploadEdits), PAUSE_AFTER_EDIT_MS);
    }),
    onAccountDeleted(forgetSharesOf),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
