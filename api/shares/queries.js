import { randomUUID } from 'node:crypto';
import { SHARE_CODE_LENGTH } from '../../domain/schemas/share.js';
import { say } from '../../domain/schemas/validate.js';
import { randomCode } from '../accounts/secrets.js';
import { nowIso } from '../db/instants.js';
import { ApiError } from '../http/errors.js';

const MAX_ACTIVE_SHARES = 20;

const unknownCode = () => new ApiError(404, 'notFound', say('No timetable has that code'));
const ended = () => new ApiError(410, 'ended', say('Subscription ended'));

const stored = ({ semester: { id = null, ...semester }, sessions }) => ({
  semesterId: id,
  timetable: JSON.stringify({ semester, sessions }),
  updatedAt: nowIso(),
});

async function activeShare(db, code) {
  const share = await db('shares').where({ code }).first();
  if (!share) throw unknownCode();
  if (!share.ownerId) throw ended();
  return share;
}

/** What a holder of the code sees. It says nothing of the owner. */
export async function readShare(db, code) {
  const { timetable, updatedAt } = await activeShare(db, code);
  return { code, ...JSON.parse(timetable), updatedAt };
}

export async function createShare(db, ownerId, timetable) {
  if ((await db('shares').where({ ownerId }).pluck('code')).length >= MAX_ACTIVE_SHARES) {
    throw new ApiError(409, 'tooManyShares', say('You have too many active codes. Deactivate one first'));
  }
  for (;;) {
    const row = { code: randomCode(SHARE_CODE_LENGTH), ownerId, ...stored(timetable) };
    const [added] = await db('shares').insert(row).onConflict('code').ignore().returning('code');
    if (added) return added;
  }
}

// Someone else's code answers as an unknown one does.
export async function updateShare(db, { code, ownerId }, timetable) {
  if (await db('shares').where({ code, ownerId }).update(stored(timetable))) return { code };
  await activeShare(db, code);
  throw unknownCode();
}

/** Erases the matching shares down to their codes, and gives how many there were. */
export async function endShares(trx, match) {
  await trx('subscriptions').whereIn('code', trx('shares').where(match).select('code')).delete();
  return trx('shares').where(match).update({ ownerId: null, semesterId: null, timetable: null, updatedAt: null });
}

/** Harmless to repeat. */
export async function deactivateShare(db, { code, ownerId }) {
  await db.transaction((trx) => endShares(trx, { code, ownerId }));
  if (!(await db('shares').where({ code, ownerId: null }).first('code'))) throw unknownCode();
}

export async function syncSubscription(db, { code, subscriberId }) {
  const share = await readShare(db, code);
  await db('subscriptions')
    .insert({ id: randomUUID(), subscriberId, code, lastSyncedAt: nowIso() })
    .onConflict(['subscriberId', 'code'])
    .merge(['lastSyncedAt']);
  return share;
}
