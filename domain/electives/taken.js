import { byStart, lastDayOf } from '../timetable/semester.js';
import { compactNameOf, wordsOf } from './text/words.js';

function isTaughtBy(elective, teacher) {
  const names = wordsOf(teacher ?? '').filter((name) => name.length > 1);
  return elective.offerings.some((offering) => wordsOf(offering.teacher).some((name) => names.includes(name)));
}

/** Of the electives that share a course's name, the one most likely to be it. */
function likeliest(rows, course) {
  const likelihood = ({ elective }) => 2 * isTaughtBy(elective, course.teacher) + !elective.archived;
  return [...rows].sort((a, b) => likelihood(b) - likelihood(a))[0];
}

/**
 * The catalogue's courses, archived ones too, that appear in semesters which have begun, as
 * `{ elective, semester, teacher }`, latest semester first. A course taken twice is listed once.
 */
export function coursesTaken(index, semesters, today) {
  const courses = new Map();
  for (const semester of byStart(semesters).reverse()) {
    if (semester.startMonday > today) continue;
    for (const course of [...semester.sessions, ...semester.unscheduled]) {
      // One just added from the catalogue is a plan, not yet an experience.
      if (course.electiveId && today <= lastDayOf(semester)) continue;
      if (!courses.has(compactNameOf(course))) courses.set(compactNameOf(course), { course, semester, rows: [] });
    }
  }
  if (courses.size === 0) return [];
  for (const row of index.rowsById.values()) courses.get(compactNameOf(row.elective))?.rows.push(row);
  return [...courses.values()]
    .filter(({ rows }) => rows.length > 0)
    .map(({ course, semester, rows }) => ({
      elective: likeliest(rows, course).elective,
      semester,
      teacher: course.teacher,
    }));
}
