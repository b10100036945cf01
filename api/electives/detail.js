import { LRUCache } from 'lru-cache';
import { breakdownOf } from '../../domain/reviews/breakdown.js';
import { summaryOf } from '../../domain/reviews/summary.js';
import { SCORES } from '../../domain/schemas/review.js';
import { notFound } from '../http/errors.js';
import { jsonBytes } from './jsonList.js';
import { presentElective } from './listing.js';

const REMEMBERED_BYTES = 16 * 1024 * 1024;

/** Gives a function from an elective's id to its detail. Popular courses are both the most read and the most work. */
export function detailReader(db, mirror) {
  const details = new LRUCache({ maxSize: REMEMBERED_BYTES, sizeCalculation: (bytes) => bytes.length });

  return async (id) => {
    const elective = mirror.electives.get(id);
    if (!elective) throw notFound('elective');
    const key = `${id} ${mirror.revisions.catalogue} ${mirror.ratingOf(id).revision}`;
    if (details.has(key)) return details.get(key);

    const reviews = await db('reviews')
      .where({ electiveId: id, hiddenReason: null })
      .select('term', 'teacher', 'assessment', ...SCORES);
    const detail = jsonBytes({ ...presentElective(elective, summaryOf(reviews)), ...breakdownOf(reviews) });
    details.set(key, detail);
    return detail;
  };
}
