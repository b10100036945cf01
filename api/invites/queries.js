import { say } from '../../domain/schemas/validate.js';
import { randomCode } from '../accounts/secrets.js';
import { daysFromNow, nowIso } from '../db/instants.js';
import { refuseField } from '../http/errors.js';

const CODE_LENGTH = 12;
const USUAL_DAYS = 30;

const usable = (db, code) =>
  db('invites').where({ code }).where('expiresAt', '>', nowIso()).where('uses', '<', db.ref('maxUses'));

const unusable = () =>
  refuseField(403, 'badInvite', 'inviteCode', say('This invitation code is wrong, used up or expired'));

export async function createInvite(db, { maxUses, expiresAt }) {
  const invite = {
    code: randomCode(CODE_LENGTH),
    maxUses,
    uses: 0,
    expiresAt: expiresAt ?? daysFromNow(USUAL_DAYS),
    createdAt: nowIso(),
  };
  await db('invites').insert(invite);
  return invite;
}

export async function checkInvite(db, code) {
  if (!(await usable(db, code).first('code'))) throw unusable();
}

/** Only the count is kept. Who used which code would help an administrator to unmask reviewers. */
export async function spendInvite(db, code) {
  if (!(await usable(db, code).increment('uses'))) throw unusable();
}
