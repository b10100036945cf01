// The copy of recent reads that is kept on the device. It is bounded, so it never crowds out the student's own data.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

// At three bytes for a Chinese character this stays well under the 2 MB that Android can read from one row.
export const MAX_CACHE_CHARS = 400_000;
const MAX_PAGES_KEPT = 3;

function firstPages(data) {
  if (!data?.pageParams) return data;
  return { pages: data.pages.slice(0, MAX_PAGES_KEPT), pageParams: data.pageParams.slice(0, MAX_PAGES_KEPT) };
}

// A read whose refresh failed still has its last good answer, and that answer is what is kept.
const lastGoodAnswer = ({ queryKey, queryHash, state }) => ({
  queryKey,
  queryHash,
  state: { ...state, data: firstPages(state.data), status: 'success', error: null, fetchFailureReason: null },
});

/** The most recently fetched reads that fit, as JSON. */
export function serializeNewest({ buster, timestamp, clientState }) {
  const newestFirst = [...clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries = [];
  let room = MAX_CACHE_CHARS;
  for (const query of newestFirst.map(lastGoodAnswer)) {
    const size = JSON.stringify(query).length + 1;
    if (size > room) continue;
    room -= size;
    queries.push(query);
  }
  return JSON.stringify({ buster, timestamp, clientState: { mutations: [], queries } });
}

export const readCacheOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'campus.reads', serialize: serializeNewest }),
  // Change this when an answer changes shape: copies with another value are discarded.
  buster: '1',
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.keep !== false,
    shouldDehydrateMutation: () => false,
  },
};
