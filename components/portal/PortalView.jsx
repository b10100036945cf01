import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

const DESKTOP_AGENT =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/130.0.0.0 Safari/537.36';

// The library hands whatever misses this list to the system browser, and it matches by prefix. The session decides.
const EVERY_ORIGIN = ['*'];

// Android injects only once every picture has loaded, which one dead link can put off for minutes.
const INJECT_FROM_PROGRESS = 0.5;

/** iOS gives NSURLError codes. Android's library words its own. */
const isCertificateError = ({ code, description }) => (code <= -1200 && code >= -1206) || /SSL/.test(description);

/** The portal's pages. `ref` gets `{run(script), goBack()}`. */
export function PortalView({ ref, session, address, script, desktop, onCanGoBack }) {
  const view = useRef(null);
  const heading = useRef(address);
  const run = (source) => view.current?.injectJavaScript(source);
  useImperativeHandle(ref, () => ({ run, goBack: () => view.current?.goBack() }));

  // Only iOS asks about frames, and says so.
  function mayLoad({ url, isTopFrame }) {
    const inFrame = isTopFrame === false;
    if (!inFrame) heading.current = url;
    return session.mayLoad(url, { inFrame });
  }

  // Turning Android's multiple windows off would do this too, but lets a frame into the page around it (CVE-2020-6506).
  function openHere(url) {
    if (url !== 'about:blank' && mayLoad({ url })) run(`location.assign(${JSON.stringify(url)});true;`);
  }

  function fail(event) {
    // Keeps the library's own error page away.
    event.preventDefault();
    session.fail(isCertificateError(event.nativeEvent) ? 'certificate' : 'unreachable');
  }

  return (
    <WebView
      ref={view}
      source={{ uri: address }}
      incognito
      cacheEnabled={false}
      saveFormDataDisabled
      allowsLinkPreview={false}
      mediaCapturePermissionGrantType="deny"
      onOpenWindow={({ nativeEvent }) => openHere(nativeEvent.targetUrl)}
      {...(desktop && { userAgent: DESKTOP_AGENT, contentMode: 'desktop' })}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={mayLoad}
      onLoadStart={({ nativeEvent }) => session.arrived(nativeEvent.url)}
      onNavigationStateChange={({ canGoBack }) => onCanGoBack(canGoBack)}
      injectedJavaScript={script}
      onLoadProgress={({ nativeEvent }) => nativeEvent.progress >= INJECT_FROM_PROGRESS && run(script)}
      onMessage={({ nativeEvent }) => session.receive(nativeEvent.url, nativeEvent.data)}
      onError={fail}
      // Android files a page's bad certificate here when a link or redirect led to it.
      onLoadSubResourceError={({ nativeEvent }) => nativeEvent.url === heading.current && session.fail('certificate')}
      onRenderProcessGone={() => session.fail('crashed')}
      onContentProcessDidTerminate={() => session.fail('crashed')}
    />
  );
}
