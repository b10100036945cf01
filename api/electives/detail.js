import { breakdownOf } from '../../domain/reviews/breakdown.js';
import { summaryOf } from '../../domain/reviews/summary.js';
import { SCORES } from '../../domain/schemas/review.js';
import { fixedQuery } from '../db/fixedQuery.js';
import { answerCache } from '../http/answerCache.js';
import { notFound } from '../http/errors.js';
import { presentElective } from './listing.js';

const CACHE_MEGABYTES = 32;

const scoresOf = fixedQuery((db, electiveId) =>
  db('reviews')
    .where({ electiveId, hiddenReason: null })
    .select('term', 'teacher', 'assessment', ...SCORES),
);

async function detailOf(db, elective) {
  const reviews = await scoresOf(db, elective.id);
  return { ...presentElective(elective, summaryOf(reviews)), ...breakdownOf(reviews) };
}

/** Gives a function from an elective's id to its detail. Popular courses are both the most read and the most work. */
export function detailReader(db, mirror) {
  const cached = answerCache(CACHE_MEGABYTES);
  return (id) => {
    const elective = mirror.electives.get(id);
    if (!elective) throw notFound('elective');
    return cached(`${id} ${mirror.revisions.catalogue} ${mirror.ratingOf(id).revision}`, () => detailOf(db, elective));
  };
}
