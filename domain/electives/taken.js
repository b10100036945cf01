import { entriesOf } from '../timetable/entries.js';
import { byStart, lastDayOf } from '../timetable/semester.js';
import { evidenceFor, nameKeyOf } from './sameCourse.js';

/** Of the electives that share an entry's name, the one most likely to be it. Teachers change, so none is ruled out. */
function likeliest(electives, entry) {
  const likelihood = (elective) => 2 * evidenceFor(elective, entry) + !elective.archived;
  return [...electives].sort((a, b) => likelihood(b) - likelihood(a))[0];
}

/** The latest entry of each course in the semesters that have begun. */
function entriesSoFar(semesters, today) {
  const latest = new Map();
  for (const semester of byStart(semesters).reverse()) {
    if (semester.startMonday > today) continue;
    for (const entry of entriesOf(semester)) {
      // One just added from the catalogue is a plan, not yet an experience.
      if (entry.electiveId && today <= lastDayOf(semester)) continue;
      if (!latest.has(nameKeyOf(entry))) latest.set(nameKeyOf(entry), { entry, semester, namesakes: [] });
    }
  }
  return latest;
}

/**
 * The catalogue's courses, archived ones too, that appear in semesters which have begun, as
 * `{ elective, semester, teacher }`, latest semester first. A course taken twice is listed once.
 */
export function coursesTaken({ rowsById }, semesters, today) {
  const entries = entriesSoFar(semesters, today);
  if (entries.size > 0) rowsById.forEach(({ elective }) => entries.get(nameKeyOf(elective))?.namesakes.push(elective));
  const taken = new Map();
  for (const { entry, semester, namesakes } of entries.values()) {
    const elective = rowsById.get(entry.electiveId)?.elective ?? likeliest(namesakes, entry);
    if (elective && !taken.has(elective)) taken.set(elective, { elective, semester, teacher: entry.teacher });
  }
  return [...taken.values()];
}
