import { useEffect, useEffectEvent, useState } from 'react';
import { createImportSession } from '@/portal/webview/importSession';
import { newId } from '@/services/newId';
import { pageScripts } from './pageScript';
import { clearAfterVisit, clearBeforeVisit } from './portalTraces';

/**
 * One visit to the portal as it was at mounting, which lasts until unmounting.
 * Gives `{session, scripts, state}` once the web view is clean, and null before that.
 */
export function usePortalVisit({ portal, byHand, onRead, onFail }) {
  const [visit, setVisit] = useState(null);
  const [state, setState] = useState(null);
  const read = useEffectEvent(onRead);
  const fail = useEffectEvent(onFail);
  const [atMounting] = useState({ portal, byHand });

  useEffect(() => {
    let left = false;
    let session;
    function open() {
      const runId = newId();
      session = createImportSession({
        portal: atMounting.portal,
        runId,
        onChange: setState,
        onRead: (result) => read(result),
        onFail: (code) => fail(code),
      });
      setVisit({ session, scripts: pageScripts({ runId, byHand: atMounting.byHand }) });
    }
    clearBeforeVisit().then(
      () => left || open(),
      () => left || fail('notCleared'),
    );
    return () => {
      left = true;
      session?.close();
      clearAfterVisit();
    };
  }, [atMounting]);

  return visit && { ...visit, state };
}
