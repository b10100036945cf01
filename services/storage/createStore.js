import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { onOutsideChange } from './onOutsideChange';
import { reportStorage, useStorageHealth } from './storageHealth';

const PREFIX = 'campus.';
const stores = new Set();
const envelope = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), state: v.looseObject({}) });

/**
 * A zustand store of plain JSON that is kept on the device as `{ version, state }`.
 *
 * `migrations[n]` turns format n + 1 into n + 2, so the current version is one more than their count.
 * `schema`, if given, describes the migrated state. Besides zustand's own members the store has `ready`, a promise
 * of the first read, and `saved()`, which tells whether all changes so far reached the device.
 */
export function createStore({ name, initial, migrations = [], schema }) {
  const key = PREFIX + name;
  const version = migrations.length + 1;
  const store = create(() => initial);
  const { setState } = store;
  let loaded = false;
  let writable = false;
  let stored = initial;
  let writing = Promise.resolve(true);

  // Gives the trouble, if any. Until this allows writing, what is on the device cannot be overwritten.
  async function load() {
    writable = false;
    const raw = await AsyncStorage.getItem(key);
    let trouble;
    try {
      const found = raw === null ? { version, state: initial } : v.parse(envelope, JSON.parse(raw));
      if (found.version > version) return 'newer';
      const migrated = migrations.slice(found.version - 1).reduce((state, migrate) => migrate(state), found.state);
      const state = { ...initial, ...migrated };
      if (schema) v.assert(schema, state);
      stored = state;
      setState(state, true);
    } catch {
      await AsyncStorage.setItem(`${PREFIX}unreadable.${name}.${Date.now()}`, raw);
      await AsyncStorage.removeItem(key);
      trouble = 'setAside';
    }
    writable = true;
    return trouble;
  }

  async function write() {
    const state = store.getState();
    if (state === stored) return true;
    if (!writable) return false;
    try {
      await AsyncStorage.setItem(key, JSON.stringify({ version, state }));
      stored = state;
      if (useStorageHealth.getState()[name] === 'unsaved') reportStorage(name, undefined);
      return true;
    } catch {
      reportStorage(name, 'unsaved');
      return false;
    }
  }

  const open = () =>
    load()
      .catch(() => 'unopened')
      .then((trouble) => reportStorage(name, trouble));

  store.saved = () => (writing = writing.then(() => store.ready).then(write));
  store.ready = open().then(() => {
    loaded = true;
    store.subscribe(store.saved);
    // Otherwise the next change here would write over the other's.
    onOutsideChange(key, () => (writing = writing.then(open)));
  });
  // A change made before the first read finishes is applied on top of it.
  store.setState = (...change) => (loaded ? setState(...change) : store.ready.then(() => setState(...change)));
  store.forget = () => {
    stored = initial;
    writable = true;
    setState(initial, true);
    reportStorage(name, undefined);
  };
  stores.add(store);
  return store;
}

export const storesReady = () => Promise.all([...stores].map((store) => store.ready));

export const saveAllStores = () => Promise.all([...stores].map((store) => store.saved()));

/** Removes everything that the stores hold, including data that was set aside. */
export async function wipeStores() {
  await saveAllStores();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
  stores.forEach((store) => store.forget());
}
