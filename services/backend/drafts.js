// What somebody has typed but not sent. A draft belongs to an account, or to nobody until its writer signs in.
// Two texts under one key are both kept: the first is the one in use, and the other waits behind it.
import * as v from 'valibot';
import { deviceOwnerId, useSession } from '@/services/account/session';
import { createStore } from '@/services/storage/createStore';

export const useDraftStore = createStore({
  name: 'drafts',
  initial: { drafts: [] },
  schema: v.object({ drafts: v.array(v.object({ accountId: v.nullable(v.string()), key: v.string() })) }),
});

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

/** Settles which of the texts under one key stays. */
export const keepOnlyDraft = (kept) =>
  store(stored().filter((draft) => draft === kept || draft.accountId !== kept.accountId || draft.key !== kept.key));

/** Gives the text of a send back to its writer, behind whatever they have typed since. */
export const returnToDrafts = ({ accountId, draft }, refusal) => store([...stored(), { accountId, ...draft, refusal }]);

/** Hands what was typed while signed out to the account that has just signed in, in front of its own drafts. */
export function adoptDrafts(accountId) {
  const adopted = stored().flatMap((draft) => (draft.accountId === null ? { ...draft, accountId } : []));
  store([...adopted, ...stored().filter((draft) => draft.accountId !== null)]);
}

export const eraseDrafts = (accountId) => store(stored().filter((draft) => draft.accountId !== accountId));
