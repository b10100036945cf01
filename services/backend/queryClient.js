import { QueryClient } from '@tanstack/react-query';
import { signedInUser, useSession } from '@/services/account/session';

const RETRY_WHILE_OFFLINE_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The device's idea of "online" is wrong both ways on campus networks, so a read is always tried.
      networkMode: 'always',
      // A failure shows the cached copy and its banner at once; the interval then clears the banner unasked.
      retry: false,
      refetchInterval: (query) => (query.state.error?.transient ? RETRY_WHILE_OFFLINE_MS : false),
      refetchOnWindowFocus: false,
      // What is dropped from memory would also vanish from the copy on the device.
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Marks the reads under these key prefixes as outdated, and resolves once those on screen are fetched again. */
export const refreshReads = (...prefixes) =>
  Promise.all(prefixes.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

const accountOf = ({ queryKey }) => queryKey.at(-1)?.accountId;

/** Changes the signed-in account's cached answers under a key. The copy that a stranger would see stays as it is. */
export function changeOwnReads(queryKey, update) {
  const isOwn = (query) => accountOf(query) !== undefined && !isAnothers(query);
  queryClient.setQueriesData({ queryKey, predicate: isOwn }, (data) => data && update(data));
}

/** Whether a cached answer was given to an account other than the signed-in one. */
export const isAnothers = (query) => ![undefined, signedInUser()?.id].includes(accountOf(query));

export function forgetOtherAccounts() {
  if (useSession.getState().ready) queryClient.removeQueries({ predicate: isAnothers });
}
