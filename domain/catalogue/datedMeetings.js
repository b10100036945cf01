// A meeting that has `dates` in place of weeks is weekly only if they last the term. Else it needs the term's first week.
import { groupsOf } from '../groupBy.js';
import { daysBetween, mondayOf, plusDays, weekdayOf } from '../time/dates.js';
import { MAX_WEEKS } from '../timetable/limits.js';
import { range } from '../timetable/numbers.js';
import { weekIndex } from '../timetable/semester.js';
import { MOST } from './mostly.js';

// From the first to the last class of a ten-week quarter. Half of a long semester is shorter.
const SHORTEST_TERM_DAYS = 64;

export const isOneOff = (span) => span?.days <= 7;
export const lastsATerm = (span) => span?.days >= SHORTEST_TERM_DAYS;

/** From the first to the last date of a section's repeated meetings. */
function extentOf(meetings) {
  const spans = meetings.map(({ dates }) => dates).filter((span) => span?.hasYear && !isOneOff(span));
  const ends = spans.flatMap(({ first, last }) => [first, last]).sort();
  return spans.length > 0 ? { first: ends[0], last: ends.at(-1), days: daysBetween(ends[0], ends.at(-1)) + 1 } : null;
}

/** The term's `{ startMonday, lastWeek }`, if most of the sections that last it start in one week and few others before. */
export function calendarOf(sections) {
  const extents = sections.map(extentOf).filter(Boolean);
  const long = extents.filter(lastsATerm);
  const usual = groupsOf(long, ({ first }) => mondayOf(first)).find((group) => group.length > long.length * MOST);
  if (!usual) return null;
  const startMonday = mondayOf(usual[0].first);
  if (extents.filter(({ first }) => first >= startMonday).length <= extents.length * MOST) return null;
  const lastDays = usual.map(({ last }) => last).sort();
  return { startMonday, lastWeek: weekIndex({ startMonday }, lastDays[Math.floor(lastDays.length / 2)]) };
}

/** Empty for the whole term, and null where they cannot be told. */
function weeksOf({ weekday, dates }, calendar) {
  if (!calendar || !dates.hasYear) return lastsATerm(dates) ? [] : null;
  const { lastWeek } = calendar;
  const first = weekIndex(calendar, plusDays(dates.first, (weekday - weekdayOf(dates.first) + 7) % 7));
  const last = weekIndex(calendar, plusDays(dates.last, 1 - weekday));
  if (lastsATerm(dates) && weekIndex(calendar, dates.first) <= 1 && last >= lastWeek - 1) return [];
  // An exam after the last class may lie beyond the student's semester, which could then not take the course.
  const isInTerm = first >= 1 && last <= Math.min(isOneOff(dates) ? lastWeek : Infinity, MAX_WEEKS);
  return isInTerm && first <= last ? range(first, last) : null;
}

/**
 * The meetings with weeks for their dates. A one-off that cannot be placed is left out. Without any other, there are
 * none, since part of a schedule would pass for all of it.
 */
export function placeMeetings(meetings, calendar = null) {
  const placed = meetings.flatMap(({ dates, ...meeting }) => {
    const weeks = dates ? weeksOf({ ...meeting, dates }, calendar) : meeting.weeks;
    if (weeks) return { ...meeting, weeks };
    return isOneOff(dates) ? [] : null;
  });
  return placed.includes(null) ? [] : placed;
}
