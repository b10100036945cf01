// The web view's cookies, cache and storage are cleared on the way in, on the way out, and after a crash.
import pLimit from 'p-limit';
import { clearWebData } from './clearWebData';
import { usePortalStore } from './portalStore';

// In turn, so that clearing after one visit cannot sign the next one out.
const inTurn = pLimit(1);

/** Rejects if the web view could not be cleared, and then the portal must stay shut. */
export const clearBeforeVisit = () =>
  inTurn(async () => {
    await usePortalStore.setState({ needsClearing: true });
    await usePortalStore.saved();
    await clearWebData();
  });

/** Called on leaving the portal, and at launch in case the app was killed there. A failure is retried next time. */
export function clearAfterVisit() {
  inTurn(async () => {
    await usePortalStore.ready;
    if (!usePortalStore.getState().needsClearing) return;
    await clearWebData();
    usePortalStore.setState({ needsClearing: false });
  }).catch(() => {});
}
