// An author's own review: one for each course, and hidden until a moderator says otherwise, whatever the author does.
import { randomUUID } from 'node:crypto';
import { REVIEW_FIELDS } from '../../domain/schemas/review.js';
import { fixedQuery } from '../db/fixedQuery.js';
import { nowIso } from '../db/instants.js';
import { changeReviews, updateRating } from './changes.js';
import { REVISED } from './moderation.js';
import { presentOwnReview } from './present.js';
import { requireElective, storedReview } from './reading.js';

async function insertReview(trx, key, content) {
  await requireElective(trx, key.electiveId);
  const mark = await trx('hiddenMarks').where(key).first('hiddenReason');
  if (mark) await trx('hiddenMarks').where(key).delete();
  const hiding = mark && { ...mark, attention: REVISED };
  return trx('reviews').insert({ id: randomUUID(), ...key, ...content, ...hiding }, '*');
}

async function updateReview(trx, { id, hiddenReason }, content) {
  // A moderator's verdict was on the old text, so those who reported it may report again.
  await trx('reports').where({ reviewId: id, open: false }).delete();
  const requeued = hiddenReason !== null && { attention: REVISED };
  return trx('reviews')
    .where({ id })
    .update({ ...content, ...requeued }, '*');
}

const lastPosition = fixedQuery((db, electiveId) =>
  db('reviews').where({ electiveId }).max({ last: 'position' }).first(),
);

/** `today` is the campus's date. */
export const saveReview = (db, author, electiveId, fields, today) =>
  changeReviews(db, author, async (trx, revision) => {
    const key = { authorId: author.id, electiveId };
    const before = await storedReview(trx, author.id, electiveId);
    // A retry of a send whose answer was lost changes nothing, not even the date.
    if (before && REVIEW_FIELDS.every((field) => before[field] === fields[field])) return presentOwnReview(before);

    const { last } = await lastPosition(trx, electiveId);
    const content = { ...fields, updatedAt: nowIso(), updatedOn: today, position: (last ?? 0) + 1 };
    const [saved] = await (before ? updateReview(trx, before, content) : insertReview(trx, key, content));
    if (saved.hiddenReason === null) await updateRating(trx, electiveId, revision);
    return presentOwnReview(saved);
  });

export const deleteReview = (db, author, electiveId) =>
  changeReviews(db, author, async (trx, revision) => {
    const key = { authorId: author.id, electiveId };
    const review = await trx('reviews').where(key).first('hiddenReason');
    if (!review) return requireElective(trx, electiveId);
    await trx('reviews').where(key).delete();
    if (review.hiddenReason === null) await updateRating(trx, electiveId, revision);
    else await trx('hiddenMarks').insert({ ...key, ...review });
  });
