import { fixedQuery } from '../db/fixedQuery.js';
import { daysFromNow, nowIso } from '../db/instants.js';
import { fingerprint, randomSecret } from './secrets.js';

const LIFETIME_DAYS = 180;

export async function issueToken(db, userId) {
  const token = randomSecret();
  await db('tokens').where({ userId }).where('expiresAt', '<=', nowIso()).delete();
  await db('tokens').insert({ hash: fingerprint(token), userId, expiresAt: daysFromNow(LIFETIME_DAYS) });
  return token;
}

const holderAt = fixedQuery((db, hash, instant) =>
  db('tokens')
    .join('users', 'users.id', 'tokens.userId')
    .where({ hash })
    .where('expiresAt', '>', instant)
    .first('id', 'username', 'role', 'lectureAlerts'),
);

/** Asks the database every time, so that a revoked token stops working in every process at once. */
export const holderOf = (db, token) => holderAt(db, fingerprint(token), nowIso());

export const revokeToken = (db, token) => db('tokens').where('hash', fingerprint(token)).delete();

export const revokeByHash = (db, hex) =>
  db('tokens').where('hash', Buffer.from(hex, 'hex').toString('base64url')).delete();

export const revokeOtherTokens = (db, userId, kept) =>
  db('tokens').where({ userId }).whereNot('hash', fingerprint(kept)).delete();
