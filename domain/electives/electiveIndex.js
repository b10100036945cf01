// The catalogue held ready for searching, in the backend and on the device alike.
import { NO_REVIEWS } from './ratings.js';
import { createTextIndex } from './text/textIndex.js';

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

// Ties fall back on this order, so every process and phone lists the same catalogue alike.
const byCode = (a, b) => compareText(a.code, b.code) || compareText(a.id, b.id);

/**
 * Indexes electives, each with its `searchKeys`, as yet unrated. Archived ones can be looked up but are never listed.
 * `bells` is the campus's table, which the time-of-day filter reads.
 */
export function createElectiveIndex(electives, { bells = [] } = {}) {
  const rows = [...electives].sort(byCode).map((elective) => ({ elective, summary: NO_REVIEWS, position: -1 }));
  const listed = rows.filter((row) => !row.elective.archived);
  listed.forEach((row, position) => (row.position = position));
  return {
    bells,
    listed,
    rowsById: new Map(rows.map((row) => [row.elective.id, row])),
    totals: { reviewCount: 0, sumOverall: 0, sumGrading: 0 },
    // What each filter and each order reads of the listed rows. Made on first use, and each has an `update(row)`.
    columns: new Map(),
    text: null,
  };
}

/** Replaces one elective's rating summary. An id that the catalogue lacks is ignored. */
export function setSummary({ rowsById, totals, columns }, electiveId, summary) {
  const row = rowsById.get(electiveId);
  if (!row) return;
  totals.reviewCount += summary.reviewCount - row.summary.reviewCount;
  totals.sumOverall += summary.sumOverall - row.summary.sumOverall;
  totals.sumGrading += summary.sumGrading - row.summary.sumGrading;
  row.summary = summary;
  if (!row.elective.archived) columns.forEach((column) => column.update(row));
}

/** `{ elective, summary }`, or undefined. */
export function findElective(index, electiveId) {
  const row = index.rowsById.get(electiveId);
  return row && { elective: row.elective, summary: row.summary };
}

/** Built on first use, because browsing and filtering need no words. Call it early to spare the first search. */
export const textIndexOf = (index) => (index.text ??= createTextIndex(index.listed.map((row) => row.elective)));
