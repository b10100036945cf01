// The catalogue held ready for searching, in the backend and on the device alike.
import { assessmentBit } from './filters.js';
import { meritOf } from './ranking.js';
import { assessmentOf, averagesOf, NO_REVIEWS } from './ratings.js';
import { createTextIndex } from './text/textIndex.js';

const TOTALLED = ['reviewCount', 'sumOverall', 'sumGrading'];

const inTenths = (average) => Math.round((average ?? 0) * 10);

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

// Ties fall back on this order, so every process and phone lists the same catalogue alike.
const byCode = (a, b) => compareText(a.code, b.code) || compareText(a.id, b.id);

// Filters read only these flat fields, which all rows hold in one shape.
const unratedRow = (elective) => ({
  elective,
  summary: NO_REVIEWS,
  position: -1,
  department: elective.department,
  category: elective.category,
  leastCredit: elective.credit ?? NaN,
  mostCredit: elective.creditMax ?? elective.credit ?? NaN,
  assessmentBit: assessmentBit(assessmentOf(elective, NO_REVIEWS)),
  reviewCount: 0,
  overallTenths: 0,
  gradingTenths: 0,
  workloadTenths: 0,
  merit: 0,
});

/**
 * Indexes electives, each with its `searchKeys`, as yet unrated. Archived ones can be looked up but are never listed.
 * `bells` is the campus's table, which the time-of-day filter reads.
 */
export function createElectiveIndex(electives, { bells = [] } = {}) {
  const rows = [...electives].sort(byCode).map(unratedRow);
  const listed = rows.filter((row) => !row.elective.archived);
  listed.forEach((row, position) => (row.position = position));
  return {
    bells,
    listed,
    rowsById: new Map(rows.map((row) => [row.elective.id, row])),
    totals: { reviewCount: 0, sumOverall: 0, sumGrading: 0 },
    text: null,
  };
}

/** Replaces one elective's rating summary, in constant time. An id that the catalogue lacks is ignored. */
export function setSummary(index, electiveId, summary) {
  const row = index.rowsById.get(electiveId);
  if (!row) return;
  for (const field of TOTALLED) index.totals[field] += summary[field] - row.summary[field];
  const averages = averagesOf(summary);
  row.summary = summary;
  row.assessmentBit = assessmentBit(assessmentOf(row.elective, summary));
  row.reviewCount = summary.reviewCount;
  row.overallTenths = inTenths(averages.avgOverall);
  row.gradingTenths = inTenths(averages.avgGrading);
  row.workloadTenths = inTenths(averages.avgWorkload);
  row.merit = meritOf(summary);
}

/** `{ elective, summary }`, or undefined. */
export function findElective(index, electiveId) {
  const row = index.rowsById.get(electiveId);
  return row && { elective: row.elective, summary: row.summary };
}

/** Built on first use, because browsing and filtering need no words. Call it early to spare the first search. */
export const textIndexOf = (index) => (index.text ??= createTextIndex(index.listed.map((row) => row.elective)));
