// Hashing is slow, so it happens before a transaction opens, never inside one.
import { usernameKey } from '../../domain/schemas/account.js';
import { say } from '../../domain/schemas/validate.js';
import { ApiError, refuseField } from '../http/errors.js';
import { checkInvite, spendInvite } from '../invites/queries.js';
import { fingerprint, hashPassword, passwordMatches, UNUSABLE_HASH } from './secrets.js';
import { issueToken, revokeOtherTokens } from './tokens.js';
import { createUser, newRecoveryCode, presentUser, userNamed } from './users.js';

const wrongCredentials = () => new ApiError(401, 'wrongCredentials', say('The username or password is wrong'));

const wrongPassword = () => refuseField(403, 'wrongPassword', 'currentPassword', say('That is not your password'));

const wrongRecoveryCode = () =>
  refuseField(403, 'wrongRecoveryCode', 'recoveryCode', say('The username or recovery code is wrong'));

// Matches only while the password that was checked is still the account's.
const unchanged = (db, { id, passwordHash }) => db('users').where({ id, passwordHash });

async function provenUser(db, username, password, refusal) {
  const row = await userNamed(db, username);
  // An unknown name takes as long as a wrong password, so the delay does not tell who has an account.
  if (!(await passwordMatches(password, row?.passwordHash ?? UNUSABLE_HASH))) throw refusal();
  return row;
}

export async function signUp(db, { username, password, inviteCode }) {
  await checkInvite(db, inviteCode);
  const passwordHash = await hashPassword(password);
  return db.transaction(async (trx) => {
    await spendInvite(trx, inviteCode);
    const { user, recoveryCode } = await createUser(trx, { username, passwordHash });
    return { token: await issueToken(trx, user.id), user, recoveryCode };
  });
}

export async function signIn(db, { username, password }) {
  const row = await provenUser(db, username, password, wrongCredentials);
  return db.transaction(async (trx) => {
    if (!(await unchanged(trx, row).forShare().first('id'))) throw wrongCredentials();
    return { token: await issueToken(trx, row.id), user: presentUser(row) };
  });
}

/** Signs out every device but the one that asked. */
export async function changePassword(db, { username }, keptToken, { currentPassword, newPassword }) {
  const row = await provenUser(db, username, currentPassword, wrongPassword);
  const passwordHash = await hashPassword(newPassword);
  await db.transaction(async (trx) => {
    if (!(await unchanged(trx, row).update({ passwordHash }))) throw wrongPassword();
    await revokeOtherTokens(trx, row.id, keptToken);
  });
}

export async function renewRecoveryCode(db, { username }, { currentPassword }) {
  const row = await provenUser(db, username, currentPassword, wrongPassword);
  const { recoveryCode, recoveryHash } = newRecoveryCode();
  if (!(await unchanged(db, row).update({ recoveryHash }))) throw wrongPassword();
  return { recoveryCode };
}

/** A recovery code works once: the answer carries the next one. */
export async function recover(db, { username, recoveryCode: typed, newPassword }) {
  const proof = { usernameKey: usernameKey(username), recoveryHash: fingerprint(typed) };
  const row = await db('users').where(proof).first();
  if (!row) throw wrongRecoveryCode();
  const passwordHash = await hashPassword(newPassword);
  const { recoveryCode, recoveryHash } = newRecoveryCode();
  return db.transaction(async (trx) => {
    if (!(await trx('users').where(proof).update({ passwordHash, recoveryHash }))) throw wrongRecoveryCode();
    const token = await issueToken(trx, row.id);
    await revokeOtherTokens(trx, row.id, token);
    return { token, user: presentUser(row), recoveryCode };
  });
}
