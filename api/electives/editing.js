// An administrator's own edits, which are marked as entered.
import { randomUUID } from 'node:crypto';
import { readTimeText } from '../../domain/catalogue/times.js';
import { electiveSchema } from '../../domain/schemas/elective.js';
import { say } from '../../domain/schemas/validate.js';
import { checked, notFound, refuseField } from '../http/errors.js';
import { marksOfEdit } from './entered.js';
import { identifyOfferings, readElective, saveElectives, withCatalogueLock } from './store.js';

const BLANK = { ...checked(electiveSchema, { code: '-', name: '-' }), code: '', name: '', entered: [] };

/** An unchanged time keeps its meetings, which an import may have read from columns other than the text. */
function withMeetings(offering, stored) {
  const sameTime = ({ term, timeText }) => timeText && term === offering.term && timeText === offering.timeText;
  const meetings = offering.meetings ?? stored.find(sameTime)?.meetings ?? readTimeText(offering.timeText);
  return { ...offering, meetings };
}

async function refuseTakenCode(trx, { id, code }) {
  const other = await trx('electives').whereRaw('lower(code) = lower(?)', [code]).whereNot({ id }).first('id');
  if (other) throw refuseField(409, 'codeTaken', 'code', say('Another elective has this code'));
}

async function saveEdit(trx, before, { release = [], ...changes }) {
  const { id } = before;
  const offerings = changes.offerings?.map((offering) => withMeetings(offering, before.offerings));
  const given = Object.entries({ ...changes, offerings }).filter(([, value]) => value !== undefined);
  const edited = checked(electiveSchema, { ...before, ...Object.fromEntries(given) });
  const after = { ...edited, id, offerings: identifyOfferings(id, edited.offerings) };
  if (after.code !== before.code) await refuseTakenCode(trx, after);

  const kept = before.entered.filter((mark) => !release.includes(mark));
  await saveElectives(trx, [{ ...after, entered: [...new Set([...kept, ...marksOfEdit(before, after)])] }]);
  return id;
}

/** Gives the new elective's id. */
export const addElective = (db, elective) =>
  withCatalogueLock(db, (trx) => saveEdit(trx, { ...BLANK, id: randomUUID() }, elective));

export const editElective = (db, id, changes) =>
  withCatalogueLock(db, async (trx) => {
    const before = await readElective(trx, id);
    if (!before) throw notFound('elective');
    await saveEdit(trx, before, changes);
  });
