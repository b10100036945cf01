// JSON too large for localStorage, kept in IndexedDB.
export { get as readLarge, set as writeLarge } from 'idb-keyval';
