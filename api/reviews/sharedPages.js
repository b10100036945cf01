// Most readers have not written, voted on or reported any of a course's reviews, so they all get the same pages.
import { answerCache } from '../electives/answerCache.js';
import { listReviews } from './reading.js';

const CACHE_MEGABYTES = 96;

// Written to start from the viewer's few rows: a join would start from the course's many.
const reacted = (table, column) =>
  `exists (select 1 from ${table} where "${column}" = :viewer
    and (select "electiveId" from reviews where id = "reviewId") = :course)`;

const IS_INVOLVED = `(
  exists (select 1 from reviews where "authorId" = :viewer and "electiveId" = :course)
  or ${reacted('votes', 'voterId')}
  or ${reacted('reports', 'reporterId')}
) as "isInvolved"`;

/** Gives a function that finds a page ready to send, or nothing where this viewer needs one of their own. */
export function sharedPages(db) {
  const cached = answerCache(CACHE_MEGABYTES);
  return async (electiveId, viewer, query) => {
    const involvement = viewer ? [db.raw(IS_INVOLVED, { viewer: viewer.id, course: electiveId })] : [];
    const state = await db('ratings')
      .where({ electiveId })
      .first('revision', 'votesRevision', ...involvement);
    if (!state || state.isInvolved) return undefined;
    const key = JSON.stringify([electiveId, state.revision, state.votesRevision, query]);
    return cached(key, () => listReviews(db, electiveId, undefined, query));
  };
}
