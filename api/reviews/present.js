// The only way from a review's row to an answer. Fields are listed, so that the author can never slip through.

// Others learn only the day, since a time would link the reviews of one sitting.
// Noon in UTC falls on the same date in nearly every time zone.
const noonOf = (date) => `${date}T12:00:00.000Z`;

export const presentReview = (row, { toAuthor = false } = {}) => ({
  id: row.id,
  electiveId: row.electiveId,
  term: row.term,
  teacher: row.teacher,
  overall: row.overall,
  grading: row.grading,
  workload: row.workload,
  assessment: row.assessment,
  advice: row.advice,
  status: row.hiddenReason === null ? 'visible' : 'hidden',
  hiddenReason: row.hiddenReason,
  helpfulCount: row.helpfulCount,
  updatedAt: toAuthor ? row.updatedAt : noonOf(row.updatedOn),
});

export const presentOwnReview = (row) => presentReview(row, { toAuthor: true });

/** Reviews, each with what `electiveOf` needs to name its course. */
export const reviewsWithElective = (db) =>
  db('reviews').join('electives', 'electives.id', 'reviews.electiveId').select('reviews.*', 'code', 'name', 'altName');

export const electiveOf = ({ electiveId, code, name, altName }) => ({ id: electiveId, code, name, altName });
