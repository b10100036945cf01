// Sign-outs that the backend has not heard of yet. Only a token's hash is kept, which can end a session but not use it.
import { digestStringAsync } from 'expo-crypto';
import * as v from 'valibot';
import { backend } from '@/services/backend/client';
import { createStore } from '@/services/storage/createStore';

const useRevocations = createStore({
  name: 'revocations',
  initial: { tokenHashes: [] },
  schema: v.object({ tokenHashes: v.array(v.string()) }),
});

const change = (update) => useRevocations.setState(({ tokenHashes }) => ({ tokenHashes: update(tokenHashes) }));

async function settle(tokenHash, call) {
  const failure = await call.then(
    () => null,
    (error) => error,
  );
  if (!failure?.transient) change((hashes) => hashes.filter((hash) => hash !== tokenHash));
}

/** Ends a token's session on the backend, now or once it can be reached. It does not wait for the answer. */
export async function revoke(token) {
  const tokenHash = await digestStringAsync('SHA-256', token);
  change((hashes) => [...hashes, tokenHash]);
  const headers = { Authorization: `Bearer ${token}` };
  settle(tokenHash, backend.post('/auth/signout', undefined, { anonymous: true, headers }));
}

export async function retryRevocations() {
  await useRevocations.ready;
  for (const tokenHash of useRevocations.getState().tokenHashes) {
    await settle(tokenHash, backend.post('/auth/revoke', { tokenHash }, { anonymous: true }));
  }
}
