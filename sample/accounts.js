import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { hashPassword, randomCode } from '../api/accounts/secrets.js';
import { userRow } from '../api/accounts/users.js';
import { createInvite } from '../api/invites/queries.js';

const USERNAMES = { student: 'sample-student', admin: 'sample-admin' };
const ROLES = Object.keys(USERNAMES);
const PASSWORD_LENGTH = 14;
const INVITE_USES = 1000;

// Made once for each copy of the sample, so that what one start printed still works after the next.
function samplePasswords(dataDir) {
  const file = join(dataDir, 'passwords.json');
  if (!existsSync(file)) {
    const passwords = ROLES.map((role) => [role, randomCode(PASSWORD_LENGTH).toLowerCase()]);
    writeFileSync(file, JSON.stringify(Object.fromEntries(passwords)), { mode: 0o600 });
  }
  return JSON.parse(readFileSync(file));
}

async function ensureLogin(db, role, password) {
  const username = USERNAMES[role];
  const row = userRow({ username, role, passwordHash: await hashPassword(password) });
  await db('users').insert(row).onConflict('usernameKey').merge(['passwordHash', 'role']);
  return { username, password };
}

/** Ways in that work now, even if the last visitor deleted an account, changed a password or revoked the code. */
export async function sampleLogins(db, dataDir) {
  const passwords = samplePasswords(dataDir);
  const [student, admin] = await Promise.all(ROLES.map((role) => ensureLogin(db, role, passwords[role])));
  await db('invites').where({ maxUses: INVITE_USES, uses: 0 }).delete();
  const { code } = await createInvite(db, { maxUses: INVITE_USES });
  return { student, admin, inviteCode: code };
}
