import { inBatches } from '../db/batches.js';
import { nextRevision } from '../electives/revisions.js';
import { updateRating } from './changes.js';

/** Adds many ready rows at once, oldest first, with their ratings. For the sample campus and the benchmark. */
export async function loadReviews(trx, rows) {
  const first = await nextRevision(trx, 'ratings');
  await trx('revisions').increment('ratings', rows.length);
  const placed = rows.map((row, number) => ({ ...row, position: first + number }));
  await inBatches(placed, (batch) => trx('reviews').insert(batch));
  for (const electiveId of new Set(rows.map((row) => row.electiveId))) await updateRating(trx, electiveId, first);
}
