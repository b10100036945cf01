import * as v from 'valibot';
import { hidingSchema, reportSchema, reviewSchema } from '../../domain/schemas/review.js';
import { say } from '../../domain/schemas/validate.js';
import { campusToday } from '../campus/today.js';
import { mirrorOf } from '../electives/CatalogueMirror.js';
import { refuseField } from '../http/errors.js';
import { pageFields } from '../http/paging.js';
import * as shapes from '../http/shapes.js';
import { moderationQueue, queueQuery, settleReview } from './moderation.js';
import { reportReview, setVote } from './reactions.js';
import { ownReview, ownReviews, reviewsQuery } from './reading.js';
import { pageReader } from './sharedPages.js';
import { deleteReview, saveReview } from './writing.js';

/** A term that no calendar has had yet would head its course's scores by term for good. */
function refuseUnknownTerm(term, today) {
  const [from, to] = term.split('-').map(Number);
  if (to !== from + 1 || from > parseInt(today)) throw refuseField(400, 'invalid', 'term', say('Choose a term'));
}

const authorRoutes = ({ db, campus }) => [
  {
    method: 'get',
    path: '/electives/:id/review',
    summary: 'Your review of an elective, or null',
    access: 'user',
    answer: shapes.reviewIfAny,
    handle: async ({ params, user }) => ({ review: await ownReview(db, user, params.id) }),
  },
  {
    method: 'put',
    path: '/electives/:id/review',
    summary: 'Write your review of an elective, or edit it',
    access: 'user',
    body: reviewSchema,
    answer: shapes.review,
    handle({ params, body, user }) {
      const today = campusToday(campus);
      refuseUnknownTerm(body.term, today);
      return saveReview(db, user, params.id, body, today);
    },
  },
  {
    method: 'delete',
    path: '/electives/:id/review',
    summary: 'Delete your review of an elective',
    access: 'user',
    handle: ({ params, user }) => deleteReview(db, user, params.id),
  },
  {
    method: 'get',
    path: '/account/reviews',
    summary: 'Your reviews, newest first',
    access: 'user',
    query: v.object(pageFields()),
    answer: shapes.listOf(shapes.ownReview),
    handle: ({ query, user }) => ownReviews(db, user, query),
  },
];

const readerRoutes = (db, pageFor) => [
  {
    method: 'get',
    path: '/electives/:id/reviews',
    summary: "An elective's reviews",
    access: 'optional',
    query: reviewsQuery,
    answer: shapes.listOf(shapes.markedReview),
    handle: ({ params, query, user }) => pageFor(params.id, user, query),
  },
  {
    method: 'put',
    path: '/reviews/:id/vote',
    summary: 'Mark a review as helpful',
    access: 'user',
    answer: shapes.vote,
    handle: ({ params, user }) => setVote(db, user, params.id, true),
  },
  {
    method: 'delete',
    path: '/reviews/:id/vote',
    summary: 'Take back a helpful mark',
    access: 'user',
    answer: shapes.vote,
    handle: ({ params, user }) => setVote(db, user, params.id, false),
  },
  {
    method: 'put',
    path: '/reviews/:id/report',
    summary: 'Report a review to the moderators',
    access: 'user',
    body: reportSchema,
    handle: ({ params, body, user }) => reportReview(db, user, params.id, body),
  },
];

const moderatorRoutes = (db) => [
  {
    method: 'get',
    path: '/admin/reviews',
    summary: 'The moderation queue, reported reviews first',
    access: 'admin',
    query: queueQuery,
    answer: shapes.moderationQueue,
    handle: ({ query }) => moderationQueue(db, query),
  },
  {
    method: 'post',
    path: '/admin/reviews/:id/hide',
    summary: 'Hide a review, with a reason that its author sees',
    access: 'admin',
    body: hidingSchema,
    answer: shapes.moderatedReview,
    handle: ({ params, body, user }) => settleReview(db, user, params.id, { hiddenReason: body.reason }),
  },
  {
    method: 'post',
    path: '/admin/reviews/:id/restore',
    summary: 'Show a hidden review again',
    access: 'admin',
    answer: shapes.moderatedReview,
    handle: ({ params, user }) => settleReview(db, user, params.id, { hiddenReason: null }),
  },
  {
    method: 'post',
    path: '/admin/reviews/:id/dismiss',
    summary: 'Leave a review as it is, and close its reports',
    access: 'admin',
    answer: shapes.moderatedReview,
    handle: ({ params, user }) => settleReview(db, user, params.id),
  },
];

export function reviewRoutes(context) {
  const { db } = context;
  return [...readerRoutes(db, pageReader(db, mirrorOf(context))), ...authorRoutes(context), ...moderatorRoutes(db)];
}
