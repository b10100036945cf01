// A query's filters. Each is off while its value is missing, false or an empty list.
import { createColumn, keepAllowed } from './columns.js';
import { assessmentOf, averageOf, GOOD_AVERAGE, hasFewReviews, LIGHT_WORKLOAD } from './ratings.js';

export const listOf = (value) => (Array.isArray(value) ? value : [value ?? []].flat());

const isSet = (value) => (Array.isArray(value) ? value.length > 0 : value === 0 || Boolean(value));

// The average shown is the one compared, so a course that shows 4.0 passes "4.0 or more".
const shown =
  (sum) =>
  ({ summary }) =>
    averageOf(summary[sum], summary.reviewCount);
const atLeast = (average, limit) => average !== null && average >= limit;
const atMost = (average, limit) => average !== null && average <= limit;
const isAmong = (value, chosen) => listOf(chosen).includes(value);

/** A credit, or a range as text, since a column tells its values apart by identity. */
const creditsOf = ({ elective: { credit, creditMax } }) => (creditMax ? `${credit} ${creditMax}` : credit);

function offersCredit(credits, chosen) {
  if (typeof credits !== 'string') return isAmong(credits, chosen);
  const [least, most] = credits.split(' ').map(Number);
  return listOf(chosen).some((credit) => least <= credit && credit <= most);
}

const RATING_FILTERS = {
  minGrading: [shown('sumGrading'), atLeast],
  minOverall: [shown('sumOverall'), atLeast],
  maxWorkload: [shown('sumWorkload'), atMost],
  enoughReviews: [({ summary }) => hasFewReviews(summary), (hasFew) => !hasFew],
};

/** For each filter that needs no offering: the value that it reads of a row, and whether a choice allows that value. */
const COURSE_FILTERS = {
  ...RATING_FILTERS,
  assessment: [({ elective, summary }) => assessmentOf(elective, summary), isAmong],
  credit: [creditsOf, offersCredit],
  department: [({ elective }) => elective.department, isAmong],
  category: [({ elective }) => elective.category, isAmong],
};

export const readsRatings = (name) => name in RATING_FILTERS;

const FILTER_NAMES = [...Object.keys(COURSE_FILTERS), 'weekday', 'timeOfDay', 'fits'];

/** The one-tap chips. "Mixed" assessment may hold an exam, so "No exam" leaves it out. */
export const QUICK_FILTERS = {
  gradesWell: { name: 'minGrading', value: GOOD_AVERAGE },
  wellTaught: { name: 'minOverall', value: GOOD_AVERAGE },
  noExam: { name: 'assessment', value: ['paper', 'project', 'attendance'] },
  lightWorkload: { name: 'maxWorkload', value: LIGHT_WORKLOAD },
  fits: { name: 'fits', value: true },
};

export const activeFilters = (query) => FILTER_NAMES.filter((name) => isSet(query[name]));

export function isQuickFilterOn(query, { name, value }) {
  const [chosen, wanted] = [listOf(query[name]), listOf(value)];
  return chosen.length === wanted.length && wanted.every((item) => chosen.includes(item));
}

/** Narrows the positions by every filter that needs no offering. */
export function keepPassing({ listed, columns }, query, positions) {
  for (const name in COURSE_FILTERS) {
    if (!isSet(query[name])) continue;
    const [valueOf, allows] = COURSE_FILTERS[name];
    if (!columns.has(name)) columns.set(name, createColumn(listed, valueOf));
    const { codes, values } = columns.get(name);
    const allowed = new Uint8Array(values.map((value) => allows(value, query[name])));
    positions = keepAllowed(positions, codes, allowed);
  }
  return positions;
}
