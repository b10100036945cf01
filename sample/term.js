import { mondayOf, plusDays } from '../domain/time/dates.js';
import { termKeyOf } from '../domain/timetable/semester.js';

/** The sample campus is always in its fourth teaching week, so that Today has classes whenever it is tried. */
export function sampleTerm(today) {
  const startMonday = plusDays(mondayOf(today), -21);
  return { key: termKeyOf(startMonday), startMonday, weekCount: 20 };
}
