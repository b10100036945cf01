// Orders rows by packing each one's group, sort value and position into one number below 2^53. Numbers sort
// natively, with no comparator, and a page needs only the largest few.
import { recommendedScore } from './ranking.js';

const POSITIONS = 2 ** 20;
const VALUES = 2 ** 26;
const COUNTS = 2 ** 20;
const TENTHS = 2 ** 6;

const countOf = (row) => Math.min(row.reviewCount, COUNTS - 1);

const SORT_VALUES = {
  recommended: (row, campusMean) => Math.floor(recommendedScore(row.merit, row.reviewCount, campusMean) * 1e6),
  rating: (row) => row.overallTenths * COUNTS + countOf(row),
  grading: (row) => row.gradingTenths * COUNTS + countOf(row),
  reviews: (row) => countOf(row) * TENTHS + row.overallTenths,
};

export const SORTS = Object.keys(SORT_VALUES);

/** The positions of the first `count` rows: higher groups (below 128) first, and within a group by `sort`. */
export function firstInOrder(rows, count, { sort, campusMean, groupOf }) {
  const valueOf = SORT_VALUES[sort];
  const wanted = Math.min(count, rows.length);
  if (wanted === 0) return [];
  // Holds up to twice the page. Each time it fills, the worse half goes and the bar for entry rises.
  const best = new Float64Array(wanted * 2);
  let free = best.length;
  let bar = 0;
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i];
    const key = (groupOf(row) * VALUES + valueOf(row, campusMean)) * POSITIONS + (POSITIONS - 1 - row.position);
    if (key < bar) continue;
    best[--free] = key;
    if (free > 0) continue;
    bar = best.sort()[wanted];
    free = wanted;
  }
  return Array.from(best.sort().subarray(wanted).reverse(), (key) => POSITIONS - 1 - (key % POSITIONS));
}
