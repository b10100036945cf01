// What somebody has typed but not sent. A draft belongs to an account, or to nobody until its writer signs in.
import { deviceOwnerId, useSession } from '@/services/account/session';
import { createStore } from '@/services/storage/createStore';

export const useDraftStore = createStore({ name: 'drafts', initial: { drafts: [] } });

const stored = () => useDraftStore.getState().drafts;
const store = (drafts) => useDraftStore.setState({ drafts });
const find = (drafts, accountId, key) => drafts.find((draft) => draft.accountId === accountId && draft.key === key);

export const readDraft = (key) => find(stored(), deviceOwnerId(), key);

export function useDraft(key) {
  const accountId = useSession(deviceOwnerId);
  return useDraftStore(({ drafts }) => find(drafts, accountId, key));
}

export function useDrafts(keyPrefix) {
  const accountId = useSession(deviceOwnerId);
  const drafts = useDraftStore((state) => state.drafts);
  return drafts.filter((draft) => draft.accountId === accountId && draft.key.startsWith(keyPrefix));
}

const without = (unwanted) => stored().filter((draft) => draft !== unwanted);

export function saveDraft(key, values) {
  const current = readDraft(key);
  store([{ ...current, accountId: deviceOwnerId(), key, values }, ...without(current)]);
}

export const discardDraft = (key) => store(without(readDraft(key)));

/** Gives a refused send back to its writer, without overwriting what they have typed since. */
export function returnToDrafts({ accountId, key: sendKey, draft }, refusal) {
  const newer = find(stored(), accountId, draft.key);
  // Under the send's own key the newer text is a revision of it. Otherwise it is another text, and this one waits behind.
  if (newer && draft.key === sendKey) store([{ ...newer, refusal }, ...without(newer)]);
  else store([...stored(), { accountId, ...draft, refusal }]);
}

/** Hands what was typed while signed out to the account that has just signed in. */
export function adoptDrafts(accountId) {
  const drafts = stored();
  const superseded = (draft) => draft.accountId === accountId && find(drafts, null, draft.key);
  store(
    drafts
      .filter((draft) => !superseded(draft))
      .map((draft) => ({ ...draft, accountId: draft.accountId ?? accountId })),
  );
}

export const eraseDrafts = (accountId) => store(stored().filter((draft) => draft.accountId !== accountId));
