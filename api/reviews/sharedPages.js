// Most readers have not written, voted on or reported any of a course's reviews, so they all get the same pages.
import { answerCache } from '../electives/answerCache.js';
import { listReviews } from './reading.js';

const CACHE_MEGABYTES = 160;

// Written to start from the viewer's few rows: a join would start from the course's many.
const reacted = (table, column) =>
  `exists (select 1 from ${table} where "${column}" = :viewer
    and (select "electiveId" from reviews where id = "reviewId") = :course)`;

const IS_INVOLVED = `(
  exists (select 1 from reviews where "authorId" = :viewer and "electiveId" = :course)
  or ${reacted('votes', 'voterId')}
  or ${reacted('reports', 'reporterId')}
) as "isInvolved"`;

async function isInvolved(db, viewer, course) {
  return (await db.select(db.raw(IS_INVOLVED, { viewer: viewer.id, course })))[0].isInvolved;
}

/** Gives a function that finds a page ready to send, or nothing where this viewer needs one of their own. */
export function sharedPages(db, mirror) {
  const cached = answerCache(CACHE_MEGABYTES);
  return async (electiveId, viewer, query) => {
    if (viewer && (await isInvolved(db, viewer, electiveId))) return undefined;
    await mirror.catchUp();
    const { revision, votesRevision } = mirror.ratingOf(electiveId);
    const key = JSON.stringify([electiveId, revision, votesRevision, query]);
    return cached(key, () => listReviews(db, electiveId, undefined, query));
  };
}
