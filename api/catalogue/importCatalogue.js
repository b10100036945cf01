import { ImportRefused } from '../../domain/catalogue/ImportRefused.js';
import { say } from '../../domain/schemas/validate.js';
import { changeCatalogue, readElectives } from '../electives/store.js';
import { planImport } from './planImport.js';

function reportOf({ courses, refused, offeringFields, warnings, ...reading }, lists) {
  const terms = new Set(courses.flatMap(({ offerings }) => offerings.map(({ term }) => term)));
  return { ...reading, courseCount: courses.length, terms: [...terms].sort(), lists: { ...lists, warnings } };
}

/** What importing would do. It changes nothing. */
export async function previewImport(db, read, options) {
  return reportOf(read, planImport(await readElectives(db), read, options).lists);
}

/** Without this, a file of the wrong kind could archive the whole catalogue. */
export function checkImportable({ unmapped, courses, wantedRowCount }) {
  if (unmapped.length > 0) throw new ImportRefused(say('No column was found for these fields'), unmapped.join(', '));
  if (wantedRowCount === 0) throw new ImportRefused(say('No row has the chosen value'));
  if (courses.length === 0) throw new ImportRefused(say('No row holds a course'));
}

/** Imports in one transaction, planned against the catalogue as it is under that transaction's lock. */
export async function applyImport(db, read, options) {
  checkImportable(read);
  let plan;
  await changeCatalogue(db, (stored) => {
    plan = planImport(stored, read, options);
    return plan.toSave;
  });
  return reportOf(read, plan.lists);
}
