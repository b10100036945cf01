import { entriesOf } from '../timetable/entries.js';
import { termKeyOf } from '../timetable/semester.js';

export const termKeyRead = ({ term, startMonday }) => term?.key ?? (startMonday ? termKeyOf(startMonday) : null);

/**
 * The semester that a timetable belongs in, or null when it is another term's and needs a new one.
 * An empty semester was set up to be filled, so it takes whichever term comes.
 */
export function destinationFor(result, opened, semesters) {
  const key = termKeyRead(result);
  if (!key || key === opened.termKey || entriesOf(opened).length === 0) return opened;
  return semesters.findLast(({ termKey }) => termKey === key) ?? null;
}
