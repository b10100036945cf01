// Most readers have not written, voted on or reported any of a course's reviews, so they all get the same pages.
import { fixedQuery } from '../db/fixedQuery.js';
import { answerCache } from '../http/answerCache.js';
import { listReviews } from './reading.js';

const CACHE_MEGABYTES = 96;

const involvement = fixedQuery((db, viewerId, electiveId) =>
  db.unionAll([
    db('reviews').where({ authorId: viewerId, electiveId }).select(1),
    db('votes').where({ voterId: viewerId, courseId: electiveId }).select(1),
    db('reports').where({ reporterId: viewerId, courseId: electiveId }).select(1),
  ]),
);

/** Gives a function from an elective's id, a viewer and a query to the page of reviews that the viewer sees. */
export function pageReader(db, mirror) {
  const cached = answerCache(CACHE_MEGABYTES, { packed: true });
  return async (electiveId, viewer, query) => {
    const isInvolved = viewer && (await involvement(db, viewer.id, electiveId)).length > 0;
    if (isInvolved) return listReviews(db, electiveId, viewer, query);
    await mirror.catchUp();
    const { revision, votesRevision } = mirror.ratingOf(electiveId);
    const key = JSON.stringify([electiveId, revision, votesRevision, query]);
    return cached(key, () => listReviews(db, electiveId, undefined, query));
  };
}
