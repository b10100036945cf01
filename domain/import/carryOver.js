// An imported entry keeps what the portal said in `imported`. Where the two differ, the student corrected it.
import { groupBy } from '../groupBy.js';
import { entriesOf } from '../timetable/entries.js';
import { importedEntries } from './courses.js';

const TIME = ['weekday', 'startPeriod', 'endPeriod'];
const ASPECTS = {
  name: ['name'],
  type: ['type'],
  time: TIME,
  weeks: ['weeks'],
  location: ['location'],
  teacher: ['teacher'],
};
const FIELDS = Object.values(ASPECTS).flat();
// From the surest likeness to the loosest.
const LIKENESSES = [
  FIELDS,
  ['name', 'type', ...TIME, 'weeks'],
  ['name', 'type', ...TIME, 'location'],
  ['name', ...TIME],
  ['name', 'type', 'weeks', 'location'],
  ['name', 'type'],
];

const keyOf = (entry, fields) => JSON.stringify(fields.map((field) => entry[field]));
const differ = (a, b, fields) => keyOf(a, fields) !== keyOf(b, fields);

/** The aspects, such as `time` or `location`, in which two entries differ. */
export const differences = (a, b) => Object.keys(ASPECTS).filter((aspect) => differ(a, b, ASPECTS[aspect]));

function pairUp(fresh, earlier) {
  const pairs = new Map();
  const unpaired = new Set(earlier);
  for (const fields of LIKENESSES) {
    const waiting = groupBy(unpaired, (old) => keyOf(old.imported, fields));
    for (const entry of fresh) {
      const old = !pairs.has(entry) && waiting.get(keyOf(entry, fields))?.shift();
      if (!old) continue;
      pairs.set(entry, old);
      unpaired.delete(old);
    }
  }
  return { pairs, unpaired: [...unpaired] };
}

// A correction holds until the portal itself changes that aspect.
function corrected(entry, old) {
  const held = Object.values(ASPECTS).filter((fields) => !differ(entry, old.imported, fields));
  const mine = { ...entry, ...Object.fromEntries(held.flat().map((field) => [field, old[field]])) };
  // The portal can drop the weeks of a course that the student gave a time, and a session must have some.
  return mine.weekday && mine.weeks.length === 0 ? { ...mine, weeks: old.weeks } : mine;
}

/**
 * Sets what was read against a semester's earlier import. Gives rows of `{ entry, before, leftOut, isGone }`, with the
 * student's notes and corrections applied. A row `isGone` when only the earlier import has it.
 */
export function carryOver(result, semester, newId) {
  const fresh = entriesOf(result);
  const leftOut = new Set(semester.leftOut);
  const { pairs, unpaired } = pairUp(fresh, [...importedEntries(semester), ...leftOut]);
  const listed = fresh.map((read) => {
    const old = pairs.get(read);
    const entry = { ...(old ? corrected(read, old) : read), id: old?.id ?? newId(), notes: old?.notes ?? '' };
    return { entry: { ...entry, source: 'import', imported: read }, before: old, leftOut: leftOut.has(old) };
  });
  // A lab list that failed to load does not mean that the labs were cancelled.
  const mayBeUnseen = (old) => Boolean(result.labsMissing) && old.imported.type !== 'theory';
  const gone = unpaired
    .filter((old) => !leftOut.has(old))
    .map((old) => ({ entry: old, before: old, leftOut: !mayBeUnseen(old), isGone: true }));
  return [...listed, ...gone];
}

/** What a row does to the timetable: `added`, `changed`, `removed` or nothing. */
export function changeOf({ entry, before, leftOut, isGone }) {
  if (leftOut) return isGone ? 'removed' : null;
  if (!before) return 'added';
  return differences(before, entry).length > 0 ? 'changed' : null;
}
