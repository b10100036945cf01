import { randomUUID } from 'node:crypto';
import { usernameKey } from '../../domain/schemas/account.js';
import { say } from '../../domain/schemas/validate.js';
import { refuseField } from '../http/errors.js';
import { fingerprint, randomCode, UNUSABLE_HASH } from './secrets.js';

const RECOVERY_CODE_LENGTH = 20;

export const presentUser = ({ id, username, role, lectureAlerts }) => ({
  id,
  username,
  role,
  lectureAlerts: Boolean(lectureAlerts),
});

export const userNamed = (db, username) => db('users').where('usernameKey', usernameKey(username)).first();

export function newRecoveryCode() {
  const code = randomCode(RECOVERY_CODE_LENGTH);
  return { recoveryCode: code.match(/.{4}/g).join('-'), recoveryHash: fingerprint(code) };
}

/** A row for the users table. Without a `passwordHash` nobody can sign in to it. */
export const userRow = ({ username, role = 'student', passwordHash = UNUSABLE_HASH, recoveryHash = '' }) => ({
  id: randomUUID(),
  username,
  usernameKey: usernameKey(username),
  role,
  passwordHash,
  recoveryHash,
});

export async function createUser(db, fields) {
  const { recoveryCode, recoveryHash } = newRecoveryCode();
  const row = userRow({ ...fields, recoveryHash });
  const added = await db('users').insert(row).onConflict('usernameKey').ignore().returning('id');
  if (added.length === 0) throw refuseField(409, 'usernameTaken', 'username', say('That username is taken'));
  return { user: presentUser(row), recoveryCode };
}
