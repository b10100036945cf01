// Every write to the catalogue goes through here. A stored elective is the API's, plus `entered`.
import { hash, randomUUID } from 'node:crypto';
import { offeringKey } from '../../domain/catalogue/offeringKey.js';
import { inBatches } from '../db/batches.js';
import { takeTurns } from '../db/dialect.js';
import { nextRevision } from './revisions.js';

const OFFERING_ID_LENGTH = 12;

const fromRow = ({ revision: _revision, ...row }) => ({
  ...row,
  archived: Boolean(row.archived),
  offerings: JSON.parse(row.offerings),
  entered: JSON.parse(row.entered),
});

/** Ids follow from content, so an offering in a student's timetable is still recognised after the next import. */
export function identifyOfferings(electiveId, offerings) {
  const byId = new Map();
  for (const { term, teacher, location, timeText, meetings = [] } of offerings) {
    const offering = { term, teacher, location, timeText, meetings };
    const id = hash('sha256', electiveId + offeringKey(offering)).slice(0, OFFERING_ID_LENGTH);
    byId.set(id, { id, ...offering });
  }
  return [...byId.values()];
}

function toRow(elective, revision) {
  const { id = randomUUID(), offerings, entered = [] } = elective;
  const { code, name, altName, credit, creditMax, department, category, description, assessment, archived } = elective;
  const plain = { id, code, name, altName, credit, creditMax, department, category, description, assessment, archived };
  const json = { offerings: JSON.stringify(identifyOfferings(id, offerings)), entered: JSON.stringify(entered) };
  return { ...plain, ...json, revision };
}

/** Every elective, archived ones too, or those written after a catalogue revision. */
export async function readElectives(db, { after = -1 } = {}) {
  return (await db('electives').where('revision', '>', after)).map(fromRow);
}

export async function readElective(db, id) {
  const row = await db('electives').where({ id }).first();
  return row && fromRow(row);
}

/** Runs `work(trx)` while nobody else, in any process, changes the catalogue. */
export const withCatalogueLock = (db, work) =>
  db.transaction(async (trx) => {
    await takeTurns(trx, 'catalogue');
    return work(trx);
  });

/** Adds the electives that have no id and replaces those that have one. Gives their ids. Needs the lock. */
export async function saveElectives(trx, electives) {
  if (electives.length === 0) return [];
  const revision = await nextRevision(trx, 'catalogue');
  const rows = electives.map((elective) => toRow(elective, revision));
  await inBatches(rows, (batch) => trx('electives').insert(batch).onConflict('id').merge());
  return rows.map(({ id }) => id);
}

/** Saves, all or nothing, the whole electives that `change` gives when it is shown all the stored ones. */
export const changeCatalogue = (db, change) =>
  withCatalogueLock(db, async (trx) => saveElectives(trx, await change(await readElectives(trx))));
