import { daysBetween, plusDays } from '../time/dates.js';

/** Week 1 starts on the first Monday. Dates outside the semester give numbers below 1 or above its count. */
export const weekIndex = (semester, date) => Math.floor(daysBetween(semester.startMonday, date) / 7) + 1;

export const dateInWeek = (semester, week, weekday) => plusDays(semester.startMonday, (week - 1) * 7 + weekday - 1);

export const lastDayOf = (semester) => dateInWeek(semester, semester.weekCount, 7);

/** The semester's week nearest to a date. */
export const nearestWeek = (semester, date) => Math.min(Math.max(weekIndex(semester, date), 1), semester.weekCount);

/** Oldest first. Semesters that start together keep the order in which they were made. */
export const byStart = (semesters) => [...semesters].sort((a, b) => daysBetween(b.startMonday, a.startMonday));

/** Where semesters overlap, the one that started last has the date. */
export const semesterOn = (semesters, date) =>
  byStart(semesters).findLast((semester) => semester.startMonday <= date && date <= lastDayOf(semester));

/** The running semester, else the next to start, else the last that ended. */
export function nearestSemester(semesters, date) {
  const ordered = byStart(semesters);
  return semesterOn(semesters, date) ?? ordered.find((semester) => semester.startMonday > date) ?? ordered.at(-1);
}

/** A key such as `2025-2026-1`. Terms that start from July on open an academic year. */
export function termKeyOf(startMonday) {
  const year = +startMonday.slice(0, 4);
  return +startMonday.slice(5, 7) >= 7 ? `${year}-${year + 1}-1` : `${year - 1}-${year}-2`;
}
