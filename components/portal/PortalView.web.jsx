import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';

const FILL = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/** The sample's stand-in portal in a frame, given the bridge and the script that a phone's web view would give it. */
export function PortalView({ ref, session, address, script }) {
  const { t } = useTranslation();
  const frame = useRef(null);

  function run(source) {
    const page = frame.current.contentDocument;
    page.head.append(Object.assign(page.createElement('script'), { textContent: source }));
  }
  useImperativeHandle(ref, () => ({ run }));

  function connect() {
    const { contentDocument: page, contentWindow } = frame.current;
    // The browser's own error page is of another origin.
    if (!page) return session.fail('unreachable');
    session.arrived(page.URL);
    contentWindow.ReactNativeWebView = { postMessage: (data) => session.receive(page.URL, data) };
    run(script);
  }

  return <iframe ref={frame} title={t('portal.frame')} src={address} onLoad={connect} style={FILL} />;
}
