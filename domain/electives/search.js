// The one search, filter and ranking function. The backend answers `GET /electives` with it; the app runs it offline.
import { textIndexOf } from './electiveIndex.js';
import { activeFilters, limitsOf, offeringTest, passes } from './filters.js';
import { firstInOrder } from './order.js';
import { campusMeanOf } from './ranking.js';
import { BEST_GUESS, scoreText } from './text/textIndex.js';

const KNOWN_TIME_GROUP = 64;

const scoresFor = (index, query) => (query.q?.trim() ? scoreText(textIndexOf(index), query.q) : null);

function select(index, query, scores, checker) {
  const isWanted = offeringTest(query, index.bells, checker?.termKey);
  const placeOf = (row) => checker?.placeOf(row.elective, isWanted);
  const limits = limitsOf(query);
  const mustFit = Boolean(query.fits && checker);
  const rows = [];
  const timeUnknown = new Set();
  for (let position = 0; position < index.listed.length; position++) {
    if (scores && scores[position] === 0) continue;
    const row = index.listed[position];
    if (!passes(row, limits) || (isWanted && !row.elective.offerings.some(isWanted))) continue;
    const fit = mustFit ? placeOf(row).fit : 'fits';
    if (fit === 'unknown') timeUnknown.add(row);
    if (fit === 'unknown' ? query.includeTimeUnknown : fit !== 'clashes') rows.push(row);
  }
  return { rows, placeOf, timeUnknown };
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
  const scores = scoresFor(index, query);
  const { rows, placeOf, timeUnknown } = select(index, query, scores, checker);
  const sort = query.sort ?? 'recommended';
  // A chosen sort outranks how well the text matches, except that guesses still come last.
  const bestMatch = sort === 'recommended' ? Infinity : BEST_GUESS + 1;
  const listsUnknown = query.includeTimeUnknown && timeUnknown.size > 0;
  const groupOf = (row) =>
    (scores ? Math.min(scores[row.position], bestMatch) : 0) +
    (listsUnknown && !timeUnknown.has(row) ? KNOWN_TIME_GROUP : 0);

  const positions = firstInOrder(rows, offset + limit, { sort, campusMean: campusMeanOf(index.totals), groupOf });
  const items = positions.slice(offset).map((position) => {
    const row = index.listed[position];
    return { elective: row.elective, summary: row.summary, ...placeOf(row) };
  });
  return { items, total: rows.length, timeUnknownCount: timeUnknown.size };
}

/**
 * For a query with no results: `filters` lists `{ name, total }` for each filter whose removal alone brings some
 * back, most first, and `unfiltered` counts what the text matches with no filter at all.
 */
export function waysToLoosen(index, query, { checker } = {}) {
  const scores = scoresFor(index, query);
  const totalOf = (loosened) => select(index, loosened, scores, checker).rows.length;
  const filters = activeFilters(query)
    .map((name) => ({ name, total: totalOf({ ...query, [name]: undefined }) }))
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total);
  return { filters, unfiltered: totalOf({}) };
}
