// Builders for this folder's tests.
import { searchKeysOf } from '../../../api/electives/searchKeys.js';
import campus from '../../../campus.json' with { type: 'json' };
import { range } from '../../timetable/numbers.js';
import { createElectiveIndex, setSummary } from '../electiveIndex.js';
import { searchElectives } from '../search.js';

export const TERM = '2025-2026-1';
export const bells = campus.bells.slice(0, 12);

export const rated = (reviewCount, overall, grading = overall, workload = 3) => ({
  reviewCount,
  sumOverall: Math.round(reviewCount * overall),
  sumGrading: Math.round(reviewCount * grading),
  sumWorkload: Math.round(reviewCount * workload),
  reportedAssessment: null,
});

export const meeting = (weekday, startPeriod, endPeriod, weeks = range(1, 16)) => ({
  weekday,
  startPeriod,
  endPeriod,
  weeks,
});

export const offering = (meetings, fields) => ({ term: TERM, teacher: '', location: '', meetings, ...fields });

export const course = (name, { teacher = '', ...fields } = {}) => ({
  id: name,
  code: '',
  name,
  altName: '',
  credit: 2,
  creditMax: null,
  department: '',
  category: '',
  assessment: null,
  archived: false,
  offerings: [offering([], { teacher })],
  ...fields,
});

export const semester = (sessions, fields) => ({
  termKey: TERM,
  startMonday: '2025-09-01',
  weekCount: 18,
  bells,
  sessions: sessions.map((session) => ({ name: 'Calculus', ...session })),
  unscheduled: [],
  ...fields,
});

/** Indexes courses, rating those that carry a `summary`. */
export function indexOf(courses) {
  const index = createElectiveIndex(
    courses.map((elective) => ({ ...elective, searchKeys: searchKeysOf(elective) })),
    { bells },
  );
  for (const { id, summary } of courses) if (summary) setSummary(index, id, summary);
  return index;
}

export const namesFound = (index, query, options) =>
  searchElectives(index, query, { limit: 100, ...options }).items.map(({ elective }) => elective.name);
