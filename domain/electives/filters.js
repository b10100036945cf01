// A query's filters. Each is off while its value is missing, false or an empty list.
import { ASSESSMENTS } from '../schemas/elective.js';
import { MAX_SCORE } from '../schemas/review.js';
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

/** Tests whether an offering meets on a chosen weekday at a chosen time of day; undefined if neither is chosen. */
export function offeringTest(query, bells, termKey) {
  const [weekdays, times] = [listOf(query.weekday), listOf(query.timeOfDay)];
  if (weekdays.length + times.length === 0) return undefined;
  const isChosen = (meeting) =>
    (weekdays.length === 0 || weekdays.includes(meeting.weekday)) &&
    (times.length === 0 || times.includes(timeOfDayOf(meeting, bells)));
  return (offering) => (!termKey || isInTerm(offering, termKey)) && offering.meetings.some(isChosen);
}

/** One bit for each method and one for none, since comparing a row's text costs more than all its other tests. */
export const assessmentBit = (assessment) => 1 << (ASSESSMENTS.indexOf(assessment) + 1);

/** What `passes` compares a row with. A filter that is off gets a limit that every row meets. */
export function limitsOf(query) {
  const choices = (name) => (isSet(query[name]) ? listOf(query[name]) : null);
  const needsRating = [query.minGrading, query.minOverall, query.maxWorkload].some(isSet);
  return {
    reviews: query.enoughReviews ? ENOUGH_REVIEWS : Number(needsRating),
    // Rows hold the averages shown, in tenths, so a course that shows 4.0 passes "4.0 or more".
    grading: (query.minGrading ?? 0) * 10,
    overall: (query.minOverall ?? 0) * 10,
    workload: (query.maxWorkload ?? MAX_SCORE) * 10,
    assessmentBits: choices('assessment')?.reduce((bits, choice) => bits | assessmentBit(choice), 0) ?? ~0,
    departments: choices('department'),
    categories: choices('category'),
    credits: choices('credit'),
  };
}

function offersCredit(row, credits) {
  for (let i = 0; i < credits.length; i++)
    if (row.leastCredit <= credits[i] && credits[i] <= row.mostCredit) return true;
  return false;
}

/** Every filter that needs no offering, in one expression, because it runs for each row of each search. */
export const passes = (row, limits) =>
  (row.assessmentBit & limits.assessmentBits) !== 0 &&
  row.reviewCount >= limits.reviews &&
  row.gradingTenths >= limits.grading &&
  row.overallTenths >= limits.overall &&
  row.workloadTenths <= limits.workload &&
  (!limits.credits || offersCredit(row, limits.credits)) &&
  (!limits.departments || limits.departments.includes(row.department)) &&
  (!limits.categories || limits.categories.includes(row.category));
