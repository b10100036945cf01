// The one search, filter and ranking function. The backend answers `GET /electives` with it; the app runs it offline.
import { keepAllowed } from './columns.js';
import { textIndexOf } from './electiveIndex.js';
import { activeFilters, keepPassing, offeringTest } from './filters.js';
import { firstByScore, positionsInOrder } from './order.js';
import { BEST_GUESS, BEST_SCORE, scoreText } from './text/textIndex.js';

const IS_MATCH = new Uint8Array(BEST_SCORE + 1).fill(1, 1);

/** The positions that the text matches, in the query's order, with every row's score if there is a text. */
function matchesOf(index, { q, sort = 'recommended' }) {
  const positions = positionsInOrder(index, sort);
  if (!q?.trim()) return { positions };
  const scores = scoreText(textIndexOf(index), q);
  // A chosen sort outranks how well the text matches, except that guesses still come last.
  const bestScore = sort === 'recommended' ? BEST_SCORE : BEST_GUESS + 1;
  return { positions: keepAllowed(positions, scores, IS_MATCH), scores, bestScore };
}

/** The positions that pass every filter. Under `fits`, those of unknown time are set apart. */
function select(index, query, matches, checker) {
  const isWanted = offeringTest(query, index.bells, checker?.termKey);
  const placeAt = (position) => checker?.placeOf(index.listed[position].elective, isWanted);
  const timeUnknown = [];
  let positions = keepPassing(index, query, matches.positions);
  if (isWanted) positions = positions.filter((at) => index.listed[at].elective.offerings.some(isWanted));
  if (query.fits && checker) {
    positions = positions.filter((position) => {
      const { fit } = placeAt(position);
      if (fit === 'unknown') timeUnknown.push(position);
      return fit === 'fits' || fit === 'taking';
    });
  }
  const groups = query.includeTimeUnknown ? [positions, timeUnknown] : [positions];
  const total = groups.reduce((sum, group) => sum + group.length, 0);
  return { groups, total, placeAt, timeUnknownCount: timeUnknown.length };
}

/**
 * Gives `{ items: [{ elective, summary, fit, offering }], total, timeUnknownCount }` for one page.
 *
 * `query` holds any of `q`, `sort` (one of SORTS), the thresholds `minGrading`, `minOverall` and `maxWorkload`, the
 * switch `enoughReviews`, and `assessment`, `credit`, `department`, `category`, `weekday` and `timeOfDay`, each one
 * value or a list of alternatives. With a `checker` from createFitChecker, `fits` leaves out clashes and counts
 * courses of unknown time apart; `includeTimeUnknown` lists those after the rest.
 */
export function searchElectives(index, query, { offset = 0, limit = 20, checker } = {}) {
  const matches = matchesOf(index, query);
  const { groups, total, placeAt, timeUnknownCount } = select(index, query, matches, checker);
  const { scores, bestScore } = matches;
  const firstOf = (group, count) => (scores ? firstByScore(group, scores, bestScore, count) : group.slice(0, count));
  const first = groups.reduce((found, group) => [...found, ...firstOf(group, offset + limit - found.length)], []);
  const items = first.slice(offset).map((position) => {
    const { elective, summary } = index.listed[position];
    return { elective, summary, ...placeAt(position) };
  });
  return { items, total, timeUnknownCount };
}

/**
 * For a query with no results: `filters` lists `{ name, total }` for each filter whose removal alone brings some
 * back, most first, and `unfiltered` counts what the text matches with no filter at all.
 */
export function waysToLoosen(index, query, { checker } = {}) {
  const matches = matchesOf(index, query);
  const totalOf = (loosened) => select(index, loosened, matches, checker).total;
  const filters = activeFilters(query)
    .map((name) => ({ name, total: totalOf({ ...query, [name]: undefined }) }))
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total);
  return { filters, unfiltered: totalOf({}) };
}
