// An imported entry keeps what the portal said in `imported`. Where the two differ, the student corrected it.
import { entriesOf } from '../timetable/entries.js';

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
    const waiting = new Map();
    for (const old of unpaired) {
      const key = keyOf(old.imported, fields);
      if (waiting.has(key)) waiting.get(key).push(old);
      else waiting.set(key, [old]);
    }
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
  return { ...entry, ...Object.fromEntries(held.flat().map((field) => [field, old[field]])) };
}

/**
 * Sets freshly read entries against a semester's earlier import. Gives `rows`, each `{ entry, before, leftOut }` with
 * the student's notes and corrections applied, and the entries that are `removed`.
 */
export function carryOver(fresh, semester, newId) {
  const leftOut = new Set(semester.leftOut);
  const earlier = [...entriesOf(semester).filter(({ source }) => source === 'import'), ...leftOut];
  const { pairs, unpaired } = pairUp(fresh, earlier);
  const rows = fresh.map((read) => {
    const old = pairs.get(read);
    const entry = { ...(old ? corrected(read, old) : read), id: old?.id ?? newId(), notes: old?.notes ?? '' };
    return { entry: { ...entry, source: 'import', imported: read }, before: old, leftOut: leftOut.has(old) };
  });
  return { rows, removed: unpaired.filter((old) => !leftOut.has(old)) };
}
