// The queue is ordered by a review's `attention`: 0 when settled, 1 when hidden and since revised, and above that
// by the number of open reports. A hidden review has no open reports, so the two never meet.
import * as v from 'valibot';
import { MODERATION_VIEWS } from '../../domain/schemas/review.js';
import { notFound } from '../http/errors.js';
import { cursorNumber, cursorText, pageFields, pageOf } from '../http/paging.js';
import { changeReviews, updateRating } from './changes.js';
import { electiveOf, presentReview, reviewsWithElective } from './present.js';

const SETTLED = 0;
export const REVISED = 1;

const VIEWS = {
  all: (reviews) => reviews,
  waiting: (reviews) => reviews.where('attention', '>', SETTLED),
  hidden: (reviews) => reviews.whereNotNull('hiddenReason'),
};

/** Places a visible review in the queue by its open reports. */
export async function requeueByReports(trx, reviewId) {
  const { count } = await trx('reports').where({ reviewId, open: true }).count({ count: '*' }).first();
  await trx('reviews')
    .where({ id: reviewId })
    .update({ attention: count > 0 ? REVISED + count : SETTLED });
}

/** Reporters are as anonymous as authors. */
async function presentToModerator(db, rows) {
  const reportsOn = new Map(rows.map(({ id }) => [id, []]));
  const reports = db('reports')
    .where({ open: true })
    .whereIn('reviewId', [...reportsOn.keys()]);
  for (const { reviewId, reason, note } of await reports.orderBy(['reason', 'note'])) {
    reportsOn.get(reviewId).push({ reason, note });
  }
  return rows.map((row) => ({
    ...presentReview(row),
    elective: electiveOf(row),
    revised: row.attention === REVISED,
    reports: reportsOn.get(row.id),
  }));
}

export const queueQuery = v.object({
  ...pageFields(v.strictTuple([cursorNumber, cursorText, cursorText])),
  view: v.optional(v.picklist(MODERATION_VIEWS), 'all'),
});

export async function moderationQueue(db, { view, ...page }) {
  // Ids are random, so the reviews that one student wrote in a sitting do not stand together.
  const columns = ['attention', 'updatedOn', 'reviews.id'];
  const { items, nextCursor } = await pageOf(VIEWS[view](reviewsWithElective(db)), page, { columns });
  const { waiting } = await VIEWS.waiting(db('reviews')).count({ waiting: '*' }).first();
  return { items: await presentToModerator(db, items), nextCursor, waiting };
}

/** Takes a review out of the queue. `verdict` holds its `hiddenReason` (null to show it), or nothing to leave it be. */
export const settleReview = (db, moderator, id, verdict) =>
  changeReviews(db, moderator, async (trx, revision) => {
    const found = await trx('reviews')
      .where({ id })
      .update({ ...verdict, attention: SETTLED });
    if (!found) throw notFound('review');
    await trx('reports').where({ reviewId: id }).update({ open: false });
    const [settled] = await presentToModerator(trx, await reviewsWithElective(trx).where('reviews.id', id));
    if (verdict) await updateRating(trx, settled.electiveId, revision);
    return settled;
  });
