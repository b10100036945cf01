import { nameKeyOf } from '../electives/sameCourse.js';
import { entriesOf } from '../timetable/entries.js';
import { termKeyOf } from '../timetable/semester.js';
import { importedEntries } from './courses.js';

export const termKeyRead = ({ term, startMonday }) => term?.key ?? (startMonday ? termKeyOf(startMonday) : null);

// Several portals name no term. A few courses run on from term to term, but most do not.
function hasOtherCourses(result, semester) {
  const known = new Set(importedEntries(semester).map((entry) => nameKeyOf(entry.imported)));
  const read = [...new Set(entriesOf(result).map(nameKeyOf))];
  return known.size > 0 && read.filter((key) => known.has(key)).length < read.length / 2;
}

/**
 * The semester that a timetable belongs in, or null when it is another term's and needs a new one.
 * An empty semester was set up to be filled, so it takes any term that has none yet.
 */
export function destinationFor(result, opened, semesters) {
  const key = termKeyRead(result);
  if (!key) return hasOtherCourses(result, opened) ? null : opened;
  const own = [...semesters, opened].findLast(({ termKey }) => termKey === key);
  return own ?? (entriesOf(opened).length === 0 ? opened : null);
}

/** Where the portal gives no first Monday, the semester's own is trusted only for a term that was imported before. */
export const isMondayInDoubt = ({ startMonday, term }, { imported, termKey }) =>
  !startMonday && (!imported || (term?.key ?? termKey) !== termKey);
