import { nextRevision } from '../electives/revisions.js';
import { updateRating } from './changes.js';
import { requeueByReports } from './moderation.js';
import { recountVotes } from './reactions.js';

async function removeRows(trx, table, match, column) {
  const values = await trx(table).where(match).pluck(column);
  await trx(table).where(match).delete();
  return values;
}

/** Removes an account's reviews, votes and reports, and corrects all they counted in. Lock the account's row first. */
export async function eraseAuthor(trx, userId) {
  const revision = await nextRevision(trx, 'ratings');
  for (const id of await removeRows(trx, 'votes', { voterId: userId }, 'reviewId')) {
    await recountVotes(trx, id, revision);
  }
  // Closed reports count in nothing, and go with the account's row.
  for (const id of await removeRows(trx, 'reports', { reporterId: userId, open: true }, 'reviewId')) {
    await requeueByReports(trx, id);
  }
  for (const id of await removeRows(trx, 'reviews', { authorId: userId }, 'electiveId')) {
    await updateRating(trx, id, revision);
  }
}
