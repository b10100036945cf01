// Thousands of students share the campus's address, so plain use is never limited: only failures and writes are.
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { usernameKey } from '../../domain/schemas/account.js';
import { isPostgres } from '../db/dialect.js';
import { tooManyRequests } from './errors.js';
import { SharedCounters } from './SharedCounters.js';

const MINUTE_MS = 60_000;
const WRONG_GUESS = [401, 403, 404];

const address = (req) => ipKeyGenerator(req.ip ?? '');
const account = (req) => req.user.id;
const nameAndAddress = (req) => `${usernameKey(req.user?.username ?? req.input.body.username)} ${address(req)}`;

const RULES = {
  writes: { limit: 300, minutes: 1, key: account },
  failuresByName: { limit: 10, minutes: 15, key: nameAndAddress, failuresOnly: true },
  failuresByAddress: { limit: 1000, minutes: 15, key: address, failuresOnly: true },
  codeGuesses: { limit: 20, minutes: 15, key: account, failuresOnly: true },
};

function limiter(db, name, { limit, minutes, key, failuresOnly = false }) {
  return rateLimit({
    limit,
    windowMs: minutes * MINUTE_MS,
    keyGenerator: key,
    // Only PostgreSQL is shared between processes. One process counts in its own memory.
    store: isPostgres(db) ? new SharedCounters(db, name) : undefined,
    skipSuccessfulRequests: failuresOnly,
    requestWasSuccessful: (req, res) => !WRONG_GUESS.includes(res.statusCode),
    legacyHeaders: false,
    validate: false,
    handler(req, res, next) {
      const seconds = Math.max(1, Math.ceil((req.rateLimit.resetTime - Date.now()) / 1000));
      next(tooManyRequests('Too many attempts. Wait a few minutes and try again', seconds));
    },
  });
}

/** A middleware for each rule, by name. `limits` replaces the counts that it names. */
export const createRateLimits = (db, limits = {}) =>
  Object.fromEntries(
    Object.entries(RULES).map(([name, rule]) => [
      name,
      limiter(db, name, { ...rule, limit: limits[name] ?? rule.limit }),
    ]),
  );
