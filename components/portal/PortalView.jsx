import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useImperativeHandle, useRef } from 'react';
import { BackHandler } from 'react-native';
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
export function PortalView({ ref, session, address, script, desktop, canGoBack, onCanGoBack }) {
  const view = useRef(null);
  const heading = useRef(address);
  const run = (source) => view.current?.injectJavaScript(source);
  useImperativeHandle(ref, () => ({ run, goBack: () => view.current?.goBack() }));

  // Android's back button goes back a page, as in a browser, and not out of the sign-in.
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        if (canGoBack) view.current?.goBack();
        return canGoBack;
      });
      return () => listener.remove();
    }, [canGoBack]),
  );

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

  // iOS announces a page before asking for it. After a download or a blocked redirect the old one is still on show.
  function progress({ nativeEvent: { progress: share, url } }) {
    if (share >= INJECT_FROM_PROGRESS) run(script);
    if (share === 1) session.settled(url);
  }

  function fail(event) {
    // Keeps the library's own error page away.
    event.preventDefault();
    if (isCertificateError(event.nativeEvent)) session.fail('certificate');
    else session.unreachable();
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
      onNavigationStateChange={(navigation) => onCanGoBack(navigation.canGoBack)}
      injectedJavaScript={script}
      onLoadProgress={progress}
      onMessage={({ nativeEvent }) => session.receive(nativeEvent.url, nativeEvent.data)}
      onError={fail}
      // Android files a page's bad certificate here when a link or redirect led to it.
      onLoadSubResourceError={({ nativeEvent }) => nativeEvent.url === heading.current && session.fail('certificate')}
      onRenderProcessGone={() => session.fail('crashed')}
      onContentProcessDidTerminate={() => session.fail('crashed')}
    />
  );
}
