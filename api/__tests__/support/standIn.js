import { randomUUID } from 'node:crypto';
import pino from 'pino';
import { hashPassword } from '../../accounts/secrets.js';
import { issueToken } from '../../accounts/tokens.js';
import { createUser } from '../../accounts/users.js';
import { createApp } from '../../app.js';
import { readCampus } from '../../campus/readCampus.js';
import { listen } from '../../server.js';
import { clientFor } from './client.js';
import { withFaults } from './faults.js';
import { openTestDatabase } from './testDatabase.js';

const PASSWORD = 'correct horse battery';
let passwordHash;

/**
 * The real routes on an empty database and a free loopback port, which can be told to misbehave (see faults.js).
 * It is itself a client with no token. `options` go to createApp; pass `db` to start a second server on one database.
 */
export async function startStandIn(options = {}) {
  const database = options.db ? undefined : await openTestDatabase();
  const db = options.db ?? database.db;
  const app = createApp({ db, campus: readCampus(), log: pino({ level: 'error' }, process.stderr), ...options });
  const { handler, misbehave, behave } = withFaults(app);
  const server = await listen(handler);

  /** A client that is signed in to a new account. */
  async function signedIn(role = 'student', username = `${role}-${randomUUID().slice(0, 8)}`) {
    passwordHash ??= hashPassword(PASSWORD);
    const { user, recoveryCode } = await createUser(db, { username, role, passwordHash: await passwordHash });
    const token = await issueToken(db, user.id);
    return { ...clientFor(server.url, token), user, token, password: PASSWORD, recoveryCode };
  }

  async function close() {
    await server.close(0);
    await database?.close();
  }

  const { url } = server;
  return { ...clientFor(url), url, databaseUrl: database?.url, db, app, signedIn, misbehave, behave, close };
}

/** A stand-in that closes when the test `t` ends. */
export async function standInFor(t, options) {
  const standIn = await startStandIn(options);
  t.after(standIn.close);
  return standIn;
}
