// The library's own JavaScript runs here. Only its native view is replaced, and events are shaped as its source does.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import iconv from 'iconv-lite';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter, Linking } from 'react-native';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';
import campus from '@/campus.json';
import { ThemeProvider } from '@/context/ThemeProvider';
import { timetableAnswer } from '@/sample/portal/timetable';
import { useCampusStore } from '@/services/campus/campusStore';
import '@/services/language';
import { clearWebData } from '@/services/portal/clearWebData';
import { usePortalStore } from '@/services/portal/portalStore';
import { clearAfterVisit } from '@/services/portal/portalTraces';
import { saveAllStores, wipeStores } from '@/services/storage/createStore';
import { PortalSignIn } from '../PortalSignIn';

const mockAnswer = jest.fn();
jest.mock('@/services/portal/clearWebData', () => ({ clearWebData: jest.fn() }));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: (...answer) => mockAnswer(...answer) },
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="web-view" {...props} />,
    Commands: { injectJavaScript: jest.fn(), goBack: jest.fn() },
  };
});

const PORTAL = { url: 'https://jw.example.edu/', hosts: ['cas.example.edu'], unencryptedHosts: ['old.example.edu'] };
const onRead = jest.fn();
const onFail = jest.fn();
const webView = () => screen.getByTestId('web-view').props;
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function emit(name, nativeEvent) {
  let prevented = false;
  const event = {
    nativeEvent,
    persist() {},
    preventDefault: () => (prevented = true),
    isDefaultPrevented: () => prevented,
  };
  act(() => void webView()[name](event));
}

function mayLoad(url, details) {
  emit('onShouldStartLoadWithRequest', { url, lockIdentifier: 1, ...details });
  return mockAnswer.mock.lastCall[0];
}

function post(message, url = 'https://jw.example.edu') {
  const runId = /"runId":"([^"]+)"/.exec(webView().injectedJavaScript)[1];
  emit('onMessage', { url, data: JSON.stringify({ runId, ...message }) });
}

function postTimetable({ url, labsMissing = false } = {}) {
  const inGbk = iconv.encode(JSON.stringify(timetableAnswer({ key: '2026-2027-1' })), 'gbk');
  post({ type: 'bytes', base64: inGbk.toString('base64') }, url);
  post({ type: 'end', source: 'route', labsMissing }, url);
}

const FOCUSED = { isFocused: () => true, addListener: () => () => {} };

/** As on the Import screen, an outcome takes the portal's place. */
function UntilOutcome() {
  const [isOver, setOver] = useState(false);
  const [byHand, setByHand] = useState(false);
  const ending = (report) => (outcome) => {
    setOver(true);
    report(outcome);
  };
  return (
    <NavigationContext value={FOCUSED}>
      {!isOver && <PortalSignIn byHand={byHand} onByHand={setByHand} onRead={ending(onRead)} onFail={ending(onFail)} />}
    </NavigationContext>
  );
}

function mount(portal) {
  useCampusStore.setState({ served: { ...campus, portal } });
  render(<UntilOutcome />, { wrapper: ThemeProvider });
}

async function open(portal = PORTAL) {
  mount(portal);
  await screen.findByTestId('web-view');
}

async function typeAddress(address) {
  fireEvent.changeText(screen.getByLabelText('Portal address'), address);
  await act(async () => press('Open the portal'));
}

beforeEach(async () => {
  await waitFor(() => expect(usePortalStore.getState().needsClearing).toBe(false));
  await wipeStores();
  jest.clearAllMocks();
  clearWebData.mockResolvedValue();
});

test('the view is private and gets the whole script as text', async () => {
  await open();
  expect(webView()).toMatchObject({ incognito: true, cacheEnabled: false });
  expect(webView().injectedJavaScript).toMatch(/xskbcx_cxXsgrkb.*PortalScript\.start\(.*true;$/s);

  emit('onLoadingProgress', { progress: 0.7 });
  expect(Commands.injectJavaScript.mock.lastCall[1]).toBe(webView().injectedJavaScript);
});

test('a desktop-only portal is asked for its desktop pages', async () => {
  await open({ ...PORTAL, desktop: true });
  expect(webView()).toMatchObject({ contentMode: 'desktop', userAgent: expect.stringContaining('Windows') });
});

test('progress is shown, then the timetable is handed on', async () => {
  await open();
  post({ type: 'phase', phase: 'fetching' });
  post({ type: 'step', step: 'labs' });
  expect(screen.getByText('Fetching labs and practice…')).toBeTruthy();

  postTimetable({ url: 'https://ads.test' });
  expect(onRead).not.toHaveBeenCalled();
  postTimetable({ labsMissing: true });
  expect(onRead.mock.lastCall[0]).toMatchObject({
    sessions: expect.arrayContaining([expect.objectContaining({ name: '线性代数' })]),
    labsMissing: true,
  });
});

test('"Read this page" asks the page on show', async () => {
  await open();
  post({ type: 'phase', phase: 'browsing' });
  press('Read this page');
  expect(Commands.injectJavaScript.mock.lastCall[1]).toContain('PortalScript.readNow(');
});

test('the current host is always shown, with a warning when it is not encrypted', async () => {
  await open();
  expect(screen.getByText('jw.example.edu')).toBeTruthy();
  expect(screen.queryByText(/Not encrypted/)).toBeNull();
  emit('onLoadingStart', { url: 'http://old.example.edu/login' });
  expect(screen.getByText('old.example.edu')).toBeTruthy();
  expect(screen.getByText(/Not encrypted/)).toBeTruthy();
});

test('the host bar goes back to the page on show when iOS announced one that never came', async () => {
  await open();
  emit('onLoadingStart', { url: 'http://old.example.edu/login' });
  emit('onLoadingStart', { url: 'https://cas.example.edu/guide.zip' });
  emit('onLoadingProgress', { progress: 1, url: 'http://old.example.edu/login' });
  expect(screen.getByText('old.example.edu')).toBeTruthy();
  expect(screen.getByText(/Not encrypted/)).toBeTruthy();
  emit('onLoadingProgress', { progress: 1, url: '' });
  expect(onFail).not.toHaveBeenCalled();
});

test('the keyboard takes the place of the status, but not of the host', async () => {
  await open();
  post({ type: 'phase', phase: 'signIn' });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(screen.queryByText(/your timetable follows/)).toBeNull();
  expect(screen.getByText('jw.example.edu')).toBeTruthy();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByText(/your timetable follows/)).toBeTruthy();
});

test('Android’s back button goes back a page while there is one', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => listen.mock.lastCall[1]();
  await open();
  expect(pressBack()).toBe(false);
  emit('onLoadingStart', { url: 'https://jw.example.edu/menu', canGoBack: true });
  expect(pressBack()).toBe(true);
  expect(Commands.goBack).toHaveBeenCalledTimes(1);
});

test('a dead link or a slow answer does not end the sign-in', async () => {
  await open();
  post({ type: 'phase', phase: 'browsing' });
  emit('onLoadingError', { code: -1, description: 'net::ERR_CACHE_MISS' });
  // Android announces its error page afterwards.
  emit('onLoadingStart', { url: 'https://jw.example.edu/dead' });
  expect(screen.getByText(/could not be reached/)).toBeTruthy();

  post({ type: 'notice', code: 'noAnswer' });
  press('Try again');
  expect(Commands.injectJavaScript.mock.lastCall[1]).toContain('PortalScript.fetchAgain(');
  expect(onFail).not.toHaveBeenCalled();
});

test('other hosts are refused, and never handed to the system browser', async () => {
  await open();
  post({ type: 'phase', phase: 'signIn' });
  expect(mayLoad('https://cas.example.edu/login')).toBe(true);
  expect(mayLoad('https://captcha.test/', { isTopFrame: false })).toBe(true);
  expect(mayLoad('market://details')).toBe(false);
  expect(mayLoad('http://cas.example.edu/login')).toBe(false);
  expect(mayLoad('https://jw.example.edu.other.test/')).toBe(false);
  expect(screen.getByText('jw.example.edu.other.test')).toBeTruthy();
  expect(screen.queryByText(/continue/)).toBeNull();
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a pop-up opens in the same view, under the same rules', async () => {
  await open();
  for (const targetUrl of [
    'about:blank',
    'javascript:alert(1)',
    'https://other.test/',
    'https://jw.example.edu/kb?a="',
  ]) {
    emit('onOpenWindow', { targetUrl });
  }
  expect(Commands.injectJavaScript.mock.calls.map(([, source]) => source)).toEqual([
    String.raw`location.assign("https://jw.example.edu/kb?a=\"");true;`,
  ]);
  expect(screen.getByText('other.test')).toBeTruthy();
});

test('a page that Android let through is taken off the screen', async () => {
  await open();
  emit('onLoadingStart', { url: 'https://other.test/posted' });
  expect(screen.queryByTestId('web-view')).toBeNull();
  press('OK');
  expect(onFail).toHaveBeenCalledWith('strayed');
});

test.each([
  ['iOS', 'onLoadingError', { code: -1202, description: '此服务器的证书无效' }, 'certificate'],
  ['Android', 'onLoadingError', { code: 3, description: 'SSL error: Hostname mismatch' }, 'certificate'],
  ['Android, after a redirect', 'onLoadSubResourceError', { url: 'https://cas.example.edu/' }, 'certificate'],
  ['Android’s renderer gone', 'onRenderProcessGone', { didCrash: true }, 'crashed'],
  ['no network', 'onLoadingError', { code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' }, 'unreachable'],
])('a page that cannot load ends the visit with its cause: %s', async (_case, name, details, cause) => {
  await open();
  mayLoad('https://cas.example.edu/');
  emit('onLoadSubResourceError', { url: 'https://pictures.test/logo.png' });
  expect(onFail).not.toHaveBeenCalled();
  emit(name, details);
  expect(onFail.mock.calls).toEqual([[cause]]);
});

describe('cookies, cache and storage', () => {
  test.each([
    ['the timetable was read', () => postTimetable()],
    ['the page crashed', () => emit('onContentProcessDidTerminate', {})],
    ['the student left', () => screen.unmount()],
  ])('are cleared on entering, and again after %s', async (_way, leave) => {
    await open();
    expect(clearWebData).toHaveBeenCalledTimes(1);
    leave();
    await waitFor(() => expect(clearWebData).toHaveBeenCalledTimes(2));
  });

  test('are cleared on starting over, under a new import', async () => {
    await open();
    const firstScript = webView().injectedJavaScript;
    press('Sign out and start over');
    await screen.findByTestId('web-view');
    expect(clearWebData).toHaveBeenCalledTimes(3);
    expect(webView().injectedJavaScript).not.toBe(firstScript);
  });

  test('are cleared at launch if the app was killed in the portal, and not otherwise', async () => {
    await act(async () => clearAfterVisit());
    expect(clearWebData).not.toHaveBeenCalled();
    await open();
    expect(JSON.parse(await AsyncStorage.getItem('campus.portal')).state.needsClearing).toBe(true);
    await act(async () => clearAfterVisit());
    expect(clearWebData).toHaveBeenCalledTimes(2);
  });

  test('keep the portal shut if they cannot be cleared', async () => {
    clearWebData.mockRejectedValueOnce(new Error('no web view'));
    mount(PORTAL);
    await waitFor(() => expect(onFail).toHaveBeenCalledWith('notCleared'));
    expect(screen.queryByTestId('web-view')).toBeNull();
  });
});

test('with no portal named, the address and confirmed hosts are all that is stored or logged', async () => {
  const logs = ['log', 'warn', 'error'].map((level) => jest.spyOn(console, level));
  mount(null);
  await typeAddress('http://jw.example.edu');
  expect(screen.getByText(/would send your password unencrypted/)).toBeTruthy();
  await typeAddress('jw.example.edu');
  await screen.findByTestId('web-view');

  const signIn = 'https://cas.example.edu/login?password=hunter2';
  expect(mayLoad(signIn)).toBe(false);
  press('It’s my university’s, continue');
  expect(webView().source.uri).toBe(signIn);
  expect(mayLoad(signIn)).toBe(true);
  emit('onLoadingStart', { url: signIn });
  postTimetable();

  await waitFor(() => expect(usePortalStore.getState().needsClearing).toBe(false));
  await saveAllStores();
  expect(usePortalStore.getState().typed).toEqual({ url: 'https://jw.example.edu/', hosts: ['cas.example.edu'] });
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([stored, logs.map((log) => log.mock.calls)])).not.toMatch(/hunter2|kbList/);
});

test('a typed address is asked for once, and again after it fails', async () => {
  mount(null);
  await typeAddress('jw.exmaple.edu');
  screen.unmount();
  await open(null);
  emit('onLoadingError', { code: -1003, description: 'No such host' });
  screen.unmount();

  mount(null);
  expect(screen.getByLabelText('Portal address').props.value).toBe('https://jw.exmaple.edu/');
  await typeAddress('jw.example.edu');
  await screen.findByTestId('web-view');
  expect(webView().source.uri).toBe('https://jw.example.edu/');
});

test('changing the address takes back the hosts that were trusted', async () => {
  usePortalStore.setState({ typed: { url: PORTAL.url, hosts: ['mistake.test'] } });
  await open(null);
  expect(mayLoad('https://mistake.test/')).toBe(true);
  press('Change the portal’s address');
  await typeAddress(PORTAL.url);
  await screen.findByTestId('web-view');
  expect(mayLoad('https://mistake.test/')).toBe(false);
});
