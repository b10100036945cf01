import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { campusPortal, typedPortal } from '@/portal/webview/hosts';
import { backendUrl } from '@/services/campus/backendUrl';
import { useCampus } from '@/services/campus/campusStore';
import { askAddressAgain, saveTypedAddress, usePortalStore } from '@/services/portal/portalStore';
import { AddressPrompt } from './AddressPrompt';
import { PortalVisit } from './PortalVisit';

/**
 * From the portal's sign-in page to its timetable. Calls `onRead` with the readers' result, or `onFail` with a cause
 * in words. Unmounting clears the sign-in.
 */
export function PortalSignIn({ onRead, onFail }) {
  const { t } = useTranslation();
  const campus = useCampus();
  const typed = usePortalStore((state) => state.typed);
  const asksAgain = usePortalStore((state) => state.asksAgain);
  const [attempt, setAttempt] = useState(0);
  const [isOver, setOver] = useState(false);

  // The sign-in ends with the reading, even if this stays mounted behind the preview.
  if (isOver) return null;

  if (!campus.portal && (!typed || asksAgain)) return <AddressPrompt address={typed?.url} onOpen={saveTypedAddress} />;

  function read(result, { labsMissing }) {
    setOver(true);
    onRead(labsMissing ? { ...result, unread: [...result.unread, { text: t('portal.labsMissing') }] } : result);
  }

  function fail(code) {
    setOver(true);
    // A mistyped address would otherwise fail again before it could be changed.
    if (!campus.portal) askAddressAgain();
    onFail(t(`portal.problem.${code}`));
  }

  return (
    <PortalVisit
      key={attempt}
      portal={campus.portal ? campusPortal(campus.portal, backendUrl) : typedPortal(typed)}
      onRead={read}
      onFail={fail}
      onRestart={() => setAttempt(attempt + 1)}
      onChangeAddress={campus.portal ? undefined : askAddressAgain}
    />
  );
}
