import { backend } from '@/services/backend/client';
import { adoptDrafts, eraseDrafts } from '@/services/backend/drafts';
import { queryClient } from '@/services/backend/queryClient';
import { eraseSends } from '@/services/backend/sendQueue';
import { wipeStores } from '@/services/storage/createStore';
import { announceAccountDeleted } from './accountEvents';
import { revoke } from './revocations';
import { beginSession, endSession, signedInUser, useSession } from './session';

// Passwords are slow to hash and wait their turn in a rush. Giving up early could lose an answer's recovery code.
const PATIENT = { timeout: 30_000 };

/** Gives the new recovery code, where the route issues one. It is never stored. */
const enterBy = (path) => async (body) => {
  const { token, user, recoveryCode } = await backend.post(path, body, { ...PATIENT, anonymous: true });
  adoptDrafts(user.id);
  await beginSession({ token, user });
  return recoveryCode;
};

export const signIn = enterBy('/auth/signin');
export const signUp = enterBy('/auth/signup');
export const recoverAccount = enterBy('/auth/recover');

export const changePassword = (passwords) => backend.post('/account/password', passwords, PATIENT);

export const renewRecoveryCode = async (proof) =>
  (await backend.post('/account/recovery-code', proof, PATIENT)).recoveryCode;

/** Works offline too. Drafts and waiting sends stay on the device, out of sight until their account returns. */
export async function signOut() {
  const { token } = useSession.getState();
  await Promise.all([endSession(), token && revoke(token)]);
}

/** Nothing on the device is touched unless the backend has deleted the account. */
export async function deleteAccount({ wipeDevice }) {
  const { id } = signedInUser();
  await backend.delete('/account');
  eraseSends(id);
  eraseDrafts(id);
  await endSession();
  announceAccountDeleted(id);
  if (wipeDevice) {
    queryClient.clear();
    await wipeStores();
  }
  // The averages and lists on screen still count the deleted reviews.
  queryClient.invalidateQueries();
}
