// From a catalogue offering to sessions in the student's timetable.
import { conflict } from '../timetable/conflicts.js';
import { MAX_NAME_LENGTH } from '../timetable/limits.js';
import { ascending, range } from '../timetable/numbers.js';
import { byStart, lastDayOf, nearestSemester } from '../timetable/semester.js';
import { isInTerm, periodsOf } from './meetings.js';
import { isSameCourse } from './sameCourse.js';

/**
 * The semester that the student is choosing for. Selection often opens before the running term ends, so this is
 * the latest unfinished semester that the catalogue has offerings for, else the nearest one.
 */
export function semesterToFit(semesters, { listed }, today) {
  const isOffered = ({ termKey }) =>
    listed.some((row) => row.elective.offerings.some((offering) => offering.term === termKey));
  return (
    byStart(semesters).findLast((semester) => lastDayOf(semester) >= today && isOffered(semester)) ??
    nearestSemester(semesters, today)
  );
}

/** Those of the given term first, then the others from the latest term back. */
export const inTermOrder = (offerings, termKey) =>
  [...offerings].sort(
    (a, b) => isInTerm(b, termKey) - isInTerm(a, termKey) || (b.term ?? '').localeCompare(a.term ?? ''),
  );

/** The offerings of the given term, else those of the latest term that has any. */
export function currentOfferings(elective, termKey) {
  const ordered = inTermOrder(elective.offerings, termKey);
  return ordered.filter((offering) => isInTerm(offering, termKey) || offering.term === ordered[0].term);
}

export const teachersOf = (offerings) => [...new Set(offerings.map((offering) => offering.teacher).filter(Boolean))];

// A comma parts Chinese names, but belongs inside "Okafor, D".
const BETWEEN_PEOPLE = /\s*(?:[;；、，]|,(?=\s*[\u3400-\u9fff]))\s*/;

/** Like `teachersOf`, with those who teach a class together named one by one. */
export const peopleOf = (offerings) => [
  ...new Set(teachersOf(offerings).flatMap((names) => names.split(BETWEEN_PEOPLE).filter(Boolean))),
];

/**
 * Gives `{ sessions }`, or `{ obstacle }` when the semester cannot hold every meeting: 'periods' or 'weeks'.
 * Nothing is clipped. A meeting with no stated weeks runs all term.
 */
export function sessionsFor(elective, offering, semester) {
  const sessions = [];
  for (const meeting of offering.meetings) {
    const periods = periodsOf(meeting, semester.bells);
    if (!periods || periods.endPeriod > semester.bells.length) return { obstacle: 'periods' };
    if (meeting.weeks.at(-1) > semester.weekCount) return { obstacle: 'weeks' };
    sessions.push({
      name: elective.name.slice(0, MAX_NAME_LENGTH),
      type: 'theory',
      weekday: meeting.weekday,
      ...periods,
      weeks: meeting.weeks.length > 0 ? meeting.weeks : range(1, semester.weekCount),
      location: offering.location.slice(0, MAX_NAME_LENGTH),
      teacher: offering.teacher.slice(0, MAX_NAME_LENGTH),
    });
  }
  return { sessions };
}

/** The semester without this course, so that its offerings can be tried against everything else. */
export const without = (semester, elective) => ({
  ...semester,
  sessions: semester.sessions.filter((session) => !isSameCourse(elective, session)),
});

/** The week in which to show an offering: one with a clash if it has any, and from this week on if possible. */
export function tellingWeek(sessions, clashes, thisWeek) {
  const weeks = ascending(sessions.flatMap((session) => session.weeks));
  const clashing = weeks.filter((week) =>
    sessions.some(
      (session) =>
        session.weeks.includes(week) && clashes.some((other) => conflict({ ...session, weeks: [week] }, other)),
    ),
  );
  const candidates = clashing.length > 0 ? clashing : weeks;
  return candidates.find((week) => week >= thisWeek) ?? candidates[0];
}
