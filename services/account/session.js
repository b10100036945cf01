import * as v from 'valibot';
import { create } from 'zustand';
import { createStore } from '@/services/storage/createStore';
import { tokenVault } from './tokenVault';

// Who last signed in here. It is no secret, and unlike the iOS keychain it does not outlive a reinstall.
const useKnownUser = createStore({
  name: 'account',
  initial: { user: null },
  schema: v.object({ user: v.nullable(v.object({ id: v.string(), username: v.string() })) }),
});

/** `user` outlasts an expired `token`, so that their drafts and waiting sends stay in view until they sign in again. */
export const useSession = create(() => ({ ready: false, user: null, token: null }));

export const signedInUser = (session = useSession.getState()) => (session.token ? session.user : null);

/** The user whose session has ended without their signing out, or null. */
export const useLapsedUser = () => useSession(({ token, user }) => (token ? null : user));

/** Whose drafts and waiting sends are shown: null when nobody has signed in, or after signing out. */
export const deviceOwnerId = (session = useSession.getState()) => session.user?.id ?? null;

// A vault that fails costs a sign-in at the next start, and nothing more.
const warnOfVault = (error) => console.warn('The secure store failed', error);

async function storedToken(user) {
  const entry = JSON.parse(await tokenVault.read());
  if (entry && entry.userId !== user?.id) return void (await tokenVault.clear());
  return entry?.token;
}

export async function restoreSession() {
  await useKnownUser.ready;
  const { user } = useKnownUser.getState();
  const token = await storedToken(user).catch(warnOfVault);
  useSession.setState({ ready: true, user, token: token ?? null });
}

export async function beginSession({ token, user }) {
  useKnownUser.setState({ user });
  useSession.setState({ token, user });
  await tokenVault.write(JSON.stringify({ userId: user.id, token })).catch(warnOfVault);
}

export async function expireSession() {
  useSession.setState({ token: null });
  await tokenVault.clear().catch(warnOfVault);
}

export async function endSession() {
  const forgotten = expireSession();
  useKnownUser.setState({ user: null });
  useSession.setState({ user: null });
  await forgotten;
}
