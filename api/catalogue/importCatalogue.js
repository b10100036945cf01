import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { readingOptions } from '../../domain/catalogue/importOptions.js';
import { ImportRefused } from '../../domain/catalogue/ImportRefused.js';
import { MAX_READING_SECONDS } from '../../domain/catalogue/limits.js';
import { say } from '../../domain/schemas/validate.js';
import { changeCatalogue, readElectives } from '../electives/store.js';
import { planImport } from './planImport.js';

/** A large file takes seconds to read, so a thread does it while the server goes on answering students. */
export async function readCatalogueFile(bytes, options) {
  const workerData = { bytes, options: readingOptions(options) };
  const thread = new Worker(new URL('./readingThread.js', import.meta.url), { workerData });
  const signal = AbortSignal.timeout(MAX_READING_SECONDS * 1000);
  try {
    const [{ read, refusal }] = await once(thread, 'message', { signal });
    if (refusal) throw new ImportRefused(...refusal);
    return read;
  } catch (error) {
    if (!signal.aborted) throw error;
    throw new ImportRefused(say('Reading the file took longer than the limit'), `${MAX_READING_SECONDS} s`);
  } finally {
    thread.terminate();
  }
}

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
