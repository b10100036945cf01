import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { createStore, wipeStores } from '../createStore';
import { useStorageHealth } from '../storageHealth';

const KEY = 'campus.notes';
const open = (options) => createStore({ name: 'notes', initial: { lines: [] }, ...options });
const add = (store, line) => store.setState(({ lines }) => ({ lines: [...lines, line] }));
const trouble = () => useStorageHealth.getState().notes;
const held = (lines, version = 1) => JSON.stringify({ version, state: { lines } });

beforeEach(wipeStores);

test('a change made before the first read lands on top of what was stored', async () => {
  await AsyncStorage.setItem(KEY, held(['old']));
  const store = open();
  add(store, 'new');
  expect(await store.saved()).toBe(true);
  expect(await AsyncStorage.getItem(KEY)).toBe(held(['old', 'new']));
});

test('an older format goes through each later migration', async () => {
  await AsyncStorage.setItem(KEY, held(['a'], 2));
  const step = (mark) => (state) => ({ lines: [...state.lines, mark] });
  const store = open({ migrations: [step('to 2'), step('to 3'), step('to 4')] });
  await store.ready;
  expect(store.getState().lines).toEqual(['a', 'to 3', 'to 4']);
});

test.each(['{"version":1,"sta', 'null', held('not a list')])('unreadable data is set aside: %s', async (raw) => {
  await AsyncStorage.setItem(KEY, raw);
  const store = open({ schema: v.object({ lines: v.array(v.string()) }) });
  add(store, 'fresh');
  await store.saved();
  const aside = (await AsyncStorage.getAllKeys()).find((key) => key.includes('unreadable'));
  expect(await AsyncStorage.getItem(aside)).toBe(raw);
  expect(await AsyncStorage.getItem(KEY)).toBe(held(['fresh']));
  expect(trouble()).toBe('setAside');
});

test.each([
  ['cannot be read', held(['mine']), () => AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O')), 'unopened'],
  ['cannot be set aside', '{', () => AsyncStorage.setItem.mockRejectedValueOnce(new Error('full')), 'unopened'],
  ['is from a newer version', held(['mine'], 9), () => {}, 'newer'],
])('data that %s is never overwritten', async (_case, raw, breakStorage, expected) => {
  await AsyncStorage.setItem(KEY, raw);
  breakStorage();
  const store = open();
  add(store, 'fresh');
  expect(await store.saved()).toBe(false);
  expect(await AsyncStorage.getItem(KEY)).toBe(raw);
  expect(trouble()).toBe(expected);
});

test('a failed write is reported, keeps the change, and clears once a retry works', async () => {
  const store = open();
  await store.ready;
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full')).mockRejectedValueOnce(new Error('full'));
  add(store, 'kept');
  expect(await store.saved()).toBe(false);
  expect(trouble()).toBe('unsaved');
  expect(await store.saved()).toBe(true);
  expect(await AsyncStorage.getItem(KEY)).toBe(held(['kept']));
  expect(trouble()).toBeUndefined();
});
