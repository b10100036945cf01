import { groupsOf } from '../../domain/groupBy.js';
import { ascending } from '../../domain/timetable/numbers.js';
import { identityOf, jointDetails } from './merge.js';

const weeksOf = (entries) => ascending(entries.flatMap((entry) => entry.weeks));

/** Keys for the weeks that the timed entries give a course: each entry's, each teacher's, and all of them. */
function knownWeeks(timed) {
  const byCourse = groupsOf(timed, (entry) => entry.name);
  const byTeacher = groupsOf(timed, (entry) => `${entry.name}\n${entry.teachers}`);
  const groups = [...byCourse, ...byTeacher, ...timed.map((entry) => [entry])];
  return new Set(groups.map((group) => `${group[0].name}\n${weeksOf(group)}`));
}

/** The courses with no weekday, each once, without the mentions that only repeat the rest of the page. */
export function mergeUnscheduled(untimed, timed) {
  if (untimed.length === 0) return [];
  const known = knownWeeks(timed);
  const withWeeks = new Set(untimed.filter((entry) => entry.weeks.length > 0).map((entry) => entry.name));
  const inGrid = new Set(timed.map((entry) => entry.name));
  const isRepeat = ({ name, weeks, mayRepeat }) =>
    weeks.length === 0
      ? withWeeks.has(name) || (mayRepeat && inGrid.has(name))
      : mayRepeat && known.has(`${name}\n${weeks}`);
  const courses = untimed
    .filter((entry) => !isRepeat(entry))
    .map((entry) => ({ ...jointDetails([entry]), weeks: entry.weeks }));
  return groupsOf(courses, (course) => `${course.name}\n${identityOf(course)}`).map((same) => ({
    ...same[0],
    weeks: weeksOf(same),
  }));
}
