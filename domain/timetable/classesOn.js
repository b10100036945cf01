// A calendar is `{ semesters, shifts }`. Every view of a day is made from `classesOn`.
import { minutesOf } from '../time/clock.js';
import { weekdayOf } from '../time/dates.js';
import { periodTimes } from './bells.js';
import { sharePeriods } from './conflicts.js';
import { semesterOn, weekIndex } from './semester.js';

export const shiftsOn = (shifts, date) => shifts.filter((shift) => shift.fromDate === date || shift.toDate === date);

// Shifts resolve once against the base timetable, which is what makes swaps and chains work.
function dateTaughtOn(shifts, date) {
  const arriving = shifts.find((shift) => shift.toDate === date);
  if (arriving) return arriving.fromDate;
  return shifts.some((shift) => shift.fromDate === date) ? null : date;
}

/** A date's classes in clock order, as `{ session, semester, date, start, end, overlaps }`. */
export function classesOn({ semesters, shifts }, date) {
  const taught = dateTaughtOn(shifts, date);
  const semester = taught && semesterOn(semesters, taught);
  if (!semester) return [];
  const week = weekIndex(semester, taught);
  const weekday = weekdayOf(taught);
  const sessions = semester.sessions.filter((session) => session.weekday === weekday && session.weeks.includes(week));
  return sessions
    .map((session) => ({
      session,
      semester,
      date,
      ...periodTimes(semester.bells, session),
      overlaps: sessions.some((other) => other !== session && sharePeriods(session, other)),
    }))
    .sort((a, b) => minutesOf(a.start) - minutesOf(b.start));
}

/** A week's courses that still have no time. One that names no weeks could be any week's. */
export function unscheduledIn({ unscheduled, sessions }, week) {
  return unscheduled.filter(({ name, weeks }) => {
    const given = sessions.filter((session) => session.source === 'manual' && session.name === name);
    if (weeks.length === 0) return given.length === 0;
    return weeks.includes(week) && !given.some((session) => session.weeks.includes(week));
  });
}
