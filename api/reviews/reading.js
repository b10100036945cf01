import { LRUCache } from 'lru-cache';
import * as v from 'valibot';
import { termKey, text } from '../../domain/schemas/fields.js';
import { MAX_TEACHER_LENGTH, REVIEW_ORDERS } from '../../domain/schemas/review.js';
import { fixedQuery } from '../db/fixedQuery.js';
import { notFound, refuseField } from '../http/errors.js';
import { asPage, cursorNumber, narrowToPage, pageFields, pageOf } from '../http/paging.js';
import { electiveOf, presentOwnReview, presentReview, reviewsWithElective } from './present.js';

const ORDER_COLUMNS = { helpful: ['helpfulCount', 'position'], newest: ['position'] };

export const reviewsQuery = v.object({
  ...pageFields(v.array(cursorNumber)),
  sort: v.optional(v.picklist(REVIEW_ORDERS), 'helpful'),
  teacher: v.optional(text(MAX_TEACHER_LENGTH)),
  term: v.optional(termKey),
});

const storedElective = fixedQuery((db, id) => db('electives').where({ id }).first('id'));

export async function requireElective(db, id) {
  if (!(await storedElective(db, id))) throw notFound('elective');
}

/** The visible reviews, and for a signed-in viewer their own hidden one, their votes and their reports. */
function reviewsSeenBy(db, viewer) {
  if (!viewer) return db('reviews').whereNull('hiddenReason');
  const ofViewer = (table, column) => (join) => join.on(`${table}.reviewId`, 'id').andOnVal(column, viewer.id);
  return db('reviews')
    .where((either) => either.whereNull('hiddenReason').orWhere('authorId', viewer.id))
    .leftJoin('votes', ofViewer('votes', 'voterId'))
    .leftJoin('reports', ofViewer('reports', 'reporterId'))
    .select('reviews.*', 'voterId', 'reporterId');
}

function pageQuery(db, electiveId, viewer, { sort, teacher, term, ...page }) {
  const reviews = reviewsSeenBy(db, viewer).where({ electiveId, ...(teacher && { teacher }), ...(term && { term }) });
  return narrowToPage(reviews, page, { columns: ORDER_COLUMNS[sort] });
}

// Nearly all readers ask one of a few queries, and differ only in the course.
const strangersQueries = new LRUCache({
  max: 100,
  memoMethod: (query) => fixedQuery((db, electiveId) => pageQuery(db, electiveId, undefined, JSON.parse(query))),
});

export async function listReviews(db, electiveId, viewer, query) {
  const columns = ORDER_COLUMNS[query.sort];
  if (query.cursor && query.cursor.length !== columns.length) {
    throw refuseField(400, 'invalid', 'cursor', 'This cursor belongs to another order');
  }
  const rows = await (viewer
    ? pageQuery(db, electiveId, viewer, query)
    : strangersQueries.memo(JSON.stringify(query))(db, electiveId));
  if (rows.length === 0) await requireElective(db, electiveId);
  function present(row) {
    const mine = row.authorId === viewer?.id;
    const marks = { mine, voted: Boolean(row.voterId), reported: Boolean(row.reporterId) };
    return Object.assign(presentReview(row, { toAuthor: mine }), marks);
  }
  return asPage(rows, query, { columns, present });
}

export const storedReview = fixedQuery((db, authorId, electiveId) =>
  db('reviews').where({ authorId, electiveId }).first(),
);

export async function ownReview(db, author, electiveId) {
  const row = await storedReview(db, author.id, electiveId);
  if (!row) await requireElective(db, electiveId);
  return row ? presentOwnReview(row) : null;
}

export const ownReviews = (db, author, page) =>
  pageOf(reviewsWithElective(db).where('authorId', author.id), page, {
    columns: ['updatedAt', 'reviews.id'],
    present: (row) => ({ ...presentOwnReview(row), elective: electiveOf(row) }),
  });
