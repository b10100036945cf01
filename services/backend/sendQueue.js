// Sends that must arrive although the network is gone. Each is stored before it is tried, and each request must be
// harmless to repeat (an upsert, or one that carries its own id), since an answer can be lost on its way back.
import * as v from 'valibot';
import { deviceOwnerId, signedInUser, useSession } from '@/services/account/session';
import { newId } from '@/services/newId';
import { createSignal } from '@/services/signal';
import { createStore } from '@/services/storage/createStore';
import { backend } from './client';
import { discardDraft, returnToDrafts } from './drafts';
import { refreshReads } from './queryClient';

const FIRST_RETRY_MS = 5000;
const LAST_RETRY_MS = 300_000;

const storedItem = v.object({ id: v.string(), key: v.string(), request: v.object({}), draft: v.object({}) });

export const useQueueStore = createStore({
  name: 'send-queue',
  initial: { items: [] },
  schema: v.object({ items: v.array(storedItem) }),
});

const [onLateOutcome, announceLateOutcome] = createSignal();
/** Listeners get `{title, outcome, error}` when an item that had been left waiting is sent or refused. */
export { onLateOutcome };

// Tries under one key run one after another, so an older version can never overtake a newer one.
const turns = new Map();
const retries = new Map();

const stored = () => useQueueStore.getState().items;
const isQueued = (item) => stored().some(({ id }) => id === item.id);

function remove(isGone) {
  for (const { id } of stored().filter(isGone)) {
    clearTimeout(retries.get(id)?.timer);
    retries.delete(id);
  }
  useQueueStore.setState({ items: stored().filter((item) => !isGone(item)) });
}

const ownUnder = (key) => (item) => item.accountId === deviceOwnerId() && item.key === key;

function retryLater(item, error) {
  const { failures = 0, timer } = retries.get(item.id) ?? {};
  clearTimeout(timer);
  // The random part keeps a whole campus from returning in the same second after an outage.
  const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures, LAST_RETRY_MS) * (1 + Math.random() / 4);
  const delay = Math.max(backoff, error.retryAfterMs ?? 0);
  retries.set(item.id, { failures: failures + 1, timer: setTimeout(() => tryAgain(item), delay) });
}

async function deliver(item) {
  if (!isQueued(item) || item.accountId !== signedInUser()?.id) return { outcome: 'waiting' };
  const isItem = ({ id }) => id === item.id;
  let answer;
  try {
    answer = (await backend.request(item.request)).data;
  } catch (error) {
    if (!isQueued(item) || error.needsSignIn) return { outcome: 'waiting', error };
    if (error.transient) {
      retryLater(item, error);
      return { outcome: 'waiting', error };
    }
    const { kind, status, code, message, fields } = error;
    returnToDrafts(item, { kind, status, code, message, fields });
    remove(isItem);
    return { outcome: 'refused', error };
  }
  remove(isItem);
  refreshReads(...item.refresh);
  return { outcome: 'sent', answer };
}

function inTurn(key, job) {
  const turn = Promise.allSettled([turns.get(key)]).then(job);
  turns.set(key, turn);
  return turn;
}

async function tryAgain(item) {
  const result = await inTurn(item.key, () => deliver(item));
  if (result.outcome !== 'waiting') announceLateOutcome({ title: item.title, ...result });
  return result;
}

/**
 * Queues a request for the signed-in account, in place of any waiting one with its key, and tries it at once.
 * `draft` is `{key, values}`: it leaves the drafts now and returns to them on a refusal.
 * `refresh` lists the read keys that the request outdates. Gives `{outcome: 'sent' | 'waiting' | 'refused', answer, error}`.
 */
export async function send({ key, title, request, draft, refresh = [] }) {
  const item = { id: newId(), accountId: deviceOwnerId(), key, title, request, draft, refresh };
  useQueueStore.setState({ items: [...stored(), item] });
  remove((other) => other !== item && ownUnder(key)(other));
  // On a full device the draft is the only lasting copy, so it stays until the backend has answered.
  const isSaved = await useQueueStore.saved();
  if (isSaved) discardDraft(draft.key);
  const result = await inTurn(key, () => deliver(item));
  if (!isSaved && result.outcome !== 'waiting') discardDraft(draft.key);
  return result;
}

/** Tries everything that the signed-in account has waiting, whatever its backoff says. */
export const flushQueue = () => Promise.all(stored().map(tryAgain));

/** Tries the waiting send with this key, and gives what `send` gives. */
export const retryNow = (key) => tryAgain(stored().find(ownUnder(key)));

export const stopRetrying = () => retries.forEach(({ timer }) => clearTimeout(timer));

/** Turns a waiting send back into a draft. Resolves once a try that is already under way has ended. */
export function withdraw(key) {
  const item = stored().find(ownUnder(key));
  if (item) returnToDrafts(item);
  remove(ownUnder(key));
  return inTurn(key, () => {});
}

export const eraseSends = (accountId) => remove((item) => item.accountId === accountId);

export function useWaiting(keyPrefix = '') {
  const accountId = useSession(deviceOwnerId);
  const items = useQueueStore((state) => state.items);
  return items.filter((item) => item.accountId === accountId && item.key.startsWith(keyPrefix));
}
