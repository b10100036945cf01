import { hash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { CODE_ALPHABET } from '../../domain/schemas/codes.js';
import { tooManyRequests } from '../http/errors.js';

// One of OWASP's settings for scrypt. A hash records its own cost, so this can rise later.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY = 256 * 1024 * 1024;
const KEY_BYTES = 32;

// Hashing shares Node's four worker threads with compression. A rush of sign-ins must leave one free.
const inTurn = pLimit(3);
// A longer queue would outlast the 30 seconds that the app waits, and then serve nobody.
const MOST_HASHES_UNDER_WAY = 300;
const QUEUE_SECONDS = 30;

function derive(password, salt, cost) {
  if (inTurn.activeCount + inTurn.pendingCount >= MOST_HASHES_UNDER_WAY) {
    throw tooManyRequests('Many people are signing in. Try again in a moment', QUEUE_SECONDS);
  }
  return inTurn(promisify(scrypt), password.normalize('NFKC'), salt, KEY_BYTES, { ...cost, maxmem: MAX_MEMORY });
}

const written = (salt, key) => ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');

export const randomSecret = (bytes = 32) => randomBytes(bytes).toString('base64url');

export const randomCode = (length) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** For secrets too random to guess, which need no slow hash. */
export const fingerprint = (secret) => hash('sha256', secret, 'base64url');

export async function hashPassword(password) {
  const salt = randomSecret(16);
  return written(salt, await derive(password, salt, COST));
}

/** A hash that no password matches, yet takes as long to check as a real one. */
export const UNUSABLE_HASH = written(randomSecret(16), randomBytes(KEY_BYTES));

export async function passwordMatches(password, passwordHash) {
  const [, N, r, p, salt, key] = passwordHash.split('$');
  return timingSafeEqual(await derive(password, salt, { N: +N, r: +r, p: +p }), Buffer.from(key, 'base64url'));
}
