// A phone for tests: its storage and its keychain outlast each launch of the app, and the backend is the stand-in.
import { Agent } from 'node:http';
import { forkStandIn } from '@/api/__tests__/support/forkStandIn';

// The build of axios for phones needs XMLHttpRequest. A connection per call keeps one test's faults out of the next.
const nodeAxios = require('@/node_modules/axios/dist/node/axios.cjs');
nodeAxios.defaults.httpAgent = new Agent();

export const device = { storage: new Map(), keychain: new Map(), capacity: Infinity, keychainFails: false };
export const standIn = {};

const used = () => [...device.storage.values()].reduce((total, value) => total + value.length, 0);

const storage = {
  getItem: async (key) => device.storage.get(key) ?? null,
  async setItem(key, value) {
    const growth = value.length - (device.storage.get(key)?.length ?? 0);
    if (growth > 0 && used() + growth > device.capacity) throw new Error('database or disk is full');
    device.storage.set(key, value);
  },
  removeItem: async (key) => void device.storage.delete(key),
  getAllKeys: async () => [...device.storage.keys()],
  multiRemove: async (keys) => keys.forEach((key) => device.storage.delete(key)),
};

function inKeychain(job) {
  return async (key, value) => {
    if (device.keychainFails) throw new Error('The keychain is locked');
    return job(key, value);
  };
}

// Only the native half is replaced, so the library's own checks of keys and values run.
const keychain = {
  getValueWithKeyAsync: inKeychain((key) => device.keychain.get(key) ?? null),
  setValueWithKeyAsync: (value, key) => inKeychain(() => device.keychain.set(key, value))(),
  deleteValueWithKeyAsync: inKeychain((key) => device.keychain.delete(key)),
};

let running;

async function quit() {
  await running?.stop();
  running = undefined;
}

/** Quits the app and starts it afresh. Gives its services, a `wrapper` for hooks, and `changeNetwork()`. */
export async function launch() {
  await quit();
  jest.resetModules();
  // The cache is written on a timer, which must not reach the device once the app has quit.
  let isAlive = true;
  const setItem = async (key, value) => isAlive && storage.setItem(key, value);
  jest.doMock('@react-native-async-storage/async-storage', () => ({ ...storage, setItem }));
  jest.doMock('expo-secure-store/build/ExpoSecureStore', () => keychain);
  jest.doMock('@/services/campus/backendUrl', () => ({ backendUrl: standIn.url }));

  jest.doMock('axios', () => nodeAxios);

  const app = {
    ...require('@/services/account/accountActions'),
    ...require('@/services/account/accountEvents'),
    ...require('@/services/account/session'),
    ...require('@/services/reviews/ownReview'),
    ...require('@/services/reviews/reviewReads'),
    ...require('@/services/storage/createStore'),
    ...require('../client'),
    ...require('../drafts'),
    ...require('../queryClient'),
    ...require('../reads'),
    ...require('../sendQueue'),
    testing: require('@testing-library/react-native/pure'),
    t: require('@/services/language').i18next.t,
  };
  const { persistQueryClient } = require('@tanstack/react-query-persist-client');
  const [stopCaching, restored] = persistQueryClient({
    ...require('../readCache').readCacheOptions,
    queryClient: app.queryClient,
  });
  await restored;
  const stopKeepingInStep = require('../keepInStep').keepInStep();
  const reportNetwork = require('@react-native-community/netinfo').addEventListener.mock.calls[0][0];
  reportNetwork({ type: 'cellular', isConnected: true });
  await until(() => app.useSession.getState().ready);

  const { createElement } = require('react');
  const { QueryClientProvider } = require('@tanstack/react-query');
  const wrapper = ({ children }) => createElement(QueryClientProvider, { client: app.queryClient }, children);
  running = {
    ...app,
    render: (hook) => app.testing.renderHook(hook, { wrapper }).result,
    changeNetwork: () => reportNetwork({ type: 'wifi', isConnected: true }),
    async stop() {
      stopCaching();
      stopKeepingInStep();
      app.testing.cleanup();
      await app.saveAllStores();
      isAlive = false;
    },
  };
  return running;
}

export async function until(condition) {
  const deadline = performance.now() + 20_000;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Never true: ${condition}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}

/** Calls the stand-in past the app, as the given account. */
export async function asAccount({ token }, method, path, body) {
  const headers = { Authorization: `Bearer ${token}` };
  return (await nodeAxios.request({ method, url: standIn.url + path, data: body, headers })).data;
}

/** Gives `{user, token, password, credentials}`. */
export async function newAccount(role = 'student') {
  const account = await standIn.signedIn(role);
  return { ...account, credentials: { username: account.user.username, password: account.password } };
}

/** Gives each test of a file an empty device and a backend that behaves. */
export function withDeviceAndBackend() {
  beforeAll(async () => Object.assign(standIn, await forkStandIn()));
  beforeEach(() =>
    Object.assign(device, { storage: new Map(), keychain: new Map(), capacity: Infinity, keychainFails: false }),
  );
  afterEach(async () => {
    await quit();
    await standIn.behave();
  });
  afterAll(() => standIn.close());
}
