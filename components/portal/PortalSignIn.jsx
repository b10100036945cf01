import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { campusPortal, typedPortal } from '@/portal/webview/hosts';
import { backendUrl } from '@/services/campus/backendUrl';
import { useCampus } from '@/services/campus/campusStore';
import { saveTypedAddress, usePortalStore } from '@/services/portal/portalStore';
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
  const [changingAddress, setChangingAddress] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const [isOver, setOver] = useState(false);

  // The sign-in ends with the reading, even if this stays mounted behind the preview.
  if (isOver) return null;

  if (!campus.portal && (!typed || changingAddress)) {
    const open = (url) => {
      saveTypedAddress(url);
      setChangingAddress(false);
    };
    return <AddressPrompt address={typed?.url} onOpen={open} />;
  }

  function read(result, { labsMissing }) {
    setOver(true);
    onRead(labsMissing ? { ...result, unread: [...result.unread, { text: t('portal.labsMissing') }] } : result);
  }

  function fail(code) {
    setOver(true);
    onFail(t(`portal.problem.${code}`));
  }

  return (
    <PortalVisit
      key={attempt}
      portal={campus.portal ? campusPortal(campus.portal, backendUrl) : typedPortal(typed)}
      onRead={read}
      onFail={fail}
      onRestart={() => setAttempt(attempt + 1)}
      onChangeAddress={campus.portal ? undefined : () => setChangingAddress(true)}
    />
  );
}
