// The one search, filter and ranking function. The backend answers `GET /electives` with it; the app runs it offline.
import { keepAllowed } from './columns.js';
import { textIndexOf } from './electiveIndex.js';
import { activeFilters, keepPassing, readsRatings } from './filters.js';
import { taughtBy, teacherAmong, teachersNamedBy } from './namedTeachers.js';
import { firstByScore, positionsInOrder } from './order.js';
import { BEST_GUESS, BEST_SCORE, scoreText } from './text/textIndex.js';
import { offeringTest, splitByTime } from './timeFilters.js';

const IS_MATCH = new Uint8Array(BEST_SCORE + 1).fill(1, 1);

/** The positions that the text matches, in the query's order, with every row's score if there is a text. */
function matchesOf(index, { q, sort = 'recommended' }) {
  const positions = positionsInOrder(index, sort);
  if (!q?.trim()) return { positions };
  const scores = scoreText(textIndexOf(index), q);
  // A chosen sort outranks how well the text matches, except that guesses still come last.
  const bestScore = sort === 'recommended' ? BEST_SCORE : BEST_GUESS + 1;
  return {
    positions: keepAllowed(positions, scores, IS_MATCH),
    scores,
    bestScore,
    teachersAt: teachersNamedBy(index, q),
  };
}

/** The positions that pass every filter, in groups: under `fits`, those of unknown time may follow the rest. */
function select(index, query, matches, checker) {
  const passing = keepPassing(index, query, matches.positions);
  const { known, unknown } = splitByTime(index, query, passing, checker, matches.teachersAt);
  const groups = query.includeTimeUnknown ? [known, unknown] : [known];
  return { groups, total: groups.reduce((sum, group) => sum + group.length, 0), timeUnknownCount: unknown.length };
}

/**
 * Gives `{ items: [{ elective, summary, isGuess, teacher, fit, offering }], total, timeUnknownCount }` for one page.
 * `teacher` is one whom the text names, and then only that teacher's offerings are fitted and filtered.
 *
 * `query` holds any of `q`, `sort` (one of SORTS), the thresholds `minGrading`, `minOverall` and `maxWorkload`, the
 * switch `enoughReviews`, and `assessment`, `credit`, `department`, `category`, `weekday` and `timeOfDay`, each one
 * value or a list of alternatives. With a `checker` from createFitChecker, `fits` leaves out clashes and counts
 * courses of unknown time apart; `includeTimeUnknown` lists those after the rest.
 */
export function searchElectives(index, query, { offset = 0, limit = 20, checker } = {}) {
  const matches = matchesOf(index, query);
  const { groups, total, timeUnknownCount } = select(index, query, matches, checker);
  const { scores, bestScore, teachersAt } = matches;
  const firstOf = (group, count) => (scores ? firstByScore(group, scores, bestScore, count) : group.slice(0, count));
  const first = groups.reduce((found, group) => [...found, ...firstOf(group, offset + limit - found.length)], []);
  const isWanted = offeringTest(query, index.bells, checker?.termKey);
  const items = first.slice(offset).map((position) => {
    const { elective, summary } = index.listed[position];
    const people = teachersAt?.(position);
    const place = checker?.placeOf(elective, taughtBy(people, isWanted));
    const teacher = people && (teacherAmong(people, place?.offering) ?? people[0]);
    return { elective, summary, isGuess: scores?.[position] <= BEST_GUESS, teacher, ...place };
  });
  return { items, total, timeUnknownCount };
}

/**
 * For a query with no results: `ways` lists `{ names, total }` for each filter whose removal alone brings some back,
 * most first, or else for one set that must go together. `unfiltered` counts what the text matches with no filter,
 * and `isUnrated` says that it fails a rating filter because none of that has a review.
 */
export function waysToLoosen(index, query, { checker } = {}) {
  const matches = matchesOf(index, query);
  const active = activeFilters(query);
  function dropping(names) {
    const loosened = { ...query, ...Object.fromEntries(names.map((name) => [name, undefined])) };
    return { names, total: select(index, loosened, matches, checker).total };
  }
  function fewestDropped(way, name) {
    const stricter = dropping(way.names.filter((other) => other !== name));
    return stricter.total > 0 ? stricter : way;
  }

  const all = dropping(active);
  if (all.total === 0) return { ways: [], unfiltered: 0 };
  const single = active.map((name) => dropping([name])).filter(({ total }) => total > 0);
  // From the last filter back, so that fitting the timetable is given up only if it must be.
  const ways = single.length > 0 ? single : [active.reduceRight(fewestDropped, all)];
  const isUnrated =
    active.some(readsRatings) &&
    matches.positions.every((position) => index.listed[position].summary.reviewCount === 0);
  return { ways: ways.sort((a, b) => b.total - a.total), unfiltered: all.total, isUnrated };
}
