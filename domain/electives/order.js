// Each order is kept sorted as ratings change, so a search only has to leave rows out. A row's sort value and position
// are packed into one number below 2^53, since numbers sort natively, with no comparator.
import { campusMeanOf, recommendedScore } from './ranking.js';
import { averageOf } from './ratings.js';

const POSITIONS = 2 ** 20;
const COUNTS = 2 ** 20;
const TENTHS = 2 ** 6;

const countOf = (summary) => Math.min(summary.reviewCount, COUNTS - 1);
const tenthsOf = (summary, sum) => Math.round(averageOf(summary[sum], summary.reviewCount) * 10);

const SORT_VALUES = {
  recommended: (summary, campusMean) => Math.floor(recommendedScore(summary, campusMean) * 1e6),
  rating: (summary) => tenthsOf(summary, 'sumOverall') * COUNTS + countOf(summary),
  grading: (summary) => tenthsOf(summary, 'sumGrading') * COUNTS + countOf(summary),
  reviews: (summary) => countOf(summary) * TENTHS + tenthsOf(summary, 'sumOverall'),
};

export const SORTS = Object.keys(SORT_VALUES);

function createOrder(listed, valueOf) {
  const keyOf = ({ summary, position }) => valueOf(summary) * POSITIONS + (POSITIONS - 1 - position);
  const keys = new Float64Array(listed.map(keyOf));
  const positions = Uint32Array.from(keys.slice().sort().reverse(), (key) => POSITIONS - 1 - (key % POSITIONS));

  function update(row) {
    const key = (keys[row.position] = keyOf(row));
    let at = positions.indexOf(row.position);
    for (; at > 0 && keys[positions[at - 1]] < key; at--) positions[at] = positions[at - 1];
    for (; at + 1 < positions.length && keys[positions[at + 1]] > key; at++) positions[at] = positions[at + 1];
    positions[at] = row.position;
  }

  return { positions, update };
}

/** The positions of all listed rows, best first. The caller must not change them. */
export function positionsInOrder({ listed, columns, totals }, sort) {
  const campusMean = campusMeanOf(totals);
  if (columns.get(sort)?.campusMean !== campusMean)
    columns.set(sort, { campusMean, ...createOrder(listed, (summary) => SORT_VALUES[sort](summary, campusMean)) });
  return columns.get(sort).positions;
}

/** The first `count` positions when higher scores, counted up to `bestScore`, go first and ties keep their order. */
export function firstByScore(positions, scores, bestScore, count) {
  const groups = Array.from({ length: bestScore + 1 }, () => []);
  for (let i = 0, end = positions.length; i < end; i++) {
    const score = scores[positions[i]];
    const group = groups[score < bestScore ? bestScore - score : 0];
    if (group.length < count) group.push(positions[i]);
  }
  return [].concat(...groups).slice(0, count);
}
