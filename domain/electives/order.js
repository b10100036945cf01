// Orders rows by packing each one's match score, sort value and position into one number below 2^53. Numbers compare
// natively, with no comparator, and a page needs only the largest few.
import { campusMeanOf, recommendedScore } from './ranking.js';
import { averageOf } from './ratings.js';

const POSITIONS = 2 ** 20;
const VALUES = 2 ** 26;
const COUNTS = 2 ** 20;
const TENTHS = 2 ** 6;
const PER_SCORE = VALUES * POSITIONS;

const countOf = (summary) => Math.min(summary.reviewCount, COUNTS - 1);
const tenthsOf = (summary, sum) => Math.round(averageOf(summary[sum], summary.reviewCount) * 10);

const SORT_VALUES = {
  recommended: (summary, campusMean) => Math.floor(recommendedScore(summary, campusMean) * 1e6),
  rating: (summary) => tenthsOf(summary, 'sumOverall') * COUNTS + countOf(summary),
  grading: (summary) => tenthsOf(summary, 'sumGrading') * COUNTS + countOf(summary),
  reviews: (summary) => countOf(summary) * TENTHS + tenthsOf(summary, 'sumOverall'),
};

export const SORTS = Object.keys(SORT_VALUES);

function keysOf({ listed, columns, totals }, sort) {
  const campusMean = campusMeanOf(totals);
  if (columns.get(sort)?.campusMean !== campusMean) {
    const keys = new Float64Array(listed.length);
    const update = ({ summary, position }) =>
      (keys[position] = SORT_VALUES[sort](summary, campusMean) * POSITIONS + (POSITIONS - 1 - position));
    listed.forEach(update);
    columns.set(sort, { campusMean, keys, update });
  }
  return columns.get(sort).keys;
}

/** Puts `key` in place of the least of a heap, which has its least key first. */
function replaceLeast(heap, key) {
  let at = 0;
  for (let child = 1; child < heap.length; child = 2 * at + 1) {
    if (child + 1 < heap.length && heap[child + 1] < heap[child]) child++;
    if (heap[child] >= key) break;
    heap[at] = heap[child];
    at = child;
  }
  heap[at] = key;
}

/** The first `count` of the positions: by `scores`, if given, which count up to `bestScore`, and then by `sort`. */
export function firstInOrder(index, positions, count, { sort, scores, bestScore }) {
  const keys = keysOf(index, sort);
  const best = new Float64Array(Math.min(count, positions.length)).fill(-1);
  if (best.length === 0) return [];
  for (let i = 0, end = positions.length; i < end; i++) {
    const position = positions[i];
    const key = scores ? keys[position] + Math.min(scores[position], bestScore) * PER_SCORE : keys[position];
    if (key > best[0]) replaceLeast(best, key);
  }
  return [...best.sort().reverse()].map((key) => POSITIONS - 1 - (key % POSITIONS));
}
