import { datePart } from '../../domain/time/clock.js';
import { inBatches } from '../db/batches.js';
import { nextRevision } from '../electives/revisions.js';
import { updateRating } from './changes.js';

/** Gives unreviewed courses many ready rows, oldest first, and their ratings. For the sample and the benchmark. */
export async function loadReviews(trx, rows) {
  const revision = await nextRevision(trx, 'ratings');
  const counts = new Map();
  const placed = rows.map((row) => {
    counts.set(row.electiveId, (counts.get(row.electiveId) ?? 0) + 1);
    return { ...row, updatedOn: datePart(row.updatedAt), position: counts.get(row.electiveId) };
  });
  await inBatches(placed, (batch) => trx('reviews').insert(batch));
  for (const electiveId of counts.keys()) await updateRating(trx, electiveId, revision);
}
