import { breakdownOf } from '../../domain/reviews/breakdown.js';
import { summaryOf } from '../../domain/reviews/summary.js';
import { SCORES } from '../../domain/schemas/review.js';
import { notFound } from '../http/errors.js';
import { answerCache } from './answerCache.js';
import { presentElective } from './listing.js';

const CACHE_MEGABYTES = 32;

async function detailOf(db, elective) {
  const reviews = await db('reviews')
    .where({ electiveId: elective.id, hiddenReason: null })
    .select('term', 'teacher', 'assessment', ...SCORES);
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
