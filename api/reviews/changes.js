// Every change to reviews, votes and reports takes its turn here, and ratings follow in the same transaction.
import { summaryOf } from '../../domain/reviews/summary.js';
import { SCORES } from '../../domain/schemas/review.js';
import { nextRevision } from '../electives/revisions.js';

/** Runs `work(trx, revision)` on behalf of a user, while nobody else in any process changes reviews. */
export const changeReviews = (db, user, work) =>
  db.transaction(async (trx) => {
    // The account's row comes before the revision's, as it does when an account is deleted, or they could deadlock.
    await trx('users').where({ id: user.id }).forKeyShare().first('id');
    return work(trx, await nextRevision(trx, 'ratings'));
  });

/** Counts an elective's visible reviews afresh, so a stored summary cannot drift. */
export async function updateRating(trx, electiveId, revision) {
  const reviews = await trx('reviews')
    .where({ electiveId, hiddenReason: null })
    .select('assessment', ...SCORES);
  await trx('ratings')
    .insert({ electiveId, ...summaryOf(reviews), revision })
    .onConflict('electiveId')
    .merge();
}
