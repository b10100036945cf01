// What readers do with other people's reviews: find them helpful, or report them.
import { say } from '../../domain/schemas/validate.js';
import { ApiError, notFound } from '../http/errors.js';
import { changeReviews } from './changes.js';
import { requeueByReports } from './moderation.js';

const reactTo = (db, reader, reviewId, react) =>
  changeReviews(db, reader, async (trx, revision) => {
    const review = await trx('reviews').where({ id: reviewId, hiddenReason: null }).first('authorId', 'electiveId');
    if (!review) throw notFound('review');
    if (review.authorId === reader.id) throw new ApiError(409, 'ownReview', say('This is your own review'));
    return react(trx, { reviewId, courseId: review.electiveId }, revision);
  });

export async function recountVotes(trx, reviewId, revision) {
  const { helpfulCount } = await trx('votes').where({ reviewId }).count({ helpfulCount: '*' }).first();
  const [course] = await trx('reviews').where({ id: reviewId }).update({ helpfulCount }, ['electiveId']);
  await trx('ratings').where(course).update({ votesRevision: revision });
  return helpfulCount;
}

export const setVote = (db, reader, reviewId, voted) =>
  reactTo(db, reader, reviewId, async (trx, target, revision) => {
    const vote = { ...target, voterId: reader.id };
    await (voted ? trx('votes').insert(vote).onConflict().ignore() : trx('votes').where(vote).delete());
    return { helpfulCount: await recountVotes(trx, reviewId, revision), voted };
  });

/** A reader has one report on a review. Sending it again changes its reason, but does not reopen a closed one. */
export const reportReview = (db, reader, reviewId, { reason, note }) =>
  reactTo(db, reader, reviewId, async (trx, target) => {
    await trx('reports')
      .insert({ ...target, reporterId: reader.id, reason, note, open: true })
      .onConflict(['reviewId', 'reporterId'])
      .merge(['reason', 'note']);
    await requeueByReports(trx, reviewId);
  });
