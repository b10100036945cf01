import askPassword from '@inquirer/password';
import { newAccountSchema } from '../../domain/schemas/account.js';
import { hashPassword } from '../accounts/secrets.js';
import { createUser } from '../accounts/users.js';
import { checked } from '../http/errors.js';
import { withDatabase } from './withDatabase.js';

async function typedPassword() {
  if (!process.stdin.isTTY) throw new Error('Set CAMPUS_ADMIN_PASSWORD, or run this in a terminal to be asked.');
  const password = await askPassword({ message: 'Password:', mask: true });
  if (password !== (await askPassword({ message: 'Again:', mask: true }))) throw new Error('The passwords differ.');
  return password;
}

export async function adminCreate(name, { data }) {
  const typed = process.env.CAMPUS_ADMIN_PASSWORD ?? (await typedPassword());
  const { username, password } = checked(newAccountSchema, { username: name, password: typed });
  const passwordHash = await hashPassword(password);
  const { recoveryCode } = await withDatabase(data, (db) => createUser(db, { username, passwordHash, role: 'admin' }));
  console.log(`Made the administrator ${username}.\nRecovery code (shown only now): ${recoveryCode}`);
}
