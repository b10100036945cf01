// The catalogue held ready for searching, in the backend and on the device alike.
import { NO_REVIEWS } from './ratings.js';
import { textIndexSteps } from './text/fields.js';

/** Up to this many changes, moving each row costs less than sorting afresh. */
const FEW_CHANGES = 20;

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
    judged: null,
    text: null,
    textSteps: textIndexSteps(listed.map((row) => row.elective)),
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

/** Sets many summaries, each with its elective's `id`. If they are `full`, every other elective has no reviews. */
export function setSummaries(index, summaries, { full }) {
  if (full || summaries.length > FEW_CHANGES) index.columns.clear();
  if (full) index.rowsById.forEach((row, id) => row.summary !== NO_REVIEWS && setSummary(index, id, NO_REVIEWS));
  for (const summary of summaries) setSummary(index, summary.id, summary);
}

/** `{ elective, summary }`, or undefined. */
export function findElective(index, electiveId) {
  const row = index.rowsById.get(electiveId);
  return row && { elective: row.elective, summary: row.summary };
}

/** Indexes the words of a few more rows, and tells whether all are done. Browsing and filtering need no words. */
export const prepareText = (index) => Boolean((index.text ??= index.textSteps.next().value));

export function textIndexOf(index) {
  while (!prepareText(index));
  return index.text;
}
