// Two counters tell every process and phone what has changed: one for the catalogue, one for the ratings.
import { randomUUID } from 'node:crypto';
import { fixedQuery } from '../db/fixedQuery.js';

/** `{ epoch, catalogue, ratings }`. */
export const readRevisions = fixedQuery((db) => db('revisions').first());

/**
 * Takes the next number of a counter. The row stays locked until the transaction ends, so writers take turns and
 * commit in the order of their numbers: whoever has seen a number has missed nothing below it.
 */
export async function nextRevision(trx, counter) {
  const [row] = await trx('revisions').increment(counter).returning(counter);
  return row[counter];
}

/**
 * Restoring a backup winds the counters back, and their numbers are then handed out again. So each start of a server
 * begins an epoch, and notes where the last one ended: a number beyond that end belongs to a history that was undone.
 * An epoch's name is a secret, which signs the versions that phones are given.
 */
export const startEpoch = (db) =>
  db.transaction(async (trx) => {
    await trx('pastEpochs').insert(await trx('revisions').forUpdate().first('epoch', 'ratings'));
    await trx('revisions').update({ epoch: randomUUID() });
  });

export const pastEpochsReaching = (db, revision) => db('pastEpochs').where('ratings', '>=', revision).pluck('epoch');
