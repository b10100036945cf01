import { useState } from 'react';
import { campusPortal, typedPortal } from '@/portal/webview/hosts';
import { backendUrl } from '@/services/campus/backendUrl';
import { useCampus } from '@/services/campus/campusStore';
import { askAddressAgain, changeAddress, saveTypedAddress, usePortalStore } from '@/services/portal/portalStore';
import { AddressPrompt } from './AddressPrompt';
import { PortalVisit } from './PortalVisit';

/**
 * From the portal's sign-in page to its timetable. Calls `onRead` with the readers' result, or `onFail` with a code.
 * With `byHand` nothing is fetched, and the student opens the term that they want. Unmounting clears the sign-in.
 */
export function PortalSignIn({ byHand, onByHand, onRead, onFail }) {
  const campus = useCampus();
  const typed = usePortalStore((state) => state.typed);
  const asksAgain = usePortalStore((state) => state.asksAgain);
  const [attempt, setAttempt] = useState(0);

  if (!campus.portal && (!typed || asksAgain)) return <AddressPrompt address={typed?.url} onOpen={saveTypedAddress} />;

  function fail(code) {
    // A mistyped address would otherwise fail again before it could be changed.
    if (!campus.portal) askAddressAgain();
    onFail(code);
  }

  return (
    <PortalVisit
      key={`${attempt} ${byHand}`}
      portal={campus.portal ? campusPortal(campus.portal, backendUrl) : typedPortal(typed)}
      byHand={byHand}
      onByHand={onByHand}
      onRead={onRead}
      onFail={fail}
      onRestart={() => setAttempt(attempt + 1)}
      onChangeAddress={campus.portal ? undefined : changeAddress}
    />
  );
}
