// Two counters tell every process and phone what has changed: one for the catalogue, one for the ratings.
import { randomBytes } from 'node:crypto';

/** `{ epoch, catalogue, ratings }`. */
export const readRevisions = (db) => db('revisions').first();

/**
 * Takes the next number of a counter. The row stays locked until the transaction ends, so writers take turns and
 * commit in the order of their numbers: whoever has seen a number has missed nothing below it.
 */
export async function nextRevision(trx, counter) {
  const [row] = await trx('revisions').increment(counter).returning(counter);
  return row[counter];
}

/** Restoring a backup winds the counters back, so numbers handed out before a server started count for nothing. */
export const startEpoch = (db) => db('revisions').update({ epoch: randomBytes(6).toString('hex') });
