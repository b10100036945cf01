// A query's filters. Each is off while its value is missing, false or an empty list.
import { isInTerm, timeOfDayOf } from './meetings.js';
import { ENOUGH_REVIEWS, GOOD_AVERAGE, LIGHT_WORKLOAD } from './ratings.js';

const FILTER_NAMES = [
  'minGrading',
  'minOverall',
  'maxWorkload',
  'enoughReviews',
  'assessment',
  'credit',
  'department',
  'category',
  'weekday',
  'timeOfDay',
  'fits',
];

/** The one-tap chips. "Mixed" assessment may hold an exam, so "No exam" leaves it out. */
export const QUICK_FILTERS = {
  gradesWell: { name: 'minGrading', value: GOOD_AVERAGE },
  wellTaught: { name: 'minOverall', value: GOOD_AVERAGE },
  noExam: { name: 'assessment', value: ['paper', 'project', 'attendance'] },
  lightWorkload: { name: 'maxWorkload', value: LIGHT_WORKLOAD },
  fits: { name: 'fits', value: true },
};

const listOf = (value) => [value ?? []].flat();

const isSet = (value) => (Array.isArray(value) ? value.length > 0 : value === 0 || Boolean(value));

export const activeFilters = (query) => FILTER_NAMES.filter((name) => isSet(query[name]));

export function isQuickFilterOn(query, { name, value }) {
  const [chosen, wanted] = [listOf(query[name]), listOf(value)];
  return chosen.length === wanted.length && wanted.every((item) => chosen.includes(item));
}

const oneOf = (value, read) => {
  const choices = listOf(value);
  return (row) => choices.includes(read(row));
};

// Thresholds compare the averages shown, so a course that shows 4.0 passes "4.0 or more".
const ROW_TESTS = {
  minGrading: (least) => (row) => row.reviewCount > 0 && row.avgGrading >= least,
  minOverall: (least) => (row) => row.reviewCount > 0 && row.avgOverall >= least,
  maxWorkload: (most) => (row) => row.reviewCount > 0 && row.avgWorkload <= most,
  enoughReviews: () => (row) => row.reviewCount >= ENOUGH_REVIEWS,
  assessment: (value) => oneOf(value, (row) => row.assessment),
  department: (value) => oneOf(value, (row) => row.department),
  category: (value) => oneOf(value, (row) => row.category),
  credit(value) {
    const credits = listOf(value);
    return (row) => credits.some((credit) => row.leastCredit <= credit && credit <= row.mostCredit);
  },
};

/** Tests whether an offering meets on a chosen weekday at a chosen time of day; undefined if neither is chosen. */
export function offeringTest(query, bells, termKey) {
  const [weekdays, times] = [listOf(query.weekday), listOf(query.timeOfDay)];
  if (weekdays.length + times.length === 0) return undefined;
  const isChosen = (meeting) =>
    (weekdays.length === 0 || weekdays.includes(meeting.weekday)) &&
    (times.length === 0 || times.includes(timeOfDayOf(meeting, bells)));
  return (offering) => (!termKey || isInTerm(offering, termKey)) && offering.meetings.some(isChosen);
}

/** The tests that a row must pass, cheapest first. "Fits" is the search's own, since it also counts the unknown. */
export function rowTests(query, isWantedOffering) {
  const tests = activeFilters(query)
    .filter((name) => ROW_TESTS[name])
    .map((name) => ROW_TESTS[name](query[name]));
  return isWantedOffering ? [...tests, (row) => row.elective.offerings.some(isWantedOffering)] : tests;
}
