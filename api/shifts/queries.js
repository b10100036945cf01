import { randomUUID } from 'node:crypto';
import { say } from '../../domain/schemas/validate.js';
import { takeTurns } from '../db/dialect.js';
import { notFound, refuseField } from '../http/errors.js';
import { pageOf } from '../http/paging.js';

const presentShift = (row) => ({ ...row, withdrawn: Boolean(row.withdrawn) });

const liveShifts = (db) => db('shifts').where({ withdrawn: false });

/** The live shifts, or with `since` all that changed after it, withdrawn ones too. Oldest change first. */
export function listShifts(db, query) {
  const shifts = query.since ? db('shifts').where('updatedAt', '>', query.since) : liveShifts(db);
  return pageOf(shifts, query, { columns: ['updatedAt', 'id'], order: 'asc', present: presentShift });
}

// Changes take turns and each is stamped later than the last, so `since` misses none, whatever the servers' clocks say.
const changing = (db, change) =>
  db.transaction(async (trx) => {
    await takeTurns(trx, 'shifts');
    const { latest } = await trx('shifts').max({ latest: 'updatedAt' }).first();
    const updatedAt = new Date(Math.max(Date.now(), latest ? Date.parse(latest) + 1 : 0)).toISOString();
    return change(trx, updatedAt);
  });

async function refuseTakenDate(trx, { id, toDate }) {
  if (toDate && (await liveShifts(trx).where({ toDate }).whereNot({ id }).first('id'))) {
    throw refuseField(409, 'dateTaken', 'toDate', say('Another day already moves to that date'));
  }
}

export const createShift = (db, fields) =>
  changing(db, async (trx, updatedAt) => {
    const shift = { id: randomUUID(), ...fields, withdrawn: false, updatedAt };
    await refuseTakenDate(trx, shift);
    await trx('shifts').insert(shift);
    return shift;
  });

export const changeShift = (db, id, fields) =>
  changing(db, async (trx, updatedAt) => {
    await refuseTakenDate(trx, { id, ...fields });
    const [row] = await liveShifts(trx)
      .where({ id })
      .update({ ...fields, updatedAt })
      .returning('*');
    if (!row) throw notFound('make-up day');
    return presentShift(row);
  });
